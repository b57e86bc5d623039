import {
  CALCULATOR_CATEGORIES,
  calculators,
} from '../../../src/content/calculators';
import { MEASUREMENTS } from '../../../src/content/calculators/measurements';
import {
  calculatorSchema,
  measurementSchema,
} from '../../../src/content/calculators/schema';

const definitions = CALCULATOR_CATEGORIES.flatMap(
  category => category.definitions,
);

test('exactly 70 calculators ship, each with its own id', () => {
  expect(calculators).toHaveLength(70);
  expect(new Set(calculators.map(({ id }) => id)).size).toBe(70);
});

test('every measurement passes its schema', () => {
  const errors = Object.entries(MEASUREMENTS).map(([id, entry]) => [
    id,
    measurementSchema.safeParse(entry).error,
  ]);
  expect(errors.filter(([, error]) => error)).toEqual([]);
});

test('every calculator passes its schema', () => {
  const errors = definitions.map(entry => [
    entry.id,
    calculatorSchema.safeParse(entry).error,
  ]);
  expect(errors.filter(([, error]) => error)).toEqual([]);
});

test.each([
  ['an unknown source', { sourceIds: ['missing'] }],
  ['an unknown measurement', { inputs: ['missing'] }],
  ['an unknown field', { evidence: [] }],
])('the schema rejects %s', (description, override) => {
  expect(
    calculatorSchema.safeParse({ ...definitions[0], ...override }).success,
  ).toBe(false);
});

test('every measurement is an input of some calculator', () => {
  const usedIds = calculators.flatMap(({ inputs }) =>
    inputs.map(input => input.measurementId),
  );
  expect(new Set(usedIds)).toEqual(new Set(Object.keys(MEASUREMENTS)));
});

test('a shared result has the base unit of its measurement', () => {
  const mismatches = calculators.filter(
    ({ resultMeasurementId: id, resultUnit }) =>
      id && MEASUREMENTS[id].baseUnit !== resultUnit,
  );
  expect(mismatches).toEqual([]);
});

test('related measurements have the same base unit', () => {
  const mismatches = Object.values(MEASUREMENTS).filter(
    ({ baseUnit, relatedMeasurementIds = [] }) =>
      relatedMeasurementIds.some(id => MEASUREMENTS[id].baseUnit !== baseUnit),
  );
  expect(mismatches).toEqual([]);
});

test('each of several band sets has its own sex or context', () => {
  const unlabelled = calculators.filter(({ bandSets }) => {
    const labels = bandSets
      .map(({ sex, context }) => context ?? sex)
      .filter(Boolean);
    return bandSets.length > 1 && new Set(labels).size !== bandSets.length;
  });
  expect(unlabelled).toEqual([]);
});

test('guidance and limits are full sentences', () => {
  const notes = calculators.flatMap(({ guidance, limits }) => [
    ...guidance,
    ...limits,
  ]);
  expect(notes.filter(note => !/^[A-Z].*\.$/.test(note))).toEqual([]);
});
