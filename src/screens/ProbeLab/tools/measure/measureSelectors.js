import {
  findToolId,
  getMeasurementDefinition,
} from '../../../../simulator/measurement/catalogue';
import { isScanShown } from '../../../../simulator/measurement/scan';
import { listToolIds } from '../../../../simulator/measurement/tools';

/** The measurement that a lesson task asks for; undefined in free practice. */
export const selectTaskDefinition = state =>
  getMeasurementDefinition(state.taskMeasurementId);

export function selectToolId(state) {
  const definition = selectTaskDefinition(state);
  return (
    state.toolId ??
    (definition && findToolId(definition, state.mode)) ??
    listToolIds(state.mode)[0]
  );
}

/** The calliper being placed or adjusted, if it is on the image shown; otherwise null. */
export function selectActiveCalliper(state) {
  const calliper =
    state.draftCalliper ??
    state.callipers.find(({ id }) => id === state.activeCalliperId);
  return calliper && isScanShown(calliper.scan, state) ? calliper : null;
}

/** The stored callipers that belong to the image shown. Returns a new array. */
export const listShownCallipers = state =>
  state.callipers.filter(({ scan }) => isScanShown(scan, state));

export const selectNamedCount = state =>
  state.callipers.filter(({ measurementId }) => measurementId).length;
