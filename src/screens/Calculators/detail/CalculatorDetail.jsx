import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import { Card } from '../../../components/Card';
import { FontScaleLimitContext } from '../../../context/FontScaleLimitContext';
import { useTheme } from '../../../context/ThemeContext';
import { useContentInsets } from '../../../hooks/useContentInsets';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { SharedValuesNotice } from '../SharedValuesNotice';
import { BandSection } from './BandSection';
import { getBandSetLabel } from './bandSetText';
import { CalculatorNotes } from './CalculatorNotes';
import { FormulaSection } from './FormulaSection';
import { InputField } from './InputField';
import { KeyboardAwareScroll } from './KeyboardAwareScroll';
import { ResultPanel } from './ResultPanel';
import { useCalculatorForm } from './useCalculatorForm';

/** The pinned result must leave a field visible above the keyboard. */
const RESULT_FONT_SCALE_LIMIT = 1.4;
const SIDE_PANE_PADDING = 16;

/**
 * The result is pinned above the form, or beside it on a phone in landscape,
 * where no keyboard can cover it. Give this component the calculator's id as `key`.
 */
export function CalculatorDetail({ calculator, heading }) {
  const { inputs, bandSets } = calculator;
  const { colors, styles } = useTheme();
  const { isPhoneLandscape } = useWindowSize();
  const { paddingLeft, paddingRight, paddingBottom } = useContentInsets();
  const form = useCalculatorForm(calculator);
  const [bandSet, setBandSet] = useState(
    bandSets.find(candidate => !getBandSetLabel(candidate)),
  );
  const ranges = bandSets.length > 0 && (
    <BandSection
      calculator={calculator}
      bandSet={bandSet}
      value={form.result.value}
      onSelect={setBandSet}
    />
  );
  const formula = (
    <FormulaSection
      calculator={calculator}
      values={form.values}
      result={form.result}
    />
  );
  // In landscape, the first section after the form fills the space under the result.
  const sideSection = isPhoneLandscape ? ranges || formula : null;
  const panePadding = {
    paddingLeft,
    paddingRight: isPhoneLandscape ? SIDE_PANE_PADDING : paddingRight,
  };

  return (
    <View style={[styles.screen, isPhoneLandscape && tw`flex-row`]}>
      <View
        style={
          isPhoneLandscape && [
            tw`w-9/20 border-r`,
            { borderColor: colors.border },
          ]
        }
      >
        <View
          style={[
            tw`items-center border-b pb-1 pt-2`,
            panePadding,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          <FontScaleLimitContext value={RESULT_FONT_SCALE_LIMIT}>
            {heading}
            <ResultPanel
              calculator={calculator}
              form={form}
              bandSet={bandSet}
            />
          </FontScaleLimitContext>
        </View>
        {sideSection && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[panePadding, { paddingBottom }]}
          >
            {sideSection}
          </ScrollView>
        )}
      </View>
      <KeyboardAwareScroll>
        <Card style={tw`gap-3.5 p-4`}>
          {inputs.map((input, index) => (
            <InputField
              key={input.key}
              input={input}
              form={form}
              nextKey={inputs[index + 1]?.key}
            />
          ))}
        </Card>
        <SharedValuesNotice />
        {ranges !== sideSection && ranges}
        {formula !== sideSection && formula}
        <CalculatorNotes calculator={calculator} />
      </KeyboardAwareScroll>
    </View>
  );
}
