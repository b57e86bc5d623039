import {
  compileBodyTables,
  compileHeartTable,
} from '../../../src/simulator/imaging/compiler/compileAnatomy';
import { compileTable } from '../../../src/simulator/imaging/compiler/compileExpression';
import { compileThinStructure } from '../../../src/simulator/imaging/compiler/compileThinStructure';
import { COMMON_GLSL } from '../../../src/simulator/imaging/shaders/commonGlsl';
import { LEAFLET_GLSL } from '../../../src/simulator/imaging/shaders/leafletGlsl';
import { compileMotion } from '../../../src/simulator/imaging/shaders/motionGlsl';
import { PRIMITIVES_GLSL } from '../../../src/simulator/imaging/shaders/primitivesGlsl';

export const TEXTURE_WIDTH = 1024;
/** Values are 24-bit fixed point: the integer part plus VALUE_OFFSET, then 1/256ths. */
export const VALUE_OFFSET = 32768;

/** Evaluates `expressions[uExpressionIndex]` at the points of a lattice, one point a pixel. */
export function createSamplingShader({
  anatomy,
  expressions,
  table = {},
  isMirrored,
}) {
  const thinStructures = Object.entries(anatomy.thinStructures).filter(
    ([name]) => expressions.some(expression => expression.includes(name)),
  );
  return /* glsl */ `
${COMMON_GLSL}${PRIMITIVES_GLSL}${LEAFLET_GLSL}${compileMotion(anatomy)}
${thinStructures
  .map(([name, structure]) => compileThinStructure(`${name}At`, structure))
  .join('')}
uniform vec3 uOrigin;
uniform mat3 uSteps;
uniform ivec3 uSize;
uniform int uExpressionIndex;
out vec4 outColor;

void main() {
  loadMotionState(0.);
  int index = int(gl_FragCoord.y) * ${TEXTURE_WIDTH} + int(gl_FragCoord.x);
  vec3 bodyPoint = uOrigin + uSteps * vec3(index % uSize.x, index / uSize.x % uSize.y, index / (uSize.x * uSize.y)), p;
  ${compileHeartTable(anatomy)}
  ${compileBodyTables(anatomy)}
  ${thinStructures
    .map(([name]) => `float ${name} = ${name}At(bodyPoint);`)
    .join('\n')}
  // The rounded fold keeps a mirrored table smooth across the midline.
  p = ${
    isMirrored
      ? 'vec3(length(vec2(bodyPoint.x, 4.)), bodyPoint.yz)'
      : 'bodyPoint'
  };
  ${compileTable(table)}
  float value = 0.;
  ${expressions
    .map(
      (expression, index) =>
        `if (uExpressionIndex == ${index}) value = ${expression};`,
    )
    .join('\n')}
  uint fixedPoint = uint(clamp((value + ${VALUE_OFFSET}.) * 256., 0., 16777215.));
  outColor = vec4(uvec4(fixedPoint >> 16, fixedPoint >> 8, fixedPoint, 255u) & 255u) / 255.;
}`;
}
