import { MathUtils } from 'three';
import { getViewTarget, VIEWS } from '../../../src/content/views';
import { createInitialLabState } from '../../../src/screens/ProbeLab/session/labState';
import { slidePose, START_POSE } from '../../../src/simulator/probe/pose';
import { getProbeFrame } from '../../../src/simulator/probe/probeFrame';
import {
  convertDragToSkinOffset,
  orbitCamera,
  projectToViewport,
} from '../../../src/simulator/scene/camera';
import {
  applyFraming,
  createCamera,
  getFraming,
} from '../../../src/simulator/scene/cameraFraming';
import { createCameraRig } from '../../../src/simulator/scene/createCameraRig';

const SMALL_PHONE = { x: 0, y: 0, width: 360, height: 170 };
const TABLET = { x: 0, y: 0, width: 510, height: 900 };
const VIEW_IDS = VIEWS.map(({ id }) => id);

const createState = (viewId, overrides, viewport = SMALL_PHONE) => ({
  ...createInitialLabState(),
  viewId,
  pose: getViewTarget(viewId).pose,
  viewports: { mannequin: viewport },
  ...overrides,
});

function getEdgeDistance(state, position) {
  const { width, height } = state.viewports.mannequin;
  const { x, y } = projectToViewport(state, position);
  return Math.min(x, y, width - x, height - y);
}

test.each([SMALL_PHONE, TABLET])(
  'the probe is visible at every window whichever view is selected, at $width by $height',
  viewport => {
    const edgeDistances = VIEW_IDS.flatMap(viewId =>
      VIEW_IDS.map(otherViewId => {
        const { pose } = getViewTarget(otherViewId);
        const state = createState(viewId, { pose }, viewport);
        return getEdgeDistance(state, pose.position);
      }),
    );
    expect(Math.min(...edgeDistances)).toBeGreaterThan(8);
  },
);

test.each(VIEW_IDS)(
  'a short viewport keeps one closer framing from the start pose to %s',
  viewId => {
    const framing = getFraming(createState(viewId));
    expect(framing.halfHeightMm).toBeLessThan(
      getFraming(createState(viewId, {}, TABLET)).halfHeightMm,
    );
    expect(getFraming(createState(viewId, { pose: START_POSE }))).toEqual(
      framing,
    );
  },
);

test("the patient's head is up and their left is on the right of the screen", () => {
  const offset = convertDragToSkinOffset(createState('plax'), {
    x: 10,
    y: -10,
  });
  expect(offset.x).toBeGreaterThan(0);
  expect(offset.y).toBeGreaterThan(0);
});

test.each(VIEW_IDS)('the probe follows a drag at the %s window', viewId => {
  const state = createState(viewId);
  const offset = convertDragToSkinOffset(state, { x: 1, y: 1 });
  const start = projectToViewport(state, state.pose.position);
  const end = projectToViewport(
    state,
    slidePose(state.pose, offset.x, offset.y).position,
  );
  expect(Math.hypot(end.x - start.x - 1, end.y - start.y - 1)).toBeLessThan(
    0.5,
  );
});

describe('See inside', () => {
  test.each(VIEW_IDS)('faces the plane of %s within 50 degrees', viewId => {
    const state = createState(viewId, { isSeeInside: true });
    const camera = applyFraming(createCamera(), getFraming(state), SMALL_PHONE);
    const { origin, elevation } = getProbeFrame(state.pose);
    const cosine = camera.position.sub(origin).normalize().dot(elevation);
    expect(Math.abs(cosine)).toBeGreaterThan(Math.cos(MathUtils.degToRad(50)));
  });

  test('keeps the probe in view when it is far from the selected window', () => {
    const { pose } = getViewTarget('suprasternal');
    const state = createState('abdominal-aorta', { isSeeInside: true, pose });
    expect(getEdgeDistance(state, pose.position)).toBeGreaterThan(0);
  });

  test('turns the near side of the body with the finger', () => {
    const cameraOrbit = { azimuthDeg: 0, elevationDeg: 0 };
    const state = createState('plax', { isSeeInside: true, cameraOrbit });
    const orbited = {
      ...state,
      cameraOrbit: orbitCamera(state, { x: 20, y: 20 }),
    };
    const start = projectToViewport(state, state.pose.position);
    const end = projectToViewport(orbited, state.pose.position);
    expect([end.x > start.x, end.y > start.y]).toEqual([true, true]);
  });

  test('never orbits over the head', () => {
    const state = createState('plax', { isSeeInside: true });
    expect(orbitCamera(state, { x: 0, y: 5000 }).elevationDeg).toBeLessThan(90);
  });

  test('moves the probe by a bounded distance when the skin is seen edge-on', () => {
    const cameraOrbit = { azimuthDeg: 90, elevationDeg: 0 };
    const state = createState('plax', { isSeeInside: true, cameraOrbit });
    const { x, y, z } = convertDragToSkinOffset(state, { x: 1, y: 0 });
    expect(Math.hypot(x, y, z)).toBeLessThan(5);
  });
});

describe('after a change of window, the camera', () => {
  function countMovingFrames(overrides) {
    const { updateCamera } = createCameraRig();
    updateCamera(createState('plax'), 0);
    const state = createState('apical-4-chamber', overrides);
    const movements = Array.from({ length: 120 }, () =>
      updateCamera(state, 1 / 60),
    );
    return movements.filter(Boolean).length;
  }

  test('eases to rest within a second', () => {
    expect(countMovingFrames()).toBeGreaterThan(10);
    expect(countMovingFrames()).toBeLessThan(60);
  });

  test('jumps under reduced motion', () => {
    expect(countMovingFrames({ isReducedMotion: true })).toBe(1);
  });
});
