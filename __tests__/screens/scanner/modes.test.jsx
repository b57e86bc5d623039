import { screen } from '@testing-library/react-native';
import {
  adjustValue,
  getValueText,
  setUpLabTests,
} from '../../support/labControls';
import { pressTestId, renderApp } from '../../support/renderApp';

setUpLabTests();

async function openMode(viewId, mode) {
  await renderApp();
  await pressTestId('view-picker');
  await pressTestId(`view-option-${viewId}`);
  await pressTestId('mode-picker');
  await pressTestId(`mode-option-${mode}`);
}

test('the lab opens without mode settings', async () => {
  await renderApp();
  expect(screen.queryByTestId('mode-bar')).toBeNull();
});

test('the picker offers six modes, with 2D chosen', async () => {
  await renderApp();
  await pressTestId('mode-picker');
  expect(
    screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel),
  ).toEqual([
    '2D',
    'Colour Doppler',
    'M-mode',
    'Pulsed wave (PW)',
    'Continuous wave (CW)',
    'Tissue Doppler (TDI)',
  ]);
  expect(screen.getByTestId('mode-option-2d')).toBeChecked();
});

test('a screen reader lowers the colour scale, and the probe stays adjustable', async () => {
  await openMode('apical-4-chamber', 'colour');
  await pressTestId('mode-control-scale');
  adjustValue('scale-slider', -20);
  expect(getValueText('scale-slider')).toBe('±15 cm/s');
  expect(screen.getByTestId('tilt-slider')).toBeOnTheScreen();
  await pressTestId('mode-control-close');
  expect(screen.getByTestId('mode-control-scale')).toHaveAccessibleName(
    'Scale: ±15 cm/s',
  );
});

test('a shifted baseline extends the scale in one direction', async () => {
  await openMode('apical-4-chamber', 'colour');
  await pressTestId('mode-control-baseline');
  adjustValue('baseline-slider', -2);
  expect(getValueText('baseline-slider')).toBe('Down 2');
  await pressTestId('mode-control-close');
  // 60 cm/s and two steps of 20%.
  expect(screen.getByTestId('mode-control-scale')).toHaveAccessibleName(
    'Scale: 84 cm/s',
  );
});

test('going to a site names it and finds the view', async () => {
  await openMode('apical-4-chamber', 'tdi');
  await pressTestId('mode-control-site');
  await pressTestId('site-option-lateral-annulus');
  expect(screen.getByTestId('mode-control-site')).toHaveAccessibleName(
    'Site: Lateral annulus',
  );
  expect(screen.getByTestId('match-score')).toHaveTextContent('100%');
});

test('M-mode of the IVC has Sniff and a sweep, but no velocity scale', async () => {
  await openMode('subcostal-ivc', 'm-mode');
  expect(screen.getByTestId('mode-sniff')).toHaveAccessibleName('Sniff');
  expect(screen.getByTestId('mode-control-sweep')).toHaveAccessibleName(
    'Sweep: 50 mm/s',
  );
  expect(screen.queryByTestId('mode-control-scale')).toBeNull();
});
