/** The space beyond the outermost limits, as a fraction of the largest limit. */
const AXIS_MARGIN_FRACTION = 0.15;

/**
 * Positions `intervals` on one linear axis. Returns `{ start, end }` fractions
 * from 0 to 1; an unbounded side reaches the end of the axis.
 */
export function getAxisSpans(intervals) {
  const limits = intervals
    .flatMap(({ lower, upper }) => [lower, upper])
    .filter(limit => limit !== null);
  const margin = Math.max(...limits) * AXIS_MARGIN_FRACTION;
  const axisStart = Math.min(...limits) - margin;
  const axisLength = Math.max(...limits) + margin - axisStart;
  return intervals.map(({ lower, upper }) => ({
    start: lower === null ? 0 : (lower - axisStart) / axisLength,
    end: upper === null ? 1 : (upper - axisStart) / axisLength,
  }));
}
