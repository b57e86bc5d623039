import { CASES } from '../../src/content/cases';
import { getGroundTruth } from '../../src/simulator/anatomy/groundTruth';
import {
  findLvLandmarks,
  measureBiplane,
  measureOnScreen,
  measureTapseMm,
} from '../support/imageMeasurements';
import { expect, test } from '../support/simulatorTest';

const LENGTH_TOLERANCE_MM = 2;
const EJECTION_FRACTION_TOLERANCE_PERCENT = 3.5;
const VOLUME_TOLERANCE_ML = 3.5;
const CALLIPER_LENGTH_NAMES = [
  'lvidd',
  'lvids',
  'septum',
  'posteriorWall',
  'lvot',
  'aorticSinus',
  'laDiameter',
  'rvBasal',
  'ivcMax',
  'ivcMin',
  'abdominalAorta',
  'effusion',
];
// From the least depth that holds every length to the greatest that the lab offers.
const DEPTHS_MM = [130, 190, 260];
const ZOOMS = [1.5, 2, 4];

function expectWithin(tolerance, measured, expected, name) {
  expect
    .soft(
      Math.abs(measured - expected),
      `${name}: measured ${measured.toFixed(1)}, expected ${expected.toFixed(
        1,
      )}`,
    )
    .toBeLessThanOrEqual(tolerance);
}

async function expectTrueLengths(scanner, settings) {
  const { lengths } = getGroundTruth(settings.caseId ?? 'normal');
  for (const name of CALLIPER_LENGTH_NAMES.filter(
    lengthName => lengths[lengthName],
  )) {
    expectWithin(
      LENGTH_TOLERANCE_MM,
      await measureOnScreen(scanner, name, settings),
      lengths[name].valueMm,
      name,
    );
  }
}

for (const { id: caseId } of CASES) {
  test(`${caseId}: lengths on the image are within 2 mm of the ground truth`, async ({
    scanner,
  }) => {
    const { lengths, lvLengthMm } = getGroundTruth(caseId);
    await expectTrueLengths(scanner, { caseId });
    const { labelMap } = await scanner.readLabels({
      caseId,
      viewId: 'apical-4-chamber',
    });
    expectWithin(
      LENGTH_TOLERANCE_MM,
      findLvLandmarks(labelMap).lengthMm,
      lvLengthMm,
      'lvLength',
    );
    expectWithin(
      LENGTH_TOLERANCE_MM,
      await measureTapseMm(scanner, { caseId }),
      lengths.tapse.valueMm,
      'tapse',
    );
  });

  test(`${caseId}: biplane volumes are within 3.5 mL, and the ejection fraction within 3.5 points, of the ground truth`, async ({
    scanner,
  }) => {
    const { edvMl, esvMl, ejectionFractionPercent } = await measureBiplane(
      scanner,
      { caseId },
    );
    const groundTruth = getGroundTruth(caseId);
    expectWithin(VOLUME_TOLERANCE_ML, edvMl, groundTruth.lvEdvMl, 'edv');
    expectWithin(VOLUME_TOLERANCE_ML, esvMl, groundTruth.lvEsvMl, 'esv');
    expectWithin(
      EJECTION_FRACTION_TOLERANCE_PERCENT,
      ejectionFractionPercent,
      groundTruth.ejectionFractionPercent,
      'ejectionFraction',
    );
  });
}

for (const qualityLevel of ['low', 'medium', 'high']) {
  for (const depthMm of DEPTHS_MM) {
    test(`lengths are within 2 mm at ${qualityLevel} quality and a depth of ${depthMm} mm`, ({
      scanner,
    }) => expectTrueLengths(scanner, { qualityLevel, depthMm }));
  }
}

test('an effusion is within 2 mm at the lowest quality and the greatest depth', async ({
  scanner,
}) => {
  const caseId = 'pericardial-effusion';
  expectWithin(
    LENGTH_TOLERANCE_MM,
    await measureOnScreen(scanner, 'effusion', {
      caseId,
      qualityLevel: 'low',
      depthMm: Math.max(...DEPTHS_MM),
    }),
    getGroundTruth(caseId).lengths.effusion.valueMm,
    'effusion',
  );
});

for (const zoom of ZOOMS) {
  test(`lengths are within 2 mm at a zoom of ${zoom}`, async ({ scanner }) => {
    const { lengths } = getGroundTruth('normal');
    for (const name of ['lvot', 'septum', 'ivcMax']) {
      expectWithin(
        LENGTH_TOLERANCE_MM,
        await measureOnScreen(scanner, name, { zoom }),
        lengths[name].valueMm,
        name,
      );
    }
  });
}
