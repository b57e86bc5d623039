import {
  findToolId,
  getMeasurementDefinition,
  getReferencePoints,
} from '../../../../../simulator/measurement/catalogue';
import { getCalliperTimeSeconds } from '../../../../../simulator/measurement/placementErrors';
import { createScan } from '../../../../../simulator/measurement/scan';
import { isAtMoment } from '../../../../../simulator/measurement/cine';
import { isStripMode } from '../../../../../simulator/imaging/modes/modeSettings';
import { getStripDurationSeconds } from '../../../../../simulator/imaging/modes/stripGeometry';
import { selectActiveCalliper } from '../measureSelectors';

/**
 * `{ toolId, points }` for where the task's callipers, or the active named ones, belong on the image shown.
 * Null unless the guide is switched on and the mode and the frame suit the measurement.
 */
export function createGuide(state) {
  const calliper = selectActiveCalliper(state);
  const definition = getMeasurementDefinition(
    state.taskMeasurementId ?? calliper?.measurementId,
  );
  const toolId =
    state.isGuideVisible && definition && findToolId(definition, state.mode);
  if (!toolId) {
    return null;
  }
  const { moment } = definition;
  if (
    moment &&
    !isStripMode(state.mode) &&
    !isAtMoment(moment, state, state.frozenTimeSeconds)
  ) {
    return null;
  }
  const nearTimeSeconds = calliper
    ? getCalliperTimeSeconds(calliper)
    : state.frozenTimeSeconds -
      getStripDurationSeconds(state.sweepMmPerSecond) / 2;
  return {
    toolId,
    points: getReferencePoints(definition, createScan(state), nearTimeSeconds),
  };
}
