import { expect, test } from '@playwright/test';
import { getSiteState } from '../../src/content/cases/cursorPlacement';
import { getGroundTruth } from '../../src/simulator/anatomy/groundTruth';
import { SNIFF_PEAK_SECONDS } from '../../src/simulator/physiology/breathing';
import { openModesHarness, readStrip } from '../support/stripReading';

// The grey level, out of 255, that separates blood from an echo.
const ECHO_LEVEL = 40;
// A leaflet is brighter than the chordae in front of it.
const LEAFLET_LEVEL = 75;
const STEP_MM = 0.25;

const { lengths } = getGroundTruth('normal');
let harness;

test.beforeAll(async ({ browser }) => {
  harness = await openModesHarness(browser);
});

test.afterAll(() => harness.page.close());

/** `findEcho(timeMs, startMm, direction)` is the depth of the first echo from `startMm`; -1 searches upwards. */
async function readSite(siteId, changes) {
  const state = {
    ...getSiteState(siteId, changes?.caseId ?? 'normal'),
    ...changes,
  };
  const { getLevel, eventTimesMs } = await readStrip(harness, state);
  function findEcho(timeMs, startMm, direction, echoLevel = ECHO_LEVEL) {
    let depthMm = startMm;
    while (
      depthMm > 0 &&
      depthMm < state.depthMm &&
      getLevel(timeMs / 1000, depthMm) <= echoLevel
    ) {
      depthMm += direction * STEP_MM;
    }
    return depthMm;
  }
  return {
    events: eventTimesMs,
    siteDepthMm: state.gateDepthMm,
    findEcho,
    measureGapMm: (timeMs, depthMm) =>
      findEcho(timeMs, depthMm, 1) - findEcho(timeMs, depthMm, -1),
  };
}

test('the LV measures its true diameters within 3 mm', async () => {
  const { events, siteDepthMm, measureGapMm } = await readSite('lv-m-mode');
  expect(
    Math.abs(measureGapMm(0, siteDepthMm) - lengths.lvidd.valueMm),
  ).toBeLessThan(3);
  expect(
    Math.abs(
      measureGapMm(events.outflowClosure, siteDepthMm) - lengths.lvids.valueMm,
    ),
  ).toBeLessThan(3);
});

test.describe('the anterior mitral leaflet', () => {
  /** Heights of the leaflet above its depth in diastasis, searching down from the outflow tract. */
  async function measureLeaflet(caseId) {
    const { events, siteDepthMm, findEcho } = await readSite('mitral-m-mode', {
      caseId,
    });
    const outflowDepthMm = findEcho(0, siteDepthMm - 12, -1) + 3;
    const getDepthMm = timeMs =>
      findEcho(timeMs, outflowDepthMm, 1, LEAFLET_LEVEL);
    const diastasisDepthMm = getDepthMm(events.atrialOnset);
    return {
      eHeightMm: diastasisDepthMm - getDepthMm(events.ePeak),
      aHeightMm: diastasisDepthMm - getDepthMm(events.aPeak),
    };
  }

  test('draws an E peak and a smaller A peak', async () => {
    const { eHeightMm, aHeightMm } = await measureLeaflet('normal');
    expect(aHeightMm).toBeGreaterThan(4);
    expect(eHeightMm).toBeGreaterThan(aHeightMm);
  });

  test('has almost no A peak in mitral stenosis', async () => {
    expect(
      Math.abs((await measureLeaflet('mitral-stenosis')).aHeightMm),
    ).toBeLessThan(2);
  });
});

test('the aortic cusps draw a box of 15 to 26 mm in systole, and one line in diastole', async () => {
  const { events, siteDepthMm, findEcho, measureGapMm } = await readSite(
    'aortic-m-mode',
  );
  const boxHeightMm = measureGapMm(events.ejectionPeak, siteDepthMm);
  expect(boxHeightMm).toBeGreaterThan(15);
  expect(boxHeightMm).toBeLessThan(26);
  const closureOffsetsMm = [-1, 1].map(direction =>
    Math.abs(
      findEcho(events.atrialOnset, siteDepthMm, direction) - siteDepthMm,
    ),
  );
  expect(Math.min(...closureOffsetsMm)).toBeLessThan(5);
});

for (const caseId of ['normal', 'pulmonary-hypertension']) {
  test(`${caseId}: the tricuspid annulus rises by the true TAPSE within 2 mm`, async () => {
    const { events, siteDepthMm, findEcho } = await readSite('tapse', {
      caseId,
    });
    const getAnnulusDepthMm = timeMs => findEcho(timeMs, siteDepthMm - 25, 1);
    const excursionMm =
      getAnnulusDepthMm(0) - getAnnulusDepthMm(events.outflowClosure);

    expect(
      Math.abs(excursionMm - getGroundTruth(caseId).lengths.tapse.valueMm),
    ).toBeLessThan(2);
  });
}

test('the IVC collapses by more than half on a sniff', async () => {
  const { siteDepthMm, measureGapMm } = await readSite('ivc-m-mode', {
    sniffTimeSeconds: 0.2,
  });
  const restingMm = measureGapMm(0, siteDepthMm);
  expect(Math.abs(restingMm - lengths.ivcMax.valueMm)).toBeLessThan(3);
  expect(
    measureGapMm(1000 * (0.2 + SNIFF_PEAK_SECONDS), siteDepthMm),
  ).toBeLessThan(restingMm / 2);
});
