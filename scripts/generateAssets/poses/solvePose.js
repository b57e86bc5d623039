// Fits a pose to a plane definition (see viewPlanes.js) by least squares.
import { Vector3 } from 'three';
import { convertBodyToImage } from '../../../src/simulator/imaging/sectorGeometry';
import {
  createPose,
  getRotationDifferenceDeg,
  offsetPose,
} from '../../../src/simulator/probe/pose';
import {
  createProbeFrame,
  updateProbeFrame,
} from '../../../src/simulator/probe/probeFrame';

// Each residual is multiplied by its weight; 1 mm out of the plane has weight 1.
const CENTER_ELEVATION_WEIGHT = 2;
const CENTER_LATERAL_WEIGHT = 0.08;
const WINDOW_WEIGHT = 0.7;
const CROSS_AXIS_WEIGHT = 40;
const ROTATION_WEIGHT = 0.2;
const EXCESS_TILT_WEIGHT = 2;

// Leaves the learner room to overshoot before the control's limit.
const MAX_TARGET_TILT_DEG = 35;

const SEARCH_STEPS = [8, 4, 2, 1, 0.5, 0.25, 0.1];
const POSITION_KEYS = ['x', 'y'];
const ANGLE_KEYS = ['rotationDeg', 'tiltDeg'];
const SKIN_SEARCH_ITERATION_COUNT = 30;

const frame = createProbeFrame();

/** Where the line from `center` through `window` crosses the skin. */
function findSkinPoint({ window, center }) {
  const point = new Vector3().copy(window);
  const outward = point.clone().sub(center).normalize();
  for (
    let iteration = 0;
    iteration < SKIN_SEARCH_ITERATION_COUNT;
    iteration++
  ) {
    const { position } = createPose(point);
    point.addScaledVector(outward, 0.3 * (position.z - point.z));
  }
  return point;
}

function getCost(pose, plane, skinPoint) {
  updateProbeFrame(frame, pose);
  const center = convertBodyToImage(frame, plane.center);
  return Math.hypot(
    CENTER_ELEVATION_WEIGHT * center.elevationMm,
    CENTER_LATERAL_WEIGHT * center.x,
    WINDOW_WEIGHT * skinPoint.distanceTo(pose.position),
    ROTATION_WEIGHT *
      getRotationDifferenceDeg(pose.rotationDeg, plane.rotationDeg),
    EXCESS_TILT_WEIGHT *
      Math.max(Math.abs(pose.tiltDeg) - MAX_TARGET_TILT_DEG, 0),
    plane.crossAxis ? CROSS_AXIS_WEIGHT * frame.marker.dot(plane.crossAxis) : 0,
    ...(plane.inPlane ?? []).map(
      point => convertBodyToImage(frame, point).elevationMm,
    ),
  );
}

/** Coordinate descent over `keys` of the pose, with each of `steps` in turn. */
function minimiseCost(startPose, getPoseCost, keys, steps) {
  let best = { pose: startPose, cost: getPoseCost(startPose) };
  for (const step of steps) {
    const offsets = keys.flatMap(key => [{ [key]: step }, { [key]: -step }]);
    let previous;
    while (best !== previous) {
      previous = best;
      for (const offset of offsets) {
        const pose = offsetPose(best.pose, offset);
        const cost = getPoseCost(pose);
        best = cost < best.cost ? { pose, cost } : best;
      }
    }
  }
  return best.pose;
}

/** The best pose whose angles are whole degrees, which the step buttons can reach. */
export function solvePose(plane) {
  const skinPoint = findSkinPoint(plane);
  const getPoseCost = pose => getCost(pose, plane, skinPoint);
  const startPose = createPose({
    ...skinPoint,
    rotationDeg: plane.rotationDeg,
  });
  const aimedPose = minimiseCost(
    startPose,
    getPoseCost,
    ANGLE_KEYS,
    SEARCH_STEPS,
  );
  const exactPose = minimiseCost(
    aimedPose,
    getPoseCost,
    [...POSITION_KEYS, ...ANGLE_KEYS],
    SEARCH_STEPS,
  );
  const roundedPose = createPose({
    ...exactPose.position,
    rotationDeg: Math.round(exactPose.rotationDeg),
    tiltDeg: Math.round(exactPose.tiltDeg),
  });
  return minimiseCost(roundedPose, getPoseCost, POSITION_KEYS, SEARCH_STEPS);
}
