import { isGreater } from '../../calculation/rounding';
import { MS_PER_S } from '../../calculation/units';
import { getCursorSite } from '../../content/cases/cursorPlacement';
import { getView } from '../../content/views';
import { isGatedMode, isSpectralMode } from '../imaging/modes/modeSettings';
import {
  MEASUREMENT_DEFINITIONS,
  findToolId,
  readTrueValue,
  readValue,
} from './catalogue';
import {
  MOMENT_NAMES,
  PHASE_MOMENTS,
  getPhaseOffsetSeconds,
  isAtMoment,
} from './cine';
import {
  getCalliperTimeSeconds,
  getCursorError,
  getOffsetMm,
  getPositionError,
  getViewScore,
} from './placementErrors';

/** The match score from which a view is good enough to measure in. */
export const MEASURABLE_SCORE = 75;
/** An oblique view can still be named, so that the learner sees the error that it causes. */
const RECOGNISABLE_SCORE = 20;
/** In tolerances. A misplaced cursor can still be named; one further off is on another structure. */
const RECOGNISABLE_CURSOR_ERROR = 2.5;
/** Keeps names that share a tool in the order of their cursor errors when every wave error is infinite. */
const MAX_RANKED_ERROR = 10;

const isAtDefinedMoment = ({ moment }, calliper) =>
  !moment ||
  isAtMoment(moment, calliper.scan, getCalliperTimeSeconds(calliper));

function describeViewFault(definition, { scan }) {
  const score = getViewScore(definition, scan);
  return (
    score < MEASURABLE_SCORE &&
    `The view is only a ${score}% match for ${
      getView(definition.viewIds[0]).shortName
    }. Improve it before you measure.`
  );
}

function describeCursorFault(definition, { scan }) {
  return (
    getCursorError(definition, scan) > 1 &&
    `The ${isGatedMode(scan.mode) ? 'gate' : 'cursor'} is off its target (${
      getCursorSite(definition.siteId).name
    }). Unfreeze and move it.`
  );
}

function describeMomentFault(definition, calliper) {
  const { moment } = definition;
  if (isAtDefinedMoment(definition, calliper)) {
    return false;
  }
  if (!PHASE_MOMENTS.includes(moment)) {
    return moment === 'sniff'
      ? 'This is not the peak of a sniff. Unfreeze, press Sniff under Adjust, freeze, and go to the narrowest frame.'
      : 'The patient is sniffing here. Choose a frame at rest.';
  }
  const offsetMs = Math.round(
    MS_PER_S *
      getPhaseOffsetSeconds(
        moment,
        calliper.scan.caseId,
        getCalliperTimeSeconds(calliper),
      ),
  );
  return `You measured ${Math.abs(offsetMs)} ms ${
    offsetMs < 0 ? 'before' : 'after'
  } ${MOMENT_NAMES[moment].toLowerCase()}.`;
}

function describePositionFault(definition, calliper) {
  if (getPositionError(definition, calliper) <= 1) {
    return false;
  }
  const subject =
    calliper.toolId === 'border' ? 'Part of the trace' : 'A calliper';
  const fault = isSpectralMode(calliper.scan.mode)
    ? 'That is not the right wave.'
    : `${subject} is ${Math.round(
        getOffsetMm(definition, calliper),
      )} mm out of place.`;
  return `${fault} ${definition.placement}`;
}

/** Whether `value` is near the true value, or near the best that the method can read if that differs. */
export function isAccurate(definition, caseId, value) {
  const { tolerance, relativeTolerance, getBestReading } = definition;
  const isNear = expected =>
    !isGreater(
      Math.abs(value - expected),
      tolerance ?? relativeTolerance * expected,
    );
  return (
    isNear(readTrueValue(definition, caseId)) ||
    Boolean(getBestReading && isNear(getBestReading(caseId)))
  );
}

function describeValueFault(definition, calliper) {
  const value = readValue(definition, calliper);
  if (value === null) {
    return `The line must fall towards the baseline. ${definition.placement}`;
  }
  const trueValue = readTrueValue(definition, calliper.scan.caseId);
  const errorPercent = Math.round(
    (100 * Math.abs(value - trueValue)) / trueValue,
  );
  return (
    !isAccurate(definition, calliper.scan.caseId, value) &&
    `That reads ${errorPercent}% too ${value > trueValue ? 'high' : 'low'}. ${
      definition.placement
    }`
  );
}

/** In the order in which the learner should correct them. Each returns a message, or false. */
const FAULT_DESCRIBERS = {
  view: describeViewFault,
  cursor: describeCursorFault,
  moment: describeMomentFault,
  position: describePositionFault,
  value: describeValueFault,
};

/** `[{ id, message }]`, empty for a correct measurement. `calliper` must be of the definition's tool and mode. */
export const listFaults = (definition, calliper) =>
  Object.entries(FAULT_DESCRIBERS)
    .map(([id, describeFault]) => ({
      id,
      message: describeFault(definition, calliper),
    }))
    .filter(({ message }) => message);

/** The definitions that fit the calliper's view, mode, tool, cursor and phase, the likeliest first. */
export function suggestDefinitions(calliper) {
  const { scan, toolId } = calliper;
  return MEASUREMENT_DEFINITIONS.filter(
    definition =>
      findToolId(definition, scan.mode) === toolId &&
      getViewScore(definition, scan) >= RECOGNISABLE_SCORE &&
      getCursorError(definition, scan) <= RECOGNISABLE_CURSOR_ERROR &&
      isAtDefinedMoment(definition, calliper) &&
      definition.getTrueValue(scan.caseId) !== null &&
      readValue(definition, calliper) !== null,
  )
    .map(definition => ({
      definition,
      error:
        getCursorError(definition, scan) +
        Math.min(getPositionError(definition, calliper), MAX_RANKED_ERROR),
    }))
    .sort((first, second) => first.error - second.error)
    .map(({ definition }) => definition);
}
