// Scalar expressions as data. An expression is a number, the name of an earlier
// table entry or motion value, a shape, or an { operator, operands } node.
// X, Y and Z are the coordinates of the evaluated point in the table's frame.

const createOperator =
  operator =>
  (...operands) => ({ type: 'operation', operator, operands });

export const X = { type: 'coordinate', axis: 'x' };
export const Y = { type: 'coordinate', axis: 'y' };
export const Z = { type: 'coordinate', axis: 'z' };

export const add = createOperator('add');
export const subtract = createOperator('subtract');
export const multiply = createOperator('multiply');
export const divide = createOperator('divide');
export const min = createOperator('min');
export const max = createOperator('max');
export const abs = createOperator('abs');
export const cos = createOperator('cos');
export const fract = createOperator('fract');
export const hypot = createOperator('hypot');
export const square = createOperator('square');
export const negate = value => multiply(-1, value);

/** mix(a, b, t) interpolates linearly from `a` at t = 0 to `b` at t = 1. */
export const mix = createOperator('mix');

/** ramp(from, to, value) rises smoothly from 0 at `from` to 1 at `to`, in either order. */
export const ramp = createOperator('ramp');

/** Dot product of the evaluated point with `direction`. */
export const projectOnto = direction => ({ type: 'projection', direction });

/** Smooth noise in [-1, 1] with the cell sizes `cellSizesMm`; each `channel` (0 to 3) is independent. */
export const createNoise = (cellSizesMm, channel = 0) => ({
  type: 'noise',
  cellSizesMm,
  channel,
});
