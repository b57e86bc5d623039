/**
 * Writes into the Vector3 `direction` the unit body vector of a hint's arrow:
 * the movement of the probe for a slide, of its marker for a rotation, and of
 * its tail for a tilt or rock. It is zero for a hint without a movement.
 */
export function getHintArrowDirection(hint, frame, direction) {
  switch (hint.action) {
    case 'slide': {
      const { x, y } = hint.slideDirection;
      const normal = frame.skinNormal;
      const z = -(x * normal.x + y * normal.y) / normal.z;
      return direction.set(x, y, z).normalize();
    }
    case 'rotate':
      return direction.copy(frame.elevation).multiplyScalar(hint.sign);
    case 'tilt':
      return direction.copy(frame.elevation).multiplyScalar(-hint.sign);
    case 'rock':
      return direction.copy(frame.marker).multiplyScalar(-hint.sign);
    default:
      return direction.set(0, 0, 0);
  }
}
