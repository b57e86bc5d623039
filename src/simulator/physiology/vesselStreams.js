import { getRvNodes } from '../anatomy/rightVentricle';
import { getFlowGeometry } from './flowGeometry';
import {
  createNode,
  createVesselNodes,
  getDirection,
  getOrificeRadiusMm,
  movePoint,
} from './streamShapes';

// Each share is the vessel's fraction of the flow, times the ratio of its central to its mean velocity.
const SHARES = {
  ascendingAorta: 1.3,
  descendingAorta: 1.1,
  abdominalAorta: 0.7,
  pulmonaryTrunk: 0.9,
  pulmonaryBranch: 0.55,
  pulmonaryVein: 0.27,
  superiorVenaCava: 0.5,
  inferiorVenaCava: 0.5,
};
// Small vessels taper as they branch, so their speed is constant instead. Both are per cm² of the flow.
const BRANCH_ARTERY_SPEED = 0.2;
const HEPATIC_VEIN_SPEED = 0.24;
const ARCH_BRANCH_NAMES = [
  'brachiocephalicArtery',
  'leftCommonCarotidArtery',
  'leftSubclavianArtery',
];
const ABDOMINAL_BRANCH_NAMES = ['coeliacTrunk', 'superiorMesentericArtery'];
const ABDOMINAL_SEGMENT_COUNT = 3;

const convertToPath = nodes =>
  nodes.map(([x, y, z, radiusMm]) => ({ x, y, z, radiusMm }));

const getHeartPath = ({ layout }, nodes) =>
  convertToPath(nodes.map(layout.convertToBody));

const createConstantNodes = (path, speed) =>
  path.map(node => createNode(node, node.radiusMm, speed));

/** The stream slows through the sac and returns along its front wall. */
function createAneurysmNodeLists({ landmarks, parameters }, aortaNodes) {
  const radiusMm = parameters.aneurysmDiameterMm / 2;
  const center = landmarks.infrarenalAorta;
  const [entry, neck] = aortaNodes;
  const exit = aortaNodes[aortaNodes.length - 1];
  const createSacNode = (cranial, anterior, radiusFraction, speedFraction) =>
    createNode(
      {
        x: center.x,
        y: center.y + cranial * radiusMm,
        z: center.z + anterior * radiusMm,
      },
      radiusFraction * radiusMm,
      speedFraction * neck.speed,
      0.3,
    );
  return [
    [
      entry,
      neck,
      createSacNode(0.5, -0.4, 0.5, 0.5),
      createSacNode(-0.9, -0.2, 0.6, 0.35),
      exit,
    ],
    [
      createSacNode(-0.9, 0.3, 0.3, 0.2),
      createSacNode(0, 0.7, 0.35, 0.3),
      createSacNode(0.9, 0.4, 0.3, 0.2),
    ],
  ];
}

function createArterialStreams(anatomy, flows) {
  const { aorta, descendingAorta } = anatomy.flowPaths;
  const ascendingNodes = createVesselNodes(
    flows.aorta,
    aorta.slice(1),
    SHARES.ascendingAorta,
  );
  const abdominalNodes = createVesselNodes(
    flows.abdominalAorta,
    descendingAorta.slice(-ABDOMINAL_SEGMENT_COUNT - 1),
    SHARES.abdominalAorta,
  );
  const listBranches = names =>
    names.map(name =>
      createConstantNodes(
        convertToPath(anatomy.thorax[name].nodes),
        BRANCH_ARTERY_SPEED,
      ),
    );
  const nodeListsByFlowId = {
    aorta: [
      ascendingNodes.slice(1),
      createVesselNodes(
        flows.aorta,
        descendingAorta.slice(0, -ABDOMINAL_SEGMENT_COUNT),
        SHARES.descendingAorta,
      ),
      ...listBranches(ARCH_BRANCH_NAMES),
    ],
    abdominalAorta: [
      ...(anatomy.parameters.aneurysmDiameterMm
        ? createAneurysmNodeLists(anatomy, abdominalNodes)
        : [abdominalNodes]),
      ...listBranches(ABDOMINAL_BRANCH_NAMES),
    ],
  };
  return [
    // The ascending aorta belongs to the heart's fields as far as its third node.
    {
      flowId: 'aorta',
      compartment: 'leftHeart',
      nodes: ascendingNodes.slice(0, 4),
    },
    ...Object.entries(nodeListsByFlowId).flatMap(([flowId, nodeLists]) =>
      nodeLists.map(nodes => ({ flowId, compartment: 'vessels', nodes })),
    ),
  ];
}

