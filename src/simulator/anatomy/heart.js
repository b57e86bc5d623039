// The heart's table. Heart frame, mm, at end-diastole; the motion is a deformation of this frame.
import { createAorticRoot } from './aorticRoot';
import { createLeftAtrium, createRightAtrium } from './atria';
import {
  Y,
  Z,
  add,
  createNoise,
  min,
  mix,
  multiply,
  ramp,
} from './expressions';
import { translatePoint } from './frames';
import { createLeftVentricle } from './leftVentricle';
import { createPulmonaryArtery } from './pulmonaryArtery';
import { createRightVentricle } from './rightVentricle';
import { createReference, createTube } from './shapes';

const ATRIAL_WALL_THICKNESS_MM = 1.8;
const RV_WALL_THICKENING_MM = 2;

function createCoronarySinus({ annulusScale, tricuspidOffset }) {
  const getGroovePoint = ([x, y, z, radius]) => [
    x * annulusScale,
    y * annulusScale,
    z,
    radius,
  ];
  return createTube(
    ...[
      [22, -17, -5, 1.5],
      [3, -24.5, -6, 2.6],
      [-17, -18.5, -6, 3.4],
    ].map(getGroovePoint),
    translatePoint([-35, 2, -5, 4.5], tricuspidOffset),
  );
}

/** Fluid collects behind the ventricles, and tapers to nothing at the atrioventricular groove. */
const createEffusionThickness = ({ effusionThicknessMm }) =>
  effusionThicknessMm &&
  multiply(
    effusionThicknessMm,
    mix(1, 1.25, 'contraction'),
    ramp(-16, 12, Z),
    mix(1, 0.55, ramp(0, 50, Y)),
  );

export function createHeart(parameters, layout) {
  return {
    trabeculation: createNoise([3.3, 3.3, 7.5]),
    lobulation: createNoise([14, 14, 14], 1),
    ...createLeftVentricle(parameters, layout),
    ...createAorticRoot(parameters, layout),
    ...createLeftAtrium(parameters, layout),
    ...createPulmonaryArtery(parameters, layout),
    ...createRightVentricle(parameters, layout),
    ...createRightAtrium(parameters, layout),
    coronarySinus: createCoronarySinus(layout),
    blood: min(
      'leftVentricle',
      'rightVentricle',
      'leftAtrium',
      'rightAtrium',
      'aorta',
      'pulmonaryArtery',
      'coronarySinus',
    ),
    myocardium: {
      blend: 2,
      parts: [
        'lvWall',
        createReference(
          'rvEnvelope',
          add(
            parameters.rvWallThicknessMm,
            multiply(RV_WALL_THICKENING_MM, 'contraction'),
          ),
        ),
        createReference('leftAtrium', ATRIAL_WALL_THICKNESS_MM),
        createReference('rightAtrium', ATRIAL_WALL_THICKNESS_MM),
      ],
    },
    epicardium: {
      blend: 9,
      parts: [
        createReference('myocardium', 1.2),
        'aorticWall',
        createReference('pulmonaryArtery', 1.5),
        createReference('coronarySinus', 1),
      ],
    },
    pericardium: createReference(
      'epicardium',
      createEffusionThickness(parameters),
    ),
  };
}
