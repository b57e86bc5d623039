import fs from 'node:fs';
import path from 'node:path';
import { openHarness } from '../simulatorHarness/openHarness';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';

const MODEL_FILE_NAMES = ['mannequin.glb', 'heart.glb'];

export const readModelFiles = () =>
  MODEL_FILE_NAMES.map(name =>
    fs.readFileSync(path.join(PROJECT_DIRECTORY, 'assets/models', name)),
  );

/**
 * The simulator harness with the bundled models loaded. It adds
 * `renderMannequinPng({ width, height, ...labState })`.
 */
export async function openLabHarness({ page, pageModules } = {}) {
  const harness = await openHarness({
    page,
    pageModules: { lab: path.join(__dirname, 'labPage.js'), ...pageModules },
  });
  await harness.call(
    'lab',
    'loadModels',
    readModelFiles().map(file => file.toString('base64')),
  );
  return {
    ...harness,
    renderMannequinPng: async request =>
      Buffer.from(
        await harness.call('lab', 'renderMannequinPng', request),
        'base64',
      ),
  };
}
