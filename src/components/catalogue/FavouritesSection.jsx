import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { getCalculator } from '../../content/calculators';
import { getReference } from '../../content/references';
import { selectFavourites } from '../../redux/features/favouritesSlice';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { CalculatorRow } from './CalculatorRow';
import { FavouriteToggle } from './FavouriteToggle';
import { ReferenceRow } from './ReferenceRow';

const ITEM_GETTERS = { calculator: getCalculator, reference: getReference };

function FavouriteRow({ itemType, item, onOpenCalculator, onOpenReference }) {
  // The same item is also in the list below, so these test ids differ from that row's.
  const rowProps = {
    testID: `favourite-row-${itemType}-${item.id}`,
    trailing: (
      <FavouriteToggle
        testID={`favourite-remove-${itemType}-${item.id}`}
        itemType={itemType}
        itemId={item.id}
        name={item.name}
      />
    ),
  };
  return itemType === 'calculator' ? (
    <CalculatorRow calculator={item} onPress={onOpenCalculator} {...rowProps} />
  ) : (
    <ReferenceRow reference={item} onPress={onOpenReference} {...rowProps} />
  );
}

/** The starred calculators and references. Each handler receives the item's id. */
export function FavouritesSection({ onOpenCalculator, onOpenReference }) {
  const favourites = useSelector(selectFavourites)
    .map(({ itemType, itemId }) => ({
      itemType,
      item: ITEM_GETTERS[itemType](itemId),
    }))
    .filter(({ item }) => item);
  return (
    <View testID="favourites-section">
      <SectionHeader title="Favourites" style={tw`pt-2`} />
      {favourites.length === 0 ? (
        <Card style={tw`flex-row items-center gap-3 px-4 py-3`}>
          <IconTile icon={Star} tone="muted" />
          <AppText variant="caption" tone="muted" style={tw`flex-1`}>
            Star a calculator or reference to pin it here.
          </AppText>
        </Card>
      ) : (
        <RowGroup>
          {favourites.map(({ itemType, item }) => (
            <FavouriteRow
              key={`${itemType}:${item.id}`}
              itemType={itemType}
              item={item}
              onOpenCalculator={onOpenCalculator}
              onOpenReference={onOpenReference}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
