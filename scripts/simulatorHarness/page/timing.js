// Every timed interval ends with a pixel read, which makes the GPU finish.
import { drawRequest, renderer } from './context';

const pixel = new Uint8Array(4);

/** Draws each request in turn, and returns the duration of each in milliseconds. */
export function measureFramesMs(requests) {
  const context = renderer.getContext();
  return requests.map(request => {
    const startMs = performance.now();
    drawRequest(request);
    context.readPixels(0, 0, 1, 1, context.RGBA, context.UNSIGNED_BYTE, pixel);
    return performance.now() - startMs;
  });
}
