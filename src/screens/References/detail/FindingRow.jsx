import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { useDisplayUnits } from './useDisplayUnits';

/** A sign or criterion. It opens the entry that explains its measurement, if there is one. */
export function FindingRow({ finding: { name, description, referenceId } }) {
  const navigation = useNavigation();
  const { convertText } = useDisplayUnits();
  const linkProps = referenceId && {
    testID: `finding-link-${referenceId}`,
    hasChevron: true,
    onPress: () => navigation.push('ReferenceDetail', { referenceId }),
  };
  return (
    <ListRow title={name} {...linkProps}>
      <AppText tone="muted">{convertText(description)}</AppText>
    </ListRow>
  );
}
