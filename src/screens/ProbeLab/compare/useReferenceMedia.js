import { usePlatform } from '../../../context/PlatformContext';
import { useLabSelector } from '../session/LabSessionContext';
import { chooseReferenceMedia } from './chooseReferenceMedia';

export function useReferenceMedia() {
  const { clinicalMedia } = usePlatform();
  const viewId = useLabSelector(state => state.viewId);
  const caseId = useLabSelector(state => state.caseId);
  return chooseReferenceMedia({ viewId, caseId, clinicalMedia });
}
