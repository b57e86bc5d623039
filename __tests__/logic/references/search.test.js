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
])('"%s" ranks %s first', (query, expectedId) => {
  expect(findIds(query)[0]).toBe(expectedId);
});

test.each(["e/e'", 'E/e′', 'e/e'])(
  '"%s" ranks the three mitral E/e′ ratios first',
  query => {
    expect(findIds(query).slice(0, 3).sort()).toEqual([
      'average-e-e-prime-ratio',
      'lateral-e-e-prime-ratio',
      'septal-e-e-prime-ratio',
    ]);
  },
);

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
