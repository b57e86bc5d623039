import { useItemHeader } from '../../components/catalogue/useItemHeader';
import { getReference } from '../../content/references';
import { ReferenceDetail } from './detail/ReferenceDetail';

export function ReferenceDetailScreen({ route }) {
  const reference = getReference(route.params.referenceId);
  useItemHeader('reference', reference);
  return <ReferenceDetail key={reference.id} reference={reference} />;
}
