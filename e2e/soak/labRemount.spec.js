import { installGlTrace } from '../support/glTrace';
import { waitForLabReady } from '../support/probeLab';
import { countResources, installTimerTrace } from '../support/resourceCounts';
import { expect, test } from '../support/test';

const VISIT_COUNT = 100;
/** Lets lazy modules and caches fill before the baseline is taken. */
const WARM_UP_VISIT_COUNT = 3;
/** A retained renderer, with its shader sources, is several times this size. */
const MAXIMUM_HEAP_GROWTH_BYTES_PER_VISIT = 50_000;

async function visitLab(page, visitCount) {
  for (let visitIndex = 0; visitIndex < visitCount; visitIndex += 1) {
    await page.getByTestId('tab-probe-lab').tap();
    await waitForLabReady(page);
    await page.getByTestId('see-inside-toggle').tap();
    await page.getByTestId('tab-settings').tap();
    await expect(page.locator('canvas')).toHaveCount(0);
  }
  await expect
    .poll(() => page.evaluate(() => window.pendingTimers.size))
    .toBe(0);
}

test('opening and leaving the lab 100 times leaks no GL objects, timers or listeners', async ({
  page,
  openApp,
}) => {
  await page.addInitScript(installGlTrace);
  await page.addInitScript(installTimerTrace);
  await openApp();
  await visitLab(page, WARM_UP_VISIT_COUNT);
  const baseline = await countResources(page);

  await visitLab(page, VISIT_COUNT);
  const counts = await countResources(page);

  expect(counts.glObjectCount).toBe(0);
  expect(counts.timerCount).toBe(0);
  // fiber keeps its last root, so the counts vary a little; a leak adds at least one for every visit.
  expect(counts.listenerCount - baseline.listenerCount).toBeLessThan(
    VISIT_COUNT / 2,
  );
  expect(counts.nodeCount - baseline.nodeCount).toBeLessThan(VISIT_COUNT / 2);
  expect(counts.heapBytes - baseline.heapBytes).toBeLessThan(
    VISIT_COUNT * MAXIMUM_HEAP_GROWTH_BYTES_PER_VISIT,
  );
});
