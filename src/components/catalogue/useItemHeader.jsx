import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { FavouriteToggle } from './FavouriteToggle';

function getHeaderOptions(itemType, { id, name }) {
  return {
    title: name,
    headerRight: () => (
      <FavouriteToggle itemType={itemType} itemId={id} name={name} />
    ),
  };
}

/** Puts the name and the star of `item` in the screen's header. */
export function useItemHeader(itemType, item) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions(getHeaderOptions(itemType, item));
  }, [navigation, itemType, item]);
}
