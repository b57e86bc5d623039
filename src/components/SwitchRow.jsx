import { Switch, View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ title, subtitle, value, onValueChange, testID }) {
  const { colors } = useTheme();
  return (
    <Touchable
      testID={testID}
      accessibilityRole="switch"
      accessibilityLabel={title}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View aria-hidden style={tw.style('px-2', { pointerEvents: 'none' })}>
            <Switch
              value={value}
              trackColor={{
                false: colors.borderStrong,
                true: colors.accentFill,
              }}
              thumbColor={colors.textOnAccent}
              activeThumbColor={colors.textOnAccent}
            />
          </View>
        }
      />
    </Touchable>
  );
}
