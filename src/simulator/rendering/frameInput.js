import { getCaseCycle } from '../../content/cases';
import { getMotionState } from '../physiology/motionState';
import { createProbeFrame, updateProbeFrame } from '../probe/probeFrame';

/** What one frame shows: the argument of the imager's `renderImage`. */
export function createFrameInput() {
  return {
    pose: null,
    probeFrame: createProbeFrame(),
    motion: {},
    timeSeconds: 0,
    depthMm: 0,
    gainDb: 0,
  };
}

export function updateFrameInput(frame, state, liveTimeSeconds) {
  if (frame.pose !== state.pose) {
    frame.pose = state.pose;
    updateProbeFrame(frame.probeFrame, state.pose);
  }
  frame.timeSeconds = state.frozenTimeSeconds ?? liveTimeSeconds;
  frame.depthMm = state.depthMm;
  frame.gainDb = state.gainDb;
  getMotionState(
    getCaseCycle(state.caseId),
    frame.timeSeconds,
    state.sniffTimeSeconds,
    frame.motion,
  );
  return frame;
}
