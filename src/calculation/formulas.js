/** The physical and geometric relations that the calculators are built from. */
import { CM_PER_M, ML_PER_L } from './units';

const MYOCARDIAL_DENSITY_G_PER_ML = 1.04;
const IVC_NORMAL_DIAMETER_CM = 2.1;
const RIGHT_ATRIAL_PRESSURES_MMHG = { normal: 3, intermediate: 8, high: 15 };

export function getCircleArea(diameter) {
  return Math.PI * (diameter / 2) ** 2;
}

/** Returns the fall from `initial` to `final` as a percentage of `initial`. */
export function getPercentDecrease(initial, final) {
  return ((initial - final) / initial) * 100;
}

/** Returns the volume, in mL, that crosses a circular orifice in one beat. */
export function getStrokeVolume(diameterCm, vtiCm) {
  return getCircleArea(diameterCm) * vtiCm;
}

export function getLvotStrokeVolume({ lvotDiameter, lvotVti }) {
  return getStrokeVolume(lvotDiameter, lvotVti);
}

export function getMitralStrokeVolume({
  mitralAnnulusDiameter,
  mitralAnnulusVti,
}) {
  return getStrokeVolume(mitralAnnulusDiameter, mitralAnnulusVti);
}

/** Returns L/min. */
export function getCardiacOutput(lvotDiameterCm, lvotVtiCm, heartRateBpm) {
  return (getStrokeVolume(lvotDiameterCm, lvotVtiCm) * heartRateBpm) / ML_PER_L;
}

/**
 * Returns a valve area in cm² by the continuity equation. `lvotFlow` and
 * `valveFlow` are two VTIs or two peak velocities, in the same unit.
 */
export function getContinuityArea(lvotDiameterCm, lvotFlow, valveFlow) {
  return (getCircleArea(lvotDiameterCm) * lvotFlow) / valveFlow;
}

/** Returns mmHg, by the simplified Bernoulli equation. */
export function getBernoulliGradient(velocityMPerS) {
  return 4 * velocityMPerS ** 2;
}

/** Returns the flow, in mL/s, through a hemispheric isovelocity surface. */
function getPisaFlowRate(radiusCm, aliasingVelocityCmPerS) {
  return 2 * Math.PI * radiusCm ** 2 * aliasingVelocityCmPerS;
}

/** Returns cm². */
export function getPisaOrificeArea(
  radiusCm,
  aliasingVelocityCmPerS,
  jetVelocityMPerS,
) {
  return (
    getPisaFlowRate(radiusCm, aliasingVelocityCmPerS) /
    (jetVelocityMPerS * CM_PER_M)
  );
}

/** Returns grams, by the cube formula with Devereux's regression correction. */
export function getLvMass(septumCm, cavityCm, posteriorWallCm) {
  const wallVolumeMl =
    (septumCm + cavityCm + posteriorWallCm) ** 3 - cavityCm ** 3;
  return 0.8 * MYOCARDIAL_DENSITY_G_PER_ML * wallVolumeMl + 0.6;
}

/** Returns the volume, in mL, of an ellipsoid from two orthogonal sections. */
export function getAreaLengthVolume(firstAreaCm2, secondAreaCm2, lengthCm) {
  return (8 * firstAreaCm2 * secondAreaCm2) / (3 * Math.PI * lengthCm);
}

/** Returns mL. */
export function getTeichholzVolume(diameterCm) {
  return (7 * diameterCm ** 3) / (2.4 + diameterCm);
}

/** Returns mmHg. A collapse of exactly 50% counts as collapsing. */
export function getRightAtrialPressure(maxDiameterCm, minDiameterCm) {
  const isDilated = maxDiameterCm > IVC_NORMAL_DIAMETER_CM;
  const isCollapsing = minDiameterCm <= maxDiameterCm / 2;
  if (!isDilated && isCollapsing) {
    return RIGHT_ATRIAL_PRESSURES_MMHG.normal;
  }
  if (isDilated && !isCollapsing) {
    return RIGHT_ATRIAL_PRESSURES_MMHG.high;
  }
  return RIGHT_ATRIAL_PRESSURES_MMHG.intermediate;
}

/** Returns the valve area, in cm², on the line from rest to stress at 250 mL/s. */
export function getProjectedValveArea({
  restValveArea,
  stressValveArea,
  restFlowRate,
  stressFlowRate,
}) {
  const normalFlowRateMlPerS = 250;
  const slope =
    (stressValveArea - restValveArea) / (stressFlowRate - restFlowRate);
  return restValveArea + slope * (normalFlowRateMlPerS - restFlowRate);
}
