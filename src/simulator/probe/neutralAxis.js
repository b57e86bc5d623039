// At an acoustic window an operator presses the probe in and aims it at the
// heart before any fine tilt. The neutral axis models that: it is the inward
// skin normal, blended towards each anchor's axis near that anchor. The axes are
// fitted so that every view is centred without rock.
import { Vector3 } from 'three';
import { getSkinNormal } from './skinSurface';

// peakWeight is an anchor's weight at its centre; the skin normal has weight 1.
const ANCHORS = Object.values({
  parasternal: {
    center: new Vector3(28, 58, -6),
    sigmaMm: 40,
    peakWeight: 3,
    axis: new Vector3(0.06, -0.35, -0.93),
    indentationMm: 3,
  },
  apical: {
    center: new Vector3(109, -19, -30),
    sigmaMm: 40,
    peakWeight: 3,
    axis: new Vector3(-0.76, 0.5, -0.42),
    indentationMm: 8,
  },
  // Lateral to the apex the beam swings across to the right ventricle.
  lateralApical: {
    center: new Vector3(120, -14, -41),
    sigmaMm: 7,
    peakWeight: 3,
    axis: new Vector3(-0.98, 0.2, 0.02),
    indentationMm: 8,
  },
  subcostal: {
    center: new Vector3(-7, -54, -4),
    sigmaMm: 26,
    peakWeight: 3,
    axis: new Vector3(0.46, 0.4, -0.79),
    indentationMm: 8,
  },
  abdominal: {
    center: new Vector3(7, -120, -4),
    sigmaMm: 24,
    peakWeight: 3,
    axis: new Vector3(0, -0.12, -0.99),
    indentationMm: 8,
  },
  // The notch's normal changes quickly, so this anchor outweighs it.
  suprasternal: {
    center: new Vector3(4, 163, -67),
    sigmaMm: 25,
    peakWeight: 12,
    axis: new Vector3(0.05, -0.81, -0.58),
    indentationMm: 8,
  },
});

/** Writes skinNormal, neutralAxis and indentationMm of `frame` for `position`. */
export function updateNeutralAxis(frame, position) {
  getSkinNormal(position.x, position.y, frame.skinNormal);
  frame.neutralAxis.copy(frame.skinNormal).negate();
  let totalWeight = 1;
  let weightedIndentationMm = 0;
  for (const { center, sigmaMm, peakWeight, axis, indentationMm } of ANCHORS) {
    const weight =
      peakWeight *
      Math.exp(-center.distanceToSquared(position) / (2 * sigmaMm ** 2));
    frame.neutralAxis.addScaledVector(axis, weight);
    weightedIndentationMm += weight * indentationMm;
    totalWeight += weight;
  }
  frame.neutralAxis.normalize();
  frame.indentationMm = weightedIndentationMm / totalWeight;
}
