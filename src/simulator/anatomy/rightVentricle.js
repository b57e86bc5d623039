// Heart frame, mm, at end-diastole. The cavity is an envelope minus the LV wall,
// which gives the ventricles their shared septum.
import {
  X,
  Y,
  Z,
  abs,
  add,
  max,
  mix,
  multiply,
  ramp,
  subtract,
} from './expressions';
import { translatePoint } from './frames';
import { SEPTAL_DIRECTION } from './heartLayout';
import {
  createDownstreamSide,
  createEllipsoid,
  createReference,
  createSphere,
  createTube,
} from './shapes';

/** Along the acute margin, from the base to the apex. */
const MARGIN_NODES = [
  [-49.5, 23, 22, 15.5],
  [-44.5, 22, 41, 15],
  [-28, 17, 63, 11],
];
const OUTFLOW_NODES = [
  [-20, 46, 16, 11.5],
  [0, 52, 12, 12],
  [17, 49, 12, 11.5],
];
const MODERATOR_BAND_NODES = [
  [-22, 18, 46, 2.8],
  [-33, 24.5, 52, 2.2],
  [-46, 31, 54, 2.8],
];
const ANTERIOR_PAPILLARY_NODES = [
  [-38, 38, 50, 3],
  [-39, 37, 34, 1.3],
];

/** Moves a node with the septum, then widens it by `dilationWeight` of the dilation. */
function createNodeTransform({ rvDilationMm, lvLengthMm }, { rvOffset }) {
  return ([x, y, z, radius], dilationWeight = 1) => {
    const growthMm = 0.5 * dilationWeight * rvDilationMm;
    const level = (z * (lvLengthMm + 0.5 * rvDilationMm)) / 85;
    return translatePoint(
      translatePoint([x, y, level, radius + growthMm], rvOffset),
      SEPTAL_DIRECTION,
      growthMm,
    );
  };
}

export function getRvNodes(parameters, layout) {
  const transformNode = createNodeTransform(parameters, layout);
  return {
    margin: MARGIN_NODES.map(node => transformNode(node)),
    outflow: OUTFLOW_NODES.map(node => transformNode(node, 0.4)),
  };
}

/** Inward systolic motion of the free wall: greatest at the margin, none at the valves. */
function createWallMotion({ rvWallExcursionMm }) {
  const outflowWeight = mix(1, 0.65, ramp(-20, 5, X));
  const inferiorWeight = mix(1, 0.45, ramp(26, 8, Y));
  const annulusWeight = ramp(
    -6,
    12,
    subtract(Z, multiply(12, ramp(50, 35, Y))),
  );
  return multiply(
    -rvWallExcursionMm,
    'contraction',
    outflowWeight,
    inferiorWeight,
    annulusWeight,
  );
}

export function createRightVentricle(parameters, layout) {
  const { valveFrames, getValvePoint, tricuspidRadiiMm, rvOffset } = layout;
  const transformNode = createNodeTransform(parameters, layout);
  const nodes = getRvNodes(parameters, layout);
  const inletRadiusMm = tricuspidRadiiMm[1] - 3;
  const growthMm = 0.4 * parameters.rvDilationMm;
  const createBand = bandNodes =>
    createTube(
      ...bandNodes.map((node, index) =>
        translatePoint(
          transformNode(node, 0),
          SEPTAL_DIRECTION,
          0.5 * index * parameters.rvDilationMm,
        ),
      ),
    );

  return {
    rvInflow: {
      blend: 8,
      parts: [
        createEllipsoid(
          translatePoint([-15, 26, 27], rvOffset),
          [29.5 + growthMm, 26.5 + growthMm, 49 + growthMm],
          [0.13, -0.19, 1],
          [-0.57, 0.82, 0],
        ),
        createTube(...nodes.margin),
        createTube(
          transformNode([-3, 36, 54, 6.5], 0.5),
          transformNode([10, 46, 27, 12], 0.5),
        ),
      ],
      clip: [createDownstreamSide(valveFrames.tricuspid, -1)],
      clipBlend: 9,
    },
    rvEnvelope: {
      blend: 10,
      parts: [
        'rvInflow',
        createTube(
          getValvePoint('tricuspid', [0, 0, 3, inletRadiusMm]),
          getValvePoint('tricuspid', [0, 0, 10, inletRadiusMm]),
        ),
        createTube(
          ...nodes.outflow,
          getValvePoint('pulmonary', [0, 0, -3, 10.5]),
        ),
      ],
      offset: createWallMotion(parameters),
    },
    rightVentricle: {
      parts: [
        add('rvEnvelope', multiply(3.6, 'trabeculation', ramp(22, 60, Z))),
      ],
      subtract: ['lvWall', createReference('aorticWall', 0.6)],
      subtractBlend: 3,
    },
    // The fibrous, fatty groove around the valve.
    tricuspidGroove: max(
      subtract(abs(createDownstreamSide(valveFrames.tricuspid)), 3),
      createSphere(
        getValvePoint('tricuspid', [0, -8, 0]),
        tricuspidRadiiMm[1] + 4,
      ),
    ),
    rvMuscleBands: {
      blend: 2,
      parts: [
        createBand(MODERATOR_BAND_NODES),
        createBand(ANTERIOR_PAPILLARY_NODES),
      ],
      offset: multiply(0.8, 'trabeculation'),
    },
  };
}
