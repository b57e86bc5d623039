/**
 * An in-memory map with AsyncStorage's interface. `initialEntries` maps keys to stored text.
 * Set `isReadFailing` or `isWriteFailing` to make the calls reject.
 */
export function createFakeStorage(initialEntries = {}) {
  const storage = {
    entries: new Map(Object.entries(initialEntries)),
    isReadFailing: false,
    isWriteFailing: false,

    async getItem(key) {
      if (storage.isReadFailing) {
        throw new Error(
          `getItem("${key}") failed because isReadFailing is set.`,
        );
      }
      return storage.entries.get(key) ?? null;
    },

    async setItem(key, text) {
      if (storage.isWriteFailing) {
        throw new Error(
          `setItem("${key}") failed because isWriteFailing is set.`,
        );
      }
      storage.entries.set(key, text);
    },
  };
  return storage;
}
