// A stream says where one flow runs: { flowId, compartment, nodes, orifice? }, in the body frame at
// end-diastole. A node is { point, radiusMm, speed, turbulence }; `speed` multiplies the flow's
// velocity curve, and `turbulence` runs from 0 (laminar) to 1. `compartment` confines the stream to
// the blood of the 'leftHeart', the 'rightHeart' or the 'vessels' outside the heart.
import { Vector3 } from 'three';
import { getCircleAreaCm2 } from './flow';
import { getCurvePeak } from './periodicCurve';

// The velocity holds for about three diameters beyond an orifice (the potential core).
const CORE_LENGTH_RADII = 6;
const MIN_CORE_LENGTH_MM = 12;
const MAX_CORE_FRACTION = 0.7;
// Radius gained per mm as the jet entrains the blood around it.
const JET_SPREAD = 0.17;
const JET_END_VELOCITY_MPS = 0.25;
const JET_MIDDLE_VELOCITY_MPS = 0.9;

export const createNode = (point, radiusMm, speed, turbulence = 0) => ({
  point: new Vector3().copy(point),
  radiusMm,
  speed,
  turbulence,
});

export const getDirection = (from, to) =>
  new Vector3().subVectors(to, from).normalize();

export const movePoint = (point, direction, distanceMm) =>
  new Vector3().copy(point).addScaledVector(direction, distanceMm);

export const getOrificeRadiusMm = ({ areaCm2 }) =>
  Math.sqrt(areaCm2 / getCircleAreaCm2(1));

/** Continuity along a vessel that carries `share` of `flow`: speed is inverse to its area. */
export const createVesselNodes = (flow, path, share) =>
  path.map(node =>
    createNode(
      node,
      node.radiusMm,
      (share * flow.areaCm2) / getCircleAreaCm2(node.radiusMm),
    ),
  );

/** Flow that converges on an orifice at `origin`, and leaves it as a turbulent jet of `lengthMm`. */
export function createJet(flow, { origin, direction, lengthMm }) {
  const radiusMm = getOrificeRadiusMm(flow);
  const peakMps = getCurvePeak(flow.velocityCurve);
  const coreLengthMm = Math.min(
    Math.max(CORE_LENGTH_RADII * radiusMm, MIN_CORE_LENGTH_MM),
    MAX_CORE_FRACTION * lengthMm,
  );
  const createJetNode = (distanceMm, speed, turbulence) =>
    createNode(
      movePoint(origin, direction, distanceMm),
      radiusMm + JET_SPREAD * distanceMm,
      speed,
      turbulence,
    );
  return {
    orifice: { point: new Vector3().copy(origin), direction, radiusMm },
    nodes: [
      createJetNode(0, 1, 0.5),
      createJetNode(coreLengthMm, 1, 1),
      createJetNode(
        (coreLengthMm + lengthMm) / 2,
        JET_MIDDLE_VELOCITY_MPS / peakMps,
        1,
      ),
      createJetNode(lengthMm, JET_END_VELOCITY_MPS / peakMps, 0.3),
    ],
  };
}
