import {
  getCardiacOutput,
  getLvotStrokeVolume,
  getPercentDecrease,
  getStrokeVolume,
} from '../../../calculation/formulas';
import { MS_PER_S } from '../../../calculation/units';
import {
  BSA_INDEXING_LIMIT,
  FORWARD_FLOW_LIMIT,
  HEART_RATE_GUIDANCE,
  LVOT_DIAMETER_GUIDANCE,
  LVOT_DIAMETER_LIMIT,
  LVOT_OBSTRUCTION_LIMIT,
  LVOT_VTI_GUIDANCE,
} from '../sharedText';

export const FLOW_CALCULATORS = [
  {
    id: 'stroke-volume',
    name: 'Stroke volume (LVOT)',
    aliases: ['SV', 'LVOT VTI', 'stroke distance', 'stroke volume'],
    inputs: ['lvotDiameter', 'lvotVti'],
    formulaTemplate: 'π × ({lvotDiameter} ÷ 2)² × {lvotVti}',
    calculate: getLvotStrokeVolume,
    resultSymbol: 'SV',
    resultUnit: 'mL',
    resultDecimals: 0,
    resultMeasurementId: 'strokeVolume',
    bandSets: [
      {
        basis: 'convention',
        sourceIds: ['esc-ers-2022-pulmonary-hypertension'],
        bands: [
          { label: 'Low', tone: 'moderate', below: 60 },
          { label: 'Usual resting range', tone: 'normal', upTo: 100 },
          { label: 'High', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      LVOT_DIAMETER_GUIDANCE,
      LVOT_VTI_GUIDANCE,
      'Average three beats in sinus rhythm, and five or more in atrial fibrillation.',
    ],
    limits: [
      LVOT_DIAMETER_LIMIT,
      FORWARD_FLOW_LIMIT,
      LVOT_OBSTRUCTION_LIMIT,
      'Small, healthy adults often have a stroke volume below the usual range.',
    ],
    sourceIds: [
      'ase-2002-doppler',
      'ase-2019-comprehensive-tte',
      'esc-ers-2022-pulmonary-hypertension',
    ],
  },
  {
    id: 'stroke-volume-index',
    name: 'Stroke volume index',
    aliases: ['SVi', 'low flow', 'flow status'],
    inputs: ['lvotDiameter', 'lvotVti', 'bsa'],
    formulaTemplate: 'π × ({lvotDiameter} ÷ 2)² × {lvotVti} ÷ {bsa}',
    calculate: ({ lvotDiameter, lvotVti, bsa }) =>
      getStrokeVolume(lvotDiameter, lvotVti) / bsa,
    resultSymbol: 'SVi',
    resultUnit: 'mL/m²',
    resultDecimals: 1,
    resultMeasurementId: 'strokeVolumeIndex',
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['eacvi-ase-2017-aortic-stenosis'],
        bands: [
          { label: 'Low flow', tone: 'moderate', below: 35 },
          { label: 'Not low flow', tone: 'normal' },
        ],
      },
    ],
    guidance: [LVOT_DIAMETER_GUIDANCE, LVOT_VTI_GUIDANCE],
    limits: [LVOT_DIAMETER_LIMIT, BSA_INDEXING_LIMIT],
    sourceIds: ['eacvi-ase-2017-aortic-stenosis', 'ase-2002-doppler'],
  },
  {
    id: 'cardiac-output',
    name: 'Cardiac output (LVOT)',
    aliases: ['CO', 'Doppler cardiac output', 'cardiac output'],
    inputs: ['lvotDiameter', 'lvotVti', 'heartRate'],
    formulaTemplate:
      'π × ({lvotDiameter} ÷ 2)² × {lvotVti} × {heartRate} ÷ 1000',
    calculate: ({ lvotDiameter, lvotVti, heartRate }) =>
      getCardiacOutput(lvotDiameter, lvotVti, heartRate),
    resultSymbol: 'CO',
    resultUnit: 'L/min',
    resultDecimals: 1,
    resultMeasurementId: 'cardiacOutput',
    bandSets: [
      {
        basis: 'convention',
        sourceIds: ['esc-ers-2022-pulmonary-hypertension'],
        bands: [
          { label: 'Low', tone: 'moderate', below: 4 },
          { label: 'Usual resting range', tone: 'normal', upTo: 8 },
          { label: 'High', tone: 'moderate' },
        ],
      },
    ],
    guidance: [LVOT_DIAMETER_GUIDANCE, LVOT_VTI_GUIDANCE, HEART_RATE_GUIDANCE],
    limits: [LVOT_DIAMETER_LIMIT, FORWARD_FLOW_LIMIT, LVOT_OBSTRUCTION_LIMIT],
    sourceIds: [
      'ase-2002-doppler',
      'ase-2025-right-heart',
      'esc-ers-2022-pulmonary-hypertension',
    ],
  },
  {
    id: 'cardiac-index',
    name: 'Cardiac index',
    aliases: ['CI', 'low output', 'shock'],
    inputs: ['lvotDiameter', 'lvotVti', 'heartRate', 'bsa'],
    formulaTemplate:
      'π × ({lvotDiameter} ÷ 2)² × {lvotVti} × {heartRate} ÷ 1000 ÷ {bsa}',
    calculate: ({ lvotDiameter, lvotVti, heartRate, bsa }) =>
      getCardiacOutput(lvotDiameter, lvotVti, heartRate) / bsa,
    resultSymbol: 'CI',
    resultUnit: 'L/min/m²',
    resultDecimals: 1,
    bandSets: [
      {
        basis: 'convention',
        sourceIds: ['esc-ers-2022-pulmonary-hypertension'],
        bands: [
          { label: 'Low', tone: 'moderate', below: 2.5 },
          { label: 'Usual resting range', tone: 'normal', upTo: 4 },
          { label: 'High', tone: 'moderate' },
        ],
      },
    ],
    guidance: [LVOT_DIAMETER_GUIDANCE, LVOT_VTI_GUIDANCE, HEART_RATE_GUIDANCE],
    limits: [
      LVOT_DIAMETER_LIMIT,
      FORWARD_FLOW_LIMIT,
      LVOT_OBSTRUCTION_LIMIT,
      'The usual range comes from catheter studies. Doppler values in healthy adults are often lower.',
    ],
    sourceIds: ['ase-2002-doppler', 'esc-ers-2022-pulmonary-hypertension'],
  },
  {
    id: 'shunt-ratio',
    name: 'Shunt ratio (Qp/Qs)',
    aliases: ['Qp:Qs', 'ASD', 'VSD', 'pulmonary to systemic flow'],
    inputs: ['rvotDiameter', 'rvotVti', 'lvotDiameter', 'lvotVti'],
    formulaTemplate:
      '{rvotDiameter}² × {rvotVti} ÷ ({lvotDiameter}² × {lvotVti})',
    calculate: ({ rvotDiameter, rvotVti, lvotDiameter, lvotVti }) =>
      getStrokeVolume(rvotDiameter, rvotVti) /
      getStrokeVolume(lvotDiameter, lvotVti),
    resultSymbol: 'Qp/Qs',
    resultUnit: '',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2015-atrial-septal-defect'],
        bands: [
          {
            label: 'Below the significance threshold',
            tone: 'normal',
            below: 1.5,
          },
          { label: 'Significant left-to-right shunt', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      'Measure the RVOT diameter and place the pulsed-wave sample at the same level, just below the pulmonary valve.',
      LVOT_DIAMETER_GUIDANCE,
      LVOT_VTI_GUIDANCE,
    ],
    limits: [
      'The formula is for atrial and ventricular septal defects. With a patent ductus, the LVOT carries the pulmonary flow and the RVOT the systemic flow.',
      'The wall of the RVOT is hard to see, and any error in its diameter is squared.',
      'The method fails with significant aortic or pulmonary regurgitation.',
      'A ratio near 1.0 means no net shunt. One well below 1.0 points to right-to-left flow or to a measurement error.',
    ],
    sourceIds: ['ase-2015-atrial-septal-defect', 'ase-2002-doppler'],
  },
  {
    id: 'transaortic-flow-rate',
    name: 'Transaortic flow rate',
    aliases: ['Q', 'mean flow rate', 'low-flow aortic stenosis'],
    inputs: [
      'strokeVolume',
      { key: 'ejectionTime', measurementId: 'lvEjectionTime' },
    ],
    formulaTemplate: '{strokeVolume} ÷ ({ejectionTime} ÷ 1000)',
    calculate: ({ strokeVolume, ejectionTime }) =>
      strokeVolume / (ejectionTime / MS_PER_S),
    resultSymbol: 'Q',
    resultUnit: 'mL/s',
    resultDecimals: 0,
    bandSets: [
      {
        basis: 'study',
        sourceIds: ['bse-2021-aortic-stenosis'],
        bands: [
          { label: 'Low flow rate', tone: 'moderate', below: 200 },
          { label: 'Not low', tone: 'normal' },
        ],
      },
    ],
    guidance: [
      'Use the stroke volume measured in the LVOT.',
      'On the Doppler trace, time ejection from the opening of the aortic valve to its closure.',
    ],
    limits: [
      'Flow rate is not adjusted for body size.',
      'Flow rate and stroke volume index can disagree: either may be low while the other is normal.',
    ],
    sourceIds: ['bse-2021-aortic-stenosis', 'eacvi-ase-2017-aortic-stenosis'],
  },
  {
    id: 'inflow-respiratory-variation',
    name: 'Respiratory variation of inflow velocity',
    aliases: [
      'Mitral or tricuspid E',
      'tamponade',
      'constriction',
      'pulsus paradoxus',
      'pericardial effusion',
    ],
    inputs: ['expiratoryVelocity', 'inspiratoryVelocity'],
    formulaTemplate:
      '({expiratoryVelocity} − {inspiratoryVelocity}) ÷ {expiratoryVelocity} × 100',
    calculate: ({ expiratoryVelocity, inspiratoryVelocity }) =>
      getPercentDecrease(expiratoryVelocity, inspiratoryVelocity),
    resultSymbol: 'Variation',
    resultUnit: '%',
    resultDecimals: 0,
    allowNegative: true,
    bandSets: [
      {
        context: 'Mitral',
        basis: 'guideline',
        sourceIds: ['ase-2013-pericardial'],
        bands: [
          { label: 'Not exaggerated', tone: 'normal', upTo: 25 },
          {
            label: 'In the range seen with constriction',
            tone: 'moderate',
            upTo: 30,
          },
          {
            label: 'In the range seen with constriction or tamponade',
            tone: 'severe',
          },
        ],
      },
      {
        context: 'Tricuspid',
        basis: 'guideline',
        sourceIds: ['ase-2013-pericardial'],
        bands: [
          {
            label: 'In the range seen with constriction or tamponade',
            tone: 'severe',
            below: -60,
          },
          {
            label: 'In the range seen with constriction',
            tone: 'moderate',
            below: -40,
          },
          { label: 'Not exaggerated', tone: 'normal' },
        ],
      },
    ],
    guidance: [
      'Record pulsed-wave Doppler at the leaflet tips with a slow sweep and a respiration trace.',
      'Measure the first beat of inspiration and the first beat of expiration.',
      'Tricuspid inflow speeds up on inspiration, so expect a negative result for that valve.',
    ],
    limits: [
      'The thresholds do not apply in atrial fibrillation or during positive-pressure ventilation.',
      'Lung disease and laboured breathing also exaggerate the variation.',
      'This sign alone never establishes tamponade or constriction.',
    ],
    sourceIds: ['ase-2013-pericardial'],
  },
];
