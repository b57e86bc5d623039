import { computeEase, computePulse } from './periodicCurve';

// Each function gives a relative velocity at `timeMs` after the QRS onset, from the event times of
// cycleEvents.js. The forward peak is 1 unless the comment says otherwise.

// An exponent below 1 rounds the shoulders of a sine pulse.
const EJECTION_ROUNDNESS = 0.8;
const REGURGITATION_ROUNDNESS = 0.5;
const DIASTASIS_LEVEL = 0.06;
const INFLOW_CLOSING_MS = 25;
const JET_ONSET_MS = 30;
const OBSTRUCTION_PEAK_FRACTION = 0.74;
const OBSTRUCTION_CONCAVITY = 4.8;
const ARTERIAL_REVERSAL_MS = 120;
const RUN_OFF_MS = 220;
const RUN_OFF_LEVEL = 0.08;
const VENOUS_WAVE_MS = 320;

/** Ventricular ejection that peaks at `peakMs`. */
export const computeEjection = (timeMs, events, peakMs = events.ejectionPeak) =>
  computePulse(events.outflowOpening, peakMs, events.outflowClosure, timeMs) **
  EJECTION_ROUNDNESS;

/** Ventricular filling: an E wave of height 1 with a linear deceleration, then the A wave. */
export function computeInflow(timeMs, events, timing) {
  const { inflowOpening, ePeak, atrialOnset, aPeak, cycleEnd } = events;
  const earlyWave =
    timeMs < ePeak
      ? computePulse(inflowOpening, ePeak, cycleEnd, timeMs)
      : Math.max(
          1 - (timeMs - ePeak) / timing.decelerationTimeMs,
          DIASTASIS_LEVEL,
        );
  const atrialWave =
    computePulse(atrialOnset, aPeak, cycleEnd, timeMs) / timing.eToARatio;
  return Math.max(
    earlyWave * computeEase(cycleEnd, cycleEnd - INFLOW_CLOSING_MS, timeMs),
    atrialWave,
  );
}

/** Mitral or tricuspid regurgitation, which spans both isovolumic periods. */
export const computeSystolicRegurgitation = (timeMs, { inflowOpening }) =>
  computePulse(0, inflowOpening / 2, inflowOpening, timeMs) **
  REGURGITATION_ROUNDNESS;

/** Aortic regurgitation, whose gradient halves in `halfTimeMs`, from valve closure to the next opening. */
export function computeDiastolicRegurgitation(timeMs, events, halfTimeMs) {
  const { outflowOpening, outflowClosure, cycleEnd } = events;
  const elapsedMs = (timeMs - outflowClosure + cycleEnd) % cycleEnd;
  const durationMs = cycleEnd - outflowClosure + outflowOpening;
  const decay =
    ((1 - Math.SQRT1_2) * Math.max(elapsedMs - JET_ONSET_MS, 0)) / halfTimeMs;
  return (
    computeEase(0, JET_ONSET_MS, elapsedMs) *
    (1 - decay) *
    computeEase(durationMs, durationMs - outflowOpening, elapsedMs)
  );
}

/** The late-peaking rise in velocity as the outflow tract narrows during ejection. */
export function computeDynamicObstruction(timeMs, events) {
  const { outflowOpening: start, outflowClosure: end } = events;
  const peak = start + OBSTRUCTION_PEAK_FRACTION * (end - start);
  const pulse = computePulse(start, peak, end, timeMs);
  return timeMs < peak ? pulse ** OBSTRUCTION_CONCAVITY : pulse;
}

/** The pulse in an artery: forward flow, a brief reversal and diastolic run-off, after `delayMs`. */
export function computeArterialPulse(timeMs, events, { delayMs, reversal }) {
  const { outflowOpening, ejectionPeak, outflowClosure } = events;
  const localMs = timeMs - delayMs;
  const forwardEnd = outflowClosure - ARTERIAL_REVERSAL_MS / 4;
  const reversalEnd = forwardEnd + ARTERIAL_REVERSAL_MS;
  const computeWave = (start, durationMs) =>
    computePulse(start, start + durationMs / 3, start + durationMs, localMs);
  return (
    computePulse(outflowOpening, ejectionPeak, forwardEnd, localMs) -
    reversal * computeWave(forwardEnd, ARTERIAL_REVERSAL_MS) +
    RUN_OFF_LEVEL * computeWave(reversalEnd, RUN_OFF_MS)
  );
}

/** Venous return: an S wave of height `sToDRatio`, a D wave of height 1, and atrial reversal. */
export function computeVenousReturn(timeMs, events, { sToDRatio, reversal }) {
  const { outflowOpening, outflowClosure, inflowOpening, ePeak } = events;
  const { atrialOnset, aPeak, cycleEnd } = events;
  const midSystole = (outflowOpening + outflowClosure) / 2;
  const diastolicEnd = Math.min(ePeak + VENOUS_WAVE_MS, aPeak);
  return (
    sToDRatio * computePulse(0, midSystole, inflowOpening, timeMs) +
    computePulse(outflowClosure, ePeak, diastolicEnd, timeMs) -
    reversal * computePulse(atrialOnset, aPeak, cycleEnd, timeMs)
  );
}
