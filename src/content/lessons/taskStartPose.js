import { offsetPose, START_POSE } from '../../simulator/probe/pose';
import { getViewTarget } from '../views';

/** The target of `start.viewId`, or the lab's start pose if there is none, plus `start.poseOffset`. */
export function getTaskStartPose({ viewId, poseOffset = {} }, caseId) {
  const pose = viewId ? getViewTarget(viewId, caseId).pose : START_POSE;
  return offsetPose(pose, poseOffset);
}
