import fc from 'fast-check';
import {
  formatInputRange,
  isPartialEntry,
  readField,
  switchFieldUnit,
  toggleSign,
} from '../../../src/calculation/fields';
import {
  convertUnit,
  getPreferredUnit,
  getUnitOptions,
} from '../../../src/calculation/units';
import { MEASUREMENTS } from '../../../src/content/calculators/measurements';
import {
  createValueArbitrary,
  PROPERTY_OPTIONS,
} from './fixtures/calculatorInputs';

const readText = (id, text, unit = MEASUREMENTS[id].baseUnit) =>
  readField(MEASUREMENTS[id], { text, unit });

describe('units', () => {
  test.each([
    [21, 'mm', 'cm', 2.1],
    [70, 'in', 'cm', 177.8],
    [100, 'lb', 'kg', 45.359237],
    [450, 'cm/s', 'm/s', 4.5],
    [0.3, 's', 'ms', 300],
    [760, 'mmHg', 'kPa', 101.325014435],
  ])('%d %s converts to %s as %d', (value, fromUnit, toUnit, expected) => {
    expect(convertUnit(value, fromUnit, toUnit)).toBe(expected);
  });

  test('converting between dimensions throws', () => {
    expect(() => convertUnit(1, 'cm', 'kg')).toThrow(
      'No conversion from "cm" to "kg"',
    );
  });

  test.each([
    ['height', 'in'],
    ['weight', 'lb'],
    ['lvidd', 'mm'],
    ['trVelocity', 'cm/s'],
    ['lvotVti', 'cm'],
    ['systolicPressure', 'mmHg'],
  ])('the alternative unit of %s is %s', (id, unit) => {
    expect(getPreferredUnit(MEASUREMENTS[id], 'alternative')).toBe(unit);
  });
});

describe('readField', () => {
  test('a blank field has neither a value nor an error', () => {
    expect(readText('weight', ' ')).toEqual({});
  });

  test.each([
    ['weight', '93,5', 'kg', 93.5],
    ['avVti', '204', 'cm', 204],
    ['lvidd', '48', 'mm', 4.8],
    ['baselineStrain', '-21', '%', -21],
    ['mobilityScore', '2.0', 'points', 2],
  ])('accepts %s of %j %s', (id, text, unit, value) => {
    expect(readText(id, text, unit)).toEqual({ value });
  });

  test.each([
    ['height', '1.8', 'cm', 'Enter a number from 100 to 230 cm.'],
    ['height', '180', 'in', 'Enter a number from 39.4 to 90.5 in.'],
    ['lvotDiameter', '40.1', 'mm', 'Enter a number from 10 to 40 mm.'],
    ['lvotDiameter', '1.2.3', 'cm', 'Enter a number from 1 to 4 cm.'],
    ['lvotDiameter', '-2', 'cm', 'Enter a number from 1 to 4 cm.'],
    [
      'mobilityScore',
      '2.5',
      'points',
      'Enter a whole number from 1 to 4 points.',
    ],
    [
      'diastoleDuration',
      '1,234',
      'ms',
      'This comma could mean 1.234 or 1234. For a decimal, use a point or add a final 0.',
    ],
  ])('rejects %s of %j %s and names the cause', (id, text, unit, error) => {
    const reading = readText(id, text, unit);
    expect([reading.value, reading.error]).toEqual([undefined, error]);
  });

  test('suggests the unit in which an out-of-range number is plausible', () => {
    expect(readText('height', '1.8').suggestedUnit).toBe('m');
  });

  test('both limits that an error names are valid, in every unit', () => {
    const rejectedLimits = Object.entries(MEASUREMENTS).flatMap(([id, input]) =>
      getUnitOptions(input).flatMap(unit =>
        formatInputRange(input, unit)
          .match(/[\d.]+/g)
          .filter(text => readText(id, text, unit).error),
      ),
    );
    expect(rejectedLimits).toEqual([]);
  });
});

describe('switchFieldUnit', () => {
  test.each([
    ['lvotDiameter', '20', 'mm', 'cm', '2.0'],
    ['lvotDiameter', '21.5', 'mm', 'cm', '2.15'],
    ['lvotDiameter', '2,1', 'cm', 'mm', '21'],
    ['height', '175', 'cm', 'in', '68.9'],
    ['weight', '165', 'lb', 'kg', '74.8'],
    ['lvotDiameter', '', 'cm', 'mm', ''],
    ['lvotDiameter', 'abc', 'cm', 'mm', 'abc'],
  ])('%s of %j %s reads in %s as %j', (id, text, unit, nextUnit, expected) => {
    expect(
      switchFieldUnit(MEASUREMENTS[id], { text, unit }, nextUnit),
    ).toMatchObject({ text: expected, unit: nextUnit });
  });

  test('any sequence of switches keeps the value, and returns to the number typed', () => {
    const switchableInputs = Object.values(MEASUREMENTS).filter(
      input => getUnitOptions(input).length > 1,
    );
    const scenarios = fc
      .constantFrom(...switchableInputs)
      .chain(input =>
        fc.tuple(
          fc.constant(input),
          createValueArbitrary(input),
          fc.array(fc.constantFrom(...getUnitOptions(input))),
        ),
      );
    fc.assert(
      fc.property(scenarios, ([input, value, units]) => {
        let field = { text: String(value), unit: input.baseUnit };
        for (const unit of [...units, input.baseUnit]) {
          field = switchFieldUnit(input, field, unit);
          expect(readField(input, field)).toEqual({ value });
        }
        expect(Number(field.text)).toBe(value);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 300 },
    );
  });
});

test.each([
  ['18', '−18'],
  ['-18', '18'],
  ['−18', '18'],
  ['', '−'],
])('toggleSign turns %j into %j', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});

test.each([
  ['17', true],
  ['.', true],
  ['175', false],
  ['231', false],
  ['abc', false],
])('isPartialEntry of a height of %j cm is %s', (text, expected) => {
  expect(isPartialEntry(MEASUREMENTS.height, { text, unit: 'cm' })).toBe(
    expected,
  );
});
