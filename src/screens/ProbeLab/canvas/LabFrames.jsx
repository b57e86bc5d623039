import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useRef } from 'react';
import { createFrameLoop } from '../../../simulator/rendering/createFrameLoop';
import { createLabPainter } from '../../../simulator/rendering/createLabPainter';
import { detachPresent } from './labRenderer';

/** A positive priority stops fiber from rendering its own scene. */
const FRAME_PRIORITY = 1;

/**
 * Runs the frame loop inside the Canvas. When Android replaces the GL context,
 * fiber mounts a new instance, which starts again from the session's state.
 */
export function LabFrames({ session, models, waitForGpu, onError }) {
  const renderer = useThree(state => state.gl);
  const invalidate = useThree(state => state.invalidate);
  const size = useThree(state => state.size);
  const frameloop = useThree(state => state.frameloop);
  const loopRef = useRef(null);

  useEffect(() => {
    const loop = createFrameLoop({
      session,
      createPainter: options =>
        createLabPainter(renderer, { ...options, models }),
      presentFrame: detachPresent(renderer),
      waitForGpu: () => waitForGpu(renderer.getContext()),
      getTimeMs: () => performance.now(),
    });
    loopRef.current = loop;
    const unsubscribe = session.subscribe(() => invalidate());
    invalidate();
    return () => {
      unsubscribe();
      loopRef.current = null;
      loop.dispose();
    };
  }, [session, models, renderer, invalidate, waitForGpu]);

  useEffect(() => {
    loopRef.current?.requestRepaint();
    invalidate();
  }, [size, frameloop, invalidate]);

  useFrame(() => {
    try {
      // fiber still delivers a frame that was requested before the loop stopped.
      if (frameloop !== 'never' && loopRef.current?.runFrame()) {
        invalidate();
      }
    } catch (error) {
      loopRef.current = null;
      onError(error);
    }
  }, FRAME_PRIORITY);

  return null;
}
