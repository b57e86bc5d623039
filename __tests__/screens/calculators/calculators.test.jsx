import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createStoredFavourites } from '../../../dev/fixtures/storedFavourites';
import {
  enterValues,
  getField,
  getResult,
  openCalculator,
  searchCalculators,
} from '../../support/calculatorControls';
import { openTab, pressTestId, renderApp } from '../../support/renderApp';
import { resizeWindow } from '../../support/resizeWindow';

const CONTINUITY_ID = 'aortic-valve-area-vti';
const CONTINUITY_VALUES = { lvotDiameter: '2', lvotVti: '20', avVti: '80' };

async function renderList(storedValues) {
  const app = await renderApp({ storedValues });
  await openTab('calculators');
  return app;
}

async function renderCalculator(calculatorId, texts) {
  const app = await renderList();
  await openCalculator(calculatorId);
  await enterValues(texts);
  return app;
}

async function switchCalculator(calculatorId) {
  await pressTestId('header-back');
  await openCalculator(calculatorId);
}

describe('list', () => {
  test('a category chip shows only that category', async () => {
    await renderList();
    await pressTestId('calculator-group-pressures');
    expect(
      screen.getByTestId('calculator-row-bernoulli-gradient'),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('calculator-row-body-surface-area')).toBeNull();
  });

  test('a search with no match in the chosen category can be widened', async () => {
    await renderList();
    await pressTestId('calculator-group-pressures');
    searchCalculators('wilkins');
    expect(screen.getByText('No matches.')).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Search all categories'));
    expect(
      screen.getByTestId('calculator-row-wilkins-score'),
    ).toBeOnTheScreen();
  });

  test('Favourites shows calculators and references, and hides unknown ids', async () => {
    const favourites = createStoredFavourites(
      ['calculator', 'stroke-volume'],
      ['reference', 'stroke-volume'],
      ['calculator', 'removed'],
    );
    await renderList({ favourites });
    expect(
      screen.getAllByTestId(/^favourite-row-/).map(row => row.props.testID),
    ).toEqual([
      'favourite-row-calculator-stroke-volume',
      'favourite-row-reference-stroke-volume',
    ]);
  });
});

