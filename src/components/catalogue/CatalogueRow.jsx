import { CalculatorRow } from './CalculatorRow';
import { ReferenceRow } from './ReferenceRow';

export function CatalogueRow({ itemType, item, ...rowProps }) {
  return itemType === 'calculator' ? (
    <CalculatorRow calculator={item} {...rowProps} />
  ) : (
    <ReferenceRow reference={item} {...rowProps} />
  );
}
