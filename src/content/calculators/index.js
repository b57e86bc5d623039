import { createBands } from '../../calculation/bands';
import { parseContentList } from '../parseContentList';
import { CALCULATOR_CATEGORIES } from './categories';
import { MEASUREMENTS } from './measurements';
import { calculatorSchema } from './schema';

export { CALCULATOR_CATEGORIES };

function resolveInput(input) {
  const { key, measurementId } =
    typeof input === 'string' ? { key: input, measurementId: input } : input;
  return { key, measurementId, ...MEASUREMENTS[measurementId] };
}

function loadCategory({ id, definitions }) {
  return parseContentList(calculatorSchema, definitions).map(calculator => ({
    ...calculator,
    category: id,
    inputs: calculator.inputs.map(resolveInput),
    bandSets: calculator.bandSets.map(bandSet => ({
      ...bandSet,
      bands: createBands(bandSet.bands),
    })),
  }));
}

export const calculators = CALCULATOR_CATEGORIES.flatMap(loadCategory);

const calculatorsById = new Map(
  calculators.map(calculator => [calculator.id, calculator]),
);

/** Returns undefined for an unknown `id`. */
export function getCalculator(id) {
  return calculatorsById.get(id);
}

/** Returns the first calculator whose result is `measurementId`, or undefined. */
export function findCalculatorByResult(measurementId) {
  return calculators.find(
    calculator => calculator.resultMeasurementId === measurementId,
  );
}

/** The `getFields` argument of `createSearchIndex` for calculators. */
export function getCalculatorSearchFields({
  name,
  aliases,
  category,
  inputs,
  resultSymbol,
}) {
  const { title } = CALCULATOR_CATEGORIES.find(({ id }) => id === category);
  const inputTerms = inputs.flatMap(({ label, symbol }) => [label, symbol]);
  return { name, aliases, keywords: [title, resultSymbol, ...inputTerms] };
}
