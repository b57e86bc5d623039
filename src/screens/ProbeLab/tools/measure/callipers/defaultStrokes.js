// The shape that a tap places, as the finger's path that would draw it, in viewport points about the tap.
import { isSpectralMode } from '../../../../../simulator/imaging/modes/modeSettings';

const HALF_LENGTH = 28;
const BORDER_HALF_WIDTH = 28;
const BORDER_HEIGHT = 80;
const ENVELOPE_HALF_DURATION_SECONDS = 0.15;
const ARCH_POINT_COUNT = 25;

function createArch({ x, baseY, halfWidth, height }) {
  return Array.from({ length: ARCH_POINT_COUNT }, (_, index) => {
    const angleRad = (Math.PI * index) / (ARCH_POINT_COUNT - 1);
    return {
      x: x - halfWidth * Math.cos(angleRad),
      y: baseY - height * Math.sin(angleRad),
    };
  });
}

const createVerticalLine = ({ x, y }) => [
  { x, y: y - HALF_LENGTH },
  { x, y: y + HALF_LENGTH },
];

const getBaselineY = ({ project }) => project({ x: 0, y: 0 }).y;

/** The middle of the image; on a spectrum, the middle of the larger side of the baseline. */
export function getDefaultTap(mode, projection) {
  const { x, y, width, height } = projection.rectangle;
  const middle = { x: x + width / 2, y: y + height / 2 };
  if (!isSpectralMode(mode)) {
    return middle;
  }
  const baselineY = getBaselineY(projection);
  const farEdgeY = baselineY > middle.y ? y : y + height;
  return { x: middle.x, y: (baselineY + farEdgeY) / 2 };
}

export const DEFAULT_STROKE_CREATORS = {
  distance: createVerticalLine,
  depth: createVerticalLine,
  velocity: tap => [tap],
  time: ({ x, y }) => [
    { x: x - HALF_LENGTH, y },
    { x: x + HALF_LENGTH, y },
  ],
  slope: (tap, projection) => [
    tap,
    { x: tap.x + HALF_LENGTH, y: (tap.y + getBaselineY(projection)) / 2 },
  ],
  border: ({ x, y }) =>
    createArch({
      x,
      baseY: y + BORDER_HEIGHT / 2,
      halfWidth: BORDER_HALF_WIDTH,
      height: BORDER_HEIGHT,
    }),
  envelope(tap, projection) {
    const getX = seconds => projection.project({ x: seconds, y: 0 }).x;
    const baseY = getBaselineY(projection);
    return createArch({
      x: tap.x,
      baseY,
      halfWidth: getX(ENVELOPE_HALF_DURATION_SECONDS) - getX(0),
      height: baseY - tap.y,
    });
  },
};
