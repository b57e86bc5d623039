import { useSelector } from 'react-redux';
import { convertTextUnits } from '../../../content/references/displayUnits';
import { selectUnitSystem } from '../../../redux/features/preferencesSlice';

/** Returns the user's unit system, and a function that applies it to a sentence. */
export function useDisplayUnits() {
  const unitSystem = useSelector(selectUnitSystem);
  return {
    unitSystem,
    convertText: text => convertTextUnits(text, unitSystem),
  };
}
