const FOUR_CHAMBER = 'apical 4-chamber';
const TWO_CHAMBER = 'apical 2-chamber';
const THREE_CHAMBER = 'apical 3-chamber';
const PLAX = 'PLAX';

/** The walls of each ring, anticlockwise from anterior: [wall, territoryId, long-axis views]. */
const BASAL_AND_MID_WALLS = [
  ['anterior', 'LAD', [TWO_CHAMBER]],
  ['anteroseptal', 'LAD', [PLAX, THREE_CHAMBER]],
  ['inferoseptal', 'RCA', [FOUR_CHAMBER]],
  ['inferior', 'RCA', [TWO_CHAMBER]],
  ['inferolateral', 'LCx', [PLAX, THREE_CHAMBER]],
  ['anterolateral', 'LCx', [FOUR_CHAMBER]],
];
const APICAL_WALLS = [
  ['anterior', 'LAD', [TWO_CHAMBER]],
  ['septal', 'LAD', [FOUR_CHAMBER]],
  ['inferior', 'RCA', [TWO_CHAMBER]],
  ['lateral', 'LCx', [FOUR_CHAMBER]],
];

function createRing(level, namePrefix, shortAxisView, walls) {
  return walls.map(([wall, territoryId, longAxisViews]) => ({
    name: `${namePrefix} ${wall}`,
    level,
    territoryId,
    viewNames: [...longAxisViews, shortAxisView],
  }));
}

const SEGMENTS = [
  ...createRing('basal', 'Basal', 'PSAX at mitral level', BASAL_AND_MID_WALLS),
  ...createRing('mid', 'Mid', 'PSAX at papillary level', BASAL_AND_MID_WALLS),
  ...createRing('apical', 'Apical', 'PSAX at apical level', APICAL_WALLS),
  {
    name: 'Apical cap',
    level: 'apex',
    territoryId: 'LAD',
    viewNames: [FOUR_CHAMBER, TWO_CHAMBER, THREE_CHAMBER],
  },
];

export const LV_SEGMENTS = {
  id: 'lv-segments',
  name: '17-segment map',
  aliases: [
    '17 segments',
    'coronary territories',
    'bull’s-eye',
    'bullseye',
    'RWMA',
    'wall motion',
    'LAD',
    'RCA',
    'LCx',
    'circumflex',
  ],
  summary: 'LV segments and coronary territories',
  territories: [
    { id: 'LAD', name: 'Left anterior descending artery' },
    { id: 'RCA', name: 'Right coronary artery' },
    { id: 'LCx', name: 'Left circumflex artery' },
  ],
  segments: SEGMENTS.map((segment, index) => ({
    number: index + 1,
    ...segment,
  })),
  method:
    'The map looks at the left ventricle from its apex: the outer ring is the base, and the centre is the apical cap. Judge each segment by how much it thickens, and confirm it in a second view.',
  limits:
    'These are the usual territories, and coronary supply varies from person to person. It varies most at the apex and in the inferoseptal and lateral walls. Wall motion scoring leaves out the apical cap, which hardly thickens, and uses 16 segments.',
  sourceIds: ['aha-2002-segmentation', 'ase-eacvi-2015-chamber'],
  calculatorIds: ['wall-motion-score-index', 'relative-apical-strain'],
};
