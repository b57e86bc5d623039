// Heart frame, mm, at end-diastole, when the atria are at their smallest.
import { Z, add, mix, multiply, ramp } from './expressions';
import { translatePoint } from './frames';
import { SEPTAL_DIRECTION } from './heartLayout';
import {
  createEllipsoid,
  createHalfSpace,
  createReference,
  createSphere,
  createTube,
} from './shapes';

const FOSSA_OVALIS_CENTER = [-18, 11, -21];
const FOSSA_THICKNESS_MM = 1;
const SEPTAL_RIM_THICKNESS_MM = 4.5;

/** Left inferior, left superior, right superior and right inferior veins, from the atrium outwards. */
const PULMONARY_VEIN_NODES = [
  [
    [11, -11, -28, 5.5],
    [25, -21, -50, 4.5],
  ],
  [
    [13, 3, -31, 6],
    [38, -1, -44, 4.5],
  ],
  [
    [-8, 2, -32, 5.5],
    [-18, 6, -58, 4.4],
  ],
  [
    [-9, -9, -30, 5.5],
    [-30, -16, -54, 4.2],
  ],
];
const APPENDAGE_NODES = [
  [16, 5, -18, 8],
  [28, 10, -14, 5.5],
  [36, 15, -5, 3.2],
  [37, 20, 1, 1.8],
];

/** Body frame: where the venae cavae leave the heart table. */
export const IVC_JUNCTION = [-18, -6, -98, 9.5];
const SVC_NODES = [
  [-33, 70, -95, 9.5],
  [-28, 130, -98, 8.5],
];

// Dilation moves an atrium away from the valves, the aorta and the septum.
const getLeftAtrialOffset = ({ leftAtrialDilationMm }) =>
  [0.4, -0.6, -0.8].map(value => value * leftAtrialDilationMm);
const getRightAtrialOffset = ({ rightAtrialDilationMm }, { tricuspidOffset }) =>
  translatePoint(
    tricuspidOffset.map(value => 0.5 * value),
    [-0.6, 0.4, -0.8],
    rightAtrialDilationMm,
  );

export const getAtrialCenters = (parameters, layout) => ({
  left: translatePoint([2, -1.5, -20], getLeftAtrialOffset(parameters)),
  right: translatePoint(
    [-35, 24.5, -11.5],
    getRightAtrialOffset(parameters, layout),
  ),
  fossaOvalis: translatePoint(
    FOSSA_OVALIS_CENTER,
    [0, 0, -0.6],
    parameters.leftAtrialDilationMm,
  ),
});

/** Growth of an atrial wall with filling, plus its irregularity; 0 at the annulus. */
const createFillingOffset = (excursionMm, annulusLevelMm) =>
  multiply(
    add(
      multiply(excursionMm, 'atrialFilling'),
      -1.5,
      multiply(1.6, 'lobulation'),
    ),
    ramp(annulusLevelMm, annulusLevelMm - 15, Z),
  );

export function createLeftAtrium(parameters, layout) {
  const dilationMm = parameters.leftAtrialDilationMm;
  const centers = getAtrialCenters(parameters, layout);
  const offset = getLeftAtrialOffset(parameters);
  const vestibuleRadiusMm = layout.mitralRadiiMm[1] - 1.5;
  const veins = PULMONARY_VEIN_NODES.map(nodes =>
    createTube(...nodes.map(node => translatePoint(node, offset, 1.8))),
  );
  return {
    leftAtrialBody: {
      blend: 6,
      parts: [
        createEllipsoid(
          centers.left,
          [23, 17, 19].map(radius => radius + dilationMm),
          [0, -0.3, 1],
        ),
        createTube(
          [0, -3.5, -4, vestibuleRadiusMm],
          translatePoint([16.5, 12.5, -21, 15.5], offset),
        ),
      ],
      offset: createFillingOffset(2, 0),
    },
    leftAtrialAppendage: createTube(
      ...APPENDAGE_NODES.map(node =>
        translatePoint(node, [1, 0, -0.3], dilationMm + layout.lvRadiusMm - 24),
      ),
    ),
    pulmonaryVeins: { parts: veins },
    leftAtrium: {
      blend: 4,
      parts: ['leftAtrialBody', 'leftAtrialAppendage', 'pulmonaryVeins'],
      clip: [
        createHalfSpace(
          translatePoint(
            centers.fossaOvalis,
            SEPTAL_DIRECTION,
            0.4 * dilationMm,
          ),
          translatePoint(SEPTAL_DIRECTION, [0, 0, -0.06]),
        ),
      ],
      clipBlend: 6,
      subtract: [createReference('aorticWall', 1)],
      subtractBlend: 3,
    },
  };
}

export function createRightAtrium(parameters, layout) {
  const { getValvePoint, convertToHeart, tricuspidRadiiMm } = layout;
  const centers = getAtrialCenters(parameters, layout);
  const getAtrialPoint = point =>
    translatePoint(point, getRightAtrialOffset(parameters, layout));
  const vestibuleRadiusMm = tricuspidRadiiMm[1] - 3;
  const septalThickness = mix(
    FOSSA_THICKNESS_MM,
    SEPTAL_RIM_THICKNESS_MM,
    ramp(0, 9, createSphere(centers.fossaOvalis, 7)),
  );
  return {
    rightAtrialBody: {
      blend: 8,
      parts: [
        createEllipsoid(
          centers.right,
          [19, 20, 18.5].map(
            radius => radius + parameters.rightAtrialDilationMm,
          ),
          [0.1, 0, 1],
          SEPTAL_DIRECTION,
        ),
        createTube(
          getValvePoint('tricuspid', [0, 0, -3, vestibuleRadiusMm]),
          [-25, 21, -17, 15],
        ),
        createTube(
          getAtrialPoint([-29.5, 41.5, -13, 16]),
          getAtrialPoint([-25, 50, -11, 8.5]),
        ),
      ],
      offset: createFillingOffset(1.4, 7),
    },
    superiorVenaCava: createTube(
      [-27, 34, -26, 9.5],
      ...SVC_NODES.map(convertToHeart),
    ),
    ivcInlet: createTube([-42, 14, -12, 11], convertToHeart(IVC_JUNCTION)),
    rightAtrium: {
      blend: 5,
      parts: ['rightAtrialBody', 'superiorVenaCava', 'ivcInlet'],
      subtract: [
        createReference('leftAtrium', septalThickness),
        createReference('aorticWall', 0.6),
        'lvWall',
      ],
      subtractBlend: 2.5,
    },
  };
}
