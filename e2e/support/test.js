import { expect, test as baseTest } from '@playwright/test';
import { openApp } from '../../scripts/support/openApp';

export { expect };

export const test = baseTest.extend({
  /** `openApp({ storage, query })` opens the preview as a user who has accepted the disclaimer. */
  openApp: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await provide(({ storage, query = '' } = {}) =>
      openApp(page, `${process.env.PREVIEW_URL}/${query}`, storage),
    );
    expect(pageErrors).toEqual([]);
  },
});
