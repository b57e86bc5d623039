import { getViewTarget } from '../../src/content/views';
import { slidePose } from '../../src/simulator/probe/pose';

/** Relative to the project's root, which is the working directory of every npm script. */
export const MODEL_FILES = {
  mannequin: 'assets/models/mannequin.glb',
  heart: 'assets/models/heart.glb',
};

/** The canvas and the viewports of the lab on a 390 by 844 phone, in points. */
export const PHONE_CANVAS = { width: 390, height: 780 };
export const PHONE_VIEWPORTS = {
  sector: { x: 0, y: 44, width: 390, height: 290 },
  mannequin: { x: 8, y: 432, width: 374, height: 262 },
};

/** Poses of a drag around the PLAX target. */
export function createDragPoses(poseCount) {
  const { pose } = getViewTarget('plax');
  return Array.from({ length: poseCount }, (_, index) =>
    slidePose(pose, 4 * Math.sin(index / 5), 4 * Math.cos(index / 5)),
  );
}
