import tw from 'twrnc';
import { AppText } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Touchable';

const MAX_FONT_SCALE = 1.3;

/** A scanner's soft key: the setting's name above its value. With `isLabelHidden`, a long value gets both lines. */
export function SettingButton({
  label,
  valueText,
  isLabelHidden = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      accessibilityLabel={`${label}: ${valueText}`}
      style={[tw`grow items-center justify-center px-1`, style]}
      {...touchableProps}
    >
      {!isLabelHidden && (
        <AppText
          tone="muted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={tw`text-xs`}
        >
          {label}
        </AppText>
      )}
      <AppText
        variant="label"
        tone="accent"
        isTabular
        numberOfLines={isLabelHidden ? 2 : 1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isLabelHidden && tw`text-center text-xs`}
      >
        {valueText}
      </AppText>
    </Touchable>
  );
}
