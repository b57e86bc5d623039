import { reducePrecision } from '../../../calculation/rounding';
import { wrapPhase } from '../../physiology/periodicCurve';
import { getVelocityRange, isStripMode } from './modeSettings';

// The sweep speed refers to a scanner's strip of this width, whatever the size of the screen.
const NOMINAL_STRIP_WIDTH_MM = 150;
const REFERENCE_HEIGHT_FRACTION = 0.4;
const REFERENCE_WIDTH_FRACTION = 0.34;
// A viewport wider than this has the reference sector beside the strip instead of above it.
const SIDE_BY_SIDE_ASPECT = 1.65;
/** Width in points of the margin, right of the strip, that holds the scale's numbers. */
const STRIP_AXIS_WIDTH = 40;
const STRIP_MARGIN = 8;
// Both m/s and mm, in ascending order; ticks are at least MIN_TICK_SPACING points apart.
const TICK_STEPS = [0.05, 0.1, 0.2, 0.5, 1, 2, 4, 10, 20, 50, 100];
const MIN_TICK_SPACING = 24;

/**
 * Splits an image viewport into `sector` and `strip` rectangles ({ x, y, width, height } in points,
 * y down). `strip` is null in the modes that have none.
 */
export function getModeLayout(mode, { width, height }) {
  if (!isStripMode(mode)) {
    return { sector: { x: 0, y: 0, width, height }, strip: null };
  }
  const isSideBySide = width / height > SIDE_BY_SIDE_ASPECT;
  const left = isSideBySide ? Math.round(width * REFERENCE_WIDTH_FRACTION) : 0;
  const top = isSideBySide ? 0 : Math.round(height * REFERENCE_HEIGHT_FRACTION);
  return {
    sector: { x: 0, y: 0, width: left || width, height: top || height },
    strip: {
      x: left + STRIP_MARGIN,
      y: top + STRIP_MARGIN,
      width: width - left - STRIP_MARGIN - STRIP_AXIS_WIDTH,
      height: height - top - 2 * STRIP_MARGIN,
    },
  };
}

/** The time that the strip's width spans. */
export const getStripDurationSeconds = sweepMmPerSecond =>
  NOMINAL_STRIP_WIDTH_MM / sweepMmPerSecond;

/** Position of a live strip's erase bar as a fraction of its width. */
export const getEraseBarFraction = (sweepMmPerSecond, timeSeconds) =>
  wrapPhase(timeSeconds / getStripDurationSeconds(sweepMmPerSecond));

/**
 * The axes of the frozen strip that fills `rectangle` and ends at `endTimeSeconds`.
 * Values are depths in mm for M-mode, otherwise velocities in m/s.
 */
export function getStripAxes(settings, rectangle, endTimeSeconds) {
  const isMMode = settings.mode === 'm-mode';
  return {
    rectangle,
    startTimeSeconds:
      endTimeSeconds - getStripDurationSeconds(settings.sweepMmPerSecond),
    endTimeSeconds,
    topValue: isMMode ? 0 : getVelocityRange(settings).maxMps,
    bottomValue: isMMode ? settings.depthMm : getVelocityRange(settings).minMps,
  };
}

/** Converts a viewport point to `{ timeSeconds, value }`. */
export function convertPointToStrip(axes, { x, y }) {
  const { rectangle, startTimeSeconds, endTimeSeconds } = axes;
  const xFraction = (x - rectangle.x) / rectangle.width;
  const yFraction = (y - rectangle.y) / rectangle.height;
  return {
    timeSeconds:
      startTimeSeconds + xFraction * (endTimeSeconds - startTimeSeconds),
    value: axes.topValue + yFraction * (axes.bottomValue - axes.topValue),
  };
}

/** Converts `{ timeSeconds, value }` to a viewport point. */
export function convertStripToPoint(axes, { timeSeconds, value }) {
  const { rectangle, startTimeSeconds, endTimeSeconds } = axes;
  const xFraction =
    (timeSeconds - startTimeSeconds) / (endTimeSeconds - startTimeSeconds);
  const yFraction =
    (value - axes.topValue) / (axes.bottomValue - axes.topValue);
  return {
    x: rectangle.x + xFraction * rectangle.width,
    y: rectangle.y + yFraction * rectangle.height,
  };
}

/** Round values for the strip's vertical axis, each with its viewport `y`. */
export function listStripTicks(axes) {
  const { rectangle, topValue, bottomValue, endTimeSeconds } = axes;
  const span = Math.abs(topValue - bottomValue);
  const step =
    TICK_STEPS.find(
      candidate => (candidate / span) * rectangle.height >= MIN_TICK_SPACING,
    ) ?? span;
  // The tolerance keeps a tick that rounding error puts just outside the strip.
  const firstIndex = Math.ceil(Math.min(topValue, bottomValue) / step - 1e-6);
  const lastIndex = Math.floor(Math.max(topValue, bottomValue) / step + 1e-6);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => {
    const value = reducePrecision((firstIndex + offset) * step);
    return {
      value,
      y: convertStripToPoint(axes, { timeSeconds: endTimeSeconds, value }).y,
    };
  });
}
