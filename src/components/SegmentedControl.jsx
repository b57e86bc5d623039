import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function SegmentedControl({
  options,
  value,
  onChange,
  accessibilityLabel,
  style,
}) {
  const { colors, styles } = useTheme();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.well, tw`flex-row flex-wrap`, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            testID={option.testID}
            accessibilityRole="radio"
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={tw`grow p-1`}
          >
            <View
              style={[
                tw`grow items-center justify-center rounded-lg px-1`,
                isSelected && { backgroundColor: colors.accentFill },
              ]}
            >
              <AppText variant="label" tone={isSelected ? 'onAccent' : 'muted'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
