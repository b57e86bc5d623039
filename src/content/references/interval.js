import { z } from 'zod';

const INTERVAL_PATTERN = /^([[(])(-∞|\d+(?:\.\d+)?), (∞|\d+(?:\.\d+)?)([\])])$/;

function parseLimit(text) {
  return text.endsWith('∞') ? null : Number(text);
}

function countWrittenDecimals(text) {
  return text.split('.')[1]?.length ?? 0;
}

function parseInterval(notation) {
  const [, opening, lowerText, upperText, closing] =
    INTERVAL_PATTERN.exec(notation);
  return {
    lower: parseLimit(lowerText),
    lowerInclusive: opening === '[',
    upper: parseLimit(upperText),
    upperInclusive: closing === ']',
    decimals: Math.max(...[lowerText, upperText].map(countWrittenDecimals)),
  };
}

/**
 * Parses interval notation, such as "[4.2, 5.8]" or "(17, ∞)". A square bracket
 * includes its limit. An unbounded limit becomes null, and `decimals` records
 * the written precision so that "4.0" is not displayed as "4".
 */
export const intervalSchema = z
  .string()
  .regex(INTERVAL_PATTERN)
  .transform(parseInterval)
  .refine(
    ({ lower, upper }) => lower === null || upper === null || lower <= upper,
    'lower must not exceed upper',
  );

export function sortIntervals(intervals) {
  const getLower = interval => interval.lower ?? -Number.MAX_VALUE;
  return [...intervals].sort((a, b) => getLower(a) - getLower(b));
}

/** True if every shared limit belongs to exactly one of its two intervals. */
export function areIntervalsContiguous(intervals) {
  const sorted = sortIntervals(intervals);
  return sorted.slice(1).every((interval, index) => {
    const previous = sorted[index];
    return (
      previous.upper === interval.lower &&
      previous.upperInclusive !== interval.lowerInclusive
    );
  });
}

/** Returns the unbounded interval that adjoins the lower limit of `interval`. */
export function getIntervalBelow({ lower, lowerInclusive, decimals }) {
  return {
    lower: null,
    lowerInclusive: false,
    upper: lower,
    upperInclusive: !lowerInclusive,
    decimals,
  };
}

/** Returns the unbounded interval that adjoins the upper limit of `interval`. */
export function getIntervalAbove({ upper, upperInclusive, decimals }) {
  return {
    lower: upper,
    lowerInclusive: !upperInclusive,
    upper: null,
    upperInclusive: false,
    decimals,
  };
}
