import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStorageAtStep } from '../../../dev/fixtures/storedProgress';
import { Lab } from '../../../src/screens/ProbeLab/Lab';
import {
  drawReference,
  freezeIdealImage,
  PHONE_VIEWPORTS,
} from '../../logic/measurement/measuringSession';
import {
  adjustValue,
  advanceTime,
  getAnnouncements,
  getValueText,
  setUpLabTests,
} from '../../support/labControls';
import { openTab, pressTestId, renderApp } from '../../support/renderApp';
import { resizeWindow } from '../../support/resizeWindow';

setUpLabTests();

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

  test('shows the report beside the image in landscape', async () => {
    await renderAndPress('freeze-button');
    expect(screen.queryByTestId('report-empty')).toBeNull();
    resizeWindow(844, 390);
    expect(screen.getByTestId('report-empty')).toBeOnTheScreen();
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

describe('a measurement task', () => {
  async function openTask(stepId) {
    await renderApp({ storedValues: createStorageAtStep('lv-size', stepId) });
    await openTab('lessons');
    await pressTestId('lesson-continue');
    fireEvent.press(screen.getByLabelText('Open in Probe Lab'));
  }

  /** The fake canvas has no layout, so the calliper is drawn through the session. */
  async function checkLvidd(transformPoint) {
    await openTask('measure-lvidd');
    const { session } = screen
      .UNSAFE_getAllByType(Lab)
      .find(({ props }) => props.readout).props;
    act(() => {
      freezeIdealImage(session, 'lvidd', { viewports: PHONE_VIEWPORTS });
      drawReference(session, 'lvidd', transformPoint);
    });
    await pressTestId('task-check');
  }

  test('prompts each step in its banner', async () => {
    await openTask('measure-lvids');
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

  test('announces its pass with the reading and the true value', async () => {
    await checkLvidd();
    expect(getAnnouncements()).toContainEqual(
      expect.stringMatching(/^Task passed\. LVIDd [\d.]+ cm\nTrue\svalue/),
    );
  });

  test('announces a fault, and does not pass', async () => {
    await checkLvidd(({ x, y }) => ({ x: x + 30, y }));
    expect(getAnnouncements()).toContainEqual(
      expect.stringMatching(/^A calliper is 30 mm out of place/),
    );
    expect(screen.queryByTestId('task-passed')).toBeNull();
  });

  test('withdraws the callipers after its pass, which keeps the value', async () => {
    await checkLvidd();
    expect(screen.getByTestId('task-passed')).toBeOnTheScreen();
    expect(screen.queryByTestId('calliper-button')).toBeNull();
  });
});
