import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { FontScaleLimitContext } from '../context/FontScaleLimitContext';

const TABLET_MIN_SHORT_SIDE = 600;
const LIST_DETAIL_MIN_WIDTH = 740;

/** The one source of window size and breakpoints. `isWide` means space for a list beside its detail. */
export function useWindowSize() {
  const { width, height, fontScale } = useWindowDimensions();
  const fontScaleLimit = useContext(FontScaleLimitContext);
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_MIN_SHORT_SIDE;
  return {
    width,
    height,
    fontScale: Math.min(fontScale, fontScaleLimit),
    isLandscape,
    isTablet,
    isPhoneLandscape: isLandscape && !isTablet,
    isWide: isTablet && width >= LIST_DETAIL_MIN_WIDTH,
  };
}
