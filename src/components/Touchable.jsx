import { Pressable } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';

/** The base of every control: a button role, a 44 pt target, and pressed and disabled states. */
export function Touchable({ style, disabled, ...pressableProps }) {
  const { styles } = useTheme();
  return (
    <Pressable
      accessibilityRole="button"
      disabled={disabled}
      style={({ pressed }) => [
        tw`min-h-11 min-w-11`,
        disabled && tw`opacity-40`,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}
