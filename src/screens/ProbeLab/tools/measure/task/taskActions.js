import { getSiteSettings } from '../../../../../content/cases/cursorPlacement';
import {
  isSpectralMode,
  isStripMode,
} from '../../../../../simulator/imaging/modes/modeSettings';
import { getStripDurationSeconds } from '../../../../../simulator/imaging/modes/stripGeometry';
import {
  getMeasurementDefinition,
  getReferencePoints,
} from '../../../../../simulator/measurement/catalogue';
import { findMomentTime } from '../../../../../simulator/measurement/cine';
import { MEASURABLE_SCORE } from '../../../../../simulator/measurement/grading';
import { getExtent } from '../../../../../simulator/measurement/polyline';
import { SNIFF_DURATION_SECONDS } from '../../../../../simulator/physiology/breathing';
import { selectTarget } from '../../../session/labSelectors';
import { createTaskState } from '../../../task/createTaskState';
import { freezeImage, seekCine, startMeasuring } from '../cine/cineActions';
import { selectTaskDefinition } from '../measureSelectors';
import { isImageMeasurable } from './taskFeedback';

/** Guidelines measure spectra at this speed, which also makes a wave wide enough for a finger. */
const MEASURING_SWEEP_MM_PER_SECOND = 100;

/** The session of a measurementTask step: live 2D at the view's target, with a scale that will hold the flow. */
export function createMeasurementTaskState({
  kind,
  measurementId,
  targetViewId,
  caseId,
}) {
  const { modes, siteId } = getMeasurementDefinition(measurementId);
  const state = {
    activity: kind,
    taskMeasurementId: measurementId,
    requiredMatch: MEASURABLE_SCORE,
    ...createTaskState({
      targetViewId,
      caseId,
      start: { viewId: targetViewId },
    }),
  };
  if (!isSpectralMode(modes[0])) {
    return state;
  }
  const { scalesMps, baselineShifts } = getSiteSettings(
    siteId,
    caseId,
    state.pose,
  );
  return {
    ...state,
    scalesMps,
    baselineShifts,
    sweepMmPerSecond: MEASURING_SWEEP_MM_PER_SECOND,
  };
}

/** A time, up to a beat from now, at which a frozen strip has the wave in its middle. */
function getCenteredEndTime(definition, state, timeSeconds) {
  const halfSpanSeconds = getStripDurationSeconds(state.sweepMmPerSecond) / 2;
  const points = getReferencePoints(
    definition,
    state,
    timeSeconds - halfSpanSeconds,
  );
  return getExtent(points, 'x').middle + halfSpanSeconds;
}

/** Sets the view, mode, cursor and frame as a good operator would. */
function showIdealImage(session) {
  const state = session.getState();
  const definition = selectTaskDefinition(state);
  const {
    modes: [mode],
    moment,
    siteId,
  } = definition;
  const { pose, depthMm } = selectTarget(state);
  const timeSeconds = session.getTimeSeconds();
  session.setState({
    ...(isStripMode(mode) && getSiteSettings(siteId, state.caseId, pose)),
    pose,
    depthMm,
    mode,
    sweepMmPerSecond: MEASURING_SWEEP_MM_PER_SECOND,
    sniffTimeSeconds:
      moment === 'sniff' ? timeSeconds - SNIFF_DURATION_SECONDS : null,
  });
  freezeImage(
    session,
    isStripMode(mode)
      ? getCenteredEndTime(definition, session.getState(), timeSeconds)
      : timeSeconds,
  );
  if (!isStripMode(mode)) {
    seekCine(session, findMomentTime(moment ?? 'rest', session.getState()));
  }
}

/** Draws where the callipers belong: beside the learner's own if the image is good, otherwise on an ideal one. */
export function showSolution(session) {
  if (!isImageMeasurable(session.getState())) {
    showIdealImage(session);
  }
  startMeasuring(session);
  session.setState({ isGuideVisible: true });
}
