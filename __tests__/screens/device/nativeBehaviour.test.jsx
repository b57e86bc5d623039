// Behaviour that the browser preview cannot show.
import { act, screen, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Animated,
  Dimensions,
  StyleSheet,
} from 'react-native';
import { openCalculator } from '../../support/calculatorControls';
import { openTab, pressTestId, renderApp } from '../../support/renderApp';

const LANDSCAPE_METRICS = {
  frame: { x: 0, y: 0, width: 640, height: 360 },
  insets: { top: 24, left: 30, right: 48, bottom: 0 },
};

function findAncestor(element, isMatch) {
  return isMatch(element) ? element : findAncestor(element.parent, isMatch);
}

const getStyle = element => StyleSheet.flatten(element.props.style) ?? {};

function setFontScale(fontScale) {
  const size = { ...Dimensions.get('window'), fontScale };
  act(() => Dimensions.set({ window: size, screen: size }));
}

afterEach(() => jest.restoreAllMocks());

describe('a sheet', () => {
  test('claims a touch on its header at the start, before the Modal does', async () => {
    await renderApp();
    await pressTestId('mode-picker');
    const header = findAncestor(
      screen.getByText('Imaging mode'),
      ({ props }) => props.onMoveShouldSetResponder,
    );
    expect(header.props.onStartShouldSetResponder({})).toBe(true);
  });

  test('stays clear of a notch and a navigation bar in landscape', async () => {
    await renderApp({ platform: { initialWindowMetrics: LANDSCAPE_METRICS } });
    await pressTestId('case-picker');
    const container = findAncestor(
      screen.getByTestId('case-sheet'),
      element => getStyle(element).justifyContent === 'flex-end',
    );
    expect(container).toHaveStyle({ paddingLeft: 30, paddingRight: 48 });
  });

  test('does not slide in when motion is reduced', async () => {
    await renderApp();
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    const timingSpy = jest.spyOn(Animated, 'timing');
    await pressTestId('mode-picker');
    expect(timingSpy).toHaveBeenLastCalledWith(
      expect.anything(),
      expect.objectContaining({ duration: 0 }),
    );
  });
});

describe('large text', () => {
  test("is limited to 130% in a phone's lab", async () => {
    await renderApp();
    expect(screen.getByTestId('probe-hint')).toHaveProp(
      'maxFontSizeMultiplier',
      1.3,
    );
  });

  test("reaches 200% in the lab's sheets", async () => {
    await renderApp();
    await pressTestId('case-picker');
    const sheet = within(screen.getByTestId('case-sheet'));
    expect(sheet.getByText('Choose a case')).toHaveProp(
      'maxFontSizeMultiplier',
      2,
    );
  });
});

test.each([
  [1, 140],
  [2, 232],
  [3.5, 232],
])(
  'at font scale %d the unit picker is %d pt wide, so that Yoga cannot stretch it over the field',
  async (fontScale, width) => {
    await renderApp();
    await openTab('calculators');
    await openCalculator('body-surface-area');
    setFontScale(fontScale);
    expect(screen.getByLabelText('Unit of Height')).toHaveStyle({ width });
  },
);
