const pixel = new Uint8Array(4);

/** Blocks until the GPU has finished; in a browser only a pixel read guarantees that. */
export function waitForGpu(context) {
  context.readPixels(0, 0, 1, 1, context.RGBA, context.UNSIGNED_BYTE, pixel);
}
