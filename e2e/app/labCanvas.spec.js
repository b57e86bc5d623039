import { BLOCKING_METHODS } from '../support/expoGlMethods';
import { installGlTrace, takeCallCounts } from '../support/glTrace';
import { readSliderValue, waitForLabReady } from '../support/probeLab';
import { expect, test } from '../support/test';

/** Waits for frame callbacks, so that the result does not depend on the machine's speed. */
const waitForFrames = (page, frameCount) =>
  page.evaluate(async count => {
    for (let index = 0; index < count; index += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, frameCount);

async function countDrawsInNextFrames(page) {
  await waitForFrames(page, 3);
  await takeCallCounts(page);
  await waitForFrames(page, 12);
  return (await takeCallCounts(page)).drawElements ?? 0;
}

const setVisibility = (page, value) =>
  page.evaluate(visibilityState => {
    Object.defineProperty(document, 'visibilityState', {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('the lab draws only while it is visible, and returns with its pose', async ({
  page,
  openApp,
}) => {
  await page.addInitScript(installGlTrace);
  await openApp();
  await waitForLabReady(page);
  await page.getByTestId('tilt-increase').tap();

  await test.step('live frames block only to wait for the GPU', async () => {
    await takeCallCounts(page);
    await waitForFrames(page, 12);
    const callCounts = await takeCallCounts(page);
    expect(callCounts.drawElements).toBeGreaterThan(0);
    // The preview's waitForGpu is a pixel read.
    expect(
      BLOCKING_METHODS.filter(
        name => name in callCounts && name !== 'readPixels',
      ),
    ).toEqual([]);
  });

  await test.step('the loop stops in the background, and resumes', async () => {
    await setVisibility(page, 'hidden');
    expect(await countDrawsInNextFrames(page)).toBe(0);
    await setVisibility(page, 'visible');
    expect(await countDrawsInNextFrames(page)).toBeGreaterThan(0);
  });

  await test.step('the loop stops on another tab', async () => {
    await page.getByTestId('tab-settings').tap();
    await expect(page.locator('canvas')).toHaveCount(0);
    expect(await countDrawsInNextFrames(page)).toBe(0);
  });

  await test.step('a new context draws the same pose', async () => {
    await page.getByTestId('tab-probe-lab').tap();
    await waitForLabReady(page);
    expect(await countDrawsInNextFrames(page)).toBeGreaterThan(0);
    expect(await readSliderValue(page, 'tilt')).toBe(1);
  });
});

test('a GL failure shows the error state, other tabs work, and Retry recovers', async ({
  page,
  openApp,
}) => {
  await page.addInitScript(() => {
    window.glFault = 'context';
    const { getContext } = HTMLCanvasElement.prototype;
    const { shaderSource } = WebGL2RenderingContext.prototype;
    HTMLCanvasElement.prototype.getContext = function getFaultyContext(
      ...values
    ) {
      return window.glFault === 'context'
        ? null
        : getContext.apply(this, values);
    };
    WebGL2RenderingContext.prototype.shaderSource = function setFaultySource(
      shader,
      source,
    ) {
      shaderSource.call(
        this,
        shader,
        window.glFault === 'shader' ? 'invalid' : source,
      );
    };
  });
  const setFault = fault =>
    page.evaluate(
      value => Object.assign(window, { glFault: value }) && null,
      fault,
    );
  await openApp();
  await expect(page.getByTestId('lab-error')).toBeVisible();

  await page.getByTestId('tab-settings').tap();
  await expect(page.getByTestId('settings-about')).toBeVisible();

  await setFault('shader');
  await page.getByTestId('tab-probe-lab').tap();
  await expect(page.getByTestId('lab-error')).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(0);

  await setFault(null);
  await page.getByTestId('lab-retry').tap();
  await waitForLabReady(page);
});
