import { Circle, G, Line } from 'react-native-svg';
import {
  getDistance,
  interpolatePoint,
} from '../../../../../simulator/measurement/polyline';
import { OUTLINE_COLOR } from './CalliperShape';
import { GRIP_RADIUS } from './handles';

const DOT_RADIUS = 2.75;
const CONNECTOR_GAP = 9;

function Grip({ index, point, grip, color }) {
  const length = getDistance(point, grip);
  const start = interpolatePoint(point, grip, CONNECTOR_GAP / length);
  const end = interpolatePoint(grip, point, GRIP_RADIUS / length);
  return (
    <G stroke={color}>
      <Line
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
        strokeOpacity={0.6}
      />
      <Circle
        testID={`calliper-grip-${index}`}
        cx={grip.x}
        cy={grip.y}
        r={GRIP_RADIUS}
        fill={OUTLINE_COLOR}
        strokeWidth={1.5}
      />
      <Circle cx={grip.x} cy={grip.y} r={DOT_RADIUS} fill={color} />
    </G>
  );
}

/** The active calliper's grips, and a dot on each point of a trace. */
export function CalliperHandles({ handles, isTrace, color }) {
  return handles.map(handle => (
    <G key={handle.index}>
      {isTrace && (
        <Circle
          cx={handle.point.x}
          cy={handle.point.y}
          r={DOT_RADIUS}
          fill={color}
          stroke={OUTLINE_COLOR}
        />
      )}
      {handle.grip && <Grip {...handle} color={color} />}
    </G>
  ));
}
