// Image points are { x, y } in mm from the sector apex: +x towards the marker
// (screen right), +y along the central beam (screen down).

export const SECTOR_ANGLE_DEG = 84;
export const SECTOR_ANGLE_RAD = (SECTOR_ANGLE_DEG * Math.PI) / 180;
/** Width of the sector divided by its depth. */
export const SECTOR_ASPECT_RATIO = 2 * Math.sin(SECTOR_ANGLE_RAD / 2);
/** The apex is virtual: no echo is drawn nearer than this range. */
export const MINIMUM_RANGE_MM = 3;

const MARGIN_FRACTION = 0.02;

/**
 * Fits the sector into a viewport of `width` by `height` points. `zoom`
 * magnifies it, and moves the image point `zoomCenter` (by default the middle
 * of the sector) towards the middle of the viewport.
 */
export function createSectorLayout(
  { width, height, depthMm, zoom = 1, zoomCenter },
  layout = {},
) {
  const fittedDepth =
    Math.min(height, width / SECTOR_ASPECT_RATIO) * (1 - 2 * MARGIN_FRACTION);
  // Reaches 1 at a zoom of 2, so that the layout is continuous at a zoom of 1.
  const centeringFraction = zoomCenter ? Math.min(zoom - 1, 1) : 0;
  const centerX = centeringFraction * (zoomCenter?.x ?? 0);
  const centerY =
    depthMm / 2 + centeringFraction * ((zoomCenter?.y ?? 0) - depthMm / 2);
  layout.pointsPerMm = (zoom * fittedDepth) / depthMm;
  layout.apexX = width / 2 - centerX * layout.pointsPerMm;
  layout.apexY = height / 2 - centerY * layout.pointsPerMm;
  return layout;
}

export const convertImageToViewport = (
  { apexX, apexY, pointsPerMm },
  { x, y },
) => ({
  x: apexX + x * pointsPerMm,
  y: apexY + y * pointsPerMm,
});

export const convertViewportToImage = (
  { apexX, apexY, pointsPerMm },
  { x, y },
) => ({
  x: (x - apexX) / pointsPerMm,
  y: (y - apexY) / pointsPerMm,
});

/** `angleRad` is 0 on the central beam and positive towards the marker. */
export const convertImageToPolar = ({ x, y }) => ({
  angleRad: Math.atan2(x, y),
  rangeMm: Math.hypot(x, y),
});

export const convertPolarToImage = ({ angleRad, rangeMm }) => ({
  x: rangeMm * Math.sin(angleRad),
  y: rangeMm * Math.cos(angleRad),
});

export function isInsideSector(imagePoint, depthMm) {
  const { angleRad, rangeMm } = convertImageToPolar(imagePoint);
  return Math.abs(angleRad) <= SECTOR_ANGLE_RAD / 2 && rangeMm <= depthMm;
}

export const convertImageToBody = ({ origin, beam, marker }, { x, y }) => ({
  x: origin.x + x * marker.x + y * beam.x,
  y: origin.y + x * marker.y + y * beam.y,
  z: origin.z + x * marker.z + y * beam.z,
});

/** Projects a body point onto the image; `elevationMm` is its unsigned distance from the plane. */
export function convertBodyToImage({ origin, beam, marker }, bodyPoint) {
  const dx = bodyPoint.x - origin.x;
  const dy = bodyPoint.y - origin.y;
  const dz = bodyPoint.z - origin.z;
  const x = dx * marker.x + dy * marker.y + dz * marker.z;
  const y = dx * beam.x + dy * beam.y + dz * beam.z;
  const elevationSquared = dx * dx + dy * dy + dz * dz - x * x - y * y;
  return { x, y, elevationMm: Math.sqrt(Math.max(elevationSquared, 0)) };
}
