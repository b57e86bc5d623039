import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A 36 pt pill inside a 44 pt target. `isOnCard` strengthens the border, because the fill is then the card's. */
export function Chip({
  label,
  icon: Icon,
  isSelected,
  isOnCard = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const color = isSelected ? colors.textOnAccent : colors.text;
  const pillColors = isSelected
    ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
    : {
        backgroundColor: colors.surface,
        borderColor: isOnCard ? colors.borderStrong : colors.border,
      };
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      style={[tw`max-w-full justify-center`, style]}
      {...touchableProps}
    >
      <View
        style={[
          tw`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1`,
          pillColors,
        ]}
      >
        {Icon && <Icon size={16} color={color} />}
        <AppText variant="label" style={tw.style('shrink', { color })}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
