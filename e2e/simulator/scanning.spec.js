// What a tutor will try on the normal heart.
import { getCaseCycle } from '../../src/content/cases';
import { getViewTarget } from '../../src/content/views';
import { getCaseAnatomy } from '../../src/simulator/anatomy/caseAnatomy';
import {
  LV_CAVITY_IDS,
  findExtremePoint,
  findLvLandmarks,
  getDirection,
  getMidpoint,
  listPoints,
  measureRun,
} from '../support/imageMeasurements';
import { expect, test } from '../support/simulatorTest';

const PLAX = { viewId: 'plax' };
const FOUR_CHAMBER = { viewId: 'apical-4-chamber' };
const PAPILLARY_IDS = [
  'anterolateral-papillary-muscle',
  'posteromedial-papillary-muscle',
];
const { landmarks } = getCaseAnatomy('normal');

test('a rib space above the apex foreshortens the LV', async ({ scanner }) => {
  const onApex = await scanner.readLabels(FOUR_CHAMBER);
  const aboveApex = await scanner.readLabels({
    ...FOUR_CHAMBER,
    poseOffset: { x: -4, y: 40, tiltDeg: 20 },
  });
  expect(aboveApex.getVisibleAreaMm2('left-ventricle')).toBeGreaterThan(1500);
  expect(findLvLandmarks(aboveApex.labelMap).lengthMm).toBeLessThan(
    findLvLandmarks(onApex.labelMap).lengthMm - 10,
  );
});

test('the apical window is on the true apex', async ({ scanner }) => {
  for (const viewId of [
    'apical-4-chamber',
    'apical-2-chamber',
    'apical-3-chamber',
  ]) {
    const apex = (await scanner.readLabels({ viewId })).projectPoint(
      landmarks.lvApex,
    );
    expect(Math.hypot(apex.x, apex.elevationMm), viewId).toBeLessThan(5);
  }
});

test('aiming anteriorly from apical 4-chamber brings in the aortic root', async ({
  scanner,
}) => {
  const measureRootAreaMm2 = async tiltDeg =>
    (
      await scanner.readLabels({ ...FOUR_CHAMBER, poseOffset: { tiltDeg } })
    ).getVisibleAreaMm2('aortic-root');
  expect(await measureRootAreaMm2(0)).toBe(0);
  expect(await measureRootAreaMm2(-10)).toBeGreaterThan(200);
});

test('tilting PSAX passes the aortic valve, the mitral valve, the papillary muscles and the apex in turn', async ({
  scanner,
}) => {
  const frames = [];
  const startTiltDeg = getViewTarget('psax-aortic').pose.tiltDeg;
  for (let tiltDeg = 0; startTiltDeg + tiltDeg <= 45; tiltDeg += 3) {
    frames.push(
      await scanner.readLabels({
        viewId: 'psax-aortic',
        poseOffset: { tiltDeg },
        rowCount: 100,
      }),
    );
  }
  const findPeakIndex = structureIds => {
    const areasMm2 = frames.map(frame =>
      frame.getVisibleAreaMm2(...structureIds),
    );
    return areasMm2.indexOf(Math.max(...areasMm2));
  };
  expect(findPeakIndex(['aortic-valve'])).toBeLessThan(
    findPeakIndex(['mitral-valve']),
  );
  expect(findPeakIndex(['mitral-valve'])).toBeLessThan(
    findPeakIndex(PAPILLARY_IDS),
  );
  const apicalFrame = frames[frames.length - 1];
  expect(apicalFrame.getVisibleAreaMm2(...PAPILLARY_IDS)).toBe(0);
  expect(apicalFrame.getVisibleAreaMm2('left-ventricle')).toBeGreaterThan(100);
  expect(apicalFrame.getVisibleAreaMm2('left-ventricle')).toBeLessThan(
    frames[findPeakIndex(PAPILLARY_IDS)].getVisibleAreaMm2('left-ventricle'),
  );
});

test('PLAX has the aorta on the right of the LV', async ({ scanner }) => {
  const { structures } = await scanner.readLabels(PLAX);
  expect(structures['aortic-root'].centroid.x).toBeGreaterThan(15);
  expect(structures['left-ventricle'].centroid.x).toBeLessThan(0);
});

test('PLAX has the descending aorta behind the left atrium', async ({
  scanner,
}) => {
  const { labelMap, structures } = await scanner.readLabels(PLAX);
  const { centroid, visibleAreaMm2 } = structures['descending-aorta'];
  const atrialPoints = listPoints(labelMap, ['left-atrium']);
  expect(visibleAreaMm2).toBeGreaterThan(250);
  expect(centroid.y).toBeGreaterThan(
    findExtremePoint(atrialPoints, { x: 0, y: 1 }).y,
  );
  expect(
    Math.abs(centroid.x - structures['left-atrium'].centroid.x),
  ).toBeLessThan(20);
});

