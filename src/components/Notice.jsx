import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { getToneColors } from '../theme/palette';
import { AppText } from './AppText';

export function Notice({
  message,
  tone = 'accent',
  icon: Icon = Info,
  style,
  testID,
}) {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View
      testID={testID}
      style={[
        tw`flex-row gap-2.5 rounded-xl p-3`,
        { backgroundColor: background },
        style,
      ]}
    >
      <Icon size={18} color={foreground} />
      <AppText variant="label" tone={tone} style={tw`flex-1`}>
        {message}
      </AppText>
    </View>
  );
}
