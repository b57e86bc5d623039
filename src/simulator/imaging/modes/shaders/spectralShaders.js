import { formatScalar } from '../../compiler/formatGlsl';
import { COMMON_GLSL } from '../../shaders/commonGlsl';
import {
  FIELD_SAMPLERS_GLSL,
  compileFieldReads,
} from '../../shaders/fieldAccess';
import { compileMotion } from '../../shaders/motionGlsl';
import { PRIMITIVES_GLSL } from '../../shaders/primitivesGlsl';
import { SCAN_GLSL } from '../../shaders/scanGlsl';
import { STRIP_ROW_COUNT } from '../createSweep';
import { SIGNAL_ROWS } from '../signalTable';
import { compileFlow } from './flowGlsl';
import { SIGNAL_GLSL } from './signalGlsl';
import { STRIP_WRITE_GLSL } from './stripShaders';

/**
 * Samples the cursor's line: x is the sweep's column, and y runs over the sampled range.
 * Output: (velocity towards the probe in two bytes, square root of power, turbulence).
 */
export const createLineSampleShader = caseFlow => /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}${FIELD_SAMPLERS_GLSL}${SIGNAL_GLSL}${compileMotion(
  caseFlow.anatomy,
)}${compileFlow(caseFlow)}
uniform vec2 uSampledRange;
uniform int uSampleCount;
uniform float uBeamRadius;
uniform bool uIsPulsed, uIsTissueMode;
out vec4 outColor;

// A jet that fills little of the beam is faint, but never too faint to trace.
const float THIN_JET_POWER = .4;
const float DEEP_FLOW_POWER = .12, FADE_START_MM = 115., FADE_END_MM = 150.;
// Slow flow fades sooner, and to nothing, so the pulmonary veins do not show through a closed mitral valve.
const float SLOW_FLOW_MPS = .4, FAST_FLOW_MPS = .7, SLOW_FADE_END_MM = 135.;
const float TISSUE_REACH_MM = 5.5;
const float CONTRACTION_STEP = .05, METRES_PER_MM = .001;

// The anatomy's own motion: displacement per unit of contraction, times the rate of contraction.
vec3 getTissueVelocity(vec2 polar, int column) {
  ${compileFieldReads(['pericardium'])}
  vec3 restPoint = getRestPoint(getBodyPoint(polar)), displacement = vec3(0.);
  float currentContraction = contraction;
  for (float side = -.5; side < 1.; side++) {
    contraction = currentContraction + side * CONTRACTION_STEP;
    displacement += 2. * side * getMovedPoint(restPoint);
  }
  float rate = readSignal(column, ${SIGNAL_ROWS.contractionRate});
  return displacement * (computeRamp(8., 2., pericardium) * rate * METRES_PER_MM / CONTRACTION_STEP);
}

void main() {
  int column = int(gl_FragCoord.x);
  float range = mix(uSampledRange.x, uSampledRange.y, gl_FragCoord.y / float(uSampleCount));
  vec2 polar = vec2(gl_FragCoord.x / uImageSize.x, range / uDepth);
  loadMotionState(polar.x);
  Flow flow = sampleFlow(polar, column, uBeamRadius, vec3(0.), 1.);
  bool isBlood = !uIsTissueMode && flow.bloodDistance < .5;
  float bloodPower = mix(THIN_JET_POWER, 1., flow.filling);
  // Without a gate there is no time-gain compensation, so the deepest flow is faint.
  if (!uIsPulsed) {
    bloodPower *= mix(1., DEEP_FLOW_POWER, computeRamp(FADE_START_MM, FADE_END_MM, range));
    bloodPower *= 1. - computeRamp(FAST_FLOW_MPS, SLOW_FLOW_MPS, length(flow.velocity)) * computeRamp(FADE_START_MM, SLOW_FADE_END_MM, range);
  }
  // Tissue echoes are so strong that the edge of the beam picks up a wall nearby.
  float tissuePower = computeRamp(-TISSUE_REACH_MM, 0., flow.bloodDistance);
  vec3 velocity = flow.velocity;
  if (!isBlood) velocity = getTissueVelocity(polar, column);
  float power = (isBlood ? bloodPower : tissuePower) * flow.transmission * flow.transmission;
  outColor = vec4(encodeSignal(-dot(velocity, getBeamDirection(polar))), sqrt(power), isBlood ? flow.turbulence : 0.);
}`;

/** Sums the line's samples into a spectrum. The outer edge of the envelope is the true velocity. */
export const SPECTRUM_SHADER = /* glsl */ `
${COMMON_GLSL}${PRIMITIVES_GLSL}${STRIP_WRITE_GLSL}
uniform sampler2D uLineSamples;
uniform int uSampleCount;
uniform vec2 uVelocityRange;
uniform bool uIsPulsed;
uniform float uWallFilter, uLaminarFill, uBandFraction, uClickPower, uGain;

