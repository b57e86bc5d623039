import { COMMON_GLSL } from './commonGlsl';
import { FIELD_SAMPLERS_GLSL, compileFieldReads } from './fieldAccess';
import { SCAN_GLSL } from './scanGlsl';

export const MAXIMUM_LOSS_DB = 64;

/** Integrates along each line. Output: (two-way loss / MAXIMUM_LOSS_DB, range of the pleura / depth, lung coverage). */
export const ATTENUATION_SHADER = /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}${FIELD_SAMPLERS_GLSL}
out vec4 outColor;

// Stopping short keeps a boundary from shadowing its own echo.
const float SELF_SHADOW_MARGIN_MM = 1.6;

void main() {
  vec2 target = convertFromGridPixel(gl_FragCoord.xy, uAttenuationSize);
  // Each bilinear fetch averages two rows.
  float fullStep = 2. / (uFieldSize.y - 1.), end = target.y - SELF_SHADOW_MARGIN_MM / uDepth;
  float loss = 0., lungRange = 0., lungCoverage = 0.;
  for (float start = 0.; start < end; start += fullStep) {
    float stepLength = min(end - start, fullStep);
    vec2 polar = vec2(target.x, start + .5 * stepLength);
    ${compileFieldReads(['lung', 'attenuation'])}
    // Lung behind another shadow does not reverberate.
    float visibility = clamp((36. - loss) / 12., 0., 1.);
    lungCoverage = max(lungCoverage, clamp(.5 - lung / (fullStep * uDepth), 0., 1.) * visibility);
    lungRange += (1. - lungCoverage) * stepLength;
    loss += attenuation * .1 * uDepth * stepLength;
  }
  outColor = vec4(loss / ${MAXIMUM_LOSS_DB}., lungRange, lungCoverage, 1.);
}`;
