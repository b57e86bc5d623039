import { getCaseFlow } from '../../../content/cases/caseFlow';
import { selectViewport } from '../../rendering/viewport';
import { createColourMode } from './createColourMode';
import { createStripMode } from './createStripMode';
import { isStripMode } from './modeSettings';
import { getModeLayout } from './stripGeometry';

/**
 * Draws the image viewport in every mode, for one case's `imager`. A mode builds its resources and
 * compiles its programs on first use. `state` is the lab's state, and `frame` the imager's.
 */
export function createImagingModes(renderer, { imager, caseId }) {
  let colourMode = null;
  let stripMode = null;
  let layoutMode = null;
  let layoutViewport = null;
  let layout = null;
  const sectorDisplay = { width: 0, height: 0, zoom: 1, zoomCenter: null };

  /** The offscreen passes, which follow the imager's. */
  function renderMode(state, frame) {
    if (state.mode === 'colour') {
      colourMode ??= createColourMode(renderer, {
        imager,
        caseFlow: getCaseFlow(caseId),
      });
      colourMode.render(state, frame);
    } else if (isStripMode(state.mode)) {
      stripMode ??= createStripMode(renderer, {
        caseFlow: getCaseFlow(caseId),
      });
      stripMode.render(state, frame);
    }
    renderer.setRenderTarget(null);
  }

  function updateLayout(mode, viewport) {
    if (mode === layoutMode && viewport === layoutViewport) {
      return;
    }
    const { sector, strip } = getModeLayout(mode, viewport);
    const translateRectangle = rectangle => ({
      ...rectangle,
      x: viewport.x + rectangle.x,
      y: viewport.y + rectangle.y,
    });
    layout = {
      sector: translateRectangle(sector),
      strip: strip && translateRectangle(strip),
    };
    layoutMode = mode;
    layoutViewport = viewport;
  }

  /** Draws on the canvas, inside `viewport` ({ x, y, width, height } in points from its top left). */
  function drawMode(state, viewport) {
    updateLayout(state.mode, viewport);
    sectorDisplay.width = layout.sector.width;
    sectorDisplay.height = layout.sector.height;
    sectorDisplay.zoom = state.zoom;
    sectorDisplay.zoomCenter = state.zoomCenter;
    selectViewport(renderer, layout.sector);
    imager.drawSector(sectorDisplay);
    if (state.mode === 'colour') {
      colourMode.drawOverlay(sectorDisplay);
    } else if (layout.strip) {
      selectViewport(renderer, layout.strip);
      stripMode.drawStrip(layout.strip);
    }
  }

  return {
    renderMode,
    drawMode,
    dispose() {
      colourMode?.dispose();
      stripMode?.dispose();
    },
  };
}
