import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { useTheme } from '../context/ThemeContext';
import { preventLineBreaks } from '../utils/text';

// The longest title then fits three lines between the buttons.
const MAX_TITLE_FONT_SCALE = 1.3;

/** A title such as "Aortic valve area (continuity, VTI)" wraps before its parenthesis. */
const formatTitle = title => title?.replace(/\(.*\)/, preventLineBreaks);

/** The flat, centred header of a stack screen. Takes the props of native-stack's `header` option. */
export function ScreenHeader({ navigation, options, back }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        tw`border-b`,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={tw`min-h-12 flex-row items-center gap-1 px-1`}>
        <View style={tw`min-w-11`}>
          {back && (
            <IconButton
              icon={ChevronLeft}
              accessibilityLabel="Back"
              testID="header-back"
              onPress={navigation.goBack}
            />
          )}
        </View>
        <AppText
          variant="heading"
          accessibilityRole="header"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={tw`flex-1 py-1 text-center`}
        >
          {formatTitle(options.title)}
        </AppText>
        <View style={tw`min-w-11`}>{options.headerRight?.({})}</View>
      </View>
    </View>
  );
}
