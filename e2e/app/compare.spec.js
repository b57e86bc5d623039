import { waitForLabReady } from '../support/probeLab';
import { expect, test } from '../support/test';

const readPlayer = video =>
  video.evaluate(({ isConnected, paused, currentTime, currentSrc }) => ({
    isConnected,
    paused,
    currentTime,
    currentSrc,
  }));

test('acceptance 3: the labels hide and show while the clip stays unchanged', async ({
  page,
  openApp,
}) => {
  await openApp();
  await waitForLabReady(page);
  const canvas = await page.locator('canvas').elementHandle();
  await page.getByTestId('compare-button').tap();
  for (const testId of [
    'sector-image',
    'reference-clip',
    'media-credit',
    'match-score',
  ]) {
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
  }
  expect(await canvas.evaluate(({ isConnected }) => isConnected)).toBe(true);

  const video = await page
    .getByTestId('reference-clip')
    .locator('video')
    .elementHandle();
  await expect
    .poll(async () => (await readPlayer(video)).currentTime)
    .toBeGreaterThan(0);
  await page.getByTestId('clip-play-toggle').tap();
  await expect.poll(async () => (await readPlayer(video)).paused).toBe(true);
  const pausedPlayer = await readPlayer(video);

  const overlay = page.getByTestId('clip-label-overlay');
  await expect(overlay).toContainText('LV');
  await page.getByTestId('clip-labels-toggle').tap();
  await expect(overlay).toHaveCount(0);
  expect(await readPlayer(video)).toEqual(pausedPlayer);
  await page.getByTestId('clip-labels-toggle').tap();
  await expect(overlay).toContainText('LV');
  expect(await readPlayer(video)).toEqual(pausedPlayer);
});
