import { formatBandRange } from '../../calculation/bands';
import { appendUnit } from '../../calculation/formatting';
import { getSource } from '../sources';
import { getDisplayInterval, getDisplayUnit } from './displayUnits';

const SEX_LABELS = { any: null, female: 'Women', male: 'Men' };

function formatInterval(interval, measurement, unitSystem) {
  const displayed = getDisplayInterval(interval, measurement, unitSystem);
  const text = appendUnit(
    formatBandRange(displayed, displayed.decimals),
    getDisplayUnit(measurement, unitSystem),
  );
  // "< −18%" is easily misread as a magnitude below 18.
  return measurement.isNegative ? `${text} (more negative)` : text;
}

function getRangeLabel({ sex, ageGroup }, ranges) {
  if (ageGroup) {
    return `${ageGroup} years`;
  }
  return ranges.some(range => range.ageGroup) ? 'Any age' : SEX_LABELS[sex];
}

/**
 * Returns one `{ label, text }` for each of `reference.ranges`, or one for its
 * threshold. `label` is null if a single range applies to every adult.
 */
export function getRangeRows(reference, unitSystem) {
  if (reference.kind !== 'measurement') {
    return [];
  }
  const { ranges, threshold } = reference;
  if (threshold) {
    const text = formatInterval(threshold.interval, reference, unitSystem);
    return [{ label: 'Threshold', text }];
  }
  return ranges.map(range => ({
    label: getRangeLabel(range, ranges),
    text: formatInterval(range.normal, reference, unitSystem),
  }));
}

/** Describes an entry of any kind in one line. */
export function getReferenceSummary(reference, unitSystem) {
  if (reference.kind === 'measurement') {
    return getRangeRows(reference, unitSystem)
      .map(({ label, text }) => (label ? `${label} ${text}` : text))
      .join(' · ');
  }
  return reference.kind === 'severityTable'
    ? 'Grading table'
    : reference.summary;
}

/** Names where the limits come from: the first source, unless it only describes the method. */
export function getAttribution({ basis, sourceIds }) {
  if (basis === 'convention') {
    return 'Teaching convention';
  }
  const { label } = getSource(sourceIds[0]);
  return basis === 'derived' ? `Derived from ${label}` : label;
}
