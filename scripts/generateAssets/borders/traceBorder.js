// Finds a chamber's border in a view's plane by casting rays from the chamber's centre.
import { getCaseAnatomy } from '../../../src/simulator/anatomy/caseAnatomy';
import {
  convertBodyToImage,
  convertImageToBody,
} from '../../../src/simulator/imaging/sectorGeometry';
import { resampleEvenly } from '../../../src/simulator/measurement/polyline';
import { TRACE_POINT_COUNT } from '../../../src/simulator/measurement/tools';
import { findMinimum } from '../../../src/utils/arrays';
import { LA_EXPRESSION, RA_EXPRESSION } from '../groundTruth/measureCase';
import { convertToArray } from '../groundTruth/measurementLines';
import { createFrameRequest } from '../media/createFrameRequest';

const CELL_SIZE_MM = 0.5;
const HALF_SIZE_MM = 75;
const CELL_COUNT = (2 * HALF_SIZE_MM) / CELL_SIZE_MM + 1;
const RAY_COUNT = 120;
/** A ray has left through the valve if the next chamber lies this close to its end. */
const VALVE_GAP_MM = 1.2;

/** `valveDirection` is 1 if the valve lies deeper in an apical image than the chamber, and -1 if shallower. */
const CHAMBERS = {
  lv: {
    expression: 'lvTracedCavity',
    nextExpression: 'laChamber',
    center: 'lvMidLevel',
    valveDirection: 1,
  },
  la: {
    expression: LA_EXPRESSION,
    nextExpression: 'lvChamber',
    center: 'laCenter',
    valveDirection: -1,
  },
  ra: {
    expression: RA_EXPRESSION,
    nextExpression: 'rvChamber',
    center: 'raCenter',
    valveDirection: -1,
  },
};
const SHARED_EXPRESSIONS = [
  ...new Set(
    Object.values(CHAMBERS).flatMap(chamber => [
      chamber.expression,
      chamber.nextExpression,
    ]),
  ),
];

/** Returns a function that reads `expression` at an image point near `center`. */
async function samplePlane(
  harness,
  { caseId, probeFrame, motion },
  center,
  expression,
) {
  const corner = { x: center.x - HALF_SIZE_MM, y: center.y - HALF_SIZE_MM };
  const getStep = axis =>
    convertToArray(axis).map(value => value * CELL_SIZE_MM);
  const values = await harness.sampleLattice({
    caseId,
    motion,
    expression,
    sharedExpressions: SHARED_EXPRESSIONS,
    origin: convertToArray(convertImageToBody(probeFrame, corner)),
    steps: [getStep(probeFrame.marker), getStep(probeFrame.beam), [0, 0, 0]],
    size: [CELL_COUNT, CELL_COUNT, 1],
  });
  return ({ x, y }) =>
    values[
      Math.round((y - corner.y) / CELL_SIZE_MM) * CELL_COUNT +
        Math.round((x - corner.x) / CELL_SIZE_MM)
    ];
}

function castRay(readDistance, center, angleRad) {
  const getPoint = rangeMm => ({
    x: center.x + rangeMm * Math.sin(angleRad),
    y: center.y + rangeMm * Math.cos(angleRad),
  });
  let rangeMm = 0;
  while (rangeMm < HALF_SIZE_MM && readDistance(getPoint(rangeMm)) < 0) {
    rangeMm += CELL_SIZE_MM / 2;
  }
  return getPoint(rangeMm);
}

/** The border from hinge to hinge, in image mm at the view's target pose. */
export async function traceBorder(
  harness,
  caseId,
  { chamber, viewId, moment },
) {
  const {
    expression,
    nextExpression,
    center: landmarkName,
    valveDirection,
  } = CHAMBERS[chamber];
  const request = createFrameRequest({ caseId, viewId, phase: moment });
  const center = convertBodyToImage(
    request.probeFrame,
    getCaseAnatomy(caseId).landmarks[landmarkName],
  );
  const readDistance = await samplePlane(harness, request, center, expression);
  const readNextDistance = await samplePlane(
    harness,
    request,
    center,
    nextExpression,
  );

  const outline = Array.from({ length: RAY_COUNT }, (_, index) =>
    castRay(readDistance, center, (2 * Math.PI * index) / RAY_COUNT),
  );
  // The outline starts and ends opposite the valve, so the valve is one run in its middle.
  const startIndex = outline.indexOf(
    findMinimum(outline, ({ y }) => valveDirection * y),
  );
  const points = [
    ...outline.slice(startIndex),
    ...outline.slice(0, startIndex),
  ];
  const isOnValve = point => readNextDistance(point) < VALVE_GAP_MM;
  if (!points.some(isOnValve)) {
    throw new Error(
      `No valve on the border of chamber "${chamber}" in view "${viewId}" of case "${caseId}"`,
    );
  }
  return resampleEvenly(
    [
      ...points.slice(points.findLastIndex(isOnValve)),
      ...points.slice(0, points.findIndex(isOnValve) + 1),
    ],
    TRACE_POINT_COUNT,
  );
}
