export const FULL_SCREEN_VERTEX_SHADER = /* glsl */ `
in vec3 position;
void main() { gl_Position = vec4(position, 1.); }`;

export const COMMON_GLSL = /* glsl */ `
precision highp float;
precision highp int;
precision highp sampler2D;

// The built-in smoothstep is undefined when edge0 > edge1; this one accepts either order.
float computeRamp(float edge0, float edge1, float x) {
  float t = clamp((x - edge0) * (1. / (edge1 - edge0)), 0., 1.);
  return t * t * (3. - 2. * t);
}
float computeSquare(float x) { return x * x; }
float convertToAmplitude(float decibels) { return exp2(decibels * .1661); }
float convertToDecibels(float amplitude) { return 6.0206 * log2(max(amplitude, 1e-6)); }

// Echo levels from -70 to +10 dB, and gains from -70 to +30 dB, map to [0, 1].
float encodeLevel(float decibels) { return (decibels + 70.) / 80.; }
float decodeLevel(float value) { return value * 80. - 70.; }
float encodeGain(float decibels) { return (decibels + 70.) / 100.; }
float decodeGain(float value) { return value * 100. - 70.; }

// Square-root companding of [-2, 2] in 8 bits.
vec4 encodeComplex(vec4 value) { return (value * inversesqrt(2. * abs(value) + 1e-9) * 127. + 128.) / 255.; }
vec4 decodeComplex(vec4 texel) {
  vec4 root = texel * (255. / 127.) - 128. / 127.;
  return 2. * root * abs(root);
}
`;
