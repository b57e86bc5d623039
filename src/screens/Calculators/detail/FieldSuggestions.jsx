import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { appendUnit } from '../../../calculation/formatting';
import { getOffers } from '../../../calculation/sharedValueOffers';
import { Chip } from '../../../components/Chip';
import { MEASUREMENTS } from '../../../content/calculators/measurements';
import { selectSharedValues } from '../../../redux/features/sharedValuesSlice';

function SuggestionChip(chipProps) {
  return <Chip icon={CornerLeftUp} style={tw`self-start`} {...chipProps} />;
}

/** One-tap corrections for a field: another unit, or a shared value if it is blank. */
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
  return getOffers({
    input,
    unit: field.unit,
    measurements: MEASUREMENTS,
    sharedValues,
  }).map(offer => (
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
