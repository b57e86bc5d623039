import { CASE_PARAMETERS } from './caseParameters';
import { createAnatomy } from './createAnatomy';

const anatomyByCaseId = new Map();

/** Returns the same object on every call, which lets the imager cache its shader source. */
export function getCaseAnatomy(caseId) {
  if (!(caseId in CASE_PARAMETERS)) {
    throw new Error(`Unknown caseId "${caseId}"`);
  }
  if (!anatomyByCaseId.has(caseId)) {
    anatomyByCaseId.set(caseId, createAnatomy(CASE_PARAMETERS[caseId]));
  }
  return anatomyByCaseId.get(caseId);
}
