import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

// Several of these share a row or a corner of the image; iOS shows a larger label on a long press.
const MAX_LABEL_FONT_SCALE = 1.3;

/** A compact icon above its label, for toolbars and the corners of an image. */
export function ToolButton({
  icon: Icon,
  label,
  isSelected,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      aria-selected={isSelected}
      style={[
        tw`items-center justify-center gap-0.5 rounded-xl px-1 pt-0.5`,
        style,
        isSelected && { backgroundColor: colors.accentTint },
      ]}
      {...touchableProps}
    >
      <Icon size={19} color={isSelected ? colors.accent : colors.text} />
      <AppText
        variant="label"
        tone={isSelected ? 'accent' : 'muted'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={tw`text-xs`}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
