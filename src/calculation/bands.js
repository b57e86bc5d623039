/**
 * A band is `{ label, tone, lower, lowerInclusive, upper, upperInclusive }`.
 * A null limit is unbounded. Lists of bands are in ascending order.
 */
import { formatExactNumber, MINUS_SIGN } from './formatting';

export const BAND_TONES = ['normal', 'mild', 'moderate', 'severe', 'neutral'];

/**
 * Builds contiguous bands from `{ label, tone, below | upTo }` steps. `below`
 * is an exclusive upper limit and `upTo` an inclusive one; the last has neither.
 */
export function createBands(steps) {
  return steps.map(({ label, tone, below, upTo }, index) => {
    const previous = steps[index - 1];
    return {
      label,
      tone,
      lower: previous?.below ?? previous?.upTo ?? null,
      lowerInclusive: previous?.below !== undefined,
      upper: below ?? upTo ?? null,
      upperInclusive: upTo !== undefined,
    };
  });
}

export function isInBand(
  { lower, lowerInclusive, upper, upperInclusive },
  value,
) {
  const meetsLower =
    lower === null || (lowerInclusive ? value >= lower : value > lower);
  const meetsUpper =
    upper === null || (upperInclusive ? value <= upper : value < upper);
  return meetsLower && meetsUpper;
}

export function findBand(bands, value) {
  return bands.find(band => isInBand(band, value));
}

/** Returns "< 1.0", "1.0–1.5", "> 1.5 to 2.5" or "≥ 60", without a unit. */
export function formatBandRange(band, minDecimals = 0) {
  const { lower, lowerInclusive, upper, upperInclusive } = band;
  const formatLimit = limit => formatExactNumber(limit, minDecimals);
  if (lower === null) {
    return `${upperInclusive ? '≤' : '<'} ${formatLimit(upper)}`;
  }
  if (upper === null) {
    return `${lowerInclusive ? '≥' : '>'} ${formatLimit(lower)}`;
  }
  if (lower === upper) {
    return formatLimit(lower);
  }
  const lowerText = `${lowerInclusive ? '' : '> '}${formatLimit(lower)}`;
  const upperText = `${upperInclusive ? '' : '< '}${formatLimit(upper)}`;
  const isPlainRange =
    lowerInclusive && upperInclusive && !lowerText.startsWith(MINUS_SIGN);
  return `${lowerText}${isPlainRange ? '–' : ' to '}${upperText}`;
}

/** Keeps a marker inside its own segment when the value equals a limit. */
const SEGMENT_INSET = 0.06;

/**
 * Returns the position of `value`, from 0 to 1, on a bar that gives every band
 * an equal segment, or null if no band contains `value`. An unbounded band
 * approaches the end of the bar asymptotically.
 */
export function getBandBarPosition(bands, value) {
  const index = bands.findIndex(band => isInBand(band, value));
  if (index === -1) {
    return null;
  }
  const fraction = getFractionOfBand(bands[index], value);
  const insetFraction = SEGMENT_INSET + fraction * (1 - 2 * SEGMENT_INSET);
  return (index + insetFraction) / bands.length;
}

function getFractionOfBand({ lower, upper }, value) {
  if (lower !== null && upper !== null) {
    return upper === lower ? 0.5 : (value - lower) / (upper - lower);
  }
  const limit = lower ?? upper;
  const distance = Math.abs(value - limit);
  const midpointDistance = Math.abs(limit) / 3 || 1;
  const fraction = distance / (distance + midpointDistance);
  return lower === null ? 1 - fraction : fraction;
}
