/** Every time-varying value enters the shaders here. Call `loadMotionState` first in `main`. */
export const MOTION_STATE_GLSL = /* glsl */ `
uniform vec4 uWallState, uValveState;
// In a sweep, each column has its own time, and reads its state from uSweepStates.
uniform bool uIsSweep;
uniform sampler2D uSweepStates;

float contraction, atrialFilling, inspiration, sniff;
float mitralOpening, tricuspidOpening, aorticOpening, pulmonaryOpening;

void loadMotionState(float column) {
  vec4 walls = uWallState, valves = uValveState;
  if (uIsSweep) {
    walls = textureLod(uSweepStates, vec2(column, .25), 0.);
    valves = textureLod(uSweepStates, vec2(column, .75), 0.);
  }
  contraction = walls.x;
  atrialFilling = walls.y;
  inspiration = walls.z;
  sniff = walls.w;
  mitralOpening = valves.x;
  tricuspidOpening = valves.y;
  aorticOpening = valves.z;
  pulmonaryOpening = valves.w;
}

// Caudal displacements in mm.
float getDiaphragmDescent() { return 5. * inspiration + 3. * sniff; }
float getHeartDescent() { return .3 * getDiaphragmDescent(); }
`;
