import { fireEvent, screen } from '@testing-library/react-native';
import { createStorageAtStep } from '../../../dev/fixtures/storedProgress';
import {
  adjustValue,
  advanceTime,
  getValueText,
} from '../../support/labControls';
import { openTab, pressTestId, renderApp } from '../../support/renderApp';

async function renderAndPress(...testIds) {
  await renderApp();
  for (const testId of testIds) {
    await pressTestId(testId);
  }
}

describe('Freeze', () => {
  test('swaps the probe controls for the cine loop, and back', async () => {
    await renderAndPress('freeze-button');
    expect(screen.queryByTestId('rotation-slider')).toBeNull();
    expect(screen.getByTestId('cine-scrubber')).toBeOnTheScreen();
    await pressTestId('freeze-button');
    expect(screen.queryByTestId('cine-scrubber')).toBeNull();
    expect(screen.getByTestId('rotation-slider')).toBeOnTheScreen();
  });

  test('lets a screen reader step through frames and hear the phase', async () => {
    await renderAndPress('freeze-button');
    adjustValue('cine-scrubber', -3);
    expect(getValueText('cine-scrubber')).toMatch(
      /^0\.06 seconds before the freeze/,
    );
    await pressTestId('cine-endSystole');
    expect(getValueText('cine-scrubber')).toMatch(/End-systole$/);
  });

  test('offers a step to a sniff that the loop holds', async () => {
    await renderAndPress('adjust-button', 'sniff-button');
    advanceTime(600);
    await pressTestId('freeze-button');
    await pressTestId('cine-sniff');
    expect(getValueText('cine-scrubber')).toMatch(/^0\.20 seconds/);
  });
});

describe('Measure', () => {
  test('freezes the image and explains the chosen tool', async () => {
    await renderAndPress('calliper-button', 'calliper-tool-border');
    expect(screen.getByTestId('freeze-button')).toBeSelected();
    expect(screen.getByTestId('calliper-instruction')).toHaveTextContent(
      /hinge to hinge/,
    );
    expect(screen.getByTestId('calliper-undo')).toBeDisabled();
  });

  test('has the Doppler tools on a spectrum', async () => {
    await renderAndPress('mode-picker', 'mode-option-cw', 'calliper-button');
    expect(
      screen
        .getAllByTestId(/^calliper-tool-/)
        .map(tool => tool.props.accessibilityLabel),
    ).toEqual(['Peak', 'Trace', 'Slope', 'Time']);
  });
});

test('a measurement task prompts each step in its banner', async () => {
  await renderApp({
    storedValues: createStorageAtStep('lv-size', 'measure-lvids'),
  });
  await openTab('lessons');
  await pressTestId('lesson-continue');
  fireEvent.press(screen.getByLabelText('Open in Probe Lab'));
  const banner = screen.getByTestId('task-banner');
  expect(banner).toHaveTextContent(/Press Freeze/);
  await pressTestId('freeze-button');
  await pressTestId('cine-endDiastole');
  expect(banner).toHaveTextContent(/Step to end-systole/);
  await pressTestId('cine-endSystole');
  expect(banner).toHaveTextContent(/Press Measure/);
  await pressTestId('calliper-button');
  expect(banner).toHaveTextContent(/Place the callipers/);
});
