import fc from 'fast-check';
import {
  moveColourBox,
  moveCursor,
  resizeColourBox,
} from '../../../src/screens/ProbeLab/tools/modes/steering';
import { getColourBoxBounds } from '../../../src/simulator/imaging/modes/modeSettings';

const STATE = {
  mode: 'pw',
  depthMm: 160,
  cursorAngleDeg: 0,
  gateDepthMm: 100,
  colourBox: {
    centerAngleDeg: 0,
    widthDeg: 30,
    centerDepthMm: 80,
    heightMm: 60,
  },
};

describe('moveCursor', () => {
  test('10 mm sideways at a 100 mm gate steers by 0.1 rad and keeps the depth', () => {
    const { cursorAngleDeg, gateDepthMm } = moveCursor(STATE, { x: 10, y: 0 });
    expect(cursorAngleDeg).toBeCloseTo(5.73, 2);
    expect(gateDepthMm).toBe(100);
  });

  test('a downward drag deepens the gate and keeps the angle', () => {
    expect(moveCursor(STATE, { x: 0, y: 12 })).toMatchObject({
      cursorAngleDeg: 0,
      gateDepthMm: 112,
    });
  });

  test('CW has no gate to move', () => {
    expect(
      moveCursor({ ...STATE, mode: 'cw' }, { x: 0, y: 12 }).gateDepthMm,
    ).toBe(100);
  });

  test('the cursor and gate stop inside the 84° sector', () => {
    expect(moveCursor(STATE, { x: -900, y: 900 })).toMatchObject({
      cursorAngleDeg: -41,
      gateDepthMm: 160,
    });
  });

  test('a gate beyond a reduced depth moves from the bottom of the image', () => {
    expect(
      moveCursor({ ...STATE, depthMm: 80 }, { x: 0, y: -5 }).gateDepthMm,
    ).toBe(75);
  });
});

describe('the colour box', () => {
  test('moves with the drag and keeps its size', () => {
    // The centre goes from (0, 80) to (−20, 80).
    const { colourBox } = moveColourBox(
      { ...STATE, colourBox: { ...STATE.colourBox, widthDeg: 12 } },
      { x: -20, y: 0 },
    );
    expect(colourBox.centerAngleDeg).toBeCloseTo(-14.04, 2);
    expect(colourBox.centerDepthMm).toBeCloseTo(82.46, 2);
    expect(colourBox.widthDeg).toBeCloseTo(12);
    expect(colourBox.heightMm).toBeCloseTo(60);
  });

  test('leaves an edge at once after being pushed against it', () => {
    const pushedState = { ...STATE, ...moveColourBox(STATE, { x: 0, y: 500 }) };
    const { colourBox } = moveColourBox(pushedState, { x: 0, y: -10 });
    expect(colourBox.centerDepthMm).toBeCloseTo(160 - 30 - 10);
  });

  test('keeps its shallow left corner while it is resized', () => {
    const bounds = getColourBoxBounds({
      ...STATE,
      ...resizeColourBox(STATE, { x: 20, y: 20 }),
    });
    expect(bounds.minAngleDeg).toBeCloseTo(-15);
    expect(bounds.minDepthMm).toBeCloseTo(50);
    expect(bounds.maxAngleDeg).toBeGreaterThan(15);
    expect(bounds.maxDepthMm).toBeGreaterThan(110);
  });

  test('stays inside the sector and never collapses, whatever the drags', () => {
    const coordinate = fc.integer({ min: -300, max: 300 });
    const drag = fc.tuple(
      fc.constantFrom(moveColourBox, resizeColourBox),
      fc.record({ x: coordinate, y: coordinate }),
    );
    fc.assert(
      fc.property(fc.array(drag, { maxLength: 8 }), drags => {
        const state = drags.reduce(
          (previous, [applyDrag, offsetMm]) => ({
            ...previous,
            ...applyDrag(previous, offsetMm),
          }),
          STATE,
        );
        const { centerAngleDeg, widthDeg, centerDepthMm, heightMm } =
          state.colourBox;
        expect(widthDeg).toBeGreaterThan(11.99);
        expect(heightMm).toBeGreaterThan(24.99);
        expect(Math.abs(centerAngleDeg) + widthDeg / 2).toBeLessThan(42.01);
        expect(centerDepthMm + heightMm / 2).toBeLessThan(160.01);
      }),
      { seed: 8 },
    );
  });
});
