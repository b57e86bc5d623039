import { useItemHeader } from '../../components/catalogue/useItemHeader';
import { getCalculator } from '../../content/calculators';
import { CalculatorDetail } from './detail/CalculatorDetail';

export function CalculatorDetailScreen({ route }) {
  const calculator = getCalculator(route.params.calculatorId);
  useItemHeader('calculator', calculator);
  return <CalculatorDetail key={calculator.id} calculator={calculator} />;
}
