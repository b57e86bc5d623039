import fc from 'fast-check';
import {
  evaluateCalculator,
  formatResult,
} from '../../../src/calculation/evaluateCalculator';
import {
  formatFormula,
  formatWorkedFormula,
} from '../../../src/calculation/formulaText';
import { calculators, getCalculator } from '../../../src/content/calculators';
import { evaluateArithmetic } from './fixtures/evaluateArithmetic';
import {
  createValuesArbitrary,
  evaluateInOrder,
  mapValuesToKeys,
  PROPERTY_OPTIONS,
} from './fixtures/calculatorInputs';
import { IMPOSSIBLE_VALUES, KNOWN_RESULTS } from './fixtures/knownResults';

describe('known results', () => {
  test.each(KNOWN_RESULTS)('%s of %j is %s', (id, values, expected) => {
    const { value } = evaluateInOrder(id, values);
    expect(formatResult(getCalculator(id), value)).toBe(expected);
  });

  test('cover every calculator', () => {
    expect(new Set(KNOWN_RESULTS.map(([id]) => id))).toEqual(
      new Set(calculators.map(({ id }) => id)),
    );
  });

  test.each([
    [
      'ASE 2017 regurgitation, figure 11',
      'mitral-regurgitation-orifice-area-pisa',
      [1, 29.9, 5.27],
      0.36,
      2,
    ],
    [
      'ASE 2017 regurgitation, figure 4',
      'mitral-regurgitant-volume-doppler',
      [3.5, 19, 2.3, 14],
      125,
      0,
    ],
    [
      'ASE 2013 pericardial disease, figure A5',
      'inflow-respiratory-variation',
      [92, 76],
      17,
      0,
    ],
    [
      'BSE 2021 aortic stenosis, figure 12',
      'aortic-valve-area-vti',
      [2.1, 14, 55],
      0.9,
      1,
    ],
  ])('match the example in %s', (source, id, values, expected, decimals) => {
    expect(evaluateInOrder(id, values).unrounded).toBeCloseTo(
      expected,
      decimals,
    );
  });

  test('regurgitant volume uses the unrounded orifice area', () => {
    // 0.1257 cm² × 200 cm; an orifice rounded to 0.13 cm² would give 26 mL.
    expect(
      evaluateInOrder('regurgitant-volume-pisa', [0.5, 40, 5, 200]).value,
    ).toBe(25);
  });

  test('a missing value gives no result', () => {
    expect(evaluateInOrder('rv-systolic-pressure-tr', [3, undefined])).toEqual({
      status: 'incomplete',
    });
  });
});

describe('impossible values', () => {
  test.each(IMPOSSIBLE_VALUES)(
    '%s of %j is not computable',
    (id, values, reason) => {
      expect(evaluateInOrder(id, values)).toEqual({
        status: 'notComputable',
        reason: expect.stringContaining(reason),
      });
    },
  );

  test('cover every rule', () => {
    expect(IMPOSSIBLE_VALUES).toHaveLength(
      calculators.flatMap(({ notComputable }) => notComputable).length,
    );
  });

  test('a rise in flow rate of exactly 15% is computable', () => {
    expect(
      evaluateInOrder('projected-aortic-valve-area', [0.8, 0.9, 200, 230])
        .status,
    ).toBe('ok');
  });

  test('a gradient equal to the blood pressure gives 0, not -0', () => {
    expect(evaluateInOrder('left-atrial-pressure-mr', [70.56, 4.2]).value).toBe(
      0,
    );
  });
});

describe.each(calculators)('$id', calculator => {
  test('gives a finite result or a stated reason for all in-range values', () => {
    const reasons = calculator.notComputable.map(({ reason }) => reason);
    const property = fc.property(createValuesArbitrary(calculator), values => {
      const { value, reason } = evaluateCalculator(calculator, values);
      return (
        reasons.includes(reason) ||
        (Number.isFinite(value) && !Object.is(value, -0))
      );
    });
    expect(fc.check(property, PROPERTY_OPTIONS).counterexample).toBeNull();
  });
});

describe('formula text', () => {
  const continuity = getCalculator('aortic-valve-area-vti');

  test('names each input by its symbol', () => {
    expect(formatFormula(continuity)).toBe(
      'AVA = π × (LVOTd ÷ 2)² × LVOT\u00a0VTI ÷ AV\u00a0VTI',
    );
  });

  test('shows every digit of the values', () => {
    expect(
      formatWorkedFormula(
        continuity,
        mapValuesToKeys(continuity, [2.15, 20, 80]),
      ),
    ).toBe('π × (2.15 ÷ 2)² × 20.0 ÷ 80.0');
  });

  // The right atrial pressure template is a rule in words, not an expression.
  test.each(
    KNOWN_RESULTS.filter(
      ([id, values]) => id !== 'right-atrial-pressure-ivc' && values[0] > 0,
    ),
  )('of %s with %j works out to the computed result', (id, values) => {
    const calculator = getCalculator(id);
    const text = formatWorkedFormula(
      calculator,
      mapValuesToKeys(calculator, values),
    );
    expect(evaluateArithmetic(text)).toBeCloseTo(
      evaluateInOrder(id, values).unrounded,
      8,
    );
  });
});
