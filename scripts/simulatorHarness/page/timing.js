import { waitForGpu } from '../../../dev/preview/waitForGpu';
import { drawRequest, renderer } from './context';

/** Draws each request in turn, and returns the duration of each in milliseconds. */
export function measureFramesMs(requests) {
  const context = renderer.getContext();
  return requests.map(request => {
    const startMs = performance.now();
    drawRequest(request);
    waitForGpu(context);
    return performance.now() - startMs;
  });
}
