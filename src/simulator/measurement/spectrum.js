// Points on a spectrum are { x: seconds, y: m/s }, positive towards the probe.
import { getBernoulliGradient } from '../../calculation/formulas';
import { CM_PER_M } from '../../calculation/units';
import { sumValues } from '../../utils/arrays';
import { getExtent, listSegments } from './polyline';

/** 1 if most of the points lie above the baseline, otherwise -1. */
export const getFlowDirection = points =>
  sumValues(points.map(({ y }) => y)) >= 0 ? 1 : -1;

/** Moves any point that strays across the baseline onto it. */
export function clipToBaseline(points) {
  const direction = getFlowDirection(points);
  return points.map(({ x, y }) => ({ x, y: direction * y > 0 ? y : 0 }));
}

/** The time integral of `getMean(fromVelocity, toVelocity)`, whichever way the points run. */
const integrateSegments = (points, getMean) =>
  Math.abs(
    sumValues(
      listSegments(points).map(
        ([from, to]) => (to.x - from.x) * getMean(from.y, to.y),
      ),
    ),
  );

/** Simpson's rule, which is exact for 4v² while v changes linearly. */
const getSegmentGradient = (fromMps, toMps) =>
  (getBernoulliGradient(fromMps) +
    4 * getBernoulliGradient((fromMps + toMps) / 2) +
    getBernoulliGradient(toMps)) /
  6;

export function measureEnvelope(tracedPoints) {
  const points = clipToBaseline(tracedPoints);
  const durationSeconds = getExtent(points, 'x').size;
  return {
    vtiCm: CM_PER_M * integrateSegments(points, (from, to) => (from + to) / 2),
    peakMps: Math.max(...points.map(({ y }) => Math.abs(y))),
    meanGradientMmHg:
      durationSeconds &&
      integrateSegments(points, getSegmentGradient) / durationSeconds,
  };
}

/**
 * Extends the line through two points from the earlier one, its peak, to the baseline.
 * Both times are null unless the line falls towards the baseline.
 */
export function measureSlope(points) {
  const [peak, later] = [...points].sort((first, second) => first.x - second.x);
  const seconds = (peak.y * (later.x - peak.x)) / (peak.y - later.y);
  const isFalling = seconds > 0 && Number.isFinite(seconds);
  return {
    peak,
    decelerationSeconds: isFalling ? seconds : null,
    // The gradient is half its peak when the velocity is 1/√2 of its peak.
    halfTimeSeconds: isFalling ? (1 - Math.SQRT1_2) * seconds : null,
  };
}
