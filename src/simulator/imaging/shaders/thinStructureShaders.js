import { compileThinStructure } from '../compiler/compileThinStructure';
import { formatStructureIndex } from '../compiler/compileRegions';
import { formatScalar, formatVector } from '../compiler/formatGlsl';
import { BOUNDARY_GLSL } from './boundaryGlsl';
import { COMMON_GLSL } from './commonGlsl';
import { LEAFLET_GLSL } from './leafletGlsl';
import { compileMotion } from './motionGlsl';
import { PRIMITIVES_GLSL } from './primitivesGlsl';
import { SCAN_GLSL } from './scanGlsl';

/** Covers the polar bounding rectangle of the structure's bounding sphere. */
const createVertexShader = (header, { bounds }) => /* glsl */ `${header}
in vec3 position;

void main() {
  loadMotionState(.5);
  const vec3 REST_CENTER = ${formatVector(bounds)};
  vec3 center = 2. * REST_CENTER - invertLongitudinalMotion(REST_CENTER);
  vec3 offset = convertToBody(center) - vec3(0., getHeartDescent(), 0.) - uProbeOrigin;
  // A sweep spans the whole cycle, so its bounds must hold the whole excursion.
  float radius = ${formatScalar(
    bounds[3],
  )} + (uIsSweep ? TRICUSPID_EXCURSION + MITRAL_EXCURSION : .25 * MITRAL_EXCURSION * contraction);

  vec2 imageCenter = vec2(dot(offset, uProbeMarker), dot(offset, uProbeBeam));
  float range = max(length(imageCenter), 1e-3);
  float sliceRadius = sqrt(max(radius * radius - dot(offset, offset) + range * range, 0.));
  float halfAngle = sliceRadius < range ? asin(sliceRadius / range) : 6.3;
  float angle = atan(imageCenter.x, imageCenter.y + 1e-6) + position.x * halfAngle;
  vec2 polar = vec2(uIsSweep ? position.x : angle / SECTOR_ANGLE + .5, (range + position.y * sliceRadius) / uDepth);
  gl_Position = vec4(clamp(polar, 0., 1.) * 2. - 1., 0., 1.);
}`;

/** Output, blended by maximum: (square root of the echo amplitude, structure index / 255). */
const createFragmentShader = (header, structure) => /* glsl */ `${header}
${PRIMITIVES_GLSL}${LEAFLET_GLSL}${BOUNDARY_GLSL}${compileThinStructure(
  'getDistance',
  structure,
)}
out vec4 outColor;

const float DIFFUSE_FRACTION = .4, ECHO_HALF_WIDTH_MM = .55, LABEL_HALF_WIDTH_MM = 1.;

void main() {
  vec2 polar = gl_FragCoord.xy / uImageSize;
  loadMotionState(polar.x);
  // Adjacent lines sample different elevations, which the lateral convolution averages over the slice.
  float sliceThickness = uIsSweep ? 0. : .7 + .006 * polar.y * uDepth;
  float elevation = (float(int(gl_FragCoord.x) & 1) - .5) * sliceThickness;
  float d = getDistance(getBodyPoint(polar) + elevation * cross(uProbeBeam, uProbeMarker));
  float amplitude = convertToAmplitude(${formatScalar(structure.echoLevelDb)})
    * (DIFFUSE_FRACTION * getCoverage(d - .25) + getSpecularEcho(d, ECHO_HALF_WIDTH_MM));
  outColor = vec4(sqrt(amplitude), d < LABEL_HALF_WIDTH_MM ? ${formatStructureIndex(
    structure.structureId,
  )} / 255. : 0., 0., 1.);
}`;

export function createThinStructureShaders(anatomy) {
  const header = `${COMMON_GLSL}${SCAN_GLSL}${compileMotion(anatomy)}`;
  return Object.values(anatomy.thinStructures).map(structure => ({
    vertexShader: createVertexShader(header, structure),
    fragmentShader: createFragmentShader(header, structure),
  }));
}
