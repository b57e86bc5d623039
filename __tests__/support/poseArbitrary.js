import fc from 'fast-check';
import { createPose, MAX_TILT_DEG } from '../../src/simulator/probe/pose';
import { SKIN_BOUNDS_MM } from '../../src/simulator/probe/skinSurface';

// Tenths, because fc.double is uniform over bit patterns and clusters at 0.
const createTenths = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map(tenths => tenths / 10);

/** Any pose that the learner can reach with rock at 0. */
export const poseArbitrary = fc
  .record({
    x: createTenths(SKIN_BOUNDS_MM.minX, SKIN_BOUNDS_MM.maxX),
    y: createTenths(SKIN_BOUNDS_MM.minY, SKIN_BOUNDS_MM.maxY),
    rotationDeg: createTenths(0, 360),
    tiltDeg: createTenths(-MAX_TILT_DEG, MAX_TILT_DEG),
  })
  .map(createPose);
