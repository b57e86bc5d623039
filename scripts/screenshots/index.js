// Usage: npm run capture:screenshots [-- --scene SUBSTRING --device NAME --scheme light|dark]
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEVICES } from '../support/devices';
import { launchChromium } from '../support/launchChromium';
import { openApp } from '../support/openApp';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import { startPreviewServer } from '../support/startPreviewServer';
import { findControlDefects } from './findControlDefects';
import { CALCULATOR_SCENES } from './scenes/calculators';
import { LESSON_SCENES } from './scenes/lessons';
import { MEASURING_SCENES } from './scenes/measuring';
import { PROBE_LAB_SCENES } from './scenes/probeLab';
import { REFERENCE_SCENES } from './scenes/references';
import { SCANNER_SCENES } from './scenes/scanner';
import { SHELL_SCENES } from './scenes/shell';

const disableGl = scene => ({ query: '?gl=off', ...scene });
const markAsLab = scene => ({ isLab: true, ...scene });

// A scene is { name, storage?, query?, isLab?, prepare(page), beforeCapture?(page) }. `beforeCapture` runs at
// each device size, for a state that expires.
const SCENES = [
  ...SHELL_SCENES.map(disableGl),
  ...PROBE_LAB_SCENES.map(markAsLab),
  ...MEASURING_SCENES.map(markAsLab),
  ...SCANNER_SCENES.map(markAsLab),
  ...LESSON_SCENES.map(disableGl),
  ...REFERENCE_SCENES.map(disableGl),
  ...CALCULATOR_SCENES.map(disableGl),
];

/** The devices of a class navigate alike, so they share one page, which is resized. */
const DEVICE_CLASSES = [['small', 'phone', 'landscape'], ['tablet']];
/** The lab keeps its state at every size, and is slow to prepare. */
const LAB_DEVICE_CLASSES = [DEVICE_CLASSES.flat()];

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const ACTION_TIMEOUT_MS = 90_000;
const SETTLE_MS = 400;
/** One page renders while the other waits for SETTLE_MS. */
const CONCURRENT_PAGE_COUNT = 2;

const OPTIONS = {
  scene: { type: 'string', multiple: true, default: [''] },
  device: { type: 'string', multiple: true, default: Object.keys(DEVICES) },
  scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
  scale: { type: 'string', default: '1' },
};

function listDeviceClasses(scene, options) {
  return (scene.isLab ? LAB_DEVICE_CLASSES : DEVICE_CLASSES)
    .map(deviceNames =>
      deviceNames.filter(name => options.device.includes(name)),
    )
    .filter(deviceNames => deviceNames.length > 0);
}

function reportFailure(scene, deviceName, message) {
  console.error(`Scene "${scene.name}" failed on ${deviceName}: ${message}`);
  process.exitCode = 1;
}

/** Captures the prepared `page` at one device size in each colour scheme, and checks its controls. */
async function captureDevice({ page, scene, deviceName, colorSchemes }) {
  await page.setViewportSize(DEVICES[deviceName].viewport);
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await scene.beforeCapture?.(page);
    const outputPath = path.join(
      OUTPUT_DIRECTORY,
      `${scene.name}.${deviceName}.${colorScheme}.png`,
    );
    await page.screenshot({ path: outputPath });
    console.log(path.relative(PROJECT_DIRECTORY, outputPath));
  }
  const defects = await findControlDefects(page);
  if (defects.length > 0) {
    reportFailure(scene, deviceName, defects.join('; '));
  }
}

/** Prepares `scene` on the first of `deviceNames`, then captures it on each. */
async function captureScene({ browser, url, scene, deviceNames, options }) {
  // The lab is always dark.
  const colorSchemes = scene.isLab ? ['dark'] : options.scheme;
  const page = await browser.newPage({
    ...DEVICES[deviceNames[0]],
    deviceScaleFactor: Number(options.scale),
    colorScheme: colorSchemes[0],
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  try {
    await openApp(page, `${url}/${scene.query ?? ''}`, scene.storage);
    await scene.prepare(page);
    for (const deviceName of deviceNames) {
      await captureDevice({ page, scene, deviceName, colorSchemes });
    }
  } catch (error) {
    reportFailure(scene, deviceNames.join(', '), error.message);
  } finally {
    await page.close();
  }
}

async function captureScreenshots() {
  const { values: options } = parseArgs({ options: OPTIONS });
  const scenes = SCENES.filter(({ name }) =>
    options.scene.some(text => name.includes(text)),
  );
  const server = await startPreviewServer();
  const browser = await launchChromium();
  const queue = scenes.flatMap(scene =>
    listDeviceClasses(scene, options).map(deviceNames => ({
      scene,
      deviceNames,
    })),
  );
  async function drainQueue() {
    while (queue.length > 0) {
      await captureScene({
        browser,
        url: server.url,
        options,
        ...queue.shift(),
      });
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, drainQueue));
  await browser.close();
  server.close();
}

captureScreenshots();
