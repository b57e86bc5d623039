import {
  convertGradientToVelocity,
  createFlow,
  createRegurgitantFlow,
  getCircleAreaCm2,
  getVtiCm,
  tabulateWaveform,
} from './flow';
import {
  computeArterialPulse,
  computeDiastolicRegurgitation,
  computeDynamicObstruction,
  computeEjection,
  computeInflow,
  computeSystolicRegurgitation,
  computeVenousReturn,
} from './flowWaveforms';

const TRICUSPID_VALVE_AREA_CM2 = 6.5;
// The tricuspid valve is never stenosed in any case, whatever the mitral valve does.
const TRICUSPID_MAX_DECELERATION_MS = 210;
const TRICUSPID_MAX_E_TO_A_RATIO = 1.5;
// Aortic pressure at valve closure, as a fraction of the pulse pressure above diastolic.
const DICROTIC_PRESSURE_FRACTION = 0.35;
const AORTA_PULSE = { delayMs: 15, reversal: 0.12 };
const ABDOMINAL_PULSE = { delayMs: 70, reversal: 0.22 };
const PULMONARY_VEIN_REVERSAL = 0.45;
const SYSTEMIC_VEIN_WAVES = { sToDRatio: 1.4, reversal: 0.6 };
// Each mL of tricuspid regurgitation blunts the systemic veins' S wave by this much.
const S_WAVE_BLUNTING_PER_ML = 0.03;

/** The jet through a narrowing outflow tract, which carries the same volume as `lvot`. */
function createObstruction(cycle, lvot, gradientMmHg) {
  if (gradientMmHg === 0) {
    return null;
  }
  const peakMps = convertGradientToVelocity(gradientMmHg);
  const velocityCurve = tabulateWaveform(cycle, computeDynamicObstruction).map(
    (narrowing, index) =>
      lvot.velocityCurve[index] * (1 - narrowing) + peakMps * narrowing,
  );
  const volumeMl = lvot.areaCm2 * getVtiCm(lvot.velocityCurve, cycle);
  return { velocityCurve, areaCm2: volumeMl / getVtiCm(velocityCurve, cycle) };
}

/** Ejection into an artery, less the retrograde flow of aortic regurgitation. */
function createArterialFlow(cycle, pulse, volumes, aorticRegurgitation) {
  const flow = createFlow(
    cycle,
    tabulateWaveform(cycle, computeArterialPulse, pulse),
    volumes.ejectedMl,
  );
  aorticRegurgitation?.velocityCurve.forEach((velocityMps, index) => {
    flow.velocityCurve[index] -=
      (velocityMps * aorticRegurgitation.areaCm2) / flow.areaCm2;
  });
  return flow;
}

function computeVolumes(strokeVolumeMl, parameters) {
  const mitralRegurgitantMl =
    strokeVolumeMl * parameters.mitralRegurgitantFraction;
  const aorticRegurgitantMl =
    strokeVolumeMl * parameters.aorticRegurgitantFraction;
  return {
    mitralRegurgitantMl,
    aorticRegurgitantMl,
    tricuspidRegurgitantMl: parameters.tricuspidRegurgitantVolumeMl,
    ejectedMl: strokeVolumeMl - mitralRegurgitantMl,
    mitralInflowMl: strokeVolumeMl - aorticRegurgitantMl,
    forwardMl: strokeVolumeMl - mitralRegurgitantMl - aorticRegurgitantMl,
  };
}

