export const PRESSURE_AND_EFFUSION_TABLES = [
  {
    id: 'pulmonary-hypertension-probability',
    name: 'Echo probability of pulmonary hypertension',
    aliases: ['PH', 'PAH'],
    parameters: [
      {
        name: 'TR peak velocity, without other signs',
        unit: 'm/s',
        bands: {
          Low: '(-∞, 2.8]',
          Intermediate: '(2.8, 3.4]',
          High: '(3.4, ∞)',
        },
      },
      {
        name: 'TR peak velocity, with other signs',
        unit: 'm/s',
        bands: { Intermediate: '(-∞, 2.8]', High: '(2.8, ∞)' },
      },
    ],
    method:
      'Measure the peak TR velocity, then look for other signs. They count when they come from at least two of three groups: the ventricles, the pulmonary artery, and the IVC and right atrium.',
    limits:
      'A jet that cannot be measured counts as the lowest velocity band. Echo gives only a probability. The diagnosis needs right heart catheterisation.',
    sourceIds: ['esc-ers-2022-pulmonary-hypertension', 'ase-2025-right-heart'],
    calculatorIds: ['rv-systolic-pressure-tr'],
  },
  {
    id: 'pericardial-effusion',
    name: 'Pericardial effusion size',
    aliases: ['pericardium', 'fluid', 'PE'],
    parameters: [
      {
        name: 'Echo-free space at end-diastole',
        unit: 'mm',
        bands: {
          'None or small': '(-∞, 10)',
          Moderate: '[10, 20]',
          Large: '(20, 25]',
          'Very large': '(25, ∞)',
        },
      },
    ],
    method:
      'Measure the widest echo-free space between the two layers of pericardium at end-diastole. A space that appears only in systole is trivial.',
    limits:
      'Size does not predict tamponade, because a small effusion that collects quickly can compress the heart.',
    sourceIds: ['ase-2013-pericardial'],
  },
];
