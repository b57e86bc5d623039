import { VIEWS, getViewTarget } from '../../src/content/views';
import { STRUCTURES } from '../../src/simulator/anatomy/structures';
import { getLabelAt } from '../../src/simulator/imaging/labelMap';
import { isInsideSector } from '../../src/simulator/imaging/sectorGeometry';
import { getMeanGrey, listPoints } from '../support/imageMeasurements';
import { expect, test } from '../support/simulatorTest';

const PLAX = { viewId: 'plax' };
const CHAMBER_IDS = STRUCTURES.filter(({ kind }) => kind === 'chamber').map(
  ({ id }) => id,
);
const LV_WALL_IDS = [
  'interventricular-septum',
  'anterior-wall',
  'lateral-wall',
  'posterior-wall',
  'inferior-wall',
];

async function measureGrey(scanner, settings, structureIds) {
  const { labelMap } = await scanner.readLabels(settings);
  return getMeanGrey(
    await scanner.readScreen(settings),
    listPoints(labelMap, structureIds),
  );
}

test('turning the probe 180 degrees mirrors the image', async ({ scanner }) => {
  // Tilt is measured from the marker, so the plane stays the same only at a tilt of 0.
  const tiltOffsetDeg = -getViewTarget('apical-4-chamber').pose.tiltDeg;
  const { labelMap } = await scanner.readLabels({
    viewId: 'apical-4-chamber',
    poseOffset: { tiltDeg: tiltOffsetDeg },
  });
  const mirrored = await scanner.readLabels({
    viewId: 'apical-4-chamber',
    poseOffset: { rotationDeg: 180, tiltDeg: tiltOffsetDeg },
  });
  const points = listPoints(labelMap, CHAMBER_IDS);
  const matches = points.filter(
    ({ x, y }) =>
      getLabelAt(mirrored.labelMap, { x: -x, y }).structureId ===
      getLabelAt(labelMap, { x, y }).structureId,
  );
  expect(points.length).toBeGreaterThan(5000);
  expect(matches.length / points.length).toBeGreaterThan(0.98);
});

for (const [obstacle, structureId, settings] of [
  ['the sternum', 'sternum', { ...PLAX, poseOffset: { x: -26 } }],
  ['a rib', 'rib', { viewId: 'apical-4-chamber', poseOffset: { y: 20 } }],
  ['the lung', 'lung', { ...PLAX, poseOffset: { x: 75, tiltDeg: -35 } }],
]) {
  test(`${obstacle} hides the left ventricle`, async ({ scanner }) => {
    const { structures, getVisibleAreaMm2 } = await scanner.readLabels(
      settings,
    );
    const { areaMm2, visibleAreaMm2 } = structures['left-ventricle'];
    expect(getVisibleAreaMm2(structureId)).toBeGreaterThan(0);
    expect(areaMm2).toBeGreaterThan(500);
    expect(visibleAreaMm2).toBeLessThan(0.1 * areaMm2);
    expect(await measureGrey(scanner, settings, LV_WALL_IDS)).toBeLessThan(
      0.4 * (await measureGrey(scanner, PLAX, LV_WALL_IDS)),
    );
  });
}

test('no view has its heart shadowed at the target', async ({ scanner }) => {
  for (const { id: viewId } of VIEWS.filter(
    ({ windowId }) => windowId === 'parasternal' || windowId === 'apical',
  )) {
    const { structures, getVisibleAreaMm2 } = await scanner.readLabels({
      viewId,
      rowCount: 60,
    });
    const areaInPlaneMm2 = CHAMBER_IDS.reduce(
      (sum, id) => sum + (structures[id]?.areaMm2 ?? 0),
      0,
    );
    expect
      .soft(getVisibleAreaMm2(...CHAMBER_IDS) / areaInPlaneMm2, viewId)
      .toBeGreaterThan(0.9);
  }
});

test('blood is darker than myocardium, and myocardium than the posterior pericardium', async ({
  scanner,
}) => {
  const { labelMap } = await scanner.readLabels(PLAX);
  const screen = await scanner.readScreen(PLAX);
  const wallGrey = getMeanGrey(
    screen,
    listPoints(labelMap, ['posterior-wall']),
  );
  const pericardialPoints = listPoints(labelMap, ['pericardium']).filter(
    ({ x, y }) => x < 0 && y > 70,
  );
  expect(
    getMeanGrey(screen, listPoints(labelMap, ['left-ventricle'])),
  ).toBeLessThan(wallGrey / 3);
  expect(getMeanGrey(screen, pericardialPoints)).toBeGreaterThan(
    1.4 * wallGrey,
  );
});

test('gain brightens the image', async ({ scanner }) => {
  expect(
    await measureGrey(scanner, { ...PLAX, gainDb: 10 }, LV_WALL_IDS),
  ).toBeGreaterThan(1.3 * (await measureGrey(scanner, PLAX, LV_WALL_IDS)));
});

test('the same pose and time give the same image, so a frozen frame can be redrawn', async ({
  scanner,
}) => {
  const first = await scanner.readScreen({ ...PLAX, phase: 0.3 });
  await scanner.readScreen({ viewId: 'subcostal-ivc', phase: 0.8 });
  const second = await scanner.readScreen({ ...PLAX, phase: 0.3 });
  expect(Buffer.compare(first.image.greys, second.image.greys)).toBe(0);
});

test('air beyond the skin is not imaged as tissue', async ({ scanner }) => {
  const settings = {
    viewId: 'apical-4-chamber',
    poseOffset: { rockDeg: 20 },
    depthMm: 260,
  };
  const { labelMap } = await scanner.readLabels(settings);
  const airPoints = listPoints(labelMap, ['none']).filter(point =>
    isInsideSector(point, 250),
  );
  expect(airPoints.length).toBeGreaterThan(500);
  expect(
    getMeanGrey(await scanner.readScreen(settings), airPoints),
  ).toBeLessThan(8);
});
