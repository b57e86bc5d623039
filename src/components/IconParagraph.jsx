import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

export function IconParagraph({ icon, tone, title, text }) {
  return (
    <View style={tw`flex-row gap-3`}>
      <IconTile icon={icon} tone={tone} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="muted">
          {text}
        </AppText>
      </View>
    </View>
  );
}
