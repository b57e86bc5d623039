// Real touch input through the DevTools protocol; Playwright's own touchscreen can only tap.

/** Far enough apart for the gesture recogniser to see a finger at rest, whatever the machine's speed. */
const SLOW_EVENT_INTERVAL_MS = 100;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Puts fingers down at `frames[0]`, moves them through the other frames and lifts them. A frame is an array of
 * `{ x, y }`, one per finger. `beforeRelease` runs while they are still down.
 */
export async function performTouch(
  page,
  frames,
  { intervalMs = SLOW_EVENT_INTERVAL_MS, beforeRelease } = {},
) {
  const client = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();
  const sendFrame = (type, points, frameIndex) =>
    client.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
      timestamp: (startTimeMs + frameIndex * intervalMs) / 1000,
    });
  for (const [frameIndex, points] of frames.entries()) {
    await sendFrame(
      frameIndex ? 'touchMove' : 'touchStart',
      points,
      frameIndex,
    );
  }
  await beforeRelease?.();
  await sendFrame('touchEnd', [], frames.length);
  await client.detach();
}

/** Drags one finger from `start` to `end` in `stepCount` equal moves. */
export function dragFinger(
  page,
  start,
  end,
  { stepCount = 4, ...options } = {},
) {
  const frames = Array.from({ length: stepCount + 1 }, (_, stepIndex) => [
    {
      x: start.x + ((end.x - start.x) * stepIndex) / stepCount,
      y: start.y + ((end.y - start.y) * stepIndex) / stepCount,
    },
  ]);
  return performTouch(page, frames, options);
}

export async function tapTestIds(page, testIds) {
  for (const testId of testIds) {
    await page.getByTestId(testId).tap();
  }
}
