import { launchChromium } from './launchChromium';
import { startPreviewServer } from './startPreviewServer';

/** Calls `run(browser, url)` with Chromium and the served preview, and closes both afterwards. */
export async function withPreview(run) {
  const browser = await launchChromium();
  let server;
  try {
    server = await startPreviewServer();
    return await run(browser, server.url);
  } finally {
    await browser.close();
    server?.close();
  }
}
