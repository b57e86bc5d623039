import { screen } from '@testing-library/react-native';
import { createStoredFavourites } from '../../../dev/fixtures/storedFavourites';
import {
  createCompletedEntry,
  createProgressStorage,
} from '../../../dev/fixtures/storedProgress';
import { version } from '../../../package.json';
import { PALETTES } from '../../../src/theme/palette';
import { openTab, pressTestId, renderApp } from '../../support/renderApp';

const STORED_VALUES = {
  ...createProgressStorage(createCompletedEntry('plax')),
  favourites: createStoredFavourites(['reference', 'tapse']),
};

let storage;
const readStoredValue = key => JSON.parse(storage.entries.get(key));

beforeEach(async () => {
  ({ storage } = await renderApp({ storedValues: STORED_VALUES }));
  await openTab('settings');
});

test('the chosen unit system is stored', async () => {
  await pressTestId('settings-unitSystem-alternative');
  expect(readStoredValue('prefs').unitSystem).toBe('alternative');
});

test('the unit system says what it changes', async () => {
  await pressTestId('settings-unitSystem-alternative');
  expect(screen.getByText(/inches and pounds/)).toBeOnTheScreen();
});

test('the dark appearance overrides a light system', async () => {
  await pressTestId('settings-appearance-dark');
  expect(screen.getByText('Appearance')).toHaveStyle({
    color: PALETTES.dark.text,
  });
});

describe('Reset progress', () => {
  beforeEach(() => pressTestId('settings-reset-progress'));

  test('clears the lessons once it is confirmed', async () => {
    await pressTestId('reset-progress-confirm');
    expect(readStoredValue('progress').lessons).toEqual([]);
  });

  test('keeps the favourites', async () => {
    await pressTestId('reset-progress-confirm');
    expect(readStoredValue('favourites')).toEqual(STORED_VALUES.favourites);
  });

  test('changes nothing when it is cancelled', async () => {
    await pressTestId('reset-progress-cancel');
    expect(readStoredValue('progress')).toEqual(STORED_VALUES.progress);
  });
});

test.each([
  ['the version', `Version ${version}`],
  ['the disclaimer', /never for diagnosis/],
  ['that no clinician has reviewed the content', /No clinician has reviewed/],
  ['the privacy statement', /collects no data/],
  ['the limits of the simulation', /A touchscreen cannot teach/],
])('About shows %s', async (_, expectedText) => {
  await pressTestId('settings-about');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
