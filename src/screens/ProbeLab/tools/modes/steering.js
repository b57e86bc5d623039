// Each function returns the session fields that change. `offsetMm` is `{ x, y }` in image coordinates.
import { MathUtils } from 'three';
import {
  getColourBoxBounds,
  isGatedMode,
} from '../../../../simulator/imaging/modes/modeSettings';
import {
  convertImageToPolar,
  convertImageToViewport,
  convertPolarToImage,
  SECTOR_ANGLE_DEG,
} from '../../../../simulator/imaging/sectorGeometry';

const MAX_CURSOR_ANGLE_DEG = SECTOR_ANGLE_DEG / 2 - 1;
const MIN_GATE_DEPTH_MM = 10;
const MIN_BOX_WIDTH_DEG = 12;
const MIN_BOX_HEIGHT_MM = 25;
/** Nearer the apex than this, a sideways drag would swing the beam too fast to aim. */
const MIN_STEERING_RADIUS_MM = 50;

const getImagePoint = (angleDeg, rangeMm) =>
  convertPolarToImage({ angleRad: MathUtils.degToRad(angleDeg), rangeMm });

/** The viewport point at `rangeMm` along the beam at `angleDeg`. */
export const getBeamPoint = (layout, angleDeg, rangeMm) =>
  convertImageToViewport(layout, getImagePoint(angleDeg, rangeMm));

export function getBeamPosition(imagePoint) {
  const { angleRad, rangeMm } = convertImageToPolar(imagePoint);
  return { angleDeg: MathUtils.radToDeg(angleRad), rangeMm };
}

function offsetBeamPosition(angleDeg, rangeMm, offsetMm) {
  const { x, y } = getImagePoint(angleDeg, rangeMm);
  return getBeamPosition({ x: x + offsetMm.x, y: y + offsetMm.y });
}

/** The gate's depth as drawn, which a reduced imaging depth limits. */
export const selectGateDepthMm = ({ gateDepthMm, depthMm }) =>
  Math.min(gateDepthMm, depthMm);

/** The range at which a sideways drag moves the cursor by the drag's own length. */
const selectSteeringRadiusMm = state =>
  Math.max(
    isGatedMode(state.mode) ? selectGateDepthMm(state) : state.depthMm / 2,
    MIN_STEERING_RADIUS_MM,
  );

export function placeCursor(
  state,
  { angleDeg = state.cursorAngleDeg, rangeMm = state.gateDepthMm },
) {
  return {
    cursorAngleDeg: MathUtils.clamp(
      angleDeg,
      -MAX_CURSOR_ANGLE_DEG,
      MAX_CURSOR_ANGLE_DEG,
    ),
    gateDepthMm: MathUtils.clamp(rangeMm, MIN_GATE_DEPTH_MM, state.depthMm),
    isOnSite: false,
  };
}

/** As with a scanner's trackball, x steers the line and y moves the gate along it. */
export function moveCursor(state, offsetMm) {
  return placeCursor(state, {
    angleDeg:
      state.cursorAngleDeg +
      MathUtils.radToDeg(offsetMm.x / selectSteeringRadiusMm(state)),
    rangeMm: isGatedMode(state.mode)
      ? selectGateDepthMm(state) + offsetMm.y
      : state.gateDepthMm,
  });
}

const convertBoundsToBox = bounds => ({
  centerAngleDeg: (bounds.minAngleDeg + bounds.maxAngleDeg) / 2,
  widthDeg: bounds.maxAngleDeg - bounds.minAngleDeg,
  centerDepthMm: (bounds.minDepthMm + bounds.maxDepthMm) / 2,
  heightMm: bounds.maxDepthMm - bounds.minDepthMm,
});

/** The colour box as drawn. Changes start from it, so a box pushed against an edge responds at once. */
export const getDrawnBox = state =>
  convertBoundsToBox(getColourBoxBounds(state));

/** `changes` holds absolute values for any of the box's fields. */
export function updateColourBox(state, changes) {
  const box = { ...getDrawnBox(state), ...changes };
  const colourBox = {
    ...box,
    widthDeg: Math.max(box.widthDeg, MIN_BOX_WIDTH_DEG),
    heightMm: Math.max(box.heightMm, MIN_BOX_HEIGHT_MM),
  };
  return { colourBox: getDrawnBox({ ...state, colourBox }), isOnSite: false };
}

export function moveColourBox(state, offsetMm) {
  const { centerAngleDeg, centerDepthMm } = getDrawnBox(state);
  const { angleDeg, rangeMm } = offsetBeamPosition(
    centerAngleDeg,
    centerDepthMm,
    offsetMm,
  );
  return updateColourBox(state, {
    centerAngleDeg: angleDeg,
    centerDepthMm: rangeMm,
  });
}

/** Moves the deep right corner; the shallow left corner stays. */
export function resizeColourBox(state, offsetMm) {
  const { minAngleDeg, maxAngleDeg, minDepthMm, maxDepthMm } =
    getColourBoxBounds(state);
  const corner = offsetBeamPosition(maxAngleDeg, maxDepthMm, offsetMm);
  return updateColourBox(
    state,
    convertBoundsToBox({
      minAngleDeg,
      minDepthMm,
      maxAngleDeg: MathUtils.clamp(
        corner.angleDeg,
        minAngleDeg + MIN_BOX_WIDTH_DEG,
        SECTOR_ANGLE_DEG / 2,
      ),
      maxDepthMm: MathUtils.clamp(
        corner.rangeMm,
        minDepthMm + MIN_BOX_HEIGHT_MM,
        state.depthMm,
      ),
    }),
  );
}

/** The viewport point of the colour box's resize grip. */
export function getGripPoint(layout, state) {
  const { maxAngleDeg, maxDepthMm } = getColourBoxBounds(state);
  return getBeamPoint(layout, maxAngleDeg, maxDepthMm);
}
