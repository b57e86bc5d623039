import {
  isGatedMode,
  isStripMode,
} from '../../../../simulator/imaging/modes/modeSettings';
import {
  getDrawnBox,
  placeCursor,
  selectGateDepthMm,
  updateColourBox,
} from './steering';

const formatAngle = angleDeg =>
  `${Math.abs(angleDeg).toFixed(1)}° ${
    angleDeg < 0 ? 'left' : 'right'
  } of centre`;
const formatLength = lengthMm => `${Math.round(lengthMm)} mm`;

const CURSOR_ANGLE = {
  id: 'cursor-angle',
  label: 'Steer the cursor',
  step: 1,
  selectValue: state => state.cursorAngleDeg,
  getChanges: (state, angleDeg) => placeCursor(state, { angleDeg }),
  formatValue: formatAngle,
};

const GATE_DEPTH = {
  id: 'gate-depth',
  label: 'Gate depth',
  step: 2,
  selectValue: selectGateDepthMm,
  getChanges: (state, rangeMm) => placeCursor(state, { rangeMm }),
  formatValue: formatLength,
};

const COLOUR_BOX_ADJUSTMENTS = [
  ['box-angle', 'Steer the colour box', 'centerAngleDeg', 3, formatAngle],
  ['box-depth', 'Colour box depth', 'centerDepthMm', 5, formatLength],
  [
    'box-width',
    'Colour box width',
    'widthDeg',
    4,
    widthDeg => `${Math.round(widthDeg)}°`,
  ],
  ['box-height', 'Colour box height', 'heightMm', 10, formatLength],
].map(([id, label, boxKey, step, formatValue]) => ({
  id,
  label,
  step,
  selectValue: state => getDrawnBox(state)[boxKey],
  getChanges: (state, value) => updateColourBox(state, { [boxKey]: value }),
  formatValue,
}));

/** The values through which a screen reader does what a drag does in `mode`. Steps are in degrees or mm. */
export function listAdjustments(mode) {
  if (!isStripMode(mode)) {
    return COLOUR_BOX_ADJUSTMENTS;
  }
  return isGatedMode(mode) ? [CURSOR_ANGLE, GATE_DEPTH] : [CURSOR_ANGLE];
}
