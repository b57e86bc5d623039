import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { getToneColors } from '../theme/palette';

export function IconTile({ icon: Icon, tone = 'accent', size = 36 }) {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View
      style={[
        tw`items-center justify-center`,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: background,
        },
      ]}
    >
      <Icon size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}
