import { MS_PER_S } from '../../calculation/units';
import { isSpectralMode } from '../imaging/modes/modeSettings';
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
const IGNORED_KEYS = [
  'status',
  'isModeLoading',
  'qualityLevel',
  'labelMap',
  'isLabelMapNeeded',
  'callipers',
  'draftCalliper',
  'activeCalliperId',
  'activePointIndex',
  'undoStack',
  'toolId',
  'isGuideVisible',
];

const isLive = state => state.frozenTimeSeconds === null;

/** The three spectral modes share their programs. */
const getProgramSetId = mode => (isSpectralMode(mode) ? 'spectral' : mode);

const hasChanged = (state, previousState) =>
  state !== previousState &&
  Object.keys(state).some(
    key => state[key] !== previousState[key] && !IGNORED_KEYS.includes(key),
  );

/**
 * Decides what each frame callback does, and writes `status`, `isModeLoading`,
 * `qualityLevel` and `labelMap` to the session. It makes no GL call itself:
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
  let compiledProgramSetIds = null;
  let paintedState = null;
  let isSettling = false;
  let pendingRepaintCount = 0;
  let isLabelMapStale = false;
  let paintTimeMs = -Infinity;
  let labelReadTimeMs = -Infinity;
  let gpuCheckTimeMs = 0;

  const isPaintNeeded = state =>
    isLive(state) ||
    isSettling ||
    pendingRepaintCount > 0 ||
    hasChanged(state, paintedState);

  const isLabelReadNeeded = state => state.isLabelMapNeeded && isLabelMapStale;

  function disposePainter() {
    painter?.dispose();
    painter = null;
  }

  function paintState(state, timeMs) {
    const elapsedMs = Math.min(timeMs - paintTimeMs, MAXIMUM_ELAPSED_MS);
    isSettling = painter.paintFrame(
      state,
      session.getTimeSeconds(),
      elapsedMs / MS_PER_S,
    );
    pendingRepaintCount = Math.max(pendingRepaintCount - 1, 0);
    paintedState = state;
    paintTimeMs = timeMs;
    isLabelMapStale = true;
  }

  function measureGpuWaitMs() {
    const startTimeMs = getTimeMs();
    waitForGpu();
    gpuCheckTimeMs = getTimeMs();
    return gpuCheckTimeMs - startTimeMs;
  }

  function compileAndPaint(state) {
    paintState(state, getTimeMs());
    // This wait includes shader compilation, so it says nothing about the GPU's speed.
    measureGpuWaitMs();
    presentFrame();
    compiledProgramSetIds.add(getProgramSetId(state.mode));
    session.setState({ status: 'ready', isModeLoading: false });
  }

  function paintFirstImage(state) {
    painter = createPainter({
      caseId: state.caseId,
      qualityLevel: state.qualityLevel,
    });
    compiledProgramSetIds = new Set(['2d']);
    compileAndPaint(state);
  }

  function paintNextImage(state, timeMs) {
    const { qualityLevel } = quality.getStep();
    // A change of level empties the imager's targets, so it immediately precedes a frame.
    if (qualityLevel !== state.qualityLevel) {
      painter.imager.setQualityLevel(qualityLevel);
      session.setState({ qualityLevel });
    }
    const isModeNew = state.mode !== paintedState.mode;
    paintState(state, timeMs);
    if (isLive(state) && timeMs - gpuCheckTimeMs >= GPU_CHECK_INTERVAL_MS) {
      const waitMs = measureGpuWaitMs();
      // The first frames of a mode or of a camera position do extra work.
      if (!isModeNew && !isSettling) {
        quality.recordWait(waitMs);
      }
    }
    presentFrame();
  }

  function advanceImage(state, timeMs) {
    const frameIntervalMs = MS_PER_S / quality.getStep().framesPerSecond;
    if (timeMs - paintTimeMs < frameIntervalMs - FRAME_TOLERANCE_MS) {
      return;
    }
    // The read blocks least before the new frame is submitted.
    if (
      isLabelReadNeeded(state) &&
      timeMs - labelReadTimeMs >= LABEL_READ_INTERVAL_MS
    ) {
      labelReadTimeMs = timeMs;
      isLabelMapStale = false;
      session.setState({ labelMap: painter.imager.readLabelMap() });
    }
    if (isPaintNeeded(state)) {
      paintNextImage(state, timeMs);
    }
  }

  // Compilation blocks JavaScript, so each loading state gets a frame before it.
  function loadCase(state) {
    if (painter || state.status !== 'loading') {
      disposePainter();
      session.setState({ status: 'loading', labelMap: null });
    } else {
      paintFirstImage(state);
    }
  }

  function loadMode(state) {
    if (state.isModeLoading) {
      compileAndPaint(state);
    } else {
      session.setState({ isModeLoading: true });
    }
  }

  /** Returns whether another frame callback is needed even if the state stays the same. */
  function runFrame() {
    const state = session.getState();
    if (painter?.caseId !== state.caseId || state.status === 'loading') {
      loadCase(state);
      return true;
    }
    if (
      state.isModeLoading ||
      !compiledProgramSetIds.has(getProgramSetId(state.mode))
    ) {
      loadMode(state);
      return true;
    }
    advanceImage(state, getTimeMs());
    return isPaintNeeded(state) || isLabelReadNeeded(state);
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
