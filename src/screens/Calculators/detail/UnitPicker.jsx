import tw from 'twrnc';
import { getUnitOptions } from '../../../calculation/units';
import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useWindowSize } from '../../../hooks/useWindowSize';

// In points; the second is at a font scale of 1. The width is explicit because Yoga, unlike CSS,
// stretches a content-sized row of growing segments over all the available space.
const PADDING_WIDTH = 48;
const TEXT_WIDTH = 92;
/** A fixed unit is as wide as a picker, so that the fields align, until that would push it under its field. */
const MAX_ALIGNED_FONT_SCALE = 1.15;

export function UnitPicker({ input, unit, onChange }) {
  const { fontScale } = useWindowSize();
  const width = PADDING_WIDTH + TEXT_WIDTH * fontScale;
  const options = getUnitOptions(input).map(option => ({
    value: option,
    label: option,
    testID: `unit-option-${input.key}-${option}`,
  }));
  if (options.length === 1) {
    return (
      <AppText
        testID={options[0].testID}
        tone="muted"
        style={[tw`pl-1`, fontScale <= MAX_ALIGNED_FONT_SCALE && { width }]}
      >
        {unit}
      </AppText>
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
