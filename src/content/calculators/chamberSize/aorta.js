import { getCircleArea } from '../../../calculation/formulas';
import { CM_PER_M } from '../../../calculation/units';
import { BSA_INDEXING_LIMIT } from '../sharedText';

export const AORTA_CALCULATORS = [
  {
    id: 'aortic-size-index',
    name: 'Aortic size index',
    aliases: [
      'ASI',
      'indexed aortic root',
      'ascending aorta',
      'aortic dilation',
    ],
    inputs: ['aorticDiameter', 'bsa'],
    formulaTemplate: '{aorticDiameter} ÷ {bsa}',
    calculate: ({ aorticDiameter, bsa }) => aorticDiameter / bsa,
    resultSymbol: 'ASI',
    resultUnit: 'cm/m²',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['esc-2024-aortic'],
        bands: [
          { label: 'Not increased', tone: 'normal', upTo: 2.2 },
          { label: 'Suggests dilation', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      'Measure at end-diastole, from leading edge to leading edge, at right angles to the aorta.',
      'To see more of the ascending aorta, move the probe up one rib space.',
    ],
    limits: [
      'The normal aorta widens with age, which a single threshold ignores.',
      BSA_INDEXING_LIMIT,
    ],
    sourceIds: [
      'esc-2024-aortic',
      'acc-aha-2022-aortic',
      'ase-eacvi-2015-chamber',
    ],
  },
  {
    id: 'aortic-area-height-ratio',
    name: 'Aortic area-to-height ratio',
    aliases: [
      'Aortic cross-sectional area',
      'aneurysm',
      'Marfan',
      'bicuspid aortopathy',
    ],
    inputs: ['aorticDiameter', 'height'],
    formulaTemplate: 'π × ({aorticDiameter} ÷ 2)² ÷ ({height} ÷ 100)',
    calculate: ({ aorticDiameter, height }) =>
      getCircleArea(aorticDiameter) / (height / CM_PER_M),
    resultSymbol: 'Ratio',
    resultUnit: 'cm²/m',
    resultDecimals: 1,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['acc-aha-2022-aortic'],
        bands: [
          { label: 'Below the risk threshold', tone: 'normal', below: 10 },
          { label: 'At or above the risk threshold', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      'Enter the widest diameter that you find in the root or the ascending aorta.',
      'Measure at end-diastole, at right angles to the aorta.',
    ],
    limits: [
      'The formula treats the cross-section of the aorta as a circle.',
      'The threshold was drawn mostly from CT and MRI studies, not from echo.',
    ],
    sourceIds: ['acc-aha-2022-aortic'],
  },
];
