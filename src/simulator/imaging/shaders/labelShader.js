import { compileExpression } from '../compiler/compileExpression';
import { formatStructureIndex } from '../compiler/compileRegions';
import { BODY_TEXTURES, HEART_TEXTURES } from '../fields';
import { TISSUE_LAYERS } from '../tissueLayers';
import { COMMON_GLSL } from './commonGlsl';
import {
  FIELD_SAMPLERS_GLSL,
  compileFieldReads,
  getFieldNames,
} from './fieldAccess';
import { SCAN_GLSL } from './scanGlsl';

const compileLayer = ({ distance, label, labelField }) =>
  `if (${compileExpression(distance)} < 0.) structureIndex = ${
    labelField ?? formatStructureIndex(label)
  };`;

/** Names the tissue of the last image on a Cartesian grid. Output bytes: structure index, 1 if shadowed. */
export const LABEL_SHADER = /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}${FIELD_SAMPLERS_GLSL}
uniform sampler2D uGainMap, uThinStructures;
uniform vec2 uLabelSize;
out vec4 outColor;

void main() {
  vec2 imagePoint = (gl_FragCoord.xy - vec2(.5 * uLabelSize.x, 0.)) / uLabelSize.y;
  vec2 unclamped = vec2(atan(imagePoint.x, imagePoint.y) / SECTOR_ANGLE + .5, length(imagePoint));
  vec2 polar = clamp(unclamped, 0., 1.);
  ${compileFieldReads([
    ...getFieldNames([...HEART_TEXTURES, ...BODY_TEXTURES]),
    'heartBlood',
  ])}

  float structureIndex = 0.;
  ${TISSUE_LAYERS.filter(layer => layer.label ?? layer.labelField)
    .map(compileLayer)
    .join('\n')}
  float thinStructureIndex = 255. * textureLod(uThinStructures, polar, 0.).g;
  if (thinStructureIndex > .5 && heartBlood < 0. && muscleBands > 0.) structureIndex = thinStructureIndex;

  float isShadowed = step(.5, textureLod(uGainMap, fieldUv, 0.).a);
  outColor = polar == unclamped ? vec4(structureIndex / 255., isShadowed / 255., 0., 1.) : vec4(0., 0., 0., 1.);
}`;
