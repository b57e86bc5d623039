// The primitives never move. One inverse deformation maps a point at the current
// time to its end-diastolic position, so walls thicken and speckle moves with them.
import { IVC_JUNCTION } from '../../anatomy/atria';
import { getFrameOrigin } from '../../anatomy/frames';
import { SEPTAL_DIRECTION } from '../../anatomy/heartLayout';
import { LATERAL_EXCURSION_RATIO } from '../../anatomy/parameters';
import { compileExpression } from '../compiler/compileExpression';
import {
  formatRotation,
  formatScalar,
  formatVector,
} from '../compiler/formatGlsl';
import { MOTION_STATE_GLSL } from './motionStateGlsl';

/** Inward motion of the lateral tricuspid annulus per mm of descent. */
const TRICUSPID_SLOPE = 0.4;

const compileConstants = ({ parameters, layout }) => /* glsl */ `
const vec3 HEART_ORIGIN = ${formatVector(getFrameOrigin(layout.heartToBody))};
const mat3 HEART_ROTATION = ${formatRotation(layout.heartToBody)};
const vec3 LV_CENTER = ${formatVector(layout.lvCenter)};
const vec3 IVC_TETHER = ${formatVector(layout.convertToHeart(IVC_JUNCTION))};
const float LV_RADIUS = ${formatScalar(layout.lvRadiusMm)};
const float LV_LENGTH = ${formatScalar(parameters.lvLengthMm)};
const float LV_SHORTENING = ${formatScalar(
  1 - parameters.lvSystolicDiameterMm / parameters.lvDiastolicDiameterMm,
)};
const float WALL_ZONE = ${formatScalar(
  Math.max(parameters.septalThicknessMm, parameters.posteriorWallThicknessMm) +
    6,
)};
const float MITRAL_EXCURSION = ${formatScalar(
  parameters.mitralAnnularExcursionMm,
)};
const float LATERAL_EXCURSION_RATIO = ${formatScalar(LATERAL_EXCURSION_RATIO)};
const float TRICUSPID_EXCURSION = ${formatScalar(
  parameters.tricuspidAnnularExcursionMm / Math.hypot(1, TRICUSPID_SLOPE),
)};
const float TRICUSPID_SLOPE = ${formatScalar(TRICUSPID_SLOPE)};
const vec2 SEPTAL_DIRECTION = ${formatVector(SEPTAL_DIRECTION, 2)};
const float ATRIAL_ROOF = ${formatScalar(
  -52 -
    2 *
      Math.max(
        parameters.leftAtrialDilationMm,
        parameters.rightAtrialDilationMm,
      ),
)};
`;

// The annular plane descends; the apex, the atrial roof and the IVC junction stay.
const LONGITUDINAL_GLSL = /* glsl */ `
const float ANNULUS_LEVEL = -6., TRICUSPID_LEVEL = 7.;

vec3 invertLongitudinalMotion(vec3 p) {
  float rightWeight = computeRamp(-18., -52., p.x);
  // The aortic root descends as one piece; the pulmonary root, beyond it, descends less.
  float outflowWeight = computeRamp(38., 75., p.y + max(p.x, 0.));
  float mitralExcursion = MITRAL_EXCURSION * mix(1., LATERAL_EXCURSION_RATIO, computeRamp(2., -16., dot(p.xy, SEPTAL_DIRECTION)));
  float descent = contraction * mix(mitralExcursion, TRICUSPID_EXCURSION, rightWeight) * (1. - .45 * outflowWeight);
  float apex = LV_LENGTH + 4.;
  float ventricularWeight = (apex - p.z) / (apex - descent - TRICUSPID_LEVEL * rightWeight);
  float atrialWeight = (p.z - ATRIAL_ROOF) / (ANNULUS_LEVEL - ATRIAL_ROOF + descent);
  descent *= clamp(min(ventricularWeight, atrialWeight), 0., 1.) * computeRamp(0., 42., distance(p, IVC_TETHER));
  p.z -= descent;
  // The lateral tricuspid annulus heads for the apex, so the annulus also shortens.
  p.xy += descent * TRICUSPID_SLOPE * computeRamp(30., 60., dot(p.xy, SEPTAL_DIRECTION)) * SEPTAL_DIRECTION;
  // The base and the posterior wall also swing anteriorly; the RV free wall does not.
  float swing = .06 + .25 * computeRamp(32., 15., p.z) * computeRamp(-25., 12., p.y);
  p.y -= descent * swing * computeRamp(66., 42., p.y) * (1. - rightWeight);
  return p;
}
`;

