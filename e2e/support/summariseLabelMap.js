import { STRUCTURES } from '../../src/simulator/anatomy/structures';
import { getCellCenter } from '../../src/simulator/imaging/labelMap';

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
