import { formatQuantity } from '../../../../../calculation/formatting';
import { getCase } from '../../../../../content/cases';
import { getReference } from '../../../../../content/references';
import { compareWithReference } from '../../../../../content/references/patientRange';
import { createResult } from '../../../../../simulator/measurement/report';
import { measureCalliper } from '../../../../../simulator/measurement/tools';
import { preventLineBreaks } from '../../../../../utils/text';

const NO_VALUE = '–';

/** A line can break only between two phrases. */
const joinPhrases = phrases => phrases.map(preventLineBreaks).join(' · ');

/** `quantity` is one of a calliper's quantities, whose `value` may be null. */
export const formatCalliperQuantity = (quantity, unitSystem) =>
  quantity.value === null ? NO_VALUE : formatQuantity(quantity, unitSystem);

/** A result takes the unit of the reference range that is shown beside it. */
export const formatResultValue = ({ definition, value }, unitSystem) =>
  formatCalliperQuantity(
    {
      ...definition,
      value,
      baseUnit: getReference(definition.referenceId)?.unit,
    },
    unitSystem,
  );

/** "LVIDd 4.77 cm" for a named calliper, otherwise its main quantity. */
export function formatReading(calliper, unitSystem) {
  if (!calliper.measurementId) {
    return formatCalliperQuantity(
      Object.values(measureCalliper(calliper))[0],
      unitSystem,
    );
  }
  const result = createResult(calliper);
  return `${result.definition.name} ${formatResultValue(result, unitSystem)}`;
}

/** "Volume 118 mL · Length 8.40 cm": every quantity of the calliper but `mainQuantityId`. */
export const formatOtherQuantities = (calliper, mainQuantityId, unitSystem) =>
  joinPhrases(
    Object.entries(measureCalliper(calliper))
      .filter(([id]) => id !== mainQuantityId)
      .map(
        ([, quantity]) =>
          `${quantity.label} ${formatCalliperQuantity(quantity, unitSystem)}`,
      ),
  );

/** "True value 4.77 cm · 0.05 cm over" */
export function formatError({ definition, value, trueValue }, unitSystem) {
  const formatValue = amount =>
    formatResultValue({ definition, value: amount }, unitSystem);
  const trueText = `True value ${formatValue(trueValue)}`;
  if (value === null) {
    return trueText;
  }
  // A difference of two percentages is in points.
  const sizeText = formatValue(Math.abs(value - trueValue)).replace(
    '%',
    ' points',
  );
  const errorText =
    value === trueValue
      ? 'exact'
      : `${sizeText} ${value > trueValue ? 'over' : 'under'}`;
  return joinPhrases([trueText, errorText]);
}

/** `{ rangeText, flag }` for the case's sex and age (see compareWithReference), or null if there is no range. */
export function compareResult({ definition, caseId, value }, unitSystem) {
  const reference = getReference(definition.referenceId);
  return reference && value !== null
    ? compareWithReference(reference, {
        value,
        unit: definition.unit,
        patient: getCase(caseId),
        unitSystem,
      })
    : null;
}
