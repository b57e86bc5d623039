// Positions that the parts of the heart share.
// Body frame: +x patient left, +y cranial, +z anterior; origin on the skin over the xiphisternal joint.
// Heart frame: origin at the mitral centre, +z to the apex, +y to the aortic valve, +x anterolateral.
import { createFrame, transformPoint, translatePoint } from './frames';
import { NORMAL_PARAMETERS } from './parameters';

const NORMAL_HEART_TO_BODY = createFrame(
  [24, 30, -95],
  [0.72, -0.43, 0.54],
  [-0.354, 0.572, 0.74],
);
const NORMAL_LV_RADIUS_MM = NORMAL_PARAMETERS.lvDiastolicDiameterMm / 2;

/** From the LV axis to the tricuspid valve, in the four-chamber plane. */
export const SEPTAL_DIRECTION = [-0.82, 0.57, 0];
/** From the LV axis to the middle of the septum. */
export const MID_SEPTAL_DIRECTION = [-0.5, 0.866, 0];

const getExcess = (parameters, name) =>
  parameters[name] - NORMAL_PARAMETERS[name];

/** A larger heart cannot pass the chest wall, so it lies further back. */
function createHeartToBody(parameters, rvOffset) {
  const { effusionThicknessMm, rvDilationMm } = parameters;
  const anteriorGrowthMm =
    Math.max(rvOffset[1], 0) + 0.35 * rvDilationMm + 0.4 * effusionThicknessMm;
  const apicalGrowthMm =
    getExcess(parameters, 'lvLengthMm') +
    0.6 * rvDilationMm +
    0.4 * effusionThicknessMm;
  const origin = transformPoint(NORMAL_HEART_TO_BODY, [
    0.5 * rvDilationMm,
    -0.8 * anteriorGrowthMm,
    -apicalGrowthMm,
  ]);
  return NORMAL_HEART_TO_BODY.clone().setPosition(...origin);
}

function createValveFrames({ aorticOffset, tricuspidOffset, pulmonaryOffset }) {
  return {
    mitral: createFrame([0, -3.3, 0], [0, 0.06, 1], [0, 1, 0]),
    aortic: createFrame(
      translatePoint([1.5, 24.5, -1], aorticOffset),
      [0.05, 0.46, -0.89],
      [-0.22, 1, 0],
    ),
    tricuspid: createFrame(
      translatePoint([-38, 29.5, 7], tricuspidOffset),
      [0.16, 0.13, 1],
      [0.82, -0.57, 0],
    ),
    pulmonary: createFrame(
      translatePoint([29, 42, 5], pulmonaryOffset),
      [0.46, -0.42, -0.78],
      [0, 1, 0],
    ),
  };
}

export function createHeartLayout(parameters) {
  const lvRadiusMm = parameters.lvDiastolicDiameterMm / 2;
  const lvGrowthMm = lvRadiusMm - NORMAL_LV_RADIUS_MM;
  const septalGrowthMm = getExcess(parameters, 'septalThicknessMm');
  const lvCenter = [1 + 0.25 * lvGrowthMm, 1 - 0.45 * lvGrowthMm, 28];
  const annulusScale =
    1 + (0.55 * Math.max(lvGrowthMm, 0)) / NORMAL_LV_RADIUS_MM;
  const mitralRadiiMm = [19 * annulusScale, 15 * annulusScale];

  // The right heart and the aortic root ride on the septum and the mitral annulus.
  const rvOffset = translatePoint(
    [lvCenter[0] - 1, lvCenter[1] - 1, 0],
    MID_SEPTAL_DIRECTION,
    lvGrowthMm + 0.7 * septalGrowthMm,
  );
  const aorticOffset = [
    0,
    15 * (annulusScale - 1) + getExcess(parameters, 'lvotDiameterMm') / 2,
    0,
  ];
  const tricuspidOffset = translatePoint(
    rvOffset.map(value => 0.8 * value),
    SEPTAL_DIRECTION,
    0.35 * parameters.rvDilationMm,
  );
  const pulmonaryOffset = translatePoint(
    aorticOffset,
    [0.6, 0.8, 0],
    0.5 * Math.max(lvGrowthMm, 0) + parameters.pulmonaryArteryDilationMm,
  );
  const heartToBody = createHeartToBody(parameters, rvOffset);
  const bodyToHeart = heartToBody.clone().invert();
  const valveFrames = createValveFrames({
    aorticOffset,
    tricuspidOffset,
    pulmonaryOffset,
  });

  return {
    heartToBody,
    valveFrames,
    lvRadiusMm,
    lvCenter,
    annulusScale,
    mitralRadiiMm,
    tricuspidRadiiMm: [
      20 + 0.25 * parameters.rvDilationMm,
      17.5 + 0.35 * parameters.rvDilationMm,
    ],
    rvOffset,
    aorticOffset,
    tricuspidOffset,
    pulmonaryOffset,
    /** How far the heart pushes the descending aorta and the spine backwards. */
    posteriorDisplacementMm: Math.max(
      NORMAL_HEART_TO_BODY.elements[14] -
        heartToBody.elements[14] +
        1.1 * parameters.leftAtrialDilationMm +
        0.3 * parameters.effusionThicknessMm,
      0,
    ),
    /** Scales a point of the normal LV, given from its long axis, to this LV. */
    getLvPoint: ([x, y, z, ...radius]) => [
      lvCenter[0] + (x * lvRadiusMm) / NORMAL_LV_RADIUS_MM,
      lvCenter[1] + (y * lvRadiusMm) / NORMAL_LV_RADIUS_MM,
      (z * parameters.lvLengthMm) / NORMAL_PARAMETERS.lvLengthMm,
      ...radius,
    ],
    getValvePoint: (valveName, point) =>
      transformPoint(valveFrames[valveName], point),
    convertToHeart: point => transformPoint(bodyToHeart, point),
    convertToBody: point => transformPoint(heartToBody, point),
  };
}
