import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWindowSize } from './useWindowSize';

/**
 * The selection of a ListDetailLayout. On a wide window `openItem(id)` sets `selectedId`; otherwise it
 * pushes `routeName` with the id as its `paramName`. `highlightedId` is null while the detail is hidden.
 */
export function useListSelection(routeName, paramName) {
  const navigation = useNavigation();
  const { isWide } = useWindowSize();
  const [selectedId, setSelectedId] = useState(null);
  const openItem = useCallback(
    id => {
      // A pushed screen ends the selection, so that a rotation cannot open one item twice.
      setSelectedId(isWide ? id : null);
      if (!isWide) {
        navigation.navigate(routeName, { [paramName]: id });
      }
    },
    [isWide, navigation, routeName, paramName],
  );
  return {
    selectedId,
    highlightedId: isWide ? selectedId : null,
    setSelectedId,
    openItem,
  };
}
