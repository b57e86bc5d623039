import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { PROJECT_DIRECTORY } from './projectDirectory';

let isBuilt = false;

/**
 * Builds the static preview and serves it on a free loopback port.
 * With PREVIEW_URL set, returns that running preview instead.
 */
export async function startPreviewServer() {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, close: () => {} };
  }
  if (!isBuilt) {
    execFileSync(process.execPath, ['dev/build.js'], {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
    });
    isBuilt = true;
  }
  const server = createServer(sirv(path.join(PROJECT_DIRECTORY, 'dev/dist')));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
