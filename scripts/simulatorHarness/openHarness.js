// Runs the simulator in Chromium for tests, asset generation and the benchmark.
import path from 'node:path';
import { build } from 'esbuild';
import { launchChromium } from '../support/launchChromium';

const BUILT_IN_MODULES = {
  imaging: path.join(__dirname, 'page/imaging.js'),
  sampling: path.join(__dirname, 'page/sampling.js'),
  timing: path.join(__dirname, 'page/timing.js'),
};

async function bundlePage(pageModules) {
  const contents = Object.entries(pageModules)
    .map(
      ([name, filePath]) =>
        `export * as ${name} from ${JSON.stringify(filePath)};`,
    )
    .join('\n');
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
    globalName: 'harnessModules',
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

const decodeBytes = text => new Uint8Array(Buffer.from(text, 'base64'));

/**
 * `pageModules` maps names to files that are bundled into the page; `call` runs
 * their exports there. Without `page`, the harness launches its own browser.
 *
 * A request is { caseId, probeFrame, motion, timeSeconds, depthMm, gainDb,
 * qualityLevel, width, height, zoom, zoomCenter, rowCount }; only `probeFrame` is required.
 */
export async function openHarness({ pageModules, page: existingPage } = {}) {
  const script = await bundlePage({ ...BUILT_IN_MODULES, ...pageModules });
  const browser = existingPage ? null : await launchChromium();
  const page = existingPage ?? (await browser.newPage());
  await page.evaluate(
    `${script}; window.harnessModules = harnessModules; null`,
  );

  const call = (moduleName, exportName, ...values) =>
    page.evaluate(
      request =>
        window.harnessModules[request.moduleName][request.exportName](
          ...request.values,
        ),
      { moduleName, exportName, values },
    );

  const sampleLattice = async options =>
    new Float32Array(
      decodeBytes(await call('sampling', 'sampleLattice', options)).buffer,
    );

  return {
    page,
    call,
    sampleLattice,

    renderPng: async request =>
      Buffer.from(await call('imaging', 'renderPng', request), 'base64'),

    async readGreyImage(request) {
      const image = await call('imaging', 'readGreyImage', request);
      return { ...image, greys: decodeBytes(image.greys) };
    },

    async readLabelMap(request) {
      const labelMap = await call('imaging', 'readLabelMap', request);
      return {
        ...labelMap,
        structureIndices: decodeBytes(labelMap.structureIndices),
        shadowFlags: decodeBytes(labelMap.shadowFlags),
      };
    },

    /** Samples a GLSL `expression` of the anatomy's distances on an axis-aligned grid in the body frame. */
    async sampleGrid({ minimum, maximum, spacingMm, ...options }) {
      const size = minimum.map(
        (value, axis) => Math.ceil((maximum[axis] - value) / spacingMm) + 1,
      );
      const steps = [
        [spacingMm, 0, 0],
        [0, spacingMm, 0],
        [0, 0, spacingMm],
      ];
      return {
        size,
        minimum,
        spacingMm,
        values: await sampleLattice({
          ...options,
          origin: minimum,
          steps,
          size,
        }),
      };
    },

    close: async () => browser?.close(),
  };
}
