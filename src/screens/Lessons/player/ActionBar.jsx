import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { useTheme } from '../../../context/ThemeContext';
import { useContentInsets } from '../../../hooks/useContentInsets';
import { useWindowSize } from '../../../hooks/useWindowSize';

const VERTICAL_PADDING = 8;
const LANDSCAPE_PHONE_PADDING = 4;

/** A row of buttons fixed under the page, clear of the home bar. */
export function ActionBar({ isFullWidth = false, children }) {
  const { colors } = useTheme();
  const { paddingLeft, paddingRight } = useContentInsets();
  const { bottom } = useSafeAreaInsets();
  const { isPhoneLandscape } = useWindowSize();
  const padding = isPhoneLandscape ? LANDSCAPE_PHONE_PADDING : VERTICAL_PADDING;
  return (
    <View
      style={tw.style('items-center border-t', {
        backgroundColor: colors.surface,
        borderColor: colors.border,
        paddingLeft,
        paddingRight,
        paddingTop: padding,
        paddingBottom: Math.max(bottom, padding),
      })}
    >
      <View
        style={tw.style('w-full flex-row gap-3', !isFullWidth && 'max-w-180')}
      >
        {children}
      </View>
    </View>
  );
}
