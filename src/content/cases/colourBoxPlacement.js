import { MathUtils } from 'three';

// Shallow sites are seen side on and deep ones end on, so the box goes from wide to tall with depth.
const WIDTH_MM = 68;
const MAX_WIDTH_DEG = 56;
const HEIGHT_TO_DEPTH_RATIO = 1.1;
const MAX_HEIGHT_MM = 120;

/** The `[center, size]` of the smallest interval that holds `values` and `size` about `center`. */
function growInterval(center, size, values) {
  const start = Math.min(center - size / 2, ...values);
  const end = Math.max(center + size / 2, ...values);
  return [(start + end) / 2, end - start];
}

/**
 * The colour box about `site`, grown to hold the `jetEnds`; each is `{ angleDeg, rangeMm }`.
 * If that is too wide, the box keeps the last jet end.
 */
export function placeColourBox(site, jetEnds) {
  const [centerDepthMm, heightMm] = growInterval(
    site.rangeMm,
    Math.min(HEIGHT_TO_DEPTH_RATIO * site.rangeMm, MAX_HEIGHT_MM),
    jetEnds.map(({ rangeMm }) => rangeMm),
  );
  const [centerAngleDeg, neededWidthDeg] = growInterval(
    site.angleDeg,
    MathUtils.radToDeg(WIDTH_MM / site.rangeMm),
    jetEnds.map(({ angleDeg }) => angleDeg),
  );
  const widthDeg = Math.min(neededWidthDeg, MAX_WIDTH_DEG);
  const { angleDeg } = jetEnds.at(-1) ?? site;
  return {
    widthDeg,
    heightMm,
    centerAngleDeg: MathUtils.clamp(
      centerAngleDeg,
      angleDeg - widthDeg / 2,
      angleDeg + widthDeg / 2,
    ),
    centerDepthMm,
  };
}
