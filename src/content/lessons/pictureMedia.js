import { getMediaAsset, getMediaSource } from '../media';
import { getView } from '../views';

/** The media that a picture shows: its clinical one if `clinicalMedia` holds the file, else its simulated one. */
export function getPictureMediaId(
  { viewId, mediaId, clinicalMediaId },
  clinicalMedia,
) {
  const view = getView(viewId);
  const preferredAsset = getMediaAsset(
    view?.referenceClipId ?? clinicalMediaId,
  );
  const isBundled =
    preferredAsset && getMediaSource(preferredAsset, clinicalMedia);
  return isBundled ? preferredAsset.id : view?.simulationAssetId ?? mediaId;
}
