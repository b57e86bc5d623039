import { RV_ROTATION_LIMIT } from './sharedText';

export const RIGHT_VENTRICLE_DIMENSIONS = [
  {
    id: 'rv-basal-diameter',
    name: 'RV basal diameter',
    aliases: ['RVD1', 'RV size'],
    unit: 'cm',
    ranges: [
      {
        normal: '(-∞, 4.1)',
        partitions: {
          Mild: '[4.1, 4.4]',
          Moderate: '(4.4, 4.9]',
          Severe: '(4.9, ∞)',
        },
      },
    ],
    method:
      'In the RV-focused apical 4-chamber view at end-diastole, measure the widest point of the basal third.',
    limits: RV_ROTATION_LIMIT,
    superseded: 'The range was 2.5–4.1 cm in 2015, and up to 4.2 cm in 2010.',
    sourceIds: ['ase-2025-right-heart'],
    calculatorIds: ['rv-lv-basal-diameter-ratio'],
  },
  {
    id: 'rv-basal-diameter-index',
    name: 'RV basal diameter index',
    aliases: ['RVD1/BSA'],
    unit: 'cm/m²',
    ranges: [
      {
        normal: '(-∞, 2.4)',
        partitions: {
          Mild: '[2.4, 2.6]',
          Moderate: '(2.6, 2.9]',
          Severe: '(2.9, ∞)',
        },
      },
    ],
    method:
      'Measure the basal diameter at end-diastole in the RV-focused apical 4-chamber view, then divide it by body surface area.',
    limits: RV_ROTATION_LIMIT,
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-mid-diameter',
    name: 'RV mid diameter',
    aliases: ['RVD2'],
    unit: 'cm',
    ranges: [
      {
        normal: '(-∞, 3.5)',
        partitions: {
          Mild: '[3.5, 3.8]',
          Moderate: '(3.8, 4.2]',
          Severe: '(4.2, ∞)',
        },
      },
    ],
    method:
      'In the RV-focused apical 4-chamber view at end-diastole, measure across the cavity halfway between the base and the apex.',
    limits: RV_ROTATION_LIMIT,
    superseded: 'In 2015 the range was 1.9–3.5 cm.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-length',
    name: 'RV longitudinal dimension',
    aliases: ['RVD3'],
    unit: 'cm',
    ranges: [
      {
        normal: '(-∞, 8.2)',
        partitions: {
          Mild: '[8.2, 8.9]',
          Moderate: '(8.9, 9.6]',
          Severe: '(9.6, ∞)',
        },
      },
    ],
    method:
      'In the RV-focused apical 4-chamber view at end-diastole, measure from the middle of the tricuspid annulus to the apex.',
    limits: 'A foreshortened view underestimates the length.',
    superseded: 'In 2015 the range was 5.9–8.3 cm.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rvot-diameter-long-axis',
    name: 'RVOT diameter (PLAX)',
    aliases: ['RVOT PLAX'],
    unit: 'cm',
    ranges: [
      {
        normal: '(-∞, 3.3)',
        partitions: {
          Mild: '[3.3, 3.5]',
          Moderate: '(3.5, 3.9]',
          Severe: '(3.9, ∞)',
        },
      },
    ],
    method:
      'In the parasternal long axis at end-diastole, measure from the anterior RV wall to the junction of the septum and the aorta.',
    limits:
      'The value depends on the imaging plane, which has few landmarks on the right side.',
    superseded: 'In 2015 the range was 2.0–3.0 cm.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rvot-proximal-diameter',
    name: 'RVOT proximal diameter (PSAX)',
    aliases: ['RVOT1'],
    unit: 'cm',
    ranges: [
      {
        normal: '(-∞, 3.4)',
        partitions: {
          Mild: '[3.4, 3.8]',
          Moderate: '(3.8, 4.1]',
          Severe: '(4.1, ∞)',
        },
      },
    ],
    method:
      'In the parasternal short axis at end-diastole, measure from the anterior RV wall to the aortic valve.',
    limits: 'An oblique cut overestimates the diameter.',
    superseded: 'In 2015 the range was 2.1–3.5 cm.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rvot-distal-diameter',
    name: 'RVOT distal diameter (PSAX)',
    aliases: ['RVOT2'],
    unit: 'cm',
    ranges: [
      {
        normal: '(-∞, 2.9)',
        partitions: {
          Mild: '[2.9, 3.0]',
          Moderate: '(3.0, 3.3]',
          Severe: '(3.3, ∞)',
        },
      },
    ],
    method:
      'In the parasternal short axis at end-diastole, measure across the outflow tract just below the pulmonary valve.',
    limits: 'The lateral wall runs parallel to the beam and often drops out.',
    superseded: 'In 2015 the range was 1.7–2.7 cm.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-wall-thickness',
    name: 'RV wall thickness',
    aliases: ['RVWT', 'RVH'],
    unit: 'cm',
    ranges: [
      {
        normal: '(-∞, 0.5)',
        partitions: {
          Mild: '[0.5, 0.7]',
          Moderate: '(0.7, 0.9]',
          Severe: '(0.9, ∞)',
        },
      },
    ],
    method:
      'Zoom on the RV free wall in the subcostal view and measure it at end-diastole.',
    limits:
      'Trabeculae and epicardial fat make the wall look thicker unless you leave them out.',
    superseded: 'In 2015 a thickness of exactly 0.5 cm was still normal.',
    sourceIds: ['ase-2025-right-heart'],
  },
];
