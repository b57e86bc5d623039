export const STRAIN = [
  {
    id: 'lv-global-longitudinal-strain',
    name: 'LV global longitudinal strain',
    aliases: ['GLS', 'speckle tracking'],
    unit: '%',
    isNegative: true,
    ranges: [
      {
        normal: '(18, ∞)',
        partitions: { Abnormal: '(-∞, 16)', Borderline: '[16, 18]' },
      },
    ],
    method:
      'Track the myocardium in the apical 4-chamber, 2-chamber and 3-chamber views and average the peak systolic strain. The more negative the value, the more the muscle shortens.',
    limits:
      'Values vary with the vendor’s software and with loading, so use the same system for serial studies.',
    superseded:
      'The 2015 guideline expected about −20% and set no formal limit.',
    sourceIds: ['ase-eacvi-2025-strain', 'ase-eacvi-2015-chamber'],
    calculatorIds: ['gls-relative-change', 'relative-apical-strain'],
  },
  {
    id: 'rv-free-wall-strain',
    name: 'RV free-wall strain',
    aliases: ['RVFWS', 'RVFWLS'],
    unit: '%',
    isNegative: true,
    ranges: [
      {
        normal: '(20, ∞)',
        partitions: {
          Severe: '(-∞, 11)',
          Moderate: '[11, 15)',
          Mild: '[15, 20]',
        },
      },
    ],
    method:
      'Track the three free-wall segments in the RV-focused view and average their peak systolic strain. The more negative the value, the more the muscle shortens.',
    limits: 'Values vary with the vendor’s software.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-global-longitudinal-strain',
    name: 'RV global longitudinal strain',
    aliases: ['RVGLS'],
    unit: '%',
    isNegative: true,
    ranges: [
      {
        normal: '(17, ∞)',
        partitions: {
          Severe: '(-∞, 9]',
          Moderate: '(9, 13]',
          Mild: '(13, 17]',
        },
      },
    ],
    method:
      'Track all six segments, including the septum, in the RV-focused view. The more negative the value, the more the muscle shortens.',
    limits: 'The septum is shared, so LV function also affects the result.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'la-reservoir-strain',
    name: 'LA reservoir strain',
    aliases: ['LARS', 'LASr'],
    unit: '%',
    ranges: [
      {
        normal: '(30, ∞)',
        partitions: { Abnormal: '(-∞, 23)', Borderline: '[23, 30]' },
      },
    ],
    method:
      'Track the atrial wall in atrium-focused apical views, with zero strain set at end-diastole. Read the positive peak at the end of ventricular systole.',
    limits:
      'A value of 18% or less is a separate threshold, which supports raised LA pressure.',
    sourceIds: ['ase-eacvi-2025-strain', 'ase-2025-diastolic'],
  },
];
