import { openHarness } from './openHarness';

/** Calls `run` with an open simulator harness, and closes it afterwards. */
export async function withHarness(run, options) {
  const harness = await openHarness(options);
  try {
    return await run(harness);
  } finally {
    await harness.close();
  }
}
