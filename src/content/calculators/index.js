import { createBands } from '../../calculation/bands';
import { CHAMBER_SIZE_CALCULATORS } from './chamberSize';
import { FUNCTION_CALCULATORS } from './function';
import { HEMODYNAMICS_CALCULATORS } from './hemodynamics';
import { MEASUREMENTS } from './measurements';
import { PRESSURES_CALCULATORS } from './pressures';
import { calculatorSchema, measurementSchema } from './schema';
import { VALVES_CALCULATORS } from './valves';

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

Object.values(MEASUREMENTS).forEach(measurement =>
  measurementSchema.parse(measurement),
);

function resolveInput(input) {
  const { key, measurementId } =
    typeof input === 'string' ? { key: input, measurementId: input } : input;
  return { key, measurementId, ...MEASUREMENTS[measurementId] };
}

function loadCalculator(definition, category) {
  const calculator = calculatorSchema.parse(definition);
  return {
    ...calculator,
    category,
    inputs: calculator.inputs.map(resolveInput),
    bandSets: calculator.bandSets.map(bandSet => ({
      ...bandSet,
      bands: createBands(bandSet.bands),
    })),
  };
}

export const calculators = CALCULATOR_CATEGORIES.flatMap(
  ({ id, definitions }) =>
    definitions.map(definition => loadCalculator(definition, id)),
);

const calculatorsById = new Map(
  calculators.map(calculator => [calculator.id, calculator]),
);

/** Returns undefined for an unknown `id`. */
export function getCalculator(id) {
  return calculatorsById.get(id);
}

/** Returns the calculators with an input of exactly this measurement. */
export function findCalculatorsByMeasurement(measurementId) {
  return calculators.filter(({ inputs }) =>
    inputs.some(input => input.measurementId === measurementId),
  );
}
