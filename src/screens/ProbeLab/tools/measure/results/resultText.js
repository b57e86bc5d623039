import {
  appendUnit,
  formatNumber,
} from '../../../../../calculation/formatting';
import {
  convertDecimals,
  convertUnit,
  getPreferredUnit,
} from '../../../../../calculation/units';
import { getCase } from '../../../../../content/cases';
import { getReference } from '../../../../../content/references';
import { compareWithReference } from '../../../../../content/references/patientRange';
import { createResult } from '../../../../../simulator/measurement/report';
import { measureCalliper } from '../../../../../simulator/measurement/tools';

const NO_BREAK_SPACE = '\u00a0';
const NO_VALUE = '–';

/** The first argument is a quantity, or a definition with a `value`. */
export function formatQuantity(
  { value, unit, decimals, quantity },
  unitSystem,
) {
  if (value === null) {
    return NO_VALUE;
  }
  const shownUnit = getPreferredUnit({ baseUnit: unit, quantity }, unitSystem);
  return appendUnit(
    formatNumber(
      convertUnit(value, unit, shownUnit),
      convertDecimals(decimals, unit, shownUnit),
    ),
    shownUnit,
  );
}

export const formatResultValue = ({ definition, value }, unitSystem) =>
  formatQuantity({ ...definition, value }, unitSystem);

/** "LVIDd 4.77 cm" for a named calliper, otherwise its main quantity. */
export function formatReading(calliper, unitSystem) {
  if (!calliper.measurementId) {
    return formatQuantity(
      Object.values(measureCalliper(calliper))[0],
      unitSystem,
    );
  }
  const result = createResult(calliper);
  return `${result.definition.name} ${formatResultValue(result, unitSystem)}`;
}

/** "Volume 118 mL · Length 8.40 cm": every quantity of the calliper but `mainQuantityId`. */
export const formatOtherQuantities = (calliper, mainQuantityId, unitSystem) =>
  Object.entries(measureCalliper(calliper))
    .filter(([id]) => id !== mainQuantityId)
    .map(([, quantity]) =>
      `${quantity.label} ${formatQuantity(quantity, unitSystem)}`.replace(
        / /g,
        NO_BREAK_SPACE,
      ),
    )
    .join(' · ');

/** "True value 4.77 cm · 0.05 cm over" */
export function formatError({ definition, value, trueValue }, unitSystem) {
  const formatValue = amount =>
    formatQuantity({ ...definition, value: amount }, unitSystem);
  const trueText = `True value ${formatValue(trueValue)}`;
  if (value === null) {
    return trueText;
  }
  // A difference of two percentages is in points.
  const sizeText = formatValue(Math.abs(value - trueValue)).replace(
    '%',
    ' points',
  );
  return `${trueText} · ${
    value === trueValue
      ? 'exact'
      : `${sizeText} ${value > trueValue ? 'over' : 'under'}`
  }`;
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
