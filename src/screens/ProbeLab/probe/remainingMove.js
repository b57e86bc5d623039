import { MM_PER_CM } from '../../../calculation/units';
import { getPoseError } from '../../../simulator/probe/matchScore';
import { selectMatchScore, selectTarget } from '../session/labSelectors';

const ANGLE_STEP_DEG = 5;
/** An ordinary stroke overshoots a shorter slide. */
const FINE_SLIDE_MM = 5;

const countSteps = (value, step) =>
  Math.max(Math.round(Math.abs(value) / step), 1);

/**
 * The rounded distance or angle that the hinted move still needs, or null. It is given only where the score is not enough:
 * at 0%, which shows no progress, and for a fine slide.
 */
export function selectRemainingMoveText(state) {
  const action = state.hint?.action;
  const { distanceMm, rotationDeg } = getPoseError(
    state.pose,
    selectTarget(state).pose,
  );
  if (action === 'slide' && distanceMm < FINE_SLIDE_MM) {
    return `${countSteps(distanceMm, 1)} mm`;
  }
  if (selectMatchScore(state) > 0) {
    return null;
  }
  if (action === 'slide') {
    return `${countSteps(distanceMm, MM_PER_CM)} cm`;
  }
  return action === 'rotate'
    ? `${ANGLE_STEP_DEG * countSteps(rotationDeg, ANGLE_STEP_DEG)}°`
    : null;
}
