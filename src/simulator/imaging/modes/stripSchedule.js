// A strip is a ring of columns. Column n shows the time (n + 0.5) × the column duration, and is
// stored at n modulo STRIP_COLUMN_COUNT.
import { getStripDurationSeconds } from './stripGeometry';

export const STRIP_COLUMN_COUNT = 512;
/** A live strip is extended by this many columns at once, ahead of the clock and behind the erase bar. */
export const BLOCK_COLUMN_COUNT = 16;
// After a longer gap, one redraw of the whole strip is cheaper.
const MAX_BLOCKS_PER_FRAME = 24;

// A live strip keeps what it recorded while the probe, the cursor or the gain changes, as a scanner does.
const AXIS_KEYS = [
  'mode',
  'depthMm',
  'scalesMps',
  'baselineShifts',
  'sweepMmPerSecond',
  'frozenTimeSeconds',
];
// A frozen strip always matches the current state, so that it can be measured against it.
const FROZEN_KEYS = [
  ...AXIS_KEYS,
  'pose',
  'cursorAngleDeg',
  'gateDepthMm',
  'gainDb',
  'sniffTimeSeconds',
];

export const getColumnSeconds = ({ sweepMmPerSecond }) =>
  getStripDurationSeconds(sweepMmPerSecond) / STRIP_COLUMN_COUNT;

/**
 * Returns `updateStrip(state, frame)`, which calls `renderColumns(state, frame, firstColumn, columnCount)`
 * for the columns that the strip lacks. `columnCount` is BLOCK_COLUMN_COUNT or STRIP_COLUMN_COUNT.
 */
export function createStripSchedule(renderColumns) {
  let previousState = null;
  let nextColumn = 0;

  function isStripStale(state) {
    const keys = state.frozenTimeSeconds === null ? AXIS_KEYS : FROZEN_KEYS;
    return keys.some(key => state[key] !== previousState?.[key]);
  }

  return function updateStrip(state, frame) {
    const isFrozen = state.frozenTimeSeconds !== null;
    const currentColumn = frame.timeSeconds / getColumnSeconds(state);
    const endColumn = isFrozen
      ? Math.round(currentColumn)
      : BLOCK_COLUMN_COUNT *
        (Math.floor(currentColumn / BLOCK_COLUMN_COUNT) + 1);
    const missingBlockCount = (endColumn - nextColumn) / BLOCK_COLUMN_COUNT;
    if (
      isStripStale(state) ||
      missingBlockCount < 0 ||
      missingBlockCount > MAX_BLOCKS_PER_FRAME
    ) {
      renderColumns(
        state,
        frame,
        endColumn - STRIP_COLUMN_COUNT,
        STRIP_COLUMN_COUNT,
      );
    } else {
      for (; nextColumn < endColumn; nextColumn += BLOCK_COLUMN_COUNT) {
        renderColumns(state, frame, nextColumn, BLOCK_COLUMN_COUNT);
      }
    }
    nextColumn = endColumn;
    previousState = state;
  };
}
