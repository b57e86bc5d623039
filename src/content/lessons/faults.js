import { getView } from '../views';

/** Half a turn reverses the sign of the tilt, so the offset negates it to stay in the view's plane. */
function createReversedStart(viewId) {
  const tiltDeg = -2 * getView(viewId).targetTiltDeg;
  return { viewId, poseOffset: { rotationDeg: 180, tiltDeg } };
}

/** Typical faults. Each is both the pose of a generated still and the start of the task that corrects it. */
export const FAULTS = {
  ribShadow: { viewId: 'apical-2-chamber', poseOffset: { y: 18 } },
  lung: { viewId: 'plax', poseOffset: { x: 70, y: 30 } },
  foreshortened: {
    viewId: 'apical-4-chamber',
    poseOffset: { x: -20, y: 38, tiltDeg: 8 },
  },
  obliquePlax: { viewId: 'plax', poseOffset: { rotationDeg: 32 } },
  obliquePsax: {
    viewId: 'psax-papillary',
    poseOffset: { rotationDeg: -45, tiltDeg: -8 },
  },
  reversedMarker: createReversedStart('apical-4-chamber'),
  reversedIvc: createReversedStart('subcostal-ivc'),
};
