// At an acoustic window an operator presses the probe in and aims it at the
// heart before any fine tilt. The neutral axis models that: it is the inward
// skin normal, blended towards each window's axis near that window.
import { getSkinNormal } from './skinSurface';

// Weight of a window's axis at its centre; the skin normal has weight 1.
const PEAK_WEIGHT = 3;

const WINDOW_ANCHORS = [
  {
    windowId: 'parasternal',
    centre: { x: 35, y: 52 },
    sigmaMm: 40,
    axis: { x: -0.09, y: -0.25, z: -0.96 },
    indentationMm: 16,
  },
  {
    windowId: 'apical',
    centre: { x: 116, y: -27 },
    sigmaMm: 40,
    axis: { x: -0.72, y: 0.51, z: -0.47 },
    indentationMm: 28,
  },
  {
    windowId: 'subcostal',
    centre: { x: -3, y: -46 },
    sigmaMm: 26,
    axis: { x: 0.34, y: 0.3, z: -0.89 },
    indentationMm: 14,
  },
  {
    windowId: 'suprasternal',
    centre: { x: 0, y: 160 },
    sigmaMm: 30,
    axis: { x: -0.14, y: -0.86, z: -0.49 },
    indentationMm: 8,
  },
];

/** Writes skinNormal, neutralAxis and indentationMm of `frame` for `position`. */
export function updateNeutralAxis(frame, { x, y }) {
  frame.neutralAxis.copy(getSkinNormal(x, y, frame.skinNormal)).negate();
  let totalWeight = 1;
  let weightedIndentationMm = 0;
  for (const { centre, sigmaMm, axis, indentationMm } of WINDOW_ANCHORS) {
    const distanceSquared = (x - centre.x) ** 2 + (y - centre.y) ** 2;
    const weight =
      PEAK_WEIGHT * Math.exp(-distanceSquared / (2 * sigmaMm ** 2));
    frame.neutralAxis.addScaledVector(axis, weight);
    weightedIndentationMm += weight * indentationMm;
    totalWeight += weight;
  }
  frame.neutralAxis.normalize();
  frame.indentationMm = weightedIndentationMm / totalWeight;
}
