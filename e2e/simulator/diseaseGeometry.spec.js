import {
  LV_CAVITY_IDS,
  findExtremePoint,
  getDistance,
  getMeanGrey,
  listPoints,
} from '../support/imageMeasurements';
import { expect, test } from '../support/simulatorTest';

const CUSP_PHASE = { viewId: 'psax-aortic', phase: 'midSystole' };

/** The extent of `points` along `direction`. */
function measureExtentMm(points, { x, y }) {
  const [first, last] = [-1, 1].map(sign =>
    findExtremePoint(points, { x: sign * x, y: sign * y }),
  );
  return (last.x - first.x) * x + (last.y - first.y) * y;
}

async function readValvePoints(scanner, structureId, settings) {
  return listPoints((await scanner.readLabels(settings)).labelMap, [
    structureId,
  ]);
}

/** The distance from the middle of a valve's short-axis section to its nearest leaflet. */
async function measureOpeningMm(scanner, structureId, settings) {
  const { labelMap, structures } = await scanner.readLabels(settings);
  const { centroid } = structures[structureId];
  return Math.min(
    ...listPoints(labelMap, [structureId]).map(point =>
      getDistance(point, centroid),
    ),
  );
}

const measureAorticOpeningMm = (scanner, caseId) =>
  measureOpeningMm(scanner, 'aortic-valve', { ...CUSP_PHASE, caseId });

test('the aortic cusps open less as stenosis worsens', async ({ scanner }) => {
  const moderateMm = await measureAorticOpeningMm(
    scanner,
    'moderate-aortic-stenosis',
  );
  expect(moderateMm).toBeLessThan(
    0.7 * (await measureAorticOpeningMm(scanner, 'normal')),
  );
  expect(
    await measureAorticOpeningMm(scanner, 'severe-aortic-stenosis'),
  ).toBeLessThan(moderateMm);
});

test('calcified cusps are brighter than normal ones', async ({ scanner }) => {
  const measureGrey = async caseId =>
    getMeanGrey(
      await scanner.readScreen({ ...CUSP_PHASE, caseId }),
      await readValvePoints(scanner, 'aortic-valve', { ...CUSP_PHASE, caseId }),
    );
  expect(await measureGrey('severe-aortic-stenosis')).toBeGreaterThan(
    1.4 * (await measureGrey('normal')),
  );
});

test('the stenotic mitral valve opens to a narrow fish mouth', async ({
  scanner,
}) => {
  const measureMitralOpeningMm = caseId =>
    measureOpeningMm(scanner, 'mitral-valve', {
      viewId: 'psax-mitral',
      phase: 'earlyDiastole',
      caseId,
    });
  const stenoticMm = await measureMitralOpeningMm('mitral-stenosis');
  expect(stenoticMm).toBeGreaterThan(2);
  expect(stenoticMm).toBeLessThan(
    0.5 * (await measureMitralOpeningMm('normal')),
  );
});

test('the infarcted septum does not thicken, while the wall opposite does', async ({
  scanner,
}) => {
  const settings = { viewId: 'psax-papillary', caseId: 'regional-infarct' };
  const measureThickening = async structureId => {
    const thicknessesMm = [];
    for (const phase of ['endDiastole', 'endSystole']) {
      const { labelMap, structures } = await scanner.readLabels({
        ...settings,
        phase,
        rowCount: 400,
      });
      const points = listPoints(labelMap, [structureId]).filter(
        ({ x }) => Math.abs(x - structures['left-ventricle'].centroid.x) < 1,
      );
      thicknessesMm.push(measureExtentMm(points, { x: 0, y: 1 }));
    }
    return thicknessesMm[1] / thicknessesMm[0];
  };
  expect(await measureThickening('interventricular-septum')).toBeLessThan(1.15);
  expect(await measureThickening('posterior-wall')).toBeGreaterThan(1.3);
});

test('pulmonary hypertension flattens the septum into a D shape', async ({
  scanner,
}) => {
  const measureEccentricity = async caseId => {
    const points = listPoints(
      (await scanner.readLabels({ viewId: 'psax-papillary', caseId })).labelMap,
      LV_CAVITY_IDS,
    );
    // The septum faces 11 o'clock.
    return (
      measureExtentMm(points, { x: 0.866, y: -0.5 }) /
      measureExtentMm(points, { x: 0.5, y: 0.866 })
    );
  };
  expect(await measureEccentricity('normal')).toBeLessThan(1.1);
  expect(await measureEccentricity('pulmonary-hypertension')).toBeGreaterThan(
    1.2,
  );
});

test('a pericardial effusion stays in front of the descending aorta', async ({
  scanner,
}) => {
  const { labelMap, structures } = await scanner.readLabels({
    viewId: 'plax',
    caseId: 'pericardial-effusion',
  });
  const aorta = structures['descending-aorta'].centroid;
  const fluidPoints = listPoints(labelMap, ['pericardial-effusion']).filter(
    ({ x }) => Math.abs(x - aorta.x) < 10,
  );
  expect(findExtremePoint(fluidPoints, { x: 0, y: 1 }).y).toBeLessThan(
    aorta.y - 10,
  );
});

for (const caseId of [
  'dilated-cardiomyopathy',
  'mitral-stenosis',
  'pericardial-effusion',
]) {
  test(`${caseId}: the heart displaces the descending aorta and leaves it whole`, async ({
    scanner,
  }) => {
    const measureAreaMm2 = async id =>
      (await scanner.readLabels({ viewId: 'plax', caseId: id, depthMm: 200 }))
        .structures['descending-aorta'].areaMm2;
    expect(await measureAreaMm2(caseId)).toBeGreaterThan(
      0.9 * (await measureAreaMm2('normal')),
    );
  });
}
