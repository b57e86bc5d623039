import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { getViewTarget } from '../../src/content/views';
import { getRotationDifferenceDeg } from '../../src/simulator/probe/pose';

const SLIDE_STEP_MM = 2;

export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

export const getValueText = testId =>
  screen.getByTestId(testId).props['aria-valuetext'];

export const getAnnouncements = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();

/** Swipes up (positive `stepCount`) or down on an adjustable element, as a screen reader does. */
export function adjustValue(testId, stepCount) {
  const actionName = stepCount > 0 ? 'increment' : 'decrement';
  const element = screen.getByTestId(testId);
  act(() => {
    for (let index = 0; index < Math.abs(stepCount); index++) {
      fireEvent(element, 'accessibilityAction', {
        nativeEvent: { actionName },
      });
    }
  });
}

function getNumber(testId) {
  const valueText = getValueText(testId);
  const magnitude = Number(valueText.match(/\d+/)[0]);
  return /−|right|below/.test(valueText) ? -magnitude : magnitude;
}

/** Brings the probe to a view's target with adjustable actions alone. */
export function adjustProbeToView(viewId, caseId) {
  const { position, rotationDeg, tiltDeg } = getViewTarget(viewId, caseId).pose;
  ['x', 'y'].forEach(axis => {
    const testId = `probe-position-${axis}`;
    const errorMm = position[axis] - getNumber(testId);
    adjustValue(testId, Math.round(errorMm / SLIDE_STEP_MM));
  });
  const turnDeg = getRotationDifferenceDeg(
    getNumber('rotation-slider'),
    rotationDeg,
  );
  adjustValue('rotation-slider', Math.round(turnDeg));
  adjustValue('tilt-slider', Math.round(tiltDeg - getNumber('tilt-slider')));
}

/** `appState` is 'active' or 'background'. */
export function changeAppState(appState) {
  AppState.currentState = appState;
  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener(appState)),
  );
}

export function setUpLabTests() {
  beforeEach(() => {
    jest.clearAllMocks();
    AppState.currentState = 'active';
  });
}
