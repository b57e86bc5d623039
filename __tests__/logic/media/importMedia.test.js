import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import {
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importMedia } from '../../../scripts/importMedia/importMedia';

// The SHA-256 test vector of FIPS 180-2.
const CONTENT = 'abc';
const CONTENT_SHA256 =
  'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const RESPONDERS = {
  '/intact.mp4': response => response.end(CONTENT),
  '/altered.mp4': response => response.end('abd'),
  '/missing.mp4': response => response.writeHead(404).end(),
  '/stalled.mp4': response => response.write('a'),
};

let server;
let requestedPaths;
let temporaryDirectory;
let outputDirectory;

beforeEach(async () => {
  requestedPaths = [];
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'import-media-'));
  outputDirectory = path.join(temporaryDirectory, 'output');
  server = createServer((request, response) => {
    requestedPaths.push(request.url);
    RESPONDERS[request.url](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.close().closeAllConnections();
  rmSync(temporaryDirectory, { recursive: true });
});

async function importFiles(files, options) {
  const manifest = files.map(file => ({
    file,
    sha256: CONTENT_SHA256,
    downloadUrl: `http://127.0.0.1:${server.address().port}/${file}`,
  }));
  const lines = [];
  const logLine = line => lines.push(line);
  const failedFiles = await importMedia(manifest, {
    outputDirectory,
    timeoutMs: 60_000,
    logLine,
    ...options,
  });
  return { failedFiles, log: lines.join('\n') };
}

const readOutput = file =>
  readFileSync(path.join(outputDirectory, file), 'utf8');

/** Runs the command on a source directory that holds none of the manifest's files. */
function runCommandWithoutSources(...extraArguments) {
  const directoryArguments = [
    '--source-directory',
    temporaryDirectory,
    '--output-directory',
    outputDirectory,
  ];
  return spawnSync(
    process.execPath,
    [
      '-r',
      'esbuild-register',
      'scripts/importMedia/index.js',
      ...directoryArguments,
      ...extraArguments,
    ],
    { encoding: 'utf8' },
  );
}

test('a downloaded file is written unchanged', async () => {
  await importFiles(['intact.mp4']);
  expect(readOutput('intact.mp4')).toBe(CONTENT);
});

test('progress counts the files', async () => {
  const { log } = await importFiles(['intact.mp4']);
  expect(log).toBe('[1/1] intact.mp4: imported');
});

test('a file that is already present is not downloaded again', async () => {
  await importFiles(['intact.mp4']);
  await importFiles(['intact.mp4']);
  expect(requestedPaths).toEqual(['/intact.mp4']);
});

test('a present file that was altered is replaced', async () => {
  await importFiles(['intact.mp4']);
  writeFileSync(path.join(outputDirectory, 'intact.mp4'), 'edited');
  await importFiles(['intact.mp4']);
  expect(readOutput('intact.mp4')).toBe(CONTENT);
});

test('a source directory is used instead of the network', async () => {
  writeFileSync(path.join(temporaryDirectory, 'missing.mp4'), CONTENT);
  await importFiles(['missing.mp4'], { sourceDirectory: temporaryDirectory });
  expect(readOutput('missing.mp4')).toBe(CONTENT);
});

describe.each([
  ['altered.mp4', /altered\.mp4: FAILED, SHA-256 is \w+; expected ba78/, {}],
  ['missing.mp4', /missing\.mp4: FAILED, .*HTTP 404/, {}],
  [
    'stalled.mp4',
    /stalled\.mp4: FAILED, .*timeout after 50 ms/,
    { timeoutMs: 50 },
  ],
])('the failed download of %s', (file, expectedMessage, options) => {
  test('is reported with its name and cause', async () => {
    const { log } = await importFiles([file], options);
    expect(log).toMatch(expectedMessage);
  });

  test('leaves no partial file', async () => {
    await importFiles([file], options);
    expect(readdirSync(outputDirectory)).toEqual([]);
  });
});

test('one failure does not stop the other files', async () => {
  await importFiles(['missing.mp4', 'intact.mp4']);
  expect(readdirSync(outputDirectory)).toEqual(['intact.mp4']);
});

test('the command fails when a file is missing', () => {
  expect(runCommandWithoutSources()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('plax_normal.mp4'),
  });
});

test('the command succeeds with --allow-missing, and still names the missing files', () => {
  expect(runCommandWithoutSources('--allow-missing')).toMatchObject({
    status: 0,
    stderr: expect.stringContaining('plax_normal.mp4'),
  });
});
