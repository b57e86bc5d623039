import {
  X,
  add,
  min,
  multiply,
  ramp,
} from '../../../src/simulator/anatomy/expressions';
import {
  createReference,
  createSphere,
} from '../../../src/simulator/anatomy/shapes';
import {
  compileExpression,
  compileTable,
} from '../../../src/simulator/imaging/compiler/compileExpression';

test('numbers become float literals, because GLSL ES does not convert integers', () => {
  expect([100, 0, 0.25, -3].map(compileExpression)).toEqual([
    '100.',
    '0.',
    '0.25',
    '(-3.)',
  ]);
});

test('a parameter that is not a number fails before it reaches the GPU', () => {
  expect(() => compileExpression(createSphere([0, 0, 0], NaN))).toThrow('NaN');
});

test('nested operations keep their grouping', () => {
  expect(
    compileExpression(multiply(add(1, X), ramp(5, 0, 'contraction'))),
  ).toBe('((1. + p.x) * computeRamp(5., 0., contraction))');
});

test('a minimum of three folds into two calls', () => {
  expect(compileExpression(min('a', 'b', 'c'))).toBe('min(min(a, b), c)');
});

test('a solid is united, grown, clipped and then subtracted from', () => {
  const solid = {
    parts: ['a', 'b'],
    blend: 2,
    offset: 1,
    clip: ['c'],
    subtract: [createReference('d', 3)],
  };
  expect(compileTable({ solid })).toBe(
    'float solid = max(max((minSmooth(a, b, 2.) - 1.), c), -(d - 3.));',
  );
});
