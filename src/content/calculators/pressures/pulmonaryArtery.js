import { getBernoulliGradient } from '../../../calculation/formulas';
import { MEAN_PULMONARY_PRESSURE_BANDS } from '../sharedBands';
import { PR_JET_GUIDANCE, RA_PRESSURE_GUIDANCE } from '../sharedText';

export const PULMONARY_ARTERY_CALCULATORS = [
  {
    id: 'pulmonary-diastolic-pressure',
    name: 'Pulmonary artery diastolic pressure',
    aliases: ['PADP', 'PAEDP', 'dPAP', 'PR jet'],
    inputs: ['prEndDiastolicVelocity', 'rightAtrialPressure'],
    formulaTemplate: '4 × {prEndDiastolicVelocity}² + {rightAtrialPressure}',
    calculate: ({ prEndDiastolicVelocity, rightAtrialPressure }) =>
      getBernoulliGradient(prEndDiastolicVelocity) + rightAtrialPressure,
    resultSymbol: 'PADP',
    resultUnit: 'mmHg',
    resultDecimals: 0,
    guidance: [
      PR_JET_GUIDANCE,
      'Measure the velocity at the very end of diastole, level with the QRS complex.',
      RA_PRESSURE_GUIDANCE,
    ],
    limits: [
      'Severe pulmonary regurgitation makes the estimate too low.',
      'The envelope must be visible right to the end of diastole.',
    ],
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'mean-pulmonary-pressure-pr',
    name: 'Mean pulmonary pressure (PR jet)',
    aliases: ['mPAP', 'PAPm', 'Masuyama'],
    inputs: ['prPeakVelocity', 'rightAtrialPressure'],
    formulaTemplate: '4 × {prPeakVelocity}² + {rightAtrialPressure}',
    calculate: ({ prPeakVelocity, rightAtrialPressure }) =>
      getBernoulliGradient(prPeakVelocity) + rightAtrialPressure,
    resultSymbol: 'mPAP',
    resultUnit: 'mmHg',
    resultDecimals: 0,
    bandSets: [MEAN_PULMONARY_PRESSURE_BANDS],
    guidance: [
      PR_JET_GUIDANCE,
      'Measure the peak velocity at the start of diastole.',
      RA_PRESSURE_GUIDANCE,
    ],
    limits: [
      'A faint or poorly aligned jet makes the estimate too low.',
      'Pulmonary hypertension is defined by catheter measurement. Echo can only suggest it.',
    ],
    sourceIds: ['ase-2025-right-heart', 'esc-ers-2022-pulmonary-hypertension'],
  },
  {
    id: 'mean-pulmonary-pressure-acceleration-time',
    name: 'Mean pulmonary pressure (acceleration time)',
    aliases: ['mPAP', 'PAAT', 'AccT', 'Mahan'],
    inputs: ['rvotAccelerationTime'],
    formulaTemplate: '79 − 0.45 × {rvotAccelerationTime}',
    calculate: ({ rvotAccelerationTime }) => 79 - 0.45 * rvotAccelerationTime,
    notComputable: [
      {
        when: ({ rvotAccelerationTime }) => rvotAccelerationTime > 150,
        reason:
          'An acceleration time above 150 ms is normal, and the equation does not apply to it.',
      },
    ],
    resultSymbol: 'mPAP',
    resultUnit: 'mmHg',
    resultDecimals: 0,
    guidance: [
      'Place the pulsed-wave sample in the centre of the RVOT, just below the pulmonary valve.',
      'At end-expiration, time the interval from the start of flow to its peak.',
    ],
    limits: [
      'The equation holds for heart rates of about 60–100 beats a minute.',
      'For times below 120 ms the guideline also offers 90 − 0.62 × acceleration time, which usually gives a lower pressure.',
      'The estimate is rough. Normal times of 106–130 ms give more than 20 mmHg, so no ranges are shown.',
    ],
    sourceIds: ['ase-2025-right-heart', 'ase-2010-right-heart'],
  },
  {
    id: 'mean-pulmonary-pressure-tr-mean-gradient',
    name: 'Mean pulmonary pressure (TR mean gradient)',
    aliases: ['mPAP', 'Aduen', 'TR VTI'],
    inputs: ['trMeanGradient', 'rightAtrialPressure'],
    formulaTemplate: '{trMeanGradient} + {rightAtrialPressure}',
    calculate: ({ trMeanGradient, rightAtrialPressure }) =>
      trMeanGradient + rightAtrialPressure,
    resultSymbol: 'mPAP',
    resultUnit: 'mmHg',
    resultDecimals: 0,
    bandSets: [MEAN_PULMONARY_PRESSURE_BANDS],
    guidance: [
      'Trace the whole tricuspid regurgitation envelope and read its mean gradient.',
      RA_PRESSURE_GUIDANCE,
    ],
    limits: [
      'An incomplete envelope cannot be traced reliably.',
      'The method fails with pulmonary stenosis or very severe tricuspid regurgitation.',
    ],
    sourceIds: [
      'aduen-2009',
      'ase-2025-right-heart',
      'esc-ers-2022-pulmonary-hypertension',
    ],
  },
];
