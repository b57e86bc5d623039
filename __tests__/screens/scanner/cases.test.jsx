import { screen } from '@testing-library/react-native';
import { setUpLabTests } from '../../support/labControls';
import { pressTestId, renderApp } from '../../support/renderApp';

setUpLabTests();

async function openCase(caseId) {
  await renderApp();
  await pressTestId('case-picker');
  await pressTestId(`case-option-${caseId}`);
}

test('the picker lists 13 simulated patients', async () => {
  await renderApp();
  await pressTestId('case-picker');
  expect(screen.getByText('Simulated patients')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(13);
});

test('choosing a case shows its loading state', async () => {
  await openCase('severe-aortic-stenosis');
  expect(screen.getByTestId('lab-loading')).toHaveAccessibleName(
    'Loading the case',
  );
});

test('a case sheet describes the patient', async () => {
  await openCase('severe-aortic-stenosis');
  await pressTestId('case-details');
  expect(
    screen.getByLabelText('Blood pressure: 128/76 mmHg'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Aortic valve area, 0\.\d\d cm², Severe/),
  ).toBeOnTheScreen();
});

test('a finding leads to its view and mode', async () => {
  await openCase('severe-aortic-stenosis');
  await pressTestId('case-details');
  await pressTestId('case-finding-2');
  expect(screen.getByTestId('view-picker')).toHaveTextContent('A5C');
  expect(screen.getByTestId('mode-picker')).toHaveAccessibleName(
    'Mode: Continuous wave (CW)',
  );
});

describe('an unknown case', () => {
  // The first of the other cases is dilated cardiomyopathy.
  let randomSpy;
  beforeEach(() => {
    randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
  });
  afterEach(() => randomSpy.mockRestore());

  test('shows no name, finding or true value before the answer', async () => {
    await openCase('unknown');
    expect(screen.queryByText(/Findings|True values|LV is dilated/)).toBeNull();
    await pressTestId('case-scan');
    expect(screen.getByTestId('case-picker')).toHaveAccessibleName(
      'Case: Unknown case',
    );
    await pressTestId('case-picker');
    expect(
      screen.getByTestId('case-option-dilated-cardiomyopathy'),
    ).not.toBeChecked();
  });

  test.each([
    ['dilated-cardiomyopathy', 'Correct.'],
    [
      'hypertensive-heart',
      'Not this time. Your answer, hypertensive heart, would show thick walls and slow relaxation.',
    ],
  ])(
    'answering %s gives the result and reveals the case',
    async (caseId, resultText) => {
      await openCase('unknown');
      await pressTestId(`case-answer-${caseId}`);
      await pressTestId('case-check');
      expect(screen.getByTestId('case-result')).toHaveTextContent(resultText);
      expect(screen.getByText('Dilated cardiomyopathy')).toBeOnTheScreen();
    },
  );
});
