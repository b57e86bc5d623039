import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useBackAction } from './useBackAction';

/** A card above the probe controls, or instead of them. Unlike a sheet, it never covers or dims the image. */
export function ToolPanel({ title, onClose, children, style, testID }) {
  useBackAction(onClose);
  return (
    <Card testID={testID} style={[tw`shrink overflow-hidden`, style]}>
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
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={tw`grow justify-evenly`}
      >
        {children}
      </ScrollView>
    </Card>
  );
}
