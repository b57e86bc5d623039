import {
  evaluateCalculator,
  formatResult,
} from '../../calculation/evaluateCalculator';
import { getCalculator } from '../calculators';

/** Returns "0.79 cm²" for `values` in base units, so that no lesson holds a result typed by hand. */
export function formatExampleResult(calculatorId, values) {
  const calculator = getCalculator(calculatorId);
  return formatResult(calculator, evaluateCalculator(calculator, values).value);
}
