import { getCaseCycle } from '../../../src/content/cases';
import { getViewTarget } from '../../../src/content/views';
import { getMotionState } from '../../../src/simulator/physiology/motionState';
import { offsetPose } from '../../../src/simulator/probe/pose';
import { getProbeFrame } from '../../../src/simulator/probe/probeFrame';

/**
 * A harness request for a view's target plus `poseOffset`, at `phase`: one of
 * the cycle's named phases, or a number of beats. The breath is held out
 * unless `motion` overrides it.
 */
export function createFrameRequest({
  viewId,
  caseId = 'normal',
  poseOffset = {},
  phase = 'endDiastole',
  motion,
  ...settings
}) {
  const target = getViewTarget(viewId, caseId);
  const cycle = getCaseCycle(caseId);
  const timeSeconds = (cycle.namedPhases[phase] ?? phase) * cycle.periodSeconds;
  return {
    caseId,
    probeFrame: getProbeFrame(offsetPose(target.pose, poseOffset)),
    timeSeconds,
    motion: {
      ...getMotionState(cycle, timeSeconds),
      inspiration: 0,
      ...motion,
    },
    depthMm: target.depthMm,
    ...settings,
  };
}
