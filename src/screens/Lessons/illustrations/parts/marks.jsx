// A `color` prop names one of the illustration colours. A point is `[x, y]`.
import { Circle, G, Path, Text } from 'react-native-svg';
import { MathUtils } from 'three';
import { FONT_FAMILIES } from '../../../../theme/typography';
import {
  useAreLabelsVisible,
  useIllustrationColors,
} from '../IllustrationContext';
import { createArcPath, getClockPoint } from './geometry';

const FONT_SIZE = 12;
const LINE_HEIGHT = 15;
const BASELINE_OFFSET = 4;
const DASH_PATTERN = [4, 4];

export function Stroke({
  d,
  color = 'ink',
  width = 1.5,
  isDashed = false,
  ...pathProps
}) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={useIllustrationColors()[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      {...pathProps}
    />
  );
}

export function Shape({ d, color, edgeColor, edgeWidth = 1.5, opacity }) {
  const colors = useIllustrationColors();
  return (
    <Path
      d={d}
      fill={colors[color]}
      fillOpacity={opacity}
      stroke={colors[edgeColor]}
      strokeWidth={edgeWidth}
      strokeLinejoin="round"
    />
  );
}

export function Disc({
  at: [x, y],
  radius,
  color,
  edgeColor,
  edgeWidth = 1.5,
  opacity,
}) {
  const colors = useIllustrationColors();
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={colors[color] ?? 'none'}
      fillOpacity={opacity}
      stroke={colors[edgeColor]}
      strokeWidth={edgeWidth}
    />
  );
}

/** `text` may hold line breaks; `at` is the middle of its first line. `leader` is a path to what it names. */
export function Label({
  at: [x, y],
  text,
  color = 'ink',
  anchor = 'middle',
  isStrong = false,
  leader,
}) {
  const colors = useIllustrationColors();
  if (!useAreLabelsVisible()) {
    return null;
  }
  return (
    <G>
      {leader && <Stroke d={leader} color="muted" width={1} />}
      {text.split('\n').map((line, lineIndex) => (
        <Text
          key={line}
          x={x}
          y={y + BASELINE_OFFSET + lineIndex * LINE_HEIGHT}
          textAnchor={anchor}
          fontFamily={isStrong ? FONT_FAMILIES.bold : FONT_FAMILIES.medium}
          fontSize={FONT_SIZE}
          fill={colors[color]}
        >
          {line}
        </Text>
      ))}
    </G>
  );
}

function ArrowHead({ at, angleDeg, color }) {
  return (
    <G transform={`translate(${at}) rotate(${angleDeg})`}>
      <Shape
        d="M1 0 L-7 -4 L-7 4 Z"
        color={color}
        edgeColor={color}
        edgeWidth={1}
      />
    </G>
  );
}

export function Arrow({
  from,
  to,
  color = 'accent',
  width = 2,
  isDouble = false,
}) {
  const angleDeg = MathUtils.radToDeg(
    Math.atan2(to[1] - from[1], to[0] - from[0]),
  );
  return (
    <G>
      <Stroke d={`M${from} L${to}`} color={color} width={width} />
      <ArrowHead at={to} angleDeg={angleDeg} color={color} />
      {isDouble && (
        <ArrowHead at={from} angleDeg={angleDeg + 180} color={color} />
      )}
    </G>
  );
}

/** A double-headed arc, clockwise from `fromDeg` to `toDeg`. */
export function ArcArrow({ center, radius, fromDeg, toDeg, color = 'accent' }) {
  return (
    <G>
      <Stroke
        d={createArcPath(center, radius, fromDeg, toDeg)}
        color={color}
        width={2}
      />
      <ArrowHead
        at={getClockPoint(center, radius, fromDeg)}
        angleDeg={fromDeg + 186}
        color={color}
      />
      <ArrowHead
        at={getClockPoint(center, radius, toDeg)}
        angleDeg={toDeg - 6}
        color={color}
      />
    </G>
  );
}

export function Calliper({ from, to, color = 'calliper' }) {
  const crosses = [from, to]
    .map(point => `M${point} m-5 0 h10 m-5 -5 v10`)
    .join(' ');
  return (
    <G>
      <Stroke d={`M${from} L${to}`} color={color} isDashed />
      <Stroke d={crosses} color={color} width={2} />
    </G>
  );
}

/** A filled Doppler envelope. */
export function Envelope({ d, color = 'beam' }) {
  return (
    <Shape d={d} color={color} opacity={0.25} edgeColor={color} edgeWidth={2} />
  );
}

const TAG_CHARACTER_WIDTH = 6.2;

/** A label on a pill, for use over a busy drawing. */
export function Tag({ at: [x, y], text }) {
  const width = text.length * TAG_CHARACTER_WIDTH;
  if (!useAreLabelsVisible()) {
    return null;
  }
  return (
    <G>
      <Stroke d={`M${x - width / 2} ${y} h${width}`} color="panel" width={20} />
      <Label at={[x, y]} text={text} />
    </G>
  );
}
