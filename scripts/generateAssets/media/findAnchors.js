// Chooses one label position per structure from the label maps of a still or a loop.
import {
  getStructure,
  getStructureIndex,
} from '../../../src/simulator/anatomy/structures';
import { getCellCenter } from '../../../src/simulator/imaging/labelMap';

// A cell scores by how much of its neighbourhood the structure fills.
const NEIGHBOURHOOD_RADIUS_CELLS = 6;
const MINIMUM_CELL_COUNT = 3;
// The room that a label needs on a phone, as fractions of the sector's depth.
const LABEL_WIDTH_FRACTION = 0.16;
const LABEL_HEIGHT_FRACTION = 0.085;

/** The cells that hold the structure, each with the share of `labelMaps` in which it does. */
function getOccupiedCells(labelMaps, structureId) {
  const structureIndex = getStructureIndex(structureId);
  const [{ columnCount, structureIndices }] = labelMaps;
  return Array.from(structureIndices, (_value, index) => ({
    column: index % columnCount,
    row: Math.floor(index / columnCount),
    share:
      labelMaps.filter(
        map =>
          map.structureIndices[index] === structureIndex &&
          !map.shadowFlags[index],
      ).length / labelMaps.length,
  })).filter(({ share }) => share > 0);
}

/** A valve is thin and moves, so its label goes to the middle of its travel. */
function scoreValveCell(cell, cells) {
  return -cells.reduce(
    (sum, { column, row, share }) =>
      sum + share * ((column - cell.column) ** 2 + (row - cell.row) ** 2),
    0,
  );
}

function scoreRegionCell(cell, cells) {
  const density = cells.reduce((sum, { column, row, share }) => {
    const distanceSquared = (column - cell.column) ** 2 + (row - cell.row) ** 2;
    return (
      sum + share / (1 + distanceSquared / NEIGHBOURHOOD_RADIUS_CELLS ** 2)
    );
  }, 0);
  return cell.share * density;
}

function isOverlapping(first, second, depthMm) {
  return (
    Math.abs(first.x - second.x) < LABEL_WIDTH_FRACTION * depthMm &&
    Math.abs(first.y - second.y) < LABEL_HEIGHT_FRACTION * depthMm
  );
}

/**
 * Returns image points by structure id. Small structures choose first. A
 * structure that is hidden, or has no room for its label, is left out.
 */
export function findAnchors(labelMaps, structureIds) {
  const [labelMap] = labelMaps;
  const structures = structureIds
    .map(structureId => ({
      structureId,
      cells: getOccupiedCells(labelMaps, structureId),
    }))
    .filter(({ cells }) => cells.length >= MINIMUM_CELL_COUNT)
    .sort((first, second) => first.cells.length - second.cells.length);
  const anchors = {};
  for (const { structureId, cells } of structures) {
    const scoreCell =
      getStructure(structureId).kind === 'valve'
        ? scoreValveCell
        : scoreRegionCell;
    const best = cells
      .map(cell => ({
        point: getCellCenter(labelMap, cell.column, cell.row),
        score: scoreCell(cell, cells),
      }))
      .sort((first, second) => second.score - first.score)
      .find(
        ({ point }) =>
          !Object.values(anchors).some(anchor =>
            isOverlapping(anchor, point, labelMap.depthMm),
          ),
      );
    if (best) {
      anchors[structureId] = best.point;
    }
  }
  return anchors;
}
