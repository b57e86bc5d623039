import { weakMapMemoize } from '@reduxjs/toolkit';
import { getStructureIndex } from '../../../../simulator/anatomy/structures';

const EFFUSION_INDEX = getStructureIndex('pericardial-effusion');
const PERICARDIUM_INDEX = getStructureIndex('pericardium');

/** `labelMap` without the one structure whose name is a diagnosis. Its consumers share one copy. */
export const maskDiagnosis = weakMapMemoize(labelMap => ({
  ...labelMap,
  structureIndices: labelMap.structureIndices.map(structureIndex =>
    structureIndex === EFFUSION_INDEX ? PERICARDIUM_INDEX : structureIndex,
  ),
}));
