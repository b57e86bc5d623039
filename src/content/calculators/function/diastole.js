import { MITRAL_E_GUIDANCE } from '../sharedText';

export const DIASTOLE_CALCULATORS = [
  {
    id: 'mitral-e-a-ratio',
    name: 'Mitral E/A ratio',
    aliases: ['E/A', 'mitral inflow', 'diastolic function', 'diastology'],
    inputs: ['eVelocity', 'aVelocity'],
    formulaTemplate: '{eVelocity} ÷ {aVelocity}',
    calculate: ({ eVelocity, aVelocity }) => eVelocity / aVelocity,
    notComputable: [
      {
        when: ({ aVelocity }) => aVelocity === 0,
        reason: 'There is no A wave to divide by.',
      },
    ],
    resultSymbol: 'E/A',
    resultUnit: '',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2025-diastolic'],
        bands: [
          { label: 'Impaired relaxation pattern', tone: 'mild', upTo: 0.8 },
          {
            label: 'Normal or pseudonormal pattern',
            tone: 'neutral',
            below: 2,
          },
          {
            label: 'Restrictive pattern, or normal in the young',
            tone: 'neutral',
          },
        ],
      },
    ],
    guidance: [
      'Place a pulsed-wave sample of 1–3 mm at the tips of the mitral leaflets.',
      'Set a low wall filter and record at end-expiration.',
    ],
    limits: [
      'The ratio falls with age. A value of 2 or more can be normal in a young person.',
      'A ratio in the middle range can be pseudonormal, so read it with e′ and left atrial size.',
      'The ratio cannot be used when the E and A waves fuse, or in atrial fibrillation, which has no A wave.',
    ],
    sourceIds: ['ase-2025-diastolic', 'ase-eacvi-2016-diastolic'],
  },
  {
    id: 'mitral-e-e-prime-ratio',
    name: 'Average E/e′ ratio',
    aliases: [
      "E/e'",
      'E/e prime',
      'E/Ea',
      'filling pressure',
      'diastolic function',
      'TDI',
      'diastology',
      'HFpEF',
    ],
    inputs: ['eVelocity', 'septalEPrime', 'lateralEPrime'],
    formulaTemplate: '{eVelocity} ÷ (({septalEPrime} + {lateralEPrime}) ÷ 2)',
    calculate: ({ eVelocity, septalEPrime, lateralEPrime }) =>
      eVelocity / ((septalEPrime + lateralEPrime) / 2),
    resultSymbol: 'E/e′',
    resultUnit: '',
    resultDecimals: 1,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2025-diastolic'],
        bands: [
          {
            label: 'Filling pressure usually normal',
            tone: 'normal',
            below: 8,
          },
          { label: 'Indeterminate', tone: 'neutral', upTo: 14 },
          { label: 'Suggests raised filling pressure', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      MITRAL_E_GUIDANCE,
      'Record e′ with pulsed tissue Doppler at the septal and at the lateral side of the mitral annulus.',
    ],
    limits: [
      'The ratio is unreliable with annular calcification, significant mitral valve disease, a mitral prosthesis or constriction.',
      'It is one of several criteria for filling pressure and should never be used alone.',
    ],
    sourceIds: ['ase-2025-diastolic', 'ase-eacvi-2016-diastolic'],
  },
];
