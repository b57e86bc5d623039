// caseMeasurements.json is written by `npm run generate:assets -- groundTruth`.
import CASE_MEASUREMENTS from './caseMeasurements.json';

const convertLength = length =>
  length && {
    ...length,
    endPoints: length.endPoints.map(([x, y, z]) => ({ x, y, z })),
  };

function createGroundTruth({ volumes, lengths }) {
  return {
    ...volumes,
    ejectionFractionPercent: 100 * (1 - volumes.lvEsvMl / volumes.lvEdvMl),
    lvLengthMm: lengths.lvLength.valueMm,
    lengths: Object.fromEntries(
      Object.entries(lengths).map(([name, length]) => [
        name,
        convertLength(length),
      ]),
    ),
  };
}

const GROUND_TRUTH_BY_CASE_ID = Object.fromEntries(
  Object.entries(CASE_MEASUREMENTS).map(([caseId, measurements]) => [
    caseId,
    createGroundTruth(measurements),
  ]),
);

/**
 * A case's true dimensions, at end-expiration. Atrial volumes are end-systolic.
 *
 * Each of `lengths` is { valueMm, viewId, phaseName, endPoints }, with end points in the body
 * frame, or null if the case lacks the structure. Cavities run from inner edge to inner edge,
 * `aorticSinus` from leading edge to leading edge, and `abdominalAorta` from outer wall to outer
 * wall. `ivcMin` is at the peak of a sniff. `tapse` runs from end-diastole to end-systole.
 */
export function getGroundTruth(caseId) {
  if (!(caseId in GROUND_TRUTH_BY_CASE_ID)) {
    throw new Error(`Unknown caseId "${caseId}"`);
  }
  return GROUND_TRUTH_BY_CASE_ID[caseId];
}
