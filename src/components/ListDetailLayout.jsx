import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { useWindowSize } from '../hooks/useWindowSize';

/** Shows `detail` beside `list` on a wide window, and `list` alone otherwise. */
export function ListDetailLayout({ list, detail }) {
  const { colors, styles } = useTheme();
  const { isWide } = useWindowSize();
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
        {list}
      </View>
      {isWide && <View style={tw`flex-1`}>{detail}</View>}
    </View>
  );
}
