// Measurements on what the simulator renders: its label map and its grey image.
import {
  getCellCenter,
  getLabelAt,
} from '../../src/simulator/imaging/labelMap';
import { createFrameRequest } from '../../scripts/generateAssets/media/createFrameRequest';
import { getGroundTruth } from '../../src/simulator/anatomy/groundTruth';
import { STRUCTURES } from '../../src/simulator/anatomy/structures';
import {
  convertBodyToImage,
  convertImageToViewport,
} from '../../src/simulator/imaging/sectorGeometry';

const STEP_MM = 0.2;
const EDGE_SEARCH_MM = 4.5;
// Averaging parallel lines suppresses speckle, as the eye does along a border.
const PARALLEL_OFFSETS_MM = [-2, -1.5, -1, -0.5, 0, 0.5, 1, 1.5, 2];
const DISK_COUNT = 20;

/** The blood pool of the LV, as a tracing would enclose it. */
export const LV_CAVITY_IDS = [
  'left-ventricle',
  'lvot',
  'chordae',
  'mitral-valve',
  'anterolateral-papillary-muscle',
  'posteromedial-papillary-muscle',
];

export const getDistance = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);
export const getMidpoint = (a, b) => ({
  x: (a.x + b.x) / 2,
  y: (a.y + b.y) / 2,
});

