// These run only when the camera moves: their output is cached in a texture.
import {
  SURFACE_FRAGMENT_GLSL,
  SURFACE_VERTEX_SHADER,
  VIEWPORT_VERTEX_SHADER,
} from './surfaceGlsl';

/** A glow that is added to the lab's background, and dithered against banding. */
export const BACKDROP_SHADERS = {
  vertexShader: VIEWPORT_VERTEX_SHADER,
  fragmentShader: /* glsl */ `
precision highp float;
in vec2 vUv;
out vec4 outColor;
const vec3 GLOW = vec3(.075, .105, .15);

void main() {
  float glow = 1. - .72 * smoothstep(.1, .75, distance(vUv, vec2(.5, .56)));
  float dither = fract(dot(gl_FragCoord.xy, vec2(.7549, .5698))) - .5;
  outColor = vec4(GLOW * glow + dither / 255., 0.);
}`,
};

const WAIST_FADE_GLSL = /* glsl */ `
float getWaistOpacity() { return smoothstep(-275., -185., vPoint.y); }`;

export const SKIN_SHADERS = {
  vertexShader: SURFACE_VERTEX_SHADER,
  fragmentShader: /* glsl */ `${SURFACE_FRAGMENT_GLSL}${WAIST_FADE_GLSL}
// Colours are linear.
const vec3 SKIN = vec3(.66, .42, .30), AREOLA = vec3(.47, .24, .18);
const vec3 SUBSURFACE = vec3(.13, .028, .014), RIM = vec3(.16, .24, .36);
const vec3 FILL_LIGHT = normalize(vec3(.85, -.1, .45));
const vec3 LEFT_NIPPLE = vec3(104., 28., -19.);

void main() {
  vec3 normal = normalize(vNormal), toCamera = normalize(vToCamera);
  float facing = dot(normal, toCamera), key = dot(normal, KEY_LIGHT);
  float visibility = vVisibility * vVisibility;
  float nippleDistance = distance(vec3(abs(vPoint.x), vPoint.yz), LEFT_NIPPLE);
  vec3 albedo = mix(AREOLA, SKIN, .25 + .75 * smoothstep(8.5, 12.5, nippleDistance));

  float diffuse = max((key + .15) / 1.15, 0.);
  vec3 light = vec3(.9, .87, .84) * diffuse * diffuse * mix(visibility, 1., .55)
    + vec3(.13, .145, .18) * max(dot(normal, FILL_LIGHT), 0.) * visibility
    + vec3(.15, .135, .135) * (1. + .5 * normal.y) * visibility;
  vec3 color = albedo * light
    + SUBSURFACE * smoothstep(-.5, .3, key) * (1. - diffuse * visibility) * .5
    + .075 * getHighlight(normal, toCamera, KEY_LIGHT, 26.) * visibility
    + RIM * pow(1. - clamp(facing, 0., .999), 3.5) * visibility * (.55 + .45 * normal.y);
  outColor = vec4(pow(color, vec3(1. / 2.2)), 1.) * getWaistOpacity();
}`,
};

export const TRANSLUCENT_SKIN_SHADERS = {
  vertexShader: SURFACE_VERTEX_SHADER,
  fragmentShader: /* glsl */ `${SURFACE_FRAGMENT_GLSL}${WAIST_FADE_GLSL}
const vec3 GLASS = vec3(.56, .70, .90);

void main() {
  vec3 normal = normalize(vNormal), toCamera = normalize(vToCamera);
  float facing = dot(normal, toCamera);
  float opacity = .02 + .42 * pow(1. - clamp(facing, 0., .999), 2.6)
    + .07 * getHighlight(normal, toCamera, KEY_LIGHT, 14.) + .16 * (1. - vVisibility);
  outColor = vec4(GLASS, .7) * opacity * getWaistOpacity();
}`,
};

export const RIB_SHADERS = {
  vertexShader: SURFACE_VERTEX_SHADER,
  fragmentShader: /* glsl */ `${SURFACE_FRAGMENT_GLSL}
uniform mat4 viewMatrix;
const vec3 BONE = vec3(1., .95, .86), HEART_CENTER = vec3(28., 34., -84.);

void main() {
  vec3 normal = normalize(vNormal), toCamera = normalize(vToCamera);
  float facing = dot(normal, toCamera);
  // This layer is drawn over the heart, so ribs thin out in front of it and vanish behind it.
  vec3 fromHeart = mat3(viewMatrix) * (vPoint - HEART_CENTER);
  float clearance = smoothstep(48., 112., length(fromHeart.xy));
  float opacity = mix(.11 * smoothstep(0., 30., fromHeart.z), .56, clearance)
    * smoothstep(-150., 40., fromHeart.z) * smoothstep(-185., -125., vPoint.z);
  float light = .42 + .4 * max(dot(normal, KEY_LIGHT), 0.) + .2 * facing;
  outColor = vec4(BONE * light, 1.) * opacity;
}`,
};

export const TEXTURE_COPY_SHADERS = {
  vertexShader: VIEWPORT_VERTEX_SHADER,
  fragmentShader: /* glsl */ `
precision highp float;
uniform sampler2D uTexture;
in vec2 vUv;
out vec4 outColor;

void main() { outColor = textureLod(uTexture, vUv, 0.); }`,
};
