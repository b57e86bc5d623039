import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import { useWindowSize } from '../../hooks/useWindowSize';
import { Chip } from '../Chip';

/** This many chips fill two lines of a tablet's list, at a font scale of 1. */
const MAX_WRAPPED_CHIP_COUNT = 7;

/** A chip for each of `groups`: all in view if a tablet has space, otherwise in a scrolling row. */
export function GroupChips({ itemType, groups, selectedId, onPress, style }) {
  const { isWide, fontScale } = useWindowSize();
  const chips = groups.map(({ id, title }) => (
    <Chip
      key={id}
      testID={`${itemType}-group-${id}`}
      label={title}
      isSelected={id === selectedId}
      onPress={() => onPress(id)}
    />
  ));
  if (isWide && groups.length * fontScale <= MAX_WRAPPED_CHIP_COUNT) {
    return (
      <View style={[tw`flex-row flex-wrap gap-x-2 py-1`, style]}>{chips}</View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`gap-2 py-1`, style]}
    >
      {chips}
    </ScrollView>
  );
}
