// What a view shows over one beat, read from the simulator's label map.
import fc from 'fast-check';
import { getMatchScore } from '../../src/simulator/probe/matchScore';
import { offsetPose } from '../../src/simulator/probe/pose';

const PASSING_SCORE = 80;
// The area from which the view guide ticks a landmark.
const MINIMUM_VISIBLE_AREA_MM2 = 12;
// In mm and degrees.
const SEARCH_STEP = 0.05;
// The lab's own label map, on the coarsest grid that a phone may use.
const LABEL_SETTINGS = { qualityLevel: 'low', rowCount: 80 };
const PHASES = ['endDiastole', 'endSystole', 'earlyDiastole'];

/** The ids of the structures that are in the plane and unshadowed at some phase. */
export async function readVisibleStructureIds(scanner, frameSettings) {
  const structureIds = new Set();
  for (const phase of PHASES) {
    const { structures } = await scanner.readLabels({
      ...frameSettings,
      ...LABEL_SETTINGS,
      phase,
    });
    Object.keys(structures)
      .filter(id => structures[id].visibleAreaMm2 >= MINIMUM_VISIBLE_AREA_MM2)
      .forEach(id => structureIds.add(id));
  }
  return structureIds;
}

export function listStructureFaults(view, visibleIds) {
  return [
    ...view.requiredStructureIds
      .filter(id => !visibleIds.has(id))
      .map(id => `missing ${id}`),
    ...view.forbiddenStructureIds
      .filter(id => visibleIds.has(id))
      .map(id => `forbidden ${id}`),
  ];
}

export function listMissingLandmarks(view, visibleIds) {
  return view.landmarks
    .filter(({ structureIds }) => !structureIds.some(id => visibleIds.has(id)))
    .map(({ label }) => `missing ${label}`);
}

/** The longest multiple of the offset `direction` that still scores PASSING_SCORE. */
function extendToPassingLimit(target, direction) {
  const scaleOffset = scale =>
    Object.fromEntries(
      Object.entries(direction).map(([key, value]) => [key, value * scale]),
    );
  const isPassing = scale =>
    getMatchScore(offsetPose(target.pose, scaleOffset(scale)), target) >=
    PASSING_SCORE;
  const directionLength = Math.hypot(...Object.values(direction));
  const step = SEARCH_STEP / directionLength;
  let scale = 0;
  // The edge of the skin can stop a slide before its score falls.
  const maxScale =
    Math.max(target.toleranceMm, target.toleranceDeg) / directionLength;
  while (scale < maxScale && isPassing(scale + step)) {
    scale += step;
  }
  return scaleOffset(scale);
}

/**
 * Pose offsets that only just score PASSING_SCORE, where a view is at its
 * worst: both ways along each control, and `randomCount` seeded combinations.
 */
export function createPassingOffsets(target, randomCount) {
  const keys = ['x', 'y', 'rotationDeg', 'tiltDeg'];
  const component = fc
    .integer({ min: -100, max: 100 })
    .filter(value => value !== 0);
  const directionArbitrary = fc.record(
    Object.fromEntries(keys.map(key => [key, component])),
  );
  return [
    ...keys.flatMap(key => [{ [key]: 1 }, { [key]: -1 }]),
    ...fc.sample(fc.noBias(directionArbitrary), {
      seed: 6,
      numRuns: randomCount,
    }),
  ].map(direction => extendToPassingLimit(target, direction));
}
