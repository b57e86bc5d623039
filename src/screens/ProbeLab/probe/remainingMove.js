import { MM_PER_CM } from '../../../calculation/units';
import { getPoseError } from '../../../simulator/probe/matchScore';
import { selectMatchScore, selectTarget } from '../session/labSelectors';

const ANGLE_STEP_DEG = 5;

const countSteps = (value, step) =>
  Math.max(Math.round(Math.abs(value) / step), 1);

/** Roughly how far the hinted slide or rotation has to go, while a meter at 0% shows no progress; otherwise null. */
export function selectRemainingMoveText(state) {
  if (!state.hint || selectMatchScore(state) > 0) {
    return null;
  }
  const error = getPoseError(state.pose, selectTarget(state).pose);
  switch (state.hint.action) {
    case 'slide':
      return `${countSteps(error.distanceMm, MM_PER_CM)} cm`;
    case 'rotate':
      return `${
        ANGLE_STEP_DEG * countSteps(error.rotationDeg, ANGLE_STEP_DEG)
      }°`;
    default:
      return null;
  }
}