const float ROW_COUNT = ${formatScalar(STRIP_ROW_COUNT)};
const float DYNAMIC_RANGE_DB = 28., PEAK_LEVEL_DB = 1.5, NOISE_POWER = .0032;
const float EDGE_SPAN_FRACTION = .0065, TURBULENT_FILL = .6, CLICK_REACH_MPS = .5;
// A continuous beam adds up everything on its line; this many samples give full brightness.
const float CONTINUOUS_SAMPLE_COUNT = 9.;
// Slow eddies and wall motion leave a ragged band on each side of the wall filter.
const float CLUTTER_POWER = .9, QUIET_CLUTTER_FRACTION = .12, CLUTTER_WIDTH_FILTERS = .9;
const vec2 SPECKLE_CELL = vec2(1., 6.);

// Power at a velocity that is deficit short of a sample's speed. Laminar flow leaves a clear window.
float getDensity(float deficit, float speed, float turbulence, float edgeWidth) {
  float bandWidth = uBandFraction * speed + 2. * edgeWidth;
  float band = computeRamp(2.2 * bandWidth, .4 * bandWidth, deficit);
  // Fewer cells move at the highest speeds, so a filled spectrum fades towards its edge.
  float fill = mix(uLaminarFill, TURBULENT_FILL, turbulence) * (.35 + 1.3 * deficit / (speed + 2. * edgeWidth));
  float edges = computeRamp(-2. * edgeWidth, (uIsPulsed ? 3. : 2.) * edgeWidth, deficit) * computeRamp(speed + 2. * edgeWidth, speed, deficit);
  return edges * edges * mix(fill, 1., band * float(uIsPulsed) * (1. - turbulence));
}

void main() {
  int column = getSweepColumn();
  float span = uVelocityRange.y - uVelocityRange.x, edgeWidth = EDGE_SPAN_FRACTION * span;
  float velocity = uVelocityRange.y - span * gl_FragCoord.y / ROW_COUNT, time = getSpeckleColumn(column);
  vec4 speckle = sampleNoise(vec3(vec2(time, gl_FragCoord.y) / SPECKLE_CELL, .5));
  vec4 flutter = sampleNoise(vec3(.3 * time, velocity > 0. ? 7. : 19., 3.));

  float power = 0., echoPower = 0.;
  for (int index = 0; index < uSampleCount; index++) {
    vec4 lineSample = texelFetch(uLineSamples, ivec2(column, index), 0);
    float sampleVelocity = decodeSignal(lineSample.rg), samplePower = lineSample.b * lineSample.b;
    float deficit = (sampleVelocity < 0. ? -1. : 1.) * (sampleVelocity - velocity) + edgeWidth * (speckle.z + flutter.y);
    // Pulses cannot tell apart velocities that differ by the whole span: this is aliasing.
    if (uIsPulsed) deficit = mod(deficit + 2. * edgeWidth, span) - 2. * edgeWidth;
    power += samplePower * getDensity(deficit, abs(sampleVelocity), lineSample.a, edgeWidth);
    echoPower += samplePower * mix(QUIET_CLUTTER_FRACTION, 1., min(2. * abs(sampleVelocity), 1.)) / float(uSampleCount);
  }
  power /= uIsPulsed ? float(uSampleCount) : CONTINUOUS_SAMPLE_COUNT;
  power += uClickPower * readSignal(column, ${
    SIGNAL_ROWS.valveClick
  }) * exp(-computeSquare(velocity / CLICK_REACH_MPS));
  if (uWallFilter > 0.) {
    float clutterWidth = CLUTTER_WIDTH_FILTERS * uWallFilter * (1. + .55 * flutter.x);
    power += CLUTTER_POWER * echoPower * exp(-computeSquare(velocity / clutterWidth));
    power *= computeSquare(computeRamp(.35 * uWallFilter, uWallFilter, abs(velocity)));
  }

  float levelDb = .5 * convertToDecibels(power + NOISE_POWER) + 5.5 * speckle.x + 2. * speckle.y + 2. * flutter.z;
  float level = clamp(1. + (levelDb + uGain - PEAK_LEVEL_DB) / DYNAMIC_RANGE_DB, 0., 1.);
  writeStripTexel(column, level * (.35 + .65 * level));
}`;
