import fs from 'node:fs';
import path from 'node:path';
import previousOverlays from '../../../src/content/views/overlays/simulatedOverlays.json';
import { PROJECT_DIRECTORY } from '../../support/projectDirectory';
import { withHarness } from '../../simulatorHarness/withHarness';
import { writeFileList } from '../writeFileList';
import { writeSourceFile } from '../writeSourceFile';
import { LESSON_STILLS } from './lessonStills';
import { MODE_STILLS } from './modeStills';
import { FRAME_SIZE, renderMedia } from './renderMedia';
import { VIEW_MEDIA } from './viewMedia';

const MEDIA_DIRECTORY = 'assets/simulated';
const FILE_LIST = {
  outputPath: 'src/content/media/simulatedFiles.js',
  exportName: 'SIMULATED_FILES',
  stepName: 'media',
};
const OVERLAYS_PATH = 'src/content/views/overlays/simulatedOverlays.json';
const FONT_PATH = path.join(PROJECT_DIRECTORY, 'assets/fonts/Inter-Medium.ttf');
const PAGE_MODULES = {
  scanner: path.join(__dirname, 'scannerPage.js'),
  modes: path.join(__dirname, 'modePage.js'),
};

const ALL_MEDIA = [...VIEW_MEDIA, ...LESSON_STILLS, ...MODE_STILLS];

const getFile = ({ id, kind }) =>
  `${MEDIA_DIRECTORY}/${id}.${kind === 'loop' ? 'mp4' : 'jpg'}`;
const getAbsolutePath = media => path.join(PROJECT_DIRECTORY, getFile(media));

function describeFile(media) {
  const { id, kind, title, outputSize = FRAME_SIZE } = media;
  return {
    id,
    type: kind === 'loop' ? 'clip' : 'image',
    title,
    file: getFile(media),
    ...outputSize,
  };
}

/** Renders the thumbnails, stills and loops whose id contains `only`, with their overlays. */
export async function generateMedia({ only }) {
  fs.mkdirSync(path.join(PROJECT_DIRECTORY, MEDIA_DIRECTORY), {
    recursive: true,
  });
  const overlays = { ...previousOverlays };
  await withHarness(
    async harness => {
      await harness.call(
        'scanner',
        'loadFont',
        fs.readFileSync(FONT_PATH, 'base64'),
      );
      for (const media of ALL_MEDIA.filter(({ id }) => id.includes(only))) {
        overlays[media.id] = await renderMedia(
          harness,
          media,
          getAbsolutePath(media),
        );
        process.stdout.write(`  ${getFile(media)}\n`);
      }
    },
    { pageModules: PAGE_MODULES },
  );
  const renderedMedia = ALL_MEDIA.filter(media =>
    fs.existsSync(getAbsolutePath(media)),
  );
  writeFileList(renderedMedia.map(describeFile), FILE_LIST);
  writeSourceFile(
    OVERLAYS_PATH,
    JSON.stringify(
      Object.fromEntries(renderedMedia.map(({ id }) => [id, overlays[id]])),
    ),
  );
}
