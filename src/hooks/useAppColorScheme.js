import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPreferences } from '../redux/features/preferencesSlice';

/** Returns 'light' or 'dark': the system's scheme, unless Settings overrides it. */
export function useAppColorScheme() {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useSelector(state => selectPreferences(state).appearance);
  return appearance === 'system' ? systemScheme : appearance;
}
