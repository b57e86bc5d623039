import { extractSurface } from './extractSurface';

// The shader fades the ribs out in front of the back of this grid.
const RIB_GRID = {
  minimum: [-156, -135, -190],
  maximum: [156, 165, 6],
  spacingMm: 1.8,
};

export async function createRibMesh(harness) {
  const grid = await harness.sampleGrid({
    ...RIB_GRID,
    caseId: 'normal',
    table: {
      roundedRibCage: { blend: 5, parts: ['ribs', 'sternum'], offset: 0.6 },
    },
    expression: 'roundedRibCage',
  });
  const { points, normals, indices } = await extractSurface(grid, {
    triangleCount: 9000,
    normalWeight: 0.02,
  });
  const shading = normals.map(normal => [...normal, 1]);
  return { points, indices, attributes: { shading } };
}
