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
