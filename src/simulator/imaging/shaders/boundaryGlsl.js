/** Echoes from the boundary at signed distance `d`. Fragment shaders only; needs SCAN_GLSL. */
export const BOUNDARY_GLSL = /* glsl */ `
// The share of a specular echo that returns at grazing incidence. More looks like an outline.
const float GRAZING_ECHO_FRACTION = .05;

float getCoverage(float d) { return clamp(.5 - d * 1.4, 0., 1.); }

// The range derivative of a signed distance is the cosine of the angle of incidence, so no
// normal is needed. dFdy is undefined in non-uniform control flow: call this unconditionally.
float getSpecularEcho(float d, float halfWidth) {
  float samplesPerMm = uImageSize.y / uDepth;
  float slope = dFdy(d) * samplesPerMm, cosineSquared = min(slope * slope, 1.);
  // A polynomial fit of exp(-d^2 / halfWidth^2), widened so that a boundary cannot fall between samples.
  float x = d * min(.47 / halfWidth, .52 * samplesPerMm), profile = max(1. - x * x, 0.);
  profile *= profile;
  return profile * profile * mix(GRAZING_ECHO_FRACTION, 1., cosineSquared * cosineSquared);
}
`;
