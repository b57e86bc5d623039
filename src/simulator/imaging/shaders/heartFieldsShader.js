import { compileHeartTable } from '../compiler/compileAnatomy';
import { compileRegions } from '../compiler/compileRegions';
import { HEART_TEXTURES } from '../fields';
import { COMMON_GLSL } from './commonGlsl';
import { compileFieldValues, compileFieldWrites } from './fieldAccess';
import { compileMotion } from './motionGlsl';
import { PRIMITIVES_GLSL } from './primitivesGlsl';
import { SCAN_GLSL } from './scanGlsl';

export const createHeartFieldsShader = anatomy => /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}${PRIMITIVES_GLSL}${compileMotion(anatomy)}
layout(location = 0) out vec4 outFields[${HEART_TEXTURES.length}];

// Squared cosine of the angle between the beam and the fibres, whose helix angle varies through the wall.
float getFibreAlignment(vec3 p, vec3 heartBeam, float wallDepth) {
  vec2 radial = p.xy - LV_CENTER.xy;
  vec3 fibre = vec3(vec2(-radial.y, radial.x) / max(length(radial), 1e-3), clamp(.9 - .2 * wallDepth, -.7, .7));
  return computeSquare(dot(heartBeam, fibre)) / max(dot(fibre, fibre), 1e-3);
}

void main() {
  vec2 polar = convertFromGridPixel(gl_FragCoord.xy, uFieldSize);
  loadMotionState(polar.x);
  vec3 bodyPoint = getBodyPoint(polar), p;
  ${compileHeartTable(anatomy)}
  float fibreAlignment = getFibreAlignment(p, getBeamDirection(polar) * HEART_ROTATION, lvBody);
  ${compileRegions(anatomy.heartRegions)}
  ${compileFieldValues(HEART_TEXTURES)}
  ${compileFieldWrites(HEART_TEXTURES)}
}`;
