import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { RETURNING_USER_PREFS } from '../../../dev/fixtures/storedPreferences';
import { openTab, pressTestId, renderApp } from '../../support/renderApp';

async function openList(unitSystem = 'metric') {
  await renderApp({
    storedValues: { prefs: { ...RETURNING_USER_PREFS, unitSystem } },
  });
  await openTab('references');
}

function searchList(query) {
  fireEvent.changeText(screen.getByTestId('reference-search-input'), query);
}

/** Returns queries that are limited to the detail screen. */
async function openDetail(referenceId, query, unitSystem) {
  await openList(unitSystem);
  searchList(query);
  await pressTestId(`reference-row-${referenceId}`);
  return within(screen.getByTestId('reference-detail'));
}

describe('reference list', () => {
  test('a row shows the range for each sex and its society', async () => {
    await openList();
    const row = within(
      screen.getByTestId('reference-row-lv-end-diastolic-diameter'),
    );
    expect(row.getByText('Men 4.2–5.8 cm')).toBeOnTheScreen();
    expect(row.getByText('Women 3.8–5.2 cm')).toBeOnTheScreen();
    expect(row.getByText('ASE/EACVI 2015')).toBeOnTheScreen();
    expect(screen.getByText('Educational use only')).toBeOnTheScreen();
  });

  test('a search without hits says so', async () => {
    await openList();
    searchList('zzz');
    expect(screen.getByText('No matches.')).toBeOnTheScreen();
  });

  test('a search that only a calculator matches offers that calculator', async () => {
    await openList();
    searchList('Qp/Qs');
    expect(screen.getByText('No matches.')).toBeOnTheScreen();
    await pressTestId('other-match-shunt-ratio');
    expect(screen.getByTestId('calculator-input-rvotVti')).toBeOnTheScreen();
  });

  test('a starred reference appears under Favourites in the Calculators tab', async () => {
    await openList();
    await pressTestId('favourite-toggle-reference-lvot-diameter');
    await openTab('calculators');
    expect(
      screen.getByTestId('favourite-row-reference-lvot-diameter'),
    ).toBeOnTheScreen();
  });
});

describe('reference detail', () => {
  test('partitions and older values follow the unit system', async () => {
    const detail = await openDetail(
      'lv-end-diastolic-diameter',
      'LVIDd',
      'alternative',
    );
    expect(detail.getByLabelText('Severe, > 68 mm')).toBeOnTheScreen();
    expect(
      detail.getByText(
        'In 2005 the range was 42–59 mm for men and 39–53 mm for women.',
      ),
    ).toBeOnTheScreen();
  });

  test('a disease threshold is not presented as a normal range', async () => {
    const detail = await openDetail('abdominal-aorta-diameter', 'AAA');
    expect(detail.getByText('Disease threshold')).toBeOnTheScreen();
    expect(detail.getByLabelText('Aneurysm, ≥ 3.0 cm')).toBeOnTheScreen();
    expect(detail.queryByText(/^Normal/)).toBeNull();
  });

  test('a severity table gives each grade with its unit', async () => {
    const detail = await openDetail('aortic-stenosis', 'AS');
    expect(detail.getByLabelText('Severe: ≥ 4.0 m/s')).toBeOnTheScreen();
    expect(detail.getByLabelText('Severe: < 1.0 cm²')).toBeOnTheScreen();
  });

  test('the limits in a list of signs follow the unit system', async () => {
    const detail = await openDetail(
      'tamponade-signs',
      'tamponade',
      'alternative',
    );
    expect(detail.getByText(/The IVC is wider than 21 mm/)).toBeOnTheScreen();
  });

  test('a related calculator opens from the reference', async () => {
    const detail = await openDetail('lvot-diameter', 'LVOT diameter');
    fireEvent.press(detail.getByTestId('calculator-row-stroke-volume'));
    expect(
      await screen.findByTestId('calculator-input-lvotDiameter'),
    ).toBeOnTheScreen();
  });

  test('a criterion opens its measurement, and Back returns to the steps', async () => {
    await openDetail('diastolic-grading', 'diastolic');
    await pressTestId('finding-link-la-volume-index');
    expect(screen.getByLabelText('Normal, 16–34 mL/m²')).toBeOnTheScreen();
    await pressTestId('header-back');
    expect(
      screen.getByText('Check the three main variables'),
    ).toBeOnTheScreen();
  });

  test('a segment of the bull’s-eye shows its name and artery', async () => {
    await openDetail('lv-segments', 'segments');
    await pressTestId('segment-10');
    expect(screen.getByTestId('selected-segment')).toHaveTextContent(
      /10 · Mid inferior.*supplied by the RCA/,
    );
  });

  test('choosing a segment announces its name and artery', async () => {
    await openDetail('lv-segments', 'segments');
    await pressTestId('segment-10');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(
        '10 · Mid inferior. Usually supplied by the RCA.',
      ),
    );
  });
});
