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

export function FormulaSection({ calculator, values, result }) {
  const { styles } = useTheme();
  return (
    <>
      <SectionHeader title="Formula" />
      <Card style={tw`gap-3 p-4`}>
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
        <View style={tw`gap-1`}>
          {calculator.inputs.map(({ key, symbol, label, baseUnit }) => (
            <AppText key={key} variant="caption" tone="muted">
              {symbol !== label && (
                <AppText variant="caption">{`${symbol}: `}</AppText>
              )}
              {`${label}, in ${baseUnit}`}
            </AppText>
          ))}
        </View>
      </Card>
    </>
  );
}
