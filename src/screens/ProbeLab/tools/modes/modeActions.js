import { DEFAULT_CASE_ID } from '../../../../content/cases';
import {
  getSiteSettings,
  getSiteState,
  listCursorSites,
} from '../../../../content/cases/cursorPlacement';
import {
  DEFAULT_MODE_SETTINGS,
  isStripMode,
} from '../../../../simulator/imaging/modes/modeSettings';
import {
  selectIsFreePractice,
  selectMatchScore,
  selectTarget,
} from '../../session/labSelectors';
import { LIVE_IMAGE_STATE } from '../measure/measureState';

/** Below this match score the image is too far from the view for its sites to be in the plane. */
const MIN_SITE_SCORE = 70;
/** A new mode keeps to a site that lies within this angle of the previous mode's cursor or box. */
const NEARBY_SITE_DEG = 6;

/** The sites of the current view and mode. A hidden case lists a normal heart's, because a regurgitation site would reveal the diagnosis. */
export const listSites = ({ caseId, isCaseHidden, viewId, mode }) =>
  mode === '2d'
    ? []
    : listCursorSites(isCaseHidden ? DEFAULT_CASE_ID : caseId, viewId, mode);

const isViewOnScreen = state => selectMatchScore(state) >= MIN_SITE_SCORE;

/** The settings for `siteId` in the current image, or for the target pose while the probe is elsewhere. */
export function getSitePlacement(state, siteId) {
  const { pose } = isViewOnScreen(state) ? state : selectTarget(state);
  return {
    ...getSiteSettings(siteId, state.caseId, pose),
    sweepMmPerSecond: state.sweepMmPerSecond,
    siteId,
    isOnSite: true,
  };
}

/** The angle of the cursor or colour box, or null in 2D. */
export function getFocusAngleDeg({ mode, colourBox, cursorAngleDeg }) {
  if (mode === '2d') {
    return null;
  }
  return mode === 'colour' ? colourBox.centerAngleDeg : cursorAngleDeg;
}

/** The settings with which `state.mode` opens: on the site at `focusAngleDeg`, else on the view's usual site. */
export function getInitialPlacement(state, focusAngleDeg = null) {
  const placements = listSites(state).map(({ id }) =>
    getSitePlacement(state, id),
  );
  const isNearby = ({ cursorAngleDeg }) =>
    focusAngleDeg !== null &&
    Math.abs(cursorAngleDeg - focusAngleDeg) <= NEARBY_SITE_DEG;
  return (
    placements.find(isNearby) ??
    placements[0] ?? {
      ...DEFAULT_MODE_SETTINGS,
      mode: state.mode,
      siteId: null,
      isOnSite: false,
    }
  );
}

/** Free practice opens the mode on a site. In a lesson task, placing the cursor is the learner's job. */
export function changeMode(session, mode) {
  const state = session.getState();
  const shouldPlace = selectIsFreePractice(state) && mode !== state.mode;
  session.setState({
    ...LIVE_IMAGE_STATE,
    ...(shouldPlace &&
      getInitialPlacement({ ...state, mode }, getFocusAngleDeg(state))),
    mode,
    isAdjusting: false,
    isOrbiting: false,
  });
}

/** Puts the cursor or box on `siteId`, and the probe on the view if it is not there. */
export function moveToSite(session, siteId) {
  const state = session.getState();
  session.setState({
    ...(!isViewOnScreen(state) &&
      getSiteState(siteId, state.caseId, state.viewId)),
    ...getSitePlacement(state, siteId),
  });
}

/** The mode fields after a change to `viewId`. A view is found in 2D, so only colour stays on. */
export function getViewChangeState(state, viewId) {
  const mode = isStripMode(state.mode) ? '2d' : state.mode;
  return {
    ...LIVE_IMAGE_STATE,
    ...getInitialPlacement({ ...state, viewId, mode }),
  };
}
