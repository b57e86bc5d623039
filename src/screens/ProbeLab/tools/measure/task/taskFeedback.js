import { getView } from '../../../../../content/views';
import { isStripMode } from '../../../../../simulator/imaging/modes/modeSettings';
import { findToolId } from '../../../../../simulator/measurement/catalogue';
import {
  findMomentTime,
  isAtMoment,
  MOMENT_NAMES,
} from '../../../../../simulator/measurement/cine';
import {
  listFaults,
  MEASURABLE_SCORE,
} from '../../../../../simulator/measurement/grading';
import {
  describeCursorMove,
  getCursorError,
  getViewScore,
} from '../../../../../simulator/measurement/placementErrors';
import { selectIsFrozen } from '../../../session/labSelectors';
import { TOOL_DESCRIPTIONS } from '../callipers/toolDescriptions';
import {
  selectActiveCalliper,
  selectTaskDefinition,
} from '../measureSelectors';

const getModeName = ({ modes: [mode] }) =>
  mode === 'm-mode' ? 'M-mode' : mode.toUpperCase();

/** The first thing that the image still needs before the callipers, in a few words; null if nothing. */
function findImageAction(state) {
  const definition = selectTaskDefinition(state);
  const { moment, viewIds } = definition;
  const hasStrip = isStripMode(state.mode);
  if (getViewScore(definition, state) < MEASURABLE_SCORE) {
    return `Get back to ${getView(viewIds[0]).shortName}`;
  }
  if (!findToolId(definition, state.mode)) {
    return `Set the mode to ${getModeName(definition)}`;
  }
  if (getCursorError(definition, state) > 1) {
    const move = describeCursorMove(definition, state);
    return selectIsFrozen(state) ? `Unfreeze, drag ${move}` : `Drag ${move}`;
  }
  if (
    moment === 'sniff' &&
    (!selectIsFrozen(state) || findMomentTime(moment, state) === null)
  ) {
    return 'Adjust › Sniff, then Freeze';
  }
  if (!selectIsFrozen(state)) {
    return 'Press Freeze';
  }
  if (
    moment &&
    !hasStrip &&
    !isAtMoment(moment, state, state.frozenTimeSeconds)
  ) {
    return `Step to ${MOMENT_NAMES[moment].toLowerCase()}`;
  }
  return null;
}

export const isImageMeasurable = state => findImageAction(state) === null;

/** What the learner should do next, short enough for the task's banner. */
export function selectNextAction(state) {
  const calliperAction = selectActiveCalliper(state)
    ? 'Fine-tune, then Check'
    : 'Place the callipers';
  return (
    findImageAction(state) ??
    (state.isMeasuring ? calliperAction : 'Press Measure')
  );
}

/** What to correct first in the active calliper, or null if it passes the task. */
export function findTaskFault(state) {
  const definition = selectTaskDefinition(state);
  const calliper = selectActiveCalliper(state);
  const toolId = findToolId(definition, state.mode);
  if (!toolId) {
    return `This is measured in ${getModeName(
      definition,
    )}. Change the mode and freeze again.`;
  }
  if (calliper.toolId !== toolId) {
    return `Use the ${TOOL_DESCRIPTIONS[toolId].label} tool for this measurement.`;
  }
  return listFaults(definition, calliper)[0]?.message ?? null;
}
