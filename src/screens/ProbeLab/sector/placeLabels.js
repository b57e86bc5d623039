import {
  areBoundsOverlapping,
  getLabelBounds,
} from '../../../components/media/labelBounds';
import {
  STRUCTURES,
  getStructure,
} from '../../../simulator/anatomy/structures';
import { getCellCenter } from '../../../simulator/imaging/labelMap';
import { isInsideSector } from '../../../simulator/imaging/sectorGeometry';
import { isNearInterior, listAnchors } from './labelAnchors';
import { getStructureRegions } from './structureRegions';

/**
 * By structure kind. A label with a lower `priority` is placed first. A structure gets a label when its visible
 * area reaches `minimumAreaMm2`, and the label stays still while the structure is within `maximumDriftMm`.
 */
const LABEL_RULES = {
  chamber: { priority: 0, minimumAreaMm2: 150, maximumDriftMm: 2 },
  // A valve is thickest at its hinges, where a label would appear to name the wall.
  valve: {
    priority: 1,
    minimumAreaMm2: 12,
    maximumDriftMm: 12,
    maximumClearance: 1,
  },
  vessel: { priority: 2, minimumAreaMm2: 80, maximumDriftMm: 3 },
  wall: { priority: 3, minimumAreaMm2: 110, maximumDriftMm: 4 },
  other: { priority: 4, minimumAreaMm2: 300, maximumDriftMm: 3 },
};
const LABELLED_OTHER_IDS = ['liver', 'pericardial-effusion'];
// A label on one of these thin walls would appear to name the cavity beside it.
const UNLABELLED_WALL_IDS = ['atrial-wall', 'aortic-wall', 'rv-free-wall'];
const LABEL_GAP = 3;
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

const LABELLED_IDS_BY_PRIORITY = STRUCTURES.filter(isLabelled)
  .map(({ id }) => id)
  .sort(
    (firstId, secondId) =>
      getRule(firstId).priority - getRule(secondId).priority,
  );

/**
 * Chooses a label for each visible structure: `[{ structureId, text, x, y, missedMapCount }]` in image mm.
 * A label in `previousLabels` keeps its position while it is still on its structure, so labels do not move
 * with the heartbeat. `isPlaneUnchanged` says that the previous labels came from the same scan plane.
 */
export function placeLabels(
  labelMap,
  { pointsPerMm, previousLabels = [], isPlaneUnchanged = false },
) {
  const regions = getStructureRegions(labelMap);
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

  function placeLabel(structureId, previousLabel) {
    const { minimumAreaMm2, maximumDriftMm, maximumClearance } =
      getRule(structureId);
    const region = regions.get(structureId);
    const areaFraction = (region?.areaMm2 ?? 0) / minimumAreaMm2;
    const anchors =
      areaFraction >= KEPT_AREA_FRACTION
        ? listAnchors(labelMap, region, maximumClearance)
        : [];

    function keepLabel({ x, y, missedMapCount }) {
      const isOnStructure =
        anchors.length > 0 &&
        isNearInterior(labelMap, region, {
          anchors,
          x,
          y,
          radiusMm: maximumDriftMm,
        });
      if (isOnStructure) {
        return addLabelIfFree(structureId, { x, y });
      }
      return (
        isPlaneUnchanged &&
        missedMapCount < MAXIMUM_MISSED_MAP_COUNT &&
        addLabelIfFree(structureId, { x, y }, missedMapCount + 1)
      );
    }

    const isKept = previousLabel && keepLabel(previousLabel);
    if (!isKept && areaFraction >= 1) {
      anchors.some(({ column, row }) =>
        addLabelIfFree(structureId, getCellCenter(labelMap, column, row)),
      );
    }
  }

  const previousLabelsById = new Map(
    previousLabels.map(label => [label.structureId, label]),
  );
  LABELLED_IDS_BY_PRIORITY.forEach(structureId =>
    placeLabel(structureId, previousLabelsById.get(structureId)),
  );
  return labels;
}
