import { View } from 'react-native';
import tw from 'twrnc';
import { useWindowSize } from '../hooks/useWindowSize';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

/** Two tiles share a phone's width, so larger text needs the icon's space. */
const MAX_ICON_FONT_SCALE = 1.15;

export function StatTile({ icon, tone, value, label }) {
  const hasIcon = useWindowSize().fontScale <= MAX_ICON_FONT_SCALE;
  return (
    <Card
      accessible
      accessibilityLabel={`${label}: ${value}`}
      style={tw`flex-1 flex-row items-center gap-3 p-3`}
    >
      {hasIcon && <IconTile icon={icon} tone={tone} />}
      <View style={tw`flex-1`}>
        <AppText variant="heading" isTabular>
          {value}
        </AppText>
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
      </View>
    </Card>
  );
}
