import { createCardiacCycle } from '../../simulator/physiology/cardiacCycle';
import { memoize } from '../../utils/memoize';
import { AORTIC_VALVE_CASES } from './aorticValveCases';
import { MITRAL_VALVE_CASES } from './mitralValveCases';
import { MYOCARDIAL_CASES } from './myocardialCases';
import { NORMAL_CASE } from './normalCase';
import { OTHER_CASES } from './otherCases';
import { caseSchema } from './schema';

export const DEFAULT_CASE_ID = NORMAL_CASE.id;

/** The simulated patients, in picker order. Their geometry is in simulator/anatomy. */
export const CASES = [
  NORMAL_CASE,
  ...MYOCARDIAL_CASES,
  ...AORTIC_VALVE_CASES,
  ...MITRAL_VALVE_CASES,
  ...OTHER_CASES,
].map(clinicalCase => caseSchema.parse(clinicalCase));

export const getCase = caseId => CASES.find(({ id }) => id === caseId);

/** The case's heartbeat, tabulated on first use. */
export const getCaseCycle = memoize(caseId =>
  createCardiacCycle(getCase(caseId).timing),
);
