// Adds the lab's painter and the bundled models to the simulator harness.
import fs from 'node:fs';
import path from 'node:path';
import { MODEL_FILES } from './labFixtures';

/** The `pageModules` of a harness that the functions below can use. */
export const LAB_PAGE_MODULES = { lab: path.join(__dirname, 'labPage.js') };

export function loadLabModels(harness) {
  const files = Object.values(MODEL_FILES).map(file =>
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
