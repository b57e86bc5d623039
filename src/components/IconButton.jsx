import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { Touchable } from './Touchable';

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  isSelected,
  variant = 'plain',
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      style={[
        tw`items-center justify-center rounded-full`,
        variant === 'filled' && { backgroundColor: colors.surfaceRaised },
        isSelected && { backgroundColor: colors.accentTint },
        style,
      ]}
      {...touchableProps}
    >
      <Icon size={22} color={isSelected ? colors.accent : colors.text} />
    </Touchable>
  );
}
