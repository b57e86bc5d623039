import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const computeSha256 = bytes => createHash('sha256').update(bytes).digest('hex');

async function downloadBytes(url, timeoutMs) {
  try {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      throw new Error(`HTTP ${response.status}`);
    }
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    const reason =
      error.name === 'TimeoutError'
        ? `timeout after ${timeoutMs} ms`
        : error.cause?.message ?? error.message;
    throw new Error(`download of ${url} failed: ${reason}`);
  }
}

async function writeFileAtomically(outputPath, bytes) {
  const temporaryPath = `${outputPath}.partial`;
  try {
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/**
 * Brings the file of one manifest entry into `outputDirectory`, from `sourceDirectory` if given,
 * otherwise from its `downloadUrl`. Returns 'present' or 'imported'. If it throws, no file is left.
 */
export async function importMediaFile(
  { file, sha256, downloadUrl },
  { outputDirectory, sourceDirectory, timeoutMs },
) {
  const outputPath = path.join(outputDirectory, file);
  if (
    existsSync(outputPath) &&
    computeSha256(await readFile(outputPath)) === sha256
  ) {
    return 'present';
  }
  // An altered copy must not be bundled under the original's credit.
  await rm(outputPath, { force: true });

  const bytes = sourceDirectory
    ? await readFile(path.join(sourceDirectory, file))
    : await downloadBytes(downloadUrl, timeoutMs);
  const actualSha256 = computeSha256(bytes);
  if (actualSha256 !== sha256) {
    throw new Error(`SHA-256 is ${actualSha256}; expected ${sha256}`);
  }
  await writeFileAtomically(outputPath, bytes);
  return 'imported';
}
