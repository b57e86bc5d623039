import { compileExpression } from '../compiler/compileExpression';
import { formatScalar } from '../compiler/formatGlsl';
import { BODY_TEXTURES, HEART_TEXTURES } from '../fields';
import { TISSUE_LAYERS } from '../tissueLayers';
import { BOUNDARY_GLSL } from './boundaryGlsl';
import { COMMON_GLSL } from './commonGlsl';
import {
  FIELD_SAMPLERS_GLSL,
  compileFieldReads,
  getFieldNames,
} from './fieldAccess';
import { MOTION_STATE_GLSL } from './motionStateGlsl';
import { PRIMITIVES_GLSL } from './primitivesGlsl';
import { SCAN_GLSL } from './scanGlsl';

const FIELD_NAMES = [
  ...getFieldNames([
    ...HEART_TEXTURES.slice(0, 3),
    ...BODY_TEXTURES.slice(0, 3),
  ]),
  'heartBlood',
];

// Texture fetches dominate the cost, so each region skips the fields that cannot show there.
const NEAR_HEART = 'pericardium < 4.';
const FETCH_CONDITIONS = {
  pericardium: 'isInsonated',
  leftVentricleAndAorta: NEAR_HEART,
  aorticRootWall: NEAR_HEART,
  trunkCavity: 'isInsonated && pericardium > -3.',
  liver: 'isInsonated && pericardium > -7.',
  displacementX: 'isInsonated',
};

const compileAmplitude = levelDb =>
  typeof levelDb === 'number'
    ? formatScalar(10 ** (levelDb / 20))
    : `convertToAmplitude(${compileExpression(levelDb)})`;

const compileLayer = ({
  distance,
  levelDb,
  textureDb = 0,
  roughnessMm,
  isBlurCompensated,
  edge,
}) => `
d = ${compileExpression(distance)}${isBlurCompensated ? ' - blurMm' : ''};
material = mix(material, vec3(${compileAmplitude(levelDb)}, ${compileExpression(
  textureDb,
)}, 0.), getCoverage(d${
  roughnessMm ? ` + ${formatScalar(roughnessMm)} * noise.w` : ''
}));
${
  edge
    ? `material.z += ${compileAmplitude(
        edge.levelDb,
      )} * getSpecularEcho(d, ${formatScalar(edge.halfWidthMm)});`
    : ''
}`;

/** Output: two independent complex signals, as in frequency compounding. */
export const SIGNAL_SHADER = /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}${MOTION_STATE_GLSL}${PRIMITIVES_GLSL}${BOUNDARY_GLSL}${FIELD_SAMPLERS_GLSL}
uniform sampler2D uGainMap, uThinStructures;
uniform float uNoiseSeed;
out vec4 outColor;

const float FINE_TEXTURE_CELL_MM = 2.5, SPECULAR_TEXTURE_DB = 9., ENDOCARDIAL_LEVEL_DB = -21.;
const float PULSE_BLUR_MM = .35, BLUR_PER_SAMPLE = .7;
const float LEAST_VISIBLE_GAIN_DB = -40.;
// Gives each complex pair unit power.
const float SIGNAL_SCALE = 2.449;

// Four uniform variates in (0, 1) for this pixel.
vec4 computePixelHash() {
  uvec2 pixel = uvec2(gl_FragCoord.xy);
  uint hash = (pixel.x * 1597334677u) ^ (pixel.y * 3812015801u);
  hash = (hash ^ (hash >> 15)) * 2246822519u;
  hash ^= hash >> 13;
  return (vec4(ivec4(uvec4(hash, hash >> 8, hash >> 16, hash >> 24) & 255u)) + .5) / 256.;
}

void main() {
  vec2 polar = gl_FragCoord.xy / uImageSize;
  loadMotionState(polar.x);
  vec3 gains = textureLod(uGainMap, convertToGridUv(polar, uFieldSize), 0.).rgb;
  bool isInsonated = decodeGain(gains.r) > LEAST_VISIBLE_GAIN_DB;
  ${compileFieldReads(FIELD_NAMES, FETCH_CONDITIONS)}
  vec3 bodyPoint = getBodyPoint(polar);
  vec3 specklePoint = bodyPoint - vec3(displacementX, displacementY, displacementZ);
  float thinStructureEcho = computeSquare(texelFetch(uThinStructures, ivec2(gl_FragCoord.xy), 0).r);
  bool isClearBlood = min(heartBlood, vessels) < -2. && muscleBands > 2. && thinStructureEcho == 0.;
  vec4 noise = vec4(0.);
  if (isInsonated && !isClearBlood) noise = sampleNoise(specklePoint / FINE_TEXTURE_CELL_MM);
  float fascia = 0.;
  if (isInsonated && trunkCavity > -1. && pericardium > 0.) fascia = sampleNoise(vec3(bodyPoint.xy * .05, trunkCavity * .55)).w;
  float bloodEdgeLevel = vessels < heartBlood ? edgeLevel : ENDOCARDIAL_LEVEL_DB;

  // material is (diffuse amplitude, texture in dB, specular amplitude).
  vec3 material = vec3(0.);
  float d;
  // Distances are end-diastolic, so each spans more of the LV wall as it thickens.
  float blurMm = (PULSE_BLUR_MM + BLUR_PER_SAMPLE * uDepth / uImageSize.y) * (lvWall < 0. ? 1. - .35 * contraction : 1.);
  ${TISSUE_LAYERS.filter(layer => layer.levelDb)
    .map(compileLayer)
    .join('')}
  material.z += thinStructureEcho * computeRamp(2.8, 1.6, heartBlood);
  float variation = .78 * (noise.y + coarseTexture);
  float amplitude = material.x * convertToAmplitude(material.y * variation) + material.z * convertToAmplitude(SPECULAR_TEXTURE_DB * variation);

  // Scatterers are noise with cells larger than a sample: white noise would alias and
  // decorrelate under motion. Flowing blood does decorrelate between frames.
  bool isFlowing = min(heartBlood, vessels) < -1. && amplitude < .004;
  vec4 scatterers = vec4(0.);
  if (isInsonated) scatterers = .92 * sampleNoise(specklePoint * (.77 * uImageSize.y / uDepth) + (isFlowing ? uNoiseSeed * 3. : 0.));

  vec4 hash = computePixelHash();
  vec4 receiverNoise = fract(hash.yzwx + uNoiseSeed * hash.zwxy) - .5;
  vec4 clutter = abs(fract(hash + 1.2 * contraction * polar.y) * 2. - 1.) - .5;
  outColor = encodeComplex(SIGNAL_SCALE * (amplitude * convertToAmplitude(decodeGain(gains.r)) * scatterers
    + convertToAmplitude(decodeLevel(gains.g)) * clutter + convertToAmplitude(decodeLevel(gains.b)) * receiverNoise));
}`;
