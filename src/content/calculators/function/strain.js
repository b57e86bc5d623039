import { getPercentDecrease } from '../../../calculation/formulas';

export const STRAIN_CALCULATORS = [
  {
    id: 'relative-apical-strain',
    name: 'Relative apical strain ratio',
    aliases: ['Apical sparing', 'RELAPS', 'amyloid', 'cherry on top'],
    inputs: ['apicalStrain', 'basalStrain', 'midStrain'],
    formulaTemplate: '|{apicalStrain}| ÷ (|{basalStrain}| + |{midStrain}|)',
    calculate: ({ apicalStrain, basalStrain, midStrain }) =>
      apicalStrain / (basalStrain + midStrain),
    notComputable: [
      {
        when: ({ basalStrain, midStrain }) => basalStrain + midStrain === 0,
        reason: 'Basal and mid strain cannot both be zero.',
      },
    ],
    resultSymbol: 'Ratio',
    resultUnit: '',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'study',
        sourceIds: ['phelan-2012'],
        bands: [
          {
            label: 'No apical sparing by this ratio',
            tone: 'normal',
            below: 1,
          },
          { label: 'Apical sparing pattern', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      'On the bull’s-eye plot, average the segments of the apical, the mid and the basal ring separately.',
      'Enter each average with or without its minus sign. Both are read as shortening.',
    ],
    limits: [
      'Strain values differ between manufacturers.',
      'Apical sparing is not specific to amyloid. It also occurs in aortic stenosis and kidney disease.',
      'The ratio cannot be used if a whole ring lengthens on average.',
    ],
    sourceIds: ['phelan-2012', 'ase-eacvi-2025-strain'],
  },
  {
    id: 'gls-relative-change',
    name: 'Relative fall in GLS',
    aliases: [
      'GLS change',
      'global longitudinal strain',
      'cardio-oncology',
      'cardiotoxicity',
      'CTRCD',
      'GLS',
    ],
    inputs: ['baselineStrain', 'followUpStrain'],
    formulaTemplate:
      '(|{baselineStrain}| − |{followUpStrain}|) ÷ |{baselineStrain}| × 100',
    calculate: ({ baselineStrain, followUpStrain }) =>
      getPercentDecrease(baselineStrain, followUpStrain),
    resultSymbol: 'Fall',
    resultUnit: '%',
    resultDecimals: 1,
    allowNegative: true,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-eacvi-2025-strain'],
        bands: [
          { label: 'Below the 15% threshold', tone: 'normal', below: 15 },
          { label: 'Significant fall', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      'Measure both studies on the same machine with the same software.',
      'Enter each value with or without its minus sign. Both are read as shortening.',
      'A negative result means that strain has improved since the baseline study.',
    ],
    limits: [
      'Strain also changes with blood pressure and volume status.',
      'GLS is unreliable if more than two segments in any view track poorly.',
    ],
    sourceIds: ['ase-eacvi-2025-strain'],
  },
];
