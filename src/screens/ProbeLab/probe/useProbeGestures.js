import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { MathUtils } from 'three';
import { createProbeGesture } from './createProbeGesture';

/** Small, because the last correction of a drag is only a few points. */
const ACTIVATION_DISTANCE_POINTS = 2;

function createGestures(session) {
  let probeGesture = null;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE_POINTS)
    .averageTouches(true)
    .onBegin(() => {
      probeGesture = createProbeGesture(session);
    })
    .onChange(event =>
      probeGesture.handleDrag({
        delta: { x: event.changeX, y: event.changeY },
        speedPointsPerSecond: Math.hypot(event.velocityX, event.velocityY),
        pointerCount: event.numberOfPointers,
      }),
    );
  const twist = Gesture.Rotation()
    .runOnJS(true)
    .onChange(event =>
      probeGesture.handleTwist(MathUtils.radToDeg(event.rotationChange)),
    );
  return Gesture.Simultaneous(pan, twist);
}

export function useProbeGestures(session) {
  return useMemo(() => createGestures(session), [session]);
}
