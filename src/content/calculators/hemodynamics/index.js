import { FLOW_CALCULATORS } from './flow';
import { LOAD_CALCULATORS } from './load';

export const HEMODYNAMICS_CALCULATORS = [
  ...FLOW_CALCULATORS,
  ...LOAD_CALCULATORS,
];
