import { getStructureRegions } from '../sector/structureRegions';

/** A smaller cross-section, at the edge of the plane, is not recognisable. */
const MINIMUM_VISIBLE_AREA_MM2 = 12;
/** Thin leaflets drop out for part of each beat: about two seconds of label maps. */
const MAXIMUM_MISSED_MAP_COUNT = 8;

/**
 * A reducer for `useLabelMap`. The value is a Map from the id of each structure in the image to the number of
 * consecutive maps that have missed it.
 */
export function trackVisibleStructures(
  previousMissedCounts,
  labelMap,
  isPlaneUnchanged,
) {
  const carriedEntries = [...(isPlaneUnchanged ? previousMissedCounts : [])]
    .map(([structureId, missedCount]) => [structureId, missedCount + 1])
    .filter(([, missedCount]) => missedCount <= MAXIMUM_MISSED_MAP_COUNT);
  const visibleEntries = [...getStructureRegions(labelMap)]
    .filter(([, region]) => region.areaMm2 >= MINIMUM_VISIBLE_AREA_MM2)
    .map(([structureId]) => [structureId, 0]);
  return new Map([...carriedEntries, ...visibleEntries]);
}
