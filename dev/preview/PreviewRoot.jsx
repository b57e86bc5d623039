import { useFonts } from 'expo-font';
import { View } from 'react-native';
import App from '../../App';
import { FONT_FAMILIES } from '../../src/theme/typography';
import { previewPlatform } from './previewPlatform';

// The phone app embeds these at build time.
const FONT_FILES = {
  [FONT_FAMILIES.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [FONT_FAMILIES.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [FONT_FAMILIES.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
};
const ROOT_STYLE = { flex: 1, userSelect: 'none' };

export function PreviewRoot() {
  const [areFontsLoaded] = useFonts(FONT_FILES);
  return (
    <View style={ROOT_STYLE}>
      {areFontsLoaded && <App platform={previewPlatform} />}
    </View>
  );
}
