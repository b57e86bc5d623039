import { MathUtils } from 'three';
import {
  convertPointToStrip,
  convertStripToPoint,
  getModeLayout,
  getStripAxes,
} from '../../../../../simulator/imaging/modes/stripGeometry';
import {
  convertImageToViewport,
  convertViewportToImage,
  createSectorLayout,
} from '../../../../../simulator/imaging/sectorGeometry';

export const clampToRectangle = (
  { x, y, width, height },
  point,
  margin = 0,
) => ({
  x: MathUtils.clamp(point.x, x + margin, x + width - margin),
  y: MathUtils.clamp(point.y, y + margin, y + height - margin),
});

export function isInsideRectangle(rectangle, point, margin = 0) {
  const { x, y } = clampToRectangle(rectangle, point, margin);
  return x === point.x && y === point.y;
}

function createStripProjection(state, rectangle) {
  const axes = getStripAxes(state, rectangle, state.frozenTimeSeconds);
  return {
    rectangle,
    project: ({ x, y }) =>
      convertStripToPoint(axes, { timeSeconds: x, value: y }),
    unproject(point) {
      const { timeSeconds, value } = convertPointToStrip(
        axes,
        clampToRectangle(rectangle, point),
      );
      return { x: timeSeconds, y: value };
    },
  };
}

function createSectorProjection({ depthMm, zoom, zoomCenter }, rectangle) {
  const layout = createSectorLayout({
    ...rectangle,
    depthMm,
    zoom,
    zoomCenter,
  });
  return {
    rectangle,
    project: point => convertImageToViewport(layout, point),
    unproject: point =>
      convertViewportToImage(layout, clampToRectangle(rectangle, point)),
  };
}

/**
 * The part of a frozen lab's image viewport that callipers measure: the strip if the mode has one, otherwise the
 * sector. `project` converts a calliper's point to viewport points, and `unproject` converts back.
 */
export function createProjection(state) {
  const { sector, strip } = getModeLayout(state.mode, state.viewports.sector);
  return strip
    ? createStripProjection(state, strip)
    : createSectorProjection(state, sector);
}
