import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../support/projectDirectory';
import { createHeartMeshes } from './createHeartMeshes';
import { createProbeMesh } from './createProbeMesh';
import { createRibMesh } from './createRibMesh';
import { createSkinMesh } from './createSkinMesh';
import { encodeGlb } from './encodeGlb';

function writeModel(fileName, meshes) {
  const outputPath = path.join(PROJECT_DIRECTORY, 'assets/models', fileName);
  fs.writeFileSync(outputPath, encodeGlb(meshes));
}

export async function generateMannequinModel(harness) {
  writeModel('mannequin.glb', {
    skin: await createSkinMesh(harness),
    probe: createProbeMesh(),
    ribs: await createRibMesh(harness),
  });
}

export async function generateHeartModel(harness, caseIds) {
  writeModel('heart.glb', await createHeartMeshes(harness, caseIds));
}
