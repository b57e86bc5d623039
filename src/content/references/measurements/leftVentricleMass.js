import { CUBE_FORMULA_LIMIT } from './sharedText';

export const LEFT_VENTRICLE_MASS = [
  {
    id: 'lv-septal-thickness',
    name: 'Interventricular septal thickness',
    aliases: ['IVSd', 'septum', 'LVH'],
    unit: 'cm',
    ranges: [
      {
        sex: 'male',
        normal: '[0.6, 1.0]',
        partitions: {
          Mild: '(1.0, 1.3]',
          Moderate: '(1.3, 1.6]',
          Severe: '(1.6, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[0.6, 0.9]',
        partitions: {
          Mild: '(0.9, 1.2]',
          Moderate: '(1.2, 1.5]',
          Severe: '(1.5, ∞)',
        },
      },
    ],
    method:
      'Measure the septum at end-diastole in the parasternal long axis, level with the mitral leaflet tips and at right angles to the long axis.',
    limits:
      'Leave out trabeculation on the right ventricular side. If the basal septum bulges, measure just beyond the bulge.',
    otherGuidelines: 'BSE 2020 gives 0.6–1.2 cm for men.',
    sourceIds: ['ase-eacvi-2015-chamber', 'bse-2020-normal-intervals'],
    calculatorIds: ['lv-mass-linear'],
  },
  {
    id: 'lv-posterior-wall-thickness',
    name: 'LV posterior wall thickness',
    aliases: ['PWd', 'LVPWd', 'inferolateral wall'],
    unit: 'cm',
    ranges: [
      {
        sex: 'male',
        normal: '[0.6, 1.0]',
        partitions: {
          Mild: '(1.0, 1.3]',
          Moderate: '(1.3, 1.6]',
          Severe: '(1.6, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[0.6, 0.9]',
        partitions: {
          Mild: '(0.9, 1.2]',
          Moderate: '(1.2, 1.5]',
          Severe: '(1.5, ∞)',
        },
      },
    ],
    method:
      'Measure the inferolateral wall at end-diastole in the parasternal long axis, level with the mitral leaflet tips and at right angles to the long axis.',
    limits:
      'Chordae and papillary muscle lie close to the wall and are easily included by mistake.',
    otherGuidelines: 'BSE 2020 gives 0.6–1.2 cm for men.',
    sourceIds: ['ase-eacvi-2015-chamber', 'bse-2020-normal-intervals'],
    calculatorIds: ['lv-mass-linear', 'relative-wall-thickness'],
  },
  {
    id: 'lv-mass',
    name: 'LV mass (linear)',
    aliases: ['LVM', 'Devereux'],
    unit: 'g',
    ranges: [
      {
        sex: 'male',
        normal: '[88, 224]',
        partitions: {
          Mild: '(224, 258]',
          Moderate: '(258, 292]',
          Severe: '(292, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[67, 162]',
        partitions: {
          Mild: '(162, 186]',
          Moderate: '(186, 210]',
          Severe: '(210, ∞)',
        },
      },
    ],
    method:
      'Measure the septum, cavity and posterior wall at end-diastole in the parasternal long axis, and enter them in the cube formula.',
    limits: CUBE_FORMULA_LIMIT,
    otherGuidelines: 'BSE 2020 gives 72–219 g for men.',
    sourceIds: ['ase-eacvi-2015-chamber', 'bse-2020-normal-intervals'],
    calculatorIds: ['lv-mass-linear'],
  },
  {
    id: 'lv-mass-index',
    name: 'LV mass index (linear)',
    aliases: ['LVMI', 'LVH'],
    unit: 'g/m²',
    ranges: [
      {
        sex: 'male',
        normal: '[49, 115]',
        partitions: {
          Mild: '(115, 131]',
          Moderate: '(131, 148]',
          Severe: '(148, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[43, 95]',
        partitions: {
          Mild: '(95, 108]',
          Moderate: '(108, 121]',
          Severe: '(121, ∞)',
        },
      },
    ],
    method:
      'Calculate LV mass with the cube formula from end-diastolic linear measurements, then divide it by body surface area.',
    limits: CUBE_FORMULA_LIMIT,
    otherGuidelines:
      'BSE 2020 gives 40–110 g/m² for men and up to 99 g/m² for women.',
    sourceIds: ['ase-eacvi-2015-chamber', 'bse-2020-normal-intervals'],
    calculatorIds: ['lv-mass-index', 'body-surface-area'],
  },
  {
    id: 'lv-mass-2d',
    name: 'LV mass (2D method)',
    aliases: ['area-length mass', 'truncated ellipsoid'],
    unit: 'g',
    ranges: [
      {
        sex: 'male',
        normal: '[96, 200]',
        partitions: {
          Mild: '(200, 227]',
          Moderate: '(227, 254]',
          Severe: '(254, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[66, 150]',
        partitions: {
          Mild: '(150, 171]',
          Moderate: '(171, 193]',
          Severe: '(193, ∞)',
        },
      },
    ],
    method:
      'Trace the myocardial area in the short axis and measure LV length from the apex. Combine them by the area-length or truncated ellipsoid method.',
    limits: 'The epicardial border must be clear all the way round.',
    sourceIds: ['ase-eacvi-2015-chamber', 'ase-2005-chamber'],
  },
  {
    id: 'lv-mass-index-2d',
    name: 'LV mass index (2D method)',
    aliases: ['area-length mass index'],
    unit: 'g/m²',
    ranges: [
      {
        sex: 'male',
        normal: '[50, 102]',
        partitions: {
          Mild: '(102, 116]',
          Moderate: '(116, 130]',
          Severe: '(130, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[44, 88]',
        partitions: {
          Mild: '(88, 100]',
          Moderate: '(100, 112]',
          Severe: '(112, ∞)',
        },
      },
    ],
    method:
      'Calculate LV mass from the short-axis myocardial area and the apical LV length, then divide it by body surface area.',
    limits:
      'The 2D and linear methods have different ranges, so do not compare one with the other.',
    sourceIds: ['ase-eacvi-2015-chamber', 'ase-2005-chamber'],
  },
  {
    id: 'lv-mass-height-power-index',
    name: 'LV mass indexed to height (power 2.7)',
    aliases: ['allometric LV mass'],
    unit: 'g/m²·⁷',
    ranges: [
      {
        sex: 'male',
        normal: '[20, 48]',
        partitions: {
          Mild: '(48, 55]',
          Moderate: '(55, 63]',
          Severe: '(63, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[18, 44]',
        partitions: {
          Mild: '(44, 51]',
          Moderate: '(51, 58]',
          Severe: '(58, ∞)',
        },
      },
    ],
    method:
      'Divide the linear LV mass by height in metres raised to the power 2.7.',
    limits:
      'In obesity this finds more hypertrophy than indexing to body surface area does. The values date from 2005.',
    sourceIds: ['ase-2005-chamber'],
  },
  {
    id: 'relative-wall-thickness',
    name: 'Relative wall thickness',
    aliases: ['RWT', 'concentric'],
    unit: '',
    ranges: [
      {
        sex: 'male',
        normal: '[0.24, 0.42]',
        partitions: {
          Mild: '(0.42, 0.46]',
          Moderate: '(0.46, 0.51]',
          Severe: '(0.51, ∞)',
        },
      },
      {
        sex: 'female',
        normal: '[0.22, 0.42]',
        partitions: {
          Mild: '(0.42, 0.47]',
          Moderate: '(0.47, 0.52]',
          Severe: '(0.52, ∞)',
        },
      },
    ],
    method:
      'Double the posterior wall thickness and divide it by the LV diameter, both measured at end-diastole.',
    limits:
      'The septum is not in the formula, so isolated septal hypertrophy is missed.',
    sourceIds: ['ase-eacvi-2015-chamber', 'ase-2005-chamber'],
    calculatorIds: ['relative-wall-thickness'],
  },
];
