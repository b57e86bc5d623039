import { useEffect, useState } from 'react';
import { maskDiagnosis } from '../tools/cases/maskDiagnosis';
import { useLabSession } from './LabSessionContext';

/** A map shows the frame before the one in which it arrives, so the first after a move may show the old slice. */
const SETTLED_MAP_COUNT = 2;

function changeConsumerCount(session, delta) {
  const state = session.getState();
  const labelMapConsumerCount = state.labelMapConsumerCount + delta;
  const isLabelMapNeeded = labelMapConsumerCount > 0;
  session.setState({
    labelMapConsumerCount,
    isLabelMapNeeded,
    labelMap: isLabelMapNeeded ? state.labelMap : null,
  });
}

const hasSameScanPlane = (first, second) =>
  first.pose === second.pose &&
  first.caseId === second.caseId &&
  first.depthMm === second.depthMm;

/**
 * Folds each new label map into a value, which is null until the first map arrives:
 * `reduceLabelMap(previousValue, labelMap, isPlaneUnchanged)`, where the last argument says that the previous map
 * showed the same slice. A readback blocks on the GPU, so the renderer makes them only while this hook is mounted.
 */
export function useLabelMap(reduceLabelMap) {
  const session = useLabSession();
  const [value, setValue] = useState(null);

  useEffect(() => {
    changeConsumerCount(session, 1);
    return () => changeConsumerCount(session, -1);
  }, [session]);

  useEffect(() => {
    const applyLabelMap = (labelMap, isPlaneUnchanged) =>
      labelMap &&
      setValue(previousValue =>
        reduceLabelMap(
          previousValue,
          session.getState().isCaseHidden ? maskDiagnosis(labelMap) : labelMap,
          isPlaneUnchanged,
        ),
      );
    let previousLabelMap = session.getState().labelMap;
    let previousArrivalState = null;
    let samePlaneMapCount = 0;
    applyLabelMap(previousLabelMap, false);

    return session.subscribe(() => {
      const state = session.getState();
      if (state.labelMap !== previousLabelMap) {
        const isSamePlane =
          previousArrivalState && hasSameScanPlane(previousArrivalState, state);
        samePlaneMapCount = isSamePlane ? samePlaneMapCount + 1 : 0;
        previousLabelMap = state.labelMap;
        previousArrivalState = state;
        applyLabelMap(state.labelMap, samePlaneMapCount >= SETTLED_MAP_COUNT);
      }
    });
  }, [session, reduceLabelMap]);

  return value;
}
