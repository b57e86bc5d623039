import { STRUCTURES } from '../../../simulator/anatomy/structures';
import { getCellCenter } from '../../../simulator/imaging/labelMap';

/**
 * For each unshadowed cell, the city-block distance in cells to the edge of its structure (1 on the edge).
 * Shadowed cells and the map's outer cells get 0.
 */
function computeClearances(labelMap) {
  const { columnCount, structureIndices, shadowFlags } = labelMap;
  const clearances = new Uint8Array(structureIndices.length);
  const firstIndex = columnCount;
  const lastIndex = clearances.length - columnCount - 1;
  const getClearanceVia = (index, neighbourIndex) =>
    structureIndices[neighbourIndex] === structureIndices[index]
      ? clearances[neighbourIndex] + 1
      : 1;

  for (let index = firstIndex; index <= lastIndex; index++) {
    if (structureIndices[index] !== 0 && !shadowFlags[index]) {
      clearances[index] = Math.min(
        getClearanceVia(index, index - 1),
        getClearanceVia(index, index - columnCount),
      );
    }
  }
  for (let index = lastIndex; index >= firstIndex; index--) {
    if (clearances[index] > 1) {
      clearances[index] = Math.min(
        clearances[index],
        getClearanceVia(index, index + 1),
        getClearanceVia(index, index + columnCount),
      );
    }
  }
  return clearances;
}

/**
 * Groups the unshadowed cells of the structures that `isIncluded` accepts.
 * Returns a Map from structure id to `[{ x, y, clearance }]`, in image mm and cells.
 */
export function getStructureRegions(labelMap, isIncluded) {
  const { columnCount, structureIndices } = labelMap;
  const clearances = computeClearances(labelMap);
  const cellLists = STRUCTURES.map(structure =>
    isIncluded(structure) ? [] : null,
  );
  for (let index = 0; index < clearances.length; index++) {
    const cells = cellLists[structureIndices[index]];
    if (cells && clearances[index] > 0) {
      const row = Math.floor(index / columnCount);
      const { x, y } = getCellCenter(labelMap, index % columnCount, row);
      cells.push({ x, y, clearance: clearances[index] });
    }
  }
  return new Map(
    cellLists.flatMap((cells, structureIndex) =>
      cells?.length ? [[STRUCTURES[structureIndex].id, cells]] : [],
    ),
  );
}
