import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import {
  clearSharedValues,
  selectSharedValueCount,
} from '../../redux/features/sharedValuesSlice';
import { pluralize } from '../../utils/text';

/** Counts the values on offer to the calculators, and clears them all. */
export function SharedValuesNotice() {
  const dispatch = useDispatch();
  const valueCount = useSelector(selectSharedValueCount);
  if (valueCount === 0) {
    return null;
  }
  const subject = pluralize(valueCount, 'value is', 'values are');
  return (
    <View
      style={tw`flex-row flex-wrap items-center justify-end gap-x-2 pl-1 pt-1`}
    >
      <AppText variant="caption" tone="muted" style={tw`w-45 grow`}>
        {`${valueCount} ${subject} offered to other calculators. Nothing is saved.`}
      </AppText>
      <Button
        testID="clear-shared-values"
        label="Clear all"
        accessibilityLabel="Clear all offered values"
        variant="plain"
        isCompact
        onPress={() => dispatch(clearSharedValues())}
      />
    </View>
  );
}
