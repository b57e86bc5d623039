import { MathUtils, Vector3 } from 'three';

// A grid is { size, minimum, spacingMm, values }: signed distances in mm,
// negative inside, with x varying fastest.

const { clamp, lerp } = MathUtils;

/** Interpolates trilinearly; a point outside the grid reads its boundary. */
export function sampleDistance({ size, minimum, spacingMm, values }, point) {
  const getCoordinate = (value, axis) =>
    clamp((value - minimum[axis]) / spacingMm, 0, size[axis] - 1.001);
  const x = getCoordinate(point.x, 0);
  const y = getCoordinate(point.y, 1);
  const z = getCoordinate(point.z, 2);
  const base =
    Math.floor(x) + size[0] * (Math.floor(y) + size[1] * Math.floor(z));
  const sampleRow = index => lerp(values[index], values[index + 1], x % 1);
  const sampleSlice = index =>
    lerp(sampleRow(index), sampleRow(index + size[0]), y % 1);
  return lerp(sampleSlice(base), sampleSlice(base + size[0] * size[1]), z % 1);
}

/** Returns the unit gradient, by central differences over ±`stepMm`. */
export function sampleNormal(grid, { x, y, z }, stepMm = grid.spacingMm) {
  const getDifference = (dx, dy, dz) =>
    sampleDistance(grid, { x: x + dx, y: y + dy, z: z + dz }) -
    sampleDistance(grid, { x: x - dx, y: y - dy, z: z - dz });
  return new Vector3(
    getDifference(stepMm, 0, 0),
    getDifference(0, stepMm, 0),
    getDifference(0, 0, stepMm),
  ).normalize();
}

/** Returns the ambient visibility of a surface point: 1 on a convex surface, towards 0 in a crease. */
export function sampleVisibility(grid, point, normal, offsetsMm) {
  const fractions = offsetsMm.map(offsetMm => {
    const probePoint = point.clone().addScaledVector(normal, offsetMm);
    return clamp(sampleDistance(grid, probePoint) / offsetMm, 0, 1);
  });
  return fractions.reduce((sum, value) => sum + value) / fractions.length;
}
