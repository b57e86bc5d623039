// Rigid frames and points. A point is [x, y, z] in mm; a fourth element is a
// radius, which every function here carries through unchanged.
import { Matrix4, Vector3 } from 'three';

/** Returns the local-to-parent transform with +z along `zDirection` and +y nearest to `yHint`. */
export function createFrame(origin, zDirection, yHint) {
  const zAxis = new Vector3(...zDirection).normalize();
  const xAxis = new Vector3(...yHint).cross(zAxis).normalize();
  return new Matrix4()
    .makeBasis(xAxis, zAxis.clone().cross(xAxis), zAxis)
    .setPosition(origin[0], origin[1], origin[2]);
}

export const transformPoint = (frame, point) => [
  ...new Vector3(...point).applyMatrix4(frame).toArray(),
  ...point.slice(3),
];

export const transformDirection = (frame, direction) =>
  new Vector3(...direction).transformDirection(frame).toArray();

export const getFrameOrigin = frame => frame.elements.slice(12, 15);

export const getFrameAxis = frame => frame.elements.slice(8, 11);

export const translatePoint = (point, offset, scale = 1) =>
  point.map((value, index) => value + scale * (offset[index] ?? 0));
