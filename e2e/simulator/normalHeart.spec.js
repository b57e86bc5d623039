import { isInBand } from '../../src/calculation/bands';
import { getReference } from '../../src/content/references';
import { getGroundTruth } from '../../src/simulator/anatomy/groundTruth';
import {
  findExtremePoint,
  getDistance,
  listPoints,
  measureBiplane,
  measureOnScreen,
  measureTapseMm,
} from '../support/imageMeasurements';
import { expect, test } from '../support/simulatorTest';

// The normal case is a man of 178 cm and 74 kg: sqrt(178 * 74 / 3600), by Mosteller's formula.
const BODY_SURFACE_AREA_M2 = 1.91;

const REFERENCE_IDS_BY_LENGTH = {
  lvidd: 'lv-end-diastolic-diameter',
  lvids: 'lv-end-systolic-diameter',
  septum: 'lv-septal-thickness',
  posteriorWall: 'lv-posterior-wall-thickness',
  lvot: 'lvot-diameter',
  aorticSinus: 'aortic-sinus-diameter',
  laDiameter: 'la-diameter',
  rvBasal: 'rv-basal-diameter',
  ivcMax: 'ivc-diameter',
};

/** `value` is in the reference's own unit. */
function expectNormal(referenceId, value) {
  const { normal } = getReference(referenceId).ranges.find(
    ({ sex }) => sex !== 'female',
  );
  expect(
    isInBand(normal, value),
    `${referenceId} is ${value.toFixed(2)}; expected ${normal.lower} to ${
      normal.upper
    }`,
  ).toBe(true);
}

/** Single-plane area-length volume of an atrium at end-systole. */
async function measureAtrium(scanner, structureId) {
  const { labelMap, structures } = await scanner.readLabels({
    viewId: 'apical-4-chamber',
    phase: 'endSystole',
  });
  const { areaMm2, centroid } = structures[structureId];
  const axisPoints = listPoints(labelMap, [structureId]).filter(
    ({ x }) => Math.abs(x - centroid.x) < 1,
  );
  const lengthMm = getDistance(
    ...[-1, 1].map(y => findExtremePoint(axisPoints, { x: 0, y })),
  );
  return {
    areaCm2: areaMm2 / 100,
    volumeMl: (8 * areaMm2 ** 2) / (3 * Math.PI * lengthMm) / 1000,
  };
}

for (const [lengthName, referenceId] of Object.entries(
  REFERENCE_IDS_BY_LENGTH,
)) {
  test(`${referenceId} is normal on the rendered image`, async ({
    scanner,
  }) => {
    expectNormal(
      referenceId,
      (await measureOnScreen(scanner, lengthName)) / 10,
    );
  });
}

test('biplane LV volumes and ejection fraction are normal', async ({
  scanner,
}) => {
  const { edvMl, esvMl, ejectionFractionPercent } = await measureBiplane(
    scanner,
  );
  expectNormal('lv-end-diastolic-volume-index', edvMl / BODY_SURFACE_AREA_M2);
  expectNormal('lv-end-systolic-volume-index', esvMl / BODY_SURFACE_AREA_M2);
  expectNormal('lv-ejection-fraction', ejectionFractionPercent);
});

test('RV area and fractional area change are normal', async ({ scanner }) => {
  const measureAreaCm2 = async phase => {
    const { getVisibleAreaMm2 } = await scanner.readLabels({
      viewId: 'apical-rv-focused',
      phase,
    });
    return getVisibleAreaMm2('right-ventricle', 'moderator-band') / 100;
  };
  const diastolicAreaCm2 = await measureAreaCm2('endDiastole');
  expectNormal('rv-end-diastolic-area', diastolicAreaCm2);
  expectNormal(
    'rv-fractional-area-change',
    100 * (1 - (await measureAreaCm2('endSystole')) / diastolicAreaCm2),
  );
});

test('the RV ejects the same volume as the LV, within 10%', () => {
  const { lvEdvMl, lvEsvMl, rvEdvMl, rvEsvMl } = getGroundTruth('normal');
  expect(Math.abs((rvEdvMl - rvEsvMl) / (lvEdvMl - lvEsvMl) - 1)).toBeLessThan(
    0.1,
  );
});

test('TAPSE is normal', async ({ scanner }) => {
  expectNormal('tapse', await measureTapseMm(scanner));
});

test('the left atrium is normal in size', async ({ scanner }) => {
  const { areaCm2, volumeMl } = await measureAtrium(scanner, 'left-atrium');
  expectNormal('la-area', areaCm2);
  expectNormal('la-volume-index', volumeMl / BODY_SURFACE_AREA_M2);
});

test('the right atrium is normal in size', async ({ scanner }) => {
  const { areaCm2, volumeMl } = await measureAtrium(scanner, 'right-atrium');
  expectNormal('ra-area', areaCm2);
  expectNormal('ra-volume-index-area-length', volumeMl / BODY_SURFACE_AREA_M2);
});

test('the IVC collapses by more than half on a sniff', async ({ scanner }) => {
  const fraction =
    (await measureOnScreen(scanner, 'ivcMin')) /
    (await measureOnScreen(scanner, 'ivcMax'));
  expectNormal('ivc-collapse', 100 * (1 - fraction));
});

test('the IVC narrows with quiet breathing, but less than on a sniff', async ({
  scanner,
}) => {
  const measureAreaMm2 = async motion =>
    (
      await scanner.readLabels({ viewId: 'subcostal-ivc', motion })
    ).getVisibleAreaMm2('inferior-vena-cava');
  const inspiratoryAreaMm2 = await measureAreaMm2({ inspiration: 1 });
  expect(inspiratoryAreaMm2).toBeLessThan(
    0.92 * (await measureAreaMm2({ inspiration: 0 })),
  );
  expect(inspiratoryAreaMm2).toBeGreaterThan(
    await measureAreaMm2({ sniff: 1 }),
  );
});
