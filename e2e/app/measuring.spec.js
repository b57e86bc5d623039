import { getCalculator } from '../../src/content/calculators';
import { getDopplerGroundTruth } from '../../src/content/cases/caseFlow';
import { getGroundTruth } from '../../src/simulator/anatomy/groundTruth';
import { takeMeasurement, traceSpectrum } from '../support/measuring';
import { showView, waitForLabReady } from '../support/probeLab';
import { selectCase, selectMode } from '../support/scanner';
import { expect, test } from '../support/test';
import { dragFinger, getCenter, performTouch } from '../support/touch';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Opens the calculator from the active measurement and fills it from the offers. */
async function calculateFromOffers(page, calculatorId) {
  await page.getByTestId(`measurement-calculator-${calculatorId}`).tap();
  for (const { key } of getCalculator(calculatorId).inputs) {
    const offer = page.getByTestId(`shared-value-${key}`);
    await expect(offer).toContainText('simulated');
    await offer.tap();
  }
  return parseFloat(await page.getByTestId('calculator-result').textContent());
}

async function readCalliperCm(page) {
  return parseFloat(
    (await page.getByTestId('calliper-reading').textContent()).match(
      /[\d.]+/,
    )[0],
  );
}

test('the LV measured in PLAX gives its fractional shortening without typing', async ({
  page,
  openApp,
}) => {
  await openApp();
  await waitForLabReady(page);
  await showView(page, 'plax');
  await page.getByTestId('freeze-button').tap();
  await page.getByTestId('calliper-button').tap();
  await takeMeasurement(page, 'lvidd');
  await takeMeasurement(page, 'lvids');

  const { lvidd, lvids } = getGroundTruth('normal').lengths;
  const truePercent = (100 * (lvidd.valueMm - lvids.valueMm)) / lvidd.valueMm;
  expect(
    Math.abs(
      (await calculateFromOffers(page, 'lv-fractional-shortening')) -
        truePercent,
    ),
  ).toBeLessThan(2);

  await test.step('the calliper is still there on return, and a pinch makes its grip finer', async () => {
    await page.getByTestId('header-back').tap();
    const measureGripDragCm = async () => {
      const startCm = await readCalliperCm(page);
      const grip = await getCenter(page.getByTestId('calliper-grip-1'));
      await dragFinger(page, grip, { x: grip.x, y: grip.y + 16 });
      const changeCm = (await readCalliperCm(page)) - startCm;
      await page.getByTestId('calliper-undo').tap();
      return changeCm;
    };
    const unzoomedCm = await measureGripDragCm();
    const { x, y } = await getCenter(page.getByTestId('calliper-active'));
    await performTouch(
      page,
      [50, 60, 70, 90, 130].map(offset => [
        { x: x - offset, y },
        { x: x + offset, y },
      ]),
    );
    const zoomedCm = await measureGripDragCm();
    expect(zoomedCm).toBeGreaterThan(0);
    expect(zoomedCm).toBeLessThan(0.7 * unzoomedCm);
  });
});

test('an aortic stenosis study reaches a valve area within 15% of the ground truth', async ({
  page,
  openApp,
}) => {
  const caseId = 'severe-aortic-stenosis';
  await openApp();
  await selectCase(page, caseId);
  await showView(page, 'plax');
  await page.getByTestId('calliper-button').tap();
  await takeMeasurement(page, 'lvotDiameter', caseId);

  await showView(page, 'apical-5-chamber');
  await selectMode(page, 'pw');
  await page.getByTestId('calliper-button').tap();
  await page.getByTestId('zoom-in').tap();
  await traceSpectrum(page, 'lvotVti', caseId);
  await selectMode(page, 'cw');
  await page.getByTestId('calliper-button').tap();
  await traceSpectrum(page, 'avVti', caseId);

  const areaCm2 = await calculateFromOffers(page, 'aortic-valve-area-vti');
  expect(
    Math.abs(areaCm2 / getDopplerGroundTruth(caseId).valveArea - 1),
  ).toBeLessThan(0.15);
});
