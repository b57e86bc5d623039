// Converts between the mannequin viewport (points, y down) and the body frame,
// for gestures. `state` is the lab's state; the camera is taken to be at rest.
import { MathUtils, Vector3 } from 'three';
import { getSkinNormal } from '../probe/skinSurface';
import { applyFraming, createCamera, getFraming } from './cameraFraming';

const { clamp } = MathUtils;

const ORBIT_DEG_PER_POINT = 0.45;
const MAX_AZIMUTH_DEG = 100;
const MAX_ELEVATION_DEG = 75;
/** Limits the gain of a drag on skin that is seen edge-on. */
const MINIMUM_FACING_COSINE = 0.45;

const camera = createCamera();

const getCamera = state =>
  applyFraming(camera, getFraming(state), state.viewports.mannequin);

export function projectToViewport(state, position) {
  const { width, height } = state.viewports.mannequin;
  const { x, y } = new Vector3().copy(position).project(getCamera(state));
  return { x: ((1 + x) * width) / 2, y: ((1 - y) * height) / 2 };
}

/** Returns the movement along the skin, in mm, that moves the probe by `drag` points on screen. */
export function convertDragToSkinOffset(state, drag) {
  const { width, height } = state.viewports.mannequin;
  const { position } = state.pose;
  const screenOffset = new Vector3()
    .copy(position)
    .project(getCamera(state))
    .add({ x: (2 * drag.x) / width, y: (-2 * drag.y) / height, z: 0 })
    .unproject(camera)
    .sub(position);

  // Moving along the line of sight changes nothing on screen.
  const toCamera = camera.position.clone().sub(position).normalize();
  const normal = getSkinNormal(position.x, position.y, new Vector3());
  const facingCosine = normal.dot(toCamera);
  const sightOffsetMm =
    (-normal.dot(screenOffset) * facingCosine) /
    Math.max(facingCosine ** 2, MINIMUM_FACING_COSINE ** 2);
  const { x, y, z } = screenOffset
    .addScaledVector(toCamera, sightOffsetMm)
    .projectOnPlane(normal);
  return { x, y, z };
}

/** Returns the `cameraOrbit` after a drag of `drag` points, which turns the body with the finger. */
export function orbitCamera(state, drag) {
  const { azimuthDeg, elevationDeg } = getFraming(state);
  return {
    azimuthDeg: clamp(
      azimuthDeg - drag.x * ORBIT_DEG_PER_POINT,
      -MAX_AZIMUTH_DEG,
      MAX_AZIMUTH_DEG,
    ),
    elevationDeg: clamp(
      elevationDeg + drag.y * ORBIT_DEG_PER_POINT,
      -MAX_ELEVATION_DEG,
      MAX_ELEVATION_DEG,
    ),
  };
}
