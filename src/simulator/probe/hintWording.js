// The text of each hint, in the patient's directions.
import { MathUtils } from 'three';
import { getRotationDifferenceDeg } from './pose';
import { getProbeFrame } from './probeFrame';

// Clockwise from the head, as the operator sees the chest.
const DIRECTION_NAMES = [
  'the head',
  'the left shoulder',
  'the patient’s left',
  'the left hip',
  'the feet',
  'the right hip',
  'the patient’s right',
  'the right shoulder',
];
const DIRECTION_STEP_DEG = 360 / DIRECTION_NAMES.length;

// Above this y the shoulders lie beside the probe, not diagonally above it.
const SHOULDER_LEVEL_MM = 130;
const SLIDE_TEXTS_AT_SHOULDER_LEVEL = {
  'the left shoulder': 'Slide up and to the patient’s left',
  'the right shoulder': 'Slide up and to the patient’s right',
};

// In these windows the probe lies below the heart and looks up at it.
const INFERIOR_WINDOW_IDS = ['apical', 'subcostal'];

/** The clock angle of a body vector: 0 is cranial and 90 is patient left. */
export function getBearingDeg({ x, y }) {
  return MathUtils.euclideanModulo(MathUtils.radToDeg(Math.atan2(x, y)), 360);
}

/** Rounds `bearingDeg` to the nearest direction that has a name. */
export function roundBearingDeg(bearingDeg) {
  return (
    (Math.round(bearingDeg / DIRECTION_STEP_DEG) * DIRECTION_STEP_DEG) % 360
  );
}

function getDirectionName(bearingDeg) {
  return DIRECTION_NAMES[roundBearingDeg(bearingDeg) / DIRECTION_STEP_DEG];
}

export function describeSlide(bearingDeg, position) {
  const name = getDirectionName(bearingDeg);
  const shoulderLevelText =
    position.y > SHOULDER_LEVEL_MM && SLIDE_TEXTS_AT_SHOULDER_LEVEL[name];
  return shoulderLevelText || `Slide towards ${name}`;
}

export function describeRotation(sign) {
  return sign > 0 ? 'Rotate clockwise' : 'Rotate anticlockwise';
}

function isMarkerSideways(rotationDeg) {
  const angleFromHeadDeg = Math.abs(getRotationDifferenceDeg(0, rotationDeg));
  return Math.abs(angleFromHeadDeg - 90) < 40;
}

/** Describes a tilt of `sign` with the probe at the target's rotation. */
export function describeTilt(sign, { pose, windowId }) {
  const swing = getProbeFrame(pose).elevation.multiplyScalar(sign);
  if (
    INFERIOR_WINDOW_IDS.includes(windowId) &&
    isMarkerSideways(pose.rotationDeg)
  ) {
    return swing.y > 0
      ? 'Lower the tail to aim anteriorly'
      : 'Raise the tail to aim posteriorly';
  }
  if (windowId === 'apical') {
    return swing.x > 0 ? 'Tilt to aim laterally' : 'Tilt to aim medially';
  }
  return `Tilt to aim towards ${getDirectionName(getBearingDeg(swing))}`;
}

export function describeRock(sign) {
  return sign > 0
    ? 'Off centre: rock towards the marker'
    : 'Off centre: rock away from the marker';
}