// The cavity scales uniformly and the wall conserves its volume, which thickens it.
const RADIAL_GLSL = /* glsl */ `
const float APICAL_TWIST_RAD = .13, OUTFLOW_DELAY_MM = 12.;

vec3 invertRadialMotion(vec3 p) {
  vec2 radial = p.xy - LV_CENTER.xy;
  float radius = max(length(radial), 1e-3);
  float height = (p.z - LV_CENTER.z) / (LV_LENGTH + 3. - LV_CENTER.z);
  float restRadius = LV_RADIUS * sqrt(max(1. - height * height, 0.));
  // The fibrous base does not contract, and extends further on the outflow side.
  float outflowShift = OUTFLOW_DELAY_MM * computeRamp(0., 22., radial.y);
  float activation = contraction * computeRamp(outflowShift - 10., 18. + .1 * outflowShift, p.z)
    * (1. - getAkinesia(vec3(LV_CENTER.xy + radial * (restRadius / radius), p.z)));

  float scale = 1. - LV_SHORTENING * activation, cavityRadius = restRadius * scale;
  float stretch = 1. - activation * MITRAL_EXCURSION / LV_LENGTH;
  float wallRadius = min(radius, cavityRadius + WALL_ZONE);
  float restWallRadius = sqrt(max(restRadius * restRadius + stretch * (wallRadius * wallRadius - cavityRadius * cavityRadius), 0.));
  float materialRadius = radius < cavityRadius ? radius / scale : restWallRadius + radius - wallRadius;

  // Small-angle rotation: the twist stays under 0.25 rad.
  float twist = contraction * LV_SHORTENING / .35 * APICAL_TWIST_RAD * (min(p.z, 140.) - 25.) / 60. * computeRamp(0., 20., p.z);
  radial = radial * (1. - .5 * twist * twist) + twist * vec2(radial.y, -radial.x);
  return vec3(LV_CENTER.xy + radial * materialRadius / radius, p.z);
}
`;

const CONVERSIONS_GLSL = /* glsl */ `
// Includes the heart's descent with breathing.
vec3 convertToHeart(vec3 bodyPoint) {
  return (bodyPoint - HEART_ORIGIN + vec3(0., getHeartDescent(), 0.)) * HEART_ROTATION;
}
vec3 convertToBody(vec3 heartPoint) { return HEART_ROTATION * heartPoint + HEART_ORIGIN; }

// A radialFraction of 1 gives the end-diastolic position of the tissue at heartPoint.
vec3 invertMotion(vec3 heartPoint, float radialFraction) {
  vec3 p = invertLongitudinalMotion(heartPoint);
  return mix(p, invertRadialMotion(p), radialFraction);
}

vec3 getRestPoint(vec3 bodyPoint) { return convertToBody(invertMotion(convertToHeart(bodyPoint), 1.)); }

// The forward deformation, by damped fixed-point iteration.
vec3 getMovedPoint(vec3 restPoint) {
  vec3 point = restPoint;
  for (int iteration = 0; iteration < 6; iteration++) {
    point += .85 * (restPoint - getRestPoint(point));
  }
  return point;
}
`;

/** Needs COMMON_GLSL. Declares `loadMotionState`, `getRestPoint` and `getMovedPoint`, all in the body frame. */
export const compileMotion = anatomy => `
${MOTION_STATE_GLSL}
${compileConstants(anatomy)}
float getAkinesia(vec3 p) { return ${compileExpression(anatomy.akinesia)}; }
${LONGITUDINAL_GLSL}
${RADIAL_GLSL}
${CONVERSIONS_GLSL}`;
