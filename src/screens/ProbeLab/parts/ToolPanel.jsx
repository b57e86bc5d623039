import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useBackAction } from './useBackAction';

/** A card that stands in place of the probe controls. Unlike a sheet, it never covers or dims the image. */
export function ToolPanel({ title, onClose, children, testID }) {
  useBackAction(onClose);
  return (
    <Card testID={testID} style={tw`shrink grow`}>
      <View style={tw`flex-row items-center pl-4 pr-1`}>
        <AppText
          variant="bodyStrong"
          accessibilityRole="header"
          style={tw`flex-1`}
        >
          {title}
        </AppText>
        <Button
          testID="tool-panel-close"
          label="Done"
          variant="plain"
          isCompact
          onPress={onClose}
        />
      </View>
      <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
    </Card>
  );
}
