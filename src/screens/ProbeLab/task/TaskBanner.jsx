import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useTheme } from '../../../context/ThemeContext';
import { getToneColors } from '../../../theme/palette';

const MAX_FONT_SCALE = 1.4;

/** The lab's header during a lesson task. `children` are at its right end. */
export function TaskBanner({ title, subtitle, tone = 'accent', children }) {
  const navigation = useNavigation();
  const { background } = getToneColors(useTheme().colors, tone);
  return (
    <View
      testID="task-banner"
      style={tw.style(
        'mx-2 my-1 flex-row items-center rounded-2xl py-0.5 pr-1.5',
        { backgroundColor: background },
      )}
    >
      <IconButton
        testID="task-leave"
        icon={X}
        accessibilityLabel="Leave the task"
        onPress={navigation.goBack}
      />
      <View accessible accessibilityRole="header" style={tw`flex-1 pr-1`}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={tw`text-sm`}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          tone={tone}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}
