import { CHAMBER_SIZE_CALCULATORS } from './chamberSize';
import { FUNCTION_CALCULATORS } from './function';
import { HEMODYNAMICS_CALCULATORS } from './hemodynamics';
import { PRESSURES_CALCULATORS } from './pressures';
import { VALVES_CALCULATORS } from './valves';

/** In list order. `definitions` are the entries as written, before validation. */
export const CALCULATOR_CATEGORIES = [
  {
    id: 'chamber-size',
    title: 'Chamber size',
    definitions: CHAMBER_SIZE_CALCULATORS,
  },
  { id: 'valves', title: 'Valves', definitions: VALVES_CALCULATORS },
  {
    id: 'hemodynamics',
    title: 'Haemodynamics',
    definitions: HEMODYNAMICS_CALCULATORS,
  },
  { id: 'function', title: 'Function', definitions: FUNCTION_CALCULATORS },
  { id: 'pressures', title: 'Pressures', definitions: PRESSURES_CALCULATORS },
];
