import { getStructure } from '../../../simulator/anatomy/structures';
import { getLabelAt } from '../../../simulator/imaging/labelMap';

const SHADOW_NAME = 'Acoustic shadow';
const NEIGHBOUR_OFFSETS = [0, -1, 1];
// A leaflet is about one cell thick, so it would never win a plain majority.
const VALVE_VOTE_WEIGHT = 4;

/** The name of what most of the 3 x 3 cells around `imagePoint` show. */
export function identifyStructure(labelMap, imagePoint) {
  const votesByName = new Map();
  NEIGHBOUR_OFFSETS.forEach(rowOffset =>
    NEIGHBOUR_OFFSETS.forEach(columnOffset => {
      const { structureId, isShadowed } = getLabelAt(labelMap, {
        x: imagePoint.x + columnOffset * labelMap.cellSizeMm,
        y: imagePoint.y + rowOffset * labelMap.cellSizeMm,
      });
      const structure = getStructure(structureId);
      // Lung and bone cast the shadow, so naming them explains it.
      const isHidden = isShadowed && structure.kind !== 'other';
      const name = isHidden ? SHADOW_NAME : structure.name;
      const weight =
        structure.kind === 'valve' && !isHidden ? VALVE_VOTE_WEIGHT : 1;
      votesByName.set(name, (votesByName.get(name) ?? 0) + weight);
    }),
  );
  const [[winningName]] = [...votesByName].sort(
    (first, second) => second[1] - first[1],
  );
  return winningName;
}
