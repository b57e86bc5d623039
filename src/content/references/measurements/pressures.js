export const PRESSURES = [
  {
    id: 'rvot-acceleration-time',
    name: 'RVOT acceleration time',
    aliases: ['PAAT', 'AccT', 'PVAT'],
    unit: 'ms',
    ranges: [
      {
        normal: '(105, ∞)',
        partitions: {
          Severe: '(-∞, 60)',
          Moderate: '[60, 80)',
          Mild: '[80, 105]',
        },
      },
    ],
    method:
      'Place the PW sample just below the pulmonary valve. Measure from the onset of flow to its peak.',
    limits: 'The limits apply at heart rates of about 60–100 beats a minute.',
    sourceIds: ['ase-2025-right-heart', 'esc-ers-2022-pulmonary-hypertension'],
    calculatorIds: ['mean-pulmonary-pressure-acceleration-time'],
  },
  {
    id: 'tr-peak-velocity',
    name: 'TR peak velocity',
    aliases: ['TRV', 'TR Vmax', 'TR peak gradient'],
    unit: 'm/s',
    ranges: [
      {
        normal: '(-∞, 2.8)',
        partitions: {
          Mild: '[2.8, 3.2)',
          Moderate: '[3.2, 3.6)',
          Severe: '[3.6, ∞)',
        },
      },
    ],
    method:
      'Record CW through the TR jet from several windows and measure the highest clear envelope.',
    limits:
      'The grades describe pressure, not the amount of regurgitation. An absent jet does not exclude pulmonary hypertension.',
    superseded: 'In 2016 the velocity had to be above 2.8 m/s to be abnormal.',
    otherGuidelines:
      'In ESC/ERS 2022, 2.8 m/s or less without other signs means a low probability of pulmonary hypertension.',
    sourceIds: [
      'ase-2025-right-heart',
      'ase-2025-diastolic',
      'esc-ers-2022-pulmonary-hypertension',
    ],
    calculatorIds: ['rv-systolic-pressure-tr'],
  },
  {
    id: 'rv-systolic-pressure',
    name: 'RV systolic pressure',
    aliases: ['RVSP', 'PASP', 'PAP', 'sPAP'],
    unit: 'mmHg',
    ranges: [
      {
        normal: '(-∞, 35)',
        partitions: {
          Mild: '[35, 50)',
          Moderate: '[50, 70)',
          Severe: '[70, ∞)',
        },
      },
    ],
    method:
      'Add the estimated right atrial pressure to the peak gradient of the TR jet.',
    limits: 'The pressure rises with age and with body mass.',
    sourceIds: ['ase-2025-right-heart'],
    calculatorIds: ['rv-systolic-pressure-tr', 'rv-systolic-pressure-vsd'],
  },
  {
    id: 'mean-pulmonary-pressure',
    name: 'Mean pulmonary artery pressure',
    aliases: ['mPAP'],
    unit: 'mmHg',
    ranges: [{ normal: '(-∞, 20]' }],
    method:
      'Add right atrial pressure to the early diastolic gradient of the PR jet, or to the mean gradient of the TR jet.',
    limits:
      'Pulmonary hypertension is defined by catheter measurement, and echo only estimates the pressure.',
    superseded: 'Pulmonary hypertension used to be defined as 25 mmHg or more.',
    sourceIds: ['esc-ers-2022-pulmonary-hypertension', 'ase-2025-right-heart'],
    calculatorIds: [
      'mean-pulmonary-pressure-pr',
      'mean-pulmonary-pressure-acceleration-time',
      'mean-pulmonary-pressure-tr-mean-gradient',
    ],
  },
  {
    id: 'pr-early-diastolic-velocity',
    name: 'PR early-diastolic velocity',
    aliases: ['PR peak velocity'],
    unit: 'm/s',
    threshold: {
      label: 'Sign of pulmonary hypertension',
      interval: '(2.2, ∞)',
    },
    method:
      'Record CW through the PR jet and measure its peak in early diastole.',
    limits:
      'A raised velocity is only one of several supporting signs of pulmonary hypertension.',
    sourceIds: ['esc-ers-2022-pulmonary-hypertension'],
    calculatorIds: [
      'mean-pulmonary-pressure-pr',
      'pulmonary-diastolic-pressure',
    ],
  },
  {
    id: 'pulmonary-vascular-resistance',
    name: 'Pulmonary vascular resistance (Doppler)',
    aliases: ['PVR'],
    unit: 'WU',
    ranges: [
      {
        normal: '(-∞, 1.5)',
        partitions: { Indeterminate: '[1.5, 2.0]', Raised: '(2.0, ∞)' },
      },
    ],
    method:
      'Divide the TR peak velocity in metres per second by the RVOT VTI in centimetres, multiply by 10 and add 0.16.',
    limits:
      'The formula underestimates resistance when the ratio is above about 0.275, which is a result above about 2.9 Wood units.',
    sourceIds: ['ase-2025-right-heart', 'abbas-2003'],
    calculatorIds: ['pulmonary-vascular-resistance'],
  },
  {
    id: 'wedge-pressure',
    name: 'Pulmonary capillary wedge pressure',
    aliases: ['PCWP', 'PAWP'],
    unit: 'mmHg',
    ranges: [{ normal: '(-∞, 15]' }],
    method:
      'Estimate the pressure from the mitral E/e′ ratio with a regression formula.',
    limits:
      'The limit is defined by catheter measurement, and the echo estimate can differ widely in one person.',
    sourceIds: ['esc-ers-2022-pulmonary-hypertension', 'ase-2025-diastolic'],
    calculatorIds: [
      'wedge-pressure-nagueh',
      'left-atrial-pressure-mr',
      'lv-end-diastolic-pressure-ar',
    ],
  },
  {
    id: 'mitral-respiratory-variation',
    name: 'Mitral E respiratory variation',
    aliases: ['tamponade Doppler', 'constriction'],
    unit: '%',
    threshold: { label: 'Exaggerated variation', interval: '(25, ∞)' },
    method:
      'Record mitral inflow at a slow sweep speed. Divide the fall in E velocity on inspiration by the expiratory velocity.',
    limits:
      'The threshold supports constriction; tamponade usually exceeds 30%. Variation in healthy people is much smaller.',
    sourceIds: ['ase-2013-pericardial'],
    calculatorIds: ['inflow-respiratory-variation'],
  },
  {
    id: 'tricuspid-respiratory-variation',
    name: 'Tricuspid E respiratory variation',
    aliases: ['tamponade Doppler', 'constriction'],
    unit: '%',
    threshold: { label: 'Exaggerated variation', interval: '(40, ∞)' },
    method:
      'Record tricuspid inflow at a slow sweep speed. Divide the rise in E velocity on inspiration by the expiratory velocity, ignoring the sign.',
    limits:
      'The threshold supports constriction; tamponade usually exceeds 60%. Variation in healthy people is smaller.',
    sourceIds: ['ase-2013-pericardial'],
    calculatorIds: ['inflow-respiratory-variation'],
  },
];
