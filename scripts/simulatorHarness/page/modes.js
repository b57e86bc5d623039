// Draws lab states in any scanner mode. Add it to the harness as the page module `modes`.
import { createImagingModes } from '../../../src/simulator/imaging/modes/createImagingModes';
import {
  createFrameInput,
  updateFrameInput,
} from '../../../src/simulator/rendering/frameInput';
import { memoize } from '../../../src/utils/memoize';
import {
  encodeBytes,
  encodeCanvas,
  getImager,
  readCanvasPixels,
  renderer,
  resizeCanvas,
} from './context';

const DEFAULT_STATE = {
  gainDb: 0,
  zoom: 1,
  zoomCenter: null,
  frozenTimeSeconds: null,
  sniffTimeSeconds: null,
};

const frame = createFrameInput();

const getModes = memoize(caseId =>
  createImagingModes(renderer, { imager: getImager(caseId), caseId }),
);

/** `state` needs caseId, pose, depthMm and the mode settings. `timeSeconds` is the live clock. */
export function drawState({
  state: partialState,
  width,
  height,
  timeSeconds = 0,
  qualityLevel,
}) {
  const state = { ...DEFAULT_STATE, ...partialState };
  const modes = getModes(state.caseId);
  const imager = getImager(state.caseId, qualityLevel);
  resizeCanvas(width, height);
  updateFrameInput(frame, state, timeSeconds);
  imager.renderImage(frame);
  modes.renderMode(state, frame);
  renderer.clear();
  modes.drawMode(state, { x: 0, y: 0, width, height });
  renderer.setScissorTest(false);
  renderer.setViewport(0, 0, width, height);
}

export function renderPng(request) {
  drawState(request);
  return encodeCanvas();
}

/** RGBA bytes in base64, bottom row first. */
export function readPixels(request) {
  drawState(request);
  return encodeBytes(readCanvasPixels());
}
