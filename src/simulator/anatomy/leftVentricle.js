// Heart frame, mm, at end-diastole.
import {
  Z,
  add,
  max,
  min,
  mix,
  multiply,
  projectOnto,
  ramp,
} from './expressions';
import { translatePoint } from './frames';
import { MID_SEPTAL_DIRECTION } from './heartLayout';
import {
  createDownstreamSide,
  createEllipsoid,
  createHalfSpace,
  createReference,
  createSphere,
  createTube,
} from './shapes';

/** Keeps the mid-systolic diameter at `lvotDiameterMm` while the base contracts. */
const OUTFLOW_DISTENSION_MM = 0.3;
const CURTAIN_THICKNESS_MM = 2.6;
const INFARCT_THINNING_FRACTION = 0.4;
/** Offsets the shrinkage that the muscles would share with the cavity. */
const PAPILLARY_THICKENING_MM = 2;

/** Where the diameters and walls are measured: just beyond the open mitral leaflets, in the normal LV. */
export const LV_MEASUREMENT_LEVEL_MM = 28;

/** Nodes from tip to base, measured from the long axis of the normal LV. */
export const PAPILLARY_MUSCLE_NODES = {
  anterolateral: [
    [15, -4, 31, 2.2],
    [18, -5.5, 42, 4.8],
    [18.3, -6, 57, 4.6],
  ],
  posteromedial: [
    [-8.5, -12, 32, 2.2],
    [-10, -14.5, 43, 4.6],
    [-9.5, -16, 58, 4.6],
  ],
};

/** 0 to 1: the territory of the left anterior descending artery, scaled by the severity. */
export function createInfarctMask({ infarctSeverity }, { getLvPoint }) {
  const territory = createSphere(getLvPoint([2, 16, 64]), 38);
  return infarctSeverity && multiply(infarctSeverity, ramp(10, -7, territory));
}

function createWallThickness(parameters, layout) {
  const { posteriorWallThicknessMm, septalThicknessMm, lvLengthMm } =
    parameters;
  const septalWeight = ramp(-6, 13, projectOnto(MID_SEPTAL_DIRECTION));
  return multiply(
    mix(posteriorWallThicknessMm, septalThicknessMm, septalWeight),
    mix(1, 0.65, max(ramp(lvLengthMm - 30, lvLengthMm + 3, Z), ramp(14, 1, Z))),
    mix(
      1,
      1 - INFARCT_THINNING_FRACTION,
      createInfarctMask(parameters, layout),
    ),
  );
}

function createLvBody(
  { lvLengthMm, septalFlatteningMm },
  { lvCenter, lvRadiusMm, getLvPoint },
) {
  const flatSeptum = createHalfSpace(
    translatePoint(
      lvCenter,
      MID_SEPTAL_DIRECTION,
      lvRadiusMm - septalFlatteningMm,
    ),
    translatePoint(MID_SEPTAL_DIRECTION, [0, 0, 0.08]),
  );
  const apexRadiusMm = 0.47 * lvRadiusMm;
  return {
    blend: 3,
    parts: [
      createEllipsoid(lvCenter, [
        lvRadiusMm + 0.3,
        lvRadiusMm - 0.3,
        lvLengthMm - 29,
      ]),
      createTube(getLvPoint([0, 0, 40, lvRadiusMm - 3.5]), [
        lvCenter[0],
        lvCenter[1],
        lvLengthMm - apexRadiusMm - 0.7,
        apexRadiusMm,
      ]),
    ],
    clip: septalFlatteningMm ? [flatSeptum] : [],
    clipBlend: 5,
  };
}

export function createLeftVentricle(parameters, layout) {
  const { lvRadiusMm, mitralRadiiMm, valveFrames, getLvPoint, getValvePoint } =
    layout;
  const lvotRadiusMm = parameters.lvotDiameterMm / 2;
  const createPapillaryMuscle = nodes => createTube(...nodes.map(getLvPoint));
  // Trabeculae cover the apex and the free wall; the basal septum is smooth.
  const trabecularWeight = ramp(20, 65, projectOnto([0.8, -0.8, 1]));

  return {
    lvBody: createLvBody(parameters, layout),
    lvOutflow: {
      parts: [
        createTube(
          getLvPoint([
            0,
            9 - parameters.septalFlatteningMm,
            25,
            0.57 * lvRadiusMm,
          ]),
          getValvePoint('aortic', [0, 0, -6, lvotRadiusMm]),
          getValvePoint('aortic', [0, 0, 2, lvotRadiusMm]),
        ),
      ],
      offset: multiply(OUTFLOW_DISTENSION_MM, 'aorticOpening'),
    },
    lvWall: {
      blend: 4,
      parts: [
        createReference('lvBody', createWallThickness(parameters, layout)),
        createReference(
          'lvOutflow',
          mix(1.5, parameters.septalThicknessMm - 1.5, ramp(3, 18, Z)),
        ),
      ],
      clip: [createHalfSpace([0, 0, -3], [0, 0.04, -1])],
      clipBlend: 9,
    },
    lvInflow: {
      parts: [add('lvBody', multiply(2.4, 'trabeculation', trabecularWeight))],
      clip: [createDownstreamSide(valveFrames.mitral)],
      clipBlend: 8,
    },
    // Stops short of the outflow tract, which leaves the aortomitral curtain between them.
    mitralOrifice: {
      parts: [
        createEllipsoid(getValvePoint('mitral', [0, 0, 2]), [
          mitralRadiiMm[0] - 2,
          mitralRadiiMm[1] - 0.5,
          12,
        ]),
      ],
      subtract: [
        createReference(
          'lvOutflow',
          multiply(CURTAIN_THICKNESS_MM, ramp(3, -1, Z)),
        ),
      ],
    },
    lvInflowTract: { blend: 4, parts: ['lvInflow', 'mitralOrifice'] },
    leftVentricle: min('lvInflowTract', {
      blend: 3,
      parts: ['lvInflow', 'lvOutflow'],
    }),
    anterolateralPapillaryMuscle: createPapillaryMuscle(
      PAPILLARY_MUSCLE_NODES.anterolateral,
    ),
    posteromedialPapillaryMuscle: createPapillaryMuscle(
      PAPILLARY_MUSCLE_NODES.posteromedial,
    ),
    papillaryMuscles: {
      parts: ['anterolateralPapillaryMuscle', 'posteromedialPapillaryMuscle'],
      offset: add(
        multiply(1.1, 'trabeculation'),
        multiply(PAPILLARY_THICKENING_MM, 'contraction'),
        0.1 * (parameters.posteriorWallThicknessMm - 8.5),
      ),
    },
  };
}
