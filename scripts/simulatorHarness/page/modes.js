// Draws lab states in any scanner mode. Add it to the harness as the page module `modes`.
import { createImagingModes } from '../../../src/simulator/imaging/modes/createImagingModes';
import {
  createFrameInput,
  updateFrameInput,
} from '../../../src/simulator/rendering/frameInput';
import { encodeBytes, getImager, renderer } from './context';

const DEFAULT_STATE = {
  gainDb: 0,
  zoom: 1,
  zoomCenter: null,
  frozenTimeSeconds: null,
  sniffTimeSeconds: null,
};

const modesByCaseId = new Map();
const frame = createFrameInput();

function getModes(caseId, imager) {
  if (!modesByCaseId.has(caseId)) {
    modesByCaseId.set(caseId, createImagingModes(renderer, { imager, caseId }));
  }
  return modesByCaseId.get(caseId);
}

/** `state` needs caseId, pose, depthMm and the mode settings. `timeSeconds` is the live clock. */
export function drawState({
  state: partialState,
  width,
  height,
  timeSeconds = 0,
  qualityLevel,
}) {
  const state = { ...DEFAULT_STATE, ...partialState };
  const imager = getImager(state.caseId, qualityLevel);
  const modes = getModes(state.caseId, imager);
  if (
    renderer.domElement.width !== width ||
    renderer.domElement.height !== height
  ) {
    renderer.setSize(width, height, false);
  }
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
  return renderer.domElement.toDataURL('image/png').split(',')[1];
}

/** RGBA bytes in base64, bottom row first. */
export function readPixels(request) {
  drawState(request);
  const { width, height } = request;
  const context = renderer.getContext();
  const pixels = new Uint8Array(4 * width * height);
  context.readPixels(
    0,
    0,
    width,
    height,
    context.RGBA,
    context.UNSIGNED_BYTE,
    pixels,
  );
  return encodeBytes(pixels);
}
