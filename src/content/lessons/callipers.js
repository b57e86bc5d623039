import { getGroundTruth } from '../../simulator/anatomy/groundTruth';
import { convertBodyToImage } from '../../simulator/imaging/sectorGeometry';
import { getProbeFrame } from '../../simulator/probe/probeFrame';
import { DEFAULT_CASE_ID } from '../cases';
import { getViewTarget } from '../views';
import { getClipOverlay } from '../views/overlays';

/**
 * Returns `{ lengthId, endPoints }` for each of the normal heart's `lengthIds`, in fractions of the
 * frame of `mediaId`, which must be a still of the length's own view and phase.
 */
export function getCallipers({ mediaId, lengthIds }) {
  const { aspectRatio, sector } = getClipOverlay(mediaId);
  const fractionPerMm = sector.depthFraction / sector.depthMm;
  return lengthIds.map(lengthId => {
    const { viewId, endPoints } =
      getGroundTruth(DEFAULT_CASE_ID).lengths[lengthId];
    const probeFrame = getProbeFrame(getViewTarget(viewId).pose);
    return {
      lengthId,
      endPoints: endPoints
        .map(bodyPoint => convertBodyToImage(probeFrame, bodyPoint))
        .map(({ x, y }) => ({
          x: sector.apexX + (x * fractionPerMm) / aspectRatio,
          y: sector.apexY + y * fractionPerMm,
        })),
    };
  });
}
