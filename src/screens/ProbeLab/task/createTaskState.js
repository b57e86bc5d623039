import { getTaskStartPose } from '../../../content/lessons/taskStartPose';
import { getViewTarget } from '../../../content/views';
import { offsetPose } from '../../../simulator/probe/pose';

/** The session fields that start a task for `targetViewId`. `extraOffset` moves the start pose. Rock stays at 0. */
export function createTaskState(
  { targetViewId, start, caseId },
  extraOffset = {},
) {
  const pose = {
    ...offsetPose(getTaskStartPose(start, caseId), extraOffset),
    rockDeg: 0,
  };
  return {
    viewId: targetViewId,
    caseId,
    pose,
    startPose: pose,
    depthMm: start.depthMm ?? getViewTarget(targetViewId, caseId).depthMm,
    gainDb: start.gainDb ?? 0,
  };
}
