// Rewrites the app's list of open-source libraries from the packages in both release bundles.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildReleaseBundle } from './support/buildReleaseBundle';
import { listLibraries } from './support/listLibraries';
import { PROJECT_DIRECTORY } from './support/projectDirectory';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/content/libraries.json');

const bundleDirectory = mkdtempSync(path.join(tmpdir(), 'fourchamber-'));
const modulePaths = ['android', 'ios'].flatMap(
  platform => buildReleaseBundle(platform, bundleDirectory).modulePaths,
);
rmSync(bundleDirectory, { recursive: true });

const libraries = listLibraries(modulePaths);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(libraries, null, 2)}\n`);
console.log(`Wrote ${libraries.length} libraries to ${OUTPUT_PATH}.`);
