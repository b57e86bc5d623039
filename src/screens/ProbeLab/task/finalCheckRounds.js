import { getViewTarget } from '../../../content/views';
import { getHint } from '../../../simulator/probe/hints';
import {
  getMatchScore,
  getPoseError,
} from '../../../simulator/probe/matchScore';
import {
  selectIsMatched,
  selectMatchScore,
  selectTarget,
} from '../session/labSelectors';
import { createTaskState } from './createTaskState';

/** The largest random change to each part of a round's start pose, in mm and degrees. */
const START_VARIATION = { x: 10, y: 10, rotationDeg: 20, tiltDeg: 8 };
/** The debrief omits smaller errors. */
const NOTABLE_DISTANCE_MM = 3;
const NOTABLE_ANGLE_DEG = 3;

/** The session fields for a round, from a start pose that varies and is never already a pass. */
export function createRoundState(step, round, getRandom = Math.random) {
  const task = { ...round, caseId: step.caseId };
  const offset = Object.fromEntries(
    Object.entries(START_VARIATION).map(([key, limit]) => [
      key,
      (2 * getRandom() - 1) * limit,
    ]),
  );
  const variedState = createTaskState(task, offset);
  const target = getViewTarget(round.targetViewId, step.caseId);
  return getMatchScore(variedState.pose, target) < step.requiredMatch
    ? variedState
    : createTaskState(task);
}

function describeErrors({ distanceMm, rotationDeg, tiltDeg }) {
  const formatAngle = angleDeg => `${Math.round(Math.abs(angleDeg))}°`;
  // `rotationDeg` is the clockwise turn that is still needed.
  const turnDirection = rotationDeg > 0 ? 'anticlockwise' : 'clockwise';
  return [
    distanceMm >= NOTABLE_DISTANCE_MM &&
      `${Math.round(distanceMm)} mm from the window`,
    Math.abs(rotationDeg) >= NOTABLE_ANGLE_DEG &&
      `marker ${formatAngle(rotationDeg)} too far ${turnDirection}`,
    Math.abs(tiltDeg) >= NOTABLE_ANGLE_DEG &&
      `tilt ${formatAngle(tiltDeg)} out`,
  ].filter(Boolean);
}

/** Grades the pose in `state` for the debrief. */
export function gradeRound(state, durationSeconds) {
  const target = selectTarget(state);
  const isPassed = selectIsMatched(state);
  return {
    viewId: state.viewId,
    score: selectMatchScore(state),
    isPassed,
    durationSeconds,
    errors: describeErrors(getPoseError(state.pose, target.pose)),
    advice: isPassed ? null : getHint(state.pose, target).text,
  };
}

/** 75 becomes "1:15". */
export function formatDuration(durationSeconds) {
  const wholeSeconds = Math.round(durationSeconds);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${seconds}`;
}
