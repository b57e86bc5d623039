import { useLayoutEffect } from 'react';
import { FavouriteToggle } from '../../components/catalogue/FavouriteToggle';
import { getReference } from '../../content/references';
import { ReferenceDetail } from './detail/ReferenceDetail';

function getHeaderOptions({ id, name }) {
  return {
    title: name,
    headerRight: () => (
      <FavouriteToggle itemType="reference" itemId={id} name={name} />
    ),
  };
}

export function ReferenceDetailScreen({ navigation, route }) {
  const reference = getReference(route.params.referenceId);
  useLayoutEffect(() => {
    navigation.setOptions(getHeaderOptions(reference));
  }, [navigation, reference]);
  return <ReferenceDetail key={reference.id} reference={reference} />;
}
