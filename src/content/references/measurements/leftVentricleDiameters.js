import { BSA_LIMIT } from './sharedText';

export const LEFT_VENTRICLE_DIAMETERS = [
  {
    id: 'lv-end-diastolic-diameter',
    name: 'LV end-diastolic diameter',
    aliases: ['LVIDd', 'LVEDD', 'LV size'],
    unit: 'cm',
    ranges: [
      {
        sex: 'male',
        normal: '[4.2, 5.8]',
        partitions: {
          Mild: '(5.8, 6.3]',
          Moderate: '(6.3, 6.8]',
          Severe: '(6.8, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[3.8, 5.2]',
        partitions: {
          Mild: '(5.2, 5.6]',
          Moderate: '(5.6, 6.1]',
          Severe: '(6.1, ∞)',
        },
      },
    ],
    method:
      'Freeze the parasternal long axis at end-diastole. Measure across the cavity at the mitral leaflet tips, at right angles to the long axis of the ventricle.',
    limits: 'An oblique line makes the ventricle look larger than it is.',
    superseded:
      'In 2005 the range was 4.2–5.9 cm for men and 3.9–5.3 cm for women.',
    otherGuidelines:
      'BSE 2020 gives 3.7–5.6 cm for men and 3.5–5.1 cm for women.',
    sourceIds: ['ase-eacvi-2015-chamber', 'bse-2020-normal-intervals'],
    calculatorIds: [
      'lv-mass-linear',
      'lv-fractional-shortening',
      'lv-ejection-fraction-teichholz',
    ],
  },
  {
    id: 'lv-end-diastolic-diameter-index',
    name: 'LV end-diastolic diameter index',
    aliases: ['LVIDd/BSA'],
    unit: 'cm/m²',
    ranges: [
      {
        sex: 'male',
        normal: '[2.2, 3.0]',
        partitions: {
          Mild: '(3.0, 3.3]',
          Moderate: '(3.3, 3.6]',
          Severe: '(3.6, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[2.3, 3.1]',
        partitions: {
          Mild: '(3.1, 3.4]',
          Moderate: '(3.4, 3.7]',
          Severe: '(3.7, ∞)',
        },
      },
    ],
    method:
      'Measure the end-diastolic diameter at the mitral leaflet tips in the parasternal long axis, then divide it by body surface area.',
    limits: BSA_LIMIT,
    superseded:
      'In 2005 the range was 2.2–3.1 cm/m² for men and 2.4–3.2 cm/m² for women.',
    sourceIds: ['ase-eacvi-2015-chamber'],
  },
  {
    id: 'lv-end-systolic-diameter',
    name: 'LV end-systolic diameter',
    aliases: ['LVIDs', 'LVESD'],
    unit: 'cm',
    ranges: [
      {
        sex: 'male',
        normal: '[2.5, 4.0]',
        partitions: {
          Mild: '(4.0, 4.3]',
          Moderate: '(4.3, 4.5]',
          Severe: '(4.5, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[2.2, 3.5]',
        partitions: {
          Mild: '(3.5, 3.8]',
          Moderate: '(3.8, 4.1]',
          Severe: '(4.1, ∞)',
        },
      },
    ],
    method:
      'In the parasternal long axis, step to the frame with the smallest cavity. Measure along the line that you used for the diastolic diameter.',
    limits:
      'Abnormal septal motion, as in left bundle branch block or after surgery, distorts the value.',
    otherGuidelines: 'BSE 2020 gives 2.2–4.1 cm for men.',
    sourceIds: ['ase-eacvi-2015-chamber', 'bse-2020-normal-intervals'],
    calculatorIds: [
      'lv-fractional-shortening',
      'lv-ejection-fraction-teichholz',
    ],
  },
  {
    id: 'lv-end-systolic-diameter-index',
    name: 'LV end-systolic diameter index',
    aliases: ['LVIDs/BSA', 'LVESDi'],
    unit: 'cm/m²',
    ranges: [
      {
        sex: 'male',
        normal: '[1.3, 2.1]',
        partitions: {
          Mild: '(2.1, 2.3]',
          Moderate: '(2.3, 2.5]',
          Severe: '(2.5, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[1.3, 2.1]',
        partitions: {
          Mild: '(2.1, 2.3]',
          Moderate: '(2.3, 2.6]',
          Severe: '(2.6, ∞)',
        },
      },
    ],
    method:
      'Measure the end-systolic diameter in the parasternal long axis, on the same line as the diastolic diameter, then divide it by body surface area.',
    limits: BSA_LIMIT,
    sourceIds: ['ase-eacvi-2015-chamber'],
  },
  {
    id: 'lvot-diameter',
    name: 'LVOT diameter',
    aliases: ['LVOTd', 'left ventricular outflow tract'],
    unit: 'cm',
    ranges: [{ normal: '[1.8, 2.2]' }],
    method:
      'Zoom the parasternal long axis and freeze in mid-systole. Measure from inner edge to inner edge, parallel to the aortic valve and at or just below the annulus.',
    limits:
      'This is a teaching range, and healthy larger people exceed it: Leye’s formula expects about 2.1 cm at a body surface area of 1.5 m² and 2.4 cm at 2.1 m². The diameter is squared in every flow calculation, so a 5% error becomes about 10%.',
    basis: 'convention',
    sourceIds: ['leye-2009', 'eacvi-ase-2017-aortic-stenosis'],
    calculatorIds: [
      'stroke-volume',
      'aortic-valve-area-vti',
      'aortic-valve-area-vmax',
      'shunt-ratio',
    ],
  },
];
