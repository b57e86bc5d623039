import AsyncStorage from '@react-native-async-storage/async-storage';
import { Canvas } from '@react-three/fiber/native';
import PagerView from 'react-native-pager-view';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import Video from 'react-native-video';
import { clinicalMedia } from './clinicalMedia';
import { loadBinaryAsset } from './loadBinaryAsset';
import { waitForGpu } from './waitForGpu';
import { WebViewPageLoader } from './WebViewPageLoader';

export const nativePlatform = {
  storage: AsyncStorage,
  Canvas,
  PagerView,
  Video,
  PageLoader: WebViewPageLoader,
  loadBinaryAsset,
  waitForGpu,
  clinicalMedia,
  initialWindowMetrics,
};