function createPulmonaryArteryStreams(anatomy, flow) {
  const { heart, landmarks, flowPaths, parameters, layout } = anatomy;
  const [inlet, ...infundibulum] = getHeartPath(
    anatomy,
    getRvNodes(parameters, layout).outflow,
  );
  const createValveNode = distanceMm =>
    createNode(
      getFlowGeometry(anatomy).getPulmonaryPoint(distanceMm),
      getOrificeRadiusMm(flow),
      1,
    );
  const trunkNodes = [
    createNode(landmarks.rvCenter, 12, 0.15),
    createNode(inlet, inlet.radiusMm, 0.4),
    ...createConstantNodes(infundibulum.slice(0, 1), 0.65),
    createValveNode(-13),
    createValveNode(-7),
    createValveNode(4),
    createValveNode(10),
    ...createVesselNodes(
      flow,
      flowPaths.pulmonaryArtery.slice(-1),
      SHARES.pulmonaryTrunk,
    ),
  ];
  const branchNodeLists = [
    heart.rightPulmonaryArtery,
    heart.leftPulmonaryArtery,
  ].map(({ nodes }) =>
    createVesselNodes(
      flow,
      getHeartPath(anatomy, nodes),
      SHARES.pulmonaryBranch,
    ),
  );
  return [trunkNodes, ...branchNodeLists].map(nodes => ({
    flowId: 'rvOutflow',
    compartment: 'rightHeart',
    nodes,
  }));
}

/** A vein's stream carries on into its atrium, where it spreads and slows. */
function extendIntoAtrium(nodes, atrialCenter) {
  const mouth = nodes[nodes.length - 1];
  const direction = getDirection(mouth.point, atrialCenter);
  return [
    ...nodes,
    createNode(
      movePoint(mouth.point, direction, 20),
      mouth.radiusMm + 3,
      0.4 * mouth.speed,
    ),
  ];
}

function createVenousStreams(anatomy, { pulmonaryVeins, systemicVeins }) {
  const { heart, abdomen, landmarks, flowPaths } = anatomy;
  const createInlet = (flow, { nodes }, share, atrialCenter) =>
    extendIntoAtrium(
      createVesselNodes(flow, getHeartPath(anatomy, nodes).reverse(), share),
      atrialCenter,
    );
  const ivcNodes = createVesselNodes(
    systemicVeins,
    flowPaths.inferiorVenaCava,
    SHARES.inferiorVenaCava,
  );
  const createSystemicStream = (compartment, nodes) => ({
    flowId: 'systemicVeins',
    compartment,
    nodes,
  });
  return [
    ...heart.pulmonaryVeins.parts.map(vein => ({
      flowId: 'pulmonaryVeins',
      compartment: 'leftHeart',
      nodes: createInlet(
        pulmonaryVeins,
        vein,
        SHARES.pulmonaryVein,
        landmarks.mitralCenter,
      ),
    })),
    createSystemicStream(
      'rightHeart',
      createInlet(
        systemicVeins,
        heart.superiorVenaCava,
        SHARES.superiorVenaCava,
        landmarks.raCenter,
      ),
    ),
    createSystemicStream(
      'rightHeart',
      extendIntoAtrium(ivcNodes.slice(-2), landmarks.raCenter),
    ),
    createSystemicStream('vessels', ivcNodes),
    ...abdomen.hepaticVeins.parts.map(({ nodes }) =>
      createSystemicStream(
        'vessels',
        createConstantNodes(convertToPath(nodes).reverse(), HEPATIC_VEIN_SPEED),
      ),
    ),
  ];
}

/** The streams in the great vessels and their branches; see streamShapes.js. */
export const createVesselStreams = (anatomy, { flows }) => [
  ...createArterialStreams(anatomy, flows),
  ...createPulmonaryArteryStreams(anatomy, flows.rvOutflow),
  ...createVenousStreams(anatomy, flows),
];
