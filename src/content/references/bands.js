import { BAND_TONES } from '../../calculation/bands';
import { getDisplayInterval } from './displayUnits';
import { getIntervalAbove, getIntervalBelow, sortIntervals } from './interval';

function getDisplayBands(bands, measure, unitSystem) {
  return sortIntervals(
    bands.map(band => getDisplayInterval(band, measure, unitSystem)),
  );
}

function createNeutralBand(label, interval) {
  return { label, tone: 'neutral', ...interval };
}

/**
 * Returns the normal interval and partitions of `range` as ascending bands. A
 * side that the source does not grade gets a neutral band.
 */
export function getRangeBands(range, measurement, unitSystem) {
  const { normal, partitions } = range;
  const bands = sortIntervals([
    { label: 'Normal', tone: 'normal', ...normal },
    ...partitions,
  ]);
  const first = bands[0];
  const last = bands[bands.length - 1];
  // Nothing lies below zero, or below a score whose only normal value is its minimum.
  if (first.lower > 0 && first.lower !== first.upper) {
    bands.push(createNeutralBand('Below the range', getIntervalBelow(first)));
  }
  if (last.upper !== null) {
    bands.push(createNeutralBand('Above the range', getIntervalAbove(last)));
  }
  return getDisplayBands(bands, measurement, unitSystem);
}

/** Returns the two sides of a threshold. Neither has the normal tone. */
export function getThresholdBands(measurement, unitSystem) {
  const { label, interval } = measurement.threshold;
  const remainder =
    interval.lower === null
      ? getIntervalAbove(interval)
      : getIntervalBelow(interval);
  const bands = [
    { label, tone: 'moderate', ...interval },
    createNeutralBand('Threshold not met', remainder),
  ];
  return getDisplayBands(bands, measurement, unitSystem);
}

function getSeverityRank({ tone }) {
  return tone === 'neutral' ? -1 : BAND_TONES.indexOf(tone);
}

/** Returns the bands of a severity table parameter, least severe first. */
export function getGradeBands(parameter, unitSystem) {
  const bands = getDisplayBands(parameter.bands, parameter, unitSystem);
  const isDescending =
    getSeverityRank(bands[0]) > getSeverityRank(bands[bands.length - 1]);
  return isDescending ? bands.reverse() : bands;
}
