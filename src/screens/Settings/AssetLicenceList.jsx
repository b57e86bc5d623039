import { useMemo } from 'react';
import { SectionList } from 'react-native';
import tw from 'twrnc';
import { AssetCredit } from '../../components/media/AssetCredit';
import { SectionHeader } from '../../components/SectionHeader';
import { MEDIA_ASSETS, getMediaSource } from '../../content/media';
import { ANATOMY_SOURCES } from '../../content/media/anatomySources';
import { usePlatform } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';

function listSections(clinicalMedia) {
  const listOwnAssets = (...types) =>
    MEDIA_ASSETS.filter(
      asset => !asset.isClinical && types.includes(asset.type),
    );
  const bundledClinicalAssets = MEDIA_ASSETS.filter(
    asset => asset.isClinical && getMediaSource(asset, clinicalMedia),
  );
  return [
    { title: 'Models', data: listOwnAssets('model') },
    { title: 'Sources of the anatomy’s measurements', data: ANATOMY_SOURCES },
    { title: 'Clinical clips and images', data: bundledClinicalAssets },
    { title: 'Simulated clips', data: listOwnAssets('clip') },
    { title: 'Font and icons', data: listOwnAssets('font', 'icon') },
    { title: 'Label overlays', data: listOwnAssets('overlay') },
    { title: 'Simulated images', data: listOwnAssets('image') },
  ].filter(section => section.data.length > 0);
}

export function AssetLicenceList({ contentContainerStyle }) {
  const { clinicalMedia } = usePlatform();
  const { styles } = useTheme();
  const sections = useMemo(() => listSections(clinicalMedia), [clinicalMedia]);
  return (
    <SectionList
      testID="licence-list"
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={contentContainerStyle}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} style={tw`pt-3`} />
      )}
      renderItem={({ item }) => (
        <AssetCredit
          testID={`licence-row-${item.id}`}
          asset={item}
          style={[styles.card, tw`mb-2 p-4`]}
        />
      )}
    />
  );
}
