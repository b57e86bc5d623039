import { formatNumber } from '../../calculation/formatting';
import {
  convertDecimals,
  convertUnit,
  getPreferredUnit,
} from '../../calculation/units';

/** A number, a range or a mean ± SD, followed by a unit that has an alternative. */
const QUANTITY_PATTERN =
  /(\d[\d.]*(?:(?:–| ± )[\d.]+)?) (cm\/m²|cm|m\/s)(?![/²\w])/g;
const NUMBER_PATTERN = /\d+(?:\.(\d+))?/g;

/** `measure` is a measurement or a severity table parameter. */
export function getDisplayUnit({ unit, quantity }, unitSystem) {
  return getPreferredUnit({ baseUnit: unit, quantity }, unitSystem);
}

function negateInterval(interval) {
  const negateLimit = limit => (limit === null ? null : -limit);
  return {
    ...interval,
    lower: negateLimit(interval.upper),
    lowerInclusive: interval.upperInclusive,
    upper: negateLimit(interval.lower),
    upperInclusive: interval.lowerInclusive,
  };
}

/** Returns `interval` with the sign and the unit in which it is displayed. */
export function getDisplayInterval(interval, measure, unitSystem) {
  const displayUnit = getDisplayUnit(measure, unitSystem);
  const convertLimit = limit =>
    limit === null ? null : convertUnit(limit, measure.unit, displayUnit);
  const converted = {
    ...interval,
    lower: convertLimit(interval.lower),
    upper: convertLimit(interval.upper),
    decimals: convertDecimals(interval.decimals, measure.unit, displayUnit),
  };
  return measure.isNegative ? negateInterval(converted) : converted;
}

/**
 * Converts the lengths and velocities that a sentence quotes, so that
 * "4.2–5.9 cm" reads "42–59 mm" in the alternative unit system.
 */
export function convertTextUnits(text, unitSystem) {
  return text.replace(QUANTITY_PATTERN, (_quantity, numbers, unit) => {
    const displayUnit = getDisplayUnit({ unit }, unitSystem);
    const converted = numbers.replace(NUMBER_PATTERN, (number, fraction = '') =>
      formatNumber(
        convertUnit(Number(number), unit, displayUnit),
        convertDecimals(fraction.length, unit, displayUnit),
      ),
    );
    return `${converted} ${displayUnit}`;
  });
}
