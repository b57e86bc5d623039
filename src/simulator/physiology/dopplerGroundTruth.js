import { getBernoulliGradient } from '../../calculation/formulas';
import { CM_PER_M, MM_PER_CM } from '../../calculation/units';
import { LATERAL_EXCURSION_RATIO } from '../anatomy/parameters';
import { getVtiCm } from './flow';
import { getCurvePeak } from './periodicCurve';

// The septal hinge also swings anteriorly, so only this fraction of its excursion is towards the apex.
const SEPTAL_APICAL_FRACTION = 0.97;

/** The part of a curve table between two times in ms after the QRS onset. */
function sliceCurve(curve, { eventTimesMs }, startMs, endMs) {
  const getIndex = timeMs =>
    Math.round((timeMs / eventTimesMs.cycleEnd) * curve.length);
  return curve.subarray(getIndex(startMs), getIndex(endMs));
}

/** The mean of the instantaneous gradients while blood flows. */
function getMeanGradientMmHg(velocityCurve) {
  const velocities = velocityCurve.filter(velocityMps => velocityMps > 0);
  const sum = velocities.reduce(
    (total, velocityMps) => total + getBernoulliGradient(velocityMps),
    0,
  );
  return sum / velocities.length;
}

const getPeakMps = flow => flow && getCurvePeak(flow.velocityCurve);

function getOutflowValues({ haemodynamics }, cycle, flows) {
  const { lvot, aorticValve, lvotObstruction, rvOutflow } = flows;
  const { timing } = cycle;
  // Continuous-wave Doppler shows the fastest flow on its line, whichever level that comes from.
  const envelope = aorticValve.velocityCurve.map((velocityMps, index) =>
    Math.max(velocityMps, lvotObstruction?.velocityCurve[index] ?? 0),
  );
  return {
    lvotVelocity: getPeakMps(lvot),
    lvotVti: getVtiCm(lvot.velocityCurve, cycle),
    avVelocity: getCurvePeak(envelope),
    avVti: getVtiCm(envelope, cycle),
    peakGradient: getBernoulliGradient(getCurvePeak(envelope)),
    meanGradient: getMeanGradientMmHg(envelope),
    valveArea: aorticValve.areaCm2,
    lvEjectionTime: timing.ejectionMs,

    rvotVti: getVtiCm(rvOutflow.velocityCurve, cycle),
    rvotAccelerationTime: haemodynamics.pulmonaryAccelerationMs,
  };
}

function getInflowValues(cycle, { mitralInflow }) {
  const { velocityCurve, areaCm2 } = mitralInflow;
  const { eToARatio, decelerationTimeMs } = cycle.timing;
  const { inflowOpening, atrialOnset } = cycle.eventTimesMs;
  const eVelocity =
    CM_PER_M *
    getCurvePeak(sliceCurve(velocityCurve, cycle, inflowOpening, atrialOnset));
  return {
    eVelocity,
    aVelocity: eVelocity / eToARatio,
    decelerationTime: decelerationTimeMs,
    // The gradient halves when a linearly falling velocity reaches 1/√2 of its peak.
    pressureHalfTime: (1 - Math.SQRT1_2) * decelerationTimeMs,
    mitralPeakVelocity: getCurvePeak(velocityCurve),
    mitralVti: getVtiCm(velocityCurve, cycle),
    mitralMeanGradient: getMeanGradientMmHg(velocityCurve),
    mitralValveArea: areaCm2,
  };
}

function getRegurgitationValues({ haemodynamics }, { flows, volumes }) {
  const { mitralRegurgitation, aorticRegurgitation } = flows;
  return {
    mrVelocity: getPeakMps(mitralRegurgitation),
    mrOrificeArea: mitralRegurgitation?.areaCm2 ?? null,
    mrVolume: volumes.mitralRegurgitantMl,
    arVelocity: getPeakMps(aorticRegurgitation),
    arOrificeArea: aorticRegurgitation?.areaCm2 ?? null,
    arVolume: volumes.aorticRegurgitantMl,
    arPressureHalfTime:
      aorticRegurgitation && haemodynamics.aorticRegurgitationHalfTimeMs,
    trVelocity: getPeakMps(flows.tricuspidRegurgitation),
    rightAtrialPressure: haemodynamics.rightAtrialPressureMmHg,
    pasp: haemodynamics.rvSystolicPressureMmHg,
  };
}

/** The annulus moves in proportion to contraction, so its velocity is excursion × contraction rate. */
function getAnnulusValues(cycle, contractionRates, { annularExcursionMm }) {
  const { outflowClosure, atrialOnset } = cycle.eventTimesMs;
  const excursionCm = annularExcursionMm / MM_PER_CM;
  const earlyRates = sliceCurve(
    contractionRates,
    cycle,
    outflowClosure,
    atrialOnset,
  );
  const ePrime = -excursionCm * Math.min(...earlyRates);
  return {
    septalEPrime: SEPTAL_APICAL_FRACTION * ePrime,
    lateralEPrime: LATERAL_EXCURSION_RATIO * ePrime,
    septalSPrime:
      SEPTAL_APICAL_FRACTION * excursionCm * getCurvePeak(contractionRates),
  };
}

/**
 * What a perfectly aligned Doppler study would measure, by measurement id; null where the case has
 * no such flow. Velocities are in m/s, except E, A, e′ and s′ in cm/s; VTIs in cm; times in ms;
 * areas in cm²; volumes in mL; pressures in mmHg.
 */
export function computeDopplerGroundTruth({
  clinicalCase,
  cycle,
  contractionRates,
  haemodynamics,
  heart,
}) {
  return {
    heartRate: cycle.timing.heartRateBpm,
    strokeVolume: haemodynamics.volumes.ejectedMl,
    forwardStrokeVolume: haemodynamics.volumes.forwardMl,
    ...getOutflowValues(clinicalCase, cycle, haemodynamics.flows),
    ...getInflowValues(cycle, haemodynamics.flows),
    ...getRegurgitationValues(clinicalCase, haemodynamics),
    ...getAnnulusValues(cycle, contractionRates, heart),
  };
}
