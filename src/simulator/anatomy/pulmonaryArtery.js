// Heart frame, mm, at end-diastole.
import { translatePoint } from './frames';
import { createReference, createTube } from './shapes';

/** The trunk ends at the bifurcation, where both branches start. */
export function getPulmonaryNodes(
  { pulmonaryArteryDilationMm },
  { getValvePoint, pulmonaryOffset, convertToHeart },
) {
  const dilateNode = node =>
    translatePoint(node, [0, 0, 0, pulmonaryArteryDilationMm]);
  const getBranchNode = node =>
    dilateNode(translatePoint(node, pulmonaryOffset, 0.5));
  return {
    trunk: [
      getValvePoint('pulmonary', [0, 0, 2, 10.5]),
      dilateNode(getValvePoint('pulmonary', [0, 0, 12, 11.5])),
      getBranchNode([40, 27, -18, 11]),
    ],
    right: [
      getBranchNode([40, 28, -22, 8.5]),
      getBranchNode([38, 28, -41, 8]),
      dilateNode(convertToHeart([-18, 86, -114, 8])),
      convertToHeart([-46, 81, -116, 7.5]),
    ],
    left: [
      getBranchNode([43, 23, -18, 8.5]),
      getBranchNode([52, 7, -19, 7.5]),
      getBranchNode([60, -8, -17, 6]),
    ],
  };
}

export function createPulmonaryArtery(parameters, layout) {
  const { trunk, right, left } = getPulmonaryNodes(parameters, layout);
  return {
    pulmonaryTrunk: createTube(...trunk),
    rightPulmonaryArtery: createTube(...right),
    leftPulmonaryArtery: createTube(...left),
    pulmonaryArtery: {
      blend: 2.5,
      parts: ['pulmonaryTrunk', 'rightPulmonaryArtery', 'leftPulmonaryArtery'],
      subtract: [
        createReference('aorticWall', 0.8),
        createReference('leftAtrium', 2.5),
      ],
      subtractBlend: 2,
    },
  };
}
