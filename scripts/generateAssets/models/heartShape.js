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
const keptLevels = max(subtract(Y, 166), subtract(-224, Y));

const createCavity = (blood, intrusions) => ({
  parts: [add(blood, CAVITY_INSET_MM)],
  clip: [add(keptLevels, VESSEL_WALL_MM), negate(intrusions)],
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
  // An aneurysm indents the inferior vena cava.
  rightCavities: createCavity(
    'rightBlood',
    min('rvMuscleBands', subtract('arteries', VESSEL_WALL_MM)),
  ),
};
