import { getStructureIndex } from '../../../src/simulator/anatomy/structures';
import { getCellCenter } from '../../../src/simulator/imaging/labelMap';

const GRID = { columnCount: 80, rowCount: 60, cellSizeMm: 2, depthMm: 120 };

/**
 * A label map of 2 mm cells, painted in order with rectangles
 * `{ structureId, x, y, width, height, isShadowed }` whose `x` and `y` are their centres in image mm.
 */
export function createLabelMap(rectangles) {
  const cellCount = GRID.columnCount * GRID.rowCount;
  const structureIndices = new Uint8Array(cellCount);
  const shadowFlags = new Uint8Array(cellCount);
  for (let index = 0; index < cellCount; index++) {
    const row = Math.floor(index / GRID.columnCount);
    const center = getCellCenter(GRID, index % GRID.columnCount, row);
    const rectangle = rectangles.findLast(
      ({ x, y, width, height }) =>
        Math.abs(center.x - x) < width / 2 &&
        Math.abs(center.y - y) < height / 2,
    );
    if (rectangle) {
      structureIndices[index] = getStructureIndex(rectangle.structureId);
      shadowFlags[index] = rectangle.isShadowed ? 1 : 0;
    }
  }
  return { ...GRID, structureIndices, shadowFlags };
}
