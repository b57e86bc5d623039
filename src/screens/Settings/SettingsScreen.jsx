import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { useWindowSize } from '../../hooks/useWindowSize';
import { selectStorageWarning } from '../../redux/features/storageStatusSlice';
import { AboutView } from './AboutScreen';
import { LicencesRow } from './LicencesRow';
import { LicencesScreen } from './LicencesScreen';
import { PreferenceRows } from './PreferenceRows';
import { ResetProgressRow } from './ResetProgressRow';

export function SettingsScreen({ navigation }) {
  const { isWide } = useWindowSize();
  const storageWarning = useSelector(selectStorageWarning);
  const [detailRoute, setDetailRoute] = useState('About');

  const getDetailRowProps = routeName =>
    isWide
      ? {
          isSelected: routeName === detailRoute,
          onPress: () => setDetailRoute(routeName),
        }
      : { onPress: () => navigation.navigate(routeName) };

  const list = (
    <ScrollScreen>
      {storageWarning && (
        <Notice
          tone="caution"
          icon={TriangleAlert}
          message={storageWarning}
          style={tw`mb-4`}
        />
      )}
      <SectionHeader title="Preferences" style={tw`pt-0`} />
      <PreferenceRows />
      <SectionHeader title="Lessons" />
      <RowGroup>
        <ResetProgressRow />
      </RowGroup>
      <SectionHeader title="Fourchamber" />
      <RowGroup>
        <ListRow
          testID="settings-about"
          icon={Info}
          title="About"
          subtitle="Disclaimer, privacy and limits"
          hasChevron
          {...getDetailRowProps('About')}
        />
        <LicencesRow {...getDetailRowProps('Licences')} />
      </RowGroup>
    </ScrollScreen>
  );
  return (
    <ListDetailLayout
      list={list}
      detail={detailRoute === 'About' ? <AboutView /> : <LicencesScreen />}
    />
  );
}
