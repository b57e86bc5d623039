import { configureStore } from '@reduxjs/toolkit';
import { favouritesSlice } from './features/favouritesSlice';
import { preferencesSlice } from './features/preferencesSlice';
import { progressSlice } from './features/progressSlice';
import { sharedValuesSlice } from './features/sharedValuesSlice';
import {
  setUnreadableKeys,
  storageStatusSlice,
} from './features/storageStatusSlice';
import { readStoredState, writeChangesToStorage } from './persistence';

const REDUCERS = {
  progress: progressSlice.reducer,
  favourites: favouritesSlice.reducer,
  preferences: preferencesSlice.reducer,
  sharedValues: sharedValuesSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
};

/** Creates a store that starts from the data in `storage` and writes its changes back. */
export async function loadStore(storage) {
  const { storedState, unreadableKeys } = await readStoredState(storage);
  const store = configureStore({
    reducer: REDUCERS,
    preloadedState: storedState,
  });
  store.dispatch(setUnreadableKeys(unreadableKeys));
  writeChangesToStorage(store, storage, unreadableKeys);
  return store;
}
