import fs from 'node:fs';
import { MODEL_FILES } from '../../labHarness/labFixtures';
import { withHarness } from '../../simulatorHarness/withHarness';
import { createHeartMeshes } from './createHeartMeshes';
import { createProbeMesh } from './createProbeMesh';
import { createRibMesh } from './createRibMesh';
import { createSkinMesh } from './createSkinMesh';
import { encodeGlb } from './encodeGlb';

export async function generateMannequinModel() {
  const meshes = await withHarness(async harness => ({
    skin: await createSkinMesh(harness),
    ribs: await createRibMesh(harness),
    probe: createProbeMesh(),
  }));
  fs.writeFileSync(MODEL_FILES.mannequin, encodeGlb(meshes));
}

export async function generateHeartModel() {
  const meshes = await withHarness(createHeartMeshes);
  fs.writeFileSync(MODEL_FILES.heart, encodeGlb(meshes));
}
