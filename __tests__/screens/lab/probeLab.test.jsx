import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FakeCanvas } from '../../../dev/fakes/FakeCanvas';
import { RETURNING_USER_PREFS } from '../../../dev/fixtures/storedPreferences';
import {
  adjustProbeToView,
  adjustValue,
  advanceTime,
  getAnnouncements,
  getValueText,
  setUpLabTests,
} from '../../support/labControls';
import { openTab, pressTestId, renderApp } from '../../support/renderApp';
import { resizeWindow } from '../../support/resizeWindow';

setUpLabTests();

const getScore = () =>
  parseInt(screen.getByTestId('match-score').props.children, 10);
const readPrefs = async storage => JSON.parse(await storage.getItem('prefs'));

describe('probe controls', () => {
  test('rotation wraps from 0° to 359°', async () => {
    await renderApp();
    await pressTestId('rotation-decrease');
    expect(
      screen.getByRole('adjustable', { name: 'Rotation' }),
    ).toHaveAccessibilityValue({ text: '359° · 12:00' });
  });

  test('a held step button repeats until it is released', async () => {
    await renderApp();
    const button = screen.getByRole('button', { name: 'Increase rotation' });
    fireEvent(button, 'longPress');
    advanceTime(630);
    fireEvent(button, 'pressOut');
    advanceTime(500);
    // One step on the long press, then one every 70 ms.
    expect(getValueText('rotation-slider')).toMatch(/^10°/);
  });

  test('tilt stops at 45°', async () => {
    await renderApp();
    adjustValue('tilt-slider', -50);
    expect(getValueText('tilt-slider')).toBe('−45°');
  });

  test('Reset pose returns the tilt to 0°', async () => {
    await renderApp();
    adjustValue('tilt-slider', -10);
    await pressTestId('reset-pose');
    expect(getValueText('tilt-slider')).toBe('0°');
  });

  test('a screen reader can find PLAX, and hears the result once', async () => {
    await renderApp();
    adjustProbeToView('plax');
    advanceTime(1000);
    expect(getScore()).toBeGreaterThanOrEqual(90);
    expect(getAnnouncements()).toEqual([`${getScore()}% match. Hold it there`]);
  });
});

describe('Show me', () => {
  test('moves gradually to the chosen view', async () => {
    await renderApp();
    await pressTestId('view-picker');
    await pressTestId('view-option-apical-4-chamber');
    await pressTestId('show-target');
    advanceTime(500);
    expect(getScore()).toBeLessThan(90);
    advanceTime(1500);
    expect(getScore()).toBe(100);
    expect(
      screen.getByRole('button', { name: 'View: Apical 4-chamber' }),
    ).toBeOnTheScreen();
  });

  test('stops when the learner moves the probe', async () => {
    await renderApp();
    await pressTestId('show-target');
    advanceTime(200);
    await pressTestId('tilt-increase');
    advanceTime(2000);
    expect(getScore()).toBeLessThan(90);
  });

  test('stops when the image is frozen', async () => {
    await renderApp();
    await pressTestId('show-target');
    advanceTime(200);
    await pressTestId('freeze-button');
    advanceTime(2000);
    await pressTestId('freeze-button');
    expect(getScore()).toBeLessThan(90);
  });

  test('jumps when motion is reduced', async () => {
    const isEnabled = AccessibilityInfo.isReduceMotionEnabled;
    isEnabled.mockResolvedValue(true);
    await renderApp();
    isEnabled.mockResolvedValue(false);
    await pressTestId('show-target');
    expect(getScore()).toBe(100);
  });
});

