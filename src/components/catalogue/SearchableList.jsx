import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../../context/ThemeContext';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useWindowSize } from '../../hooks/useWindowSize';
import { createSearchIndex, searchItems } from '../../search/search';
import { pluralize } from '../../utils/text';
import { SectionHeader } from '../SectionHeader';
import { CATALOGUES, getSearchIndex } from './catalogues';
import { GroupChips } from './GroupChips';
import { NoMatches } from './NoMatches';
import { SearchField } from './SearchField';

const ALL_GROUPS = { id: 'all', title: 'All' };

function createRows(title, items) {
  return items.map((item, index) => ({
    item,
    title: index === 0 ? title : undefined,
    isLast: index === items.length - 1,
  }));
}

/** Returns grouped rows for a blank query, and ranked rows otherwise. */
function getRows(groups, searchIndex, query) {
  if (query.trim() === '') {
    return groups.flatMap(group => createRows(group.title, group.items));
  }
  const matches = searchItems(searchIndex, query);
  return createRows(
    `${matches.length} ${pluralize(matches.length, 'match', 'matches')}`,
    matches,
  );
}

/** One row's slice of its group's card. The first row of a group has a `title`. */
function CardSlice({ title, isLast, children }) {
  const { colors } = useTheme();
  return (
    <>
      {title && <SectionHeader title={title} />}
      <View
        style={tw.style(
          'overflow-hidden border-b border-l border-r',
          title && 'rounded-t-2xl border-t',
          isLast && 'rounded-b-2xl',
          { backgroundColor: colors.surface, borderColor: colors.border },
        )}
      >
        {children}
      </View>
    </>
  );
}

/**
 * A search field, a chip for each group, and a virtualised list.
 *
 * @param header shown above the rows while there is no query or chosen group
 * @param itemType 'calculator' or 'reference', the prefix of the test ids
 */
export function SearchableList({ itemType, renderRow, header }) {
  const {
    title: catalogueTitle,
    groups,
    getSearchFields,
    otherItemType,
  } = CATALOGUES[itemType];
  const [query, setQuery] = useState('');
  const [groupId, setGroupId] = useState(ALL_GROUPS.id);
  const listRef = useRef(null);
  const { paddingLeft, paddingRight } = useContentInsets();
  const { isPhoneLandscape } = useWindowSize();
  const isGroupChosen = groupId !== ALL_GROUPS.id;
  const visibleGroups = useMemo(
    () => groups.filter(({ id }) => !isGroupChosen || id === groupId),
    [groups, groupId, isGroupChosen],
  );
  const searchIndex = useMemo(
    () =>
      isGroupChosen
        ? createSearchIndex(visibleGroups[0].items, getSearchFields)
        : getSearchIndex(itemType),
    [isGroupChosen, visibleGroups, getSearchFields, itemType],
  );

  // NoMatches searches the other tab, whose index is too slow to build within a keystroke.
  useEffect(() => {
    getSearchIndex(otherItemType);
  }, [otherItemType]);

  function updateFilter(nextQuery, nextGroupId) {
    setQuery(nextQuery);
    setGroupId(nextGroupId);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View style={tw`flex-1`}>
      <View
        style={isPhoneLandscape ? tw`flex-row items-center py-1` : tw`pt-3`}
      >
        <View
          style={[
            { paddingLeft },
            isPhoneLandscape ? tw`mr-2 w-2/5` : { paddingRight },
          ]}
        >
          <SearchField
            testID={`${itemType}-search-input`}
            placeholder={`Search ${catalogueTitle.toLowerCase()}`}
            value={query}
            onChangeText={text => updateFilter(text, groupId)}
          />
        </View>
        <GroupChips
          itemType={itemType}
          groups={[ALL_GROUPS, ...groups]}
          selectedId={groupId}
          onPress={id =>
            updateFilter(query, id === groupId ? ALL_GROUPS.id : id)
          }
          style={[{ paddingRight }, !isPhoneLandscape && { paddingLeft }]}
        />
      </View>
      <FlatList
        ref={listRef}
        testID={`${itemType}-list`}
        data={getRows(visibleGroups, searchIndex, query)}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: { item, ...sliceProps } }) => (
          <CardSlice {...sliceProps}>{renderRow(item)}</CardSlice>
        )}
        ListHeaderComponent={
          query.trim() === '' && !isGroupChosen ? header : null
        }
        ListEmptyComponent={
          <NoMatches
            itemType={itemType}
            query={query}
            onSearchAll={
              isGroupChosen
                ? () => updateFilter(query, ALL_GROUPS.id)
                : undefined
            }
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[tw`pb-4`, { paddingLeft, paddingRight }]}
      />
    </View>
  );
}
