import { expect, test } from '@playwright/test';
import { CASES } from '../../src/content/cases';
import { getDopplerGroundTruth } from '../../src/content/cases/caseFlow';
import { getSiteState } from '../../src/content/cases/cursorPlacement';
import { getCaseAnatomy } from '../../src/simulator/anatomy/caseAnatomy';
import { getGroundTruth } from '../../src/simulator/anatomy/groundTruth';
import {
  DIASTOLE,
  EARLY_DIASTOLE,
  EJECTION,
  SYSTOLE,
  openModesHarness,
  readStrip,
  traceEnvelope,
} from '../support/stripReading';

// `unitsPerMps` converts to the ground truth's unit.
const PEAK_MEASUREMENTS = [
  {
    id: 'avVelocity',
    siteId: 'aortic-valve',
    direction: -1,
    interval: EJECTION,
  },
  {
    id: 'eVelocity',
    siteId: 'mitral-inflow',
    direction: 1,
    interval: EARLY_DIASTOLE,
    unitsPerMps: 100,
  },
  {
    id: 'trVelocity',
    siteId: 'tricuspid-regurgitation',
    direction: -1,
    interval: SYSTOLE,
  },
  {
    id: 'mrVelocity',
    siteId: 'mitral-regurgitation',
    direction: -1,
    interval: SYSTOLE,
  },
  {
    id: 'arVelocity',
    siteId: 'aortic-regurgitation',
    direction: 1,
    interval: DIASTOLE,
  },
  {
    id: 'septalEPrime',
    siteId: 'septal-annulus',
    direction: -1,
    interval: EARLY_DIASTOLE,
    unitsPerMps: 100,
  },
  {
    id: 'lateralEPrime',
    siteId: 'lateral-annulus',
    direction: -1,
    interval: EARLY_DIASTOLE,
    unitsPerMps: 100,
  },
];

let harness;

test.beforeAll(async ({ browser }) => {
  harness = await openModesHarness(browser);
});

test.afterAll(() => harness.page.close());

async function traceSite(caseId, { siteId, direction, interval }) {
  const strip = await readStrip(harness, getSiteState(siteId, caseId));
  return traceEnvelope(strip, direction, interval);
}

function expectWithin(fraction, measured, expected, name) {
  const message = `${name}: measured ${measured.toFixed(
    2,
  )}, expected ${expected.toFixed(2)}`;
  expect
    .soft(Math.abs(measured / expected - 1), message)
    .toBeLessThanOrEqual(fraction);
}

for (const { id: caseId, haemodynamics } of CASES) {
  test(`${caseId}: aligned peak velocities are within 5% of the ground truth`, async () => {
    const groundTruth = getDopplerGroundTruth(caseId);
    for (const measurement of PEAK_MEASUREMENTS.filter(
      ({ id }) => groundTruth[id] !== null,
    )) {
      const { id, unitsPerMps = 1 } = measurement;
      const { peakMps } = await traceSite(caseId, measurement);
      expectWithin(0.05, peakMps * unitsPerMps, groundTruth[id], id);
    }
  });

  test(`${caseId}: stroke volume by Doppler is within 10% of the anatomy's`, async () => {
    const { lvEdvMl, lvEsvMl, lengths } = getGroundTruth(caseId);
    // An obstructed LVOT has no valid VTI, so the same volume is measured in the RVOT.
    const [siteId, diameterMm] = haemodynamics.dynamicLvotGradientMmHg
      ? [
          'rvot',
          2 * getCaseAnatomy(caseId).flowPaths.pulmonaryArtery[0].radiusMm,
        ]
      : ['lvot', lengths.lvot.valueMm];
    const { vtiCm } = await traceSite(caseId, {
      siteId,
      direction: -1,
      interval: EJECTION,
    });
    expectWithin(
      0.1,
      Math.PI * (diameterMm / 20) ** 2 * vtiCm,
      (lvEdvMl - lvEsvMl) * (1 - haemodynamics.mitralRegurgitantFraction),
      'strokeVolume',
    );
  });
}

for (const [caseId, siteId, startEvent, measurementId] of [
  ['mitral-stenosis', 'mitral-valve', 'ePeak', 'pressureHalfTime'],
  [
    'aortic-regurgitation',
    'aortic-regurgitation',
    'inflowOpening',
    'arPressureHalfTime',
  ],
]) {
  test(`${caseId}: the slope of the envelope gives the pressure half-time within 15%`, async () => {
    const strip = await readStrip(harness, getSiteState(siteId, caseId));
    const { speeds, peakMps } = traceEnvelope(strip, 1, [
      startEvent,
      'atrialOnset',
    ]);
    const fallMpsPerMs =
      (peakMps - speeds.at(-1)) /
      (1000 * strip.secondsPerPixel * speeds.length);
    expectWithin(
      0.15,
      (peakMps * (1 - Math.SQRT1_2)) / fallMpsPerMs,
      getDopplerGroundTruth(caseId)[measurementId],
      measurementId,
    );
  });
}
