import { getBernoulliGradient } from '../../../calculation/formulas';

export const GRADIENTS_CALCULATORS = [
  {
    id: 'bernoulli-gradient',
    name: 'Peak gradient (simplified Bernoulli)',
    aliases: [
      '4V²',
      'pressure gradient',
      'LVOT gradient',
      'pulmonary stenosis',
      'HCM',
      'Bernoulli',
    ],
    inputs: ['velocity'],
    formulaTemplate: '4 × {velocity}²',
    calculate: ({ velocity }) => getBernoulliGradient(velocity),
    resultSymbol: 'ΔP',
    resultUnit: 'mmHg',
    resultDecimals: 0,
    bandSets: [
      {
        context: 'Aortic stenosis',
        basis: 'derived',
        sourceIds: ['eacvi-ase-2017-aortic-stenosis'],
        bands: [
          { label: 'Mild or none', tone: 'neutral', below: 36 },
          { label: 'Moderate', tone: 'moderate', below: 64 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
      {
        context: 'Pulmonary stenosis',
        basis: 'guideline',
        sourceIds: ['eae-ase-2009-stenosis'],
        bands: [
          { label: 'Mild or none', tone: 'neutral', below: 36 },
          { label: 'Moderate', tone: 'moderate', upTo: 64 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
      {
        context: 'Dynamic LVOT obstruction',
        basis: 'guideline',
        sourceIds: ['aha-acc-2024-hypertrophic-cardiomyopathy'],
        bands: [
          { label: 'No obstruction', tone: 'normal', below: 30 },
          { label: 'Obstruction', tone: 'moderate', below: 50 },
          { label: 'Marked obstruction', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Align the continuous-wave beam as closely as you can with the jet, and do not use angle correction.',
      'Try several windows and use the fastest clean signal.',
    ],
    limits: [
      'The gradient is overestimated if blood already moves faster than 1.5 m/s before the narrowing.',
      'Doppler gives the peak instantaneous gradient, which is higher than the peak-to-peak gradient from a catheter.',
      'Putting a mean velocity into this formula does not give the mean gradient. Trace the envelope for that.',
    ],
    sourceIds: [
      'eacvi-ase-2017-aortic-stenosis',
      'ase-2002-doppler',
      'eae-ase-2009-stenosis',
      'aha-acc-2024-hypertrophic-cardiomyopathy',
    ],
  },
  {
    id: 'bernoulli-gradient-proximal-velocity',
    name: 'Peak gradient with proximal velocity',
    aliases: [
      'Expanded Bernoulli',
      'modified Bernoulli',
      'coarctation',
      'corrected gradient',
    ],
    inputs: ['distalVelocity', 'proximalVelocity'],
    formulaTemplate: '4 × ({distalVelocity}² − {proximalVelocity}²)',
    calculate: ({ distalVelocity, proximalVelocity }) =>
      getBernoulliGradient(distalVelocity) -
      getBernoulliGradient(proximalVelocity),
    notComputable: [
      {
        when: ({ distalVelocity, proximalVelocity }) =>
          proximalVelocity > distalVelocity,
        reason:
          'The velocity before the narrowing cannot be higher than the velocity through it.',
      },
    ],
    resultSymbol: 'ΔP',
    resultUnit: 'mmHg',
    resultDecimals: 0,
    guidance: [
      'Use pulsed-wave Doppler just before the narrowing and continuous-wave Doppler through it.',
      'Choose this form when the proximal velocity is above 1.5 m/s or the jet is slower than 3 m/s.',
    ],
    limits: [
      'The formula leaves out viscous losses, which matter in a long narrowing.',
      'It also leaves out the pressure that is recovered downstream.',
    ],
    sourceIds: ['eacvi-ase-2017-aortic-stenosis', 'ase-2002-doppler'],
  },
];
