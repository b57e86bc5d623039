import {
  getBoundsCenter,
  getDistance,
} from '../../../../../simulator/measurement/polyline';
import { findMinimum } from '../../../../../utils/arrays';
import { clampToRectangle, isInsideRectangle } from './projection';

export const GRIP_RADIUS = 13;
/** Far enough from its point that a fingertip on the grip leaves the point in view. */
const GRIP_DISTANCE = 40;
const GRIP_HIT_RADIUS = 26;
export const POINT_HIT_RADIUS = 18;

/** Away from the calliper's middle, or else turned by quarters until the grip is on the image. */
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
 * `[{ index, point, grip }]` in viewport points, for the points of `calliper` that are on the image.
 * A trace has a grip on its active point only; its other grips are null.
 */
export function listHandles(
  calliper,
  activePointIndex,
  { project, rectangle },
) {
  const points = calliper.points.map(project);
  const middle = getBoundsCenter(points);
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
  const getHitRadiusFraction = ({ point, grip }) =>
    Math.min(
      getDistance(point, touch) / POINT_HIT_RADIUS,
      grip ? getDistance(grip, touch) / GRIP_HIT_RADIUS : Infinity,
    );
  return findMinimum(
    handles.filter(handle => getHitRadiusFraction(handle) <= 1),
    getHitRadiusFraction,
  );
}
