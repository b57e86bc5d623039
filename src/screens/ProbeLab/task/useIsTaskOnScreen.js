import { useIsFocused } from '@react-navigation/native';
import { useIsAppActive } from '../../../hooks/useIsAppActive';

/** Holds and stopwatches run only while this is true. */
export function useIsTaskOnScreen() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
