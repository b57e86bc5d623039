import { CatalogueBrowser } from '../../components/catalogue/CatalogueBrowser';
import { CalculatorDetail } from './detail/CalculatorDetail';
import { SharedValuesNotice } from './SharedValuesNotice';

function renderDetail(calculator, heading) {
  return (
    <CalculatorDetail
      key={calculator.id}
      calculator={calculator}
      heading={heading}
    />
  );
}

export function CalculatorListScreen() {
  return (
    <CatalogueBrowser
      itemType="calculator"
      renderDetail={renderDetail}
      notice={<SharedValuesNotice />}
    />
  );
}
