import {
  DEFAULT_MODE_SETTINGS,
  getColourBoxBounds,
  getSampledRange,
  getVelocityRange,
} from '../../../src/simulator/imaging/modes/modeSettings';
import {
  convertPointToStrip,
  convertStripToPoint,
  getModeLayout,
  getStripAxes,
  listStripTicks,
} from '../../../src/simulator/imaging/modes/stripGeometry';
import { createStripSchedule } from '../../../src/simulator/imaging/modes/stripSchedule';

import { SECTOR_ANGLE_DEG } from '../../../src/simulator/imaging/sectorGeometry';

const RECTANGLE = { x: 10, y: 100, width: 300, height: 200 };
const STATE = {
  ...DEFAULT_MODE_SETTINGS,
  mode: 'pw',
  depthMm: 160,
  scalesMps: { pw: 1 },
  baselineShifts: { pw: 0.6 },
  frozenTimeSeconds: null,
};

describe('strip axes', () => {
  const axes = getStripAxes(STATE, RECTANGLE, 10);

  test('raising the baseline gives its range to flow away from the probe', () => {
    expect(getVelocityRange(STATE)).toEqual({ maxMps: 0.4, minMps: -1.6 });
  });

  test('the centre of a strip at 50 mm/s is 1.5 s before its end', () => {
    const { timeSeconds, value } = convertPointToStrip(axes, {
      x: 160,
      y: 200,
    });
    expect(timeSeconds).toBeCloseTo(8.5, 9);
    expect(value).toBeCloseTo(-0.6, 9);
  });

  test('the baseline lies a fifth of the way down at a shift of 0.6', () => {
    expect(convertStripToPoint(axes, { timeSeconds: 10, value: 0 })).toEqual({
      x: 310,
      y: 140,
    });
  });

  test('M-mode runs from the probe at the top to the full depth at the bottom', () => {
    const depthAxes = getStripAxes({ ...STATE, mode: 'm-mode' }, RECTANGLE, 10);
    expect(convertPointToStrip(depthAxes, { x: 10, y: 150 }).value).toBe(40);
  });

  test('ticks are round values inside the strip', () => {
    expect(listStripTicks(axes).map(({ value }) => value)).toEqual([
      -1.5, -1, -0.5, 0,
    ]);
  });
});

describe('the layout of the image viewport', () => {
  test('colour Doppler keeps the whole viewport for the sector', () => {
    expect(getModeLayout('colour', { width: 390, height: 300 })).toEqual({
      sector: { x: 0, y: 0, width: 390, height: 300 },
      strip: null,
    });
  });

  test('the strip lies below the sector in a tall viewport', () => {
    const { sector, strip } = getModeLayout('cw', { width: 390, height: 400 });
    expect(strip.y).toBeGreaterThanOrEqual(sector.height);
  });

  test('the strip lies beside the sector in a wide viewport', () => {
    const { sector, strip } = getModeLayout('cw', { width: 800, height: 300 });
    expect(strip.x).toBeGreaterThanOrEqual(sector.width);
  });
});

describe('after the depth is reduced', () => {
  test('the colour box moves inside the sector and keeps its size', () => {
    const colourBox = {
      centerAngleDeg: 38,
      widthDeg: 30,
      centerDepthMm: 140,
      heightMm: 60,
    };
    expect(getColourBoxBounds({ colourBox, depthMm: 100 })).toEqual({
      minAngleDeg: SECTOR_ANGLE_DEG / 2 - 30,
      maxAngleDeg: SECTOR_ANGLE_DEG / 2,
      minDepthMm: 40,
      maxDepthMm: 100,
    });
  });

  test('the gate moves to the end of the cursor', () => {
    expect(
      getSampledRange({ mode: 'pw', gateDepthMm: 140, depthMm: 100 }),
    ).toEqual({ startMm: 96, endMm: 100 });
  });
});

// At 50 mm/s the strip's 512 columns span 3 s.
describe('the columns that a strip renders', () => {
  function listRenders(firstState, nextChanges, nextTimeSeconds) {
    const renders = [];
    const updateStrip = createStripSchedule((_state, _frame, ...columns) =>
      renders.push(columns),
    );
    updateStrip(firstState, { timeSeconds: 3 });
    updateStrip(
      { ...firstState, ...nextChanges },
      { timeSeconds: nextTimeSeconds },
    );
    return renders.slice(1);
  }
  const frozenState = { ...STATE, frozenTimeSeconds: 3 };

  test.each([
    ['none while the clock is inside the last block', STATE, {}, 3.05, []],
    ['one block when the clock passes it', STATE, {}, 3.1, [[528, 16]]],
    [
      'none for a moved cursor, so that the record stays',
      STATE,
      { cursorAngleDeg: 5 },
      3.05,
      [],
    ],
    ['all after a pause', STATE, {}, 9, [[1040, 512]]],
    [
      'all for a new scale',
      STATE,
      { scalesMps: { pw: 0.6 } },
      3.05,
      [[16, 512]],
    ],
    [
      'all, up to that instant, on freezing',
      STATE,
      { frozenTimeSeconds: 3 },
      3,
      [[0, 512]],
    ],
    ['none while it stays frozen', frozenState, { zoom: 2 }, 3, []],
    [
      'all for a cursor that moves while frozen',
      frozenState,
      { cursorAngleDeg: 5 },
      3,
      [[0, 512]],
    ],
  ])('%s', (_title, state, changes, timeSeconds, expectedRenders) => {
    expect(listRenders(state, changes, timeSeconds)).toEqual(expectedRenders);
  });
});
