// A region is the unshadowed part of one structure in a label map, as horizontal runs of cells.
// There are about a tenth as many runs as cells, which keeps a label map within a frame's time without a JIT.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { STRUCTURES } from '../../../simulator/anatomy/structures';

function findStructureRegions(labelMap) {
  const { columnCount, rowCount, cellSizeMm, structureIndices, shadowFlags } =
    labelMap;
  const regions = STRUCTURES.map(() => ({ areaMm2: 0, runs: [] }));
  for (let row = 0; row < rowCount; row++) {
    const rowStart = row * columnCount;
    const rowEnd = rowStart + columnCount;
    let cell = rowStart;
    while (cell < rowEnd) {
      const runStart = cell;
      const structureIndex = structureIndices[cell];
      const shadowFlag = shadowFlags[cell];
      do {
        cell++;
      } while (
        cell < rowEnd &&
        structureIndices[cell] === structureIndex &&
        shadowFlags[cell] === shadowFlag
      );
      if (structureIndex !== 0 && shadowFlag === 0) {
        const region = regions[structureIndex];
        region.areaMm2 += (cell - runStart) * cellSizeMm * cellSizeMm;
        region.runs.push({
          row,
          firstColumn: runStart - rowStart,
          lastColumn: cell - 1 - rowStart,
        });
      }
    }
  }
  return new Map(
    regions
      .map((region, structureIndex) => [STRUCTURES[structureIndex].id, region])
      .filter(([, region]) => region.runs.length > 0),
  );
}

/**
 * Returns a Map from structure id to `{ areaMm2, runs: [{ row, firstColumn, lastColumn }] }`.
 * The labels and the checklist share one result for each `labelMap`.
 */
export const getStructureRegions = weakMapMemoize(findStructureRegions);

/** The distance in cells from a cell of `run` to its region's edge, along its row or its column: 1 on the edge. */
export function measureClearance(labelMap, run, column) {
  const { columnCount, structureIndices, shadowFlags } = labelMap;
  const cell = run.row * columnCount + column;
  const structureIndex = structureIndices[cell];
  const rowClearance =
    1 + Math.min(column - run.firstColumn, run.lastColumn - column);
  let clearance = 1;
  let upperCell = cell - columnCount;
  let lowerCell = cell + columnCount;
  while (
    clearance < rowClearance &&
    structureIndices[upperCell] === structureIndex &&
    structureIndices[lowerCell] === structureIndex &&
    shadowFlags[upperCell] + shadowFlags[lowerCell] === 0
  ) {
    clearance++;
    upperCell -= columnCount;
    lowerCell += columnCount;
  }
  return clearance;
}
