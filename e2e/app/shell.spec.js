import { readdirSync } from 'node:fs';
import { expect, test } from '../support/test';

const MODEL_AND_CLIP_PATTERN = /\.(glb|mp4)$/;

async function openLicences(page) {
  await page.getByTestId('tab-settings').tap();
  await page.getByTestId('settings-licences').tap();
}

/** Scrolls the virtualised list down to the fonts, and returns the text of every row before them. */
async function readLicenceRows(page) {
  const rowTexts = new Set();
  await expect(async () => {
    await page
      .getByTestId('licence-list')
      .evaluate(list => list.scrollBy(0, 2 * list.clientHeight));
    (await page.getByTestId(/^licence-row-/).allInnerTexts()).forEach(text =>
      rowTexts.add(text),
    );
    expect([...rowTexts].join()).toContain('Inter typeface');
  }).toPass({ intervals: [100] });
  const allTexts = [...rowTexts];
  return allTexts.slice(
    0,
    allTexts.findIndex(text => text.includes('Inter typeface')),
  );
}

test('acceptance check 1: the disclaimer shows on first launch only', async ({
  page,
  openApp,
}) => {
  await openApp({ storage: { prefs: null } });
  await page.getByTestId('disclaimer-accept').tap();
  await expect(page.getByTestId('tab-probe-lab')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('tab-probe-lab')).toBeVisible();
  await expect(page.getByTestId('disclaimer-accept')).toHaveCount(0);
});

test('acceptance check 11: offline, a source link shows the message and the app stays usable', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await openLicences(page);
  await context.setOffline(true);
  await page.getByRole('link', { name: 'Source page' }).first().tap();
  await expect(page.getByText('Source page unavailable offline')).toBeVisible();

  await page.getByTestId('source-page-back').tap();
  await expect(page.getByTestId('licence-list')).toBeVisible();
});

test('acceptance check 12: every bundled clip and model has creator, licence and changes', async ({
  page,
  openApp,
}) => {
  const fileCount = readdirSync('assets', { recursive: true }).filter(file =>
    MODEL_AND_CLIP_PATTERN.test(file),
  ).length;
  await openApp();
  await openLicences(page);
  const creditedRows = (await readLicenceRows(page)).filter(text =>
    /Creator: \S.*Licence: \S.*Changes: \S/s.test(text),
  );
  expect(creditedRows.length).toBeGreaterThanOrEqual(fileCount);
});
