import { View } from 'react-native';
import tw from 'twrnc';
import { getUnitOptions } from '../../../calculation/units';
import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useTheme } from '../../../context/ThemeContext';
import { useWindowSize } from '../../../hooks/useWindowSize';

// In points; the second is at a font scale of 1. The width is explicit because Yoga, unlike CSS,
// stretches a content-sized row of growing segments over all the available space.
const PADDING_WIDTH = 48;
const TEXT_WIDTH = 92;

export function UnitPicker({ input, unit, onChange }) {
  const { styles } = useTheme();
  const width = PADDING_WIDTH + TEXT_WIDTH * useWindowSize().fontScale;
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
          { width },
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
      style={{ width }}
    />
  );
}