function createLeftHeartFlows(clinicalCase, cycle, volumes, lvotDiameterMm) {
  const { haemodynamics: parameters, bloodPressure } = clinicalCase;
  const { systolicMmHg, diastolicMmHg } = bloodPressure;
  const { leftAtrialPressureMmHg, dynamicLvotGradientMmHg } = parameters;
  const ejection = tabulateWaveform(cycle, computeEjection);
  const createEjection = areaCm2 =>
    createFlow(cycle, ejection, volumes.ejectedMl, areaCm2);
  const lvot = createEjection(getCircleAreaCm2(lvotDiameterMm / 2));
  const aorticRegurgitation = createRegurgitantFlow(
    cycle,
    tabulateWaveform(
      cycle,
      computeDiastolicRegurgitation,
      parameters.aorticRegurgitationHalfTimeMs,
    ),
    volumes.aorticRegurgitantMl,
    diastolicMmHg +
      DICROTIC_PRESSURE_FRACTION * (systolicMmHg - diastolicMmHg) -
      leftAtrialPressureMmHg,
  );
  const createArtery = pulse =>
    createArterialFlow(cycle, pulse, volumes, aorticRegurgitation);
  return {
    lvot,
    aorticValve: createEjection(
      Math.min(parameters.aorticValveAreaCm2, lvot.areaCm2),
    ),
    lvotObstruction: createObstruction(cycle, lvot, dynamicLvotGradientMmHg),
    aorticRegurgitation,
    aorta: createArtery(AORTA_PULSE),
    abdominalAorta: createArtery(ABDOMINAL_PULSE),
    mitralInflow: createFlow(
      cycle,
      tabulateWaveform(cycle, computeInflow, cycle.timing),
      volumes.mitralInflowMl,
      parameters.mitralValveAreaCm2,
    ),
    mitralRegurgitation: createRegurgitantFlow(
      cycle,
      tabulateWaveform(cycle, computeSystolicRegurgitation),
      volumes.mitralRegurgitantMl,
      systolicMmHg + dynamicLvotGradientMmHg - leftAtrialPressureMmHg,
    ),
  };
}

function createRightHeartFlows(
  { haemodynamics: parameters },
  cycle,
  volumes,
  rvotDiameterMm,
) {
  const { timing, eventTimesMs } = cycle;
  const { tricuspidRegurgitantVolumeMl: regurgitantMl } = parameters;
  const inflowTiming = {
    eToARatio: Math.min(timing.eToARatio, TRICUSPID_MAX_E_TO_A_RATIO),
    decelerationTimeMs: Math.min(
      timing.decelerationTimeMs,
      TRICUSPID_MAX_DECELERATION_MS,
    ),
  };
  const peakMs =
    eventTimesMs.outflowOpening + parameters.pulmonaryAccelerationMs;
  return {
    tricuspidInflow: createFlow(
      cycle,
      tabulateWaveform(cycle, computeInflow, inflowTiming),
      volumes.forwardMl + regurgitantMl,
      TRICUSPID_VALVE_AREA_CM2,
    ),
    tricuspidRegurgitation: createRegurgitantFlow(
      cycle,
      tabulateWaveform(cycle, computeSystolicRegurgitation),
      regurgitantMl,
      parameters.rvSystolicPressureMmHg - parameters.rightAtrialPressureMmHg,
    ),
    rvOutflow: createFlow(
      cycle,
      tabulateWaveform(cycle, computeEjection, peakMs),
      volumes.forwardMl,
      getCircleAreaCm2(rvotDiameterMm / 2),
    ),
  };
}

function createVenousFlows({ haemodynamics: parameters }, cycle, volumes) {
  const createReturn = waves =>
    createFlow(
      cycle,
      tabulateWaveform(cycle, computeVenousReturn, waves),
      volumes.forwardMl,
    );
  return {
    pulmonaryVeins: createReturn({
      sToDRatio: parameters.pulmonaryVeinSToDRatio,
      reversal: PULMONARY_VEIN_REVERSAL,
    }),
    systemicVeins: createReturn({
      ...SYSTEMIC_VEIN_WAVES,
      sToDRatio:
        SYSTEMIC_VEIN_WAVES.sToDRatio -
        S_WAVE_BLUNTING_PER_ML * parameters.tricuspidRegurgitantVolumeMl,
    }),
  };
}

/**
 * Every flow of one heart, from the anatomy's total `strokeVolumeMl` and its outflow diameters.
 * A flow that the case lacks is null.
 */
export function createHaemodynamics(
  clinicalCase,
  cycle,
  { strokeVolumeMl, lvotDiameterMm, rvotDiameterMm },
) {
  const volumes = computeVolumes(strokeVolumeMl, clinicalCase.haemodynamics);
  return {
    volumes,
    flows: {
      ...createLeftHeartFlows(clinicalCase, cycle, volumes, lvotDiameterMm),
      ...createRightHeartFlows(clinicalCase, cycle, volumes, rvotDiameterMm),
      ...createVenousFlows(clinicalCase, cycle, volumes),
    },
  };
}
