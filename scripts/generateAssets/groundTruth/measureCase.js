import { getCaseCycle } from '../../../src/content/cases';
import { getCaseAnatomy } from '../../../src/simulator/anatomy/caseAnatomy';
import { translatePoint } from '../../../src/simulator/anatomy/frames';
import { getMotionState } from '../../../src/simulator/physiology/motionState';
import { convertToArray, getMeasurementLines } from './measurementLines';

const LINE_STEP_MM = 0.1;
const LINE_SAMPLE_COUNT = 1401;
const VOXEL_SIZE_MM = 3;
const HEART_BOUNDS = { minimum: [-70, -50, -190], maximum: [130, 110, -15] };

const MOVED_POINT_EXPRESSIONS = ['x', 'y', 'z'].map(
  axis => `getMovedPoint(bodyPoint).${axis}`,
);
// Atrial volumes leave out the appendage and the veins, as a tracing does.
export const LA_EXPRESSION =
  'max(laChamber, min(leftAtrialBody - 1., leftVentricle))';
export const RA_EXPRESSION = 'max(raChamber, rightAtrialBody - 1.)';
const VOLUMES = {
  lvEdvMl: ['lvTracedCavity', 'endDiastole'],
  lvEsvMl: ['lvTracedCavity', 'endSystole'],
  rvEdvMl: ['rvChamber', 'endDiastole'],
  rvEsvMl: ['rvChamber', 'endSystole'],
  laVolumeMl: [LA_EXPRESSION, 'endSystole'],
  raVolumeMl: [RA_EXPRESSION, 'endSystole'],
};

const roundToTenth = value => Number(value.toFixed(1));

function createSampler(harness, caseId, lines) {
  const cycle = getCaseCycle(caseId);
  const expressions = [
    ...Object.values(lines).map(line => line.expression),
    ...Object.values(VOLUMES).map(([expression]) => expression),
  ];
  const sharedExpressions = [
    ...new Set([...expressions, ...MOVED_POINT_EXPRESSIONS]),
  ];
  const createOptions = (expression, phaseName, isSniffing) => ({
    caseId,
    expression,
    sharedExpressions,
    motion: {
      ...getMotionState(
        cycle,
        cycle.namedPhases[phaseName] * cycle.periodSeconds,
      ),
      inspiration: 0,
      sniff: isSniffing ? 1 : 0,
    },
  });
  const sampleLine = (options, origin, step, count) =>
    harness.sampleLattice({
      ...options,
      origin,
      steps: [step, step, step],
      size: [count, 1, 1],
    });
  return {
    sampleLine: ({ expression, phaseName, isSniffing }, ...geometry) =>
      sampleLine(createOptions(expression, phaseName, isSniffing), ...geometry),
    sampleHeart: (expression, phaseName) =>
      harness.sampleGrid({
        ...createOptions(expression, phaseName),
        ...HEART_BOUNDS,
        spacingMm: VOXEL_SIZE_MM,
      }),
    movePoint: (point, phaseName) =>
      Promise.all(
        MOVED_POINT_EXPRESSIONS.map(
          async expression =>
            (
              await sampleLine(
                createOptions(expression, phaseName),
                point,
                [0, 0, 0],
                1,
              )
            )[0],
        ),
      ),
  };
}

/** The first and last index of the negative run that is nearest to the middle, or null. */
function findNearestRun(values) {
  const middle = (values.length - 1) / 2;
  const insideIndices = [...values.keys()].filter(index => values[index] < 0);
  if (insideIndices.length === 0) {
    return null;
  }
  let first = insideIndices.reduce((a, b) =>
    Math.abs(b - middle) < Math.abs(a - middle) ? b : a,
  );
  let last = first;
  while (values[first - 1] < 0) {
    first -= 1;
  }
  while (values[last + 1] < 0) {
    last += 1;
  }
  return [first, last];
}

const describeLength = ({ viewId, phaseName }, endPoints) => ({
  valueMm: roundToTenth(
    Math.hypot(...translatePoint(endPoints[1], endPoints[0], -1)),
  ),
  viewId,
  phaseName,
  endPoints: endPoints.map(point => point.map(roundToTenth)),
});

async function measureLength(sampler, line) {
  const center = line.isStatic
    ? line.center
    : await sampler.movePoint(line.center, line.phaseName);
  const step = line.direction.map(value => value * LINE_STEP_MM);
  const origin = translatePoint(center, step, -(LINE_SAMPLE_COUNT - 1) / 2);
  const run = findNearestRun(
    await sampler.sampleLine(line, origin, step, LINE_SAMPLE_COUNT),
  );
  if (!run) {
    return null;
  }
  const [nearWallMm, farWallMm] = line.includedWallsMm ?? [0, 0];
  const offsetsMm = [
    (run[0] - 0.5) * LINE_STEP_MM - nearWallMm,
    (run[1] + 0.5) * LINE_STEP_MM + farWallMm,
  ];
  return describeLength(
    line,
    offsetsMm.map(offsetMm => translatePoint(origin, line.direction, offsetMm)),
  );
}

async function measureExcursion(sampler, landmark) {
  const restPoint = convertToArray(landmark);
  return describeLength(
    { viewId: 'apical-rv-focused', phaseName: 'endSystole' },
    [restPoint, await sampler.movePoint(restPoint, 'endSystole')],
  );
}

async function measureVolume(sampler, [expression, phaseName]) {
  const { values } = await sampler.sampleHeart(expression, phaseName);
  return roundToTenth(
    (values.filter(value => value < 0).length * VOXEL_SIZE_MM ** 3) / 1000,
  );
}

/** Measures the anatomy itself, with no image. A length is null if its structure is absent. */
export async function measureCase(harness, caseId) {
  const anatomy = getCaseAnatomy(caseId);
  const lines = getMeasurementLines(anatomy);
  const sampler = createSampler(harness, caseId, lines);
  const lengths = {};
  for (const [name, line] of Object.entries(lines)) {
    lengths[name] = await measureLength(sampler, line);
  }
  lengths.tapse = await measureExcursion(
    sampler,
    anatomy.landmarks.tricuspidAnnulusLateral,
  );
  const volumes = {};
  for (const [name, definition] of Object.entries(VOLUMES)) {
    volumes[name] = await measureVolume(sampler, definition);
  }
  return { volumes, lengths };
}
