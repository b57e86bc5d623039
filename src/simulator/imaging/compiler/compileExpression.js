// Turns the anatomy's expressions, shapes and tables into GLSL that evaluates
// them at the point `p`. Geometry becomes shader constants.
import { Vector3 } from 'three';
import { formatLocalPoint, formatScalar, formatVector } from './formatGlsl';

const joinWith = symbol => operands => `(${operands.join(` ${symbol} `)})`;
const callFunction = name => operands => `${name}(${operands.join(', ')})`;
const foldWith = name => operands =>
  operands.reduce((a, b) => `${name}(${a}, ${b})`);

const OPERATORS = {
  add: joinWith('+'),
  subtract: joinWith('-'),
  multiply: joinWith('*'),
  divide: joinWith('/'),
  min: foldWith('min'),
  max: foldWith('max'),
  abs: callFunction('abs'),
  cos: callFunction('cos'),
  fract: callFunction('fract'),
  mix: callFunction('mix'),
  ramp: callFunction('computeRamp'),
  square: callFunction('computeSquare'),
  hypot: operands => `length(vec2(${operands.join(', ')}))`,
};

const invertValues = values => values.map(value => 1 / value);
const compilePoint = point =>
  `vec3(${point.map(compileExpression).join(', ')})`;

function compileCapsule(start, end) {
  const axis = new Vector3(...end).sub(new Vector3(...start));
  const scaledAxis = axis.clone().divideScalar(axis.lengthSq());
  return `getCapsuleDistance(p - ${formatVector(start)}, ${formatVector(
    axis.toArray(),
  )}, ${formatVector(scaledAxis.toArray())}, ${formatVector(
    [start[3], end[3]],
    2,
  )})`;
}

function compileSolid({
  parts,
  blend,
  offset,
  clip = [],
  clipBlend,
  subtract = [],
  subtractBlend,
}) {
  const createCombiner = (name, radius) => (a, b) =>
    radius
      ? `${name}Smooth(${a}, ${b}, ${formatScalar(radius)})`
      : `${name}(${a}, ${b})`;
  const union = parts
    .map(compileExpression)
    .reduce(createCombiner('min', blend));
  const grown = offset ? `(${union} - ${compileExpression(offset)})` : union;
  const clipped = clip
    .map(compileExpression)
    .reduce(createCombiner('max', clipBlend), grown);
  return subtract
    .map(part => `-${compileExpression(part)}`)
    .reduce(createCombiner('max', subtractBlend), clipped);
}

const NODE_COMPILERS = {
  operation: ({ operator, operands }) =>
    OPERATORS[operator](operands.map(compileExpression)),
  coordinate: ({ axis }) => `p.${axis}`,
  projection: ({ direction }) => `dot(p, ${formatVector(direction)})`,
  noise: ({ cellSizesMm, channel }) =>
    `sampleNoise(p * ${formatVector(invertValues(cellSizesMm))})[${channel}]`,
  reference: ({ name, offset }) =>
    offset ? `(${name} - ${compileExpression(offset)})` : name,
  sphere: ({ center, radius }) =>
    `(distance(p, ${formatVector(center)}) - ${formatScalar(radius)})`,
  halfSpace: ({ point, normal }) =>
    `dot(p - ${formatVector(point)}, ${formatVector(
      new Vector3(...normal).normalize().toArray(),
    )})`,
  ellipsoid: ({ center, radii, frame }) =>
    `getEllipsoidDistance(${
      frame ? formatLocalPoint(frame) : `p - ${formatVector(center)}`
    }, ${formatVector(invertValues(radii))})`,
  tube: ({ nodes }) =>
    OPERATORS.min(
      nodes.slice(1).map((end, index) => compileCapsule(nodes[index], end)),
    ),
  segment: ({ start, end }) =>
    `getSegmentDistance(p, ${compilePoint(start)}, ${compilePoint(end)})`,
};

export function compileExpression(expression) {
  if (typeof expression === 'number') {
    return formatScalar(expression);
  }
  if (typeof expression === 'string') {
    return expression;
  }
  return expression.parts
    ? compileSolid(expression)
    : NODE_COMPILERS[expression.type](expression);
}

/** Emits statements that declare one float for each entry of `table`. */
export const compileTable = table =>
  Object.entries(table)
    .map(
      ([name, expression]) =>
        `float ${name} = ${compileExpression(expression)};`,
    )
    .join('\n');
