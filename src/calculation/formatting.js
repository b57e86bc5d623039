import { reducePrecision, roundToDecimals } from './rounding';
import { convertDecimals, convertUnit, getPreferredUnit } from './units';

export const MINUS_SIGN = '−';
const MAX_DECIMALS = 10;
const UNSPACED_UNITS = ['', '%', '°'];

/** Formats with exactly `decimals` digits after the decimal point. */
export function formatNumber(value, decimals) {
  return roundToDecimals(value, decimals)
    .toFixed(decimals)
    .replace('-', MINUS_SIGN);
}

/** Returns the number of decimals that shows `value` without rounding it. */
function countDecimals(value) {
  const reducedValue = reducePrecision(value);
  let decimals = 0;
  while (
    decimals < MAX_DECIMALS &&
    Number(reducedValue.toFixed(decimals)) !== reducedValue
  ) {
    decimals++;
  }
  return decimals;
}

/** Formats every digit of `value`, padded with zeros to `minDecimals`. */
export function formatExactNumber(value, minDecimals = 0) {
  return formatNumber(value, Math.max(minDecimals, countDecimals(value)));
}

/** Returns "2.0 cm", "55%" or, for a ratio, `text` unchanged. */
export function appendUnit(text, unit) {
  return UNSPACED_UNITS.includes(unit) ? `${text}${unit}` : `${text} ${unit}`;
}

/**
 * Formats `value` in `unit` in the unit that `unitSystem` prefers for `baseUnit`,
 * with the precision that `decimals` gives in `unit`.
 */
export function formatQuantity(
  { value, unit, decimals, quantity, baseUnit = unit },
  unitSystem,
) {
  const displayUnit = getPreferredUnit({ baseUnit, quantity }, unitSystem);
  return appendUnit(
    formatNumber(
      convertUnit(value, unit, displayUnit),
      convertDecimals(decimals, unit, displayUnit),
    ),
    displayUnit,
  );
}
