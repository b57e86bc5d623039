import { useEffect } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { useListSelection } from '../../hooks/useListSelection';
import { useWindowSize } from '../../hooks/useWindowSize';
import { selectFavourites } from '../../redux/features/favouritesSlice';
import { AppText } from '../AppText';
import { ListDetailLayout } from '../ListDetailLayout';
import { CatalogueRow } from './CatalogueRow';
import { CATALOGUES } from './catalogues';
import { FavouritesSection } from './FavouritesSection';
import { FavouriteToggle } from './FavouriteToggle';
import { SearchableList } from './SearchableList';

/** Returns the id of the first favourite of `itemType`, or else of the first item in its list. */
function selectInitialId(state, itemType) {
  const { getItem, groups } = CATALOGUES[itemType];
  const favourite = selectFavourites(state).find(
    entry => entry.itemType === itemType && getItem(entry.itemId),
  );
  return favourite?.itemId ?? groups[0].items[0].id;
}

function PaneHeading({ itemType, item: { id, name } }) {
  return (
    <View style={tw`w-full max-w-180 flex-row items-center gap-2 pb-1`}>
      <AppText variant="title" accessibilityRole="header" style={tw`flex-1`}>
        {name}
      </AppText>
      <FavouriteToggle
        testID={`${itemType}-detail-favourite`}
        itemType={itemType}
        itemId={id}
        name={name}
      />
    </View>
  );
}

/**
 * The root of the Calculators or References tab. On a wide window an item is always open beside the list.
 *
 * @param renderDetail maps an item and its heading element to the detail pane
 * @param notice shown under Favourites while no detail is beside the list
 * @param footer pinned under the list
 */
export function CatalogueBrowser({ itemType, renderDetail, notice, footer }) {
  const { getItem, routeName, paramName } = CATALOGUES[itemType];
  const { isWide } = useWindowSize();
  const { selectedId, setSelectedId, openItem } = useListSelection(
    routeName,
    paramName,
  );
  const initialId = useSelector(state => selectInitialId(state, itemType));
  const openId = selectedId ?? (isWide ? initialId : null);
  const openedItem = getItem(openId);

  // Once shown, the initial item is the selection, so that a new favourite or a rotation cannot replace it.
  useEffect(() => setSelectedId(openId), [openId, setSelectedId]);

  const renderRow = item => (
    <CatalogueRow
      itemType={itemType}
      item={item}
      isSelected={isWide && item.id === openId}
      onPress={openItem}
    />
  );
  return (
    <ListDetailLayout
      list={
        <>
          <SearchableList
            itemType={itemType}
            renderRow={renderRow}
            header={
              <>
                <FavouritesSection
                  listItemType={itemType}
                  selectedId={isWide ? openId : null}
                  onOpenItem={openItem}
                />
                {!isWide && notice}
              </>
            }
          />
          {footer}
        </>
      }
      isDetailRetained={openId !== null}
      detail={
        openedItem &&
        renderDetail(
          openedItem,
          <PaneHeading itemType={itemType} item={openedItem} />,
        )
      }
    />
  );
}
