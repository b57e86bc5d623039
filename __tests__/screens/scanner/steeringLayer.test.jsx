import { act, render, screen } from '@testing-library/react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { createLabSession } from '../../../src/screens/ProbeLab/session/createLabSession';
import { LabSessionContext } from '../../../src/screens/ProbeLab/session/LabSessionContext';
import { SteeringLayer } from '../../../src/screens/ProbeLab/tools/modes/SteeringLayer';
import { adjustValue, getValueText } from '../../support/labControls';

const LAYOUT = {
  apexX: 180,
  apexY: 0,
  pointsPerMm: 1.5,
  depthMm: 160,
  width: 360,
  height: 240,
};

/** The fake canvas never becomes ready, so the app itself never mounts this layer under Jest. */
function renderLayer(mode) {
  const session = createLabSession({ mode, hasSteered: true });
  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <LabSessionContext value={session}>{children}</LabSessionContext>
    </GestureHandlerRootView>
  );
  render(<SteeringLayer layout={LAYOUT} />, { wrapper });
}

function getPanHandlers() {
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  return gesture.toGestureArray()[0].handlers;
}

test.each([
  ['cw', ['Steer the cursor']],
  ['pw', ['Steer the cursor', 'Gate depth']],
  [
    'colour',
    [
      'Steer the colour box',
      'Colour box depth',
      'Colour box width',
      'Colour box height',
    ],
  ],
])('a screen reader finds the adjustments of %s', (mode, labels) => {
  renderLayer(mode);
  expect(
    screen
      .getAllByRole('adjustable')
      .map(({ props }) => props.accessibilityLabel),
  ).toEqual(labels);
});

test('a screen reader steers by 1° and moves the gate by 2 mm', () => {
  renderLayer('pw');
  adjustValue('cursor-angle', -3);
  adjustValue('gate-depth', 5);
  expect(getValueText('cursor-angle')).toBe('3.0° left of centre');
  expect(getValueText('gate-depth')).toBe('90 mm');
});

test('a screen reader narrows the colour box no further than 12°', () => {
  renderLayer('colour');
  adjustValue('box-width', -20);
  expect(getValueText('box-width')).toBe('12°');
});

test('a drag keeps steering when the layout changes under the finger', () => {
  renderLayer('cw');
  getPanHandlers().onBegin({ x: 180, y: 120 });
  screen.rerender(<SteeringLayer layout={{ ...LAYOUT, pointsPerMm: 2 }} />);
  act(() =>
    getPanHandlers().onChange({
      changeX: 40,
      changeY: 0,
      velocityX: 900,
      velocityY: 0,
    }),
  );
  expect(getValueText('cursor-angle')).toMatch('right of centre');
});
