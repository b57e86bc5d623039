// Plane geometry on arrays of { x, y }. Results are in the unit of the points.
import { CatmullRomCurve3, MathUtils, Vector3 } from 'three';
import { sumValues, findMinimum } from '../../utils/arrays';

const SPLINE_SAMPLES_PER_SEGMENT = 6;

export const getDistance = (from, to) =>
  Math.hypot(to.x - from.x, to.y - from.y);

export const interpolatePoint = (from, to, fraction) => ({
  x: MathUtils.lerp(from.x, to.x, fraction),
  y: MathUtils.lerp(from.y, to.y, fraction),
});

/** Consecutive pairs of points. */
export const listSegments = points =>
  points.slice(1).map((point, index) => [points[index], point]);

export const closePolyline = points => [...points, points[0]];

export const getEndPoints = points => [points[0], points[points.length - 1]];

/** `{ minimum, maximum, middle, size }` of the coordinate `axis`, which is 'x' or 'y'. */
export function getExtent(points, axis) {
  const values = points.map(point => point[axis]);
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const size = maximum - minimum;
  return { minimum, maximum, size, middle: minimum + size / 2 };
}

/** The middle of the bounding rectangle. */
export const getBoundsCenter = points => ({
  x: getExtent(points, 'x').middle,
  y: getExtent(points, 'y').middle,
});

/** The shoelace formula; the last point is joined to the first. */
export const getPolygonArea = points =>
  Math.abs(
    sumValues(
      listSegments(closePolyline(points)).map(
        ([from, to]) => from.x * to.y - to.x * from.y,
      ),
    ),
  ) / 2;

function getDistanceToSegment(point, [from, to]) {
  const projection =
    (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  const fraction =
    projection === 0 ? 0 : projection / getDistance(from, to) ** 2;
  return getDistance(
    point,
    interpolatePoint(from, to, MathUtils.clamp(fraction, 0, 1)),
  );
}

/** `points` may hold a single point. */
export const getDistanceToPolyline = (point, points) =>
  Math.min(
    getDistance(point, points[0]),
    ...listSegments(points).map(segment =>
      getDistanceToSegment(point, segment),
    ),
  );

const createSpline = points =>
  new CatmullRomCurve3(points.map(({ x, y }) => new Vector3(x, y, 0)));

const convertToPlanePoint = ({ x, y }) => ({ x, y });

/** A smooth open curve through `points`. */
export const sampleSpline = points =>
  createSpline(points)
    .getPoints(SPLINE_SAMPLES_PER_SEGMENT * (points.length - 1))
    .map(convertToPlanePoint);

/** `pointCount` points at equal distances along the curve, including both ends. */
export const resampleEvenly = (points, pointCount) =>
  createSpline(points)
    .getSpacedPoints(pointCount - 1)
    .map(convertToPlanePoint);

/**
 * Keeps the ends and the sharpest turns, up to `pointCount` points (Douglas-Peucker).
 * Each axis is scaled by its own extent, so the two may have different units.
 */
export function simplifyPolyline(points, pointCount) {
  const width = getExtent(points, 'x').size || 1;
  const height = getExtent(points, 'y').size || 1;
  const scaled = points.map(({ x, y }) => ({ x: x / width, y: y / height }));
  const keptIndices = new Set([0, points.length - 1]);
  const isKept = (_, index) => keptIndices.has(index);
  while (keptIndices.size < Math.min(pointCount, points.length)) {
    const keptPoints = scaled.filter(isKept);
    keptIndices.add(
      findMinimum(
        [...scaled.keys()].filter(index => !keptIndices.has(index)),
        index => -getDistanceToPolyline(scaled[index], keptPoints),
      ),
    );
  }
  return points.filter(isKept);
}
