import { BufferGeometry, Vector3 } from 'three';

const SEGMENT_COUNT = 28;

/**
 * Cross-sections of a phased-array probe from the lens to the end of the
 * cable stub, as [height, half width, half thickness, superellipse exponent].
 * Probe frame, mm: origin at the lens, +x towards the index marker, +z
 * towards the cable. The shader colours the parts by height.
 */
const SECTIONS = [
  [-0.6, 0.01, 0.01, 2],
  [-0.4, 11, 7.5, 3.4],
  [0.6, 14, 10, 3.6],
  [3, 15.4, 11.4, 3.6],
  [8, 16.6, 12.6, 3.4],
  [15, 18.2, 14, 3.1],
  [22, 19, 14.6, 2.9],
  [29, 18.4, 14, 2.8],
  [37, 16.4, 12.4, 2.6],
  [47, 14.8, 11.4, 2.5],
  [58, 14.4, 11.4, 2.4],
  [68, 13.8, 11.4, 2.3],
  [77, 12, 10.4, 2.2],
  [83, 9.6, 8.8, 2.1],
  [86, 7.2, 7, 2],
  [87.5, 6.2, 6.2, 2],
  [96, 5, 5, 2],
  [106, 3.8, 3.8, 2],
  [108, 3, 3, 2],
  [118, 3, 3, 2],
  [130, 3, 3, 2],
  [142, 3, 3, 2],
  [154, 3, 3, 2],
];
const CABLE_START_MM = 96;
/** The cable curves away from the marker, so that it never covers it. */
const CABLE_CURVATURE_PER_MM = 0.008;

function createRing([heightMm, halfWidthMm, halfThicknessMm, exponent]) {
  const shapeComponent = value =>
    Math.sign(value) * Math.abs(value) ** (2 / exponent);
  const cableLengthMm = Math.max(heightMm - CABLE_START_MM, 0);
  const centerX = -CABLE_CURVATURE_PER_MM * cableLengthMm ** 2;
  return Array.from({ length: SEGMENT_COUNT }, (_, segment) => {
    const angleRad = (2 * Math.PI * segment) / SEGMENT_COUNT;
    return new Vector3(
      centerX + halfWidthMm * shapeComponent(Math.cos(angleRad)),
      halfThicknessMm * shapeComponent(Math.sin(angleRad)),
      heightMm,
    );
  });
}

export function createProbeMesh() {
  const points = SECTIONS.flatMap(createRing);
  const indices = points.slice(SEGMENT_COUNT).flatMap((_, index) => {
    const next =
      index - (index % SEGMENT_COUNT) + ((index + 1) % SEGMENT_COUNT);
    const [above, nextAbove] = [index + SEGMENT_COUNT, next + SEGMENT_COUNT];
    return [index, next, nextAbove, index, nextAbove, above];
  });
  const geometry = new BufferGeometry().setFromPoints(points).setIndex(indices);
  geometry.computeVertexNormals();
  const shading = points.map((_, index) => [
    ...new Vector3().fromBufferAttribute(geometry.attributes.normal, index),
    1,
  ]);
  return { points, indices, attributes: { shading } };
}
