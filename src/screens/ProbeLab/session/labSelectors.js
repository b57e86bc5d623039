import { getView, getViewTarget } from '../../../content/views';
import { isStripMode } from '../../../simulator/imaging/modes/modeSettings';
import { getMatchScore } from '../../../simulator/probe/matchScore';

export const selectView = state => getView(state.viewId);

export const selectTarget = state => getViewTarget(state.viewId, state.caseId);

export const selectMatchScore = state =>
  getMatchScore(state.pose, selectTarget(state));

export const selectIsMatched = state =>
  selectMatchScore(state) >= state.requiredMatch;

export const selectIsFrozen = state => state.frozenTimeSeconds !== null;

export const selectIsReady = state => state.status === 'ready';

/** Show me, rock, Compare and the view picker belong to free practice, not to lesson tasks. */
export const selectIsFreePractice = state => state.activity === 'practice';

/** The final check hides the meter, the hints, the labels and the guide. */
export const selectHasGuidance = state => state.activity !== 'finalCheck';

/** Compare, the strip modes and a frozen image all need the larger part of the screen. */
export const selectIsImageEnlarged = state =>
  state.isComparing || isStripMode(state.mode) || selectIsFrozen(state);

/** A pinned checklist is hidden while the image is enlarged. */
export const selectIsChecklistShown = state =>
  state.isChecklistPinned && !selectIsImageEnlarged(state);
