/** Formats '#rrggbb' as a GLSL vec3, in sRGB. */
export function formatColor(hexColor) {
  const channels = hexColor.match(/\w\w/g).map(hex => parseInt(hex, 16) / 255);
  return `vec3(${channels.map(value => value.toFixed(3)).join(', ')})`;
}

/** For the generated models, whose `_shading` is the normal and the ambient visibility. */
export const SURFACE_VERTEX_SHADER = /* glsl */ `
uniform mat4 modelMatrix, viewMatrix, projectionMatrix;
uniform vec3 cameraPosition;
in vec3 position;
in vec4 _shading;
out vec3 vPoint, vNormal, vToCamera;
out float vVisibility;

void main() {
  vec4 bodyPoint = modelMatrix * vec4(position, 1.);
  vPoint = position;
  vNormal = mat3(modelMatrix) * _shading.xyz;
  vToCamera = cameraPosition - bodyPoint.xyz;
  vVisibility = _shading.w;
  gl_Position = projectionMatrix * viewMatrix * bodyPoint;
}`;

/** Body frame: from above the patient's right shoulder. */
export const KEY_LIGHT_GLSL = /* glsl */ `
const vec3 KEY_LIGHT = normalize(vec3(-.42, .66, .72));`;

/** The inputs and lighting terms of the fragment shaders that follow SURFACE_VERTEX_SHADER. */
export const SURFACE_FRAGMENT_GLSL = /* glsl */ `
precision highp float;
in vec3 vPoint, vNormal, vToCamera;
in float vVisibility;
out vec4 outColor;
${KEY_LIGHT_GLSL}

float getHighlight(vec3 normal, vec3 toCamera, vec3 toLight, float exponent) {
  return pow(max(dot(normal, normalize(toLight + toCamera)), 1e-4), exponent);
}`;

export const COVERAGE_GLSL = /* glsl */ `
// The part of a pixel that lies where signedDistance is negative.
float getCoverage(float signedDistance) {
  return clamp(.5 - signedDistance / max(fwidth(signedDistance), 1e-4), 0., 1.);
}`;

/** Covers the viewport with a 2 by 2 plane. */
export const VIEWPORT_VERTEX_SHADER = /* glsl */ `
in vec3 position;
out vec2 vUv;

void main() {
  vUv = position.xy * .5 + .5;
  gl_Position = vec4(position.xy, 0., 1.);
}`;
