import { ScrollView } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { selectView } from '../session/labSelectors';
import { useLabSelector } from '../session/LabSessionContext';
import { ViewGuide } from './ViewGuide';

/** The view guide beneath the image, where a tablet has space to keep it open. */
export function GuidePanel({ style, hasTwoColumns }) {
  const view = useLabSelector(selectView);
  return (
    <Card style={[tw`mb-1.5 ml-2 mt-1 overflow-hidden`, style]}>
      <ScrollView key={view.id} contentContainerStyle={tw`gap-1 p-4`}>
        <AppText variant="heading" accessibilityRole="header">
          {view.name}
        </AppText>
        <ViewGuide view={view} hasTwoColumns={hasTwoColumns} />
      </ScrollView>
    </Card>
  );
}
