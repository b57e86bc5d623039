import { mkdir } from 'node:fs/promises';
import { importMediaFile } from './importMediaFile';

/**
 * Imports every entry of `manifest` concurrently, passing one progress line for each to `logLine`.
 * Returns the names of the files that failed.
 */
export async function importMedia(manifest, { logLine, ...importOptions }) {
  await mkdir(importOptions.outputDirectory, { recursive: true });
  const failedFiles = [];
  let finishedCount = 0;

  async function importEntry(entry) {
    const outcome = await importMediaFile(entry, importOptions).catch(error => {
      failedFiles.push(entry.file);
      return `FAILED, ${error.message}`;
    });
    finishedCount += 1;
    logLine(`[${finishedCount}/${manifest.length}] ${entry.file}: ${outcome}`);
  }

  await Promise.all(manifest.map(importEntry));
  return failedFiles;
}
