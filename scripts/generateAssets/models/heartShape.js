import {
  add,
  max,
  min,
  negate,
  subtract,
  Y,
} from '../../../src/simulator/anatomy/expressions';
import { createReference } from '../../../src/simulator/anatomy/shapes';

const VESSEL_WALL_MM = 2;
/** Keeps a cavity inside the surface where the anatomy's wall is thinner than a triangle's error. */
const CAVITY_INSET_MM = 0.4;

/** Negative between the levels at which the neck and abdominal vessels are cut off. */
const keptLevels = max(subtract(Y, 166), subtract(-205, Y));

const createCavity = (blood, muscles) => ({
  parts: [add(blood, CAVITY_INSET_MM)],
  clip: [add(keptLevels, VESSEL_WALL_MM), negate(muscles)],
  clipBlend: 1.5,
});

/** The distances that the 3D heart is meshed from, derived from the anatomy's. */
export const HEART_SHAPE = {
  aortaLumen: min('aorta', 'arteries'),
  leftBlood: min('leftVentricle', 'leftAtrium', 'aortaLumen'),
  rightBlood: min(
    'rightVentricle',
    'rightAtrium',
    'pulmonaryArtery',
    'inferiorVenaCava',
  ),
  heartSurface: {
    blend: 2.5,
    parts: [
      createReference('myocardium', 0.6),
      createReference('leftBlood', VESSEL_WALL_MM),
      createReference('rightBlood', VESSEL_WALL_MM),
    ],
    clip: [keptLevels],
    clipBlend: 1.5,
  },
  leftCavities: createCavity('leftBlood', 'papillaryMuscles'),
  rightCavities: createCavity('rightBlood', 'rvMuscleBands'),
};

/**
 * The parts of the surface, each with a GLSL distance that is about 0 on it
 * and an sRGB colour: reds for oxygenated blood and blues for deoxygenated.
 */
export const SURFACE_PARTS = {
  leftVentricle: { expression: 'lvWall', color: [0.8, 0.23, 0.22] },
  rightVentricle: { expression: 'rvEnvelope - 3.2', color: [0.44, 0.44, 0.76] },
  leftAtrium: { expression: 'leftAtrium - 1.8', color: [0.88, 0.45, 0.47] },
  rightAtrium: {
    expression: 'min(rightAtrium, inferiorVenaCava) - 1.8',
    color: [0.36, 0.52, 0.84],
  },
  aorta: { expression: 'aortaLumen - 1.8', color: [0.95, 0.36, 0.3] },
  pulmonaryArtery: {
    expression: 'pulmonaryArtery - 1.8',
    color: [0.4, 0.6, 0.92],
  },
};

export const CAVITY_COLORS = {
  leftCavities: [0.72, 0.13, 0.16],
  rightCavities: [0.17, 0.32, 0.74],
};
