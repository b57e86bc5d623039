export const NOISE_SIZE = 32;

/** The functions that compiled expressions call. */
export const PRIMITIVES_GLSL = /* glsl */ `
float minSmooth(float a, float b, float radius) {
  float overlap = max(radius - abs(a - b), 0.);
  return min(a, b) - overlap * overlap * (.25 / radius);
}
float maxSmooth(float a, float b, float radius) { return -minSmooth(-a, -b, radius); }

// Each argument is (distance, structure index).
vec2 selectNearest(vec2 a, vec2 b) { return b.x < a.x ? b : a; }

float getEllipsoidDistance(vec3 p, vec3 inverseRadii) {
  vec3 q = p * inverseRadii;
  float k = length(q);
  // The epsilon terms keep the result negative at the centre, where the quotient is 0 / 0.
  return (k - 1.) * (k + 1e-4) / (length(q * inverseRadii) + 1e-4 * inverseRadii.x);
}

// scaledAxis is axis / |axis|^2; the radius varies linearly along the axis.
float getCapsuleDistance(vec3 p, vec3 axis, vec3 scaledAxis, vec2 radii) {
  float t = clamp(dot(p, scaledAxis), 0., 1.);
  return length(p - axis * t) - mix(radii.x, radii.y, t);
}

${['vec2', 'vec3']
  .map(
    type => `float getSegmentDistance(${type} p, ${type} start, ${type} end) {
  p -= start;
  end -= start;
  return length(p - end * clamp(dot(p, end) / max(dot(end, end), 1e-4), 0., 1.));
}`,
  )
  .join('\n')}

// Keeps the noise lattice from aligning with the standard imaging planes.
const mat3 OBLIQUE_ROTATION = mat3(.8, .36, -.48, -.6, .48, -.64, 0., .8, .6);
uniform mediump sampler3D uNoise;
// Four channels of trilinear value noise in [-1, 1], with unit cell size.
vec4 sampleNoise(vec3 p) { return textureLod(uNoise, p * (OBLIQUE_ROTATION / ${NOISE_SIZE}.), 0.) * 2. - 1.; }
`;
