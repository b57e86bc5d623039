import CalculatorIcon from 'lucide-react-native/icons/calculator';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../components/AppText';
import { CalculatorRow } from '../../components/CalculatorRow';
import { EmptyState } from '../../components/EmptyState';
import { FavouritesSection } from '../../components/FavouritesSection';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import { SearchableList } from '../../components/SearchableList';
import {
  CALCULATOR_CATEGORIES,
  calculators,
  getCalculator,
  getCalculatorSearchFields,
} from '../../content/calculators';
import { useWindowSize } from '../../hooks/useWindowSize';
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
  const { isWide } = useWindowSize();
  const [selectedId, setSelectedId] = useState(null);
  const openCalculator = useCallback(
    calculatorId =>
      isWide
        ? setSelectedId(calculatorId)
        : navigation.navigate('CalculatorDetail', { calculatorId }),
    [isWide, navigation],
  );
  const openReference = referenceId =>
    navigation.navigate('ReferenceDetail', { referenceId });
  const renderRow = calculator => (
    <CalculatorRow
      calculator={calculator}
      isSelected={isWide && calculator.id === selectedId}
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
              {!(isWide && selectedId) && <SharedValuesNotice />}
            </>
          }
        />
      }
      isDetailRetained={selectedId !== null}
      detail={<DetailPane calculator={getCalculator(selectedId)} />}
    />
  );
}
