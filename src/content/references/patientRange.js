import { isInBand } from '../../calculation/bands';
import { convertUnit } from '../../calculation/units';
import { getRangeRows } from './rangeText';

export const FLAG_LABELS = { high: 'High', low: 'Low' };

/** `ageGroup` reads "20–39" or "Over 60". */
function isInAgeGroup(ageGroup, ageYears) {
  const [firstYears, lastYears] = ageGroup.match(/\d+/g).map(Number);
  return lastYears === undefined
    ? ageYears > firstYears
    : ageYears >= firstYears && ageYears <= lastYears;
}

function findRangeIndex(ranges, { sex, ageYears }) {
  const ageIndex = ranges.findIndex(
    ({ ageGroup }) => ageGroup && isInAgeGroup(ageGroup, ageYears),
  );
  return ageIndex >= 0
    ? ageIndex
    : ranges.findIndex(
        range => !range.ageGroup && [sex, 'any'].includes(range.sex),
      );
}

const isAbove = (interval, value) =>
  interval.upper !== null && value >= interval.upper;

/**
 * Compares `value` in `unit` with the range of a measurement `reference` that applies to `patient`
 * (`{ sex, ageYears }`). Returns `{ rangeText, flag }`, where `flag` is 'high', 'low' or null, or
 * returns null if no range covers the patient.
 */
export function compareWithReference(
  reference,
  { value, unit, patient, unitSystem },
) {
  const referenceValue = convertUnit(value, unit, reference.unit);
  const rows = getRangeRows(reference, unitSystem);
  if (reference.threshold) {
    const { interval } = reference.threshold;
    const direction = interval.upper === null ? 'high' : 'low';
    return {
      rangeText: `Threshold ${rows[0].text}`,
      flag: isInBand(interval, referenceValue) ? direction : null,
    };
  }
  const rangeIndex = findRangeIndex(reference.ranges, patient);
  if (rangeIndex < 0) {
    return null;
  }
  const { normal } = reference.ranges[rangeIndex];
  const direction = isAbove(normal, referenceValue) ? 'high' : 'low';
  return {
    rangeText: `Normal ${rows[rangeIndex].text}`,
    flag: isInBand(normal, referenceValue) ? null : direction,
  };
}
