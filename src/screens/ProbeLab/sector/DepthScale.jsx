import { Circle, G, Line } from 'react-native-svg';
import { MathUtils } from 'three';
import { useTheme } from '../../../context/ThemeContext';
import { MARKER_COLOR } from '../../../simulator/scene/sceneColors';
import { getDepthTicks, getEdgePoint, NUMBER_INTERVAL_MM } from './depthTicks';
import { ScaleText } from './ScaleText';

// Offsets in points outside the sector's edge.
const TICK_START = 3;
const MINOR_TICK_END = 6;
const MAJOR_TICK_END = 10;
const NUMBER_OFFSET = 19;

/** The least distance from a number's centre to the viewport's side. */
const NUMBER_EDGE_MARGIN = 14;
/** The least distance along the edge between two numbers, in points. */
const MIN_NUMBER_SPACING = 27;
/** The dot's offset follows the image's scale within MARKER_OFFSET, so that it clears the first number. */
const MARKER_OFFSET_MM = 29;
const MARKER_OFFSET = { minX: 15, maxX: 26, y: 6 };
const MARKER_RADIUS = 4.5;

function Tick({ layout, depthCm, rangeMm, isNumbered }) {
  const { colors } = useTheme();
  const start = getEdgePoint(layout, rangeMm, TICK_START);
  const end = getEdgePoint(
    layout,
    rangeMm,
    isNumbered ? MAJOR_TICK_END : MINOR_TICK_END,
  );
  // Zoom moves the deeper ticks out of the viewport.
  if (start.x > layout.width) {
    return null;
  }
  const number = getEdgePoint(layout, rangeMm, NUMBER_OFFSET);
  // A number that would cross the viewport's side moves up the edge instead.
  const overflow = Math.max(number.x + NUMBER_EDGE_MARGIN - layout.width, 0);
  const numberSpacing =
    NUMBER_INTERVAL_MM * layout.pointsPerMm - Math.SQRT2 * overflow;
  return (
    <>
      <Line
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
        stroke={isNumbered ? colors.textMuted : colors.borderStrong}
        strokeWidth={1.25}
      />
      {isNumbered && numberSpacing >= MIN_NUMBER_SPACING && (
        <ScaleText
          x={number.x - overflow}
          y={number.y - overflow}
          textAnchor="middle"
        >
          {depthCm}
        </ScaleText>
      )}
    </>
  );
}

/** Centimetre ticks along the sector's right edge, and the dot on the index marker's side. */
export function DepthScale({ layout }) {
  const markerOffsetX = MathUtils.clamp(
    MARKER_OFFSET_MM * layout.pointsPerMm,
    MARKER_OFFSET.minX,
    MARKER_OFFSET.maxX,
  );
  return (
    <G testID="depth-scale">
      {getDepthTicks(layout.depthMm).map(tick => (
        <Tick key={tick.depthCm} layout={layout} {...tick} />
      ))}
      <Circle
        testID="marker-dot"
        cx={layout.apexX + markerOffsetX}
        cy={Math.max(layout.apexY, 0) + MARKER_OFFSET.y}
        r={MARKER_RADIUS}
        fill={MARKER_COLOR}
      />
    </G>
  );
}
