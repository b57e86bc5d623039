import {
  getBernoulliGradient,
  getRightAtrialPressure,
} from '../../../calculation/formulas';
import { isGreater } from '../../../calculation/rounding';
import {
  CUFF_PRESSURE_GUIDANCE,
  CUFF_SUBSTITUTION_LIMIT,
  RA_PRESSURE_GUIDANCE,
} from '../sharedText';

export const RIGHT_HEART_CALCULATORS = [
  {
    id: 'right-atrial-pressure-ivc',
    name: 'Right atrial pressure (IVC)',
    aliases: [
      'RAP',
      'CVP',
      'inferior vena cava',
      'collapsibility',
      'sniff test',
      'IVC',
    ],
    inputs: ['ivcMaxDiameter', 'ivcMinDiameter'],
    formulaTemplate:
      '3 if {ivcMaxDiameter} ≤ 2.1 and {ivcMinDiameter} ≤ {ivcMaxDiameter} ÷ 2;\n15 if {ivcMaxDiameter} > 2.1 and {ivcMinDiameter} > {ivcMaxDiameter} ÷ 2;\notherwise 8',
    calculate: ({ ivcMaxDiameter, ivcMinDiameter }) =>
      getRightAtrialPressure(ivcMaxDiameter, ivcMinDiameter),
    notComputable: [
      {
        when: ({ ivcMaxDiameter, ivcMinDiameter }) =>
          ivcMinDiameter > ivcMaxDiameter,
        reason:
          'The diameter with a sniff cannot be larger than the diameter at end-expiration.',
      },
    ],
    resultSymbol: 'RAP',
    resultUnit: 'mmHg',
    resultDecimals: 0,
    resultMeasurementId: 'rightAtrialPressure',
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2025-right-heart'],
        bands: [
          { label: 'Normal (0–5)', tone: 'normal', upTo: 5 },
          { label: 'Intermediate (5–10)', tone: 'mild', upTo: 10 },
          { label: 'High (10–20)', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'With the person lying flat, find the IVC in its subcostal long axis and measure it 0.5–3 cm from the right atrium.',
      'A vein of 2.1 cm or less that collapses by at least half gives 3 mmHg. A wider vein that collapses by less than half gives 15 mmHg. Any other combination gives 8 mmHg.',
      'Make sure that the vein stays in the scan plane during the sniff, because sliding out of it imitates collapse.',
    ],
    limits: [
      'The estimate does not apply during positive-pressure ventilation.',
      'Athletes can have a wide IVC with a normal pressure.',
      'Hepatic vein flow can move an estimate of 8 mmHg up or down. ASE 2025 also allows 20 mmHg for a markedly congested vein wider than 2.5 cm.',
    ],
    sourceIds: ['ase-2025-right-heart', 'ase-eacvi-2015-chamber'],
  },
  {
    id: 'rv-systolic-pressure-tr',
    name: 'RV systolic pressure (TR jet)',
    aliases: [
      'RVSP',
      'PASP',
      'sPAP',
      'pulmonary pressure',
      'pulmonary hypertension',
      'pulmonary artery systolic pressure',
      'TR Vmax',
      'PAP',
      'TR peak gradient',
      'TRV',
    ],
    inputs: ['trVelocity', 'rightAtrialPressure'],
    formulaTemplate: '4 × {trVelocity}² + {rightAtrialPressure}',
    calculate: ({ trVelocity, rightAtrialPressure }) =>
      getBernoulliGradient(trVelocity) + rightAtrialPressure,
    resultSymbol: 'RVSP',
    resultUnit: 'mmHg',
    resultDecimals: 0,
    resultMeasurementId: 'pasp',
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2025-right-heart'],
        bands: [
          { label: 'Normal', tone: 'normal', below: 35 },
          { label: 'Mild', tone: 'mild', below: 50 },
          { label: 'Moderate', tone: 'moderate', below: 70 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Record the tricuspid regurgitation jet with continuous-wave Doppler from several windows, and use the fastest complete envelope.',
      'Put the calliper on the dense edge of the envelope and ignore the faint fringe beyond it.',
      RA_PRESSURE_GUIDANCE,
    ],
    limits: [
      'The result equals pulmonary artery systolic pressure only if there is no pulmonary stenosis.',
      'Very severe tricuspid regurgitation makes the estimate too low.',
      'The ESC/ERS 2022 guideline judges the probability of pulmonary hypertension from the jet velocity, not from this estimate.',
    ],
    sourceIds: [
      'ase-2025-right-heart',
      'yock-1984',
      'esc-ers-2022-pulmonary-hypertension',
    ],
  },
  {
    id: 'rv-systolic-pressure-vsd',
    name: 'RV systolic pressure (VSD jet)',
    aliases: ['RVSP', 'ventricular septal defect', 'PASP'],
    inputs: ['systolicPressure', 'vsdVelocity'],
    formulaTemplate: '{systolicPressure} − 4 × {vsdVelocity}²',
    calculate: ({ systolicPressure, vsdVelocity }) =>
      systolicPressure - getBernoulliGradient(vsdVelocity),
    notComputable: [
      {
        when: ({ systolicPressure, vsdVelocity }) =>
          isGreater(getBernoulliGradient(vsdVelocity), systolicPressure),
        reason: 'The VSD gradient is higher than the systolic blood pressure.',
      },
    ],
    resultSymbol: 'RVSP',
    resultUnit: 'mmHg',
    resultDecimals: 0,
    resultMeasurementId: 'pasp',
    guidance: [
      'Line up continuous-wave Doppler with the colour jet, using an off-axis view if that gives a better angle.',
      CUFF_PRESSURE_GUIDANCE,
    ],
    limits: [
      CUFF_SUBSTITUTION_LIMIT,
      'A poor beam angle or a tunnel-shaped defect distorts the estimate.',
    ],
    sourceIds: ['ase-2002-doppler', 'ase-2025-right-heart'],
  },
];
