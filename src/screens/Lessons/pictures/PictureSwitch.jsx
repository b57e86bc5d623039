import { SegmentedControl } from '../../../components/SegmentedControl';

/** Selects which of a picture's `options` is shown. They share one frame, so that the difference stands out. */
export function PictureSwitch({ options, optionIndex, onChange }) {
  return (
    <SegmentedControl
      accessibilityLabel="Picture shown"
      options={options.map(({ label }, index) => ({
        value: index,
        label,
        testID: `picture-option-${index}`,
      }))}
      value={optionIndex}
      onChange={onChange}
    />
  );
}
