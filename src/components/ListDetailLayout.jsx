import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { useWindowSize } from '../hooks/useWindowSize';

/**
 * Shows `detail` beside `list` on a wide window, and `list` alone otherwise.
 * `isDetailRetained` keeps `detail` mounted while it is hidden, so that its input survives a rotation.
 */
export function ListDetailLayout({ list, detail, isDetailRetained = false }) {
  const { colors, styles } = useTheme();
  const { isWide } = useWindowSize();
  // The tab bar already clears the bottom inset, and each pane touches only one side of the window.
  const insets = { ...useSafeAreaInsets(), bottom: 0 };
  return (
    <View style={[styles.screen, tw`flex-row`]}>
      <View
        style={
          isWide
            ? [
                tw`w-2/5 min-w-85 max-w-105 border-r`,
                { borderColor: colors.border },
              ]
            : tw`flex-1`
        }
      >
        <SafeAreaInsetsContext
          value={isWide ? { ...insets, right: 0 } : insets}
        >
          {list}
        </SafeAreaInsetsContext>
      </View>
      {(isWide || isDetailRetained) && (
        <View style={isWide ? tw`flex-1` : tw`hidden`}>
          <SafeAreaInsetsContext value={{ ...insets, left: 0 }}>
            {detail}
          </SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}
