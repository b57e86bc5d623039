import { screen } from '@testing-library/react-native';
import { createStoredFavourites } from '../../../dev/fixtures/storedFavourites';
import { enterValues, getField } from '../../support/calculatorControls';
import { openTab, pressTestId, renderApp } from '../../support/renderApp';
import { resizeWindow } from '../../support/resizeWindow';

async function renderTab(tabName, storedValues) {
  resizeWindow(960, 600);
  await renderApp({ storedValues });
  await openTab(tabName);
}

test.each([
  ['calculators', 'Body surface area (Mosteller)'],
  ['references', 'LV end-diastolic diameter'],
])('%s opens on its first item, %s', async (tabName, name) => {
  await renderTab(tabName);
  expect(screen.getByRole('header', { name })).toBeOnTheScreen();
});

test('a tab opens on its first known favourite of its own type', async () => {
  await renderTab('references', {
    favourites: createStoredFavourites(
      ['calculator', 'stroke-volume'],
      ['reference', 'no-such-reference'],
      ['reference', 'tapse'],
    ),
  });
  expect(screen.getByRole('header', { name: 'TAPSE' })).toBeOnTheScreen();
});

test('a new favourite does not replace the open calculator', async () => {
  await renderTab('calculators');
  await enterValues({ height: '180' });
  await pressTestId('favourite-toggle-calculator-lv-mass-index');
  expect(getField('height')).toHaveDisplayValue('180');
});

test('the star beside the heading pins the open calculator', async () => {
  await renderTab('calculators');
  await pressTestId('calculator-detail-favourite');
  expect(
    screen.getByTestId('favourite-row-calculator-body-surface-area'),
  ).toBeOnTheScreen();
});
