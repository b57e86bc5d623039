import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SHORT_SIDE = 600;
const LIST_DETAIL_MIN_WIDTH = 740;

/** The one source of window size and breakpoints. `isWide` means room for a list beside its detail. */
export function useWindowSize() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SHORT_SIDE;
  return {
    width,
    height,
    fontScale,
    isLandscape: width > height,
    isTablet,
    isWide: isTablet && width >= LIST_DETAIL_MIN_WIDTH,
  };
}
