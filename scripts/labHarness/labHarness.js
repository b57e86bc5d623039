// Adds the lab's painter and the bundled models to the simulator harness.
import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';

export const MODEL_PATHS = {
  mannequin: path.join(PROJECT_DIRECTORY, 'assets/models/mannequin.glb'),
  heart: path.join(PROJECT_DIRECTORY, 'assets/models/heart.glb'),
};

/** The `pageModules` of a harness that the functions below can use. */
export const LAB_PAGE_MODULES = { lab: path.join(__dirname, 'labPage.js') };

export function loadLabModels(harness) {
  const files = Object.values(MODEL_PATHS).map(file =>
    fs.readFileSync(file, 'base64'),
  );
  return harness.call('lab', 'loadModels', files);
}

/** `request` is `{ width, height }` and any fields of the lab's state. */
export async function renderMannequinPng(harness, request) {
  return Buffer.from(
    await harness.call('lab', 'renderMannequinPng', request),
    'base64',
  );
}
