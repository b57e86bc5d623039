import { MS_PER_S } from '../../calculation/units';
import { NORMAL_TIMING, computeEventTimes } from './cycleEvents';
import { computeEcg } from './ecg';
import {
  computeAtrialFilling,
  computeContraction,
  computeInflowOpening,
  computeOutflowOpening,
} from './motionCurves';
import { createCurve, sampleCurve, wrapPhase } from './periodicCurve';

/**
 * Tabulates one heartbeat for `timingOverrides` (see NORMAL_TIMING).
 * Phase runs from 0 at the QRS onset to 1 at the next, in proportion to time.
 */
export function createCardiacCycle(timingOverrides = {}) {
  const timing = { ...NORMAL_TIMING, ...timingOverrides };
  const eventTimesMs = computeEventTimes(timing);
  const { outflowOpening, outflowClosure, cycleEnd } = eventTimesMs;
  const tabulateCurve = computeValue =>
    createCurve(phase => computeValue(phase * cycleEnd, eventTimesMs, timing));
  return {
    timing,
    eventTimesMs,
    periodSeconds: cycleEnd / MS_PER_S,
    namedPhases: {
      endDiastole: 0,
      midSystole: (outflowOpening + outflowClosure) / 2 / cycleEnd,
      endSystole: outflowClosure / cycleEnd,
      earlyDiastole: eventTimesMs.ePeak / cycleEnd,
    },
    curves: {
      contraction: tabulateCurve(computeContraction),
      atrialFilling: tabulateCurve(computeAtrialFilling),
      inflowOpening: tabulateCurve(computeInflowOpening),
      outflowOpening: tabulateCurve(computeOutflowOpening),
      ecg: tabulateCurve(computeEcg),
    },
  };
}

/** Cardiac phase in [0, 1) at `timeSeconds`; a QRS complex starts at time 0. */
export const getCardiacPhase = (cycle, timeSeconds) =>
  wrapPhase(timeSeconds / cycle.periodSeconds);

/** The latest time, not after `timeSeconds`, at which the heart is at `phase`. */
export function getPreviousTimeAtPhase(cycle, phase, timeSeconds) {
  const beatIndex = Math.floor(timeSeconds / cycle.periodSeconds - phase);
  return (beatIndex + phase) * cycle.periodSeconds;
}

/** ECG amplitude at `phase`, relative to the R wave. */
export const getEcgValue = (cycle, phase) =>
  sampleCurve(cycle.curves.ecg, phase);
