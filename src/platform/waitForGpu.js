/** Blocks until the GPU has finished every call that was queued on an expo-gl context. */
export function waitForGpu(context) {
  // `finish` is only queued; `flushEXP` waits for the GL thread to get past it.
  context.finish();
  context.flushEXP();
}
