import {
  calculators,
  getCalculatorSearchFields,
} from '../../../src/content/calculators';
import { createSearchIndex, searchItems } from '../../../src/search/search';

const searchIndex = createSearchIndex(calculators, getCalculatorSearchFields);
const findIds = query => searchItems(searchIndex, query).map(({ id }) => id);

test.each([
  ['ava', 'aortic-valve-area-vti'],
  ['  AVA ', 'aortic-valve-area-vti'],
  ['continuity', 'aortic-valve-area-vti'],
  ['aortic valve area', 'aortic-valve-area-vti'],
  ['AS', 'aortic-valve-area-vti'],
  ['PASP', 'rv-systolic-pressure-tr'],
  ["e/e'", 'mitral-e-e-prime-ratio'],
  ['E/e′', 'mitral-e-e-prime-ratio'],
  ['e/e’', 'mitral-e-e-prime-ratio'],
  ['e/e', 'mitral-e-e-prime-ratio'],
  ['e e prime', 'mitral-e-e-prime-ratio'],
  ['e/a', 'mitral-e-a-ratio'],
  ['pisa mr', 'mitral-regurgitation-orifice-area-pisa'],
  ['mitral regurgitation pisa', 'mitral-regurgitation-orifice-area-pisa'],
  ['ef', 'lv-ejection-fraction'],
  ["simpson's", 'lv-ejection-fraction'],
  ['left ventricular mass', 'lv-mass-linear'],
  ['dpdt', 'lv-pressure-rise-rate'],
  ['qp qs', 'shunt-ratio'],
  ['remodeling', 'relative-wall-thickness'],
  ['P1/2t', 'mitral-valve-area-pressure-half-time'],
  ['DSI', 'aortic-dimensionless-index'],
  ['AVA calculator', 'aortic-valve-area-vti'],
  ['bernouli', 'bernoulli-gradient'],
  ['teicholz', 'lv-ejection-fraction-teichholz'],
  ['wilknis', 'wilkins-score'],
])('%j ranks %s first', (query, expectedId) => {
  expect(findIds(query)[0]).toBe(expectedId);
});

test('the full name of each calculator ranks it first', () => {
  expect(calculators.filter(({ id, name }) => findIds(name)[0] !== id)).toEqual(
    [],
  );
});

test.each(['haemodynamics', 'hemodynamics'])(
  '%j finds the whole category',
  query => {
    const expectedIds = calculators
      .filter(({ category }) => category === 'hemodynamics')
      .map(({ id }) => id);
    expect(findIds(query)).toEqual(expectedIds);
  },
);

test('a blank query returns everything', () => {
  expect(findIds(' ')).toHaveLength(70);
});

test.each(['xylophone', 'ava xylophone', '(*', '/', 's/d', '心臓'])(
  '%j finds nothing',
  query => {
    expect(findIds(query)).toEqual([]);
  },
);
