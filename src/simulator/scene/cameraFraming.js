// A framing is { azimuthDeg, elevationDeg, x, y, z, halfWidthMm, halfHeightMm }:
// the camera looks at the body point (x, y, z), head up, and shows at least
// that half width and half height around it. Azimuth 0 is from the front and
// 90 from the patient's left; a positive elevation is from the head.
import { MathUtils, PerspectiveCamera, Vector3 } from 'three';
import { getViewTarget } from '../../content/views';
import { memoize } from '../../utils/memoize';
import { getProbeFrame } from '../probe/probeFrame';

const { degToRad, radToDeg } = MathUtils;

const CAMERA_DISTANCE_MM = 900;
/** Half the depth range. Android has only 16 depth bits. */
const SCENE_RADIUS_MM = 420;

/** Contains every acoustic window, from the suprasternal notch to the epigastrium. */
const CHEST_FRAMING = {
  x: 14,
  y: 27,
  z: -36,
  halfWidthMm: 230,
  halfHeightMm: 162,
};
/** Each direction is some 30° off the probe's axis in that window, so that the handle shows. */
const FRAMINGS_BY_WINDOW = {
  parasternal: { azimuthDeg: 5, elevationDeg: -6 },
  apical: { azimuthDeg: 24, elevationDeg: -2 },
  // The handle lies over the abdomen, below the usual framing.
  subcostal: { azimuthDeg: 18, elevationDeg: 0, y: 2, halfHeightMm: 186 },
  // The handle lies over the neck, above the usual framing.
  suprasternal: { azimuthDeg: 14, elevationDeg: 20, y: 62, halfHeightMm: 192 },
};

/** A shorter viewport, in points, is framed on the selected window instead of the whole chest. */
const MIN_CHEST_VIEWPORT_HEIGHT = 230;
/** Each also contains the start pose, so that the camera is still on the way from there to the window. */
const CLOSE_FRAMINGS_BY_WINDOW = {
  parasternal: { x: 14, y: 68, halfWidthMm: 150, halfHeightMm: 122 },
  apical: { x: 50, y: 34, halfWidthMm: 150, halfHeightMm: 128 },
  subcostal: { x: 14, y: -36, halfWidthMm: 150, halfHeightMm: 136 },
  suprasternal: { x: 14, y: 122, halfWidthMm: 150, halfHeightMm: 132 },
};

/** Of the two sides of a scan plane, See inside shows the one that faces this direction. */
const PREFERRED_SIDE = new Vector3(0.35, 0.3, 1);
/** Turns the camera from the plane's normal towards the front, where the chest is recognisable and the skin is not edge-on. */
const FRONTAL_BIAS = new Vector3(0, 0, 0.8);
const FOCUS_DEPTH_FRACTION = 0.42;
const MINIMUM_INSIDE_RADIUS_MM = 108;
/** Leaves space for the probe beside the heart. */
const INSIDE_ASPECT_RATIO = 1.35;
const PROBE_MARGIN_MM = 20;
/** The framing widens in steps, so that the camera is still during most of a drag. */
const RADIUS_STEP_MM = 35;

function createPlaneFraming({ pose, depthMm }) {
  const { origin, beam, elevation } = getProbeFrame(pose);
  const direction = elevation
    .multiplyScalar(elevation.dot(PREFERRED_SIDE) < 0 ? -1 : 1)
    .add(FRONTAL_BIAS)
    .normalize();
  const focus = origin.addScaledVector(beam, FOCUS_DEPTH_FRACTION * depthMm);
  return {
    azimuthDeg: radToDeg(Math.atan2(direction.x, direction.z)),
    elevationDeg: radToDeg(Math.asin(direction.y)),
    x: focus.x,
    y: focus.y,
    z: focus.z,
  };
}

const getPlaneFraming = memoize(createPlaneFraming);

function getInsideRadiusMm(focus, { x, y, z }) {
  const probeDistanceMm = Math.hypot(x - focus.x, y - focus.y, z - focus.z);
  const excessMm = probeDistanceMm + PROBE_MARGIN_MM - MINIMUM_INSIDE_RADIUS_MM;
  const stepCount = Math.max(Math.ceil(excessMm / RADIUS_STEP_MM), 0);
  return MINIMUM_INSIDE_RADIUS_MM + stepCount * RADIUS_STEP_MM;
}

const isProbeInside = ({ x, y, halfWidthMm, halfHeightMm }, position) =>
  Math.abs(position.x - x) < halfWidthMm - PROBE_MARGIN_MM &&
  Math.abs(position.y - y) < halfHeightMm - PROBE_MARGIN_MM;

/** Null if the viewport has space for the whole chest, or if the close framing would lose the probe. */
function findCloseFraming({ viewports, pose }, windowId) {
  const closeFraming = CLOSE_FRAMINGS_BY_WINDOW[windowId];
  return viewports.mannequin.height < MIN_CHEST_VIEWPORT_HEIGHT &&
    isProbeInside(closeFraming, pose.position)
    ? closeFraming
    : null;
}

/** Writes into `framing` where the camera comes to rest for a lab state. */
export function getFraming(state, framing = {}) {
  const target = getViewTarget(state.viewId, state.caseId);
  if (!state.isSeeInside) {
    return Object.assign(
      framing,
      CHEST_FRAMING,
      FRAMINGS_BY_WINDOW[target.windowId],
      findCloseFraming(state, target.windowId),
    );
  }
  Object.assign(framing, getPlaneFraming(target), state.cameraOrbit);
  framing.halfHeightMm = getInsideRadiusMm(framing, state.pose.position);
  framing.halfWidthMm = INSIDE_ASPECT_RATIO * framing.halfHeightMm;
  return framing;
}

export const createCamera = () =>
  new PerspectiveCamera(
    undefined,
    undefined,
    CAMERA_DISTANCE_MM - SCENE_RADIUS_MM,
    CAMERA_DISTANCE_MM + SCENE_RADIUS_MM,
  );

export function applyFraming(camera, framing, { width, height }) {
  camera.aspect = width / height;
  const halfHeightMm = Math.max(
    framing.halfHeightMm,
    framing.halfWidthMm / camera.aspect,
  );
  camera.fov = 2 * radToDeg(Math.atan(halfHeightMm / CAMERA_DISTANCE_MM));
  camera.position
    .setFromSphericalCoords(
      CAMERA_DISTANCE_MM,
      degToRad(90 - framing.elevationDeg),
      degToRad(framing.azimuthDeg),
    )
    .add(framing);
  camera.lookAt(framing.x, framing.y, framing.z);
  camera.updateProjectionMatrix();
  camera.updateMatrixWorld();
  return camera;
}
