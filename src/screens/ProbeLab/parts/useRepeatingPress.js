import { useEffect, useRef } from 'react';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

/** Pressable props that call `onStep` once for a tap, and repeatedly while the button is held. */
export function useRepeatingPress(onStep) {
  const intervalIdRef = useRef(null);
  const onStepRef = useRef(onStep);
  useEffect(() => {
    onStepRef.current = onStep;
  });
  useEffect(() => () => clearInterval(intervalIdRef.current), []);

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onPress: onStep,
    onLongPress() {
      onStep();
      intervalIdRef.current = setInterval(
        () => onStepRef.current(),
        REPEAT_INTERVAL_MS,
      );
    },
    onPressOut: () => clearInterval(intervalIdRef.current),
  };
}
