import { View } from 'react-native';
import tw from 'twrnc';
import { getUnitOptions } from '../../../calculation/units';
import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useTheme } from '../../../context/ThemeContext';

const PICKER_STYLE = tw`min-w-33`;

export function UnitPicker({ input, unit, onChange }) {
  const { styles } = useTheme();
  const options = getUnitOptions(input).map(option => ({
    value: option,
    label: option,
    testID: `unit-option-${input.key}-${option}`,
  }));
  if (options.length === 1) {
    return (
      <View
        testID={options[0].testID}
        style={[
          styles.well,
          PICKER_STYLE,
          tw`min-h-11 items-center justify-center px-3`,
        ]}
      >
        <AppText variant="label" tone="muted">
          {unit}
        </AppText>
      </View>
    );
  }
  return (
    <SegmentedControl
      accessibilityLabel={`Unit of ${input.label}`}
      options={options}
      value={unit}
      onChange={onChange}
      style={PICKER_STYLE}
    />
  );
}
