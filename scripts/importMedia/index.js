// Usage: npm run import:media [-- --source-directory DIRECTORY] [--allow-missing]
import path from 'node:path';
import { parseArgs } from 'node:util';
import manifest from '../../src/content/media/clinicalManifest.json';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';
import { importMedia } from './importMedia';

const DOWNLOAD_TIMEOUT_MS = 120_000;

const OPTIONS = {
  'source-directory': { type: 'string' },
  'output-directory': {
    type: 'string',
    default: path.join(PROJECT_DIRECTORY, 'assets/clinical'),
  },
  // Lets `npm run android` and `npm run ios` continue with the simulated loops.
  'allow-missing': { type: 'boolean', default: false },
};

async function runImport() {
  const { values: options } = parseArgs({ options: OPTIONS });
  const failedFiles = await importMedia(manifest, {
    outputDirectory: options['output-directory'],
    sourceDirectory: options['source-directory'],
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    logLine: console.log,
  });
  if (failedFiles.length === 0) {
    console.log(`All ${manifest.length} clinical files are present.`);
    return;
  }
  console.error(
    `${failedFiles.length} of ${
      manifest.length
    } files could not be imported: ${failedFiles.join(', ')}`,
  );
  console.error(
    'The app shows simulated references instead of these files. A release needs all of them.',
  );
  process.exitCode = options['allow-missing'] ? 0 : 1;
}

runImport();
