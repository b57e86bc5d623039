import Scale from 'lucide-react-native/icons/scale';
import { ListRow } from '../../components/ListRow';

export function LicencesRow(rowProps) {
  return (
    <ListRow
      testID="settings-licences"
      icon={Scale}
      title="Sources & licences"
      subtitle="Clips, models, literature and libraries"
      hasChevron
      {...rowProps}
    />
  );
}
