import { View } from 'react-native';
import tw from 'twrnc';
import { getAdjustableProps } from '../../../parts/adjustableProps';
import { useLabSession } from '../../../session/LabSessionContext';
import { offsetActivePoint } from './calliperActions';

const STEP_POINTS = 2;
const TARGET_SIZE = 44;
const AXES = [
  { id: 'x', name: 'left and right', step: { x: STEP_POINTS, y: 0 } },
  { id: 'y', name: 'up and down', step: { x: 0, y: -STEP_POINTS } },
];

/** For screen readers: two invisible adjustable elements on each point, which announce the new reading. */
export function PointAdjusters({ handles, valueText }) {
  const session = useLabSession();
  return handles.flatMap(({ index, point }) =>
    AXES.map(({ id, name, step }, axisIndex) => (
      <View
        key={`${index}-${id}`}
        testID={`calliper-point-${index}-${id}`}
        style={tw.style('absolute', {
          left: point.x + (axisIndex - 1) * TARGET_SIZE,
          top: point.y - TARGET_SIZE / 2,
          width: TARGET_SIZE,
          height: TARGET_SIZE,
        })}
        {...getAdjustableProps({
          label: `Calliper point ${index + 1}, ${name}`,
          valueText,
          onStep: sign =>
            offsetActivePoint(session, index, {
              x: sign * step.x,
              y: sign * step.y,
            }),
        })}
      />
    )),
  );
}
