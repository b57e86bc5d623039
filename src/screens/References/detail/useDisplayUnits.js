import { useSelector } from 'react-redux';
import { convertTextUnits } from '../../../content/references/displayUnits';
import { selectUnitSystem } from '../../../redux/features/preferencesSlice';
import { preventLimitBreaks } from './preventLimitBreaks';

/** Returns the user's unit system, and a function that applies it to a sentence. */
export function useDisplayUnits() {
  const unitSystem = useSelector(selectUnitSystem);
  return {
    unitSystem,
    convertText: text => preventLimitBreaks(convertTextUnits(text, unitSystem)),
  };
}
