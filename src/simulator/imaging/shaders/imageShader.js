import { formatScalar, formatVector } from '../compiler/formatGlsl';
import { COMMON_GLSL } from './commonGlsl';
import { SCAN_GLSL } from './scanGlsl';

// Side lobes spread echoes along the arc, and multiple scattering adds a tail. These are
// read after the lateral convolution; before it, sparse taps draw copies of bright boundaries.
const HAZE_TAPS = [
  { polarOffset: [-0.027, 0], powerFraction: 0.009 },
  { polarOffset: [0.027, 0], powerFraction: 0.009 },
  { polarOffset: [0, -0.011], powerFraction: 0.008 },
];

const compileHazeTap = ({ polarOffset, powerFraction }) =>
  `${formatScalar(powerFraction)} * readPower(${formatVector(polarOffset, 2)})`;

/** Edge-preserving axial smoothing, haze and the grey map. Output: grey in the red channel. */
export const IMAGE_SHADER = /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}
uniform sampler2D uEnvelope;
uniform float uGain;
out vec4 outColor;

const float DYNAMIC_RANGE_DB = 49., DEFAULT_GAIN_DB = 5., EDGE_CONTRAST_DB = 16., SMOOTHING_FRACTION = .2;

vec4 readEnvelope(vec2 pixelOffset) {
  return texelFetch(uEnvelope, ivec2(clamp(gl_FragCoord.xy + pixelOffset, vec2(0.), uImageSize - 1.)), 0);
}
float readPower(vec2 polarOffset) {
  return computeSquare(2. * readEnvelope(polarOffset * uImageSize * vec2(uBeamSpan / SECTOR_ANGLE, 1.)).g);
}

void main() {
  vec4 envelope = readEnvelope(vec2(0.));
  float center = decodeLevel(envelope.r);
  vec2 neighbours = vec2(decodeLevel(readEnvelope(vec2(0., -1.)).r), decodeLevel(readEnvelope(vec2(0., 1.)).r));
  vec2 contrast = (neighbours - center) / EDGE_CONTRAST_DB, weights = 1. / (1. + contrast * contrast);
  float smoothed = mix(center, dot(weights, neighbours) / (weights.x + weights.y), SMOOTHING_FRACTION);

  // The local speckle modulates the haze, so that it is not smooth.
  float hazePower = (${HAZE_TAPS.map(compileHazeTap).join(
    ' + ',
  )}) * 2.5 * envelope.b;
  float levelDb = 3.0103 * log2(convertToAmplitude(2. * smoothed) + hazePower) + DEFAULT_GAIN_DB + uGain;
  float level = clamp(1. + levelDb / DYNAMIC_RANGE_DB, 0., 1.);
  outColor = vec4(level * level * (1.6 - .6 * level), 0., 0., 1.);
}`;
