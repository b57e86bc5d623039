/** Timing of a healthy adult heart at rest. A case overrides what differs. */
export const NORMAL_TIMING = {
  heartRateBpm: 65,
  preEjectionMs: 70,
  ejectionMs: 300,
  // Time to peak aortic velocity as a fraction of the ejection time.
  ejectionPeakFraction: 0.3,
  isovolumicRelaxationMs: 75,
  decelerationTimeMs: 180,
  eToARatio: 1.4,
  // Duration of the early diastolic wall motion (the e′ wave), and its share of the whole lengthening.
  earlyRelaxationMs: 130,
  earlyRelaxationFraction: 0.66,
};

const MILLISECONDS_PER_MINUTE = 60000;
const E_ACCELERATION_MS = 75;
// The atria contract during the PR interval, and the inflow valves shut at the QRS onset.
const ATRIAL_CONTRACTION_MS = 135;
const ATRIAL_PEAK_TO_QRS_MS = 62;

/** Times of the mechanical events in ms after the QRS onset, in ascending order. */
export function computeEventTimes(timing) {
  const cycleEnd = MILLISECONDS_PER_MINUTE / timing.heartRateBpm;
  const outflowOpening = timing.preEjectionMs;
  const outflowClosure = outflowOpening + timing.ejectionMs;
  const inflowOpening = outflowClosure + timing.isovolumicRelaxationMs;
  return {
    outflowOpening,
    ejectionPeak:
      outflowOpening + timing.ejectionMs * timing.ejectionPeakFraction,
    outflowClosure,
    inflowOpening,
    ePeak: inflowOpening + E_ACCELERATION_MS,
    atrialOnset: cycleEnd - ATRIAL_CONTRACTION_MS,
    aPeak: cycleEnd - ATRIAL_PEAK_TO_QRS_MS,
    cycleEnd,
  };
}
