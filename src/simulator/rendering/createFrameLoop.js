import { createAdaptiveQuality } from './adaptiveQuality';

const GPU_CHECK_INTERVAL_MS = 1000;
const LABEL_READ_INTERVAL_MS = 250;
/** Frame callbacks jitter around the display's refresh. */
const FRAME_TOLERANCE_MS = 5;
/** After a pause, the camera resumes its movement instead of jumping. */
const MAXIMUM_ELAPSED_MS = 100;
/** expo-gl resizes its surface on its own thread, up to a frame after the layout changes. */
const REPAINT_COUNT = 3;
/** State that does not affect the canvas, or that the loop writes itself. */
const IGNORED_KEYS = ['status', 'qualityLevel', 'labelMap', 'isLabelMapNeeded'];

const hasChanged = (state, previousState) =>
  state !== previousState &&
  Object.keys(state).some(
    key => state[key] !== previousState[key] && !IGNORED_KEYS.includes(key),
  );

/**
 * Decides what each frame callback does, and writes `status`, `qualityLevel`
 * and `labelMap` to the session. It makes no GL call itself:
 * `createPainter({ caseId, qualityLevel })` returns a lab painter,
 * `presentFrame` shows what was painted, and `getTimeMs` reads a monotonic clock.
 */
export function createFrameLoop({
  session,
  createPainter,
  presentFrame,
  waitForGpu,
  getTimeMs,
}) {
  const quality = createAdaptiveQuality(session.getState().qualityLevel);
  let painter = null;
  let paintedState = null;
  let isSettling = false;
  let pendingRepaintCount = 0;
  let isLabelMapStale = false;
  let paintTimeMs = -Infinity;
  let labelReadTimeMs = -Infinity;
  let gpuCheckTimeMs = 0;

  function disposePainter() {
    painter?.dispose();
    painter = null;
    paintedState = null;
    isLabelMapStale = false;
  }

  function adaptQuality() {
    const startTimeMs = getTimeMs();
    waitForGpu();
    gpuCheckTimeMs = getTimeMs();
    quality.recordWait(gpuCheckTimeMs - startTimeMs);
    const { qualityLevel } = quality.getStep();
    if (qualityLevel !== session.getState().qualityLevel) {
      painter.imager.setQualityLevel(qualityLevel);
      session.setState({ qualityLevel });
    }
  }

  function paintState(state, timeMs) {
    const elapsedMs = Math.min(timeMs - paintTimeMs, MAXIMUM_ELAPSED_MS);
    isSettling = painter.paintFrame(
      state,
      session.getTimeSeconds(),
      elapsedMs / 1000,
    );
    presentFrame();
    pendingRepaintCount = Math.max(pendingRepaintCount - 1, 0);
    paintedState = state;
    paintTimeMs = timeMs;
    isLabelMapStale = true;
  }

  function paintFirstImage(state, timeMs) {
    painter = createPainter({
      caseId: state.caseId,
      qualityLevel: state.qualityLevel,
    });
    paintState(state, timeMs);
    // Shader compilation must not count as a slow GPU.
    waitForGpu();
    gpuCheckTimeMs = getTimeMs();
    session.setState({ status: 'ready' });
  }

  const isPaintNeeded = state =>
    state.frozenTimeSeconds === null ||
    isSettling ||
    pendingRepaintCount > 0 ||
    hasChanged(state, paintedState);

  const isLabelReadNeeded = state => state.isLabelMapNeeded && isLabelMapStale;

  function advanceImage(state, timeMs) {
    const frameIntervalMs = 1000 / quality.getStep().framesPerSecond;
    if (timeMs - paintTimeMs < frameIntervalMs - FRAME_TOLERANCE_MS) {
      return;
    }
    // Both blocking calls precede the new frame, when the GPU has least left to do.
    if (
      state.frozenTimeSeconds === null &&
      timeMs - gpuCheckTimeMs >= GPU_CHECK_INTERVAL_MS
    ) {
      adaptQuality();
    } else if (
      isLabelReadNeeded(state) &&
      timeMs - labelReadTimeMs >= LABEL_READ_INTERVAL_MS
    ) {
      labelReadTimeMs = timeMs;
      isLabelMapStale = false;
      session.setState({ labelMap: painter.imager.readLabelMap() });
    }
    if (isPaintNeeded(state)) {
      paintState(state, timeMs);
    }
  }

  /** Returns whether another frame callback is needed even if the state stays the same. */
  function runFrame() {
    const state = session.getState();
    if (painter?.caseId === state.caseId) {
      advanceImage(state, getTimeMs());
      return isPaintNeeded(state) || isLabelReadNeeded(state);
    }
    if (painter || state.status !== 'loading') {
      // Compilation blocks JavaScript, so the loading state gets a frame first.
      disposePainter();
      session.setState({ status: 'loading', labelMap: null });
    } else {
      paintFirstImage(state, getTimeMs());
    }
    return true;
  }

  return {
    runFrame,
    /** The canvas loses its contents when it is resized or the app is suspended. */
    requestRepaint() {
      pendingRepaintCount = REPAINT_COUNT;
    },
    dispose: disposePainter,
  };
}
