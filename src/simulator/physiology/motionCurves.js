import { MathUtils } from 'three';
import { computeEase, computePulse } from './periodicCurve';

// Each function maps `timeMs` after the QRS onset to [0, 1], given the event times of cycleEvents.js.

// Wall motion starts during isovolumic contraction, and early relaxation slightly precedes inflow.
const CONTRACTION_LEAD_MS = 20;
const ISOVOLUMIC_SHORTENING_FRACTION = 0.05;
const RELAXATION_LEAD_MS = 12;

const DIASTASIS_LENGTHENING_FRACTION = 0.05;
const ATRIAL_CONDUIT_FRACTION = 0.45;
const OUTFLOW_OPENING_MS = 30;
const OUTFLOW_CLOSING_MS = 35;
const OUTFLOW_DRIFT_FRACTION = 0.1;
const DIASTASIS_OPENING = 0.38;
// The leaflets drift back ahead of the flow: they are half shut before the E wave has ended.
const LEAFLET_DRIFT_TO_DECELERATION_RATIO = 0.85;

/** The integral of a velocity x(1 - x)², which peaks (s′) a third of the way through systole. */
function computeShortening(start, end, timeMs) {
  const fraction = MathUtils.clamp((timeMs - start) / (end - start), 0, 1);
  return 1 - (1 - fraction) ** 3 * (1 + 3 * fraction);
}

/** Ventricular contraction: 0 at end-diastole and 1 at end-systole. */
export function computeContraction(timeMs, events, timing) {
  const start = events.outflowOpening - CONTRACTION_LEAD_MS;

  const relaxationStart = events.inflowOpening - RELAXATION_LEAD_MS;
  const relaxationEnd = relaxationStart + timing.earlyRelaxationMs;
  const atrialFraction =
    1 - timing.earlyRelaxationFraction - DIASTASIS_LENGTHENING_FRACTION;
  return (
    ISOVOLUMIC_SHORTENING_FRACTION * computeEase(0, start, timeMs) +
    (1 - ISOVOLUMIC_SHORTENING_FRACTION) *
      computeShortening(start, events.outflowClosure, timeMs) -
    timing.earlyRelaxationFraction *
      computeEase(relaxationStart, relaxationEnd, timeMs) -
    DIASTASIS_LENGTHENING_FRACTION *
      computeEase(events.outflowClosure, events.cycleEnd, timeMs) -
    atrialFraction * computeEase(events.atrialOnset, events.cycleEnd, timeMs)
  );
}

/** Atrial volume: 0 after atrial contraction and 1 when the inflow valves open. */
export function computeAtrialFilling(timeMs, events, timing) {
  const conduitEnd = events.inflowOpening + timing.earlyRelaxationMs;
  return (
    computeEase(0, events.inflowOpening, timeMs) -
    ATRIAL_CONDUIT_FRACTION *
      computeEase(events.inflowOpening, conduitEnd, timeMs) -
    (1 - ATRIAL_CONDUIT_FRACTION) *
      computeEase(events.atrialOnset, events.cycleEnd, timeMs)
  );
}

/** Mitral and tricuspid opening: the E peak, a partial closure and the A peak. */
export function computeInflowOpening(timeMs, events, timing) {
  const { inflowOpening, ePeak, atrialOnset, aPeak, cycleEnd } = events;
  const driftEnd =
    ePeak + LEAFLET_DRIFT_TO_DECELERATION_RATIO * timing.decelerationTimeMs;
  const eOpening = Math.min(1, 0.45 + 0.55 * timing.eToARatio);
  const aOpening = Math.min(1, 0.45 + 0.45 / timing.eToARatio);
  const earlyOpening =
    computePulse(inflowOpening, ePeak, cycleEnd, Math.min(timeMs, ePeak)) *
    (eOpening -
      (eOpening - DIASTASIS_OPENING) * computeEase(ePeak, driftEnd, timeMs));
  const opening =
    earlyOpening +
    Math.max(aOpening - earlyOpening, 0) *
      computeEase(atrialOnset, aPeak, timeMs);
  return opening * (1 - computeEase(aPeak, cycleEnd, timeMs));
}

/** Aortic and pulmonary opening: the box that M-mode shows. */
export function computeOutflowOpening(timeMs, events) {
  const { outflowOpening: start, outflowClosure: end } = events;
  return (
    computeEase(start, start + OUTFLOW_OPENING_MS, timeMs) *
    (1 - OUTFLOW_DRIFT_FRACTION * computeEase(start, end, timeMs)) *
    (1 - computeEase(end - OUTFLOW_CLOSING_MS, end, timeMs))
  );
}
