// Heart frame, mm, at end-diastole.
import { multiply } from './expressions';
import { createReference, createSphere, createTube } from './shapes';
import { ASCENDING_AORTA_END } from './thorax';

export const SINUS_LEVEL_MM = 10;
export const SINOTUBULAR_LEVEL_MM = 22;
const WALL_THICKNESS_MM = 1.3;
const SYSTOLIC_DISTENSION_MM = 0.5;

/** Right, left and non-coronary sinus centres in the annular plane. */
const SINUS_CENTERS = [
  [0, 6.4],
  [5.5, -3.2],
  [-5.5, -3.2],
];

/** Nodes from the sinuses to the start of the arch. */
export function getAscendingAortaNodes(
  { aorticRootDilationMm },
  { getValvePoint, convertToHeart },
) {
  return [
    getValvePoint('aortic', [
      0,
      0,
      12 + aorticRootDilationMm,
      11 + aorticRootDilationMm,
    ]),
    getValvePoint('aortic', [
      0,
      0,
      SINOTUBULAR_LEVEL_MM,
      12.8 + aorticRootDilationMm,
    ]),
    getValvePoint('aortic', [3, 0, 35, 14 + aorticRootDilationMm]),
    convertToHeart(ASCENDING_AORTA_END),
  ];
}

export function createAorticRoot(parameters, layout) {
  const sinusRadiusMm =
    parameters.lvotDiameterMm / 2 + 0.2 + parameters.aorticRootDilationMm;
  const sinuses = SINUS_CENTERS.map(([x, y]) =>
    createSphere(
      layout.getValvePoint('aortic', [
        x,
        y,
        SINUS_LEVEL_MM + parameters.aorticRootDilationMm,
      ]),
      sinusRadiusMm,
    ),
  );
  return {
    aorta: {
      blend: 1.5,
      parts: [
        ...sinuses,
        createTube(...getAscendingAortaNodes(parameters, layout)),
      ],
      offset: multiply(SYSTOLIC_DISTENSION_MM, 'aorticOpening'),
    },
    aorticWall: {
      parts: [
        createReference('aorta', WALL_THICKNESS_MM),
        createReference('lvOutflow', WALL_THICKNESS_MM),
      ],
    },
  };
}
