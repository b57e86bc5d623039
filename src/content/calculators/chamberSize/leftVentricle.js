import { getLvMass } from '../../../calculation/formulas';
import { BSA_INDEXING_LIMIT, LV_DIAMETER_GUIDANCE } from '../sharedText';

export const LEFT_VENTRICLE_CALCULATORS = [
  {
    id: 'body-surface-area',
    name: 'Body surface area (Mosteller)',
    aliases: ['BSA', 'Mosteller', 'body size'],
    inputs: ['height', 'weight'],
    formulaTemplate: '√({height} × {weight} ÷ 3600)',
    calculate: ({ height, weight }) => Math.sqrt((height * weight) / 3600),
    resultSymbol: 'BSA',
    resultUnit: 'm²',
    resultDecimals: 2,
    resultMeasurementId: 'bsa',
    guidance: [
      'Measure height and weight on the day of the study instead of relying on reported figures.',
      'Use the same BSA formula for every study that you intend to compare.',
    ],
    limits: [
      'The Du Bois and Haycock formulas give slightly different areas.',
      BSA_INDEXING_LIMIT,
    ],
    sourceIds: ['mosteller-1987', 'ase-eacvi-2015-chamber'],
  },
  {
    id: 'lv-mass-linear',
    name: 'LV mass (linear method)',
    aliases: ['LVM', 'Devereux', 'cube formula', 'hypertrophy', 'LV mass'],
    inputs: ['septalThickness', 'lvidd', 'posteriorWallThickness'],
    formulaTemplate:
      '0.8 × 1.04 × (({septalThickness} + {lvidd} + {posteriorWallThickness})³ − {lvidd}³) + 0.6',
    calculate: ({ septalThickness, lvidd, posteriorWallThickness }) =>
      getLvMass(septalThickness, lvidd, posteriorWallThickness),
    resultSymbol: 'LV mass',
    resultUnit: 'g',
    resultDecimals: 0,
    bandSets: [
      {
        sex: 'male',
        basis: 'guideline',
        sourceIds: ['ase-eacvi-2015-chamber'],
        bands: [
          { label: 'Below normal', tone: 'neutral', below: 88 },
          { label: 'Normal', tone: 'normal', upTo: 224 },
          { label: 'Mild', tone: 'mild', upTo: 258 },
          { label: 'Moderate', tone: 'moderate', upTo: 292 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
      {
        sex: 'female',
        basis: 'guideline',
        sourceIds: ['ase-eacvi-2015-chamber'],
        bands: [
          { label: 'Below normal', tone: 'neutral', below: 67 },
          { label: 'Normal', tone: 'normal', upTo: 162 },
          { label: 'Mild', tone: 'mild', upTo: 186 },
          { label: 'Moderate', tone: 'moderate', upTo: 210 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      LV_DIAMETER_GUIDANCE,
      'Take all three measurements at end-diastole, and do not count RV trabeculations or chordae as wall.',
    ],
    limits: [
      'Every measurement is cubed, so a small calliper error becomes a large error in mass.',
      'The formula assumes a ventricle of normal shape. It does not hold in asymmetric hypertrophy or with an aneurysm.',
    ],
    sourceIds: ['ase-eacvi-2015-chamber', 'devereux-1986'],
  },
  {
    id: 'lv-mass-index',
    name: 'LV mass index',
    aliases: ['LVMI', 'LVH', 'left ventricular hypertrophy'],
    inputs: ['septalThickness', 'lvidd', 'posteriorWallThickness', 'bsa'],
    formulaTemplate:
      '(0.8 × 1.04 × (({septalThickness} + {lvidd} + {posteriorWallThickness})³ − {lvidd}³) + 0.6) ÷ {bsa}',
    calculate: ({ septalThickness, lvidd, posteriorWallThickness, bsa }) =>
      getLvMass(septalThickness, lvidd, posteriorWallThickness) / bsa,
    resultSymbol: 'LVMI',
    resultUnit: 'g/m²',
    resultDecimals: 0,
    bandSets: [
      {
        sex: 'male',
        basis: 'guideline',
        sourceIds: ['ase-eacvi-2015-chamber'],
        bands: [
          { label: 'Below normal', tone: 'neutral', below: 49 },
          { label: 'Normal', tone: 'normal', upTo: 115 },
          { label: 'Mild', tone: 'mild', upTo: 131 },
          { label: 'Moderate', tone: 'moderate', upTo: 148 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
      {
        sex: 'female',
        basis: 'guideline',
        sourceIds: ['ase-eacvi-2015-chamber'],
        bands: [
          { label: 'Below normal', tone: 'neutral', below: 43 },
          { label: 'Normal', tone: 'normal', upTo: 95 },
          { label: 'Mild', tone: 'mild', upTo: 108 },
          { label: 'Moderate', tone: 'moderate', upTo: 121 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      LV_DIAMETER_GUIDANCE,
      'Measure at end-diastole. Read the result together with relative wall thickness to describe the geometry of the ventricle.',
    ],
    limits: [
      'Like linear LV mass, the index assumes a ventricle of normal shape.',
      BSA_INDEXING_LIMIT,
      'The BSE 2020 upper limits are different: 110 g/m² for men and 99 g/m² for women.',
    ],
    sourceIds: [
      'ase-eacvi-2015-chamber',
      'devereux-1986',
      'bse-2020-normal-intervals',
    ],
  },
  {
    id: 'relative-wall-thickness',
    name: 'Relative wall thickness',
    aliases: ['RWT', 'LV geometry', 'concentric', 'eccentric', 'remodelling'],
    inputs: ['posteriorWallThickness', 'lvidd'],
    formulaTemplate: '2 × {posteriorWallThickness} ÷ {lvidd}',
    calculate: ({ posteriorWallThickness, lvidd }) =>
      (2 * posteriorWallThickness) / lvidd,
    resultSymbol: 'RWT',
    resultUnit: '',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-eacvi-2015-chamber'],
        bands: [
          { label: 'Not increased', tone: 'normal', upTo: 0.42 },
          { label: 'Increased (concentric)', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      LV_DIAMETER_GUIDANCE,
      'Measure at end-diastole. A ratio above 0.42 describes concentric remodelling if LV mass is normal, and concentric hypertrophy if it is raised.',
      'A ratio of 0.42 or less with a raised mass describes eccentric hypertrophy.',
    ],
    limits: [
      'Only the posterior wall enters the formula, so hypertrophy confined to the septum goes unnoticed.',
    ],
    sourceIds: ['ase-eacvi-2015-chamber'],
  },
  {
    id: 'lv-end-diastolic-volume-index',
    name: 'LV end-diastolic volume index',
    aliases: ['LVEDVi', 'EDVI', 'LV dilation', 'Simpson volume', 'LVEDV'],
    inputs: ['endDiastolicVolume', 'bsa'],
    formulaTemplate: '{endDiastolicVolume} ÷ {bsa}',
    calculate: ({ endDiastolicVolume, bsa }) => endDiastolicVolume / bsa,
    resultSymbol: 'EDVi',
    resultUnit: 'mL/m²',
    resultDecimals: 0,
    bandSets: [
      {
        sex: 'male',
        basis: 'guideline',
        sourceIds: ['ase-eacvi-2015-chamber'],
        bands: [
          { label: 'Below normal', tone: 'neutral', below: 34 },
          { label: 'Normal', tone: 'normal', upTo: 74 },
          { label: 'Mild', tone: 'mild', upTo: 89 },
          { label: 'Moderate', tone: 'moderate', upTo: 100 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
      {
        sex: 'female',
        basis: 'guideline',
        sourceIds: ['ase-eacvi-2015-chamber'],
        bands: [
          { label: 'Below normal', tone: 'neutral', below: 29 },
          { label: 'Normal', tone: 'normal', upTo: 61 },
          { label: 'Mild', tone: 'mild', upTo: 70 },
          { label: 'Moderate', tone: 'moderate', upTo: 80 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Trace the apical 4-chamber and 2-chamber views and use the biplane method of disks.',
      'Include the papillary muscles and trabeculations in the cavity.',
      'Give contrast if you cannot see two or more neighbouring segments clearly.',
    ],
    limits: [
      'A foreshortened view makes the volume too small.',
      'These ranges are for 2D imaging without contrast. Volumes from 3D or contrast studies are larger.',
    ],
    sourceIds: ['ase-eacvi-2015-chamber'],
  },
];
