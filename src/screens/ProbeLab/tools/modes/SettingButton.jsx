import tw from 'twrnc';
import { AppText } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Touchable';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** A scanner's soft key: the setting's name above its value. */
export function SettingButton({ label, valueText, style, ...touchableProps }) {
  return (
    <Touchable
      accessibilityLabel={`${label}: ${valueText}`}
      style={[tw`grow items-center justify-center px-1.5`, style]}
      {...touchableProps}
    >
      <AppText tone="muted" style={tw`text-xs`} {...TEXT_PROPS}>
        {label}
      </AppText>
      <AppText variant="label" tone="accent" isTabular {...TEXT_PROPS}>
        {valueText}
      </AppText>
    </Touchable>
  );
}
