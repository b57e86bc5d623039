import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import tw from 'twrnc';
import { MAX_FONT_SCALE } from '../../context/FontScaleLimitContext';
import { useTheme } from '../../context/ThemeContext';
import { useFocusRing } from '../../hooks/useFocusRing';
import { useWindowSize } from '../../hooks/useWindowSize';
import { IconButton } from '../IconButton';

/** Larger text has space for one word of the placeholder. */
const MAX_PLACEHOLDER_FONT_SCALE = 1.5;

export function SearchField({
  value,
  onChangeText,
  placeholder,
  ...inputProps
}) {
  const { colors, colorScheme, styles } = useTheme();
  const { focusCallbacks, getRingStyle } = useFocusRing();
  const { fontScale } = useWindowSize();
  return (
    <View style={tw`justify-center`}>
      <TextInput
        accessibilityRole="search"
        accessibilityLabel={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={
          fontScale > MAX_PLACEHOLDER_FONT_SCALE ? 'Search' : placeholder
        }
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={colorScheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          tw`min-h-12 pl-10 pr-11`,
          getRingStyle(colors.border),
        ]}
        {...focusCallbacks}
        {...inputProps}
      />
      <View style={tw.style('absolute left-3', { pointerEvents: 'none' })}>
        <Search size={18} color={colors.textMuted} />
      </View>
      {value !== '' && (
        <IconButton
          icon={X}
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
          style={tw`absolute right-0`}
        />
      )}
    </View>
  );
}
