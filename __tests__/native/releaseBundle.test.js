import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { RETURNING_USER_PREFS } from '../../dev/fixtures/storedPreferences';
import { bootBundle } from '../../dev/nativeHost/bootBundle';
import { buildReleaseBundle } from '../../scripts/support/buildReleaseBundle';
import { compileBytecode } from '../../scripts/support/compileBytecode';
import { listLibraries } from '../../scripts/support/listLibraries';
import clinicalManifest from '../../src/content/media/clinicalManifest.json';
import LIBRARIES from '../../src/content/libraries.json';

const BUILD_TIMEOUT_MS = 900_000;
const MAX_BYTECODE_BYTES = 6e6;
const MAX_ASSET_BYTES = 12e6;

function sumFileSizes(directory, isIncluded) {
  return readdirSync(directory, { recursive: true })
    .filter(isIncluded)
    .map(file => statSync(path.join(directory, file)))
    .filter(stats => stats.isFile())
    .reduce((totalBytes, stats) => totalBytes + stats.size, 0);
}

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  let outputDirectory;
  let bundle;

  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'fourchamber-'));
    bundle = buildReleaseBundle(platform, outputDirectory);
  }, BUILD_TIMEOUT_MS);

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test('compiles to 6 MB of Hermes bytecode or less', () => {
    expect(compileBytecode(bundle.bundlePath)).toBeLessThanOrEqual(
      MAX_BYTECODE_BYTES,
    );
  });

  test('has 12 MB of assets or less, with fonts and without clinical media', () => {
    const isOwnAsset = file =>
      !clinicalManifest.some(entry => file.endsWith(entry.file));
    const assetBytes =
      sumFileSizes(bundle.assetDirectory, isOwnAsset) +
      sumFileSizes('assets/fonts', isOwnAsset);
    expect(assetBytes).toBeLessThanOrEqual(MAX_ASSET_BYTES);
  });

  test('holds no development or test file', () => {
    expect(
      bundle.modulePaths.filter(modulePath =>
        /^(dev|e2e|scripts|__tests__)\//.test(modulePath),
      ),
    ).toEqual([]);
  });

  test('holds no library that Sources & licences omits', () => {
    const listedNames = LIBRARIES.map(({ name }) => name);
    const bundledNames = listLibraries(bundle.modulePaths).map(
      ({ name }) => name,
    );
    expect(bundledNames.filter(name => !listedNames.includes(name))).toEqual(
      [],
    );
  });

  test('boots to the disclaimer on first launch', async () => {
    expect(await bootBundle(bundle.bundlePath)).toEqual({
      errors: [],
      testIds: ['disclaimer-accept'],
    });
  });

  test('boots to the Probe Lab for a returning user', async () => {
    expect(
      await bootBundle(bundle.bundlePath, {
        prefs: JSON.stringify(RETURNING_USER_PREFS),
      }),
    ).toEqual({
      errors: [],
      testIds: expect.arrayContaining(['tab-probe-lab', 'view-picker']),
    });
  });
});
