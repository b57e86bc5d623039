import { getView } from '../views';

/** Half a turn reverses the sign of the tilt, so the offset negates it to stay in the view's plane. */
function createReversedStart(viewId) {
  const tiltDeg = -2 * getView(viewId).targetTiltDeg;
  return { viewId, poseOffset: { rotationDeg: 180, tiltDeg } };
}

/** Typical faults. Each is both the pose of a generated still and the start of the task that corrects it. */
export const FAULTS = {
  ribShadow: { viewId: 'apical-2-chamber', poseOffset: { y: 10 } },
  lung: { viewId: 'psax-papillary', poseOffset: { x: 35, y: 5 } },
  foreshortened: {
    viewId: 'apical-4-chamber',
    poseOffset: { x: -10, y: 35, tiltDeg: 15 },
  },
  obliquePlax: { viewId: 'plax', poseOffset: { rotationDeg: 25 } },
  obliquePsax: { viewId: 'psax-papillary', poseOffset: { rotationDeg: -40 } },
  reversedMarker: createReversedStart('apical-4-chamber'),
  reversedIvc: createReversedStart('subcostal-ivc'),
};
