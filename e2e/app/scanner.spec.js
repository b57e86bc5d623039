import { showView, waitForLabReady } from '../support/probeLab';
import {
  readAdjusterValue,
  selectMode,
  steerCursor,
  stepModeControl,
} from '../support/scanner';
import { expect, test } from '../support/test';
import { dragFinger, getCenter } from '../support/touch';

test('the colour box and the PW gate are placed by touch', async ({
  page,
  openApp,
}) => {
  await openApp();
  await waitForLabReady(page);
  await showView(page, 'apical-4-chamber');
  const readBox = async () => ({
    angleDeg: await readAdjusterValue(page, 'box-angle'),
    widthDeg: await readAdjusterValue(page, 'box-width'),
  });

  await test.step('a drag away from the box moves it and keeps its width', async () => {
    await selectMode(page, 'colour');
    await expect(page.getByTestId('colour-bar')).toContainText('+60 cm/s');
    const initialBox = await readBox();
    const { x, y } = await getCenter(page.getByTestId('steering-layer'));
    await dragFinger(page, { x: x - 100, y }, { x: x - 160, y });
    const { angleDeg, widthDeg } = await readBox();
    expect(angleDeg).toBeLessThan(initialBox.angleDeg - 5);
    expect(widthDeg).toBe(initialBox.widthDeg);
  });

  await test.step('a drag from the corner widens it', async () => {
    const initialBox = await readBox();
    const grip = await getCenter(page.getByTestId('colour-box-grip'));
    await dragFinger(page, grip, { x: grip.x + 60, y: grip.y });
    expect((await readBox()).widthDeg).toBeGreaterThan(initialBox.widthDeg + 5);
  });

  await test.step('a baseline shift moves both Nyquist limits', async () => {
    await stepModeControl(page, 'baseline', -1);
    await expect(page.getByTestId('colour-bar')).toHaveText('+72 cm/s−48');
  });

  await test.step('a tap in colour still names a structure', async () => {
    await page.getByTestId('steering-layer').tap();
    await expect(page.getByTestId('structure-name')).toBeVisible();
  });

  await test.step('slow drags bring the gate within 1 mm and 0.5°', async () => {
    await selectMode(page, 'pw');
    await steerCursor(page, { cursorAngleDeg: 14, gateDepthMm: 62 });
    expect(await readAdjusterValue(page, 'cursor-angle')).toBeCloseTo(14, 0);
    await expect(page.getByTestId('gate-depth')).toHaveAttribute(
      'aria-valuetext',
      /^6[1-3] mm/,
    );
    await expect(page.getByTestId('mode-control-site')).toContainText('Choose');
  });

  await test.step('a tap on the sector puts the gate there', async () => {
    const gate = await getCenter(page.getByTestId('sample-gate'));
    const tapPoint = { x: gate.x - 30, y: gate.y + 20 };
    await page.touchscreen.tap(tapPoint.x, tapPoint.y);
    await expect
      .poll(async () => {
        const { x, y } = await getCenter(page.getByTestId('sample-gate'));
        return Math.hypot(x - tapPoint.x, y - tapPoint.y);
      })
      .toBeLessThan(2);
  });
});
