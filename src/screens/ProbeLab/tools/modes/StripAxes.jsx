import { G, Path } from 'react-native-svg';
import { MM_PER_CM } from '../../../../calculation/units';
import { useTheme } from '../../../../context/ThemeContext';
import {
  convertStripToPoint,
  getStripAxes,
  listStripTicks,
} from '../../../../simulator/imaging/modes/stripGeometry';
import { ScaleText } from '../../sector/ScaleText';
import { useLabSelector } from '../../session/LabSessionContext';
import { formatVelocity, getVelocityUnit } from './velocityUnits';

// In points.
const TICK_LENGTH = 4;
const SECOND_TICK_LENGTH = 7;
const NUMBER_OFFSET = 8;

const TIME_TICKS_PER_SECOND = 5;

/** The tick at zero carries the unit instead of its number. */
function formatTick(mode, value) {
  if (mode === 'm-mode') {
    return value === 0 ? 'cm' : `${value / MM_PER_CM}`;
  }
  return value === 0 ? getVelocityUnit(mode).name : formatVelocity(mode, value);
}

/** Marks under the strip: one every 200 ms, and a longer one every second. */
function createTimeTicks(axes) {
  const { startTimeSeconds, endTimeSeconds, bottomValue } = axes;
  const intervalCount = Math.floor(
    (endTimeSeconds - startTimeSeconds) * TIME_TICKS_PER_SECOND,
  );
  return Array.from({ length: intervalCount + 1 }, (_, tickIndex) => {
    const { x, y } = convertStripToPoint(axes, {
      timeSeconds: startTimeSeconds + tickIndex / TIME_TICKS_PER_SECOND,
      value: bottomValue,
    });
    const isSecond = tickIndex % TIME_TICKS_PER_SECOND === 0;
    return `M${x} ${y}v${isSecond ? SECOND_TICK_LENGTH : TICK_LENGTH}`;
  }).join('');
}

/** The depth or velocity scale right of the strip's `rectangle`, and the time marks under it. */
export function StripAxes({ rectangle }) {
  const { colors } = useTheme();
  const settings = {
    mode: useLabSelector(state => state.mode),
    depthMm: useLabSelector(state => state.depthMm),
    scalesMps: useLabSelector(state => state.scalesMps),
    baselineShifts: useLabSelector(state => state.baselineShifts),
    sweepMmPerSecond: useLabSelector(state => state.sweepMmPerSecond),
  };
  const axes = getStripAxes(settings, rectangle, 0);
  const ticks = listStripTicks(axes);
  const right = rectangle.x + rectangle.width;
  const valueTicks = ticks.map(({ y }) => `M${right} ${y}h${TICK_LENGTH}`);
  return (
    <G testID="strip-axes">
      <Path
        d={valueTicks.join('') + createTimeTicks(axes)}
        stroke={colors.textMuted}
        strokeWidth={1}
      />
      {ticks.map(({ value, y }) => (
        <ScaleText key={value} x={right + NUMBER_OFFSET} y={y}>
          {formatTick(settings.mode, value)}
        </ScaleText>
      ))}
    </G>
  );
}
