import { formatNumber } from '../../../src/calculation/formatting';
import { parseNumber } from '../../../src/calculation/parseNumber';
import { roundToDecimals } from '../../../src/calculation/rounding';

describe('parseNumber', () => {
  test.each([
    ['2.1', 2.1],
    ['2,1', 2.1],
    [' 2.1 ', 2.1],
    ['93,5', 93.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['2.', 2],
    ['+2', 2],
    ['007', 7],
    ['-18', -18],
    ['−18', -18],
    ['-0', 0],
    ['0,125', 0.125],
    ['1,2340', 1.234],
    ['1.234', 1.234],
    ['٢٫١', 2.1],
    ['۲۱', 21],
    ['２．１', 2.1],
    ['\u200f٢٠', 20],
    ['2·1', 2.1],
  ])('reads %j as %d', (text, value) => {
    expect(parseNumber(text)).toEqual({ status: 'number', value });
  });

  test.each(['', '  '])('reads %j as blank', text => {
    expect(parseNumber(text)).toEqual({ status: 'blank' });
  });

  test.each([
    'abc',
    '2 cm',
    '1.2.3',
    '1,2,3',
    '1,234.5',
    '1 2',
    '1e3',
    '0x10',
    'Infinity',
    'NaN',
    '.',
    '-',
    '--2',
    '2-3',
    '١٬٢٣٤',
  ])('rejects %j', text => {
    expect(parseNumber(text)).toEqual({ status: 'invalid' });
  });

  test('rejects a number too large to represent', () => {
    expect(parseNumber('9'.repeat(22))).toEqual({ status: 'invalid' });
  });

  test('does not guess whether the comma in "1,234" is a decimal separator', () => {
    expect(parseNumber('1,234')).toEqual({
      status: 'ambiguous',
      candidates: [1.234, 1234],
    });
  });
});

describe('rounding', () => {
  test.each([
    [1.005, 2, 1.01],
    [2.5, 0, 3],
    [-2.5, 0, -3],
    [0.784999, 2, 0.78],
    [-0.004, 2, 0],
  ])('rounds %d to %i decimals as %d', (value, decimals, expected) => {
    expect(roundToDecimals(value, decimals)).toBe(expected);
  });

  test('never formats a negative zero', () => {
    expect(formatNumber(-0.04, 1)).toBe('0.0');
  });
});
