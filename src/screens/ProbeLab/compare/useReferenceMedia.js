import { usePlatform } from '../../../context/PlatformContext';
import { useLabSelector } from '../session/LabSessionContext';
import { chooseReferenceMedia } from './chooseReferenceMedia';

export function useReferenceMedia() {
  const { clinicalMedia } = usePlatform();
  return chooseReferenceMedia({
    viewId: useLabSelector(state => state.viewId),
    caseId: useLabSelector(state => state.caseId),
    isCaseHidden: useLabSelector(state => state.isCaseHidden),
    mode: useLabSelector(state => state.mode),
    siteId: useLabSelector(state => state.siteId),
    clinicalMedia,
  });
}
