import { CASES } from '../../../../content/cases';
import { getViewTarget } from '../../../../content/views';
import { openCompare } from '../../session/labActions';
import { selectIsMatched, selectIsReady } from '../../session/labSelectors';
import {
  LIVE_IMAGE_STATE,
  NO_MEASUREMENTS_STATE,
} from '../measure/measureState';
import {
  getFocusAngleDeg,
  getInitialPlacement,
  getSitePlacement,
} from '../modes/modeActions';

/** A probe that had found the view keeps it, although the new heart lies differently. */
function getCaseChangeState(state, caseFields) {
  const { pose, depthMm } = getViewTarget(state.viewId, caseFields.caseId);
  const changes = {
    ...LIVE_IMAGE_STATE,
    ...NO_MEASUREMENTS_STATE,
    ...(selectIsMatched(state) && { pose }),
    ...(selectIsReady(state) && { status: 'loading' }),
    ...caseFields,
    answeredCaseId: null,
    depthMm,
  };
  return {
    ...changes,
    ...getInitialPlacement({ ...state, ...changes }, getFocusAngleDeg(state)),
  };
}

export function changeCase(session, caseId) {
  const state = session.getState();
  const caseFields = { caseId, isCaseHidden: false };
  session.setState(
    caseId === state.caseId
      ? caseFields
      : getCaseChangeState(state, caseFields),
  );
}

/** Hides a case other than the current one. `randomFraction` lies in [0, 1). */
export function startUnknownCase(session, randomFraction = Math.random()) {
  const state = session.getState();
  const otherCases = CASES.filter(({ id }) => id !== state.caseId);
  const { id } = otherCases[Math.floor(randomFraction * otherCases.length)];
  session.setState(
    getCaseChangeState(state, { caseId: id, isCaseHidden: true }),
  );
}

export function answerUnknownCase(session, answeredCaseId) {
  session.setState({ isCaseHidden: false, answeredCaseId });
}

/** Puts the probe on `viewId` and the scanner in `mode`, on `siteId` or else the view's usual site. */
export function showFinding(session, { viewId, mode, siteId }) {
  const state = session.getState();
  const { pose, depthMm } = getViewTarget(viewId, state.caseId);
  const changes = {
    ...LIVE_IMAGE_STATE,
    viewId,
    pose,
    depthMm,
    mode,
    cameraOrbit: null,
    isOrbiting: false,
    isAdjusting: false,
  };
  const nextState = { ...state, ...changes };
  session.setState({
    ...changes,
    ...(siteId
      ? getSitePlacement(nextState, siteId)
      : getInitialPlacement(nextState)),
  });
}

/** Sets the scanner up as in one of the case's real scans, and opens Compare on it. */
export function compareWithScan(session, scan) {
  showFinding(session, scan);
  openCompare(session);
}
