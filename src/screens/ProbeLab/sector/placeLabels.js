import {
  areBoundsOverlapping,
  getLabelBounds,
} from '../../../components/media/labelBounds';
import {
  getStructure,
  getStructureIndex,
} from '../../../simulator/anatomy/structures';
import { isInsideSector } from '../../../simulator/imaging/sectorGeometry';
import { getStructureRegions } from './structureRegions';

/**
 * By structure kind. A label with a lower `priority` is placed first. A structure gets a label when its visible
 * area reaches `minimumAreaMm2`, and the label stays still while the structure is within `maximumDriftMm`.
 */
const LABEL_RULES = {
  chamber: { priority: 0, minimumAreaMm2: 150, maximumDriftMm: 2 },
  vessel: { priority: 2, minimumAreaMm2: 80, maximumDriftMm: 3 },
  valve: { priority: 1, minimumAreaMm2: 12, maximumDriftMm: 12 },
  wall: { priority: 3, minimumAreaMm2: 110, maximumDriftMm: 4 },
  other: { priority: 4, minimumAreaMm2: 300, maximumDriftMm: 3 },
};
const LABELLED_OTHER_IDS = ['liver', 'pericardial-effusion'];
// A label on one of these thin walls would appear to name the cavity beside it.
const UNLABELLED_WALL_IDS = ['atrial-wall', 'aortic-wall', 'rv-free-wall'];
const LABEL_GAP = 3;
/** A label moves when its clearance falls below this fraction of the structure's largest. */
const MINIMUM_CLEARANCE_FRACTION = 0.4;
/** A label stays until the area falls below this fraction of the minimum, so that it cannot flicker. */
const KEPT_AREA_FRACTION = 0.6;
/** Thin leaflets drop out for part of each beat: about one second of label maps. */
const MAXIMUM_MISSED_MAP_COUNT = 4;

const isLabelled = ({ id, kind }) =>
  kind === 'other'
    ? LABELLED_OTHER_IDS.includes(id)
    : !UNLABELLED_WALL_IDS.includes(id);

// The LVOT is a chamber, but its label must not displace the two valves on either side of it.
const getRule = structureId =>
  LABEL_RULES[structureId === 'lvot' ? 'wall' : getStructure(structureId).kind];

const comparePriority = (firstId, secondId) =>
  getRule(firstId).priority - getRule(secondId).priority ||
  getStructureIndex(firstId) - getStructureIndex(secondId);

/** The cells far enough from the structure's edge to carry its label. */
function getInteriorCells(cells) {
  const largestClearance = cells.reduce(
    (largest, { clearance }) => Math.max(largest, clearance),
    0,
  );
  return cells.filter(
    ({ clearance }) =>
      clearance >= MINIMUM_CLEARANCE_FRACTION * largestClearance,
  );
}

/** Deepest first; among equals, nearest to the centroid first. */
function sortByPreference(cells) {
  const getMean = axis =>
    cells.reduce((sum, cell) => sum + cell[axis], 0) / cells.length;
  const centroid = { x: getMean('x'), y: getMean('y') };
  return cells
    .map(({ x, y, clearance }) => ({
      x,
      y,
      clearance,
      distanceMm: Math.hypot(x - centroid.x, y - centroid.y),
    }))
    .sort(
      (first, second) =>
        second.clearance - first.clearance ||
        first.distanceMm - second.distanceMm,
    );
}

/**
 * Chooses a label for each visible structure: `[{ structureId, text, x, y, missedMapCount }]` in image mm.
 * A label in `previousLabels` keeps its position while it is still on its structure, so labels do not move
 * with the heartbeat. `isPlaneUnchanged` says that the previous labels came from the same scan plane.
 */
export function placeLabels(
  labelMap,
  { pointsPerMm, previousLabels = [], isPlaneUnchanged = false },
) {
  const regions = getStructureRegions(labelMap, isLabelled);
  const labels = [];
  const occupiedBounds = [];

  function addLabelIfFree(structureId, { x, y }, missedMapCount = 0) {
    const text = getStructure(structureId).abbreviation;
    const bounds = getLabelBounds({
      text,
      x: x * pointsPerMm,
      y: y * pointsPerMm,
    });
    const outerCorner = {
      x: Math.abs(x) + bounds.width / 2 / pointsPerMm,
      y: y + bounds.height / 2 / pointsPerMm,
    };
    // Beyond the sector's edge a label would run into the depth scale.
    const isFree =
      isInsideSector(outerCorner, labelMap.depthMm) &&
      !occupiedBounds.some(otherBounds =>
        areBoundsOverlapping(bounds, otherBounds, LABEL_GAP),
      );
    if (isFree) {
      occupiedBounds.push(bounds);
      labels.push({ structureId, text, x, y, missedMapCount });
    }
    return isFree;
  }

  function getCellsIfLargeEnough(structureId, areaFraction = 1) {
    const cells = regions.get(structureId) ?? [];
    const areaMm2 = cells.length * labelMap.cellSizeMm ** 2;
    return areaMm2 >= areaFraction * getRule(structureId).minimumAreaMm2
      ? cells
      : [];
  }

  function keepLabel(label) {
    const { structureId, missedMapCount } = label;
    const { maximumDriftMm } = getRule(structureId);
    const cells = getCellsIfLargeEnough(structureId, KEPT_AREA_FRACTION);
    const isOnStructure = getInteriorCells(cells).some(
      ({ x, y }) => Math.hypot(x - label.x, y - label.y) <= maximumDriftMm,
    );
    if (isOnStructure) {
      return addLabelIfFree(structureId, label);
    }
    return (
      isPlaneUnchanged &&
      missedMapCount < MAXIMUM_MISSED_MAP_COUNT &&
      addLabelIfFree(structureId, label, missedMapCount + 1)
    );
  }

  function createLabel(structureId) {
    const cells = getCellsIfLargeEnough(structureId);
    sortByPreference(getInteriorCells(cells)).some(cell =>
      addLabelIfFree(structureId, cell),
    );
  }

  const previousLabelsById = new Map(
    previousLabels.map(label => [label.structureId, label]),
  );
  [...new Set([...previousLabelsById.keys(), ...regions.keys()])]
    .sort(comparePriority)
    .forEach(structureId => {
      const previousLabel = previousLabelsById.get(structureId);
      if (!previousLabel || !keepLabel(previousLabel)) {
        createLabel(structureId);
      }
    });
  return labels;
}
