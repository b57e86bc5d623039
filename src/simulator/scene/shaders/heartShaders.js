import {
  MINIMUM_RANGE_MM,
  SECTOR_ANGLE_RAD,
} from '../../imaging/sectorGeometry';
import { GROOVE_RANGE_MM, HEART_OFFSET_RANGE_MM } from '../heartAttributes';
import { MARKER_COLOR } from '../sceneColors';
import { COVERAGE_GLSL, formatColor, KEY_LIGHT_GLSL } from './surfaceGlsl';

const HEART_VERTEX_GLSL = /* glsl */ `
uniform mat4 viewMatrix, projectionMatrix;
uniform vec3 cameraPosition;
// Its normal points to the camera's side.
uniform vec4 uCutPlane;
uniform float uContraction;
in vec3 position;
in vec4 _shading, _color, _grooves, diastolicOffset, systolicOffset;

// Fits the furthest vessel into the depth range.
const float DEPTH_SCALE = 4.;

vec3 getHeartPoint() {
  return position + ${HEART_OFFSET_RANGE_MM}. * (diastolicOffset.xyz + uContraction * systolicOffset.xyz);
}

// Makes the scan plane the near clipping plane, which keeps a positive
// keptDistance. Unlike discarding fragments, that keeps the early depth test.
vec4 projectAndClip(vec3 point, float keptDistance) {
  vec4 clipPoint = projectionMatrix * (viewMatrix * vec4(point, 1.));
  return vec4(clipPoint.xy, DEPTH_SCALE * keptDistance - clipPoint.w, clipPoint.w);
}`;

/**
 * The half behind the scan plane. The mesh bounds solid tissue, so a back face
 * can be seen only through the cut: painting it flat closes the cut face.
 */
export const CUT_HEART_SHADERS = {
  vertexShader: /* glsl */ `${HEART_VERTEX_GLSL}${KEY_LIGHT_GLSL}
out vec4 vColor, vGrooves;
out vec3 vNormal, vHalfway;
out float vLight;

void main() {
  vec3 point = getHeartPoint(), toCamera = normalize(cameraPosition - point);
  vec3 toLight = normalize(KEY_LIGHT + 1.3 * toCamera);
  float depth = -dot(uCutPlane, vec4(point, 1.)), visibility = _shading.w;
  vNormal = _shading.xyz;
  vHalfway = normalize(toLight + toCamera);

  float edge = 1. - max(dot(vNormal, toCamera), 0.);
  float light = (.3 + .8 * max(dot(vNormal, toLight), 0.)) * mix(.45, 1., visibility) + .3 * edge * edge * edge;
  vLight = light * (1. - .4 * smoothstep(10., 110., depth));
  // Alpha is the strength of the highlight.
  vColor = vec4(_color.rgb, .3 * visibility);
  vGrooves = vec4(${GROOVE_RANGE_MM}. * _grooves.xy, _grooves.zw);
  gl_Position = projectAndClip(point, depth);
}`,
  fragmentShader: /* glsl */ `
precision highp float;
in vec4 vColor, vGrooves;
in vec3 vNormal, vHalfway;
in float vLight;
out vec4 outColor;
const vec3 CUT_FACE = vec3(.84, .45, .40), FAT = vec3(.95, .8, .58), CORONARY_ARTERY = vec3(.86, .16, .14);
// In mm, for the interventricular and the atrioventricular groove.
const vec2 FAT_HALF_WIDTHS = vec2(4.5, 5.5), ARTERY_HALF_WIDTHS = vec2(.9, 1.2);

void main() {
  vec2 offsets = abs(vGrooves.xy);
  vec2 fat = clamp(1.6 - 1.6 * offsets / FAT_HALF_WIDTHS, 0., 1.) * vGrooves.zw;
  vec2 artery = clamp(3. - 3. * offsets / ARTERY_HALF_WIDTHS, 0., 1.) * vGrooves.zw;
  vec3 albedo = mix(mix(vColor.rgb, FAT, .85 * max(fat.x, fat.y)), CORONARY_ARTERY, max(artery.x, artery.y));
  // A cheaper falloff than pow(), of about the same shape.
  float highlight = max(1. - 13. * (1. - dot(normalize(vNormal), vHalfway)), 0.);
  outColor = vec4(gl_FrontFacing ? albedo * vLight + vColor.a * highlight * highlight * highlight : CUT_FACE, 1.);
}`,
};

/** The half that was removed, as a faint outline that keeps the whole heart recognisable. */
export const REMOVED_HEART_SHADERS = {
  vertexShader: /* glsl */ `${HEART_VERTEX_GLSL}
out vec4 vColor;

void main() {
  vec3 point = getHeartPoint();
  // Alpha is 0 where the surface faces the camera, and 1 at its outline.
  vColor = vec4(.25 + .8 * _color.rgb, 1. - abs(dot(_shading.xyz, normalize(cameraPosition - point))));
  gl_Position = projectAndClip(point, dot(uCutPlane, vec4(point, 1.)));
}`,
  fragmentShader: /* glsl */ `
precision highp float;
in vec4 vColor;
out vec4 outColor;

void main() {
  outColor = vec4(vColor.rgb, 1.) * (.04 + .42 * vColor.a * vColor.a * vColor.a);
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
const vec4 TINT = vec4(.045, .08, .13, .18);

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
