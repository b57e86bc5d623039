import { expect, test } from '../support/test';

test('a reference is found, read, starred and still pinned after a relaunch', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByTestId('tab-references').tap();
  await page.getByTestId('reference-search-input').fill('tapse');
  await page.getByTestId('reference-row-tapse').tap();

  const detail = page.getByTestId('reference-detail');
  await expect(detail.getByLabel('Normal, > 17 mm')).toBeInViewport();
  await expect(detail.getByText('Educational use only')).toBeInViewport();
  await expect(
    detail.getByTestId('source-link-ase-2025-right-heart'),
  ).toContainText('ASE 2025');

  await page
    .getByTestId('favourite-toggle-reference-tapse')
    .filter({ visible: true })
    .tap();
  await page.reload();
  await page.getByTestId('tab-references').tap();
  await expect(page.getByTestId('favourite-row-reference-tapse')).toContainText(
    '> 17 mm',
  );
});
