import SearchX from 'lucide-react-native/icons/search-x';
import tw from 'twrnc';
import { searchItems } from '../../search/search';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { CatalogueRow } from './CatalogueRow';
import { CATALOGUES, getSearchIndex } from './catalogues';
import { useOpenItem } from './useOpenItem';

const MAX_OTHER_MATCH_COUNT = 5;

/**
 * Offers the best matches of the other tab, if it has any.
 * `onSearchAll` is given while a chosen group limits the search, and is offered instead.
 */
export function NoMatches({ itemType, query, onSearchAll }) {
  const { otherItemType } = CATALOGUES[itemType];
  const { title } = CATALOGUES[otherItemType];
  const openItem = useOpenItem(otherItemType);
  const otherMatches = onSearchAll
    ? []
    : searchItems(getSearchIndex(otherItemType), query);
  if (otherMatches.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No matches."
        message={
          onSearchAll
            ? 'Only the chosen category was searched.'
            : 'Try an abbreviation or a shorter word.'
        }
      >
        {onSearchAll && (
          <Button
            label="Search all categories"
            variant="secondary"
            onPress={onSearchAll}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      <AppText variant="bodyStrong" style={tw`px-1 pt-3`}>
        No matches.
      </AppText>
      <SectionHeader title={`Found in ${title}`} style={tw`pt-3`} />
      <RowGroup>
        {otherMatches.slice(0, MAX_OTHER_MATCH_COUNT).map(item => (
          <CatalogueRow
            key={item.id}
            testID={`other-match-${item.id}`}
            itemType={otherItemType}
            item={item}
            onPress={openItem}
          />
        ))}
      </RowGroup>
    </>
  );
}
