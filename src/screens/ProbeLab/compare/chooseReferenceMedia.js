import { DEFAULT_CASE_ID, getCase } from '../../../content/cases';
import { isMediaBundled } from '../../../content/media';
import { getView } from '../../../content/views';
import { isStripMode } from '../../../simulator/imaging/modes/modeSettings';
import { MODE_REFERENCES } from './modeReferences';

/** A colour image must show the same view. A strip must show the same site, from whichever view. */
const listModeMediaIds = ({ mode, viewId, siteId }, caseId) =>
  MODE_REFERENCES.filter(
    reference =>
      reference.caseId === caseId &&
      reference.mode === mode &&
      (isStripMode(mode)
        ? reference.siteId === siteId
        : reference.viewId === viewId),
  ).map(({ mediaId }) => mediaId);

/**
 * The best bundled reference. In the current mode: the case's real scan, else a normal heart. Failing that, in
 * 2D: the case's real clip, else the real normal clip, else the simulated normal loop. `showsOtherHeart` says
 * that a diseased case is being compared with a normal heart. A hidden case is always compared with one.
 */
export function chooseReferenceMedia({ clinicalMedia, isCaseHidden, ...scan }) {
  const caseId = isCaseHidden ? DEFAULT_CASE_ID : scan.caseId;
  const { referenceClipId, simulationAssetId } = getView(scan.viewId);
  const caseModeMediaIds = listModeMediaIds(scan, caseId);
  const caseClipId = getCase(caseId).clipIds[scan.viewId];
  const mediaId =
    [
      ...caseModeMediaIds,
      ...listModeMediaIds(scan, DEFAULT_CASE_ID),
      caseClipId,
      referenceClipId,
    ].find(candidateId => isMediaBundled(candidateId, clinicalMedia)) ??
    simulationAssetId;
  const showsDisease = [...caseModeMediaIds, caseClipId].includes(mediaId);
  return {
    mediaId,
    showsOtherHeart:
      Boolean(isCaseHidden) || (caseId !== DEFAULT_CASE_ID && !showsDisease),
  };
}

/** The bundled real scans of a diseased case, each as `{ mediaId, viewId, mode, siteId? }`. */
export function listRealScans(caseId, clinicalMedia) {
  if (caseId === DEFAULT_CASE_ID) {
    return [];
  }
  return [
    ...Object.entries(getCase(caseId).clipIds).map(([viewId, mediaId]) => ({
      mediaId,
      viewId,
      mode: '2d',
    })),
    ...MODE_REFERENCES.filter(reference => reference.caseId === caseId),
  ].filter(({ mediaId }) => isMediaBundled(mediaId, clinicalMedia));
}
