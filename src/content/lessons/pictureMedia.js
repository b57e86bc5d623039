import { isMediaBundled } from '../media';
import { getView } from '../views';

/** The media that a picture shows: its clinical one if `clinicalMedia` holds the file, else its simulated one. */
export function getPictureMediaId(
  { viewId, mediaId, clinicalMediaId },
  clinicalMedia,
) {
  const view = getView(viewId);
  const preferredId = view?.referenceClipId ?? clinicalMediaId;
  return isMediaBundled(preferredId, clinicalMedia)
    ? preferredId
    : view?.simulationAssetId ?? mediaId;
}
