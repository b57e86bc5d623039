import {
  BSA_LIMIT,
  RV_3D_LIMIT,
  RV_3D_METHOD,
  SEX_SPECIFIC_IN_2015,
} from './sharedText';

export const RIGHT_VENTRICLE_AREAS_AND_VOLUMES = [
  {
    id: 'rv-end-diastolic-area',
    name: 'RV end-diastolic area',
    aliases: ['RVEDA'],
    unit: 'cm²',
    ranges: [
      {
        normal: '(-∞, 25)',
        partitions: {
          Mild: '[25, 28]',
          Moderate: '(28, 32]',
          Severe: '(32, ∞)',
        },
      },
    ],
    method:
      'Trace the cavity at end-diastole in the RV-focused apical 4-chamber view.',
    limits:
      'Count trabeculae as part of the cavity, or the area will be too small.',
    superseded: SEX_SPECIFIC_IN_2015,
    sourceIds: ['ase-2025-right-heart'],
    calculatorIds: ['rv-fractional-area-change'],
  },
  {
    id: 'rv-end-diastolic-area-index',
    name: 'RV end-diastolic area index',
    aliases: ['RVEDAi'],
    unit: 'cm²/m²',
    ranges: [
      {
        normal: '(-∞, 14)',
        partitions: {
          Mild: '[14, 15]',
          Moderate: '(15, 17]',
          Severe: '(17, ∞)',
        },
      },
    ],
    method:
      'Trace the cavity at end-diastole in the RV-focused apical 4-chamber view, then divide the area by body surface area.',
    limits: BSA_LIMIT,
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-end-systolic-area',
    name: 'RV end-systolic area',
    aliases: ['RVESA'],
    unit: 'cm²',
    ranges: [
      {
        normal: '(-∞, 14)',
        partitions: {
          Mild: '[14, 16]',
          Moderate: '(16, 19]',
          Severe: '(19, ∞)',
        },
      },
    ],
    method:
      'Trace the cavity at end-systole in the RV-focused apical 4-chamber view.',
    limits: 'Trabeculae crowd the cavity in systole and hide the true border.',
    superseded: SEX_SPECIFIC_IN_2015,
    sourceIds: ['ase-2025-right-heart'],
    calculatorIds: ['rv-fractional-area-change'],
  },
  {
    id: 'rv-end-systolic-area-index',
    name: 'RV end-systolic area index',
    aliases: ['RVESAi'],
    unit: 'cm²/m²',
    ranges: [
      {
        normal: '(-∞, 8)',
        partitions: { Mild: '[8, 9]', Moderate: '(9, 11]', Severe: '(11, ∞)' },
      },
    ],
    method:
      'Trace the cavity at end-systole in the RV-focused apical 4-chamber view, then divide the area by body surface area.',
    limits: BSA_LIMIT,
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-end-diastolic-volume',
    name: '3D RV end-diastolic volume',
    aliases: ['RVEDV'],
    unit: 'mL',
    ranges: [
      {
        normal: '(-∞, 130)',
        partitions: {
          Mild: '[130, 150]',
          Moderate: '(150, 170]',
          Severe: '(170, ∞)',
        },
      },
    ],
    method: `${RV_3D_METHOD} Read the volume at end-diastole.`,
    limits: RV_3D_LIMIT,
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-end-diastolic-volume-index',
    name: '3D RV end-diastolic volume index',
    aliases: ['RVEDVi'],
    unit: 'mL/m²',
    ranges: [
      {
        normal: '(-∞, 90)',
        partitions: {
          Mild: '[90, 103]',
          Moderate: '(103, 115]',
          Severe: '(115, ∞)',
        },
      },
    ],
    method: `${RV_3D_METHOD} Divide the end-diastolic volume by body surface area.`,
    limits: RV_3D_LIMIT,
    superseded: SEX_SPECIFIC_IN_2015,
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-end-systolic-volume',
    name: '3D RV end-systolic volume',
    aliases: ['RVESV'],
    unit: 'mL',
    ranges: [
      {
        normal: '(-∞, 66)',
        partitions: {
          Mild: '[66, 77]',
          Moderate: '(77, 89]',
          Severe: '(89, ∞)',
        },
      },
    ],
    method: `${RV_3D_METHOD} Read the volume at end-systole.`,
    limits: RV_3D_LIMIT,
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-end-systolic-volume-index',
    name: '3D RV end-systolic volume index',
    aliases: ['RVESVi'],
    unit: 'mL/m²',
    ranges: [
      {
        normal: '(-∞, 41)',
        partitions: {
          Mild: '[41, 48]',
          Moderate: '(48, 55]',
          Severe: '(55, ∞)',
        },
      },
    ],
    method: `${RV_3D_METHOD} Divide the end-systolic volume by body surface area.`,
    limits: RV_3D_LIMIT,
    superseded: SEX_SPECIFIC_IN_2015,
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-lv-basal-diameter-ratio',
    name: 'RV/LV basal diameter ratio',
    aliases: ['RV:LV'],
    unit: '',
    threshold: { label: 'RV enlargement', interval: '(1.0, ∞)' },
    method:
      'In the apical 4-chamber view at end-diastole, divide the basal diameter of the RV by that of the LV.',
    limits:
      'This is a screening threshold. A normal RV is clearly smaller than the LV, so a ratio just under it is not reassuring.',
    sourceIds: ['esc-ers-2022-pulmonary-hypertension'],
    calculatorIds: ['rv-lv-basal-diameter-ratio'],
  },
  {
    id: 'pulmonary-artery-diameter',
    name: 'Main pulmonary artery diameter',
    aliases: ['PA', 'MPA'],
    unit: 'cm',
    ranges: [{ normal: '(-∞, 2.5)' }],
    method:
      'In the parasternal short axis at end-diastole, measure midway between the pulmonary valve and the bifurcation.',
    limits: 'The side walls run parallel to the beam and are hard to define.',
    otherGuidelines:
      'ESC/ERS 2022 counts more than 2.5 cm as a sign of pulmonary hypertension.',
    sourceIds: ['ase-2025-right-heart', 'esc-ers-2022-pulmonary-hypertension'],
  },
];
