// A label map is a Cartesian grid over the sector, with row 0 at the apex:
// { columnCount, rowCount, depthMm, cellSizeMm, structureIndices, shadowFlags }.
// Points are image points; see sectorGeometry.js.
import { STRUCTURES } from '../anatomy/structures';

export const getCellCenter = ({ columnCount, cellSizeMm }, column, row) => ({
  x: (column + 0.5 - columnCount / 2) * cellSizeMm,
  y: (row + 0.5) * cellSizeMm,
});

export function getLabelAt(labelMap, { x, y }) {
  const { columnCount, rowCount, cellSizeMm, structureIndices, shadowFlags } =
    labelMap;
  const column = Math.floor(x / cellSizeMm + columnCount / 2);
  const row = Math.floor(y / cellSizeMm);
  if (column < 0 || column >= columnCount || row < 0 || row >= rowCount) {
    return { structureId: 'none', isShadowed: false };
  }
  const cell = row * columnCount + column;
  return {
    structureId: STRUCTURES[structureIndices[cell]].id,
    isShadowed: shadowFlags[cell] === 1,
  };
}

/** Returns { [structureId]: { areaMm2, visibleAreaMm2, centroid } } for the structures in the plane. */
export function summariseLabelMap(labelMap) {
  const { columnCount, cellSizeMm, structureIndices, shadowFlags } = labelMap;
  const totals = STRUCTURES.map(() => ({
    count: 0,
    shadowedCount: 0,
    columnSum: 0,
    rowSum: 0,
  }));
  for (let cell = 0; cell < structureIndices.length; cell++) {
    const total = totals[structureIndices[cell]];
    total.count += 1;
    total.shadowedCount += shadowFlags[cell];
    total.columnSum += cell % columnCount;
    total.rowSum += Math.floor(cell / columnCount);
  }
  const summary = {};
  totals.forEach(({ count, shadowedCount, columnSum, rowSum }, index) => {
    if (index > 0 && count > 0) {
      summary[STRUCTURES[index].id] = {
        areaMm2: count * cellSizeMm ** 2,
        visibleAreaMm2: (count - shadowedCount) * cellSizeMm ** 2,
        centroid: getCellCenter(labelMap, columnSum / count, rowSum / count),
      };
    }
  });
  return summary;
}
