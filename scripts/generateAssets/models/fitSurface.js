import { MathUtils, Vector3 } from 'three';
import { sampleDistance, sampleNormal } from './distanceGrid';

/** Early rounds are stiff, so that whole walls move together; late ones fit the detail. */
const SMOOTHING_PASSES_BY_ROUND = [
  8, 8, 8, 8, 6, 6, 4, 4, 3, 3, 2, 2, 1, 1, 1, 1, 0,
];
const MAXIMUM_STEP_MM = 2.5;
/** A surface that faces another way is the far side of a wall, not this vertex's target. */
const MINIMUM_NORMAL_COSINE = 0.3;

function findNeighbours({ points, indices }) {
  const neighbours = points.map(() => []);
  indices.forEach((vertexIndex, position) => {
    const nextPosition = position % 3 === 2 ? position - 2 : position + 1;
    neighbours[vertexIndex].push(indices[nextPosition]);
  });
  return neighbours;
}

const smoothOffsets = (offsets, neighbours) =>
  offsets.map((offset, index) =>
    neighbours[index]
      .reduce((sum, neighbour) => sum.add(offsets[neighbour]), offset.clone())
      .divideScalar(neighbours[index].length + 1),
  );

/**
 * Moves the vertices of `surface` from `startPoints` onto the zero level of
 * `grid`, which is the same structure in another shape. Returns the new points.
 */
export function fitSurface(surface, startPoints, grid) {
  const neighbours = findNeighbours(surface);
  let offsets = startPoints.map(() => new Vector3());
  for (const smoothingPassCount of SMOOTHING_PASSES_BY_ROUND) {
    offsets.forEach((offset, index) => {
      const point = startPoints[index].clone().add(offset);
      const normal = sampleNormal(grid, point);
      if (normal.dot(surface.normals[index]) > MINIMUM_NORMAL_COSINE) {
        const distanceMm = sampleDistance(grid, point);
        const stepMm = MathUtils.clamp(
          distanceMm,
          -MAXIMUM_STEP_MM,
          MAXIMUM_STEP_MM,
        );
        offset.addScaledVector(normal, -stepMm);
      }
    });
    for (let pass = 0; pass < smoothingPassCount; pass += 1) {
      offsets = smoothOffsets(offsets, neighbours);
    }
  }
  return offsets.map((offset, index) => offset.add(startPoints[index]));
}
