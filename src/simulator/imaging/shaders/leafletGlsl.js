/** One function describes the leaflets of all four valves; see anatomy/valves.js. */
export const LEAFLET_GLSL = /* glsl */ `
struct LeafletProfile {
  float tipDepth, bellyRatio, commissureRise, coaptationLength, coaptationGap;
  float bellyAngle, tipAngle, freeEdgeAngle, tipThickening;
};

// Leaflets shorter than this, near a commissure, are proportionally shallower.
const float FULL_DEPTH_SPAN_MM = 9.;

vec2 rotateAboutHinge(vec2 point, float angle) {
  float c = cos(angle), s = sin(angle);
  return vec2(c * point.x - s * point.y, s * point.x + c * point.y);
}

// The section of a leaflet, in (distance inside the annulus, depth), is a quadratic
// Bezier curve from the hinge to the tip, then a straight zone of coaptation.
float getLeafletDistance(vec3 p, vec2 radii, float coaptationDistance, LeafletProfile profile) {
  float inward = -getEllipsoidDistance(vec3(p.xy, 0.), vec3(1. / radii, 1.));
  float span = max(inward + coaptationDistance, 0.);
  vec2 point = vec2(inward, p.z - profile.commissureRise * max(1. - span / (.87 * radii.x), 0.));
  float spanFraction = min(span / FULL_DEPTH_SPAN_MM, 1.), depth = profile.tipDepth * spanFraction;
  float openness = clamp(profile.tipAngle, 0., 1.);

  // The belly straightens as the leaflet opens.
  vec2 control = rotateAboutHinge(vec2(.65 * span, mix(profile.bellyRatio, .6, openness) * depth), profile.bellyAngle);
  vec2 tip = rotateAboutHinge(vec2(span - profile.coaptationGap * computeRamp(.6, 1., span / radii.x), depth), profile.tipAngle);
  vec2 firstThird = control * (4. / 9.) + tip / 9., secondThird = (control + tip) * (4. / 9.);
  vec2 freeEdge = tip + rotateAboutHinge(vec2(0., profile.coaptationLength + 6. * openness * (1. - spanFraction)), profile.freeEdgeAngle);

  float nearest = min(
    min(getSegmentDistance(point, vec2(-.3, -.6), firstThird), getSegmentDistance(point, firstThird, secondThird)),
    min(getSegmentDistance(point, secondThird, tip), getSegmentDistance(point, tip, freeEdge)));
  return nearest - profile.tipThickening * computeRamp(10., 2., distance(point, freeEdge));
}
`;
