// Chooses one instruction at a time. Every threshold has a different value for
// starting and for keeping an instruction, so a hint does not flicker.
import { MathUtils } from 'three';
import {
  describeRock,
  describeRotation,
  describeSlide,
  describeTilt,
  getBearingDeg,
  roundBearingDeg,
} from './hintWording';
import {
  getLostPoints,
  getMatchScore,
  getPoseError,
  MATCHED_SCORE,
} from './matchScore';
import { getRotationDifferenceDeg } from './pose';

const HOLD_START_SCORE = MATCHED_SCORE + 2;
const ROCK_START_DEG = 8;
const ROCK_END_DEG = 2;

// Beyond these errors the order is fixed: find the window, then the marker.
const WINDOW_RADIUS_MM = 15;
const COARSE_ROTATION_DEG = 20;

// An action is kept until it costs less than this share of the costliest one.
// That cost is capped, so that one large error does not interrupt another action.
const KEEP_ACTION_RATIO = 0.25;
const MAX_COST_POINTS = 20;

// A finger cannot correct a smaller error.
const SLIDE_RESOLUTION_MM = 1;

const KEEP_BEARING_DEG = 35;
// Near a half turn either direction is as short, so the previous one is kept.
const KEEP_TURN_DEG = 165;

const HOLD_HINT = {
  action: 'hold',
  text: 'Hold it there',
  sign: 0,
  slideDirection: null,
};

function getActionCosts(error, { toleranceMm, toleranceDeg }) {
  // The step buttons move by 1°, so half a degree cannot be corrected.
  const getAngleCost = errorDeg =>
    getLostPoints(Math.ceil(Math.abs(errorDeg) - 0.5), toleranceDeg);
  const slideMm = error.distanceMm > SLIDE_RESOLUTION_MM ? error.distanceMm : 0;
  return {
    slide: getLostPoints(slideMm, toleranceMm),
    rotate: getAngleCost(error.rotationDeg),
    tilt: getAngleCost(error.tiltDeg),
  };
}

function chooseCorrection(error, target, previousAction) {
  if (
    previousAction !== 'slide' &&
    Math.abs(error.rotationDeg) > COARSE_ROTATION_DEG
  ) {
    return 'rotate';
  }
  const costs = getActionCosts(error, target);
  const highestCost = Math.max(costs.slide, costs.rotate, costs.tilt);
  if (
    costs[previousAction] >
    KEEP_ACTION_RATIO * Math.min(highestCost, MAX_COST_POINTS)
  ) {
    return previousAction;
  }
  return Object.keys(costs).find(action => costs[action] === highestCost);
}

function chooseAction(pose, target, error, previousAction) {
  if (error.distanceMm > WINDOW_RADIUS_MM) {
    return 'slide';
  }
  const rockLimitDeg =
    previousAction === 'rock' ? ROCK_END_DEG : ROCK_START_DEG;
  if (Math.abs(pose.rockDeg) > rockLimitDeg) {
    return 'rock';
  }
  const holdScore =
    previousAction === 'hold' ? MATCHED_SCORE : HOLD_START_SCORE;
  if (getMatchScore(pose, target) >= holdScore) {
    return 'hold';
  }
  return chooseCorrection(error, target, previousAction);
}

function chooseSlideBearingDeg(position, targetPosition, previousHint) {
  const bearingDeg = getBearingDeg({
    x: targetPosition.x - position.x,
    y: targetPosition.y - position.y,
  });
  if (previousHint?.action === 'slide') {
    const previousDeg = getBearingDeg(previousHint.slideDirection);
    if (
      Math.abs(getRotationDifferenceDeg(previousDeg, bearingDeg)) <
      KEEP_BEARING_DEG
    ) {
      return previousDeg;
    }
  }
  return roundBearingDeg(bearingDeg);
}

function createSlideHint({ position }, target, previousHint) {
  const bearingDeg = chooseSlideBearingDeg(
    position,
    target.pose.position,
    previousHint,
  );
  const bearingRad = MathUtils.degToRad(bearingDeg);
  return {
    action: 'slide',
    text: describeSlide(bearingDeg, position),
    sign: 0,
    slideDirection: { x: Math.sin(bearingRad), y: Math.cos(bearingRad) },
  };
}

function createAngleHint(action, signedErrorDeg, describe) {
  const sign = Math.sign(signedErrorDeg);
  return {
    action,
    text: describe(sign),
    sign,
    slideDirection: null,
  };
}

function createHint(pose, target, previousHint) {
  const error = getPoseError(pose, target.pose);
  const action = chooseAction(pose, target, error, previousHint?.action);
  switch (action) {
    case 'slide':
      return createSlideHint(pose, target, previousHint);
    case 'rotate':
      return previousHint?.action === action &&
        Math.abs(error.rotationDeg) > KEEP_TURN_DEG
        ? previousHint
        : createAngleHint(action, error.rotationDeg, describeRotation);
    case 'tilt':
      return createAngleHint(action, error.tiltDeg, sign =>
        describeTilt(sign, target),
      );
    case 'rock':
      return createAngleHint(action, -pose.rockDeg, describeRock);
    default:
      return HOLD_HINT;
  }
}

/**
 * The next instruction for reaching `target` from `pose`. Returns
 * `previousHint` itself while the instruction is unchanged.
 */
export function getHint(pose, target, previousHint = null) {
  const hint = createHint(pose, target, previousHint);
  const isUnchanged =
    hint.text === previousHint?.text && hint.sign === previousHint.sign;
  return isUnchanged ? previousHint : hint;
}
