// Distances are in mm. Node arguments: point, radius, relative speed.
import { Vector3 } from 'three';
import { getFlowGeometry } from './flowGeometry';
import { getCurvePeak } from './periodicCurve';
import {
  createJet,
  createNode,
  getDirection,
  getOrificeRadiusMm,
  movePoint,
} from './streamShapes';

// Forward flow that is faster than this breaks up into a jet.
const STENOTIC_AORTIC_VELOCITY_MPS = 2;
const STENOTIC_MITRAL_VELOCITY_MPS = 1.7;
// A regurgitant jet reaches further with the square root of its volume.
const JET_BASE_LENGTH_MM = 9;
const JET_LENGTH_MM_PER_ROOT_ML = 6;

/** Laminar filling: it gathers in the atrium, is fastest at the leaflet tips and fades towards the apex. */
function createInflowNodes(flow, annulusCenter, direction, ventricleLengthMm) {
  const radiusMm = getOrificeRadiusMm(flow);
  const createAxialNode = (distanceMm, radiusRatio, speed) =>
    createNode(
      movePoint(annulusCenter, direction, distanceMm),
      radiusRatio * radiusMm,
      speed,
    );
  return [
    createAxialNode(-34, 1.5, 0.2),
    createAxialNode(-6, 1.15, 0.65),
    createAxialNode(7, 1, 1),
    createAxialNode(26, 1, 1),
    createAxialNode(0.85 * ventricleLengthMm, 0.9, 0.2),
  ];
}

function createMitralInflow({ landmarks, parameters }, geometry, flow) {
  const { mitralCenter, mitralLeafletTips } = landmarks;
  const direction = geometry.mitralDirection;
  const { lvLengthMm } = parameters;
  return getCurvePeak(flow.velocityCurve) > STENOTIC_MITRAL_VELOCITY_MPS
    ? createJet(flow, {
        origin: movePoint(mitralLeafletTips, direction, -4),
        direction,
        lengthMm: 0.75 * lvLengthMm,
      })
    : { nodes: createInflowNodes(flow, mitralCenter, direction, lvLengthMm) };
}

function createLvotNodes({ landmarks }, { getOutflowPoint }, flow) {
  const radiusMm = getOrificeRadiusMm(flow);
  return [
    // The cavity is several times the outflow tract's area, so its blood is slow until it converges.
    createNode(landmarks.lvApicalLevel, 14, 0.16),
    createNode(getOutflowPoint(-38), 11, 0.31),
    createNode(getOutflowPoint(-16), radiusMm, 1),
    createNode(getOutflowPoint(3), radiusMm, 1),
  ];
}

function createAorticOutflow(geometry, flow) {
  const { aorticOrifice: origin, outflowDirection: direction } = geometry;
  if (getCurvePeak(flow.velocityCurve) > STENOTIC_AORTIC_VELOCITY_MPS) {
    return createJet(flow, { origin, direction, lengthMm: 55 });
  }
  const radiusMm = getOrificeRadiusMm(flow);
  return {
    nodes: [
      createNode(origin, radiusMm, 1),
      createNode(movePoint(origin, direction, 12), radiusMm, 1),
      createNode(movePoint(origin, direction, 28), radiusMm, 0.7),
    ],
  };
}

const createRegurgitantJet = (flow, volumeMl, origin, forwardDirection) =>
  flow &&
  createJet(flow, {
    origin,
    direction: forwardDirection.clone().negate(),
    lengthMm:
      JET_BASE_LENGTH_MM + JET_LENGTH_MM_PER_ROOT_ML * Math.sqrt(volumeMl),
  });

function createLeftHeartShapes(anatomy, geometry, { flows, volumes }) {
  return {
    mitralInflow: createMitralInflow(anatomy, geometry, flows.mitralInflow),
    lvot: { nodes: createLvotNodes(anatomy, geometry, flows.lvot) },
    aorticValve: createAorticOutflow(geometry, flows.aorticValve),
    lvotObstruction:
      flows.lvotObstruction &&
      createJet(flows.lvotObstruction, {
        origin: geometry.obstructionOrifice,
        direction: geometry.outflowDirection,
        lengthMm: 60,
      }),
    mitralRegurgitation: createRegurgitantJet(
      flows.mitralRegurgitation,
      volumes.mitralRegurgitantMl,
      geometry.mitralCoaptation,
      geometry.mitralDirection,
    ),
    aorticRegurgitation: createRegurgitantJet(
      flows.aorticRegurgitation,
      volumes.aorticRegurgitantMl,
      geometry.aorticOrifice,
      geometry.outflowDirection,
    ),
  };
}

function createRightHeartShapes({ landmarks }, geometry, { flows, volumes }) {
  const { tricuspidCenter, rvApex } = landmarks;
  return {
    tricuspidInflow: {
      nodes: createInflowNodes(
        flows.tricuspidInflow,
        tricuspidCenter,
        getDirection(tricuspidCenter, rvApex),
        new Vector3().copy(tricuspidCenter).distanceTo(rvApex),
      ),
    },
    tricuspidRegurgitation: createRegurgitantJet(
      flows.tricuspidRegurgitation,
      volumes.tricuspidRegurgitantMl,
      geometry.tricuspidCoaptation,
      geometry.tricuspidDirection,
    ),
  };
}

const listStreams = (shapesByFlowId, compartment) =>
  Object.entries(shapesByFlowId)
    .filter(([, shape]) => shape !== null)
    .map(([flowId, shape]) => ({ flowId, compartment, ...shape }));

/** The streams through the valves; see streamShapes.js. */
export function createHeartStreams(anatomy, haemodynamics) {
  const geometry = getFlowGeometry(anatomy);
  return [
    ...listStreams(
      createLeftHeartShapes(anatomy, geometry, haemodynamics),
      'leftHeart',
    ),
    ...listStreams(
      createRightHeartShapes(anatomy, geometry, haemodynamics),
      'rightHeart',
    ),
  ];
}
