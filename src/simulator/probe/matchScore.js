import { getRotationDifferenceDeg } from './pose';

/** The score from which a view counts as found. */
export const MATCHED_SCORE = 90;

// Position and angle each cost this many points at their tolerance.
const POINTS_PER_TOLERANCE = 50;

/** The distance to `targetPose`, and the signed turns that would reach it. */
export function getPoseError(pose, targetPose) {
  const from = pose.position;
  const to = targetPose.position;
  return {
    distanceMm: Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z),
    rotationDeg: getRotationDifferenceDeg(
      pose.rotationDeg,
      targetPose.rotationDeg,
    ),
    tiltDeg: targetPose.tiltDeg - pose.tiltDeg,
  };
}

export function getLostPoints(error, tolerance) {
  return (POINTS_PER_TOLERANCE * error) / tolerance;
}

/**
 * 100 × max(0, 1 − 0.5·d/toleranceMm − 0.5·a/toleranceDeg), rounded. Rock does
 * not change the scan plane, so it is not scored.
 */
export function getMatchScore(pose, target) {
  const { distanceMm, rotationDeg, tiltDeg } = getPoseError(pose, target.pose);
  const lostPoints =
    getLostPoints(distanceMm, target.toleranceMm) +
    getLostPoints(Math.hypot(rotationDeg, tiltDeg), target.toleranceDeg);
  return Math.round(Math.max(0, 100 - lostPoints));
}
