// Body frame, mm. These entries may refer to the chest wall and the pericardium.
import { Y, cos, min, multiply, subtract } from './expressions';
import { translatePoint } from './frames';
import {
  createEllipsoid,
  createHalfSpace,
  createReference,
  createSphere,
  createTube,
} from './shapes';

/** Where the aorta leaves the heart's table and stops moving with it. */
export const ASCENDING_AORTA_END = [-7, 88, -86, 14];

const ARCH_NODES = [
  [0, 102, -90, 13.5],
  [7, 112, -99, 13],
  [14, 117, -112, 12.5],
  [21, 116, -127, 12],
  [26, 109, -141, 11.7],
  [29, 94, -152, 11.5],
];
const DESCENDING_NODES = [
  [28, 52, -153, 11],
  [26, 10, -141, 10.5],
  [14, -45, -118, 10],
];
const ABDOMINAL_NODES = [
  [10, -100, -103, 9.2],
  [7, -170, -89, 8.2],
  [6, -230, -90, 7.5],
];
const SPINE_NODES = [
  [0, 170, -152, 14],
  [0, 64, -172, 15],
  [0, 10, -166, 16],
  [0, -96, -138, 21],
  [0, -160, -127, 22],
  [0, -280, -130, 21],
];
const VERTEBRA_HEIGHT_MM = 33;
const AORTIC_DISTENSION_MM = 0.5;

export const ANEURYSM_CENTER = [7, -150, -74.5];

/** Moves the nodes that lie behind the heart out of its way. */
function displaceNodes(nodes, { posteriorDisplacementMm }) {
  return nodes.map(node => {
    const weight = Math.max(1 - ((node[1] - 30) / 100) ** 2, 0);
    return translatePoint(node, [0, 0, -posteriorDisplacementMm], weight);
  });
}

export const getAortaNodes = layout => ({
  arch: [ASCENDING_AORTA_END, ...displaceNodes(ARCH_NODES, layout)],
  descending: displaceNodes(DESCENDING_NODES, layout),
  abdominal: ABDOMINAL_NODES,
});

function createArteries({ aneurysmDiameterMm }, layout) {
  const { arch, descending, abdominal } = getAortaNodes(layout);
  const aneurysmRadiusMm = aneurysmDiameterMm / 2;
  const aneurysm = createEllipsoid(ANEURYSM_CENTER, [
    aneurysmRadiusMm,
    1.25 * aneurysmRadiusMm,
    aneurysmRadiusMm,
  ]);
  // An aneurysm lifts the superior mesenteric artery off the aorta.
  const liftMm = 0.7 * aneurysmDiameterMm;
  return {
    aorticArch: createTube(...arch),
    descendingAorta: {
      blend: 6,
      parts: [
        createTube(arch[arch.length - 1], ...descending, ...abdominal),
        ...(aneurysmDiameterMm ? [aneurysm] : []),
      ],
    },
    brachiocephalicArtery: createTube(
      [4, 110, -95, 6.2],
      [8, 136, -96, 5.2],
      [-10, 168, -101, 4.8],
    ),
    leftCommonCarotidArtery: createTube(
      [14, 122, -112, 4],
      [20, 146, -118, 3.6],
      [24, 195, -114, 3.4],
    ),
    leftSubclavianArtery: createTube(
      [22, 120, -128, 4.8],
      [30, 140, -139, 4.2],
      [50, 170, -134, 4],
    ),
    coeliacTrunk: createTube(
      [10, -90, -102, 3.8],
      [10, -92, -86, 3.4],
      [11, -85, -76, 2.6],
    ),
    superiorMesentericArtery: createTube(
      [9, -107, -97, 3.6],
      [9, -114 + 0.2 * liftMm, -83 + 0.5 * liftMm, 3.5],
      [8, -134, -74 + liftMm, 3.2],
      [6 - liftMm, -190, -64 + 0.6 * liftMm, 2.6],
    ),
    arteries: {
      blend: 2,
      parts: [
        min('aorticArch', 'descendingAorta'),
        min(
          'brachiocephalicArtery',
          'leftCommonCarotidArtery',
          'leftSubclavianArtery',
          'coeliacTrunk',
          'superiorMesentericArtery',
        ),
      ],
      offset: multiply(AORTIC_DISTENSION_MM, 'contraction'),
    },
  };
}

export function createThorax(parameters, layout) {
  return {
    ...createArteries(parameters, layout),
    spine: {
      parts: [createTube(...displaceNodes(SPINE_NODES, layout))],
      offset: subtract(
        multiply(1.8, cos(multiply((2 * Math.PI) / VERTEBRA_HEIGHT_MM, Y))),
        0.8,
      ),
    },
    // The space between the lungs, with the parasternal and apical acoustic windows.
    mediastinum: {
      blend: 20,
      parts: [
        createEllipsoid([4, 60, -100], [40, 170, 120]),
        createEllipsoid([38, 38, -36], [54, 62, 40]),
        createEllipsoid([42, 72, -58], [28, 32, 44]),
        createSphere([98, -10, -44], 32),
      ],
    },
    pleuralCavity: {
      parts: [createReference('trunkCavity', -1)],
      clip: [createHalfSpace([0, -150, 0], [0, -1, 0])],
      subtract: [
        'mediastinum',
        createReference('pericardium', 2.5),
        createReference('arteries', 4),
      ],
    },
  };
}
