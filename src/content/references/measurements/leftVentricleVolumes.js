import { LV_VOLUME_LIMIT } from './sharedText';

export const LEFT_VENTRICLE_VOLUMES = [
  {
    id: 'lv-end-diastolic-volume',
    name: 'LV end-diastolic volume',
    aliases: ['LVEDV', 'EDV'],
    unit: 'mL',
    ranges: [
      {
        sex: 'male',
        normal: '[62, 150]',
        partitions: {
          Mild: '(150, 174]',
          Moderate: '(174, 200]',
          Severe: '(200, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[46, 106]',
        partitions: {
          Mild: '(106, 120]',
          Moderate: '(120, 130]',
          Severe: '(130, ∞)',
        },
      },
    ],
    method:
      'Trace the cavity at end-diastole in the apical 4-chamber and 2-chamber views. The biplane method of discs turns the two tracings into a volume.',
    limits: LV_VOLUME_LIMIT,
    superseded:
      'In 2005 the range was 67–155 mL for men and 56–104 mL for women.',
    sourceIds: ['ase-eacvi-2015-chamber'],
    calculatorIds: ['lv-end-diastolic-volume-index', 'lv-ejection-fraction'],
  },
  {
    id: 'lv-end-diastolic-volume-index',
    name: 'LV end-diastolic volume index',
    aliases: ['LVEDVi'],
    unit: 'mL/m²',
    ranges: [
      {
        sex: 'male',
        normal: '[34, 74]',
        partitions: {
          Mild: '(74, 89]',
          Moderate: '(89, 100]',
          Severe: '(100, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[29, 61]',
        partitions: {
          Mild: '(61, 70]',
          Moderate: '(70, 80]',
          Severe: '(80, ∞)',
        },
      },
    ],
    method:
      'Find the end-diastolic volume by the biplane method of discs in the apical 4-chamber and 2-chamber views, then divide it by body surface area.',
    limits: LV_VOLUME_LIMIT,
    superseded: 'In 2005 the range was 35–75 mL/m² for both sexes.',
    sourceIds: ['ase-eacvi-2015-chamber'],
    calculatorIds: ['lv-end-diastolic-volume-index'],
  },
  {
    id: 'lv-end-systolic-volume',
    name: 'LV end-systolic volume',
    aliases: ['LVESV', 'ESV'],
    unit: 'mL',
    ranges: [
      {
        sex: 'male',
        normal: '[21, 61]',
        partitions: {
          Mild: '(61, 73]',
          Moderate: '(73, 85]',
          Severe: '(85, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[14, 42]',
        partitions: {
          Mild: '(42, 55]',
          Moderate: '(55, 67]',
          Severe: '(67, ∞)',
        },
      },
    ],
    method:
      'Trace the cavity at end-systole in the apical 4-chamber and 2-chamber views. The biplane method of discs turns the two tracings into a volume.',
    limits: LV_VOLUME_LIMIT,
    superseded:
      'In 2005 the range was 22–58 mL for men and 19–49 mL for women.',
    sourceIds: ['ase-eacvi-2015-chamber'],
    calculatorIds: ['lv-ejection-fraction'],
  },
  {
    id: 'lv-end-systolic-volume-index',
    name: 'LV end-systolic volume index',
    aliases: ['LVESVi'],
    unit: 'mL/m²',
    ranges: [
      {
        sex: 'male',
        normal: '[11, 31]',
        partitions: {
          Mild: '(31, 38]',
          Moderate: '(38, 45]',
          Severe: '(45, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[8, 24]',
        partitions: {
          Mild: '(24, 32]',
          Moderate: '(32, 40]',
          Severe: '(40, ∞)',
        },
      },
    ],
    method:
      'Find the end-systolic volume by the biplane method of discs in the apical 4-chamber and 2-chamber views, then divide it by body surface area.',
    limits: LV_VOLUME_LIMIT,
    superseded: 'In 2005 the range was 12–30 mL/m² for both sexes.',
    sourceIds: ['ase-eacvi-2015-chamber'],
  },
  {
    id: 'lv-end-diastolic-volume-index-3d',
    name: '3D LV end-diastolic volume index',
    aliases: ['3D EDVi'],
    unit: 'mL/m²',
    ranges: [
      { sex: 'male', normal: '(-∞, 79]' },
      { sex: 'female', normal: '(-∞, 71]' },
    ],
    method:
      'Acquire a full-volume data set from the apex. Divide the end-diastolic volume by body surface area.',
    limits:
      'Values vary with the analysis software and with the population studied.',
    sourceIds: ['ase-eacvi-2015-chamber'],
  },
  {
    id: 'lv-end-systolic-volume-index-3d',
    name: '3D LV end-systolic volume index',
    aliases: ['3D ESVi'],
    unit: 'mL/m²',
    ranges: [
      { sex: 'male', normal: '(-∞, 32]' },
      { sex: 'female', normal: '(-∞, 28]' },
    ],
    method:
      'Acquire a full-volume data set from the apex. Divide the end-systolic volume by body surface area.',
    limits:
      'Values vary with the analysis software and with the population studied.',
    sourceIds: ['ase-eacvi-2015-chamber'],
  },
];
