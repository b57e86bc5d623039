import { View } from 'react-native';
import tw from 'twrnc';
import { formatResult } from '../../../calculation/evaluateCalculator';
import {
  formatFormula,
  formatWorkedFormula,
} from '../../../calculation/formulaText';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { useTheme } from '../../../context/ThemeContext';

/** A term of the formula, its name if the symbol abbreviates it, and the unit that the formula expects. */
function LegendRow({ input: { symbol, label, baseUnit } }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      style={tw.style('flex-row gap-3 border-t py-2', {
        borderColor: colors.border,
      })}
    >
      <AppText variant="label" style={tw`flex-1`}>
        {symbol}
        {symbol !== label && (
          <AppText variant="caption" tone="muted">{` · ${label}`}</AppText>
        )}
      </AppText>
      <AppText variant="caption" tone="muted">
        {baseUnit}
      </AppText>
    </View>
  );
}

export function FormulaSection({ calculator, values, result }) {
  const { styles } = useTheme();
  return (
    <>
      <SectionHeader title="Formula" />
      <Card style={tw`gap-3 p-4 pb-2`}>
        <AppText testID="calculator-formula" variant="bodyStrong">
          {formatFormula(calculator)}
        </AppText>
        {result.status === 'ok' && (
          <View style={[styles.well, tw`gap-1 p-3`]}>
            <AppText variant="overline" tone="muted">
              With your numbers
            </AppText>
            <AppText testID="calculator-worked-formula" isTabular>
              {formatWorkedFormula(calculator, values)}
            </AppText>
            <AppText variant="bodyStrong" tone="accent" isTabular>
              {`= ${formatResult(calculator, result.value)}`}
            </AppText>
          </View>
        )}
        <View>
          {calculator.inputs.map(input => (
            <LegendRow key={input.key} input={input} />
          ))}
        </View>
      </Card>
    </>
  );
}
