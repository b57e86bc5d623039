import { useLayoutEffect } from 'react';
import { FavouriteToggle } from '../../components/catalogue/FavouriteToggle';
import { getCalculator } from '../../content/calculators';
import { CalculatorDetail } from './detail/CalculatorDetail';

function getHeaderOptions({ id, name }) {
  return {
    title: name,
    headerRight: () => (
      <FavouriteToggle itemType="calculator" itemId={id} name={name} />
    ),
  };
}

export function CalculatorDetailScreen({ navigation, route }) {
  const calculator = getCalculator(route.params.calculatorId);
  useLayoutEffect(() => {
    navigation.setOptions(getHeaderOptions(calculator));
  }, [navigation, calculator]);
  return <CalculatorDetail key={calculator.id} calculator={calculator} />;
}
