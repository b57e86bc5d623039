import {
  findMinimum,
  getDistance,
  getExtent,
} from '../../../../../simulator/measurement/polyline';
import { clampToRectangle, isInsideRectangle } from './projection';

export const GRIP_RADIUS = 13;
/** Far enough from its point that a fingertip on the grip leaves the point in view. */
const GRIP_DISTANCE = 40;
const GRIP_REACH = 26;
export const POINT_REACH = 18;

/** Away from the calliper's middle, or else turned by quarters until the grip is on the picture. */
function placeGrip(point, middle, rectangle) {
  const outwardRad = Math.atan2(point.y - middle.y, point.x - middle.x);
  const candidates = [0, 1, -1, 2].map(quarterCount => {
    const angleRad = outwardRad + (quarterCount * Math.PI) / 2;
    return {
      x: point.x + GRIP_DISTANCE * Math.cos(angleRad),
      y: point.y + GRIP_DISTANCE * Math.sin(angleRad),
    };
  });
  return findMinimum(candidates, grip =>
    getDistance(grip, clampToRectangle(rectangle, grip, GRIP_RADIUS)),
  );
}

/**
 * `[{ index, point, grip }]` in viewport points, for the points of `calliper` that are on the picture.
 * A trace has a grip on its active point only; its other grips are null.
 */
export function listHandles(
  calliper,
  activePointIndex,
  { project, rectangle },
) {
  const points = calliper.points.map(project);
  const middle = {
    x: getExtent(points, 'x').middle,
    y: getExtent(points, 'y').middle,
  };
  return points
    .map((point, index) => ({
      index,
      point,
      grip:
        points.length <= 2 || index === activePointIndex
          ? placeGrip(point, middle, rectangle)
          : null,
    }))
    .filter(({ point }) => isInsideRectangle(rectangle, point, -GRIP_RADIUS));
}

/** The handle that a finger at `touch` takes, or undefined. */
export function findHandle(handles, touch) {
  const getReachFraction = ({ point, grip }) =>
    Math.min(
      getDistance(point, touch) / POINT_REACH,
      grip ? getDistance(grip, touch) / GRIP_REACH : Infinity,
    );
  return findMinimum(
    handles.filter(handle => getReachFraction(handle) <= 1),
    getReachFraction,
  );
}
