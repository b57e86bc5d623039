import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

export function StatTile({ icon, tone, value, label, style }) {
  return (
    <Card
      accessible
      accessibilityLabel={`${label}: ${value}`}
      style={[tw`flex-1 flex-row items-center gap-3 p-3`, style]}
    >
      <IconTile icon={icon} tone={tone} />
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
