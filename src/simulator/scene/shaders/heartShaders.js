import {
  MINIMUM_RANGE_MM,
  SECTOR_ANGLE_RAD,
} from '../../imaging/sectorGeometry';
import { HEART_OFFSET_RANGE_MM } from '../heartAttributes';
import { MARKER_COLOR } from '../sceneColors';
import {
  COVERAGE_GLSL,
  formatColor,
  SURFACE_FRAGMENT_GLSL,
} from './surfaceGlsl';

const HEART_VERTEX_SHADER = /* glsl */ `
uniform mat4 viewMatrix, projectionMatrix;
uniform vec3 cameraPosition;
uniform vec4 uCutPlane;
uniform float uContraction;
in vec3 position;
in vec4 _shading, _color, diastolicOffset, systolicOffset;
out vec3 vPoint, vNormal, vToCamera, vColor;
out float vVisibility, vCutDistance;

void main() {
  vPoint = position + ${HEART_OFFSET_RANGE_MM}. * (diastolicOffset.xyz + uContraction * systolicOffset.xyz);
  vNormal = _shading.xyz;
  vToCamera = cameraPosition - vPoint;
  vVisibility = _shading.w;
  vColor = _color.rgb;
  vCutDistance = dot(uCutPlane, vec4(vPoint, 1.));
  gl_Position = projectionMatrix * viewMatrix * vec4(vPoint, 1.);
}`;

/** vCutDistance is in mm, and positive on the camera's side of the scan plane. */
const HEART_FRAGMENT_GLSL = /* glsl */ `${SURFACE_FRAGMENT_GLSL}
in vec3 vColor;
in float vCutDistance;`;

/**
 * The half behind the scan plane. The mesh bounds solid tissue, so a back face
 * can be seen only through the cut: painting it flat closes the cut face.
 */
export const CUT_HEART_SHADERS = {
  vertexShader: HEART_VERTEX_SHADER,
  fragmentShader: /* glsl */ `${HEART_FRAGMENT_GLSL}
const vec3 CUT_FACE = vec3(.84, .45, .40);

void main() {
  if (vCutDistance > 0.) discard;
  vec3 normal = normalize(vNormal), toCamera = normalize(vToCamera);
  vec3 toLight = normalize(KEY_LIGHT + 1.3 * toCamera);
  float facing = max(dot(normal, toCamera), 0.), edge = 1. - facing;
  float depthFade = 1. - .4 * smoothstep(10., 110., -vCutDistance);
  float light = (.3 + .8 * max(dot(normal, toLight), 0.)) * mix(.45, 1., vVisibility);
  vec3 color = vColor * (light + .3 * edge * edge * edge)
    + .3 * getHighlight(normal, toCamera, toLight, 46.) * vVisibility;
  outColor = vec4(gl_FrontFacing ? color * depthFade : CUT_FACE, 1.);
}`,
};

/** The half that was removed, as a faint outline that keeps the whole heart recognisable. */
export const REMOVED_HEART_SHADERS = {
  vertexShader: HEART_VERTEX_SHADER,
  fragmentShader: /* glsl */ `${HEART_FRAGMENT_GLSL}
void main() {
  float edge = 1. - abs(dot(normalize(vNormal), normalize(vToCamera)));
  float opacity = (.03 + .36 * edge * edge * edge) * step(0., vCutDistance);
  outColor = vec4(.25 + .8 * vColor, 1.) * opacity;
}`,
};

/** The sector's own image on the scan plane. `position.xy` is an image point divided by the depth. */
export const FAN_SHADERS = {
  vertexShader: /* glsl */ `
uniform mat4 modelViewMatrix, projectionMatrix;
uniform float uDepthMm;
in vec3 position;
out vec2 vImagePoint;

void main() {
  vImagePoint = position.xy * uDepthMm;
  gl_Position = projectionMatrix * modelViewMatrix * vec4(vImagePoint.x, 0., vImagePoint.y, 1.);
}`,
  fragmentShader: /* glsl */ `
precision highp float;
uniform sampler2D uImage;
uniform float uDepthMm;
in vec2 vImagePoint;
out vec4 outColor;
${COVERAGE_GLSL}
const float SECTOR_ANGLE = ${SECTOR_ANGLE_RAD.toFixed(5)};
const vec3 MARKER = ${formatColor(MARKER_COLOR)}, BORDER = vec3(.72, .84, 1.);
const vec4 TINT = vec4(.05, .09, .15, .26);

void main() {
  float range = length(vImagePoint), angle = atan(vImagePoint.x, max(vImagePoint.y, 1e-3));
  float echo = textureLod(uImage, vec2(.5 + angle / SECTOR_ANGLE, range / uDepthMm), 0.).r
    * step(${MINIMUM_RANGE_MM}., range);
  // Blood is echo-free, so the chambers behind the plane show through it.
  vec4 color = mix(TINT, vec4(1.), smoothstep(.08, 1., echo) * .92);

  float sideDistance = range * (abs(angle) - SECTOR_ANGLE / 2.);
  float fanDistance = max(sideDistance, range - uDepthMm);
  color = mix(color, vec4(BORDER, 1.), .75 * getCoverage(-.9 - fanDistance));
  color = mix(color, vec4(MARKER, 1.), getCoverage(-2. - sideDistance) * step(0., angle));
  outColor = color * getCoverage(fanDistance);
}`,
};
