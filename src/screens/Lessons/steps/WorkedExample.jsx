import Calculator from 'lucide-react-native/icons/calculator';
import { View } from 'react-native';
import tw from 'twrnc';
import { appendUnit, formatNumber } from '../../../calculation/formatting';
import { formatWorkedFormula } from '../../../calculation/formulaText';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useOpenItem } from '../../../components/catalogue/useOpenItem';
import { getCalculator } from '../../../content/calculators';
import { formatExampleResult } from '../../../content/lessons/workedExample';
import { useTheme } from '../../../context/ThemeContext';

/** `values` holds the calculator's inputs in base units. */
export function WorkedExample({ calculatorId, values }) {
  const { styles } = useTheme();
  const openCalculator = useOpenItem('calculator');
  const calculator = getCalculator(calculatorId);
  return (
    <Card style={tw`gap-3 p-4`}>
      <AppText variant="overline" tone="muted">
        Worked example
      </AppText>
      <View style={tw`gap-1.5`}>
        {calculator.inputs.map(({ key, label, decimals, baseUnit }) => (
          <View key={key} style={tw`flex-row gap-3`}>
            <AppText tone="muted" style={tw`flex-1`}>
              {label}
            </AppText>
            <AppText isTabular>
              {appendUnit(formatNumber(values[key], decimals), baseUnit)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={[styles.well, tw`gap-1 p-3`]}>
        <AppText variant="label" tone="muted" isTabular>
          {formatWorkedFormula(calculator, values)}
        </AppText>
        <AppText
          testID="example-result"
          variant="heading"
          tone="accent"
          isTabular
        >
          {`${calculator.resultSymbol} = ${formatExampleResult(
            calculatorId,
            values,
          )}`}
        </AppText>
      </View>
      <Button
        testID="example-open-calculator"
        label="Open the calculator"
        accessibilityLabel={`Open the calculator: ${calculator.name}`}
        icon={Calculator}
        variant="secondary"
        onPress={() => openCalculator(calculatorId)}
      />
    </Card>
  );
}
