/**
 * From the cheapest to the best. expo-gl queues frames without limit, so a GPU
 * that cannot keep up at the lowest quality level is also given fewer frames.
 * `maximumWaitMs` is the longest that one frame may take to finish.
 */
const QUALITY_STEPS = [
  { qualityLevel: 'low', framesPerSecond: 12, maximumWaitMs: Infinity },
  { qualityLevel: 'low', framesPerSecond: 20, maximumWaitMs: 50 },
  { qualityLevel: 'low', framesPerSecond: 30, maximumWaitMs: 30 },
  { qualityLevel: 'medium', framesPerSecond: 30, maximumWaitMs: 25 },
  { qualityLevel: 'medium', framesPerSecond: 60, maximumWaitMs: 17 },
  { qualityLevel: 'high', framesPerSecond: 60, maximumWaitMs: 17 },
];

/** The next step is tried once frames take at most this fraction of its maximum. */
const HEADROOM_FRACTION = 0.6;
const FAST_CHECKS_BEFORE_RAISING = 2;
/** A step that proved too slow needs this many times more fast checks before it is tried again. */
const RETRY_BACKOFF_FACTOR = 5;

/** Chooses a quality step from how long `waitForGpu` blocks just after a frame was submitted. */
export function createAdaptiveQuality(initialQualityLevel) {
  const requiredFastCounts = QUALITY_STEPS.map(
    () => FAST_CHECKS_BEFORE_RAISING,
  );
  let stepIndex = QUALITY_STEPS.map(step => step.qualityLevel).lastIndexOf(
    initialQualityLevel,
  );
  let fastCount = 0;

  return {
    getStep: () => QUALITY_STEPS[stepIndex],

    recordWait(waitMs) {
      const nextStep = QUALITY_STEPS[stepIndex + 1];
      const hasHeadroom =
        nextStep && waitMs <= HEADROOM_FRACTION * nextStep.maximumWaitMs;
      fastCount = hasHeadroom ? fastCount + 1 : 0;
      if (waitMs > QUALITY_STEPS[stepIndex].maximumWaitMs) {
        requiredFastCounts[stepIndex] *= RETRY_BACKOFF_FACTOR;
        stepIndex -= 1;
      } else if (
        hasHeadroom &&
        fastCount >= requiredFastCounts[stepIndex + 1]
      ) {
        stepIndex += 1;
        fastCount = 0;
      }
    },
  };
}
