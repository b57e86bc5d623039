import { computeEase, wrapPhase } from './periodicCurve';

export const BREATH_PERIOD_SECONDS = 4.5;
export const SNIFF_DURATION_SECONDS = 1.2;
/** Time from the start of a sniff to the middle of its plateau. */
export const SNIFF_PEAK_SECONDS = 0.4;

// Fractions of a breath: inspiration, expiration, then a pause. Time 0 lies at the start of the pause.
const INSPIRATION_START = 0.25;
const INSPIRATION_END = 0.6;
const SNIFF_RISE_SECONDS = 0.25;
const SNIFF_RELEASE_START_SECONDS = 0.55;

/** Quiet breathing: 0 at end-expiration (as at time 0) and 1 at end-inspiration. */
export function getInspiration(timeSeconds) {
  const phase = wrapPhase(timeSeconds / BREATH_PERIOD_SECONDS);
  return (
    computeEase(INSPIRATION_START, INSPIRATION_END, phase) -
    computeEase(INSPIRATION_END, 1, phase)
  );
}

/** Strength in [0, 1] of a sniff that starts at `sniffTimeSeconds`, which is null for none. */
export function getSniff(timeSeconds, sniffTimeSeconds) {
  if (sniffTimeSeconds === null) {
    return 0;
  }
  const elapsedSeconds = timeSeconds - sniffTimeSeconds;
  return (
    computeEase(0, SNIFF_RISE_SECONDS, elapsedSeconds) -
    computeEase(
      SNIFF_RELEASE_START_SECONDS,
      SNIFF_DURATION_SECONDS,
      elapsedSeconds,
    )
  );
}
