import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

function findChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .map(directory => path.join(directory, 'chromium'))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Launch options that select software WebGL, so that results do not depend on the GPU. */
export function getChromiumOptions() {
  return {
    executablePath: findChromiumPath(),
    // Without the last flag SwiftShader also composites the page, which doubles the cost of a frame.
    args: [
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      '--disable-gpu-compositing',
    ],
  };
}

export function launchChromium() {
  return chromium.launch(getChromiumOptions());
}
