import { getViewTarget } from '../../../src/content/views';
import { createLabSession } from '../../../src/screens/ProbeLab/session/createLabSession';

/** A session whose probe is on the target of `viewId`. */
export function createSessionAtView(viewId, overrides = {}) {
  const { pose, depthMm } = getViewTarget(viewId, overrides.caseId);
  return createLabSession({ viewId, pose, depthMm, ...overrides });
}
