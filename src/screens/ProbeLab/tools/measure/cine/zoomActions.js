import { MathUtils } from 'three';
import {
  isStripMode,
  SWEEP_OPTIONS_MM_PER_SECOND,
} from '../../../../../simulator/imaging/modes/modeSettings';
import {
  convertViewportToImage,
  createSectorLayout,
  SECTOR_ASPECT_RATIO,
} from '../../../../../simulator/imaging/sectorGeometry';
import { getBoundsCenter } from '../../../../../simulator/measurement/polyline';
import { selectActiveCalliper } from '../measureSelectors';

const ZOOM_STEPS = [1, 1.5, 2, 3, 4];
const MAX_ZOOM = Math.max(...ZOOM_STEPS);

function getLayout({ viewports, depthMm, zoom, zoomCenter }) {
  const { width, height } = viewports.sector;
  const layout = createSectorLayout({
    width,
    height,
    depthMm,
    zoom,
    zoomCenter,
  });
  return {
    ...layout,
    center: convertViewportToImage(layout, { x: width / 2, y: height / 2 }),
  };
}

/** Shows the image point `center` in the middle of the viewport, as far as the sector's bounds allow. */
function showRegion(session, zoom, center) {
  const { depthMm } = session.getState();
  const halfWidthMm = (SECTOR_ASPECT_RATIO * depthMm) / 2;
  // The inverse of the blend with which createSectorLayout leaves the sector's middle.
  const centeringFraction = Math.min(zoom - 1, 1);
  const limitOffset = (offsetMm, limitMm) =>
    MathUtils.clamp(offsetMm / centeringFraction, -limitMm, limitMm);
  session.setState({
    zoom,
    zoomCenter:
      zoom === 1
        ? null
        : {
            x: limitOffset(center.x, halfWidthMm),
            y: depthMm / 2 + limitOffset(center.y - depthMm / 2, depthMm / 2),
          },
  });
}

/** Magnifies the sector by `factor` about the viewport point `focus`, which stays still. */
export function scaleSector(session, factor, focus) {
  const state = session.getState();
  const layout = getLayout(state);
  const zoom = MathUtils.clamp(state.zoom * factor, 1, MAX_ZOOM);
  const anchor = convertViewportToImage(layout, focus);
  const moveCenter = axis =>
    MathUtils.lerp(anchor[axis], layout.center[axis], state.zoom / zoom);
  showRegion(session, zoom, { x: moveCenter('x'), y: moveCenter('y') });
}

/** `delta` is in points. */
export function panSector(session, delta) {
  const state = session.getState();
  const { center, pointsPerMm } = getLayout(state);
  showRegion(session, state.zoom, {
    x: center.x - delta.x / pointsPerMm,
    y: center.y - delta.y / pointsPerMm,
  });
}

/** The next zoom in (`sign` 1) or out (-1), or undefined at the limit. A strip zooms by its sweep speed. */
export function findNextZoom({ mode, zoom, sweepMmPerSecond }, sign) {
  const [steps, current] = isStripMode(mode)
    ? [SWEEP_OPTIONS_MM_PER_SECOND, sweepMmPerSecond]
    : [ZOOM_STEPS, zoom];
  return sign > 0
    ? steps.find(step => step > current)
    : steps.filter(step => step < current).pop();
}

/** On the sector, zooms about the active calliper if there is one. */
export function stepZoom(session, sign) {
  const state = session.getState();
  const nextZoom = findNextZoom(state, sign);
  if (isStripMode(state.mode)) {
    session.setState({ sweepMmPerSecond: nextZoom });
    return;
  }
  const points = selectActiveCalliper(state)?.points ?? [
    getLayout(state).center,
  ];
  showRegion(session, nextZoom, getBoundsCenter(points));
}
