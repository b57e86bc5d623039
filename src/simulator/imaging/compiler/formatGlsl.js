import { Matrix3 } from 'three';
import { getFrameOrigin } from '../../anatomy/frames';

const DECIMAL_COUNT = 5;

export function formatScalar(value) {
  if (!Number.isFinite(value)) {
    throw new Error(`Cannot write the non-finite value ${value} to GLSL`);
  }
  const text = value.toFixed(DECIMAL_COUNT).replace(/0+$/, '');
  return value < 0 ? `(${text})` : text;
}

export const formatVector = (values, size = 3) =>
  `vec${size}(${values.slice(0, size).map(formatScalar).join(', ')})`;

export const formatRotation = frame =>
  `mat3(${new Matrix3()
    .setFromMatrix4(frame)
    .elements.map(formatScalar)
    .join(', ')})`;

/** The GLSL point `p` in the local coordinates of the rigid transform `frame`. */
export const formatLocalPoint = frame =>
  `((p - ${formatVector(getFrameOrigin(frame))}) * ${formatRotation(frame)})`;
