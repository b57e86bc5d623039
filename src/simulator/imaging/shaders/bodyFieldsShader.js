import { compileBodyTables } from '../compiler/compileAnatomy';
import { compileExpression, compileTable } from '../compiler/compileExpression';
import { compileRegions } from '../compiler/compileRegions';
import { BODY_INTERMEDIATES, BODY_TEXTURES, HEART_TEXTURES } from '../fields';
import { TISSUE_LAYERS } from '../tissueLayers';
import { COMMON_GLSL } from './commonGlsl';
import {
  FIELD_SAMPLERS_GLSL,
  compileFieldReads,
  compileFieldValues,
  compileFieldWrites,
  getFieldNames,
} from './fieldAccess';
import { compileMotion } from './motionGlsl';
import { PRIMITIVES_GLSL } from './primitivesGlsl';
import { SCAN_GLSL } from './scanGlsl';

// Coverage is filtered over one grid cell, so that the loss varies continuously with the pose.
const compileAttenuation = () =>
  TISSUE_LAYERS.filter(layer => layer.attenuation)
    .map(
      ({ attenuation, distance }) =>
        `attenuation = mix(attenuation, ${compileExpression(
          attenuation,
        )}, clamp(.5 - ${compileExpression(distance)} * cellsPerMm, 0., 1.));`,
    )
    .join('\n');

export const createBodyFieldsShader = anatomy => /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}${PRIMITIVES_GLSL}${compileMotion(
  anatomy,
)}${FIELD_SAMPLERS_GLSL}
layout(location = 0) out vec4 outFields[${BODY_TEXTURES.length}];

const float COMPRESSION_RANGE_MM = 36., NEIGHBOUR_MOTION_FRACTION = .35, COARSE_TEXTURE_CELL_MM = 9.;

void main() {
  vec2 polar = convertFromGridPixel(gl_FragCoord.xy, uFieldSize);
  loadMotionState(polar.x);
  vec3 bodyPoint = getBodyPoint(polar), p;
  ${compileFieldReads([
    ...getFieldNames(HEART_TEXTURES.slice(0, 3)),
    'heartBlood',
  ])}

  // The pressed probe pushes the chest wall ahead of it.
  float compression = uIndentation * computeSquare(max(1. - polar.y * uDepth / COMPRESSION_RANGE_MM, 0.));
  ${compileBodyTables(anatomy, 'bodyPoint - compression * uProbeBeam')}
  ${compileRegions(anatomy.bodyRegions)}
  ${compileTable(BODY_INTERMEDIATES)}
  ${compileFieldValues(BODY_TEXTURES)}

  // Tissue displacement since end-diastole and end-expiration, which carries the speckle.
  float heartWeight = mix(NEIGHBOUR_MOTION_FRACTION * motionCoupling * computeRamp(0., -10., trunkCavity), 1., computeRamp(4., 0., pericardium));
  float visceralWeight = computeRamp(2., -4., abdominalCavity) * computeRamp(2., 10., min(arteries, spine));
  vec3 displacement = heartWeight * (bodyPoint - getRestPoint(bodyPoint))
    - (1. - heartWeight) * vec3(0., visceralWeight * getDiaphragmDescent(), 0.);
  float displacementX = displacement.x, displacementY = displacement.y, displacementZ = displacement.z;
  float coarseTexture = sampleNoise((bodyPoint - displacement) / COARSE_TEXTURE_CELL_MM).z;

  float attenuation = 0., cellsPerMm = uFieldSize.y / uDepth;
  ${compileAttenuation()}
  ${compileFieldWrites(BODY_TEXTURES)}
}`;
