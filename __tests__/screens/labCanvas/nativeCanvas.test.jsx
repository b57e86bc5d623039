// Runs fiber's native Canvas and three.js over a fake expo-gl context.
import fs from 'node:fs';
import { Canvas } from '@react-three/fiber/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { AppState } from 'react-native';
import { createFakeGlContext } from '../../../dev/fakes/createFakeGlContext';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { MODEL_FILES } from '../../../scripts/labHarness/labFixtures';
import { PlatformContext } from '../../../src/context/PlatformContext';
import { waitForGpu } from '../../../src/platform/waitForGpu';
import { LabCanvas } from '../../../src/screens/ProbeLab/canvas/LabCanvas';
import { createLabSession } from '../../../src/screens/ProbeLab/session/createLabSession';

const VIEWPORTS = {
  sector: { x: 0, y: 0, width: 390, height: 300 },
  mannequin: { x: 0, y: 300, width: 390, height: 260 },
};

function createModelLoader() {
  const paths = Object.values(MODEL_FILES);
  return async () => new Uint8Array(fs.readFileSync(paths.shift())).buffer;
}

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Does what expo-gl does when its surface is created, or created again. */
async function createSurface(overrides) {
  const frames = [];
  let clearCount = 0;
  let isScissored = false;
  let framebuffer = null;
  const context = createFakeGlContext({
    bindFramebuffer: (target, value) => (framebuffer = value),
    clear: () => (clearCount += framebuffer ? 0 : 1),
    enable: name => (isScissored ||= name === context.SCISSOR_TEST),
    disable: name => (isScissored &&= name !== context.SCISSOR_TEST),
    endFrameEXP() {
      frames.push({ clearCount, isScissored });
      clearCount = 0;
    },
    ...overrides,
  });
  await act(() =>
    screen.UNSAFE_getByType(GLView).props.onContextCreate(context),
  );
  await advanceTime(200);
  return frames;
}

function renderCanvas({ state, platform } = {}) {
  const session = createLabSession({ viewports: VIEWPORTS, ...state });
  render(
    <PlatformContext
      value={createFakePlatform({
        Canvas: props => <Canvas {...props} testID="canvas" />,
        loadBinaryAsset: createModelLoader(),
        waitForGpu,
        ...platform,
      })}
    >
      <LabCanvas session={session} />
    </PlatformContext>,
  );
  return session;
}

const layOutCanvas = (width, height) =>
  fireEvent(screen.getByTestId('canvas'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });

async function startCanvas({ state, context } = {}) {
  const session = renderCanvas({ state });
  layOutCanvas(390, 700);
  return { session, frames: await createSurface(context) };
}

async function changeAppState(appState) {
  AppState.currentState = appState;
  await act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    ),
  );
}

// Once only: fiber's loop outlives a Canvas, and new timers would drop its pending frame.
jest.useFakeTimers();

beforeEach(() => {
  AppState.currentState = 'active';
  // fiber logs three's deprecation of Clock.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('each frame is presented once, with the scissor off', async () => {
  const { session, frames } = await startCanvas();
  expect(session.getState().status).toBe('ready');
  expect(frames.length).toBeGreaterThan(5);
  expect(frames).toEqual(
    frames.map(() => ({ clearCount: 1, isScissored: false })),
  );
});

test('nothing is drawn in the background, and drawing resumes on return', async () => {
  const { frames } = await startCanvas();
  await changeAppState('background');
  frames.length = 0;
  await advanceTime(200);
  expect(frames).toEqual([]);
  await changeAppState('active');
  await advanceTime(200);
  expect(frames.length).toBeGreaterThan(5);
});

test('drawing moves to the new context when Android replaces the surface', async () => {
  const { session, frames: oldFrames } = await startCanvas();
  const newFrames = await createSurface();
  oldFrames.length = 0;
  await advanceTime(200);
  expect(oldFrames).toEqual([]);
  expect(newFrames.length).toBeGreaterThan(5);
  expect(session.getState().status).toBe('ready');
});

test('a frozen image is drawn again after the device rotates', async () => {
  const { frames } = await startCanvas({ state: { frozenTimeSeconds: 1 } });
  frames.length = 0;
  await advanceTime(200);
  expect(frames).toEqual([]);
  layOutCanvas(700, 390);
  await advanceTime(200);
  expect(frames).not.toEqual([]);
});

describe('the status is error', () => {
  // React logs the error that the boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  test('when a shader does not link', async () => {
    const { session } = await startCanvas({
      context: { getProgramParameter: () => false },
    });
    expect(session.getState().status).toBe('error');
  });

  test('when a model cannot be read', async () => {
    const loadBinaryAsset = () =>
      Promise.reject(new Error('The file is missing'));
    const session = renderCanvas({ platform: { loadBinaryAsset } });
    await advanceTime(0);
    expect(session.getState().status).toBe('error');
  });
});
