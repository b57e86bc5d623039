import { findBand, formatBandRange } from '../../../../calculation/bands';
import { appendUnit, formatNumber } from '../../../../calculation/formatting';
import { roundToDecimals } from '../../../../calculation/rounding';
import {
  convertDecimals,
  convertUnit,
  getPreferredUnit,
} from '../../../../calculation/units';
import { getCase } from '../../../../content/cases';
import { getReference } from '../../../../content/references';
import { compareWithReference } from '../../../../content/references/patientRange';
import { TRUE_VALUE_GROUPS } from './trueValueGroups';

const FLAG_LABELS = { high: 'High', low: 'Low' };

/** `value` in `unit`, as text in the unit that `unitSystem` prefers for `baseUnit`. */
export function formatQuantity(
  { value, unit, decimals, quantity, baseUnit = unit },
  unitSystem,
) {
  const displayUnit = getPreferredUnit({ baseUnit, quantity }, unitSystem);
  return appendUnit(
    formatNumber(
      convertUnit(value, unit, displayUnit),
      convertDecimals(decimals, unit, displayUnit),
    ),
    displayUnit,
  );
}

function gradeValue({ tableId, parameterName }, value, unit) {
  const parameter = getReference(tableId).parameters.find(
    ({ name }) => name === parameterName,
  );
  const band = findBand(
    parameter.bands,
    convertUnit(value, unit, parameter.unit),
  );
  return {
    flagLabel: band?.label,
    rangeText:
      band &&
      `${band.label} ${appendUnit(
        formatBandRange(band, band.decimals),
        parameter.unit,
      )}`,
  };
}

function createRow(definition, clinicalCase, unitSystem) {
  const { name, unit, decimals, referenceId, grading } = definition;
  const value = roundToDecimals(
    definition.getTrueValue(clinicalCase.id),
    decimals,
  );
  const reference = getReference(referenceId);
  const valueText = formatQuantity(
    {
      value,
      unit,
      decimals,
      quantity: reference?.quantity,
      baseUnit: reference?.unit,
    },
    unitSystem,
  );
  if (grading) {
    return { name, valueText, ...gradeValue(grading, value, unit) };
  }
  const comparison = compareWithReference(reference, {
    value,
    unit,
    patient: clinicalCase,
    unitSystem,
  });
  return {
    name,
    valueText,
    rangeText: comparison?.rangeText,
    flagLabel: FLAG_LABELS[comparison?.flag],
  };
}

/** The case's ground truth: `[{ title, rows: [{ name, valueText, rangeText?, flagLabel? }] }]`. */
export function listTrueValueGroups(caseId, unitSystem) {
  return TRUE_VALUE_GROUPS.map(({ title, definitions }) => ({
    title,
    rows: definitions
      .filter(({ isRelevant }) => isRelevant?.(caseId) ?? true)
      .map(definition => createRow(definition, getCase(caseId), unitSystem)),
  }));
}
