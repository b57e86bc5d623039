import { createSlice } from '@reduxjs/toolkit';

/**
 * Values that one calculator, or a measuring tool, offers to the calculators.
 * Held in memory only. Maps a measurement id to its values, newest first and
 * one per origin: `{ value, origin: { id, name }, isSimulated, exact?, caseId?, tracedLaLength? }`.
 * `value` is in the measurement's base unit; `exact` is `{ value, unit }` as typed.
 */
export const sharedValuesSlice = createSlice({
  name: 'sharedValues',
  initialState: {},
  reducers: {
    shareValue(state, { payload: { measurementId, ...entry } }) {
      state[measurementId] = [
        entry,
        ...excludeOrigin(state[measurementId], entry.origin.id),
      ];
    },
    withdrawValue(state, { payload: { measurementId, originId } }) {
      setEntries(
        state,
        measurementId,
        excludeOrigin(state[measurementId], originId),
      );
    },
    /** Also withdraws the results that were calculated from simulated values. */
    withdrawSimulatedValues(state) {
      Object.entries(state).forEach(([measurementId, entries]) =>
        setEntries(
          state,
          measurementId,
          entries.filter(entry => !entry.isSimulated),
        ),
      );
    },
    clearSharedValues: () => ({}),
  },
});

function setEntries(state, measurementId, entries) {
  if (entries.length > 0) {
    state[measurementId] = entries;
  } else {
    delete state[measurementId];
  }
}

function excludeOrigin(entries = [], originId) {
  return entries.filter(entry => entry.origin.id !== originId);
}

export const {
  shareValue,
  withdrawValue,
  withdrawSimulatedValues,
  clearSharedValues,
} = sharedValuesSlice.actions;

export const selectSharedValues = state => state.sharedValues;

export const selectSharedValueCount = state =>
  Object.keys(state.sharedValues).length;
