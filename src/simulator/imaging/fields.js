// Smooth quantities that each frame evaluates on a coarse grid and interpolates per sample.
// Four fields fill one RGBA8 texture. A field is its name in the anatomy's tables,
// or has an `expression`; `range` is what 8 bits span.
import {
  X,
  Y,
  Z,
  add,
  createNoise,
  max,
  min,
  mix,
  multiply,
  negate,
  ramp,
  subtract,
} from '../anatomy/expressions';

const DISTANCE_RANGE_MM = [-6, 6];
// Encodes 0 exactly.
const DISPLACEMENT_RANGE_MM = [-25.6, 25.4];
const INDEX_RANGE = [0, 255];
/** The mannequin's muscles lie within this distance of the torso. */
const SKIN_ALLOWANCE_MM = 18;

const defineField = (name, expression, range = DISTANCE_RANGE_MM) => ({
  name,
  expression,
  range,
});
const storeValue = (name, range) => defineField(name, undefined, range);

// Backscatter is highest at the fibrous annulus, in the septum, and across the fibres.
const LV_WALL_LEVEL_DB = add(
  -31.5,
  multiply(7, ramp(13, 1, Z)),
  multiply(3.5, ramp(-10, 20, subtract(Y, X))),
  multiply(-7, 'fibreAlignment'),
  multiply(9, createNoise([12, 12, 16], 2)),
);
const THIN_WALL_LEVEL_DB = mix(-29, -13, ramp(2, -2, 'tricuspidGroove'));
// The pericardium is brightest behind the LV, where it meets the lung.
const PERICARDIAL_LEVEL_DB = add(
  mix(-2, -15, ramp(-5, 35, Y)),
  multiply(-8, ramp(0, -30, Z)),
  multiply(-6, ramp(50, 85, Z)),
);
// The portal vein has a bright fibrous sheath, and systemic veins have almost no wall.
const VESSEL_EDGE_LEVEL_DB = add(
  -20,
  multiply(6.5, ramp(4, 2, min('arteries', 'portalVein'))),
);
const BONE_EDGE_LEVEL_DB = mix(-7, -18, 'cartilageFraction');

export const HEART_TEXTURES = [
  [
    storeValue('pericardium', [-12, 12]),
    storeValue('epicardium'),
    storeValue('myocardium'),
    storeValue('lvWall'),
  ],
  // Cavities that share a thin wall need separate fields: interpolating their minimum would perforate it.
  [
    defineField(
      'leftVentricleAndAorta',
      min('leftVentricle', 'aorta', 'coronarySinus'),
    ),
    storeValue('leftAtrium'),
    defineField(
      'rightHeart',
      min('rightVentricle', 'rightAtrium', 'pulmonaryArtery'),
    ),
    defineField('muscleBands', min('papillaryMuscles', 'rvMuscleBands')),
  ],
  [
    defineField('aorticRootWall', max('aorticWall', subtract(Z, 8))),
    defineField(
      'wallLevel',
      mix(LV_WALL_LEVEL_DB, THIN_WALL_LEVEL_DB, ramp(0, 3, 'lvWall')),
      [-52, -8],
    ),
    defineField('pericardialLevel', PERICARDIAL_LEVEL_DB, [-30, 0]),
    // The fraction of the heart's displacement that adjacent tissue follows.
    defineField('motionCoupling', ramp(26, 0, 'pericardium'), [0, 1]),
  ],
  ['cavityIndex', 'lvWallIndex', 'thinWallIndex', 'muscleIndex'].map(name =>
    storeValue(name, INDEX_RANGE),
  ),
];

/** Values that the body pass needs but does not store. */
export const BODY_INTERMEDIATES = {
  cartilageFraction: multiply(
    ramp(1, -1, subtract('ribs', min('spine', 'sternum'))),
    ramp(1, -1, 'cartilageZone'),
  ),
};

export const BODY_TEXTURES = [
  [
    storeValue('trunkCavity', [-12, 30]),
    storeValue('lung'),
    storeValue('abdominalCavity'),
    storeValue('attenuation', [0, 64]),
  ],
  [
    storeValue('liver'),
    defineField('bone', min('spine', 'ribCage')),
    defineField('vessels', min('arteries', 'systemicVeins', 'portalVein')),
    defineField(
      'edgeLevel',
      mix(
        VESSEL_EDGE_LEVEL_DB,
        BONE_EDGE_LEVEL_DB,
        ramp(1, -1, subtract('bone', 'vessels')),
      ),
      [-24, 0],
    ),
  ],
  [
    ...['displacementX', 'displacementY', 'displacementZ'].map(name =>
      storeValue(name, DISPLACEMENT_RANGE_MM),
    ),
    storeValue('coarseTexture', [-1, 1]),
  ],
  [
    storeValue('stomach'),
    defineField('air', add(negate('torso'), SKIN_ALLOWANCE_MM)),
    storeValue('vesselIndex', INDEX_RANGE),
    storeValue('boneIndex', INDEX_RANGE),
  ],
];
