import { calculators } from '../../../../../content/calculators';
import {
  getCalculatorValues,
  getMeasuredValues,
} from '../../../../../simulator/measurement/report';

/**
 * `[{ calculator, missingInputs }]` for the calculators that take a value of `chosenResults`: those with the
 * fewest inputs still missing from `results` first, and among them those that take the most of its values.
 */
export function listCalculatorOffers(results, chosenResults = results) {
  const availableValues = getCalculatorValues(results);
  const chosenValues = getMeasuredValues(chosenResults);
  const countChosenInputs = ({ inputs }) =>
    inputs.filter(({ measurementId }) => measurementId in chosenValues).length;
  return calculators
    .filter(calculator => countChosenInputs(calculator) > 0)
    .map(calculator => ({
      calculator,
      missingInputs: calculator.inputs.filter(
        ({ measurementId }) => !(measurementId in availableValues),
      ),
    }))
    .sort(
      (first, second) =>
        first.missingInputs.length - second.missingInputs.length ||
        countChosenInputs(second.calculator) -
          countChosenInputs(first.calculator),
    );
}
