import { Color } from 'three';
import { getCaseAnatomy } from '../anatomy/caseAnatomy';
import { createImager } from '../imaging/createImager';
import { createImagingModes } from '../imaging/modes/createImagingModes';
import { createMannequinView } from '../scene/createMannequinView';
import { LAB_BACKGROUND_COLOR } from '../scene/sceneColors';
import { createFrameInput, updateFrameInput } from './frameInput';
import { isDrawable, selectViewport } from './viewport';

const BACKGROUND = new Color(LAB_BACKGROUND_COLOR);
const BLACK = new Color(0x000000);

/** Draws lab states of one case. It knows nothing of scheduling or of the session. */
export function createLabPainter(renderer, { models, caseId, qualityLevel }) {
  renderer.autoClear = false;
  renderer.sortObjects = false;
  renderer.setClearColor(BLACK, 0);
  const anatomy = getCaseAnatomy(caseId);
  const imager = createImager(renderer, { anatomy, qualityLevel });
  const modes = createImagingModes(renderer, { imager, caseId });
  const mannequinView = createMannequinView(renderer, {
    models,
    caseId,
    imageTexture: imager.imageTexture,
  });
  const frame = createFrameInput();

  function clearCanvas() {
    renderer.setClearColor(BACKGROUND, 1);
    renderer.clear(true, true, false);
    // Offscreen passes expect to clear to zero.
    renderer.setClearColor(BLACK, 0);
  }

  /**
   * Every offscreen pass precedes the first draw to the canvas, so that a tiled
   * GPU loads the canvas only once. Returns whether the same state needs another frame.
   */
  function paintFrame(state, liveTimeSeconds, elapsedSeconds) {
    const { sector, mannequin } = state.viewports;
    updateFrameInput(frame, state, liveTimeSeconds);
    imager.renderImage(frame);
    modes.renderMode(state, frame);
    const isSettling =
      isDrawable(mannequin) &&
      mannequinView.updateView(state, frame, elapsedSeconds);

    clearCanvas();
    if (isDrawable(sector)) {
      modes.drawMode(state, sector);
    }
    if (isDrawable(mannequin)) {
      selectViewport(renderer, mannequin);
      mannequinView.drawView();
    }
    // On iOS, expo-gl presents with a framebuffer blit, which the scissor would clip.
    renderer.setScissorTest(false);
    return isSettling;
  }

  return {
    caseId,
    imager,
    paintFrame,
    dispose() {
      mannequinView.dispose();
      modes.dispose();
      imager.dispose();
    },
  };
}
