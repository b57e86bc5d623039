import { MathUtils } from 'three';

/** A slow finger slides the probe this far per point, whatever the size of the mannequin on screen. */
export const FINE_MM_PER_POINT = 0.3;
const FINE_SPEED_POINTS_PER_SECOND = 60;
const FULL_SPEED_POINTS_PER_SECOND = 400;

/**
 * The fraction of the finger's movement that the probe follows: 1 for a fast drag, and less for a slow one,
 * because a 90% match needs about 3 mm. `mmPerPoint` is the scale of the mannequin on screen.
 */
export function getDragGain(speedPointsPerSecond, mmPerPoint) {
  const fineGain = Math.min(FINE_MM_PER_POINT / mmPerPoint, 1);
  const speedFraction =
    (speedPointsPerSecond - FINE_SPEED_POINTS_PER_SECOND) /
    (FULL_SPEED_POINTS_PER_SECOND - FINE_SPEED_POINTS_PER_SECOND);
  return fineGain + (1 - fineGain) * MathUtils.clamp(speedFraction, 0, 1);
}