test('the septum lies within 15 degrees of horizontal in PLAX', async ({
  scanner,
}) => {
  const points = listPoints((await scanner.readLabels(PLAX)).labelMap, [
    'interventricular-septum',
  ]);
  const getMidWallDepth = x => {
    const column = points.filter(point => Math.abs(point.x - x) < 1);
    return getMidpoint(column[0], column[column.length - 1]).y;
  };
  expect(Math.abs(getMidWallDepth(5) - getMidWallDepth(-30)) / 35).toBeLessThan(
    Math.tan(Math.PI / 12),
  );
});

test('the tricuspid hinge is more apical than the mitral, by less than 8 mm/m²', async ({
  scanner,
}) => {
  const { labelMap } = await scanner.readLabels(FOUR_CHAMBER);
  const tricuspidHinge = findExtremePoint(
    listPoints(labelMap, ['tricuspid-valve']),
    { x: 1, y: 0.3 },
  );
  const offsetMm = findLvLandmarks(labelMap).hinges[0].y - tricuspidHinge.y;
  expect(offsetMm).toBeGreaterThan(3);
  expect(offsetMm).toBeLessThan(15);
});

test('the apex stays while the base descends', async ({ scanner }) => {
  const diastole = findLvLandmarks(
    (await scanner.readLabels(FOUR_CHAMBER)).labelMap,
  );
  const systole = findLvLandmarks(
    (await scanner.readLabels({ ...FOUR_CHAMBER, phase: 'endSystole' }))
      .labelMap,
  );
  expect(Math.abs(systole.apex.y - diastole.apex.y)).toBeLessThan(2);
  expect(diastole.base.y - systole.base.y).toBeGreaterThan(10);
});

test.describe('valves open in time with the ECG', () => {
  const { periodSeconds } = getCaseCycle('normal');

  /** Whether a leaflet crosses the middle of each left-sided orifice, `timeMs` after the QRS onset. */
  async function readClosedValves(scanner, timeMs) {
    const { labelMap, projectPoint } = await scanner.readLabels({
      ...PLAX,
      phase: timeMs / 1000 / periodSeconds,
    });
    const crossesPath = (structureId, from, to) => {
      const start = projectPoint(from);
      const direction = getDirection(start, projectPoint(to));
      return listPoints(labelMap, [structureId]).some(
        ({ x, y }) =>
          Math.abs((x - start.x) * direction.y - (y - start.y) * direction.x) <
          1.5,
      );
    };
    return {
      isMitralClosed: crossesPath(
        'mitral-valve',
        landmarks.laCenter,
        landmarks.mitralCenter,
      ),
      isAorticClosed: crossesPath(
        'aortic-valve',
        landmarks.lvotCenter,
        landmarks.sinotubularJunction,
      ),
    };
  }

  for (const [interval, timeMs, expected] of [
    [
      'just after the QRS both are shut',
      20,
      { isMitralClosed: true, isAorticClosed: true },
    ],
    [
      'in the ST segment the aortic valve is open',
      180,
      { isMitralClosed: true, isAorticClosed: false },
    ],
    [
      'just after the T wave both are shut',
      410,
      { isMitralClosed: true, isAorticClosed: true },
    ],
    [
      'in early diastole the mitral valve is open',
      530,
      { isMitralClosed: false, isAorticClosed: true },
    ],
    [
      'after the P wave the mitral valve is open again',
      850,
      { isMitralClosed: false, isAorticClosed: true },
    ],
  ]) {
    test(interval, async ({ scanner }) => {
      expect(await readClosedValves(scanner, timeMs)).toEqual(expected);
    });
  }
});

test('an off-axis PLAX underestimates the LV diameter', async ({ scanner }) => {
  const measureDiameterMm = async tiltDeg => {
    const { labelMap, projectPoint } = await scanner.readLabels({
      ...PLAX,
      poseOffset: { tiltDeg },
    });
    return measureRun(
      labelMap,
      LV_CAVITY_IDS,
      projectPoint(landmarks.lvCenter),
      { x: 0, y: 1 },
    );
  };
  expect(await measureDiameterMm(10)).toBeLessThan(
    (await measureDiameterMm(0)) - 5,
  );
});

test('apical 4-chamber shows the moderator band and pulmonary veins', async ({
  scanner,
}) => {
  const { getVisibleAreaMm2 } = await scanner.readLabels(FOUR_CHAMBER);
  expect(getVisibleAreaMm2('moderator-band')).toBeGreaterThan(20);
  expect(getVisibleAreaMm2('pulmonary-vein')).toBeGreaterThan(100);
});

test('RV outflow shows both branches of the pulmonary artery', async ({
  scanner,
}) => {
  const { getVisibleAreaMm2 } = await scanner.readLabels({
    viewId: 'rv-outflow',
  });
  expect(getVisibleAreaMm2('right-pulmonary-artery')).toBeGreaterThan(80);
  expect(getVisibleAreaMm2('left-pulmonary-artery')).toBeGreaterThan(80);
});

test('the suprasternal view shows the three branches of the arch in order', async ({
  scanner,
}) => {
  const { structures } = await scanner.readLabels({ viewId: 'suprasternal' });
  const [first, second, third] = [
    'brachiocephalic-artery',
    'left-common-carotid-artery',
    'left-subclavian-artery',
  ].map(id => structures[id].centroid.x);
  expect(first).toBeLessThan(second);
  expect(second).toBeLessThan(third);
});
