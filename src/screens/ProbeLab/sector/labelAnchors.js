// Finds the points of a region (see structureRegions.js) that can carry its label.
import { getCellCenter } from '../../../simulator/imaging/labelMap';
import { measureClearance } from './structureRegions';

/** A cell can carry a label when its clearance is at least this fraction of the region's largest. */
const MINIMUM_CLEARANCE_FRACTION = 0.4;

function getCentroid(runs) {
  let cellCount = 0;
  let columnSum = 0;
  let rowSum = 0;
  runs.forEach(({ row, firstColumn, lastColumn }) => {
    const length = lastColumn - firstColumn + 1;
    cellCount += length;
    columnSum += (length * (firstColumn + lastColumn)) / 2;
    rowSum += length * row;
  });
  return { column: columnSum / cellCount, row: rowSum / cellCount };
}

/**
 * Returns the middle cells of the region's runs that are clear of its edge, as `{ column, row, clearance }`.
 * The clearest comes first; among equals, the nearest to the region's centroid.
 * Clearances above `maximumClearance` count as equal.
 */
export function listAnchors(labelMap, { runs }, maximumClearance = Infinity) {
  const centroid = getCentroid(runs);
  const anchors = runs
    .map(run => {
      const column = Math.floor((run.firstColumn + run.lastColumn) / 2);
      return {
        column,
        row: run.row,
        clearance: Math.min(
          measureClearance(labelMap, run, column),
          maximumClearance,
        ),
        distance: Math.hypot(column - centroid.column, run.row - centroid.row),
      };
    })
    .sort(
      (first, second) =>
        second.clearance - first.clearance || first.distance - second.distance,
    );
  const minimumClearance = MINIMUM_CLEARANCE_FRACTION * anchors[0].clearance;
  return anchors.filter(({ clearance }) => clearance >= minimumClearance);
}

/** Whether a cell that could carry the label lies within `radiusMm` of the image point `{ x, y }`. */
export function isNearInterior(labelMap, region, { anchors, x, y, radiusMm }) {
  const { cellSizeMm } = labelMap;
  const minimumClearance = MINIMUM_CLEARANCE_FRACTION * anchors[0].clearance;
  const origin = getCellCenter(labelMap, 0, 0);
  const pointColumn = (x - origin.x) / cellSizeMm;
  const pointRow = (y - origin.y) / cellSizeMm;
  const radius = radiusMm / cellSizeMm;

  return region.runs.some(run => {
    const squaredHalfChord = radius ** 2 - (run.row - pointRow) ** 2;
    if (squaredHalfChord < 0) {
      return false;
    }
    const halfChord = Math.sqrt(squaredHalfChord);
    const firstColumn = Math.max(
      run.firstColumn,
      Math.ceil(pointColumn - halfChord),
    );
    const lastColumn = Math.min(run.lastColumn, pointColumn + halfChord);
    for (let column = firstColumn; column <= lastColumn; column++) {
      if (measureClearance(labelMap, run, column) >= minimumClearance) {
        return true;
      }
    }
    return false;
  });
}
