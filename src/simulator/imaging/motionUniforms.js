// The uniforms of MOTION_STATE_GLSL.
import { Vector4 } from 'three';
import { createUniforms } from './passes';

export const createMotionUniforms = () =>
  createUniforms({
    uWallState: new Vector4(0, 0, 0, 0),
    uValveState: new Vector4(0, 0, 0, 0),
    uIsSweep: false,
    uSweepStates: null,
  });

export function writeMotionUniforms(uniforms, motion) {
  uniforms.uWallState.value.set(
    motion.contraction,
    motion.atrialFilling,
    motion.inspiration,
    motion.sniff,
  );
  uniforms.uValveState.value.set(
    motion.mitralOpening,
    motion.tricuspidOpening,
    motion.aorticOpening,
    motion.pulmonaryOpening,
  );
}
