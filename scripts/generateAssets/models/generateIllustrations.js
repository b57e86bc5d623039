import fs from 'node:fs';
import path from 'node:path';
import { getViewTarget, VIEWS } from '../../../src/content/views';
import {
  LAB_PAGE_MODULES,
  loadLabModels,
  renderMannequinPng,
} from '../../labHarness/labHarness';
import { PROJECT_DIRECTORY } from '../../support/projectDirectory';
import { encodeJpeg } from '../media/encodeMedia';
import { withHarness } from '../../simulatorHarness/withHarness';
import { writeFileList } from '../writeFileList';

const OUTPUT_DIRECTORY = 'assets/illustrations';
const FILE_LIST_PATH = 'src/content/media/illustrationFiles.js';
const OUTPUT_SIZE = { width: 800, height: 600 };
const SUPERSAMPLING_FACTOR = 2;

const KINDS = [
  {
    idPrefix: 'probe-position',
    titlePrefix: 'Probe position',
    isSeeInside: false,
  },
  { idPrefix: 'scan-plane', titlePrefix: 'Scan plane', isSeeInside: true },
];

const ILLUSTRATIONS = VIEWS.flatMap(view =>
  KINDS.map(({ idPrefix, titlePrefix, isSeeInside }) => {
    const id = `${idPrefix}-${view.id}`;
    const { pose, depthMm } = getViewTarget(view.id);
    return {
      entry: {
        id,
        type: 'image',
        title: `${titlePrefix}: ${view.name}`,
        file: `${OUTPUT_DIRECTORY}/${id}.jpg`,
        ...OUTPUT_SIZE,
      },
      labState: { viewId: view.id, pose, depthMm, isSeeInside },
    };
  }),
);

async function renderIllustrations(harness) {
  await loadLabModels(harness);
  for (const { entry, labState } of ILLUSTRATIONS) {
    const png = await renderMannequinPng(harness, {
      ...labState,
      width: SUPERSAMPLING_FACTOR * OUTPUT_SIZE.width,
      height: SUPERSAMPLING_FACTOR * OUTPUT_SIZE.height,
    });
    encodeJpeg(png, OUTPUT_SIZE, path.join(PROJECT_DIRECTORY, entry.file));
  }
}

/** Renders each view's target on the mannequin and in See inside, for the lessons. */
export async function generateIllustrations() {
  fs.mkdirSync(path.join(PROJECT_DIRECTORY, OUTPUT_DIRECTORY), {
    recursive: true,
  });
  await withHarness(renderIllustrations, { pageModules: LAB_PAGE_MODULES });
  writeFileList(
    ILLUSTRATIONS.map(({ entry }) => entry),
    {
      outputPath: FILE_LIST_PATH,
      exportName: 'ILLUSTRATION_FILES',
      stepName: 'illustrations',
    },
  );
}
