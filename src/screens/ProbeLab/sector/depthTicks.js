import { MM_PER_CM } from '../../../calculation/units';
import {
  convertImageToViewport,
  convertPolarToImage,
  SECTOR_ANGLE_RAD,
} from '../../../simulator/imaging/sectorGeometry';

const TICKS_PER_NUMBER = 5;
export const NUMBER_INTERVAL_MM = TICKS_PER_NUMBER * MM_PER_CM;

/** The viewport point `offsetPoints` outside the sector's right edge, at `rangeMm` from the apex. */
export function getEdgePoint(layout, rangeMm, offsetPoints) {
  const angleRad = SECTOR_ANGLE_RAD / 2;
  const { x, y } = convertImageToViewport(
    layout,
    convertPolarToImage({ angleRad, rangeMm }),
  );
  return {
    x: x + offsetPoints * Math.cos(angleRad),
    y: y - offsetPoints * Math.sin(angleRad),
  };
}

/** One tick per centimetre; every fifth has a number. */
export function getDepthTicks(depthMm) {
  return Array.from({ length: Math.floor(depthMm / MM_PER_CM) }, (_, index) => {
    const depthCm = index + 1;
    return {
      depthCm,
      rangeMm: depthCm * MM_PER_CM,
      isNumbered: depthCm % TICKS_PER_NUMBER === 0,
    };
  });
}
