import { getStructureIndex } from '../../anatomy/structures';
import { compileExpression } from './compileExpression';
import { formatScalar } from './formatGlsl';

export const formatStructureIndex = structureId =>
  formatScalar(getStructureIndex(structureId));

function compileRow([structureId, distance, zones = {}]) {
  const index = Object.entries(zones).reduce(
    (otherwise, [zoneId, zone]) =>
      `(${compileExpression(zone)} < 0. ? ${formatStructureIndex(
        zoneId,
      )} : ${otherwise})`,
    formatStructureIndex(structureId),
  );
  return `vec2(${compileExpression(distance)}, ${index})`;
}

/** Emits statements that declare, for each set of regions, the structure index at `p`. */
export const compileRegions = regionSets =>
  Object.entries(regionSets)
    .map(
      ([name, rows]) =>
        `float ${name} = ${rows
          .map(compileRow)
          .reduce((a, b) => `selectNearest(${a}, ${b})`)}.y;`,
    )
    .join('\n');
