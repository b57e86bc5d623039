import { roundToDecimals } from '../../calculation/rounding';
import { convertUnit } from '../../calculation/units';
import { getCalculator } from '../../content/calculators';
import { MEASUREMENTS } from '../../content/calculators/measurements';
import { evaluateCalculator } from '../../calculation/evaluateCalculator';
import { getCase } from '../../content/cases';
import { getGroundTruth } from '../anatomy/groundTruth';
import {
  getMeasurementDefinition,
  readTrueValue,
  readValue,
} from './catalogue';
import { getBiplaneFunction } from './disks';
import { sampleSpline } from './polyline';
import { measureCalliper } from './tools';

const BIPLANE_PAIRS = [
  ['endDiastolicVolume', 'twoChamberDiastolicVolume'],
  ['endSystolicVolume', 'twoChamberSystolicVolume'],
];

const defineBiplaneVolume = (id, name) => ({
  ...getMeasurementDefinition(id),
  name,
});

const BIPLANE_DEFINITIONS = [
  defineBiplaneVolume('endDiastolicVolume', 'Biplane EDV'),
  defineBiplaneVolume('endSystolicVolume', 'Biplane ESV'),
  {
    id: 'ejectionFraction',
    name: 'Biplane EF',
    unit: '%',
    decimals: 0,
    tolerance: 5,
    referenceId: 'lv-ejection-fraction',
    getTrueValue: caseId => getGroundTruth(caseId).ejectionFractionPercent,
  },
];

/** A result is { definition, caseId, value, trueValue, calliper }; a biplane result has no calliper. */
export function createResult(calliper) {
  const definition = getMeasurementDefinition(calliper.measurementId);
  const { caseId } = calliper.scan;
  return {
    definition,
    caseId,
    calliper,
    value: readValue(definition, calliper),
    trueValue: readTrueValue(definition, caseId),
  };
}

/** Empty until all four borders are traced, so that a biplane volume is never set against a single-plane one. */
function listBiplaneResults(callipers) {
  const pairs = BIPLANE_PAIRS.map(pair =>
    pair.map(id => callipers.find(({ measurementId }) => measurementId === id)),
  );
  if (!pairs.flat().every(Boolean)) {
    return [];
  }
  const { caseId } = callipers[0].scan;
  const values = getBiplaneFunction(
    ...pairs.map(pair => pair.map(({ points }) => sampleSpline(points))),
  );
  return BIPLANE_DEFINITIONS.map(definition => ({
    definition,
    caseId,
    value: roundToDecimals(values[definition.id], definition.decimals),
    trueValue: readTrueValue(definition, caseId),
  }));
}

/** The named callipers' results, then those that follow from them. */
export function listResults(callipers) {
  const namedCallipers = callipers.filter(({ measurementId }) => measurementId);
  return [
    ...namedCallipers.map(createResult),
    ...listBiplaneResults(namedCallipers),
  ];
}

function listExtraOutputs({ definition, calliper }) {
  return Object.entries(definition.extraOutputs ?? {}).map(
    ([measurementId, quantityId]) => {
      const { value, unit } = measureCalliper(calliper)[quantityId];
      const { baseUnit, decimals } = MEASUREMENTS[measurementId];
      return [
        measurementId,
        roundToDecimals(convertUnit(value, unit, baseUnit), decimals),
      ];
    },
  );
}

function getPatientValues(caseId) {
  const { heightCm, weightKg, timing, bloodPressure } = getCase(caseId);
  const size = { height: heightCm, weight: weightKg };
  return {
    ...size,
    bsa: evaluateCalculator(getCalculator('body-surface-area'), size).value,
    heartRate: timing.heartRateBpm,
    systolicPressure: bloodPressure.systolicMmHg,
    diastolicPressure: bloodPressure.diastolicMmHg,
  };
}

/** The values that `results` measure, by the id and in the base unit of the calculators' inputs. */
export function getMeasuredValues(results) {
  return {
    ...Object.fromEntries(results.flatMap(listExtraOutputs)),
    ...Object.fromEntries(
      results
        .filter(
          ({ definition, value }) =>
            definition.id in MEASUREMENTS && value !== null,
        )
        .map(({ definition, value }) => [definition.id, value]),
    ),
  };
}

/** The measured values and, once there is a result, the patient's size, heart rate and blood pressure. */
export const getCalculatorValues = results =>
  results.length === 0
    ? {}
    : { ...getPatientValues(results[0].caseId), ...getMeasuredValues(results) };
