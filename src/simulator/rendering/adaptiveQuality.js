/**
 * From the cheapest to the best. expo-gl queues frames without limit, so a GPU
 * that cannot keep up at the lowest quality level is also given fewer frames.
 */
const QUALITY_STEPS = [
  { qualityLevel: 'low', framesPerSecond: 10 },
  { qualityLevel: 'low', framesPerSecond: 20 },
  { qualityLevel: 'low', framesPerSecond: 30 },
  { qualityLevel: 'medium', framesPerSecond: 30 },
  { qualityLevel: 'medium', framesPerSecond: 60 },
  { qualityLevel: 'high', framesPerSecond: 60 },
];

/** One display frame, and a margin for the wait for vertical sync. */
const SLOW_WAIT_MS = 20;
const IDLE_WAIT_MS = 5;
const IDLE_CHECKS_BEFORE_RAISING = 3;
/** A step that proved too slow needs this many times more idle checks before it is tried again. */
const RETRY_BACKOFF_FACTOR = 4;

/** Chooses a quality step from how long `waitForGpu` blocks. */
export function createAdaptiveQuality(initialQualityLevel) {
  const requiredIdleCounts = QUALITY_STEPS.map(
    () => IDLE_CHECKS_BEFORE_RAISING,
  );
  let stepIndex = QUALITY_STEPS.map(step => step.qualityLevel).lastIndexOf(
    initialQualityLevel,
  );
  let idleCount = 0;

  return {
    getStep: () => QUALITY_STEPS[stepIndex],

    recordWait(waitMs) {
      idleCount = waitMs <= IDLE_WAIT_MS ? idleCount + 1 : 0;
      if (waitMs > SLOW_WAIT_MS && stepIndex > 0) {
        requiredIdleCounts[stepIndex] *= RETRY_BACKOFF_FACTOR;
        stepIndex -= 1;
      } else if (idleCount >= (requiredIdleCounts[stepIndex + 1] ?? Infinity)) {
        stepIndex += 1;
        idleCount = 0;
      }
    },
  };
}
