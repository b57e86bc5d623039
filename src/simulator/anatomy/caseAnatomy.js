import { memoize } from '../../utils/memoize';
import { CASE_PARAMETERS } from './caseParameters';
import { createAnatomy } from './createAnatomy';

/** Returns the same object on every call, which lets the imager cache its shader source. */
export const getCaseAnatomy = memoize(caseId => {
  if (!(caseId in CASE_PARAMETERS)) {
    throw new Error(`Unknown caseId "${caseId}"`);
  }
  return createAnatomy(CASE_PARAMETERS[caseId]);
});
