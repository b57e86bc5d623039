import { useEffect } from 'react';
import { getHint } from '../../../simulator/probe/hints';
import { selectTarget } from './labSelectors';

/** Keeps the session's `hint` in step with its pose; it is null unless `isEnabled`. */
export function useHintUpdates(session, isEnabled) {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let previousPose = null;
    let previousTarget = null;

    function updateHint() {
      const state = session.getState();
      const target = selectTarget(state);
      if (state.pose === previousPose && target === previousTarget) {
        return;
      }
      const previousHint = target === previousTarget ? state.hint : null;
      const hint = getHint(state.pose, target, previousHint);
      previousPose = state.pose;
      previousTarget = target;
      if (hint !== state.hint) {
        session.setState({ hint });
      }
    }

    const unsubscribe = session.subscribe(updateHint);
    updateHint();
    return () => {
      unsubscribe();
      session.setState({ hint: null });
    };
  }, [session, isEnabled]);
}
