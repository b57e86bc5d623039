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

// A scene is { name, storage?, query?, prepare(page) }.
const SCENES = [
  ...SHELL_SCENES.map(disableGl),
  ...PROBE_LAB_SCENES,
  ...MEASURING_SCENES,
  ...SCANNER_SCENES,
  ...LESSON_SCENES.map(disableGl),
  ...REFERENCE_SCENES.map(disableGl),
  ...CALCULATOR_SCENES.map(disableGl),
];

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const ACTION_TIMEOUT_MS = 90_000;
const SETTLE_MS = 400;

const OPTIONS = {
  scene: { type: 'string', multiple: true, default: [''] },
  device: { type: 'string', multiple: true, default: Object.keys(DEVICES) },
  scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
  scale: { type: 'string', default: '1' },
};

/** Prepares `scene` once, captures it in each colour scheme, and checks its controls. */
async function captureScene({ browser, url, scene, deviceName, options }) {
  const page = await browser.newPage({
    ...DEVICES[deviceName],
    deviceScaleFactor: Number(options.scale),
    colorScheme: options.scheme[0],
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  try {
    await openApp(page, `${url}/${scene.query ?? ''}`, scene.storage);
    await scene.prepare(page);
    for (const colorScheme of options.scheme) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      const outputPath = path.join(
        OUTPUT_DIRECTORY,
        `${scene.name}.${deviceName}.${colorScheme}.png`,
      );
      await page.screenshot({ path: outputPath });
      console.log(path.relative(PROJECT_DIRECTORY, outputPath));
    }
    const defects = await findControlDefects(page);
    if (defects.length > 0) {
      throw new Error(defects.join('; '));
    }
  } catch (error) {
    console.error(
      `Scene "${scene.name}" failed on ${deviceName}: ${error.message}`,
    );
    process.exitCode = 1;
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
  for (const scene of scenes) {
    for (const deviceName of options.device) {
      await captureScene({
        browser,
        url: server.url,
        scene,
        deviceName,
        options,
      });
    }
  }
  await browser.close();
  server.close();
}

captureScreenshots();
