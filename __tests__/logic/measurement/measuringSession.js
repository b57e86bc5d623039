import { getSiteState } from '../../../src/content/cases/cursorPlacement';
import { getViewTarget } from '../../../src/content/views';
import { createLabSession } from '../../../src/screens/ProbeLab/session/createLabSession';
import { nameActiveCalliper } from '../../../src/screens/ProbeLab/tools/measure/callipers/calliperActions';
import { createCalliperDrag } from '../../../src/screens/ProbeLab/tools/measure/callipers/calliperTouches';
import { createProjection } from '../../../src/screens/ProbeLab/tools/measure/callipers/projection';
import {
  freezeImage,
  seekCine,
  startMeasuring,
} from '../../../src/screens/ProbeLab/tools/measure/cine/cineActions';
import { selectActiveCalliper } from '../../../src/screens/ProbeLab/tools/measure/measureSelectors';
import { isStripMode } from '../../../src/simulator/imaging/modes/modeSettings';
import {
  findToolId,
  getMeasurementDefinition,
  getReferencePoints,
} from '../../../src/simulator/measurement/catalogue';
import { findMomentTime } from '../../../src/simulator/measurement/cine';
import { sampleSpline } from '../../../src/simulator/measurement/polyline';

export const FREEZE_TIME_SECONDS = 20;

/** The size that a frozen image has on a 360 pt phone. */
export const PHONE_VIEWPORTS = {
  sector: { x: 0, y: 0, width: 360, height: 280 },
};

export const createPhoneSession = overrides =>
  createLabSession({ viewports: PHONE_VIEWPORTS, ...overrides });

/** Drags one finger through `touches`, in viewport points. */
export function dragThrough(session, [start, ...touches]) {
  const drag = createCalliperDrag(session, start);
  touches.forEach(drag.move);
  drag.finish();
}

/** Draws over `points`, in the image's own coordinates; a single point is approached from beside it. */
export function drawOver(session, { toolId, points }) {
  const touches = (toolId === 'border' ? sampleSpline(points) : points).map(
    createProjection(session.getState()).project,
  );
  dragThrough(
    session,
    touches.length > 1
      ? touches
      : [{ ...touches[0], x: touches[0].x + 10 }, ...touches],
  );
}

/** Freezes the image in which `measurementId` is made, with `overrides` applied to the ideal lab state. */
export function freezeIdealImage(session, measurementId, overrides) {
  const definition = getMeasurementDefinition(measurementId);
  const { caseId } = session.getState();
  const {
    modes: [mode],
    viewIds: [viewId],
    moment,
    siteId,
  } = definition;
  const { pose, depthMm } = getViewTarget(viewId, caseId);
  session.setState({
    ...(isStripMode(mode)
      ? getSiteState(siteId, caseId)
      : { viewId, pose, depthMm, mode }),
    sniffTimeSeconds: moment === 'sniff' ? FREEZE_TIME_SECONDS - 2 : null,
    ...overrides,
  });
  freezeImage(session, FREEZE_TIME_SECONDS);
  if (moment) {
    seekCine(session, findMomentTime(moment, session.getState()));
  }
  startMeasuring(session);
  session.setState({ toolId: findToolId(definition, mode) });
}

/** Draws where the callipers belong, after `transformPoint`, and returns the calliper. */
export function drawReference(
  session,
  measurementId,
  transformPoint = point => point,
) {
  const state = session.getState();
  const points = getReferencePoints(
    getMeasurementDefinition(measurementId),
    state,
    FREEZE_TIME_SECONDS - 1.5,
  );
  drawOver(session, {
    toolId: state.toolId,
    points: points.map(transformPoint),
  });
  return selectActiveCalliper(session.getState());
}

export function takeMeasurement(session, measurementId, transformPoint) {
  freezeIdealImage(session, measurementId);
  drawReference(session, measurementId, transformPoint);
  nameActiveCalliper(session, measurementId);
}
