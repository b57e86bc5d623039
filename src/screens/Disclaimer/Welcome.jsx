import { View } from 'react-native';
import tw from 'twrnc';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { ThemeProvider } from '../../context/ThemeContext';
import { useWindowSize } from '../../hooks/useWindowSize';

const LOGO_FRACTION_OF_HEIGHT = 0.17;
const MIN_WINDOW_HEIGHT = 560;

/** The app's name above the disclaimer sheet, on windows tall enough for both. */
export function Welcome() {
  const { height, fontScale, isTablet } = useWindowSize();
  if (height < MIN_WINDOW_HEIGHT * fontScale) {
    return null;
  }
  return (
    <ThemeProvider colorScheme="dark">
      <View
        style={tw.style(
          'items-center justify-center gap-1 px-6',
          isTablet ? 'pb-12' : 'grow pb-5',
        )}
      >
        <AppLogo size={height * LOGO_FRACTION_OF_HEIGHT} />
        <AppText variant="display">Fourchamber</AppText>
        <AppText tone="muted" style={tw`text-center`}>
          Learn echo with a probe in your hand
        </AppText>
      </View>
    </ThemeProvider>
  );
}
