import { useNavigation } from '@react-navigation/native';
import { CATALOGUES } from './catalogues';

/** Returns a function that pushes the detail screen of the `itemType` with a given id. */
export function useOpenItem(itemType) {
  const navigation = useNavigation();
  const { routeName, paramName } = CATALOGUES[itemType];
  return id => navigation.navigate(routeName, { [paramName]: id });
}
