import { useEffect, useState } from 'react';

const SETTLE_DELAY_MS = 900;

/** Returns true once `value` has stopped changing. */
export function useIsSettled(value) {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settledValue === value;
}
