import {
  getReferenceSearchFields,
  REFERENCES,
} from '../../../src/content/references';
import { createSearchIndex, searchItems } from '../../../src/search/search';

const searchIndex = createSearchIndex(REFERENCES, getReferenceSearchFields);
const findIds = query =>
  searchItems(searchIndex, query).map(reference => reference.id);

test.each([
  ['tapse', 'tapse'],
  ['EF', 'lv-ejection-fraction'],
  ['ejection fracton', 'lv-ejection-fraction'],
  ['PASP', 'rv-systolic-pressure'],
  ['ava', 'aortic-valve-area'],
  ['AS', 'aortic-stenosis'],
  ['pisa mr', 'mitral-regurgitation'],
  ['gls', 'lv-global-longitudinal-strain'],
  ['left atrium', 'la-volume-index'],
  ['lvot', 'lvot-diameter'],
  ['epss', 'epss'],
  ['tamponade', 'tamponade-signs'],
  ['diastolic dysfunction', 'diastolic-grading'],
  ["bull's eye", 'lv-segments'],
  ['coronary', 'lv-segments'],
  ["E/e' ratio", 'average-e-e-prime-ratio'],
  ['t', 'tapse'],
  ['sPAP', 'rv-systolic-pressure'],
  ['PWT', 'lv-posterior-wall-thickness'],
  ['TR max PG', 'tr-peak-velocity'],
  ['normal EF', 'lv-ejection-fraction'],
  ['LV/RV', 'rv-lv-basal-diameter-ratio'],
])('"%s" ranks %s first', (query, expectedId) => {
  expect(findIds(query)[0]).toBe(expectedId);
});

test.each(["e/e'", 'E/e′', 'e/e', 'E / e', 'e:e'])(
  '"%s" finds only the E/e′ ratios, the mitral ones first',
  query => {
    expect(findIds(query)).toEqual([
      'average-e-e-prime-ratio',
      'septal-e-e-prime-ratio',
      'lateral-e-e-prime-ratio',
      'tricuspid-e-e-prime-ratio',
    ]);
  },
);

test.each([
  ['AS', 'aortic-stenosis'],
  ['CO', 'cardiac-output'],
  ["s'", 'rv-systolic-velocity'],
  ['S/D', 'pulmonary-vein-s-d-ratio'],
])(
  'the abbreviation "%s" finds %s, and no word that it begins',
  (query, expectedId) => {
    expect(findIds(query)).toEqual([expectedId]);
  },
);

test.each(['EF norm', 'EF value', 'EF normal range', 'EF calc'])(
  '"%s" ignores the word that describes every item, even half typed',
  query => {
    expect(findIds(query)).toEqual([
      'lv-ejection-fraction',
      'rv-ejection-fraction',
    ]);
  },
);

test.each(["e '", 'e prime', 'E’'])('"%s" ranks the septal e′ first', query => {
  expect(findIds(query)[0]).toBe('septal-e-prime');
});

test('two letters that abbreviate nothing match as a prefix', () => {
  expect(findIds('ej')).toEqual([
    'lv-ejection-fraction',
    'rv-ejection-fraction',
  ]);
});

test('a parameter name finds the severity tables that grade it', () => {
  expect(findIds('vena contracta')).toEqual([
    'aortic-regurgitation',
    'mitral-regurgitation',
    'tricuspid-regurgitation',
  ]);
});

test('every reference ranks first for its own name', () => {
  const outrankedNames = REFERENCES.filter(
    ({ id, name }) => findIds(name)[0] !== id,
  ).map(({ name }) => name);
  expect(outrankedNames).toEqual([]);
});
