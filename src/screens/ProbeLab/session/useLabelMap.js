import { useEffect, useState } from 'react';
import { useLabSession } from './LabSessionContext';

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
    let previousState = null;
    function readLabelMap() {
      const state = session.getState();
      if (state.labelMap && state.labelMap !== previousState?.labelMap) {
        const isPlaneUnchanged =
          previousState !== null && hasSameScanPlane(previousState, state);
        previousState = state;
        setValue(previousValue =>
          reduceLabelMap(previousValue, state.labelMap, isPlaneUnchanged),
        );
      }
    }
    readLabelMap();
    return session.subscribe(readLabelMap);
  }, [session, reduceLabelMap]);

  return value;
}
