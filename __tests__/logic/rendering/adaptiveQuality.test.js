import { createAdaptiveQuality } from '../../../src/simulator/rendering/adaptiveQuality';

function recordWaits(quality, waitMs, count) {
  for (let index = 0; index < count; index += 1) {
    quality.recordWait(waitMs);
  }
}

test('a wait longer than a frame lowers high quality to medium', () => {
  const quality = createAdaptiveQuality('high');
  quality.recordWait(40);
  expect(quality.getStep().qualityLevel).toBe('medium');
});

test('a wait shorter than a frame changes nothing', () => {
  const quality = createAdaptiveQuality('medium');
  recordWaits(quality, 12, 20);
  expect(quality.getStep()).toMatchObject({
    qualityLevel: 'medium',
    framesPerSecond: 60,
  });
});

test('a GPU that never keeps up ends at low quality and 12 frames a second', () => {
  const quality = createAdaptiveQuality('high');
  recordWaits(quality, 200, 20);
  expect(quality.getStep()).toMatchObject({
    qualityLevel: 'low',
    framesPerSecond: 12,
  });
});

test('an idle GPU rises to high quality and stays there', () => {
  const quality = createAdaptiveQuality('low');
  recordWaits(quality, 1, 60);
  expect(quality.getStep()).toMatchObject({
    qualityLevel: 'high',
    framesPerSecond: 60,
  });
});

test('a level that is too slow is retried at most 3 times in 5 minutes', () => {
  const quality = createAdaptiveQuality('medium');
  let slowSecondCount = 0;
  for (let second = 0; second < 300; second += 1) {
    const isTooSlow = quality.getStep().qualityLevel === 'high';
    slowSecondCount += isTooSlow ? 1 : 0;
    quality.recordWait(isTooSlow ? 60 : 1);
  }
  // The first attempt, and the retries.
  expect(slowSecondCount).toBeLessThanOrEqual(1 + 3);
});
