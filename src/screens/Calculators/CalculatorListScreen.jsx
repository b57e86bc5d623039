import CalculatorIcon from 'lucide-react-native/icons/calculator';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../components/AppText';
import { CalculatorRow } from '../../components/catalogue/CalculatorRow';
import { FavouritesSection } from '../../components/catalogue/FavouritesSection';
import { SearchableList } from '../../components/catalogue/SearchableList';
import { EmptyState } from '../../components/EmptyState';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import {
  CALCULATOR_CATEGORIES,
  calculators,
  getCalculator,
  getCalculatorSearchFields,
} from '../../content/calculators';
import { useListSelection } from '../../hooks/useListSelection';
import { CalculatorDetail } from './detail/CalculatorDetail';
import { SharedValuesNotice } from './SharedValuesNotice';

const GROUPS = CALCULATOR_CATEGORIES.map(({ id, title }) => ({
  id,
  title,
  items: calculators.filter(calculator => calculator.category === id),
}));

function DetailPane({ calculator }) {
  if (!calculator) {
    return (
      <EmptyState
        icon={CalculatorIcon}
        tone="accent"
        title="Choose a calculator"
        message="Each one shows its formula, how to take the measurements, its limits and its sources."
      />
    );
  }
  const heading = (
    <View style={tw`w-full max-w-180 pb-1 pt-2`}>
      <AppText variant="title" accessibilityRole="header">
        {calculator.name}
      </AppText>
    </View>
  );
  return (
    <CalculatorDetail
      key={calculator.id}
      calculator={calculator}
      heading={heading}
    />
  );
}

export function CalculatorListScreen({ navigation }) {
  const {
    selectedId,
    highlightedId,
    openItem: openCalculator,
  } = useListSelection('CalculatorDetail', 'calculatorId');
  const openReference = referenceId =>
    navigation.navigate('ReferenceDetail', { referenceId });
  const renderRow = calculator => (
    <CalculatorRow
      calculator={calculator}
      isSelected={calculator.id === highlightedId}
      onPress={openCalculator}
    />
  );

  return (
    <ListDetailLayout
      list={
        <SearchableList
          itemType="calculator"
          placeholder="Search calculators"
          groups={GROUPS}
          getSearchFields={getCalculatorSearchFields}
          renderRow={renderRow}
          header={
            <>
              <FavouritesSection
                onOpenCalculator={openCalculator}
                onOpenReference={openReference}
              />
              {!highlightedId && <SharedValuesNotice />}
            </>
          }
        />
      }
      isDetailRetained={selectedId !== null}
      detail={<DetailPane calculator={getCalculator(selectedId)} />}
    />
  );
}
