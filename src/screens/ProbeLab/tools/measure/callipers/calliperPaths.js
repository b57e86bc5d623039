// SVG path data for a calliper, in viewport points.
import { divideIntoDisks } from '../../../../../simulator/measurement/disks';
import {
  getEndPoints,
  sampleSpline,
} from '../../../../../simulator/measurement/polyline';
import { measureSlope } from '../../../../../simulator/measurement/spectrum';

const CROSS_HALF_SIZE = 6;
/** The arms stop short of the middle, so that the edge under a cross stays visible. */
const CROSS_GAP = 1.5;

const formatPath = lines =>
  lines
    .map(
      line =>
        `M${line
          .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
          .join('L')}`,
    )
    .join('');

function getBorderLines(points) {
  const border = sampleSpline(points);
  const { base, apex, chords } = divideIntoDisks(border);
  return {
    main: [border],
    faint: [getEndPoints(points), [base, apex], ...chords],
  };
}

const getLineToBaseline = ({ x, y }) => [
  { x, y },
  { x, y: 0 },
];

function getSlopeLines(points) {
  const { peak, decelerationSeconds } = measureSlope(points);
  const extension = [peak, { x: peak.x + decelerationSeconds, y: 0 }];
  return {
    main: [points],
    dashed: decelerationSeconds === null ? [] : [extension],
  };
}

const getElbowLines = ([from, to]) => ({
  dashed: [[from, { x: to.x, y: from.y }, to]],
});

/** Lines in the calliper's own coordinates, by the style in which they are drawn. */
const LINE_GETTERS = {
  distance: points => ({ dashed: [points] }),
  border: getBorderLines,
  depth: getElbowLines,
  time: getElbowLines,
  velocity: ([point]) => ({ dashed: [getLineToBaseline(point)] }),
  envelope: points => ({
    main: [points],
    dashed: getEndPoints(points).map(getLineToBaseline),
  }),
  slope: getSlopeLines,
};

const getCrossLines = ({ x, y }) =>
  [-1, 1].flatMap(sign => [
    [
      { x: x + sign * CROSS_GAP, y },
      { x: x + sign * CROSS_HALF_SIZE, y },
    ],
    [
      { x, y: y + sign * CROSS_GAP },
      { x, y: y + sign * CROSS_HALF_SIZE },
    ],
  ]);

/** `{ solid, dashed, faint }`; each may be empty. The first and last point carry a cross. */
export function getCalliperPaths({ toolId, points }, project) {
  const { main = [], dashed = [], faint = [] } = LINE_GETTERS[toolId](points);
  const projectLines = lines => lines.map(line => line.map(project));
  const crosses = getEndPoints(points).map(project).flatMap(getCrossLines);
  return {
    solid: formatPath([...projectLines(main), ...crosses]),
    dashed: formatPath(projectLines(dashed)),
    faint: formatPath(projectLines(faint)),
  };
}
