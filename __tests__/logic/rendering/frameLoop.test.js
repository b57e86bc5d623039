import { createLabSession } from '../../../src/screens/ProbeLab/session/createLabSession';
import { changeCase } from '../../../src/screens/ProbeLab/tools/cases/caseActions';
import { createFrameLoop } from '../../../src/simulator/rendering/createFrameLoop';

const DISPLAY_INTERVAL_MS = 1000 / 60;

/** Runs the loop against a painter that only counts, on a clock that the test advances. */
function createLoop({ gpuWaitMs = 12, ...stateOverrides } = {}) {
  const session = createLabSession(stateOverrides);
  const painters = [];
  const presentFrame = jest.fn();
  let timeMs = 0;
  const waitForGpu = jest.fn(() => {
    timeMs += gpuWaitMs;
  });
  const loop = createFrameLoop({
    session,
    presentFrame,
    waitForGpu,
    getTimeMs: () => timeMs,
    createPainter({ caseId }) {
      painters.push({
        caseId,
        paintFrame: jest.fn(() => false),
        dispose: jest.fn(),
        imager: {
          readLabelMap: jest.fn(() => ({})),
          setQualityLevel: jest.fn(),
        },
      });
      return painters.at(-1);
    },
  });

  /** Returns what the last frame callback returned. */
  function runFrames(frameCount, intervalMs = DISPLAY_INTERVAL_MS) {
    return Array.from({ length: frameCount }, () => {
      timeMs += intervalMs;
      return loop.runFrame();
    }).at(-1);
  }
  return { session, loop, painters, presentFrame, waitForGpu, runFrames };
}

describe('status', () => {
  test('is ready once the first image has been presented', () => {
    const { session, presentFrame, runFrames } = createLoop();
    runFrames(1);
    expect(presentFrame).toHaveBeenCalledTimes(1);
    expect(session.getState().status).toBe('ready');
  });

  test('is loading for a frame before a new case is compiled', () => {
    const { session, painters, runFrames } = createLoop();
    runFrames(2);
    session.setState({ caseId: 'mitral-stenosis' });
    runFrames(1);
    expect([session.getState().status, painters.length]).toEqual([
      'loading',
      1,
    ]);
    runFrames(1);
    expect(session.getState().status).toBe('ready');
    expect(painters[1].caseId).toBe('mitral-stenosis');
  });

  test('is ready again after the case changes and changes back between two frames', () => {
    const { session, runFrames } = createLoop();
    runFrames(2);
    changeCase(session, 'mitral-stenosis');
    changeCase(session, 'normal');
    runFrames(2);
    expect(session.getState().status).toBe('ready');
  });

  test('returns to loading when a new GL context replaces a destroyed one', () => {
    const { session, runFrames } = createLoop({ status: 'ready' });
    runFrames(1);
    expect(session.getState().status).toBe('loading');
  });
});

describe('isModeLoading', () => {
  function changeMode({ session, runFrames }, mode) {
    session.setState({ mode });
    runFrames(1);
    const { isModeLoading } = session.getState();
    runFrames(2);
    return isModeLoading;
  }

  test('is true for a frame before the first paint of a mode', () => {
    const { session, painters, runFrames } = createLoop();
    runFrames(1);
    session.setState({ mode: 'colour' });
    runFrames(1);
    expect(session.getState().isModeLoading).toBe(true);
    expect(painters[0].paintFrame).toHaveBeenCalledTimes(1);
    runFrames(1);
    expect(session.getState().isModeLoading).toBe(false);
    expect(painters[0].paintFrame).toHaveBeenCalledTimes(2);
  });

  test('stays false for a mode whose programs are compiled', () => {
    const loop = createLoop();
    loop.runFrames(1);
    expect(
      ['pw', '2d', 'pw', 'cw', 'm-mode'].map(mode => changeMode(loop, mode)),
    ).toEqual([true, false, false, false, true]);
  });

  test('is true again after a case change', () => {
    const loop = createLoop();
    loop.runFrames(1);
    changeMode(loop, 'colour');
    loop.session.setState({ caseId: 'mitral-stenosis', mode: '2d' });
    loop.runFrames(2);
    expect(changeMode(loop, 'colour')).toBe(true);
  });
});

test('a case change disposes of the previous painter', () => {
  const { session, painters, runFrames } = createLoop();
  runFrames(1);
  session.setState({ caseId: 'mitral-stenosis' });
  runFrames(2);
  expect(painters[0].dispose).toHaveBeenCalledTimes(1);
});

test('a 120 Hz display gets 60 frames a second, each presented once', () => {
  const { painters, presentFrame, runFrames } = createLoop({ gpuWaitMs: 0 });
  runFrames(120, 1000 / 120);
  expect(painters[0].paintFrame).toHaveBeenCalledTimes(60);
  expect(presentFrame).toHaveBeenCalledTimes(60);
});

describe('a frozen image', () => {
  test('stops the loop after one frame', () => {
    const { presentFrame, runFrames } = createLoop({ frozenTimeSeconds: 1 });
    expect(runFrames(10)).toBe(false);
    expect(presentFrame).toHaveBeenCalledTimes(1);
  });

  test('is drawn again, once, when the gain changes', () => {
    const { session, presentFrame, runFrames } = createLoop({
      frozenTimeSeconds: 1,
    });
    runFrames(5);
    session.setState({ gainDb: 6 });
    runFrames(5);
    expect(presentFrame).toHaveBeenCalledTimes(2);
  });

  test('is drawn again when the canvas has lost its contents', () => {
    const { loop, presentFrame, runFrames } = createLoop({
      frozenTimeSeconds: 1,
    });
    runFrames(5);
    presentFrame.mockClear();
    loop.requestRepaint();
    expect(runFrames(10)).toBe(false);
    expect(presentFrame).toHaveBeenCalled();
  });

  test('has its labels read once, without another frame', () => {
    const { painters, presentFrame, runFrames } = createLoop({
      frozenTimeSeconds: 1,
      isLabelMapNeeded: true,
    });
    expect(runFrames(60)).toBe(false);
    expect(painters[0].imager.readLabelMap).toHaveBeenCalledTimes(1);
    expect(presentFrame).toHaveBeenCalledTimes(1);
  });
});

describe('blocking calls in 5 live seconds', () => {
  test('read no labels unless they are needed', () => {
    const { painters, runFrames } = createLoop();
    runFrames(300);
    expect(painters[0].imager.readLabelMap).not.toHaveBeenCalled();
  });

  test('read the labels 3 to 4 times a second when they are needed', () => {
    const { painters, runFrames } = createLoop({ isLabelMapNeeded: true });
    runFrames(300);
    const readCount = painters[0].imager.readLabelMap.mock.calls.length;
    expect(readCount).toBeGreaterThanOrEqual(15);
    expect(readCount).toBeLessThanOrEqual(20);
  });

  test('wait for the GPU once a second', () => {
    const { waitForGpu, runFrames } = createLoop();
    runFrames(300);
    expect(waitForGpu).toHaveBeenCalledTimes(5);
  });
});

test.each([false, true])(
  'a slow GPU gets the low quality level (isLabelMapNeeded: %s)',
  isLabelMapNeeded => {
    const { session, painters, runFrames } = createLoop({
      gpuWaitMs: 80,
      isLabelMapNeeded,
    });
    runFrames(20, 300);
    expect(painters[0].imager.setQualityLevel).toHaveBeenLastCalledWith('low');
    expect(session.getState().qualityLevel).toBe('low');
  },
);
