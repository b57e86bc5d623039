import ImageOff from 'lucide-react-native/icons/image-off';
import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';

export function MediaPlaceholder({ isClip }) {
  const { colors } = useTheme();
  return (
    <View
      testID="media-placeholder"
      style={[
        tw`absolute inset-0 items-center justify-center gap-2 p-4`,
        { backgroundColor: colors.surface },
      ]}
    >
      <ImageOff size={28} color={colors.textMuted} />
      <AppText variant="label" tone="muted" style={tw`text-center`}>
        {isClip ? 'This clip can’t be played' : 'This image can’t be shown'}
      </AppText>
    </View>
  );
}
