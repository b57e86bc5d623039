import { formatScalar, formatVector } from '../../compiler/formatGlsl';
import { COMMON_GLSL } from '../../shaders/commonGlsl';
import { FIELD_SAMPLERS_GLSL } from '../../shaders/fieldAccess';
import { PRIMITIVES_GLSL } from '../../shaders/primitivesGlsl';
import { SCAN_GLSL } from '../../shaders/scanGlsl';
import { COLOUR_MAP_STOPS, VARIANCE_RGB } from '../colourMap';
import { compileFlow } from './flowGlsl';
import { SIGNAL_GLSL } from './signalGlsl';

const formatColour = rgb => formatVector(rgb.map(value => value / 255));

const compileStop = ({ position, rgb }, index) => {
  const start = COLOUR_MAP_STOPS[index].position;
  return `colour = mix(colour, ${formatColour(
    rgb,
  )}, clamp((position - ${formatScalar(start)}) / ${formatScalar(
    position - start,
  )}, 0., 1.));`;
};

const COLOUR_MAP_GLSL = /* glsl */ `
vec3 getMapColour(float position) {
  vec3 colour = ${formatColour(COLOUR_MAP_STOPS[0].rgb)};
  ${COLOUR_MAP_STOPS.slice(1).map(compileStop).join('\n  ')}
  return colour;
}
`;

// The polar position of the box's first corner (xy) and its size (zw).
const BOX_GLSL = 'uniform vec4 uBox;';

/** Estimates flow on the colour box's own grid. Output: (colour, confidence that there is flow). */
export const createColourFlowShader = caseFlow => /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}${PRIMITIVES_GLSL}${FIELD_SAMPLERS_GLSL}${SIGNAL_GLSL}${compileFlow(
  caseFlow,
)}${COLOUR_MAP_GLSL}${BOX_GLSL}
uniform vec2 uColourSize, uVelocityRange;
uniform float uColourSeed;
out vec4 outColor;

const float BEAM_RADIUS_MM = 1.3, WALL_FILTER_FRACTION = .17;
// Colour shows the mean velocity in the beam, whereas a spectrum's edge shows the peak.
const float MEAN_TO_PEAK_RATIO = .72;
// The estimator's noise is as wide as the beam and as long as the pulse; eddies are larger.
const vec2 SPECKLE_CELL = vec2(.028, 2.1);
const float EDDY_CELL_MM = 8., EDDY_OFFSET_MM = 3., EDDY_FRACTION = .22, ESTIMATOR_NOISE_FRACTION = .19, TURBULENCE_FRACTION = .45;

void main() {
  vec2 polar = uBox.xy + uBox.zw * gl_FragCoord.xy / uColourSize;
  vec4 speckle = sampleNoise(vec3(vec2(getBeamAngle(polar), polar.y * uDepth) / SPECKLE_CELL, 3.7 * uColourSeed));
  vec4 eddies = sampleNoise(getBodyPoint(polar) / EDDY_CELL_MM + .35 * uColourSeed);
  Flow flow = sampleFlow(polar, 0, BEAM_RADIUS_MM, EDDY_OFFSET_MM * (eddies.wzy + .6 * speckle.wxy), MEAN_TO_PEAK_RATIO);

  float span = uVelocityRange.y - uVelocityRange.x, nyquist = .5 * span, speed = length(flow.velocity);
  float velocity = -dot(flow.velocity, getBeamDirection(polar));
  velocity += EDDY_FRACTION * min(speed, 1.) * eddies.x + ESTIMATOR_NOISE_FRACTION * nyquist * speckle.x;
  float spread = flow.turbulence * TURBULENCE_FRACTION * speed;
  // The wall filter removes slow flow, and flow that crosses the beam.
  float strength = (abs(velocity) + .5 * spread) / (WALL_FILTER_FRACTION * nyquist) * (1. + .6 * speckle.z + .5 * eddies.y);
  velocity += min(spread, 1.6 * nyquist) * speckle.y;

  float aliased = mod(velocity - uVelocityRange.x, span) + uVelocityRange.x;
  vec3 colour = getMapColour(aliased / abs(aliased > 0. ? uVelocityRange.y : uVelocityRange.x));
  float variance = computeRamp(.25, 1., spread / nyquist) * computeRamp(-.3, .45, speckle.w + .6 * eddies.z);
  colour = mix(colour, ${formatColour(VARIANCE_RGB)}, .85 * variance);
  float echo = computeRamp(1., -1., flow.bloodDistance) * flow.transmission * (1. + .5 * speckle.z);
  outColor = vec4(colour, min(.5 * strength, echo));
}`;

/** Covers only the colour box; the fragment shader converts the interpolated image point back to polar. */
export const COLOUR_OVERLAY_VERTEX_SHADER = /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}${BOX_GLSL}
uniform vec2 uSectorApex, uSectorScale;
in vec3 position;
out vec2 vFanPoint;

void main() {
  vec2 polar = uBox.xy + uBox.zw * (.5 + .5 * position.xy);
  float angle = getBeamAngle(polar);
  vFanPoint = vec2(polar.x * polar.y, polar.y);
  gl_Position = vec4(uSectorApex + uSectorScale * polar.y * uDepth * vec2(sin(angle), cos(angle)), 0., 1.);
}`;

export const COLOUR_OVERLAY_FRAGMENT_SHADER = /* glsl */ `
${COMMON_GLSL}${BOX_GLSL}
uniform sampler2D uColourFlow, uImage;
in vec2 vFanPoint;
out vec4 outColor;

void main() {
  vec2 polar = vec2(vFanPoint.x / max(vFanPoint.y, 1e-4), vFanPoint.y);
  vec4 flow = textureLod(uColourFlow, (polar - uBox.xy) / uBox.zw, 0.);
  // Tissue priority: a bright echo, such as a leaflet, is not painted over.
  float priority = computeRamp(.6, .35, textureLod(uImage, polar, 0.).r);
  outColor = vec4(flow.rgb, computeRamp(.4, .6, flow.a) * priority);
}`;
