import { useNavigation } from '@react-navigation/native';
import { getSource } from '../content/sources';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

/** A card of citations, each of which opens its page in the in-app browser. */
export function SourceList({ sourceIds }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {sourceIds.map(getSource).map(({ id, label, citation, url }) => (
        <ListRow
          key={id}
          testID={`source-link-${id}`}
          accessibilityRole="link"
          title={label}
          subtitle={citation}
          hasChevron
          onPress={() => navigation.navigate('SourcePage', { url })}
        />
      ))}
    </RowGroup>
  );
}
