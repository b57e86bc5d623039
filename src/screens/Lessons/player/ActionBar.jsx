import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { useTheme } from '../../../context/ThemeContext';
import { useContentInsets } from '../../../hooks/useContentInsets';

const VERTICAL_PADDING = 8;

/** A row of buttons fixed under the page, clear of the home bar. */
export function ActionBar({ children }) {
  const { colors } = useTheme();
  const { paddingLeft, paddingRight } = useContentInsets();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={tw.style('items-center border-t', {
        backgroundColor: colors.surface,
        borderColor: colors.border,
        paddingLeft,
        paddingRight,
        paddingTop: VERTICAL_PADDING,
        paddingBottom: Math.max(bottom, VERTICAL_PADDING),
      })}
    >
      <View style={tw`w-full max-w-160 flex-row gap-3`}>{children}</View>
    </View>
  );
}