describe('detail', () => {
  test('a result comes with its worked formula, band and source', async () => {
    await renderCalculator(CONTINUITY_ID, CONTINUITY_VALUES);
    expect(screen.getByText('π × (2.0 ÷ 2)² × 20.0 ÷ 80.0')).toBeOnTheScreen();
    expect(
      within(screen.getByTestId('band-current')).getByText('Severe'),
    ).toBeOnTheScreen();
    expect(screen.getByTestId('band-section')).toHaveTextContent(
      /EACVI\/ASE 2017/,
    );
  });

  test('the result is announced to screen readers', async () => {
    await renderCalculator('mitral-valve-area-pressure-half-time', {
      pressureHalfTime: '220',
    });
    await waitFor(
      () =>
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
          expect.stringContaining('Result 1.00 cm²'),
        ),
      { timeout: 10_000 },
    );
  });

  test('impossible values give "Not computable" and the reason', async () => {
    await renderCalculator('mitral-e-a-ratio', {
      eVelocity: '80',
      aVelocity: '0',
    });
    expect(getResult()).toHaveTextContent('Not computable');
    expect(
      screen.getByText('There is no A wave to divide by.'),
    ).toBeOnTheScreen();
  });

  test('no band is shown until the user chooses a sex', async () => {
    await renderCalculator('lv-ejection-fraction', {
      endDiastolicVolume: '100',
      endSystolicVolume: '47',
    });
    expect(screen.queryByTestId('band-current')).toBeNull();
    fireEvent.press(screen.getByLabelText('Women'));
    expect(screen.getByText('Published range: Mild')).toBeOnTheScreen();
  });

  test('typed values survive a small tablet being turned upright and back', async () => {
    resizeWindow(960, 600);
    await renderCalculator(CONTINUITY_ID, CONTINUITY_VALUES);
    resizeWindow(600, 960);
    resizeWindow(960, 600);
    expect(getField('avVti')).toHaveDisplayValue('80');
  });

  test('Reset clears the fields and the result', async () => {
    await renderCalculator(CONTINUITY_ID, CONTINUITY_VALUES);
    await pressTestId('calculator-reset');
    expect(getField('avVti')).toHaveDisplayValue('');
    expect(getResult()).toHaveTextContent('—');
  });

  test('text typed after a unit switch replaces the converted value', async () => {
    await renderCalculator(CONTINUITY_ID, CONTINUITY_VALUES);
    await pressTestId('unit-option-lvotDiameter-mm');
    await enterValues({ lvotDiameter: '40' });
    expect(getResult()).toHaveTextContent('3.14');
  });

  test('a half-typed number shows its error once the field loses focus', async () => {
    await renderCalculator('body-surface-area', {});
    fireEvent(getField('height'), 'focus');
    fireEvent.changeText(getField('height'), '17');
    expect(screen.queryByTestId('calculator-error-height')).toBeNull();
    fireEvent(getField('height'), 'blur');
    expect(screen.getByTestId('calculator-error-height')).toBeOnTheScreen();
  });

  test('a suggested unit keeps the typed number', async () => {
    await renderCalculator('body-surface-area', {
      height: '1.8',
      weight: '80',
    });
    await pressTestId('unit-suggestion-height');
    expect(getResult()).toHaveTextContent('2.00');
  });

  test('the sign key types a minus that leaves a strain result unchanged', async () => {
    await renderCalculator('gls-relative-change', {
      baselineStrain: '20',
      followUpStrain: '16',
    });
    await pressTestId('sign-toggle-baselineStrain');
    expect(getField('baselineStrain')).toHaveDisplayValue('−20');
    expect(getResult()).toHaveTextContent('20.0');
  });

  test('the alternative unit system starts body size in inches and pounds', async () => {
    await renderList({
      prefs: {
        schemaVersion: 1,
        disclaimerAccepted: true,
        unitSystem: 'alternative',
      },
    });
    await openCalculator('body-surface-area');
    await enterValues({ height: '70', weight: '165' });
    // √(177.8 cm × 74.84 kg ÷ 3600)
    expect(getResult()).toHaveTextContent('1.92');
  });
});

describe('shared values', () => {
  test('a computed result is offered, and filled in only when tapped', async () => {
    await renderCalculator('stroke-volume', {
      lvotDiameter: '2',
      lvotVti: '20',
    });
    await switchCalculator('transaortic-flow-rate');
    expect(getField('strokeVolume')).toHaveDisplayValue('');
    fireEvent.press(screen.getByText('Use 63 mL from Stroke volume'));
    expect(getField('strokeVolume')).toHaveDisplayValue('63');
  });

  test('a missing value is calculated and taken back without losing the form', async () => {
    await renderCalculator('lv-end-diastolic-volume-index', {
      endDiastolicVolume: '150',
    });
    await pressTestId('calculate-value-bsa');
    await enterValues({ height: '180', weight: '80' });
    await pressTestId('header-back');
    await pressTestId('shared-value-bsa');
    // 150 mL ÷ 2.00 m²
    expect(getResult()).toHaveTextContent('75');
  });

  test('a number typed on the way to an invalid one is not offered', async () => {
    await renderCalculator('stroke-volume', { lvotDiameter: '2' });
    await enterValues({ lvotDiameter: '25' });
    await switchCalculator(CONTINUITY_ID);
    expect(screen.queryByTestId('shared-value-lvotDiameter')).toBeNull();
  });

  test('one action clears every offer', async () => {
    await renderCalculator('stroke-volume', {
      lvotDiameter: '2',
      lvotVti: '20',
    });
    await switchCalculator(CONTINUITY_ID);
    expect(screen.getAllByTestId(/^shared-value-/)).toHaveLength(2);
    await pressTestId('clear-shared-values');
    expect(screen.queryAllByTestId(/^shared-value-/)).toEqual([]);
  });

  test('typed values are never written to storage', async () => {
    const { storage } = await renderList();
    await openCalculator('stroke-volume');
    const setItem = jest.spyOn(storage, 'setItem');
    await enterValues({ lvotDiameter: '2', lvotVti: '20' });
    expect(setItem).not.toHaveBeenCalled();
  });
});
