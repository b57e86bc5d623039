import { getStructureIndex } from '../../../../simulator/anatomy/structures';

const EFFUSION_INDEX = getStructureIndex('pericardial-effusion');
const PERICARDIUM_INDEX = getStructureIndex('pericardium');

/** `labelMap` without the one structure whose name is a diagnosis. */
export const maskDiagnosis = labelMap => ({
  ...labelMap,
  structureIndices: labelMap.structureIndices.map(structureIndex =>
    structureIndex === EFFUSION_INDEX ? PERICARDIUM_INDEX : structureIndex,
  ),
});