export function getDirection(from, to) {
  const length = getDistance(from, to);
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export const movePoint = (point, direction, alongMm, acrossMm = 0) => ({
  x: point.x + direction.x * alongMm - direction.y * acrossMm,
  y: point.y + direction.y * alongMm + direction.x * acrossMm,
});

/** The centres of the cells that hold any of `structureIds`. */
export function listPoints(labelMap, structureIds) {
  const { structureIndices, columnCount } = labelMap;
  const isIncluded = STRUCTURES.map(({ id }) => structureIds.includes(id));
  return [...structureIndices.keys()]
    .filter(cell => isIncluded[structureIndices[cell]])
    .map(cell =>
      getCellCenter(
        labelMap,
        cell % columnCount,
        Math.floor(cell / columnCount),
      ),
    );
}

/** The point of `points` that lies furthest along `direction`. */
export const findExtremePoint = (points, { x, y }) =>
  points.reduce((a, b) => ((b.x - a.x) * x + (b.y - a.y) * y > 0 ? b : a));

/** The length of the unbroken run of `structureIds` through `center`. */
export function measureRun(labelMap, structureIds, center, direction) {
  const measureReach = sign => {
    let reachMm = STEP_MM / 2;
    while (
      structureIds.includes(
        getLabelAt(labelMap, movePoint(center, direction, sign * reachMm))
          .structureId,
      )
    ) {
      reachMm += STEP_MM;
    }
    return reachMm - STEP_MM / 2;
  };
  return measureReach(1) + measureReach(-1);
}

/** The ends of the mitral valve in an apical view, screen left first, and the endocardial apex. */
export function findLvLandmarks(labelMap) {
  const valvePoints = listPoints(labelMap, ['mitral-valve']);
  const hinges = [-1, 1].map(x => findExtremePoint(valvePoints, { x, y: 0.3 }));
  const base = getMidpoint(...hinges);
  const apex = listPoints(labelMap, ['left-ventricle']).reduce((a, b) =>
    getDistance(b, base) > getDistance(a, base) ? b : a,
  );
  return { hinges, base, apex, lengthMm: getDistance(base, apex) };
}

/** LV volume by the biplane method of disks. */
function measureBiplaneVolumeMl(labelMaps) {
  const planes = labelMaps.map(labelMap => {
    const { base, apex, lengthMm } = findLvLandmarks(labelMap);
    const axis = getDirection(base, apex);
    const diametersMm = Array.from({ length: DISK_COUNT }, (_, disk) =>
      measureRun(
        labelMap,
        LV_CAVITY_IDS,
        movePoint(base, axis, ((disk + 0.5) * lengthMm) / DISK_COUNT),
        { x: -axis.y, y: axis.x },
      ),
    );
    return { lengthMm, diametersMm };
  });
  const diskHeightMm =
    Math.max(...planes.map(({ lengthMm }) => lengthMm)) / DISK_COUNT;
  const areasMm2 = planes[0].diametersMm.map(
    (diameterMm, disk) =>
      (Math.PI / 4) * diameterMm * planes[1].diametersMm[disk],
  );
  return (areasMm2.reduce((a, b) => a + b) * diskHeightMm) / 1000;
}

function readGrey({ image, layout }, imagePoint) {
  const { x, y } = convertImageToViewport(layout, imagePoint);
  return image.greys[Math.floor(y) * image.width + Math.floor(x)];
}

/**
 * Finds the border near `point`, which brightens along `direction`, at half
 * the height of its step in grey. `screen` is { image, layout }.
 */
function findBorder(screen, point, direction) {
  const offsetsMm = Array.from(
    { length: (2 * EDGE_SEARCH_MM) / STEP_MM + 1 },
    (_, index) => index * STEP_MM - EDGE_SEARCH_MM,
  );
  const profile = offsetsMm.map(alongMm =>
    PARALLEL_OFFSETS_MM.reduce(
      (sum, acrossMm) =>
        sum + readGrey(screen, movePoint(point, direction, alongMm, acrossMm)),
      0,
    ),
  );
  const darkestIndex = profile.indexOf(
    Math.min(...profile.slice(0, profile.length / 2)),
  );
  const halfHeight =
    (profile[darkestIndex] + Math.max(...profile.slice(darkestIndex))) / 2;
  return movePoint(
    point,
    direction,
    offsetsMm[
      profile.findIndex(
        (grey, index) => index > darkestIndex && grey >= halfHeight,
      )
    ],
  );
}

/** Mean grey of the screen at `imagePoints`. */
export const getMeanGrey = (screen, imagePoints) =>
  imagePoints.reduce((sum, point) => sum + readGrey(screen, point), 0) /
  imagePoints.length;

// For each end of a length, 1 if the image brightens from its first end towards its second, otherwise -1.
const BRIGHTENING_SIGNS = {
  septum: [1, -1],
  posteriorWall: [1, 1],
  aorticSinus: [1, 1],
  abdominalAorta: [1, -1],
};
const LUMEN_SIGNS = [-1, 1];

/** Measures a ground-truth length as callipers would: between the borders that the grey image shows along its line. */
export async function measureOnScreen(
  scanner,
  lengthName,
  { caseId = 'normal', ...settings } = {},
) {
  const { viewId, phaseName, endPoints } =
    getGroundTruth(caseId).lengths[lengthName];
  const motion = { sniff: lengthName === 'ivcMin' ? 1 : 0 };
  const { probeFrame } = createFrameRequest({ viewId, caseId });
  const [start, end] = endPoints.map(point =>
    convertBodyToImage(probeFrame, point),
  );
  const screen = await scanner.readScreen({
    viewId,
    caseId,
    phase: phaseName,
    motion,
    zoomCenter: getMidpoint(start, end),
    ...settings,
  });
  const { x, y } = getDirection(start, end);
  const signs = BRIGHTENING_SIGNS[lengthName] ?? LUMEN_SIGNS;
  const borders = [start, end].map((point, index) =>
    findBorder(screen, point, { x: signs[index] * x, y: signs[index] * y }),
  );
  return getDistance(...borders);
}

/** LV volumes and ejection fraction by the biplane method of disks. */
export async function measureBiplane(scanner, settings) {
  const measureVolumeMl = async phase => {
    const fourChamber = await scanner.readLabels({
      viewId: 'apical-4-chamber',
      phase,
      ...settings,
    });
    const twoChamber = await scanner.readLabels({
      viewId: 'apical-2-chamber',
      phase,
      ...settings,
    });
    return measureBiplaneVolumeMl([fourChamber.labelMap, twoChamber.labelMap]);
  };
  const edvMl = await measureVolumeMl('endDiastole');
  const esvMl = await measureVolumeMl('endSystole');
  return { edvMl, esvMl, ejectionFractionPercent: 100 * (1 - esvMl / edvMl) };
}

/** The travel of the lateral tricuspid hinge from end-diastole to end-systole. */
export async function measureTapseMm(scanner, settings) {
  const findHinge = async phase => {
    const { labelMap } = await scanner.readLabels({
      viewId: 'apical-rv-focused',
      phase,
      ...settings,
    });
    return findExtremePoint(listPoints(labelMap, ['tricuspid-valve']), {
      x: -1,
      y: 0.4,
    });
  };
  return getDistance(
    await findHinge('endDiastole'),
    await findHinge('endSystole'),
  );
}
