import { MINIMUM_RANGE_MM, SECTOR_ANGLE_DEG } from '../sectorGeometry';

export const MODE_IDS = ['2d', 'colour', 'm-mode', 'pw', 'cw', 'tdi'];
const SPECTRAL_MODE_IDS = ['pw', 'cw', 'tdi'];

/** Whether `mode` draws velocity against time. */
export const isSpectralMode = mode => SPECTRAL_MODE_IDS.includes(mode);

/** Whether `mode` has a cursor, and a strip beside a small reference sector. */
export const isStripMode = mode => mode === 'm-mode' || isSpectralMode(mode);

/** Whether `mode` samples at one depth only. */
export const isGatedMode = mode => mode === 'pw' || mode === 'tdi';

const GATE_LENGTH_MM = { pw: 4, tdi: 6 };

/** The velocity at either edge of the display while the baseline is central, in ascending order. */
export const SCALE_OPTIONS_MPS = {
  colour: [0.15, 0.25, 0.35, 0.45, 0.6, 0.75],
  pw: [0.3, 0.4, 0.5, 0.6, 0.8, 1, 1.2, 1.5],
  cw: [1, 1.5, 2, 2.5, 3, 4, 5, 6],
  tdi: [0.1, 0.15, 0.2, 0.3],
};

export const SWEEP_OPTIONS_MM_PER_SECOND = [25, 50, 100];

/** The baseline shifts from -MAX (near the bottom edge) through 0 (central) to MAX (near the top edge). */
export const MAX_BASELINE_SHIFT = 0.8;
export const BASELINE_SHIFT_STEP = 0.2;

/** The session fields that the modes read. Angles are from the central beam, positive to screen right. */
export const DEFAULT_MODE_SETTINGS = {
  mode: '2d',
  cursorAngleDeg: 0,
  gateDepthMm: 80,
  colourBox: {
    centerAngleDeg: 0,
    widthDeg: 36,
    centerDepthMm: 90,
    heightMm: 80,
  },
  scalesMps: { colour: 0.6, pw: 0.8, cw: 3, tdi: 0.15 },
  baselineShifts: { colour: 0, pw: 0, cw: 0, tdi: 0 },
  sweepMmPerSecond: 50,
};

/** Velocities at the top and bottom of the current mode's scale; positive is towards the probe. */
export function getVelocityRange({ mode, scalesMps, baselineShifts }) {
  return {
    maxMps: scalesMps[mode] * (1 - baselineShifts[mode]),
    minMps: -scalesMps[mode] * (1 + baselineShifts[mode]),
  };
}

/** The interval of `size` about `center`, shifted and if necessary shortened to lie within the limits. */
function fitInterval(center, size, lowerLimit, upperLimit) {
  const start = Math.max(
    Math.min(center - size / 2, upperLimit - size),
    lowerLimit,
  );
  return [start, Math.min(start + size, upperLimit)];
}

/** The colour box as it is drawn: inside the sector at the current depth. */
export function getColourBoxBounds({ colourBox, depthMm }) {
  const { centerAngleDeg, widthDeg, centerDepthMm, heightMm } = colourBox;
  const [minAngleDeg, maxAngleDeg] = fitInterval(
    centerAngleDeg,
    widthDeg,
    -SECTOR_ANGLE_DEG / 2,
    SECTOR_ANGLE_DEG / 2,
  );
  const [minDepthMm, maxDepthMm] = fitInterval(
    centerDepthMm,
    heightMm,
    MINIMUM_RANGE_MM,
    depthMm,
  );
  return { minAngleDeg, maxAngleDeg, minDepthMm, maxDepthMm };
}

/** The ranges along the cursor that the current mode samples: its gate, or else the whole line. */
export function getSampledRange({ mode, gateDepthMm, depthMm }) {
  const [startMm, endMm] = isGatedMode(mode)
    ? fitInterval(gateDepthMm, GATE_LENGTH_MM[mode], 0, depthMm)
    : [0, depthMm];
  return { startMm, endMm };
}
