import { MathUtils, Vector3 } from 'three';
import { GROOVE_RANGE_MM } from '../../../src/simulator/scene/heartAttributes';

const { smoothstep } = MathUtils;

/**
 * The parts of the surface, each with a GLSL distance that is about 0 on it
 * and an sRGB colour: reds for oxygenated blood and blues for deoxygenated.
 */
export const SURFACE_PARTS = {
  leftVentricle: { expression: 'lvWall', color: [0.8, 0.23, 0.22] },
  rightVentricle: { expression: 'rvEnvelope - 3.2', color: [0.42, 0.42, 0.72] },
  leftAtrium: { expression: 'leftAtrium - 1.8', color: [0.88, 0.45, 0.47] },
  rightAtrium: {
    expression: 'min(rightAtrium, inferiorVenaCava) - 1.8',
    color: [0.33, 0.5, 0.82],
  },
  aorta: { expression: 'aortaLumen - 1.8', color: [0.93, 0.34, 0.29] },
  pulmonaryArtery: {
    expression: 'pulmonaryArtery - 1.8',
    color: [0.4, 0.6, 0.92],
  },
};
const COLOR_BLEND_MM = 0.8;

function blendPartColors(distances) {
  const color = new Vector3();
  let weightSum = 0;
  for (const [name, part] of Object.entries(SURFACE_PARTS)) {
    const weight = Math.exp(-distances[name] / COLOR_BLEND_MM);
    color.addScaledVector(new Vector3(...part.color), weight);
    weightSum += weight;
  }
  return color.divideScalar(weightSum);
}

/** 1 where a groove's own parts form the surface, and 0 where other parts do. */
const getGrooveWeight = (ownDistanceMm, otherDistanceMm) =>
  smoothstep(otherDistanceMm - ownDistanceMm, -1, 3);

/**
 * Returns the attributes of a surface point, given its distance to each of
 * SURFACE_PARTS. `grooves` holds the signed offsets from the interventricular
 * and atrioventricular grooves, then their weights; the shader draws the
 * epicardial fat and the coronary arteries from them.
 */
export function paintHeartSurface(distances) {
  const ventricles = Math.min(
    distances.leftVentricle,
    distances.rightVentricle,
  );
  const atria = Math.min(distances.leftAtrium, distances.rightAtrium);
  const arteries = Math.min(distances.aorta, distances.pulmonaryArtery);
  return {
    color: [...blendPartColors(distances), 1],
    grooves: [
      (distances.leftVentricle - distances.rightVentricle) / GROOVE_RANGE_MM,
      (ventricles - atria) / GROOVE_RANGE_MM,
      getGrooveWeight(ventricles, Math.min(atria, arteries)),
      getGrooveWeight(Math.min(ventricles, atria), arteries),
    ],
  };
}
