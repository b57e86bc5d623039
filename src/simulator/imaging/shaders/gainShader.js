import { MAXIMUM_LOSS_DB } from './attenuationShader';
import { COMMON_GLSL } from './commonGlsl';
import { MOTION_STATE_GLSL } from './motionStateGlsl';
import { SCAN_GLSL } from './scanGlsl';

/**
 * Output: (gain applied to tissue echoes, level of clutter, level of receiver noise, shadow).
 * Shadow runs from 0 in a clear path to 1; above 0.5 a structure cannot be made out.
 */
export const GAIN_SHADER = /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}${MOTION_STATE_GLSL}
uniform sampler2D uAttenuation;
uniform mediump sampler3D uNoise;
out vec4 outColor;

const float APERTURE_RAD = .034, TIME_GAIN_DB_PER_MM = .1, MAXIMUM_TIME_GAIN_DB = 16.;
const float NEAR_FIELD_CUT_DB = 11., STEERING_LOSS_DB = 9., ABERRATION_DB = 7., TISSUE_GAIN_DB = 3.1;
const float SHADOW_ONSET_DB = -12., FULL_SHADOW_DB = -24.;

vec4 readNoise(vec3 coordinate) { return textureLod(uNoise, coordinate, 0.) * 2. - 1.; }

// Reverberation from the chest wall, and from the pleura with its repeating A-lines.
float getClutterAmplitude(float range, float angle, float lungRange, float lungCoverage) {
  float variation = readNoise(vec3(.2 + angle * .29, (range - lungRange * lungCoverage) * .009, contraction * .06)).r;
  float aLine = exp(6. * (cos(6.2831853 * fract(range / lungRange)) - 1.)) * computeRamp(50., 40., lungRange);
  float pleuralRing = exp(-abs(range - lungRange) / 9.);
  return convertToAmplitude(-37. - .14 * range + 12. * variation - 16. * angle * angle)
    + lungCoverage * convertToAmplitude(-33. - .36 * (range - lungRange) - .1 * lungRange + 12. * pleuralRing + 10. * aLine + 10. * variation);
}

void main() {
  vec2 polar = convertFromGridPixel(gl_FragCoord.xy, uFieldSize);
  loadMotionState(polar.x);
  float range = polar.y * uDepth, angle = getBeamAngle(polar);

  // Averaging across the aperture gives shadows a penumbra.
  float tapSpacing = uIsSweep ? 0. : APERTURE_RAD / SECTOR_ANGLE;
  float transmission = 0., lungCoverage = 0., lungRange = 0.;
  for (int tap = -1; tap <= 1; tap++) {
    vec3 path = textureLod(uAttenuation, convertToGridUv(polar + vec2(float(tap) * tapSpacing, 0.), uAttenuationSize), 0.).rgb;
    transmission += convertToAmplitude(-${MAXIMUM_LOSS_DB}. * path.r) / 3.;
    lungCoverage += path.b / 3.;
    lungRange += path.b / 3. * path.g * uDepth;
  }
  lungRange = max(lungRange / max(lungCoverage, .01), 1.);

  float compensated = convertToDecibels(transmission) + min(TIME_GAIN_DB_PER_MM * range, MAXIMUM_TIME_GAIN_DB);
  // Sensitivity falls with the steering angle, and varies with the chest wall under the probe.
  float aberration = .5 * readNoise(vec3(.11 + angle * .16, .3, .6) + uProbeOrigin * .002).g;
  float gain = compensated + TISSUE_GAIN_DB - NEAR_FIELD_CUT_DB * computeRamp(48., 2., range)
    - STEERING_LOSS_DB * angle * angle + ABERRATION_DB * aberration;
  outColor = vec4(
    encodeGain(gain),
    encodeLevel(convertToDecibels(getClutterAmplitude(range, angle, lungRange, lungCoverage))),
    encodeLevel(-61. + .05 * range),
    computeRamp(SHADOW_ONSET_DB, FULL_SHADOW_DB, compensated));
}`;
