import fc from 'fast-check';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import {
  selectFavourites,
  toggleFavourite,
} from '../../../src/redux/features/favouritesSlice';
import {
  selectPreferences,
  updatePreferences,
} from '../../../src/redux/features/preferencesSlice';
import {
  openLessonStep,
  selectLessonProgress,
  selectProgressEntries,
} from '../../../src/redux/features/progressSlice';
import { selectStorageWarning } from '../../../src/redux/features/storageStatusSlice';
import { loadStore } from '../../../src/redux/store';

const TIMESTAMP = '2027-01-10T09:00:00.000Z';
const FAVOURITE = {
  id: 'calculator:stroke-volume',
  itemType: 'calculator',
  itemId: 'stroke-volume',
  createdAt: TIMESTAMP,
};
const LESSON = {
  lessonId: 'plax',
  state: 'inProgress',
  currentStep: 2,
  passedStepIds: ['quiz'],
  updatedAt: TIMESTAMP,
};

// Version 1 of the stored format. Every later release must open these values whole.
const STORED_ENTRIES = {
  progress: JSON.stringify({ schemaVersion: 1, lessons: [LESSON] }),
  favourites: JSON.stringify({ schemaVersion: 1, items: [FAVOURITE] }),
  prefs: JSON.stringify({
    schemaVersion: 1,
    disclaimerAccepted: true,
    unitSystem: 'alternative',
  }),
};

const referenceToggle = toggleFavourite({
  itemType: 'reference',
  itemId: 'tapse',
});
const waitForWrites = () => new Promise(setImmediate);

async function loadState(entries) {
  return (await loadStore(createFakeStorage(entries))).getState();
}

async function dispatchAndWrite(store, action) {
  store.dispatch(action);
  await waitForWrites();
}

describe('reading', () => {
  test('empty storage gives the defaults', async () => {
    expect(await loadState({})).toMatchObject({
      progress: { lessons: [] },
      favourites: { items: [] },
      preferences: { disclaimerAccepted: false, unitSystem: 'metric' },
    });
  });

  test('version 1 data opens whole', async () => {
    expect(await loadState(STORED_ENTRIES)).toMatchObject({
      progress: { lessons: [LESSON] },
      favourites: { items: [FAVOURITE] },
      preferences: { disclaimerAccepted: true, unitSystem: 'alternative' },
    });
  });

  test('corrupt JSON resets its own key and no other', async () => {
    expect(
      await loadState({ ...STORED_ENTRIES, progress: '{"lessons": [' }),
    ).toMatchObject({
      progress: { lessons: [] },
      favourites: { items: [FAVOURITE] },
      preferences: { disclaimerAccepted: true },
    });
  });

  test('an invalid entry does not drop its neighbours', async () => {
    const progress = JSON.stringify({
      schemaVersion: 1,
      lessons: [{ lessonId: 7 }, LESSON],
    });
    expect(selectProgressEntries(await loadState({ progress }))).toEqual([
      LESSON,
    ]);
  });

  test('an invalid preference does not reset the others', async () => {
    const prefs = JSON.stringify({
      schemaVersion: 1,
      disclaimerAccepted: true,
      unitSystem: 'imperial',
    });
    expect(selectPreferences(await loadState({ prefs }))).toMatchObject({
      disclaimerAccepted: true,
      unitSystem: 'metric',
    });
  });

  test('a favourite stored twice is read once', async () => {
    const favourites = JSON.stringify({
      schemaVersion: 1,
      items: [FAVOURITE, FAVOURITE],
    });
    expect(selectFavourites(await loadState({ favourites }))).toEqual([
      FAVOURITE,
    ]);
  });

  test('arbitrary text under one key never affects another key', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async progress => {
        expect(
          selectFavourites(await loadState({ ...STORED_ENTRIES, progress })),
        ).toEqual([FAVOURITE]);
      }),
      { seed: 1 },
    ));
});

describe('writing', () => {
  test('a change is there after a relaunch', async () => {
    const storage = createFakeStorage();
    await dispatchAndWrite(
      await loadStore(storage),
      openLessonStep({ lessonId: 'plax', stepIndex: 2 }),
    );
    const relaunchedState = (await loadStore(storage)).getState();
    expect(selectLessonProgress(relaunchedState, 'plax')).toMatchObject({
      state: 'inProgress',
      currentStep: 2,
    });
  });

  test('a corrupt key is overwritten by its next change', async () => {
    const storage = createFakeStorage({ favourites: 'not JSON' });
    await dispatchAndWrite(await loadStore(storage), referenceToggle);
    expect(JSON.parse(storage.entries.get('favourites'))).toMatchObject({
      schemaVersion: 1,
      items: [{ itemId: 'tapse' }],
    });
  });

  test('data from a later schemaVersion is never overwritten', async () => {
    const favourites = JSON.stringify({ schemaVersion: 2, groups: [] });
    const storage = createFakeStorage({ favourites });
    await dispatchAndWrite(await loadStore(storage), referenceToggle);
    expect(storage.entries.get('favourites')).toBe(favourites);
  });
});

describe('after a failed read', () => {
  let storage;
  let store;

  beforeEach(async () => {
    storage = createFakeStorage(STORED_ENTRIES);
    storage.isReadFailing = true;
    store = await loadStore(storage);
  });

  test('the app runs on the defaults', () => {
    expect(selectFavourites(store.getState())).toEqual([]);
  });

  test('the user is told that changes will not be saved', () => {
    expect(selectStorageWarning(store.getState())).toMatch('will not be saved');
  });

  test('a change leaves the stored data alone', async () => {
    await dispatchAndWrite(store, referenceToggle);
    expect(Object.fromEntries(storage.entries)).toEqual(STORED_ENTRIES);
  });
});

describe('after a failed write', () => {
  let storage;
  let store;

  beforeEach(async () => {
    storage = createFakeStorage(STORED_ENTRIES);
    store = await loadStore(storage);
    storage.isWriteFailing = true;
    await dispatchAndWrite(store, referenceToggle);
    storage.isWriteFailing = false;
  });

  test('the change stays in memory', () => {
    expect(selectFavourites(store.getState())).toHaveLength(2);
  });

  test('the user is told', () => {
    expect(selectStorageWarning(store.getState())).toMatch(
      'could not be saved',
    );
  });

  test('the next change to another key retries it', async () => {
    await dispatchAndWrite(store, updatePreferences({ appearance: 'dark' }));
    expect(JSON.parse(storage.entries.get('favourites')).items).toHaveLength(2);
  });

  test('a successful retry clears the warning', async () => {
    await dispatchAndWrite(store, updatePreferences({ appearance: 'dark' }));
    expect(selectStorageWarning(store.getState())).toBeNull();
  });
});
