import { Vector2 } from 'three';

const canvasSize = new Vector2();

export const isDrawable = rectangle =>
  Boolean(rectangle) && rectangle.width >= 1 && rectangle.height >= 1;

/**
 * Restricts drawing to `rectangle`, in points from the canvas's top left. The
 * height comes from three, because expo-gl's drawingBufferHeight is not
 * updated when the device rotates.
 */
export function selectViewport(renderer, { x, y, width, height }) {
  const bottom = renderer.getSize(canvasSize).height - y - height;
  renderer.setViewport(x, bottom, width, height);
  renderer.setScissor(x, bottom, width, height);
  renderer.setScissorTest(true);
}
