import Diff from 'lucide-react-native/icons/diff';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import tw from 'twrnc';
import {
  formatInputRange,
  isPartialEntry,
  toggleSign,
} from '../../../calculation/fields';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { MAX_FONT_SCALE } from '../../../context/FontScaleLimitContext';
import { useTheme } from '../../../context/ThemeContext';
import { useFocusRing } from '../../../hooks/useFocusRing';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { FONT_FAMILIES } from '../../../theme/typography';
import { FieldSuggestions } from './FieldSuggestions';
import { UnitPicker } from './UnitPicker';
import { useIsSettled } from './useIsSettled';

const NUMBER_STYLE = { fontFamily: FONT_FAMILIES.semibold, fontSize: 18 };
/** In points at a font scale of 1. With less space than this, the unit picker moves under the field. */
const MIN_FIELD_WIDTH = 80;

function describeInput(input, { unit, isSimulated }) {
  const notes = [
    formatInputRange(input, unit),
    input.isMagnitude && 'either sign',
    isSimulated && 'simulated value',
  ];
  return notes.filter(Boolean).join(' · ');
}

/** `form` is the return value of `useCalculatorForm`. The last field has no `nextKey`. */
export function InputField({ input, form, nextKey }) {
  const { colors, colorScheme, styles } = useTheme();
  const { fontScale } = useWindowSize();
  const { isFocused, focusCallbacks, getRingStyle } = useFocusRing();
  const { key, label } = input;
  const { value: field, ref } = useController({
    name: key,
    control: form.control,
  }).field;
  const isSettled = useIsSettled(field.text);
  // Without this delay, typing "175" would flash an error at "1" and at "17".
  const isTyping = isFocused && !isSettled && isPartialEntry(input, field);
  const { error, suggestedUnit } = isTyping ? {} : form.readings[key];
  const message = error ?? describeInput(input, field);
  const ringStyle = error
    ? getRingStyle(colors.error, colors.error)
    : getRingStyle(colors.borderStrong);
  const enterText = text => form.enterText(input, text, field.unit);

  return (
    <View style={tw`gap-1.5`}>
      <AppText variant="label">{label}</AppText>
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        {input.isMagnitude && (
          <IconButton
            icon={Diff}
            variant="filled"
            testID={`sign-toggle-${key}`}
            accessibilityLabel={`Change the sign of ${label}`}
            onPress={() => enterText(toggleSign(field.text))}
          />
        )}
        <TextInput
          ref={ref}
          testID={`calculator-input-${key}`}
          accessibilityLabel={`${label}, ${field.unit}`}
          accessibilityHint={message}
          value={field.text}
          onChangeText={enterText}
          {...focusCallbacks}
          inputMode={input.isInteger ? 'numeric' : 'decimal'}
          // The iOS number pad has no return key; React Native puts this one in a bar above it.
          enterKeyHint={nextKey ? 'next' : 'done'}
          submitBehavior={nextKey ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => nextKey && form.setFocus(nextKey)}
          keyboardAppearance={colorScheme}
          autoComplete="off"
          autoCorrect={false}
          disableFullscreenUI
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            tw.style('min-w-0 grow', { width: MIN_FIELD_WIDTH * fontScale }),
            NUMBER_STYLE,
            ringStyle,
          ]}
        />
        <UnitPicker
          input={input}
          unit={field.unit}
          onChange={unit => form.switchUnit(input, unit)}
        />
      </View>
      <AppText
        testID={`calculator-${error ? 'error' : 'hint'}-${key}`}
        variant="caption"
        tone={error ? 'error' : 'muted'}
      >
        {message}
      </AppText>
      <FieldSuggestions
        input={input}
        field={field}
        suggestedUnit={suggestedUnit}
        form={form}
      />
    </View>
  );
}
