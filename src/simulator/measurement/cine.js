// The cine loop is the CINE_DURATION_SECONDS of lab time before Freeze was pressed.
// A moment is 'endDiastole', 'midSystole', 'endSystole', 'rest' (not sniffing) or 'sniff'.
import { getCaseCycle } from '../../content/cases';
import { sumValues, findMinimum } from '../../utils/arrays';
import {
  SNIFF_PEAK_SECONDS,
  getInspiration,
  getSniff,
} from '../physiology/breathing';
import { getPreviousTimeAtPhase } from '../physiology/cardiacCycle';

/** Longer than a breath, with time to spare for reaching Freeze after a sniff. */
export const CINE_DURATION_SECONDS = 8;
export const CINE_FRAME_SECONDS = 0.02;
export const PHASE_MOMENTS = ['endDiastole', 'midSystole', 'endSystole'];

export const MOMENT_NAMES = {
  endDiastole: 'End-diastole',
  midSystole: 'Mid-systole',
  endSystole: 'End-systole',
  rest: 'Rest',
  sniff: 'Sniff',
};

const PHASE_TOLERANCE_SECONDS = 0.05;
const MIN_PEAK_SNIFF = 0.9;
const MAX_RESTING_SNIFF = 0.1;

/** The start of the loop's beat with the least breathing motion: at end-expiration, where guidelines measure, and clear of a sniff. */
function findEndExpiratoryBeatStart({
  caseId,
  cineEndTimeSeconds,
  sniffTimeSeconds,
}) {
  const cycle = getCaseCycle(caseId);
  const { periodSeconds, namedPhases } = cycle;
  const lastStart = getPreviousTimeAtPhase(
    cycle,
    0,
    cineEndTimeSeconds - periodSeconds,
  );
  const beatStarts = Array.from(
    { length: Math.floor(CINE_DURATION_SECONDS / periodSeconds) - 1 },
    (_, index) => lastStart - index * periodSeconds,
  );
  return findMinimum(beatStarts, start =>
    sumValues(
      PHASE_MOMENTS.map(
        moment => start + namedPhases[moment] * periodSeconds,
      ).map(time => getInspiration(time) + getSniff(time, sniffTimeSeconds)),
    ),
  );
}

/**
 * The time of `moment` in the loop of `cine`, which is { caseId, cineEndTimeSeconds, sniffTimeSeconds }.
 * Null for the sniff if the loop holds none.
 */
export function findMomentTime(moment, cine) {
  const { caseId, cineEndTimeSeconds, sniffTimeSeconds } = cine;
  if (moment === 'sniff') {
    const peakTime = (sniffTimeSeconds ?? Infinity) + SNIFF_PEAK_SECONDS;
    const ageSeconds = cineEndTimeSeconds - peakTime;
    return ageSeconds >= 0 && ageSeconds <= CINE_DURATION_SECONDS
      ? peakTime
      : null;
  }
  const { namedPhases, periodSeconds } = getCaseCycle(caseId);
  const phase = moment === 'rest' ? 0 : namedPhases[moment];
  return findEndExpiratoryBeatStart(cine) + phase * periodSeconds;
}

/** `seconds` less the nearest whole number of the case's beats. */
function wrapToNearestBeat(caseId, seconds) {
  const { periodSeconds } = getCaseCycle(caseId);
  return seconds - Math.round(seconds / periodSeconds) * periodSeconds;
}

/** Seconds from the nearest occurrence of a phase to `timeSeconds`; negative before it. */
export function getPhaseOffsetSeconds(moment, caseId, timeSeconds) {
  const { namedPhases, periodSeconds } = getCaseCycle(caseId);
  return wrapToNearestBeat(
    caseId,
    timeSeconds - namedPhases[moment] * periodSeconds,
  );
}

export function isAtMoment(moment, { caseId, sniffTimeSeconds }, timeSeconds) {
  if (PHASE_MOMENTS.includes(moment)) {
    return (
      Math.abs(getPhaseOffsetSeconds(moment, caseId, timeSeconds)) <=
      PHASE_TOLERANCE_SECONDS
    );
  }
  const sniff = getSniff(timeSeconds, sniffTimeSeconds);
  return moment === 'sniff'
    ? sniff >= MIN_PEAK_SNIFF
    : sniff <= MAX_RESTING_SNIFF;
}
