import { MathUtils } from 'three';

/** Samples per cardiac cycle in a curve table; about 2 ms each at rest. */
export const CURVE_SAMPLE_COUNT = 512;

/** Wraps a number of cycles to a phase in [0, 1). */
export const wrapPhase = cycles => cycles - Math.floor(cycles);

/** Tabulates `getValue(phase)` over one cycle. */
export function createCurve(getValue) {
  return Float32Array.from({ length: CURVE_SAMPLE_COUNT }, (_, index) =>
    getValue(index / CURVE_SAMPLE_COUNT),
  );
}

/** Reads a curve table at any `phase` by linear interpolation. Allocates nothing. */
export function sampleCurve(curve, phase) {
  const position = wrapPhase(phase) * CURVE_SAMPLE_COUNT;
  const index = Math.floor(position);
  const start = curve[index % CURVE_SAMPLE_COUNT];
  const end = curve[(index + 1) % CURVE_SAMPLE_COUNT];
  return start + (end - start) * (position - index);
}

/** Mean of a curve table over the cycle. */
export const getCurveMean = curve =>
  curve.reduce((sum, value) => sum + value, 0) / curve.length;

/** Largest value of a curve table. */
export const getCurvePeak = curve => Math.max(...curve);

/** Rate of change of a curve table per second, for a cycle of `periodSeconds`. */
export function differentiateCurve(curve, periodSeconds) {
  const step = 1 / CURVE_SAMPLE_COUNT;
  return createCurve(
    phase =>
      (sampleCurve(curve, phase + step) - sampleCurve(curve, phase - step)) /
      (2 * step * periodSeconds),
  );
}

/** Rises from 0 at `start` to 1 at `end` along a half cosine, and is constant outside. */
export function computeEase(start, end, value) {
  const fraction = MathUtils.clamp((value - start) / (end - start), 0, 1);
  return 0.5 - 0.5 * Math.cos(Math.PI * fraction);
}

/** Rises from 0 at `start` to 1 at `peak` and returns to 0 at `end`, along two quarter sines. */
export function computePulse(start, peak, end, value) {
  if (value <= start || value >= end) {
    return 0;
  }
  const fraction =
    value < peak
      ? (value - start) / (peak - start)
      : (end - value) / (end - peak);
  return Math.sin((Math.PI / 2) * fraction);
}
