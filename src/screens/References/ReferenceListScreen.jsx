import BookOpen from 'lucide-react-native/icons/book-open';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../components/AppText';
import { EducationalNotice } from '../../components/catalogue/EducationalNotice';
import { FavouritesSection } from '../../components/catalogue/FavouritesSection';
import { FavouriteToggle } from '../../components/catalogue/FavouriteToggle';
import { ReferenceRow } from '../../components/catalogue/ReferenceRow';
import { SearchableList } from '../../components/catalogue/SearchableList';
import { EmptyState } from '../../components/EmptyState';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import {
  getReference,
  getReferenceSearchFields,
  REFERENCE_GROUPS,
} from '../../content/references';
import { useTheme } from '../../context/ThemeContext';
import { useListSelection } from '../../hooks/useListSelection';
import { ReferenceDetail } from './detail/ReferenceDetail';

function DetailPane({ reference }) {
  if (!reference) {
    return (
      <EmptyState
        icon={BookOpen}
        tone="accent"
        title="Choose a reference"
        message="Each one shows its range, how to take the measurement, its limits and its sources."
      />
    );
  }
  const { id, name } = reference;
  const heading = (
    <View style={tw`flex-row items-center gap-2 pb-2`}>
      <AppText variant="title" accessibilityRole="header" style={tw`flex-1`}>
        {name}
      </AppText>
      <FavouriteToggle
        testID="reference-detail-favourite"
        itemType="reference"
        itemId={id}
        name={name}
      />
    </View>
  );
  return <ReferenceDetail key={id} reference={reference} heading={heading} />;
}

export function ReferenceListScreen({ navigation }) {
  const { styles } = useTheme();

  const {
    selectedId,
    highlightedId,
    openItem: openReference,
  } = useListSelection('ReferenceDetail', 'referenceId');
  const openCalculator = calculatorId =>
    navigation.navigate('CalculatorDetail', { calculatorId });
  const renderRow = reference => (
    <ReferenceRow
      reference={reference}
      isSelected={reference.id === highlightedId}
      onPress={openReference}
    />
  );

  return (
    <ListDetailLayout
      list={
        <>
          <SearchableList
            itemType="reference"
            placeholder="Search references"
            groups={REFERENCE_GROUPS}
            getSearchFields={getReferenceSearchFields}
            renderRow={renderRow}
            header={
              <FavouritesSection
                onOpenCalculator={openCalculator}
                onOpenReference={openReference}
              />
            }
          />
          <View style={styles.divider} />
          <EducationalNotice style={tw`justify-center py-1`} />
        </>
      }
      detail={<DetailPane reference={getReference(selectedId)} />}
    />
  );
}
