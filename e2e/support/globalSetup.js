import { startPreviewServer } from '../../scripts/support/startPreviewServer';

/** Serves the preview for the whole run, and passes its address to the workers. */
export default async function servePreview() {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
