import { act, renderHook } from '@testing-library/react-native';
import { createLabSession } from '../../../src/screens/ProbeLab/session/createLabSession';
import { changePose } from '../../../src/screens/ProbeLab/session/labActions';
import { LabSessionContext } from '../../../src/screens/ProbeLab/session/LabSessionContext';
import { useLabelMap } from '../../../src/screens/ProbeLab/session/useLabelMap';

const collectFlags = (flags, labelMap, isPlaneUnchanged) => [
  ...(flags ?? []),
  isPlaneUnchanged,
];

function renderLabelMapHook() {
  const session = createLabSession();
  const wrapper = ({ children }) => (
    <LabSessionContext value={session}>{children}</LabSessionContext>
  );
  return {
    session,
    deliverLabelMap: () => act(() => session.setState({ labelMap: {} })),
    ...renderHook(() => useLabelMap(collectFlags), { wrapper }),
  };
}

test('label maps are requested only while something shows them', () => {
  const { session, deliverLabelMap, unmount } = renderLabelMapHook();
  expect(session.getState().isLabelMapNeeded).toBe(true);
  deliverLabelMap();
  unmount();
  expect(session.getState()).toMatchObject({
    isLabelMapNeeded: false,
    labelMap: null,
  });
});

test('nothing is carried over from the first map after a move, which may show the old slice', () => {
  const { session, deliverLabelMap, result } = renderLabelMapHook();
  [1, 2, 3].forEach(deliverLabelMap);
  changePose(session, { tiltDeg: 20 });
  [1, 2, 3].forEach(deliverLabelMap);
  expect(result.current.slice(2)).toEqual([true, false, false, true]);
});
