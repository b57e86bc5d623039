import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CONTENT_PADDING = 16;

/** Returns the padding that keeps scrolling content clear of the notch and the home bar. */
export function useContentInsets() {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: CONTENT_PADDING,
    paddingLeft: CONTENT_PADDING + insets.left,
    paddingRight: CONTENT_PADDING + insets.right,
    paddingBottom: CONTENT_PADDING + insets.bottom,
  };
}
