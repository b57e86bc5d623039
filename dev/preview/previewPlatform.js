import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import Video from 'react-native-video';
import { clinicalMedia } from '../../src/platform/clinicalMedia';
import { createFakePageLoader } from '../fakes/createFakePageLoader';
import { FakeCanvas } from '../fakes/FakeCanvas';
import { PreviewCanvas } from './PreviewCanvas';
import { PreviewPagerView } from './PreviewPagerView';
import { waitForGpu } from './waitForGpu';

const query = new URLSearchParams(window.location.search);

async function loadBinaryAsset(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return response.arrayBuffer();
}

// The preview loads no source page. `?page=error`, `timeout` or `crash` selects a failure.
function getPageOutcome() {
  return navigator.onLine ? query.get('page') ?? 'success' : 'error';
}

export const previewPlatform = {
  storage: AsyncStorage,
  // `?gl=off` skips software rendering, for checks of the other tabs.
  Canvas: query.get('gl') === 'off' ? FakeCanvas : PreviewCanvas,
  PagerView: PreviewPagerView,
  Video,
  PageLoader: createFakePageLoader(getPageOutcome),
  loadBinaryAsset,
  waitForGpu,
  clinicalMedia,
};
