import { MeshoptSimplifier } from 'meshoptimizer';
import { Vector3 } from 'three';
import { sampleNormal } from './distanceGrid';

const AXES = [0, 1, 2];
/** The 12 edges of a cell, as the offset of their first corner and their axis. */
const CELL_EDGES = AXES.flatMap(axis =>
  [0, 1, 2, 3].map(index => ({
    axis,
    corner: new Vector3()
      .setComponent((axis + 1) % 3, index % 2)
      .setComponent((axis + 2) % 3, Math.floor(index / 2)),
  })),
);
/** A cell whose first corner is further from the surface than this contains none of it. */
const SURFACE_BAND_CELLS = 6;

/** Normals are averaged over this distance, which hides the creases between primitives. */
const NORMAL_STEP_MM = 3;

/** Returns the mean of the cell's zero crossings in cell units, or null if it has none. */
function findCellVertex(values, strides, cellIndex) {
  const sum = new Vector3();
  let crossingCount = 0;
  for (const { axis, corner } of CELL_EDGES) {
    const index =
      cellIndex + corner.x + corner.y * strides[1] + corner.z * strides[2];
    const start = values[index];
    const end = values[index + strides[axis]];
    if (start < 0 !== end < 0) {
      sum.add(corner.clone().setComponent(axis, start / (start - end)));
      crossingCount += 1;
    }
  }
  return crossingCount > 0 ? sum.divideScalar(crossingCount) : null;
}

/** Naive surface nets: one vertex per crossed cell, one quad per crossed edge. */
function createSurfaceNet({ size, minimum, spacingMm, values }) {
  const strides = [1, size[0], size[0] * size[1]];
  const vertexIndexByCell = new Map();
  const points = [];
  const indices = [];

  values.forEach((value, cellIndex) => {
    if (Math.abs(value) > SURFACE_BAND_CELLS * spacingMm) {
      return;
    }
    const cell = AXES.map(
      axis => Math.floor(cellIndex / strides[axis]) % size[axis],
    );
    const isComplete = AXES.every(axis => cell[axis] < size[axis] - 1);
    const point = isComplete && findCellVertex(values, strides, cellIndex);
    if (!point) {
      return;
    }
    point.add(new Vector3(...cell)).multiplyScalar(spacingMm);
    vertexIndexByCell.set(cellIndex, points.length);
    points.push(point.add(new Vector3(...minimum)));

    for (const axis of AXES) {
      const [u, v] = [strides[(axis + 1) % 3], strides[(axis + 2) % 3]];
      const quad = [0, u, u + v, v].map(offset =>
        vertexIndexByCell.get(cellIndex - offset),
      );
      const isCrossed = value < 0 !== values[cellIndex + strides[axis]] < 0;
      if (isCrossed && !quad.includes(undefined)) {
        const [a, b, c, d] = value < 0 ? quad : quad.reverse();
        indices.push(a, b, c, a, c, d);
      }
    }
  });
  return { points, indices };
}

/**
 * Meshes the zero level of `grid` with about `triangleCount` triangles.
 * `normalWeight` scales the part of the simplification error that is due to
 * the normals. Returns `{ points, normals, indices }`.
 */
export async function extractSurface(grid, { triangleCount, normalWeight }) {
  const { points, indices } = createSurfaceNet(grid);
  const normals = points.map(point =>
    sampleNormal(grid, point, NORMAL_STEP_MM),
  );
  const flattenVectors = vectors =>
    Float32Array.from(vectors.flatMap(v => [...v]));

  await MeshoptSimplifier.ready;
  const [simplifiedIndices] = MeshoptSimplifier.simplifyWithAttributes(
    Uint32Array.from(indices),
    flattenVectors(points),
    3,
    flattenVectors(normals),
    3,
    AXES.map(() => normalWeight),
    null,
    Math.min(3 * triangleCount, indices.length),
    1,
  );
  const usedIndices = [...new Set(simplifiedIndices)];
  const newIndexByOld = new Map(usedIndices.map((old, index) => [old, index]));
  return {
    points: usedIndices.map(index => points[index]),
    normals: usedIndices.map(index => normals[index]),
    indices: Array.from(simplifiedIndices, index => newIndexByOld.get(index)),
  };
}

/** Joins meshes of the form `{ points, indices, attributes }` that have the same attribute names. */
export function mergeMeshes(first, second) {
  const indexOffset = first.points.length;
  return {
    points: [...first.points, ...second.points],
    indices: [
      ...first.indices,
      ...second.indices.map(index => index + indexOffset),
    ],
    attributes: Object.fromEntries(
      Object.entries(first.attributes).map(([name, values]) => [
        name,
        [...values, ...second.attributes[name]],
      ]),
    ),
  };
}
