import { sampleVisibility } from './distanceGrid';
import { extractSurface } from './extractSurface';
import { MANNEQUIN_SHAPE } from './mannequinShape';

// The grid ends below the point at which the shader has faded the torso out.
const SKIN_GRID = {
  minimum: [-252, -285, -240],
  maximum: [252, 282, 36],
  spacingMm: 3,
};
const OCCLUSION_OFFSETS_MM = [5, 11, 20, 34];

export async function createSkinMesh(harness) {
  const grid = await harness.sampleGrid({
    ...SKIN_GRID,
    caseId: 'normal',
    table: MANNEQUIN_SHAPE,
    isMirrored: true,
    expression: 'skin',
  });
  const { points, normals, indices } = await extractSurface(grid, {
    triangleCount: 18000,
    normalWeight: 0.6,
  });
  const shading = points.map((point, index) => [
    ...normals[index],
    sampleVisibility(grid, point, normals[index], OCCLUSION_OFFSETS_MM),
  ]);
  return { points, indices, attributes: { shading } };
}
