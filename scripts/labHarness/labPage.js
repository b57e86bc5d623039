// A page module of the simulator harness that draws lab states without the app.
import { waitForGpu } from '../../dev/preview/waitForGpu';
import { createInitialLabState } from '../../src/screens/ProbeLab/session/labState';
import { createLabPainter } from '../../src/simulator/rendering/createLabPainter';
import { parseModels } from '../../src/simulator/scene/parseModels';
import { encodeCanvas, renderer } from '../simulatorHarness/page/context';

const FRAME_INTERVAL_SECONDS = 1 / 30;

const paintersByCaseId = new Map();
let models;
let state = { ...createInitialLabState(), isReducedMotion: true };
let timeSeconds = 0;

/** `files` holds the base64 text of each .glb. */
export async function loadModels(files) {
  const decodeFile = text =>
    Uint8Array.from(window.atob(text), character => character.charCodeAt(0))
      .buffer;
  models = await parseModels(files.map(decodeFile));
}

function getPainter() {
  const { caseId, qualityLevel } = state;
  if (!paintersByCaseId.has(caseId)) {
    paintersByCaseId.set(
      caseId,
      createLabPainter(renderer, { models, caseId, qualityLevel }),
    );
  }
  return paintersByCaseId.get(caseId);
}

function paintFrame() {
  timeSeconds += FRAME_INTERVAL_SECONDS;
  return getPainter().paintFrame(state, timeSeconds, FRAME_INTERVAL_SECONDS);
}

export function setCanvasSize({ width, height, pixelRatio = 1 }) {
  renderer.setDrawingBufferSize(width, height, pixelRatio);
}

/** Applies `changes` to the lab's state, and paints until the view has settled. */
export function showState(changes) {
  state = { ...state, ...changes };
  getPainter().imager.setQualityLevel(state.qualityLevel);
  let isSettling = true;
  while (isSettling) {
    isSettling = paintFrame();
  }
}

/** Paints one frame at each pose, as during a drag. */
export function paintPoses(poses) {
  for (const pose of poses) {
    state = { ...state, pose };
    paintFrame();
  }
}

export function readLabels() {
  getPainter().imager.readLabelMap();
}

/** Returns the time that the GPU needs to finish a frame at each pose. */
export function measurePosesMs(poses) {
  waitForGpu(renderer.getContext());
  return poses.map(pose => {
    const startMs = performance.now();
    paintPoses([pose]);
    waitForGpu(renderer.getContext());
    return performance.now() - startMs;
  });
}

/** Returns the time from a change of case to its first finished frame. */
export function measureCaseChangeMs(caseId) {
  state = { ...state, caseId };
  return measurePosesMs([state.pose])[0];
}

export function disposePainters() {
  paintersByCaseId.forEach(painter => painter.dispose());
  paintersByCaseId.clear();
}

/** Returns the [red, green, blue, alpha] bytes at each `{ x, y }`, in pixels from the top left. */
export function readPixels(points) {
  const context = renderer.getContext();
  return points.map(({ x, y }) => {
    const pixel = new Uint8Array(4);
    const row = context.drawingBufferHeight - 1 - Math.floor(y);
    context.readPixels(
      Math.floor(x),
      row,
      1,
      1,
      context.RGBA,
      context.UNSIGNED_BYTE,
      pixel,
    );
    return [...pixel];
  });
}

/** Returns the mannequin viewport of a lab state, at end-diastole by default, as base64 PNG. */
export function renderMannequinPng({ width, height, ...changes }) {
  setCanvasSize({ width, height });
  showState({
    ...createInitialLabState(),
    qualityLevel: 'high',
    isReducedMotion: true,
    frozenTimeSeconds: 0,
    viewports: { mannequin: { x: 0, y: 0, width, height } },
    ...changes,
  });
  return encodeCanvas();
}
