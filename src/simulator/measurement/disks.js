// The method of disks. A border is a polyline in mm from one valve hinge, round the chamber, to the other.
import { getPercentDecrease } from '../../calculation/formulas';
import { sumValues, findMinimum } from '../../utils/arrays';
import {
  closePolyline,
  getDistance,
  interpolatePoint,
  listSegments,
} from './polyline';

export const DISK_COUNT = 20;
const CUBIC_MM_PER_ML = 1000;

/** The two outermost crossings of `outline` with the line through `center` that is perpendicular to `axis`. */
function findChord(outline, center, axis) {
  const getLevel = ({ x, y }) =>
    (x - center.x) * axis.x + (y - center.y) * axis.y;
  const getOffset = ({ x, y }) => x * axis.y - y * axis.x;
  const crossings = listSegments(outline)
    .filter(([from, to]) => getLevel(from) < 0 !== getLevel(to) < 0)
    .map(([from, to]) =>
      interpolatePoint(
        from,
        to,
        getLevel(from) / (getLevel(from) - getLevel(to)),
      ),
    )
    .sort((first, second) => getOffset(first) - getOffset(second));
  return [crossings[0] ?? center, crossings[crossings.length - 1] ?? center];
}

/** The long axis, from the middle of the hinges to the farthest point, and the chord of each disk. */
export function divideIntoDisks(border) {
  const base = interpolatePoint(border[0], border[border.length - 1], 0.5);
  const apex = findMinimum(border, point => -getDistance(base, point));
  const axis = { x: apex.x - base.x, y: apex.y - base.y };
  const outline = closePolyline(border);
  const chords = Array.from({ length: DISK_COUNT }, (_, index) =>
    findChord(
      outline,
      interpolatePoint(base, apex, (index + 0.5) / DISK_COUNT),
      axis,
    ),
  );
  return { base, apex, lengthMm: getDistance(base, apex), chords };
}

/** Elliptical disks from two perpendicular views, stacked over the longer of the two lengths. */
export function getBiplaneVolumeMl(firstBorder, secondBorder) {
  const first = divideIntoDisks(firstBorder);
  const second = divideIntoDisks(secondBorder);
  const heightMm = Math.max(first.lengthMm, second.lengthMm) / DISK_COUNT;
  const areasMm2 = first.chords.map(
    (chord, index) =>
      (Math.PI / 4) *
      getDistance(...chord) *
      getDistance(...second.chords[index]),
  );
  return (sumValues(areasMm2) * heightMm) / CUBIC_MM_PER_ML;
}

export const getSinglePlaneVolumeMl = border =>
  getBiplaneVolumeMl(border, border);

/** Each argument is the pair of borders, from two views, at that phase. */
export function getBiplaneFunction(diastolicBorders, systolicBorders) {
  const endDiastolicVolume = getBiplaneVolumeMl(...diastolicBorders);
  const endSystolicVolume = getBiplaneVolumeMl(...systolicBorders);
  return {
    endDiastolicVolume,
    endSystolicVolume,
    ejectionFraction: getPercentDecrease(endDiastolicVolume, endSystolicVolume),
  };
}
