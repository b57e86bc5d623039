import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const ENTRY_OFFSET_POINTS = 120;
const DURATION_MS = 200;
const DISMISS_DISTANCE_POINTS = 80;

function animateToRest(translateY, durationMs) {
  Animated.timing(translateY, {
    toValue: 0,
    duration: durationMs,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Slides a sheet in, and calls `onClose` when its header is dragged down. */
export function useSheetMotion(onClose) {
  const durationMs = useReducedMotion() ? 0 : DURATION_MS;
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET_POINTS));

  useEffect(
    () => animateToRest(translateY, durationMs),
    [translateY, durationMs],
  );

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        // A native Modal claims every unclaimed touch at its start, and its children are not asked again.
        onStartShouldSetPanResponder: () => Boolean(onClose),
        onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(dy, 0)),
        onPanResponderEnd: (_, { dy }) =>
          dy > DISMISS_DISTANCE_POINTS
            ? onClose()
            : animateToRest(translateY, durationMs),
        onPanResponderTerminate: () => animateToRest(translateY, durationMs),
      }),
    [onClose, translateY, durationMs],
  );

  return { translateY, panHandlers };
}
