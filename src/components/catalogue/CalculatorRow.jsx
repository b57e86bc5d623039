import Activity from 'lucide-react-native/icons/activity';
import Aperture from 'lucide-react-native/icons/aperture';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import Ruler from 'lucide-react-native/icons/ruler';
import { memo } from 'react';
import { ListRow } from '../ListRow';
import { FavouriteToggle } from './FavouriteToggle';

const CATEGORY_ICONS = {
  'chamber-size': Ruler,
  valves: Aperture,
  hemodynamics: Droplets,
  function: Activity,
  pressures: Gauge,
};

function CalculatorRowView({ calculator, onPress, ...rowProps }) {
  const { id, name, category, aliases, resultUnit } = calculator;
  return (
    <ListRow
      testID={`calculator-row-${id}`}
      accessibilityLabel={`${name}, calculator`}
      icon={CATEGORY_ICONS[category]}
      title={name}
      subtitle={`${aliases[0]} · ${resultUnit || 'ratio'}`}
      onPress={() => onPress(id)}
      trailing={
        <FavouriteToggle itemType="calculator" itemId={id} name={name} />
      }
      {...rowProps}
    />
  );
}

/** A calculator's name, abbreviation, result unit and star. `onPress` receives its id. */
export const CalculatorRow = memo(CalculatorRowView);
