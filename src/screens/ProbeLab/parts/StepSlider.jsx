import Slider from '@react-native-community/slider';
import { useCallback } from 'react';
import { View } from 'react-native';
import { MathUtils } from 'three';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../context/ThemeContext';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { useLabSelector, useLabSession } from '../session/LabSessionContext';
import { getAdjustableProps } from './adjustableProps';
import { StepButton } from './StepButton';

// Widths in points at a font scale of 1.
const LABEL_WIDTH = 62;
const VALUE_WIDTH = 88;
/** In a narrower row the value moves under the label, to leave the slider space. */
const MIN_INLINE_WIDTH = 400;
/** In a narrower row the value also loses its detail. */
const MIN_DETAIL_WIDTH = 290;

/**
 * One session value with a slider and two step buttons. `control` describes it:
 * `{ id, label, minimum, maximum, step, isCircular?, hintAction?, selectValue(state), applyValue(session, value),
 * formatValue(value), formatDetail?(value) }`.
 */
export function StepSlider({ control }) {
  const { id, label, minimum, maximum, step } = control;
  const { colors } = useTheme();
  const { fontScale } = useWindowSize();
  const session = useLabSession();
  const value = useLabSelector(control.selectValue);
  const suggestedSign = useLabSelector(({ hint }) =>
    hint && hint.action === control.hintAction ? hint.sign : 0,
  );
  const [size, handleLayout] = useMeasuredSize();

  const stepValue = useCallback(
    sign => {
      const nextValue = control.selectValue(session.getState()) + sign * step;
      control.applyValue(
        session,
        control.isCircular
          ? nextValue
          : MathUtils.clamp(nextValue, minimum, maximum),
      );
    },
    [control, session, minimum, maximum, step],
  );

  const rowWidth = (size?.width ?? MIN_DETAIL_WIDTH) / fontScale;
  const isInline = rowWidth >= MIN_INLINE_WIDTH;
  const hasDetailUnderLabel = !isInline && rowWidth >= MIN_DETAIL_WIDTH;
  const labelWidth = hasDetailUnderLabel ? VALUE_WIDTH : LABEL_WIDTH;
  const valueText = [control.formatValue(value), control.formatDetail?.(value)]
    .filter(Boolean)
    .join(' · ');
  const renderStepButton = (sign, verb) => (
    <StepButton
      testID={`${id}-${verb.toLowerCase()}`}
      accessibilityLabel={`${verb} ${label.toLowerCase()}`}
      sign={sign}
      isSuggested={suggestedSign === sign}
      onStep={stepValue}
    />
  );
  const renderValue = (text, style) => (
    <AppText
      testID={`${id}-value`}
      aria-hidden
      variant="label"
      isTabular
      style={style}
    >
      {text}
    </AppText>
  );

  return (
    <View onLayout={handleLayout} style={tw`flex-row items-center`}>
      <View style={tw.style('py-0.5', { minWidth: labelWidth * fontScale })}>
        <AppText
          aria-hidden
          variant={isInline ? 'label' : 'caption'}
          tone="muted"
        >
          {label}
        </AppText>
        {!isInline &&
          renderValue(
            hasDetailUnderLabel ? valueText : control.formatValue(value),
          )}
      </View>
      {renderStepButton(-1, 'Decrease')}
      <View
        testID={`${id}-slider`}
        style={tw`flex-1`}
        {...getAdjustableProps({ label, valueText, onStep: stepValue })}
      >
        <View aria-hidden>
          {/* The slider takes a value of 0 as unset, so its own range starts at 0. */}
          <Slider
            accessibilityLabel={label}
            value={value - minimum}
            maximumValue={maximum - minimum}
            step={step}
            onValueChange={offset =>
              control.applyValue(session, minimum + offset)
            }
            tapToSeek
            minimumTrackTintColor={colors.borderStrong}
            maximumTrackTintColor={colors.borderStrong}
            thumbTintColor={colors.text}
            style={tw`h-11`}
          />
        </View>
      </View>
      {renderStepButton(1, 'Increase')}
      {isInline &&
        renderValue(
          valueText,
          tw.style('mr-3 text-right', { minWidth: VALUE_WIDTH * fontScale }),
        )}
    </View>
  );
}
