import { createProbeGesture } from '../../../src/screens/ProbeLab/probe/createProbeGesture';
import { createLabSession } from '../../../src/screens/ProbeLab/session/createLabSession';
import { START_POSE } from '../../../src/simulator/probe/pose';
import { projectToViewport } from '../../../src/simulator/scene/camera';

const PHONE_VIEWPORT = { x: 0, y: 0, width: 390, height: 260 };
const COMPACT_VIEWPORT = { x: 0, y: 0, width: 112, height: 88 };
const SLOW_POINTS_PER_SECOND = 20;
const FAST_POINTS_PER_SECOND = 900;

function startGesture({ viewport = PHONE_VIEWPORT, ...state } = {}) {
  const session = createLabSession({
    viewports: { mannequin: viewport },
    ...state,
  });
  const gesture = createProbeGesture(session);
  return {
    session,
    getPose: () => session.getState().pose,
    twist: gesture.handleTwist,
    drag: (
      x,
      y,
      { pointerCount = 1, speedPointsPerSecond = SLOW_POINTS_PER_SECOND } = {},
    ) =>
      gesture.handleDrag({
        delta: { x, y },
        pointerCount,
        speedPointsPerSecond,
      }),
  };
}

test('a fast drag keeps the probe beside the finger', () => {
  const { session, drag, getPose } = startGesture();
  drag(-10, 10, { speedPointsPerSecond: FAST_POINTS_PER_SECOND });
  const start = projectToViewport(session.getState(), START_POSE.position);
  const end = projectToViewport(session.getState(), getPose().position);
  expect(Math.hypot(end.x - start.x + 10, end.y - start.y - 10)).toBeLessThan(
    1,
  );
});

test.each([
  ['full-size', PHONE_VIEWPORT],
  ['compact', COMPACT_VIEWPORT],
])(
  'a slow drag of 10 points slides 3 mm on the %s mannequin',
  (_, viewport) => {
    const { drag, getPose } = startGesture({ viewport });
    drag(10, 0);
    expect(getPose().position.x - START_POSE.position.x).toBeCloseTo(3, 0);
  },
);

test('a twist rotates the probe without tilting or sliding it', () => {
  const { drag, twist, getPose } = startGesture();
  twist(-6);
  twist(-40);
  drag(30, 0, { pointerCount: 2 });
  drag(30, 0, { pointerCount: 2 });
  expect(getPose()).toEqual({ ...START_POSE, rotationDeg: 320 });
});

test('a two-finger drag moves the tail with the fingers, without rotating the probe', () => {
  const { drag, twist, getPose } = startGesture();
  // With the marker at 12 o'clock, a tail moved to screen left aims the beam at 3 o'clock: a positive tilt.
  drag(-15, 0, { pointerCount: 2 });
  drag(-40, 0, { pointerCount: 2 });
  twist(20);
  twist(20);
  expect(getPose().tiltDeg).toBeCloseTo(10, 0);
  expect(getPose().rotationDeg).toBe(0);
});

test('the finger that remains after a twist does not slide the probe', () => {
  const { drag, twist, getPose } = startGesture();
  twist(10);
  drag(20, 20);
  expect(getPose().position).toEqual(START_POSE.position);
});

test('while orbiting, a drag turns the camera and leaves the probe', () => {
  const { session, drag, getPose } = startGesture({
    isSeeInside: true,
    isOrbiting: true,
  });
  drag(40, 0);
  expect(session.getState().cameraOrbit).not.toBeNull();
  expect(getPose()).toBe(START_POSE);
});

test('a drag before the mannequin has been measured leaves the pose alone', () => {
  const { drag, getPose } = startGesture({ viewport: null });
  drag(10, 0);
  expect(getPose()).toEqual(START_POSE);
});
