import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../../../components/AppText';
import { selectUnitSystem } from '../../../../../redux/features/preferencesSlice';
import { measureCalliper } from '../../../../../simulator/measurement/tools';
import { formatOtherQuantities, formatCalliperQuantity } from './resultText';

/** An unnamed calliper's main quantity, or that of `quantityId`, with its others beneath. */
export function ReadingText({ calliper, quantityId }) {
  const unitSystem = useSelector(selectUnitSystem);
  const quantities = measureCalliper(calliper);
  const mainId = quantityId ?? Object.keys(quantities)[0];
  const otherText = formatOtherQuantities(calliper, mainId, unitSystem);
  return (
    <View accessible style={tw`flex-1`}>
      <AppText testID="calliper-reading" variant="heading" isTabular>
        {quantities[mainId].label}{' '}
        {formatCalliperQuantity(quantities[mainId], unitSystem)}
      </AppText>
      {otherText !== '' && (
        <AppText variant="caption" tone="muted" isTabular>
          {otherText}
        </AppText>
      )}
    </View>
  );
}
