import {
  createEllipsoid,
  createHalfSpace,
  createReference,
  createSphere,
  createTube,
} from '../../../src/simulator/anatomy/shapes';

const CHEST_WALL_THICKNESS_MM = 14;

/**
 * The patient's left half of the mannequin, in the body frame; sample it with
 * `isMirrored`. The `skin` distance is grown from the anatomy's `trunkCavity`,
 * so that the visible skin and the imaged chest wall agree. The arms end at
 * the shoulder, which leaves the apical window uncovered.
 */
export const MANNEQUIN_SHAPE = {
  mannequinTrunk: {
    blend: 26,
    parts: [
      createReference('trunkCavity', CHEST_WALL_THICKNESS_MM),
      createEllipsoid([52, 100, -132], [112, 88, 82]),
      createEllipsoid([24, -290, -120], [122, 150, 92]),
    ],
  },
  neckAndBackMuscles: {
    blend: 26,
    parts: [
      createReference('mannequinTrunk'),
      createTube([0, 160, -130, 53], [0, 225, -124, 49], [0, 290, -114, 50]),
      createTube(
        [20, 210, -146, 24],
        [75, 180, -143, 27],
        [152, 156, -132, 23],
      ),
      createTube([128, 84, -146, 33], [94, -60, -150, 28]),
    ],
  },
  pectoralMuscle: {
    blend: 26,
    parts: [
      createEllipsoid([76, 54, -36], [62, 50, 22], [0.3, 0.2, 1]),
      createEllipsoid([84, 104, -66], [78, 42, 24], [0.28, 0.55, 1]),
      createTube([112, 68, -60, 20], [166, 108, -100, 23]),
    ],
  },
  abdominalMuscles: {
    blend: 18,
    parts: [
      createEllipsoid([34, -74, -20], [38, 44, 16.5], [0.08, 0, 1]),
      createEllipsoid([33, -140, -22], [38, 48, 17.5], [0.12, -0.04, 1]),
      createEllipsoid([27, -235, -30], [44, 80, 24], [0.14, -0.1, 1]),
    ],
  },
  shoulder: {
    blend: 12,
    parts: [
      createEllipsoid([176, 118, -122], [42, 54, 49], [0, 0, 1], [-0.6, 1, 0]),
      createTube([180, 108, -124, 37], [236, 30, -128, 35]),
    ],
    clip: [createHalfSpace([206, 72, -124], [0.62, -0.78, 0.05])],
    clipBlend: 8,
  },
  musculature: {
    blend: 18,
    parts: [
      createReference('neckAndBackMuscles'),
      createReference('pectoralMuscle'),
      createReference('abdominalMuscles'),
      createReference('shoulder'),
      // Costal margin.
      createEllipsoid(
        [66, -52, -36],
        [30, 74, 23],
        [0.42, -0.05, 1],
        [-0.7, 1, 0.3],
      ),
    ],
  },
  surfaceLandmarks: {
    blend: 16,
    parts: [
      createReference('musculature'),
      // Clavicle.
      createTube(
        [22, 153, -67, 7],
        [62, 157, -72, 5.5],
        [112, 164, -96, 5],
        [156, 164, -118, 5],
      ),
      // Sternocleidomastoid muscle.
      createTube([14, 160, -74, 4], [29, 212, -90, 9], [42, 272, -120, 10]),
    ],
    // Suprasternal notch.
    subtract: [createSphere([0, 170, -62], 9)],
    subtractBlend: 14,
  },
  skin: {
    blend: 3,
    parts: [
      createReference('surfaceLandmarks'),
      // Nipple.
      createEllipsoid([104, 28, -20.5], [4, 4, 3], [0.5, 0, 1]),
    ],
    // Umbilicus.
    subtract: [createEllipsoid([0, -196, -3], [5, 7, 8])],
    subtractBlend: 7,
    clip: [createHalfSpace([0, 246, -120], [0, 1, 0.32])],
    clipBlend: 7,
  },
};
