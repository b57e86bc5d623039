import { RETURNING_USER_PREFS } from '../../dev/fixtures/storedPreferences';

/**
 * Opens the preview at `url` with `storage` (key to JSON value) as the stored data.
 * The data is written once, so a reload keeps what the app stored since.
 */
export async function openApp(page, url, storage = {}) {
  await page.addInitScript(entries => {
    if (window.top === window && !sessionStorage.getItem('isSeeded')) {
      sessionStorage.setItem('isSeeded', 'true');
      entries.forEach(([key, value]) =>
        localStorage.setItem(key, JSON.stringify(value)),
      );
    }
  }, Object.entries({ prefs: RETURNING_USER_PREFS, ...storage }));
  await page.goto(url, { timeout: 240_000 });
}
