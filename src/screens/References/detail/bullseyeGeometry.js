/** The map is a square of this many SVG units, centred on the origin. */
export const MAP_SIZE = 320;

/** `firstNumber` is the anterior segment of the ring, at 12 o'clock. */
const RINGS = {
  basal: {
    firstNumber: 1,
    segmentCount: 6,
    innerRadius: 104,
    outerRadius: 143,
  },
  mid: { firstNumber: 7, segmentCount: 6, innerRadius: 65, outerRadius: 104 },
  apical: {
    firstNumber: 13,
    segmentCount: 4,
    innerRadius: 25,
    outerRadius: 65,
  },
};
const APEX_RADIUS = RINGS.apical.innerRadius;

/** `angleRad` runs anticlockwise from 12 o'clock; y points down. */
function getPoint(radius, angleRad) {
  return { x: -radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

function formatPoint(radius, angleRad) {
  const { x, y } = getPoint(radius, angleRad);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function formatArc(radius, endAngleRad, isClockwise) {
  return `A ${radius} ${radius} 0 0 ${Number(isClockwise)} ${formatPoint(
    radius,
    endAngleRad,
  )}`;
}

const APEX_SHAPE = {
  center: { x: 0, y: 0 },
  path: [
    `M ${formatPoint(APEX_RADIUS, 0)}`,
    formatArc(APEX_RADIUS, Math.PI, false),
    formatArc(APEX_RADIUS, 0, false),
    'Z',
  ].join(' '),
};

/** Returns the SVG `path` and the `center` of a segment, in map units. */
export function getSegmentShape({ level, number }) {
  if (level === 'apex') {
    return APEX_SHAPE;
  }
  const { firstNumber, segmentCount, innerRadius, outerRadius } = RINGS[level];
  const sweepRad = (2 * Math.PI) / segmentCount;
  const centerRad = (number - firstNumber) * sweepRad;
  const startRad = centerRad - sweepRad / 2;
  const endRad = centerRad + sweepRad / 2;
  return {
    center: getPoint((innerRadius + outerRadius) / 2, centerRad),
    path: [
      `M ${formatPoint(outerRadius, startRad)}`,
      formatArc(outerRadius, endRad, false),
      `L ${formatPoint(innerRadius, endRad)}`,
      formatArc(innerRadius, startRad, true),
      'Z',
    ].join(' '),
  };
}
