import { getSiteState } from '../../../src/content/cases/cursorPlacement';
import { describeCursorMove } from '../../../src/simulator/measurement/placementErrors';

test.each([
  ['lvot', 0, -30, 'the gate down'],
  ['lvot', 1, 30, 'the gate up'],
  ['lvot', 15, 5, 'the gate left'],
  ['aortic-valve', -10, -60, 'the cursor right'],
])(
  'off %s by %d degrees and %d mm, the move is %s',
  (siteId, offsetDeg, offsetMm, expectedMove) => {
    const state = getSiteState(siteId, 'normal');
    const scan = {
      ...state,
      cursorAngleDeg: state.cursorAngleDeg + offsetDeg,
      gateDepthMm: state.gateDepthMm + offsetMm,
    };
    expect(describeCursorMove({ siteId }, scan)).toBe(expectedMove);
  },
);
