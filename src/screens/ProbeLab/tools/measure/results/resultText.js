import { findBand } from '../../../../../calculation/bands';
import {
  appendUnit,
  formatNumber,
} from '../../../../../calculation/formatting';
import { roundToDecimals } from '../../../../../calculation/rounding';
import {
  convertDecimals,
  convertUnit,
  getPreferredUnit,
} from '../../../../../calculation/units';
import { getCase } from '../../../../../content/cases';
import { getRangeRows, getReference } from '../../../../../content/references';
import {
  getRangeBands,
  getThresholdBands,
} from '../../../../../content/references/bands';
import { createResult } from '../../../../../simulator/measurement/report';
import { measureCalliper } from '../../../../../simulator/measurement/tools';

const NO_VALUE = '–';

/** The first argument is a quantity, or a definition with a `value`. */
export function formatQuantity(
  { value, unit, decimals, quantity },
  unitSystem,
) {
  if (value === null) {
    return NO_VALUE;
  }
  const shownUnit = getPreferredUnit({ baseUnit: unit, quantity }, unitSystem);
  return appendUnit(
    formatNumber(
      convertUnit(value, unit, shownUnit),
      convertDecimals(decimals, unit, shownUnit),
    ),
    shownUnit,
  );
}

export const formatResultValue = ({ definition, value }, unitSystem) =>
  formatQuantity({ ...definition, value }, unitSystem);

/** "LVIDd 4.77 cm" for a named calliper, otherwise its main quantity. */
export function formatReading(calliper, unitSystem) {
  if (!calliper.measurementId) {
    return formatQuantity(
      Object.values(measureCalliper(calliper))[0],
      unitSystem,
    );
  }
  const result = createResult(calliper);
  return `${result.definition.name} ${formatResultValue(result, unitSystem)}`;
}

/** "Volume 118 mL · Length 8.40 cm": every quantity of the calliper but `mainQuantityId`. */
export const formatOtherQuantities = (calliper, mainQuantityId, unitSystem) =>
  Object.entries(measureCalliper(calliper))
    .filter(([id]) => id !== mainQuantityId)
    .map(
      ([, quantity]) =>
        `${quantity.label} ${formatQuantity(quantity, unitSystem)}`,
    )
    .join(' · ');

/** "True value 4.77 cm · 0.05 cm over" */
export function formatError({ definition, value, trueValue }, unitSystem) {
  const formatValue = amount =>
    formatQuantity({ ...definition, value: amount }, unitSystem);
  const trueText = `True value ${formatValue(trueValue)}`;
  if (value === null) {
    return trueText;
  }
  // A difference of two percentages is in points.
  const sizeText = formatValue(Math.abs(value - trueValue)).replace(
    '%',
    ' points',
  );
  return `${trueText} · ${
    value === trueValue
      ? 'spot on'
      : `${sizeText} ${value > trueValue ? 'over' : 'under'}`
  }`;
}

/** `ageGroup` is "21–40", "Over 60" or null. */
function isInAgeGroup(ageGroup, ageYears) {
  const [lower, upper] = ageGroup?.match(/\d+/g).map(Number) ?? [-Infinity];
  return upper === undefined
    ? ageYears > lower
    : ageYears >= lower && ageYears <= upper;
}

/** `{ text, band }`: the reference range for the case's sex and age, and the value's band. Null if there is none. */
export function describeRange({ definition, caseId, value }, unitSystem) {
  const reference = getReference(definition.referenceId);
  if (!reference || value === null) {
    return null;
  }
  const { sex, ageYears } = getCase(caseId);
  const rangeIndex = reference.ranges.findIndex(
    range =>
      [sex, 'any'].includes(range.sex) &&
      isInAgeGroup(range.ageGroup, ageYears),
  );
  const range = reference.ranges[rangeIndex];
  if (!range && !reference.threshold) {
    return null;
  }
  const { label, text } = getRangeRows(reference, unitSystem)[
    Math.max(rangeIndex, 0)
  ];
  const bands = range
    ? getRangeBands(range, reference, 'metric')
    : getThresholdBands(reference, 'metric');
  // Limits are published to few decimals, and a value is graded as it would be reported.
  const { decimals } = range?.normal ?? reference.threshold.interval;
  const prefix = range
    ? ['Normal', label && `(${label.toLowerCase()})`].filter(Boolean).join(' ')
    : label;
  return {
    text: `${prefix} ${text}`,
    band: findBand(
      bands,
      roundToDecimals(
        convertUnit(value, definition.unit, reference.unit),
        decimals,
      ),
    ),
  };
}
