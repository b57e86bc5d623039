import { getBernoulliGradient } from '../../calculation/formulas';
import { CM_PER_M, MM_PER_CM } from '../../calculation/units';
import { createCurve, getCurveMean } from './periodicCurve';

// A flow is { velocityCurve, areaCm2 }: its velocity in m/s over one beat where it crosses that area.

// Vessels vary in calibre, so their flows are given for this area and scaled along the vessel.
const UNIT_AREA_CM2 = 1;

export const convertGradientToVelocity = gradientMmHg =>
  Math.sqrt(gradientMmHg / getBernoulliGradient(1));

export const getCircleAreaCm2 = radiusMm =>
  Math.PI * (radiusMm / MM_PER_CM) ** 2;

/** Velocity-time integral in cm of a velocity curve over one beat of `cycle`. */
export const getVtiCm = (velocityCurve, cycle) =>
  getCurveMean(velocityCurve) * cycle.periodSeconds * CM_PER_M;

/** Tabulates `computeShape(timeMs, events, argument)` over one beat. */
export const tabulateWaveform = ({ eventTimesMs }, computeShape, argument) =>
  createCurve(phase =>
    computeShape(phase * eventTimesMs.cycleEnd, eventTimesMs, argument),
  );

/** Continuity: scales `shape` so that `volumeMl` crosses `areaCm2` in one beat. */
export function createFlow(cycle, shape, volumeMl, areaCm2 = UNIT_AREA_CM2) {
  const scale = volumeMl / areaCm2 / getVtiCm(shape, cycle);
  return { velocityCurve: shape.map(value => value * scale), areaCm2 };
}

/** `gradientMmHg` sets the velocity, and `volumeMl` then sets the orifice area. Null if `volumeMl` is 0. */
export function createRegurgitantFlow(cycle, shape, volumeMl, gradientMmHg) {
  if (volumeMl === 0) {
    return null;
  }
  const peakMps = convertGradientToVelocity(gradientMmHg);
  const velocityCurve = shape.map(value => value * peakMps);
  return { velocityCurve, areaCm2: volumeMl / getVtiCm(velocityCurve, cycle) };
}
