import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import { memo } from 'react';
import tw from 'twrnc';
import { AppText } from '../../../../../components/AppText';
import { Chip } from '../../../../../components/Chip';
import {
  createResult,
  listResults,
} from '../../../../../simulator/measurement/report';
import { listCalculatorOffers } from './calculatorOffers';
import { ChipRow } from './ChipRow';

/** An LV trace also shows the biplane EF, or how to get one. */
export const CalculatorChips = memo(function CalculatorChipsContent({
  callipers,
  calliper,
}) {
  const navigation = useNavigation();
  const results = listResults(callipers);
  const result = createResult(calliper);
  const isLvVolume = result.definition.quantityId === 'volume';
  const biplaneResults = isLvVolume
    ? results.filter(other => !other.calliper)
    : [];
  const ejectionFraction = biplaneResults.find(
    ({ definition }) => definition.id === 'ejectionFraction',
  );
  const offers = listCalculatorOffers(results, [result, ...biplaneResults]);
  return (
    <ChipRow>
      {ejectionFraction && (
        <AppText
          testID="biplane-ejection-fraction"
          variant="label"
          style={tw`pr-1`}
        >
          Biplane EF {ejectionFraction.value}%
        </AppText>
      )}
      {isLvVolume && offers.length === 0 && (
        <AppText variant="caption" tone="muted">
          For EF, trace both phases in A4C and A2C.
        </AppText>
      )}
      {offers.map(({ calculator: { id, name }, missingInputs }) => (
        <Chip
          key={id}
          testID={`measurement-calculator-${id}`}
          accessibilityLabel={`Open the calculator ${name}`}
          icon={Calculator}
          label={name}
          isSelected={missingInputs.length === 0}
          aria-selected={undefined}
          onPress={() =>
            navigation.navigate('CalculatorDetail', { calculatorId: id })
          }
        />
      ))}
    </ChipRow>
  );
});
