import { appendUnit, formatNumber } from './formatting';
import { roundToDecimals } from './rounding';

const UNDEFINED_RESULT_REASON = 'These values do not give a possible result.';

/** Returns what the formula sees: a magnitude input loses its sign. */
export function getOperand(input, value) {
  return input.isMagnitude ? Math.abs(value) : value;
}

/**
 * @param values in-range values in base units, by input key; a missing key
 *   makes the result incomplete
 * @returns {{status: 'incomplete'}
 *   | {status: 'notComputable', reason: string}
 *   | {status: 'ok', value: number, unrounded: number}}
 */
export function evaluateCalculator(calculator, values) {
  const { inputs, notComputable, resultDecimals, allowNegative } = calculator;
  if (inputs.some(({ key }) => values[key] === undefined)) {
    return { status: 'incomplete' };
  }
  const operands = Object.fromEntries(
    inputs.map(input => [input.key, getOperand(input, values[input.key])]),
  );
  const violatedRule = notComputable.find(({ when }) => when(operands));
  if (violatedRule) {
    return { status: 'notComputable', reason: violatedRule.reason };
  }
  const unrounded = calculator.calculate(operands);
  const value = roundToDecimals(unrounded, resultDecimals);
  if (!Number.isFinite(value) || (value < 0 && !allowNegative)) {
    return { status: 'notComputable', reason: UNDEFINED_RESULT_REASON };
  }
  return { status: 'ok', value, unrounded };
}

/** Returns "0.79 cm²". */
export function formatResult({ resultDecimals, resultUnit }, value) {
  return appendUnit(formatNumber(value, resultDecimals), resultUnit);
}
