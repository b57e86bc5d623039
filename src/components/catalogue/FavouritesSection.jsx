import BookOpen from 'lucide-react-native/icons/book-open';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { selectFavourites } from '../../redux/features/favouritesSlice';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { CatalogueRow } from './CatalogueRow';
import { CATALOGUES } from './catalogues';
import { FavouriteToggle } from './FavouriteToggle';
import { useOpenItem } from './useOpenItem';

// The same item is also in the list below, so these test ids differ from that row's.
function FavouriteRow({ itemType, item, ...rowProps }) {
  return (
    <CatalogueRow
      testID={`favourite-row-${itemType}-${item.id}`}
      itemType={itemType}
      item={item}
      // A calculator's row has an icon, so this aligns the two kinds.
      {...(itemType === 'reference' && { icon: BookOpen })}
      trailing={
        <FavouriteToggle
          testID={`favourite-remove-${itemType}-${item.id}`}
          itemType={itemType}
          itemId={item.id}
          name={item.name}
        />
      }
      {...rowProps}
    />
  );
}

/** The starred calculators and references. `selectedId` and `onOpenItem` apply to those of `listItemType`. */
export function FavouritesSection({ listItemType, selectedId, onOpenItem }) {
  const openOtherItem = useOpenItem(CATALOGUES[listItemType].otherItemType);
  const favourites = useSelector(selectFavourites)
    .map(({ itemType, itemId }) => ({
      itemType,
      item: CATALOGUES[itemType].getItem(itemId),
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
              isSelected={itemType === listItemType && item.id === selectedId}
              onPress={itemType === listItemType ? onOpenItem : openOtherItem}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
