export const HOLD_DURATION_MS = 1000;

/**
 * Calls `onComplete` once `isOnTarget(state)` has held for HOLD_DURATION_MS without a break, and
 * `onHoldingChange(isHolding)` as each attempt starts or breaks. It checks every state, not every render,
 * so a dip between two renders restarts the hold. Returns a function that stops watching.
 */
export function watchHold(
  session,
  { isOnTarget, onHoldingChange, onComplete },
) {
  let timeoutId = null;

  function setHolding(isHolding) {
    if (isHolding === (timeoutId !== null)) {
      return;
    }
    clearTimeout(timeoutId);
    timeoutId = isHolding ? setTimeout(onComplete, HOLD_DURATION_MS) : null;
    onHoldingChange(isHolding);
  }

  const checkState = () => setHolding(isOnTarget(session.getState()));
  const unsubscribe = session.subscribe(checkState);
  checkState();

  return () => {
    unsubscribe();
    setHolding(false);
  };
}
