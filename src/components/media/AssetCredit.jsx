import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';

function CreditField({ label, value }) {
  const { colors } = useTheme();
  return (
    <AppText variant="caption" tone="muted">
      {label}:{' '}
      <AppText variant="caption" style={{ color: colors.text }}>
        {value}
      </AppText>
    </AppText>
  );
}

/** The full credit of a media asset or anatomy source. `onOpenPage` runs before a link opens. */
export function AssetCredit({ asset, onOpenPage, style, testID }) {
  const navigation = useNavigation();
  const links = [
    { label: 'Source page', url: asset.sourceUrl },
    { label: 'Licence', url: asset.licenceUrl },
  ].filter(({ url }) => url);

  function openPage(url) {
    onOpenPage?.();
    navigation.navigate('SourcePage', { url });
  }

  return (
    <View testID={testID} style={[tw`gap-1`, style]}>
      <AppText variant="bodyStrong">{asset.title}</AppText>
      <CreditField label="Creator" value={asset.creator} />
      <CreditField label="Licence" value={asset.licence} />
      <CreditField label="Changes" value={asset.changes} />
      {asset.appAuthored && (
        <Badge label="Made for this app" tone="accent" style={tw`mt-1`} />
      )}
      {links.length > 0 && (
        <View style={tw`-mb-2 -ml-3 flex-row flex-wrap`}>
          {links.map(({ label, url }) => (
            <Button
              key={label}
              label={label}
              accessibilityRole="link"
              accessibilityLabel={`${label}: ${asset.title}`}
              icon={ExternalLink}
              variant="plain"
              isCompact
              onPress={() => openPage(url)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
