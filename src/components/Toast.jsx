import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

const TONE_ICONS = {
  accent: Info,
  success: CircleCheck,
  caution: TriangleAlert,
  error: TriangleAlert,
};
const TOP_GAP = 8;

export function Toast({ message, tone = 'success' }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={tw.style('absolute inset-x-4 items-center', {
        top: insets.top + TOP_GAP,
        pointerEvents: 'none',
      })}
    >
      <Card
        testID="toast"
        style={tw.style(
          'w-full max-w-120 flex-row items-center gap-3 p-3 shadow-lg',
          { borderColor: colors.borderStrong },
        )}
      >
        <IconTile icon={TONE_ICONS[tone]} tone={tone} />
        <AppText variant="label" style={tw`flex-1`}>
          {message}
        </AppText>
      </Card>
    </View>
  );
}
