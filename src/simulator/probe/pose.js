// A pose is an immutable { position, rotationDeg, tiltDeg, rockDeg } with its
// position on the skin. probeFrame.js defines the three angles.
import { MathUtils } from 'three';
import { getSkinHeightMm, SKIN_BOUNDS_MM } from './skinSurface';

const { clamp, euclideanModulo, lerp } = MathUtils;

export const MAX_TILT_DEG = 45;
export const MAX_ROCK_DEG = 20;

/** Clamps x, y, tiltDeg and rockDeg to their limits and wraps rotationDeg. */
export function createPose({
  x,
  y,
  rotationDeg = 0,
  tiltDeg = 0,
  rockDeg = 0,
}) {
  const skinX = clamp(x, SKIN_BOUNDS_MM.minX, SKIN_BOUNDS_MM.maxX);
  const skinY = clamp(y, SKIN_BOUNDS_MM.minY, SKIN_BOUNDS_MM.maxY);
  return {
    position: { x: skinX, y: skinY, z: getSkinHeightMm(skinX, skinY) },
    rotationDeg: euclideanModulo(rotationDeg, 360),
    tiltDeg: clamp(tiltDeg, -MAX_TILT_DEG, MAX_TILT_DEG),
    rockDeg: clamp(rockDeg, -MAX_ROCK_DEG, MAX_ROCK_DEG),
  };
}

/** Near the parasternal window, so that the first image shows the heart. */
export const START_POSE = createPose({ x: 46, y: 48 });

/** `changes` holds new values for any of the parameters of createPose. */
export function updatePose(pose, changes) {
  const { position, ...angles } = pose;
  return createPose({ x: position.x, y: position.y, ...angles, ...changes });
}

/** `offset` holds amounts to add to any of the parameters of createPose. */
export function offsetPose(
  pose,
  { x = 0, y = 0, rotationDeg = 0, tiltDeg = 0, rockDeg = 0 },
) {
  return createPose({
    x: pose.position.x + x,
    y: pose.position.y + y,
    rotationDeg: pose.rotationDeg + rotationDeg,
    tiltDeg: pose.tiltDeg + tiltDeg,
    rockDeg: pose.rockDeg + rockDeg,
  });
}

export function slidePose(pose, deltaXMm, deltaYMm) {
  return offsetPose(pose, { x: deltaXMm, y: deltaYMm });
}

/** The shorter turn, in [-180, 180). Positive is clockwise. */
export function getRotationDifferenceDeg(fromDeg, toDeg) {
  return euclideanModulo(toDeg - fromDeg + 180, 360) - 180;
}

/** The pose at `fraction` (0 to 1) of a movement that stays on the skin. */
export function interpolatePose(from, to, fraction) {
  const turnDeg = getRotationDifferenceDeg(from.rotationDeg, to.rotationDeg);
  return createPose({
    x: lerp(from.position.x, to.position.x, fraction),
    y: lerp(from.position.y, to.position.y, fraction),
    rotationDeg: to.rotationDeg - (1 - fraction) * turnDeg,
    tiltDeg: lerp(from.tiltDeg, to.tiltDeg, fraction),
    rockDeg: lerp(from.rockDeg, to.rockDeg, fraction),
  });
}
