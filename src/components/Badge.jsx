import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { getToneColors } from '../theme/palette';
import { FONT_FAMILIES } from '../theme/typography';
import { AppText } from './AppText';

const LABEL_STYLE = { fontFamily: FONT_FAMILIES.medium, fontSize: 12 };

export function Badge({ label, tone = 'muted', style }) {
  const { background } = getToneColors(useTheme().colors, tone);
  return (
    <View
      style={[
        tw`max-w-full self-start rounded-full px-2 py-0.5`,
        { backgroundColor: background },
        style,
      ]}
    >
      <AppText variant="caption" tone={tone} style={LABEL_STYLE}>
        {label}
      </AppText>
    </View>
  );
}
