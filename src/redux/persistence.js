import { setHasWriteFailed } from './features/storageStatusSlice';
import {
  SCHEMA_VERSION,
  favouritesSchema,
  preferencesSchema,
  progressSchema,
} from './storageSchemas';

const STORED_SLICES = [
  { key: 'progress', sliceName: 'progress', schema: progressSchema },
  { key: 'favourites', sliceName: 'favourites', schema: favouritesSchema },
  { key: 'prefs', sliceName: 'preferences', schema: preferencesSchema },
];

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Rejects when the stored value may be intact but cannot be used. Corrupt data gives the defaults. */
async function readSlice(storage, { key, schema }) {
  const storedValue = parseJson(await storage.getItem(key));
  if (storedValue?.schemaVersion > SCHEMA_VERSION) {
    throw new Error(
      `Key "${key}" has schemaVersion ${storedValue.schemaVersion}; expected ${SCHEMA_VERSION}.`,
    );
  }
  return schema.safeParse(storedValue).data ?? schema.parse({});
}

/** Reads each key on its own, so that one failure leaves the others whole. */
export async function readStoredState(storage) {
  const results = await Promise.allSettled(
    STORED_SLICES.map(slice => readSlice(storage, slice)),
  );
  const storedState = {};
  const unreadableKeys = [];
  STORED_SLICES.forEach(({ key, sliceName }, index) => {
    if (results[index].status === 'fulfilled') {
      storedState[sliceName] = results[index].value;
    } else {
      unreadableKeys.push(key);
    }
  });
  return { storedState, unreadableKeys };
}

/**
 * Writes each change of a stored slice to `storage`, in order. A slice whose write failed stays
 * unsaved, so the next change to any slice writes it again. `unreadableKeys` are never written.
 */
export function writeChangesToStorage(store, storage, unreadableKeys) {
  const writableSlices = STORED_SLICES.filter(
    ({ key }) => !unreadableKeys.includes(key),
  );
  const savedState = { ...store.getState() };
  let previousState = store.getState();
  let writeQueue = Promise.resolve();

  function listChangedSlices(baseState) {
    return writableSlices.filter(
      ({ sliceName }) => store.getState()[sliceName] !== baseState[sliceName],
    );
  }

  async function writeSlice({ key, sliceName }) {
    const sliceState = store.getState()[sliceName];
    await storage.setItem(
      key,
      JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...sliceState }),
    );
    savedState[sliceName] = sliceState;
  }

  async function writeUnsavedSlices() {
    const results = await Promise.allSettled(
      listChangedSlices(savedState).map(writeSlice),
    );
    store.dispatch(
      setHasWriteFailed(results.some(({ status }) => status === 'rejected')),
    );
  }

  store.subscribe(() => {
    if (listChangedSlices(previousState).length > 0) {
      previousState = store.getState();
      writeQueue = writeQueue.then(writeUnsavedSlices);
    }
  });
}