describe('teaching aids', () => {
  test('switching hints off hides the hint and is stored', async () => {
    const { storage } = await renderApp();
    expect(screen.getByTestId('probe-hint')).toBeOnTheScreen();
    await pressTestId('adjust-button');
    await pressTestId('hints-switch');
    await pressTestId('tool-panel-close');
    expect(screen.queryByTestId('probe-hint')).toBeNull();
    expect(await readPrefs(storage)).toMatchObject({ areHintsEnabled: false });
  });

  test('rock leaves the score alone and brings an off-centre hint', async () => {
    await renderApp();
    await pressTestId('show-target');
    advanceTime(2000);
    await pressTestId('adjust-button');
    adjustValue('rock-slider', 15);
    await pressTestId('tool-panel-close');
    expect(getScore()).toBe(100);
    expect(screen.getByTestId('probe-hint')).toHaveTextContent(/^Off centre/);
  });

  test('the gesture tip shows until it is dismissed', async () => {
    const prefs = { ...RETURNING_USER_PREFS, hasSeenGestureTip: false };
    const { storage } = await renderApp({ storedValues: { prefs } });
    fireEvent.press(screen.getByRole('button', { name: 'Dismiss tip' }));
    expect(screen.queryByTestId('gesture-tip')).toBeNull();
    await pressTestId('reset-pose');
    expect(await readPrefs(storage)).toMatchObject({ hasSeenGestureTip: true });
  });

  test('the gesture tip outlasts the first slide, and ends with the first match', async () => {
    const prefs = { ...RETURNING_USER_PREFS, hasSeenGestureTip: false };
    await renderApp({ storedValues: { prefs } });
    adjustValue('probe-position-x', -10);
    expect(screen.getByTestId('gesture-tip')).toBeOnTheScreen();
    adjustProbeToView('plax');
    expect(screen.queryByTestId('gesture-tip')).toBeNull();
  });

  test('the hint says how far to rotate only while the meter reads 0%', async () => {
    await renderApp();
    adjustProbeToView('plax');
    adjustValue('rotation-slider', -90);
    expect(screen.getByText('Rotate clockwise · 90°')).toBeOnTheScreen();
    adjustValue('rotation-slider', 80);
    expect(screen.getByTestId('probe-hint')).toHaveTextContent(
      'Rotate clockwise',
    );
    expect(screen.queryByText(/clockwise ·/)).toBeNull();
  });

  test('the hint gives a fine slide in millimetres', async () => {
    await renderApp();
    await pressTestId('show-target');
    advanceTime(2000);
    adjustValue('probe-position-x', 2);
    expect(
      screen.getByText('Slide towards the patient’s right · 4 mm'),
    ).toBeOnTheScreen();
  });

  test('Adjust leaves the probe controls on screen on a tablet only', async () => {
    await renderApp();
    await pressTestId('adjust-button');
    expect(screen.queryByTestId('mannequin')).toBeNull();
    resizeWindow(1024, 1366);
    expect(screen.getByTestId('mannequin')).toBeOnTheScreen();
    expect(screen.getByTestId('adjust-panel')).toBeOnTheScreen();
  });

  test('the guide gives the marker direction', async () => {
    await renderApp();
    await pressTestId('guide-button');
    expect(screen.getByText(/^Towards the right shoulder/)).toBeOnTheScreen();
  });

  test('the guide ticks nothing before there is an image', async () => {
    await renderApp();
    await pressTestId('guide-button');
    expect(
      screen.getByLabelText('Left ventricle: not in the image'),
    ).toBeOnTheScreen();
  });

  test('a pinned checklist stays on screen with the probe controls', async () => {
    await renderApp();
    await pressTestId('guide-button');
    await pressTestId('checklist-pin');
    expect(screen.queryByTestId('view-guide')).toBeNull();
    expect(screen.getByTestId('landmark-checklist')).toBeOnTheScreen();
    expect(screen.getByTestId('mannequin')).toBeOnTheScreen();
  });
});

describe('life cycle', () => {
  test('Orbit ends when a rotation of the phone removes its button', async () => {
    await renderApp();
    resizeWindow(844, 390);
    for (const testId of [
      'mode-picker',
      'mode-option-m-mode',
      'see-inside-toggle',
      'orbit-toggle',
    ]) {
      await pressTestId(testId);
    }
    resizeWindow(390, 844);
    resizeWindow(844, 390);
    expect(screen.getByTestId('orbit-toggle')).not.toBeSelected();
  });

  test('another tab releases the canvas, and the pose is there on return', async () => {
    await renderApp();
    adjustValue('tilt-slider', 7);
    await openTab('settings');
    expect(
      screen.queryByTestId('fake-canvas', { includeHiddenElements: true }),
    ).toBeNull();
    await openTab('probe-lab');
    expect(getValueText('tilt-slider')).toBe('+7°');
    expect(
      screen.getByRole('progressbar', { name: 'Starting the scanner' }),
    ).toBeOnTheScreen();
  });

  test('a GL failure is explained, and Retry starts a new canvas', async () => {
    let hasGl = false;
    function UnreliableCanvas() {
      if (!hasGl) {
        throw new Error('No GL context');
      }
      return <FakeCanvas />;
    }
    // React logs every error that a boundary catches.
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ platform: { Canvas: UnreliableCanvas } });
    errorLog.mockRestore();
    expect(screen.getByText('The scanner couldn’t start')).toBeOnTheScreen();

    hasGl = true;
    await pressTestId('lab-retry');
    expect(screen.getByTestId('fake-canvas')).toBeOnTheScreen();
  });
});

test('the view picker stays open when the phone is rotated', async () => {
  resizeWindow(390, 844);
  await renderApp();
  await pressTestId('view-picker');
  resizeWindow(844, 390);
  expect(screen.getByTestId('view-option-plax')).toBeOnTheScreen();
});
