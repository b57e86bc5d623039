import { useNavigation } from '@react-navigation/native';
import CalculatorIcon from 'lucide-react-native/icons/calculator';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { appendUnit } from '../../../calculation/formatting';
import { getOffers } from '../../../calculation/sharedValueOffers';
import { Chip } from '../../../components/Chip';
import { findCalculatorByResult } from '../../../content/calculators';
import { MEASUREMENTS } from '../../../content/calculators/measurements';
import { selectSharedValues } from '../../../redux/features/sharedValuesSlice';

function SuggestionChip(chipProps) {
  return (
    <Chip isOnCard icon={CornerLeftUp} style={tw`self-start`} {...chipProps} />
  );
}

/** Pushes the calculator whose result `input` takes, if there is one. Back then offers that result. */
function CalculateChip({ input: { key, label, measurementId } }) {
  const navigation = useNavigation();
  const calculator = findCalculatorByResult(measurementId);
  if (!calculator) {
    return null;
  }
  return (
    <SuggestionChip
      testID={`calculate-value-${key}`}
      icon={CalculatorIcon}
      label="Calculate it"
      accessibilityLabel={`Calculate it: ${label}`}
      onPress={() =>
        navigation.push('CalculatorDetail', { calculatorId: calculator.id })
      }
    />
  );
}

/** One-tap help for a field: another unit or, if it is blank, a shared value or a way to calculate one. */
export function FieldSuggestions({ input, field, suggestedUnit, form }) {
  const sharedValues = useSelector(selectSharedValues);
  const { key, measurementId } = input;
  const text = field.text.trim();

  if (suggestedUnit) {
    return (
      <SuggestionChip
        testID={`unit-suggestion-${key}`}
        label={`Did you mean ${appendUnit(text, suggestedUnit)}?`}
        onPress={() => form.enterText(input, text, suggestedUnit)}
      />
    );
  }
  if (text !== '') {
    return null;
  }
  const offers = getOffers({
    input,
    unit: field.unit,
    measurements: MEASUREMENTS,
    sharedValues,
  });
  if (offers.length === 0) {
    return <CalculateChip input={input} />;
  }
  return offers.map(offer => (
    <SuggestionChip
      key={offer.id}
      testID={
        offer.id === measurementId
          ? `shared-value-${key}`
          : `shared-value-${key}-${offer.id}`
      }
      label={offer.label}
      onPress={() => form.acceptOffer(input, offer)}
    />
  ));
}
