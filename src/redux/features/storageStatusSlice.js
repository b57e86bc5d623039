import { createSlice } from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { unreadableKeys: [], hasWriteFailed: false },
  reducers: {
    setUnreadableKeys(status, { payload: unreadableKeys }) {
      status.unreadableKeys = unreadableKeys;
    },
    setHasWriteFailed(status, { payload: hasWriteFailed }) {
      status.hasWriteFailed = hasWriteFailed;
    },
  },
  selectors: {
    /** Returns the message that tells the user about a storage failure, or null. */
    selectStorageWarning({ unreadableKeys, hasWriteFailed }) {
      if (unreadableKeys.length > 0) {
        return 'Some saved data could not be read, so changes to it will not be saved. It has been left untouched: restart the app to try again.';
      }
      return hasWriteFailed
        ? 'Your last change could not be saved. It will be saved with your next change; check that the device has free space.'
        : null;
    },
  },
});

export const { setUnreadableKeys, setHasWriteFailed } =
  storageStatusSlice.actions;
export const { selectStorageWarning } = storageStatusSlice.selectors;
