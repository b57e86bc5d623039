import {
  enterValues,
  openCalculator,
  searchCalculators,
} from '../support/calculators';
import { DEVICES } from '../../scripts/support/devices';
import { expect, test } from '../support/test';

const CONTINUITY_ID = 'aortic-valve-area-vti';
const CONTINUITY_VALUES = { lvotDiameter: '2.0', lvotVti: '20', avVti: '80' };
const NO_FAVOURITES_TEXT = 'Star a calculator or reference to pin it here.';

test.describe('the continuity calculator', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openCalculator(page, CONTINUITY_ID);
  });

  test('gives 0.79 cm² for 2.0 cm, 20 cm and 80 cm, typed with the next key after a reset', async ({
    page,
  }) => {
    await enterValues(page, { avVti: '99' });
    await page.getByTestId('calculator-reset').tap();
    await page.getByTestId('calculator-input-lvotDiameter').tap();
    for (const [key, text] of Object.entries(CONTINUITY_VALUES)) {
      await expect(page.getByTestId(`calculator-input-${key}`)).toBeFocused();
      await page.keyboard.type(text);
      await page.keyboard.press('Enter');
    }
    await expect(page.getByTestId('calculator-result')).toHaveText('0.79');
    await expect(page.getByTestId('calculator-result-unit')).toHaveText('cm²');
    await expect(page.getByText('Educational use only')).toBeInViewport();
  });

  test('shows an inline error and no result for a value above the maximum', async ({
    page,
  }) => {
    await enterValues(page, { ...CONTINUITY_VALUES, lvotDiameter: '4.1' });
    await expect(page.getByTestId('calculator-error-lvotDiameter')).toHaveText(
      'Enter a number from 1 to 4 cm.',
    );
    await expect(page.getByTestId('calculator-result')).toHaveText('—');
  });

  test('turns 20 mm into 2.0 cm without changing the result', async ({
    page,
  }) => {
    await page.getByTestId('unit-option-lvotDiameter-mm').tap();
    await enterValues(page, { ...CONTINUITY_VALUES, lvotDiameter: '20' });
    await expect(page.getByTestId('calculator-result')).toHaveText('0.79');
    await page.getByTestId('unit-option-lvotDiameter-cm').tap();
    await expect(page.getByTestId('calculator-input-lvotDiameter')).toHaveValue(
      '2.0',
    );
    await expect(page.getByTestId('calculator-result')).toHaveText('0.79');
  });
});

test('a starred calculator appears under Favourites until it is unstarred', async ({
  page,
  openApp,
}) => {
  await openApp();
  await searchCalculators(page, '');
  const favourites = page.getByTestId('favourites-section');
  const star = page.getByTestId(
    'favourite-toggle-calculator-body-surface-area',
  );
  await expect(favourites).toContainText(NO_FAVOURITES_TEXT);
  await star.tap();
  await expect(favourites).toContainText('Body surface area');
  await expect(favourites).not.toContainText(NO_FAVOURITES_TEXT);
  await star.tap();
  await expect(favourites).toContainText(NO_FAVOURITES_TEXT);
});

test('a tablet shows the list beside the calculator', async ({
  page,
  openApp,
}) => {
  await openApp();
  await searchCalculators(page, '');
  await page.setViewportSize(DEVICES.tablet.viewport);
  await page.getByTestId('calculator-input-height').waitFor();
  await page.getByTestId('calculator-row-lv-mass-index').tap();
  await expect(page.getByTestId('calculator-input-lvidd')).toBeInViewport();
  await expect(
    page.getByTestId('calculator-row-lv-mass-index'),
  ).toBeInViewport();
});
