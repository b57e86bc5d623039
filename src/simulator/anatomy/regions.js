// Names for the parts of each tissue. A row is [structureId, distance, zones].
// A point takes the id of the nearest row of a set, or of one of that row's
// `zones` whose expression is negative there.
import { MathUtils } from 'three';
import { Y, Z, add, max, min, multiply, negate, subtract } from './expressions';
import { SINOTUBULAR_LEVEL_MM } from './aorticRoot';
import {
  createDownstreamSide,
  createHalfSpace,
  createSphere,
  createUpstreamSide,
} from './shapes';

const DIAPHRAGMATIC_HIATUS_Y_MM = -40;
const LVOT_ZONE_RADIUS_MM = 16;
const WALL_AZIMUTHS_DEG = [
  ['anterior-wall', 25],
  ['interventricular-septum', 90],
  ['interventricular-septum', 148],
  ['inferior-wall', 205],
  ['posterior-wall', 268],
  ['lateral-wall', 325],
];

/** The part of the LV cavity inside this sphere is its outflow tract. */
const createLvotZone = ({ getValvePoint }) =>
  createSphere(getValvePoint('aortic', [0, 0, 0]), LVOT_ZONE_RADIUS_MM);

/** Chambers end at the annular planes, as they do in a volume measurement. */
export function createChamberDistances(layout) {
  const { mitral, aortic, tricuspid, pulmonary } = layout.valveFrames;
  return {
    lvChamber: max(
      'leftVentricle',
      min(createDownstreamSide(mitral), 'lvOutflow'),
      createUpstreamSide(aortic),
    ),
    // An apical tracing leaves out the outflow tract.
    lvTracedCavity: max(
      'lvInflowTract',
      createDownstreamSide(mitral),
      negate(createLvotZone(layout)),
    ),
    laChamber: max(
      min('leftAtrium', max('leftVentricle', negate('lvOutflow'))),
      createUpstreamSide(mitral),
    ),
    rvChamber: max(
      'rightVentricle',
      createUpstreamSide(pulmonary),
      min(
        createDownstreamSide(tricuspid),
        createHalfSpace([-14, 0, 0], [-1, 0, 0]),
      ),
    ),
    raChamber: max('rightAtrium', createUpstreamSide(tricuspid)),
  };
}

function createCavityRegions(layout) {
  const { valveFrames, getValvePoint } = layout;
  const { aortic, pulmonary } = valveFrames;
  const createZoneBeyondBody = (body, part) =>
    max(subtract(2, body), subtract(part, 3));
  return [
    ['left-ventricle', 'lvChamber', { lvot: createLvotZone(layout) }],
    [
      'right-ventricle',
      'rvChamber',
      {
        rvot: max(
          createSphere(getValvePoint('pulmonary', [0, 0, -6]), 40),
          createHalfSpace([7, 0, 0], [-1, 0, 0.6]),
        ),
      },
    ],
    [
      'left-atrium',
      'laChamber',
      {
        'left-atrial-appendage': createZoneBeyondBody(
          'leftAtrialBody',
          'leftAtrialAppendage',
        ),
        'pulmonary-vein': createZoneBeyondBody(
          'leftAtrialBody',
          'pulmonaryVeins',
        ),
      },
    ],
    [
      'right-atrium',
      'raChamber',
      {
        'superior-vena-cava': createZoneBeyondBody(
          'rightAtrialBody',
          'superiorVenaCava',
        ),
        'inferior-vena-cava': createZoneBeyondBody(
          'rightAtrialBody',
          'ivcInlet',
        ),
      },
    ],
    [
      'aortic-root',
      max('aorta', createDownstreamSide(aortic)),
      {
        'ascending-aorta': createDownstreamSide(
          aortic,
          SINOTUBULAR_LEVEL_MM + 4,
        ),
      },
    ],
    [
      'pulmonary-artery',
      max('pulmonaryTrunk', createDownstreamSide(pulmonary)),
    ],
    ['right-pulmonary-artery', 'rightPulmonaryArtery'],
    ['left-pulmonary-artery', 'leftPulmonaryArtery'],
    ['coronary-sinus', 'coronarySinus'],
  ];
}

function createLvWallRegions({ lvLengthMm }, { lvCenter }) {
  const segments = WALL_AZIMUTHS_DEG.map(([structureId, azimuthDeg]) => {
    const azimuthRad = MathUtils.degToRad(azimuthDeg);
    return [
      structureId,
      createHalfSpace(lvCenter, [
        -Math.cos(azimuthRad),
        -Math.sin(azimuthRad),
        0,
      ]),
    ];
  });
  return [...segments, ['lv-apex', multiply(100, subtract(lvLengthMm - 6, Z))]];
}

export const createHeartRegions = (parameters, layout) => ({
  cavityIndex: createCavityRegions(layout),
  lvWallIndex: createLvWallRegions(parameters, layout),
  thinWallIndex: [
    ['rv-free-wall', 'rvEnvelope'],
    ['atrial-wall', min('leftAtrium', 'rightAtrium')],
    [
      'interatrial-septum',
      multiply(10, subtract(add('laChamber', 'raChamber'), 7)),
    ],
  ],
  muscleIndex: [
    ['anterolateral-papillary-muscle', 'anterolateralPapillaryMuscle'],
    ['posteromedial-papillary-muscle', 'posteromedialPapillaryMuscle'],
    ['moderator-band', 'rvMuscleBands'],
  ],
});

export const BODY_REGIONS = {
  vesselIndex: [
    [
      'aortic-arch',
      'aorticArch',
      { 'ascending-aorta': createHalfSpace([0, 102, -96], [0, 0.6, -0.8]) },
    ],
    [
      'descending-aorta',
      'descendingAorta',
      { 'abdominal-aorta': subtract(Y, DIAPHRAGMATIC_HIATUS_Y_MM) },
    ],
    ...[
      ['brachiocephalic-artery', 'brachiocephalicArtery'],
      ['left-common-carotid-artery', 'leftCommonCarotidArtery'],
      ['left-subclavian-artery', 'leftSubclavianArtery'],
      ['coeliac-trunk', 'coeliacTrunk'],
      ['superior-mesenteric-artery', 'superiorMesentericArtery'],
    ].map(([structureId, name]) => [
      structureId,
      max(name, negate(min('aorticArch', 'descendingAorta'))),
    ]),
    ['inferior-vena-cava', 'inferiorVenaCava'],
    ['hepatic-vein', max('hepaticVeins', negate('inferiorVenaCava'))],
    ['portal-vein', 'portalVein'],
  ],
  boneIndex: [
    ['sternum', 'sternum'],
    ['rib', 'ribs', { 'costal-cartilage': 'cartilageZone' }],
    ['spine', 'spine'],
  ],
};
