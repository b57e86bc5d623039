import { HINT_ARROW_COLOR, MARKER_COLOR } from '../sceneColors';
import {
  COVERAGE_GLSL,
  formatColor,
  SURFACE_FRAGMENT_GLSL,
  SURFACE_VERTEX_SHADER,
} from './surfaceGlsl';

/** vPoint is in the probe's frame, mm: +x towards the marker, +z from the lens to the cable. */
export const PROBE_SHADERS = {
  vertexShader: SURFACE_VERTEX_SHADER,
  fragmentShader: /* glsl */ `${SURFACE_FRAGMENT_GLSL}${COVERAGE_GLSL}
uniform float uOpacity;
const vec3 HOUSING = vec3(.95, .96, .98), RUBBER = vec3(.27, .31, .38);
const vec3 MARKER = ${formatColor(MARKER_COLOR)};

void main() {
  vec3 normal = normalize(vNormal), toCamera = normalize(vToCamera);
  float facing = dot(normal, toCamera), height = vPoint.z;
  float rubber = getCoverage(min(height - 3.5, 86.5 - height));
  float seam = getCoverage(abs(height - 22.) - .45);
  // A stripe along the marker's side, which shows from the end as well as from the side.
  float stripe = length(vec2(vPoint.y, height - clamp(height, 12., 80.))) - 5.5;
  float marker = getCoverage(max(stripe, -vPoint.x));
  vec3 albedo = mix(mix(HOUSING, RUBBER, max(rubber, .4 * seam)), MARKER, marker);

  // The light follows the camera, so that the probe is bright at every angle.
  vec3 toLight = normalize(KEY_LIGHT + toCamera);
  float light = .66 + .2 * dot(normal, toLight) + .16 * sqrt(max(facing, 0.));
  vec3 color = albedo * light + .16 * getHighlight(normal, toCamera, toLight, 40.);
  float cableOpacity = 1. - smoothstep(122., 152., height);
  outColor = vec4(min(color, 1.), 1.) * cableOpacity * uOpacity;
}`,
};

/** For flat shapes that are drawn as distance functions on a plane, in mm. */
const DECAL_VERTEX_SHADER = /* glsl */ `
uniform mat4 modelViewMatrix, projectionMatrix;
in vec3 position;
out vec2 vPoint;

void main() {
  vPoint = position.xy;
  gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.);
}`;

const DECAL_FRAGMENT_GLSL = /* glsl */ `
precision highp float;
in vec2 vPoint;
out vec4 outColor;
${COVERAGE_GLSL}
// A triangle with its tip at the origin that points along +x.
float getArrowheadDistance(vec2 point, float headLength) {
  return max(dot(vec2(point.x, abs(point.y)), vec2(.56, .83)), -point.x - headLength);
}`;

export const RING_RADIUS_MM = 27;

/** The probe's shadow on the skin, inside a ring. */
export const CONTACT_RING_SHADERS = {
  vertexShader: DECAL_VERTEX_SHADER,
  fragmentShader: /* glsl */ `${DECAL_FRAGMENT_GLSL}
void main() {
  float shadow = .5 * (1. - smoothstep(10., 28., length(vPoint * vec2(1., 1.2))));
  float ring = getCoverage(abs(length(vPoint) - ${RING_RADIUS_MM}.) - .7);
  outColor = mix(vec4(0., 0., 0., shadow), vec4(1.), .55 * ring);
}`,
};

/** A pointer along +x that repeats the index marker, which the handle can hide. */
export const MARKER_POINTER_SHADERS = {
  vertexShader: DECAL_VERTEX_SHADER,
  fragmentShader: /* glsl */ `${DECAL_FRAGMENT_GLSL}
const vec3 MARKER = ${formatColor(MARKER_COLOR)}, OUTLINE = vec3(.02, .2, .2);

void main() {
  float pointer = getArrowheadDistance(vPoint - vec2(11., 0.), 11.) - 1.;
  outColor = mix(vec4(OUTLINE, 1.) * getCoverage(pointer - 1.3), vec4(MARKER, 1.), getCoverage(pointer));
}`,
};

/** A straight arrow along +x, or with `uIsCurved` two arrows that circle the origin from +x towards +y. */
export const HINT_ARROW_SHADERS = {
  vertexShader: DECAL_VERTEX_SHADER,
  fragmentShader: /* glsl */ `${DECAL_FRAGMENT_GLSL}
uniform bool uIsCurved;
uniform float uAdvanceMm;
const vec3 FILL = ${formatColor(HINT_ARROW_COLOR)};
const float ARC_RADIUS = 44., ARC_START = 18., HEAD_LENGTH = 15.;

void main() {
  vec2 folded = vPoint.y < 0. ? -vPoint : vPoint;
  vec2 unrolled = vec2(ARC_RADIUS * atan(folded.y, folded.x + 1e-5) - ARC_START, length(folded) - ARC_RADIUS);
  vec2 point = (uIsCurved ? unrolled : vPoint) - vec2(uAdvanceMm, 0.);
  float arrowLength = uIsCurved ? 58. : 42.;
  float shaft = length(point - vec2(clamp(point.x, 4., arrowLength - HEAD_LENGTH), 0.)) - 3.6;
  float head = getArrowheadDistance(point - vec2(arrowLength, 0.), HEAD_LENGTH) - 1.;
  // The clamp hides the jump in distance where the arc is folded.
  float arrow = min(min(shaft, head), 5.);
  outColor = mix(vec4(getCoverage(arrow - 1.8)), vec4(FILL, 1.), getCoverage(arrow));
}`,
};
