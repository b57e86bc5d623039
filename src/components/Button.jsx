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
  }[variant];
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}) {
  const { color, backgroundColor } = getVariantColors(
    useTheme().colors,
    variant,
  );
  return (
    <Touchable
      accessibilityLabel={label}
      style={[
        tw`flex-row items-center justify-center gap-2 rounded-xl py-2`,
        isCompact ? tw`px-3` : tw`min-h-12 px-5`,
        { backgroundColor },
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
