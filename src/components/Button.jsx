import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

function getVariantColors(colors, variant) {
  return {
    primary: { color: colors.textOnAccent, backgroundColor: colors.accentFill },
    secondary: { color: colors.accent, backgroundColor: colors.accentTint },
    destructive: { color: colors.error, backgroundColor: colors.errorTint },
    plain: { color: colors.accent },
    disabled: {
      color: colors.textMuted,
      backgroundColor: colors.surfaceRaised,
    },
  }[variant];
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  disabled,
  style,
  ...touchableProps
}) {
  const { color, backgroundColor } = getVariantColors(
    useTheme().colors,
    disabled ? 'disabled' : variant,
  );
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={disabled}
      style={[
        tw`max-w-full flex-row items-center justify-center gap-2 rounded-xl py-2`,
        isCompact ? tw`px-3` : tw`min-h-12 px-5`,
        // A disabled button's label can say what unlocks it, so it is not dimmed.
        tw.style('opacity-100', { backgroundColor }),
        style,
      ]}
      {...touchableProps}
    >
      {Icon && <Icon size={18} color={color} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        style={tw.style('shrink text-center', { color })}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
