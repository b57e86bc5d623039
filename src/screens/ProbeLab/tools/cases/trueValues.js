import { findBand, formatBandRange } from '../../../../calculation/bands';
import { appendUnit, formatQuantity } from '../../../../calculation/formatting';
import { roundToDecimals } from '../../../../calculation/rounding';
import { convertUnit } from '../../../../calculation/units';
import { getCase } from '../../../../content/cases';
import { getReference } from '../../../../content/references';
import { getGradeBands } from '../../../../content/references/bands';
import { getDisplayUnit } from '../../../../content/references/displayUnits';
import {
  compareWithReference,
  FLAG_LABELS,
} from '../../../../content/references/patientRange';
import { TRUE_VALUE_GROUPS } from './trueValueGroups';

const findParameter = ({ tableId, parameterName }) =>
  getReference(tableId).parameters.find(({ name }) => name === parameterName);

function describeGrade(parameter, { value, unit, unitSystem }) {
  const displayUnit = getDisplayUnit(parameter, unitSystem);
  const band = findBand(
    getGradeBands(parameter, unitSystem),
    convertUnit(value, unit, displayUnit),
  );
  const limitsText =
    band && appendUnit(formatBandRange(band, band.decimals), displayUnit);
  return (
    band && { flagLabel: band.label, rangeText: `${band.label} ${limitsText}` }
  );
}

function describeRange(reference, reading) {
  const comparison = compareWithReference(reference, reading);
  return (
    comparison && {
      flagLabel: FLAG_LABELS[comparison.flag],
      rangeText: comparison.rangeText,
    }
  );
}

function createRow(definition, patient, unitSystem) {
  const { name, unit, decimals, referenceId, grading } = definition;
  const value = roundToDecimals(definition.getTrueValue(patient.id), decimals);
  const measure = grading ? findParameter(grading) : getReference(referenceId);
  const describeLimits = grading ? describeGrade : describeRange;
  return {
    name,
    // The value takes the unit of the limits beside it.
    valueText: formatQuantity(
      {
        value,
        unit,
        decimals,
        quantity: measure.quantity,
        baseUnit: measure.unit,
      },
      unitSystem,
    ),
    ...describeLimits(measure, { value, unit, patient, unitSystem }),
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
