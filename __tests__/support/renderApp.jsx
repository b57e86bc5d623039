import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { RETURNING_USER_PREFS } from '../../dev/fixtures/storedPreferences';

/** Runs the pending promise callbacks and effects, such as storage reads and writes. */
export function flushPromises() {
  return act(async () => {});
}

/**
 * Renders the real app on the fakes, for a user who has accepted the disclaimer.
 * `storedValues` maps storage keys to JSON values; `platform` replaces single fakes.
 */
export async function renderApp({
  storedValues = {},
  platform: overrides = {},
} = {}) {
  const storedEntries = Object.entries({
    prefs: RETURNING_USER_PREFS,
    ...storedValues,
  }).map(([key, value]) => [key, JSON.stringify(value)]);
  const platform = createFakePlatform({
    storage: createFakeStorage(Object.fromEntries(storedEntries)),
    ...overrides,
  });
  render(<App platform={platform} />);
  await flushPromises();
  return { platform, storage: platform.storage };
}

export async function pressTestId(testId) {
  fireEvent.press(screen.getByTestId(testId));
  await flushPromises();
}

/** `tabName` is 'probe-lab', 'lessons', 'calculators', 'references' or 'settings'. */
export function openTab(tabName) {
  return pressTestId(`tab-${tabName}`);
}
