import { DEFAULT_CASE_ID, getCase } from '../../../content/cases';
import { getMediaAsset, getMediaSource } from '../../../content/media';
import { getView } from '../../../content/views';

/**
 * The best bundled reference for a view: the case's real clip, else the real normal clip, else the simulated
 * normal loop. `showsOtherHeart` says that a diseased case is being compared with a normal heart.
 */
export function chooseReferenceMedia({ viewId, caseId, clinicalMedia }) {
  const isBundled = mediaId => {
    const asset = getMediaAsset(mediaId);
    return Boolean(asset && getMediaSource(asset, clinicalMedia));
  };
  const { referenceClipId, simulationAssetId } = getView(viewId);
  const caseClipId = getCase(caseId).clipIds[viewId];
  const mediaId =
    [caseClipId, referenceClipId].find(isBundled) ?? simulationAssetId;
  return {
    mediaId,
    showsOtherHeart: caseId !== DEFAULT_CASE_ID && mediaId !== caseClipId,
  };
}
