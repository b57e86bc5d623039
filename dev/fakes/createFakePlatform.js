import { PreviewPagerView } from '../preview/PreviewPagerView';
import { createFakePageLoader } from './createFakePageLoader';
import { createFakeStorage } from './createFakeStorage';
import { FakeCanvas } from './FakeCanvas';
import { FakeVideo } from './FakeVideo';

const PHONE_WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

/** Creates the `platform` prop for tests that have neither a phone nor a browser. */
export function createFakePlatform(overrides = {}) {
  return {
    storage: createFakeStorage(),
    Canvas: FakeCanvas,
    PagerView: PreviewPagerView,
    Video: FakeVideo,
    PageLoader: createFakePageLoader(() => 'success'),
    // There is no GL to draw a model with, so the read stays pending.
    loadBinaryAsset: () => new Promise(() => {}),
    waitForGpu: () => {},
    clinicalMedia: {},
    initialWindowMetrics: PHONE_WINDOW_METRICS,
    ...overrides,
  };
}
