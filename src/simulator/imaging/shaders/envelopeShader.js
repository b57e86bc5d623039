import { COMMON_GLSL } from './commonGlsl';
import { SCAN_GLSL } from './scanGlsl';

const LINE_OFFSETS = [1, 2, 3];

const compileTapPair = lineOffset => /* glsl */ `
  weight *= ratio;
  ratio *= decay * decay;
  left = weight * readSignal(-${lineOffset});
  right = weight * readSignal(${lineOffset});
  signal += left + right;
  meanPower += dot(left, left) + dot(right, right);
  energy += 2. * weight * weight;`;

/** Convolves the signal with the lateral beam profile. Output: (level, amplitude / 2, speckle power / 2.5 times its local mean). */
export const ENVELOPE_SHADER = /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}
uniform sampler2D uSignal;
out vec4 outColor;

const float FAR_FIELD_SIGMA_RAD = .0135, NEAR_FIELD_SIGMA_MM = .45, MAXIMUM_SIGMA_RAD = .029;

// texelFetch is undefined outside the texture, hence the clamp.
vec4 readSignal(int lineOffset) {
  int line = clamp(int(gl_FragCoord.x) + lineOffset, 0, int(uImageSize.x) - 1);
  return decodeComplex(texelFetch(uSignal, ivec2(line, gl_FragCoord.y), 0));
}

void main() {
  vec2 polar = gl_FragCoord.xy / uImageSize;
  float sigmaRad = length(vec2(FAR_FIELD_SIGMA_RAD, NEAR_FIELD_SIGMA_MM / (polar.y * uDepth))) / cos(getBeamAngle(polar));
  float sigma = min(sigmaRad, MAXIMUM_SIGMA_RAD) / SECTOR_ANGLE * uImageSize.x;
  // The columns of a sweep are instants, which the beam does not blur.
  float decay = uBeamSpan > 0. ? exp(-.5 / (sigma * sigma)) : 0.;

  // Gaussian weights by recurrence: weight(n) = weight(n - 1) * decay^(2n - 1).
  float ratio = decay, weight = 1., energy = 1.;
  vec4 signal = readSignal(0);
  float meanPower = dot(signal, signal) + 1e-9;
  vec4 left, right;
  ${LINE_OFFSETS.map(compileTapPair).join('')}
  float power = dot(signal, signal), amplitude = sqrt(.5 * power / energy);
  outColor = vec4(encodeLevel(convertToDecibels(amplitude)), .5 * amplitude, power / meanPower / 2.5, 1.);
}`;
