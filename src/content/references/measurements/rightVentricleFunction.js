import { RV_3D_METHOD, RV_PERFORMANCE_LIMIT } from './sharedText';

export const RIGHT_VENTRICLE_FUNCTION = [
  {
    id: 'tapse',
    name: 'TAPSE',
    aliases: ['tricuspid annular plane systolic excursion'],
    unit: 'mm',
    ranges: [
      {
        normal: '(17, ∞)',
        partitions: {
          Severe: '(-∞, 10]',
          Moderate: '(10, 13]',
          Mild: '(13, 17]',
        },
      },
    ],
    method:
      'From the apex, place the M-mode cursor through the lateral tricuspid annulus. Measure how far the annulus moves towards the apex from end-diastole to peak systole.',
    limits:
      'A poorly aligned cursor changes the value. TAPSE also falls after cardiac surgery even when overall RV function is preserved.',
    superseded: 'In 2015 a value of exactly 17 mm was still normal.',
    sourceIds: ['ase-2025-right-heart'],
    calculatorIds: ['tapse-pasp-ratio'],
  },
  {
    id: 'rv-systolic-velocity',
    name: 'Tricuspid annular S′',
    aliases: ["RV S'", 'S prime', 'TDI'],
    unit: 'cm/s',
    ranges: [
      {
        normal: '(9.5, ∞)',
        partitions: {
          Severe: '(-∞, 5.0]',
          Moderate: '(5.0, 7.2]',
          Mild: '(7.2, 9.5]',
        },
      },
    ],
    method:
      'From the apex, place the pulsed tissue Doppler sample at the lateral tricuspid annulus and measure the peak systolic velocity.',
    limits:
      'The value depends on the beam angle, and it reflects only the base of the ventricle.',
    superseded: 'In 2015 a value of exactly 9.5 cm/s was still normal.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-fractional-area-change',
    name: 'RV fractional area change',
    aliases: ['FAC'],
    unit: '%',
    ranges: [
      {
        normal: '(35, ∞)',
        partitions: {
          Severe: '(-∞, 22]',
          Moderate: '(22, 29]',
          Mild: '(29, 35]',
        },
      },
    ],
    method:
      'Trace the cavity at end-diastole and end-systole in the RV-focused view. Divide the fall in area by the end-diastolic area.',
    limits:
      'The outflow tract is outside this plane, so its contribution is left out.',
    superseded: 'In 2015 a value of exactly 35% was still normal.',
    sourceIds: ['ase-2025-right-heart'],
    calculatorIds: ['rv-fractional-area-change'],
  },
  {
    id: 'rv-ejection-fraction',
    name: '3D RV ejection fraction',
    aliases: ['RVEF'],
    unit: '%',
    ranges: [
      {
        normal: '(45, ∞)',
        partitions: {
          Severe: '(-∞, 32)',
          Moderate: '[32, 39]',
          Mild: '(39, 45]',
        },
      },
    ],
    method: `${RV_3D_METHOD} Divide the stroke volume by the end-diastolic volume.`,
    limits:
      'The value changes with loading, and a multi-beat acquisition needs a regular rhythm.',
    superseded: 'In 2015 a value of exactly 45% was still normal.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-performance-index-pulsed',
    name: 'RV myocardial performance index (pulsed Doppler)',
    aliases: ['RIMP', 'Tei'],
    unit: '',
    ranges: [
      {
        normal: '(-∞, 0.40)',
        partitions: {
          Mild: '[0.40, 0.49)',
          Moderate: '[0.49, 0.57)',
          Severe: '[0.57, ∞)',
        },
      },
    ],
    method:
      'Time tricuspid closure to opening on the inflow trace, and ejection on the RVOT trace, using beats of equal cycle length. Divide the difference by the ejection time.',
    limits: RV_PERFORMANCE_LIMIT,
    superseded: 'In 2015 a value above 0.43 was abnormal.',
    sourceIds: ['ase-2025-right-heart'],
    calculatorIds: ['rv-myocardial-performance-index'],
  },
  {
    id: 'rv-performance-index-tissue',
    name: 'RV myocardial performance index (tissue Doppler)',
    aliases: ['RIMP', 'Tei'],
    unit: '',
    ranges: [
      {
        normal: '(-∞, 0.55)',
        partitions: {
          Mild: '[0.55, 0.62)',
          Moderate: '[0.62, 0.70)',
          Severe: '[0.70, ∞)',
        },
      },
    ],
    method:
      'On one tissue Doppler beat from the lateral tricuspid annulus, add the two isovolumic times and divide them by the ejection time.',
    limits: RV_PERFORMANCE_LIMIT,
    superseded: 'In 2015 a value above 0.54 was abnormal.',
    sourceIds: ['ase-2025-right-heart'],
    calculatorIds: ['rv-myocardial-performance-index'],
  },
  {
    id: 'rv-pressure-rise-rate',
    name: 'RV dP/dt',
    aliases: ['RV dpdt'],
    unit: 'mmHg/s',
    ranges: [{ normal: '(400, ∞)' }],
    method:
      'On the CW trace of the TR jet, time the upstroke from 1 m/s to 2 m/s. Divide the 12 mmHg rise in pressure by that time in seconds.',
    limits:
      'The value changes with loading, and there are few data from healthy people.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'tapse-pasp-ratio',
    name: 'TAPSE/PASP ratio',
    aliases: ['RV-PA coupling'],
    unit: 'mm/mmHg',
    threshold: {
      label: 'Sign of pulmonary hypertension',
      interval: '(-∞, 0.55)',
    },
    method:
      'Divide TAPSE in millimetres by the estimated pulmonary artery systolic pressure.',
    limits:
      'Severe TR makes both the pressure estimate and the ratio unreliable.',
    otherGuidelines:
      'ASE 2025 describes about 0.5–0.7 mm/mmHg in health, and 0.3–0.4 mm/mmHg when the RV is uncoupled from the pulmonary circulation.',
    sourceIds: ['esc-ers-2022-pulmonary-hypertension', 'ase-2025-right-heart'],
    calculatorIds: ['tapse-pasp-ratio'],
  },
];
