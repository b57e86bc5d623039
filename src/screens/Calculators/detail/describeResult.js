import { findBand } from '../../../calculation/bands';
import { formatResult } from '../../../calculation/evaluateCalculator';
import { formatNumber } from '../../../calculation/formatting';
import { pluralize } from '../../../utils/text';
import { describeBand, getBandSetChoice } from './bandSetText';

function describeIncomplete({ inputs }, readings) {
  const invalidInput = inputs.find(({ key }) => readings[key].error);
  if (invalidInput) {
    const { label, key } = invalidInput;
    return {
      text: '—',
      note: `Check: ${label}`,
      noteTone: 'error',
      announcement: `${label}. ${readings[key].error}`,
    };
  }
  const blankCount = inputs.filter(
    ({ key }) => readings[key].value === undefined,
  ).length;
  const count =
    blankCount === inputs.length ? blankCount : `${blankCount} more`;
  return {
    text: '—',
    note: `Enter ${count} ${pluralize(blankCount, 'value')}.`,
    noteTone: 'muted',
  };
}

function getNoteWithoutBand({ bandSets }) {
  return bandSets.length > 0
    ? `For its range, choose ${getBandSetChoice(bandSets)} below.`
    : 'This result is not graded.';
}

/** Returns `{ text, note, noteTone?, unit?, tone?, announcement? }` for the result panel. */
export function describeResult(calculator, { result, readings }, bandSet) {
  if (result.status === 'incomplete') {
    return describeIncomplete(calculator, readings);
  }
  if (result.status === 'notComputable') {
    return {
      text: 'Not computable',
      note: result.reason,
      announcement: `Not computable. ${result.reason}`,
    };
  }
  const band = bandSet && findBand(bandSet.bands, result.value);
  const note = band
    ? describeBand(bandSet, band)
    : getNoteWithoutBand(calculator);
  return {
    text: formatNumber(result.value, calculator.resultDecimals),
    unit: calculator.resultUnit,
    note,
    tone: band?.tone,
    announcement: `Result ${formatResult(calculator, result.value)}. ${note}`,
  };
}
