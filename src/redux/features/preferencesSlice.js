import { createSlice } from '@reduxjs/toolkit';
import { preferencesSchema } from '../storageSchemas';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    updatePreferences(preferences, { payload: changes }) {
      Object.assign(preferences, changes);
    },
  },
  selectors: {
    selectPreferences: preferences => preferences,
    selectUnitSystem: preferences => preferences.unitSystem,
  },
});

export const { updatePreferences } = preferencesSlice.actions;
export const { selectPreferences, selectUnitSystem } =
  preferencesSlice.selectors;
