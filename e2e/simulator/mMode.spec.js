import { expect, test } from '@playwright/test';
import { CASES } from '../../src/content/cases';
import { getSiteState } from '../../src/content/cases/cursorPlacement';
import { getGroundTruth } from '../../src/simulator/anatomy/groundTruth';
import { SNIFF_PEAK_SECONDS } from '../../src/simulator/physiology/breathing';
import { openModesHarness, readStrip } from '../support/stripReading';

// An edge lies at half the myocardium's grey level, which is about 120 out of 255.
const ECHO_LEVEL = 60;
// A leaflet is brighter than the chordae in front of it.
const LEAFLET_LEVEL = 75;
const STEP_MM = 0.25;
const LENGTH_TOLERANCE_MM = 2;
const SNIFF_TIME_SECONDS = 0.2;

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

function expectTrueLength(caseId, lengthName, measuredMm) {
  const expectedMm = getGroundTruth(caseId).lengths[lengthName].valueMm;
  expect
    .soft(
      Math.abs(measuredMm - expectedMm),
      `${lengthName}: measured ${measuredMm}, expected ${expectedMm}`,
    )
    .toBeLessThanOrEqual(LENGTH_TOLERANCE_MM);
}

for (const { id: caseId } of CASES) {
  test(`${caseId}: one LV cursor measures both true diameters within 2 mm`, async () => {
    const { events, siteDepthMm, measureGapMm } = await readSite('lv-m-mode', {
      caseId,
    });
    expectTrueLength(caseId, 'lvidd', measureGapMm(0, siteDepthMm));
    expectTrueLength(
      caseId,
      'lvids',
      measureGapMm(events.outflowClosure, siteDepthMm),
    );
  });
}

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
    const eDepthMm = getDepthMm(events.ePeak);
    return {
      septalSeparationMm: eDepthMm - findEcho(events.ePeak, outflowDepthMm, -1),
      eHeightMm: diastasisDepthMm - eDepthMm,
      aHeightMm: diastasisDepthMm - getDepthMm(events.aPeak),
    };
  }

  test('draws an E peak and a smaller A peak', async () => {
    const { eHeightMm, aHeightMm } = await measureLeaflet('normal');
    expect(aHeightMm).toBeGreaterThan(4);
    expect(eHeightMm).toBeGreaterThan(aHeightMm);
  });

  test('comes within 7 mm of the septum, except in dilated cardiomyopathy', async () => {
    const normal = await measureLeaflet('normal');
    const dilated = await measureLeaflet('dilated-cardiomyopathy');
    expect(normal.septalSeparationMm).toBeGreaterThan(0);
    expect(normal.septalSeparationMm).toBeLessThanOrEqual(7);
    expect(dilated.septalSeparationMm).toBeGreaterThan(15);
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
    expectTrueLength(
      caseId,
      'tapse',
      getAnnulusDepthMm(0) - getAnnulusDepthMm(events.outflowClosure),
    );
  });

  test(`${caseId}: the IVC measures its true diameters at rest and in a sniff within 2 mm`, async () => {
    const { siteDepthMm, measureGapMm } = await readSite('ivc-m-mode', {
      caseId,
      sniffTimeSeconds: SNIFF_TIME_SECONDS,
    });
    const sniffPeakMs = 1000 * (SNIFF_TIME_SECONDS + SNIFF_PEAK_SECONDS);
    expectTrueLength(caseId, 'ivcMax', measureGapMm(0, siteDepthMm));
    expectTrueLength(caseId, 'ivcMin', measureGapMm(sniffPeakMs, siteDepthMm));
  });
}
