import { createStorageAtStep } from '../../dev/fixtures/storedProgress';
import { openCurrentTask } from '../support/lessonTask';
import { waitForLabReady } from '../support/probeLab';
import { expect, test } from '../support/test';

const LOCAL_PROTOCOLS = ['blob:', 'data:'];

async function tapInOrder(page, testIds) {
  for (const testId of testIds) {
    await page.getByTestId(testId).filter({ visible: true }).first().tap();
  }
}

test('no screen makes a request that leaves the app’s origin', async ({
  page,
  openApp,
}) => {
  const foreignUrls = [];
  const { origin } = new URL(process.env.PREVIEW_URL);
  await page.route(
    url => url.origin !== origin && !LOCAL_PROTOCOLS.includes(url.protocol),
    route => {
      foreignUrls.push(route.request().url());
      return route.abort();
    },
  );

  await openApp({
    storage: {
      prefs: null,
      ...createStorageAtStep('plax', 'fix-plax'),
    },
  });
  await tapInOrder(page, ['disclaimer-accept']);
  await waitForLabReady(page);
  await tapInOrder(page, [
    'view-picker',
    'view-option-rv-inflow',
    'compare-button',
  ]);
  await page.getByTestId('reference-clip').waitFor();
  await openCurrentTask(page);
  await tapInOrder(page, ['task-leave', 'lesson-back', 'header-back']);
  await tapInOrder(page, [
    'tab-calculators',
    /^calculator-row-/,
    'header-back',
  ]);
  await tapInOrder(page, [
    'tab-references',
    /^reference-row-/,
    /^source-link-/,
    'header-back',
    'header-back',
  ]);
  await tapInOrder(page, [
    'tab-settings',
    'settings-about',
    'settings-licences',
  ]);
  await page.getByTestId('licence-list').waitFor();

  expect(foreignUrls).toEqual([]);
});
