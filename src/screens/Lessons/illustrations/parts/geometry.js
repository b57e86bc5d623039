import { MathUtils } from 'three';

const CURVE_SAMPLE_COUNT = 96;

/** The point at `radius` from `center`, `angleDeg` clockwise from 12 o'clock. */
export function getClockPoint([x, y], radius, angleDeg) {
  return [
    x + radius * Math.sin(MathUtils.degToRad(angleDeg)),
    y - radius * Math.cos(MathUtils.degToRad(angleDeg)),
  ];
}

/** A clockwise arc of less than 180 degrees. */
export function createArcPath(center, radius, fromDeg, toDeg) {
  return `M${getClockPoint(
    center,
    radius,
    fromDeg,
  )} A${radius} ${radius} 0 0 1 ${getClockPoint(center, radius, toDeg)}`;
}

/** The graph of `getValue(fraction)`, for fractions 0 to 1. A value of 1 lies `height` above `baseline`. */
export function createCurvePath({ left, width, baseline, height }, getValue) {
  const points = Array.from(
    { length: CURVE_SAMPLE_COUNT + 1 },
    (_point, index) => {
      const fraction = index / CURVE_SAMPLE_COUNT;
      return [
        left + fraction * width,
        baseline - height * getValue(fraction),
      ].map(value => value.toFixed(1));
    },
  );
  return `M${points.join(' L')}`;
}
