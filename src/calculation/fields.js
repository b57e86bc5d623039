/**
 * A field is the state of one calculator input: `{ text, unit, exact? }`.
 * `exact` is `{ value, unit }`, the quantity that `text` was converted from.
 * The result is computed from it, so switching units cannot change the result.
 */
import { getOperand } from './evaluateCalculator';
import {
  appendUnit,
  formatExactNumber,
  formatNumber,
  MINUS_SIGN,
} from './formatting';
import { parseNumber } from './parseNumber';
import { reducePrecision } from './rounding';
import {
  convertDecimals,
  convertUnit,
  getUnitOptions,
  isDecimalConversion,
} from './units';

/** Formats `exact` in `unit`: every digit for cm and mm, rounded for inches. */
function formatInUnit(input, exact, unit) {
  const value = convertUnit(exact.value, exact.unit, unit);
  const decimals = convertDecimals(input.decimals, input.baseUnit, unit);
  return isDecimalConversion(exact.unit, unit)
    ? formatExactNumber(value, decimals)
    : formatNumber(value, Math.max(decimals, 1));
}

/** Returns a field that shows the quantity `exact` in `unit`. */
export function createField(input, exact, unit) {
  return { text: formatInUnit(input, exact, unit), unit, exact };
}

/** Returns the field's number and unit, or undefined if it holds no number. */
export function getQuantity({ text, unit, exact }) {
  const { status, value } = parseNumber(text);
  return exact ?? (status === 'number' ? { value, unit } : undefined);
}

export function switchFieldUnit(input, field, unit) {
  if (unit === field.unit) {
    return field;
  }
  const exact = getQuantity(field);
  return { ...field, ...(exact ? createField(input, exact, unit) : { unit }) };
}

/** Adds or removes the minus sign, for which a number pad has no key. */
export function toggleSign(text) {
  const unsignedText = text.trim().replace(/^[-−+]/, '');
  return /^\s*[-−]/.test(text) ? unsignedText : MINUS_SIGN + unsignedText;
}

export function isInRange(input, baseValue) {
  const operand = getOperand(input, baseValue);
  return operand >= input.min && operand <= input.max;
}

/** Returns "10 to 40 mm". Limits round inwards, so both are valid entries. */
export function formatInputRange({ min, max, baseUnit, decimals }, unit) {
  const scale = 10 ** (convertDecimals(decimals, baseUnit, unit) + 1);
  const formatLimit = (limit, round) =>
    formatExactNumber(
      round(reducePrecision(convertUnit(limit, baseUnit, unit) * scale)) /
        scale,
    );
  const limits = `${formatLimit(min, Math.ceil)} to ${formatLimit(
    max,
    Math.floor,
  )}`;
  return appendUnit(limits, unit);
}

/** True if more digits could make the field valid, as with the "1" of "175". */
export function isPartialEntry(input, { text, unit }) {
  const { status, value } = parseNumber(text);
  return status === 'number'
    ? value >= 0 && convertUnit(value, unit, input.baseUnit) < input.min
    : /^[-−]?[.,٫]?$/.test(text.trim());
}

/** Returns the one other unit in which the typed number would be in range. */
function findPlausibleUnit(input, { value, unit }) {
  const units = getUnitOptions(input).filter(
    option =>
      option !== unit &&
      isInRange(input, convertUnit(value, option, input.baseUnit)),
  );
  return units.length === 1 ? units[0] : undefined;
}

function describeRange(input, unit) {
  const kind = input.isInteger ? 'whole number' : 'number';
  return `Enter a ${kind} from ${formatInputRange(input, unit)}.`;
}

/**
 * Validates a field. Returns `{}` if it is blank, `{ value }` in the base unit,
 * or `{ error, suggestedUnit? }`.
 */
export function readField(input, field) {
  const parsed = parseNumber(field.text);
  if (parsed.status === 'blank') {
    return {};
  }
  if (parsed.status === 'ambiguous') {
    const readings = parsed.candidates
      .map(value => formatExactNumber(value))
      .join(' or ');
    return {
      error: `This comma could mean ${readings}. For a decimal, use a point or add a final 0.`,
    };
  }
  const quantity = getQuantity(field);
  if (!quantity || (input.isInteger && !Number.isInteger(quantity.value))) {
    return { error: describeRange(input, field.unit) };
  }
  const value = convertUnit(quantity.value, quantity.unit, input.baseUnit);
  if (!isInRange(input, value)) {
    return {
      error: describeRange(input, field.unit),
      suggestedUnit: field.exact
        ? undefined
        : findPlausibleUnit(input, quantity),
    };
  }
  return { value };
}
