// The values on a case sheet. A definition is that of a calliper measurement, or has the same fields.
// It is compared with its `referenceId`, or graded by a parameter of a severity table (`grading`).
// One with `isRelevant` is listed only for the cases that it describes.
import { getDopplerGroundTruth } from '../../../../content/cases/caseFlow';
import { getGroundTruth } from '../../../../simulator/anatomy/groundTruth';
import { getMeasurementDefinition } from '../../../../simulator/measurement/catalogue';

const hasAorticStenosis = caseId => caseId.endsWith('aortic-stenosis');
const hasMitralStenosis = caseId => caseId === 'mitral-stenosis';
const hasLvotObstruction = caseId => caseId === 'hypertrophic-cardiomyopathy';

const defineMeasurement = (measurementId, changes) => ({
  ...getMeasurementDefinition(measurementId),
  ...changes,
});

/** The ground truth has two decimals, but a report gives a length to the millimetre. */
const defineLength = (measurementId, changes) =>
  defineMeasurement(measurementId, { decimals: 1, ...changes });

const defineFlowValue = (key, name, unit, details) => ({
  name,
  unit,
  decimals: 0,
  getTrueValue: caseId => getDopplerGroundTruth(caseId)[key],
  ...details,
});

const defineRegurgitantVolume = (key, name, tableId) =>
  defineFlowValue(key, name, 'mL', {
    grading: { tableId, parameterName: 'Regurgitant volume' },
    isRelevant: caseId => getDopplerGroundTruth(caseId)[key] > 0,
  });

const LEFT_HEART = [
  ...['lvidd', 'lvids', 'septalThickness', 'posteriorWallThickness'].map(id =>
    defineLength(id),
  ),
  defineMeasurement('endDiastolicVolume', { name: 'LV EDV' }),
  defineMeasurement('endSystolicVolume', { name: 'LV ESV' }),
  {
    name: 'Ejection fraction',
    unit: '%',
    decimals: 0,
    referenceId: 'lv-ejection-fraction',
    getTrueValue: caseId => getGroundTruth(caseId).ejectionFractionPercent,
  },
  defineLength('laDiameter'),
  defineLength('effusionDepth', {
    grading: {
      tableId: 'pericardial-effusion',
      parameterName: 'Echo-free space at end-diastole',
    },
    isRelevant: caseId => getGroundTruth(caseId).lengths.effusion !== null,
  }),
];

const OUTFLOW = [
  defineLength('lvotDiameter'),
  defineMeasurement('lvotVti', {
    isRelevant: caseId => !hasLvotObstruction(caseId),
  }),
  defineMeasurement('avVelocity', {
    isRelevant: caseId => !hasLvotObstruction(caseId),
  }),
  defineFlowValue('peakGradient', 'LVOT peak gradient', 'mmHg', {
    referenceId: 'lvot-peak-gradient',
    isRelevant: hasLvotObstruction,
  }),
  defineFlowValue('meanGradient', 'Aortic mean gradient', 'mmHg', {
    grading: { tableId: 'aortic-stenosis', parameterName: 'Mean gradient' },
    isRelevant: hasAorticStenosis,
  }),
  defineFlowValue('valveArea', 'Aortic valve area', 'cm²', {
    decimals: 2,
    grading: { tableId: 'aortic-stenosis', parameterName: 'Valve area' },
    isRelevant: hasAorticStenosis,
  }),
  defineRegurgitantVolume('arVolume', 'AR volume', 'aortic-regurgitation'),
  defineLength('aorticDiameter'),
  defineLength('abdominalAortaDiameter'),
];

const INFLOW = [
  ...['eVelocity', 'aVelocity', 'decelerationTime', 'septalEPrime'].map(
    getMeasurementDefinition,
  ),
  ...[
    ['pressureHalfTime', 'Mitral PHT', 'ms', 'Pressure half-time', 0],
    ['mitralMeanGradient', 'Mitral mean gradient', 'mmHg', 'Mean gradient', 0],
    ['mitralValveArea', 'Mitral valve area', 'cm²', 'Valve area', 1],
  ].map(([key, name, unit, parameterName, decimals]) =>
    defineFlowValue(key, name, unit, {
      decimals,
      grading: { tableId: 'mitral-stenosis', parameterName },
      isRelevant: hasMitralStenosis,
    }),
  ),
  defineRegurgitantVolume('mrVolume', 'MR volume', 'mitral-regurgitation'),
];

const RIGHT_HEART = [
  defineLength('rvBasalDiameter'),
  defineLength('tapse', { decimals: 0 }),
  getMeasurementDefinition('trVelocity'),
  defineFlowValue('pasp', 'RV systolic pressure', 'mmHg', {
    referenceId: 'rv-systolic-pressure',
  }),
  defineLength('ivcMaxDiameter'),
];

export const TRUE_VALUE_GROUPS = [
  { title: 'Left heart', definitions: LEFT_HEART },
  { title: 'Outflow and aorta', definitions: OUTFLOW },
  { title: 'Mitral valve and filling', definitions: INFLOW },
  { title: 'Right heart', definitions: RIGHT_HEART },
];
