import { useEffect, useRef } from 'react';
import { MS_PER_S } from '../../../calculation/units';

/** Counts time only while `isRunning`. Returns a function that reads the seconds counted and resets them to 0. */
export function useStopwatch(isRunning) {
  const stopwatchRef = useRef({ countedMs: 0, startTimeMs: null });

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const stopwatch = stopwatchRef.current;
    stopwatch.startTimeMs = performance.now();
    return () => {
      stopwatch.countedMs += performance.now() - stopwatch.startTimeMs;
      stopwatch.startTimeMs = null;
    };
  }, [isRunning]);

  return function takeElapsedSeconds() {
    const stopwatch = stopwatchRef.current;
    const nowMs = performance.now();
    const elapsedMs =
      stopwatch.countedMs + nowMs - (stopwatch.startTimeMs ?? nowMs);
    stopwatch.countedMs = 0;
    stopwatch.startTimeMs = isRunning ? nowMs : null;
    return elapsedMs / MS_PER_S;
  };
}
