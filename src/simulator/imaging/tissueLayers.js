// Tissues in painting order: each covers the earlier ones where its `distance` is negative.
//
// label        a structure id; `labelField` names a field of structure indices instead
// levelDb      diffuse echo, relative to a perpendicular pericardial echo; omitted if never drawn
// textureDb    amplitude of the slow variation of that echo
// edge         specular echo from the boundary
// roughnessMm  irregularity of the boundary
// isBlurCompensated  grown by the blur of its own edge, so that callipers read its true size
// attenuation  two-way loss in dB/cm; omitted if the layer only names tissue
import {
  abs,
  add,
  max,
  min,
  mix,
  multiply,
  ramp,
  subtract,
} from '../anatomy/expressions';

const PERICARDIAL_BLUR_MM = 1.3;

const createEdge = (levelDb, halfWidthMm) => ({ levelDb, halfWidthMm });
/** Leaves room for the pericardial echo. */
const clipToPericardium = distance => max(distance, add('pericardium', 1.2));

export const TISSUE_LAYERS = [
  {
    label: 'chest-wall',
    distance: -9,
    levelDb: add(-33, multiply(15, 'fascia')),
    textureDb: 6,
    attenuation: 1.6,
  },
  {
    label: 'fat',
    distance: 'trunkCavity',
    levelDb: -39,
    textureDb: 14,
    edge: createEdge(-21, 0.8),
    attenuation: 2.8,
  },
  {
    label: 'lung',
    distance: 'lung',
    levelDb: -30,
    textureDb: 5,
    edge: createEdge(-7, 1),
    attenuation: 48,
  },
  {
    label: 'bowel',
    distance: 'abdominalCavity',
    // Retroperitoneal fat outlines the vessels.
    levelDb: mix(-33, -27, ramp(6, 2, 'vessels')),
    textureDb: mix(15, 8, ramp(6, 2, 'vessels')),
    edge: createEdge(-16, 0.9),
    attenuation: 2.2,
  },
  {
    label: 'liver',
    distance: 'liver',
    levelDb: -32.5,
    textureDb: 3,
    edge: createEdge(-18, 0.7),
    attenuation: 1.6,
  },
  { label: 'stomach', distance: 'stomach', attenuation: 8 },
  {
    labelField: 'boneIndex',
    distance: 'bone',
    levelDb: -35,
    textureDb: 3,
    edge: createEdge('edgeLevel', 1),
    attenuation: mix(60, 8, 'cartilageFraction'),
  },
  {
    label: 'pericardial-effusion',
    // Where fluid lifts it off the heart, the pericardium is grown by the blur of its bright echo.
    distance: subtract(
      'pericardium',
      multiply(PERICARDIAL_BLUR_MM, ramp(3, 6, 'epicardium')),
    ),
    levelDb: -56,
    edge: createEdge('pericardialLevel', 1),
    attenuation: 0.2,
  },
  {
    label: 'fat',
    distance: add('epicardium', 0.6),
    levelDb: -34,
    textureDb: 11,
    edge: createEdge(-19, 0.7),
    attenuation: 1.4,
  },
  {
    labelField: 'thinWallIndex',
    distance: clipToPericardium('myocardium'),
    levelDb: 'wallLevel',
    textureDb: 6,
    attenuation: 1.3,
  },
  {
    labelField: 'lvWallIndex',
    distance: clipToPericardium('lvWall'),
    levelDb: 'wallLevel',
    textureDb: 6.5,
    edge: createEdge(-27, 0.7),
    attenuation: 1.3,
  },
  {
    label: 'pericardium',
    distance: subtract(abs(subtract('pericardium', 0.3)), 1.5),
  },
  {
    label: 'aortic-wall',
    distance: 'aorticRootWall',
    levelDb: -26,
    textureDb: 5,
    edge: createEdge(-20, 0.6),
    attenuation: 1.4,
  },
  {
    distance: min('heartBlood', 'vessels'),
    levelDb: -57,
    roughnessMm: 0.9,
    isBlurCompensated: true,
    edge: createEdge('bloodEdgeLevel', 0.7),
    attenuation: 0.5,
  },
  { labelField: 'vesselIndex', distance: 'vessels' },
  { labelField: 'cavityIndex', distance: 'heartBlood' },
  {
    labelField: 'muscleIndex',
    distance: max('muscleBands', subtract('heartBlood', 1)),
    levelDb: -29,
    textureDb: 6,
    roughnessMm: 1,
    edge: createEdge(-23, 0.7),
    attenuation: 1.3,
  },
  { label: 'none', distance: 'air', attenuation: 32 },
];
