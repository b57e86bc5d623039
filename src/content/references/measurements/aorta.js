import { AORTIC_SIZE_LIMIT, BSA_LIMIT } from './sharedText';

export const AORTA = [
  {
    id: 'aortic-annulus-diameter',
    name: 'Aortic annulus diameter',
    aliases: ['annulus'],
    unit: 'cm',
    ranges: [
      { sex: 'male', normal: '[2.0, 3.2]' },
      { sex: 'female', normal: '[1.9, 2.7]' },
    ],
    method:
      'Zoom the parasternal long axis and freeze in mid-systole. Measure between the hinge points of the cusps, from inner edge to inner edge.',
    limits:
      'The annulus is oval, so one diameter can understate it. The range is two standard deviations either side of the published means, 2.6 ± 0.3 cm in men and 2.3 ± 0.2 cm in women.',
    basis: 'derived',
    sourceIds: ['ase-eacvi-2015-chamber'],
  },
  {
    id: 'aortic-sinus-diameter',
    name: 'Aortic root (sinuses of Valsalva)',
    aliases: ['aortic root', 'SoV'],
    unit: 'cm',
    ranges: [
      { sex: 'male', normal: '(-∞, 4.0]' },
      { sex: 'female', normal: '(-∞, 3.4]' },
    ],
    method:
      'In the parasternal long axis at end-diastole, measure the widest point of the sinuses from leading edge to leading edge.',
    limits: `${AORTIC_SIZE_LIMIT} The text of the same guideline uses 3.6 cm for women.`,
    otherGuidelines:
      'ASE/EACVI 2015 gives means of 3.4 ± 0.3 cm in men and 3.0 ± 0.3 cm in women.',
    sourceIds: ['esc-2024-aortic', 'ase-eacvi-2015-chamber'],
    calculatorIds: ['aortic-size-index', 'aortic-area-height-ratio'],
  },
  {
    id: 'aortic-sinus-diameter-index',
    name: 'Aortic root index',
    aliases: ['ASI', 'aortic size index'],
    unit: 'cm/m²',
    ranges: [{ normal: '(-∞, 2.2]' }],
    method:
      'Measure the sinuses of Valsalva at end-diastole, then divide the diameter by body surface area.',
    limits: BSA_LIMIT,
    otherGuidelines:
      'ASE/EACVI 2015 gives means of 1.7 ± 0.2 cm/m² in men and 1.8 ± 0.2 cm/m² in women.',
    sourceIds: ['esc-2024-aortic', 'ase-eacvi-2015-chamber'],
    calculatorIds: ['aortic-size-index'],
  },
  {
    id: 'aortic-sinus-height-index',
    name: 'Aortic root indexed to height',
    aliases: ['aortic height index'],
    unit: 'mm/m',
    ranges: [
      { sex: 'male', normal: '[13.8, 21.8]' },
      { sex: 'female', normal: '[13.1, 20.7]' },
    ],
    method:
      'In the parasternal long axis at end-diastole, measure the sinuses from inner edge to inner edge. Divide the diameter in millimetres by height in metres.',
    limits:
      'This is the British convention. Leading-edge measurements are larger and must not be compared with this range.',
    sourceIds: ['bse-2020-normal-intervals'],
  },
  {
    id: 'sinotubular-junction-diameter',
    name: 'Sinotubular junction diameter',
    aliases: ['STJ'],
    unit: 'cm',
    ranges: [
      { sex: 'male', normal: '(-∞, 3.8]' },
      { sex: 'female', normal: '(-∞, 3.3]' },
    ],
    method:
      'In the parasternal long axis at end-diastole, measure the waist above the sinuses from leading edge to leading edge.',
    limits: AORTIC_SIZE_LIMIT,
    otherGuidelines:
      'ASE/EACVI 2015 gives means of 2.9 ± 0.3 cm in men and 2.6 ± 0.3 cm in women.',
    sourceIds: ['esc-2024-aortic', 'ase-eacvi-2015-chamber'],
    calculatorIds: ['energy-loss-index'],
  },
  {
    id: 'ascending-aorta-diameter',
    name: 'Ascending aorta diameter',
    aliases: ['proximal aorta', 'tubular aorta'],
    unit: 'cm',
    ranges: [
      { sex: 'male', normal: '(-∞, 4.0]' },
      { sex: 'female', normal: '(-∞, 3.6]' },
    ],
    method:
      'Move up a rib space from the parasternal long axis. Measure the tubular aorta at end-diastole from leading edge to leading edge.',
    limits: `${AORTIC_SIZE_LIMIT} The widest point may lie beyond the part that you can see.`,
    otherGuidelines:
      'ASE/EACVI 2015 gives means of 3.0 ± 0.4 cm in men and 2.7 ± 0.4 cm in women.',
    sourceIds: ['esc-2024-aortic', 'ase-eacvi-2015-chamber'],
    calculatorIds: ['aortic-size-index', 'aortic-area-height-ratio'],
  },
  {
    id: 'aortic-arch-diameter',
    name: 'Proximal aortic arch diameter',
    aliases: ['arch'],
    unit: 'cm',
    ranges: [
      { sex: 'male', normal: '(-∞, 3.7]' },
      { sex: 'female', normal: '(-∞, 3.4]' },
    ],
    method:
      'In the suprasternal long axis at end-diastole, measure the proximal arch at right angles to its walls.',
    limits: AORTIC_SIZE_LIMIT,
    sourceIds: ['esc-2024-aortic'],
  },
  {
    id: 'descending-aorta-diameter',
    name: 'Descending thoracic aorta diameter',
    aliases: ['descending aorta', 'DTA'],
    unit: 'cm',
    ranges: [{ normal: '[1.8, 3.0]' }],
    method:
      'Find the aorta in cross-section behind the left atrium in the parasternal long axis, or lengthwise from the suprasternal notch. Measure at right angles to its walls at end-diastole.',
    limits: `The range is two standard deviations either side of a mean of 2.4 ± 0.3 cm from CT, which includes the wall and can read larger than echo. ${AORTIC_SIZE_LIMIT}`,
    basis: 'derived',
    sourceIds: ['wolak-2008'],
  },
  {
    id: 'abdominal-aorta-diameter',
    name: 'Abdominal aorta diameter',
    aliases: ['AAA', 'aneurysm'],
    unit: 'cm',
    threshold: { label: 'Aneurysm', interval: '[3.0, ∞)' },
    method:
      'Measure from front to back and from outer wall to outer wall, at right angles to the course of the vessel.',
    limits:
      'A subcostal view shows only the upper abdominal aorta, and most aneurysms lie lower. Most healthy aortas are well below this threshold.',
    sourceIds: ['esc-2024-aortic', 'acc-aha-2022-aortic'],
  },
  {
    id: 'aortic-area-height-ratio',
    name: 'Aortic area-to-height ratio',
    aliases: ['aortic cross-sectional area'],
    unit: 'cm²/m',
    threshold: { label: 'Raised risk', interval: '[10, ∞)' },
    method:
      'Divide the largest cross-sectional area of the root or ascending aorta by height in metres.',
    limits:
      'The threshold marks a raised risk of dissection. It is not the upper limit of a healthy population.',
    sourceIds: ['acc-aha-2022-aortic'],
    calculatorIds: ['aortic-area-height-ratio'],
  },
];
