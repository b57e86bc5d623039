// Signed-distance shapes as data: negative inside, in mm.
//
// A table maps names to expressions or solids, in dependency order. A solid is
// { parts, blend, offset, clip, clipBlend, subtract, subtractBlend }: the smooth
// union of `parts`, grown by `offset`, intersected with `clip`, minus `subtract`.
import { createFrame, getFrameAxis, transformPoint } from './frames';

export const createSphere = (center, radius) => ({
  type: 'sphere',
  center,
  radius,
});

export const createEllipsoid = (
  center,
  radii,
  zDirection,
  yHint = [0, 1, 0],
) => ({
  type: 'ellipsoid',
  center,
  radii,
  frame: zDirection && createFrame(center, zDirection, yHint),
});

/** A chain of tapered capsules through nodes [x, y, z, radius]. */
export const createTube = (...nodes) => ({ type: 'tube', nodes });

/** A line segment whose end points are triples of expressions, so they can move. */
export const createSegment = (start, end) => ({ type: 'segment', start, end });

/** `normal` points out of the half-space. */
export const createHalfSpace = (point, normal) => ({
  type: 'halfSpace',
  point,
  normal,
});

/** An earlier entry of the table, grown by the expression `offset`. */
export const createReference = (name, offset = 0) => ({
  type: 'reference',
  name,
  offset,
});

/** Everything upstream of the plane `offsetMm` past a valve's annulus. */
export const createUpstreamSide = (valveFrame, offsetMm = 0) =>
  createHalfSpace(
    transformPoint(valveFrame, [0, 0, offsetMm]),
    getFrameAxis(valveFrame),
  );

/** Everything downstream of the plane `offsetMm` past a valve's annulus. */
export const createDownstreamSide = (valveFrame, offsetMm = 0) =>
  createHalfSpace(
    transformPoint(valveFrame, [0, 0, offsetMm]),
    getFrameAxis(valveFrame).map(value => -value),
  );
