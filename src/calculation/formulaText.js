import { preventLineBreaks } from '../utils/text';
import { formatExactNumber } from './formatting';
import { roundToDecimals } from './rounding';

const PLACEHOLDER = /\{(\w+)\}/g;
/** Shortens a value converted from pounds or kPa. The result uses every digit. */
const MAX_OPERAND_DECIMALS = 4;

function fillTemplate({ formulaTemplate, inputs }, formatInput) {
  return formulaTemplate.replace(PLACEHOLDER, (placeholder, key) =>
    formatInput(inputs.find(input => input.key === key)),
  );
}

/** Returns "AVA = π × (LVOTd ÷ 2)² × LVOT VTI ÷ AV VTI". */
export function formatFormula(calculator) {
  const expression = fillTemplate(calculator, input =>
    preventLineBreaks(input.symbol),
  );
  return `${calculator.resultSymbol} = ${expression}`;
}

/** Returns "π × (2.0 ÷ 2)² × 20.0 ÷ 80.0" for `values` in base units. */
export function formatWorkedFormula(calculator, values) {
  return fillTemplate(calculator, ({ key, decimals }) =>
    formatExactNumber(
      roundToDecimals(values[key], MAX_OPERAND_DECIMALS),
      Math.min(decimals, 1),
    ),
  );
}
