import { getBernoulliGradient } from '../../../calculation/formulas';
import { isGreater } from '../../../calculation/rounding';
import {
  CUFF_PRESSURE_GUIDANCE,
  CUFF_SUBSTITUTION_LIMIT,
  MITRAL_E_GUIDANCE,
} from '../sharedText';

export const LEFT_HEART_CALCULATORS = [
  {
    id: 'left-atrial-pressure-mr',
    name: 'Left atrial pressure (MR jet)',
    aliases: ['LAP', 'mitral regurgitation', 'filling pressure'],
    inputs: ['systolicPressure', 'mrVelocity'],
    formulaTemplate: '{systolicPressure} − 4 × {mrVelocity}²',
    calculate: ({ systolicPressure, mrVelocity }) =>
      systolicPressure - getBernoulliGradient(mrVelocity),
    notComputable: [
      {
        when: ({ systolicPressure, mrVelocity }) =>
          isGreater(getBernoulliGradient(mrVelocity), systolicPressure),
        reason: 'The MR gradient is higher than the systolic blood pressure.',
      },
    ],
    resultSymbol: 'LAP',
    resultUnit: 'mmHg',
    resultDecimals: 0,
    guidance: [
      'Line up continuous-wave Doppler with the mitral regurgitation jet and measure its peak.',
      CUFF_PRESSURE_GUIDANCE,
    ],
    limits: [
      CUFF_SUBSTITUTION_LIMIT,
      'The result is a small difference between two large numbers. An error of 0.1 m/s moves it by about 4 mmHg.',
    ],
    sourceIds: ['gorcsan-1991', 'nishimura-1988'],
  },
  {
    id: 'lv-end-diastolic-pressure-ar',
    name: 'LV end-diastolic pressure (AR jet)',
    aliases: ['LVEDP', 'aortic regurgitation', 'filling pressure'],
    inputs: ['diastolicPressure', 'arEndDiastolicVelocity'],
    formulaTemplate: '{diastolicPressure} − 4 × {arEndDiastolicVelocity}²',
    calculate: ({ diastolicPressure, arEndDiastolicVelocity }) =>
      diastolicPressure - getBernoulliGradient(arEndDiastolicVelocity),
    notComputable: [
      {
        when: ({ diastolicPressure, arEndDiastolicVelocity }) =>
          isGreater(
            getBernoulliGradient(arEndDiastolicVelocity),
            diastolicPressure,
          ),
        reason: 'The AR gradient is higher than the diastolic blood pressure.',
      },
    ],
    resultSymbol: 'LVEDP',
    resultUnit: 'mmHg',
    resultDecimals: 0,
    guidance: [
      'Record the aortic regurgitation jet with continuous-wave Doppler and measure its velocity level with the QRS complex.',
      CUFF_PRESSURE_GUIDANCE,
    ],
    limits: [
      'A cuff measures diastolic pressure poorly in severe aortic regurgitation.',
      'A poor beam angle lowers the velocity and so makes the pressure too high.',
    ],
    sourceIds: ['nishimura-1988'],
  },
  {
    id: 'wedge-pressure-nagueh',
    name: 'Wedge pressure (Nagueh)',
    aliases: ['PCWP', 'PAWP', 'pulmonary capillary wedge pressure', 'E/Ea'],
    inputs: ['eVelocity', 'lateralEPrime'],
    formulaTemplate: '1.24 × {eVelocity} ÷ {lateralEPrime} + 1.9',
    calculate: ({ eVelocity, lateralEPrime }) =>
      (1.24 * eVelocity) / lateralEPrime + 1.9,
    resultSymbol: 'PCWP',
    resultUnit: 'mmHg',
    resultDecimals: 0,
    guidance: [
      MITRAL_E_GUIDANCE,
      'Record e′ with pulsed tissue Doppler at the lateral mitral annulus, the site from which the equation was derived.',
    ],
    limits: [
      'Individual estimates scatter widely around the pressure that a catheter measures.',
      'The equation was derived in people in sinus rhythm.',
      'It does not apply with significant mitral valve disease or constriction.',
    ],
    sourceIds: [
      'nagueh-1997',
      'ase-2025-right-heart',
      'esc-ers-2022-pulmonary-hypertension',
      'ase-2025-diastolic',
    ],
  },
];
