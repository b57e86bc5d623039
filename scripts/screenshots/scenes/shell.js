const createSettingsScene = (name, steps, options) => ({
  name,
  ...options,
  async prepare(page) {
    await page.getByTestId('tab-settings').tap();
    for (const getLocator of steps) {
      await getLocator(page).first().tap();
    }
  },
});

const byTestId = testId => page => page.getByTestId(testId);
const byRole = (role, name) => page => page.getByRole(role, { name });

const UNREADABLE_STORAGE = { progress: { schemaVersion: 2 } };
const LICENCES = byTestId('settings-licences');
const SOURCE_LINK = byRole('link', 'Source page');

export const SHELL_SCENES = [
  {
    name: 'shell-disclaimer',
    storage: { prefs: null },
    prepare: page => page.getByTestId('disclaimer-accept').waitFor(),
  },
  createSettingsScene('settings', []),
  {
    name: 'shell-storage-toast',
    storage: UNREADABLE_STORAGE,
    prepare: page => page.getByTestId('tab-calculators').tap(),
  },
  {
    name: 'settings-storage-warning',
    storage: UNREADABLE_STORAGE,
    async prepare(page) {
      await page.getByTestId('tab-settings').tap();
      await page.getByTestId('toast').waitFor({ state: 'detached' });
    },
  },
  createSettingsScene('settings-reset', [byTestId('settings-reset-progress')]),
  createSettingsScene('settings-about', [byTestId('settings-about')]),
  createSettingsScene('settings-licences', [LICENCES]),
  createSettingsScene('settings-literature', [
    LICENCES,
    byRole('radio', 'Literature'),
  ]),
  createSettingsScene('settings-libraries', [
    LICENCES,
    byRole('radio', 'Libraries'),
  ]),
  createSettingsScene('settings-library', [
    LICENCES,
    byRole('radio', 'Libraries'),
    byRole('button', 'async-storage'),
  ]),
  createSettingsScene('settings-source-loading', [LICENCES, SOURCE_LINK], {
    query: '?gl=off&page=timeout',
  }),
  createSettingsScene('settings-source-offline', [LICENCES, SOURCE_LINK], {
    query: '?gl=off&page=error',
  }),
  createSettingsScene('shell-error-boundary', [LICENCES, SOURCE_LINK], {
    query: '?gl=off&page=crash',
  }),
];
