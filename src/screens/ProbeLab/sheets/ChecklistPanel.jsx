import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { ScrollView } from 'react-native';
import tw from 'twrnc';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useBackAction } from '../parts/useBackAction';
import { selectView } from '../session/labSelectors';
import { useLabSelector, useLabSession } from '../session/LabSessionContext';
import { LandmarkChecklist } from './LandmarkChecklist';

/** The guide's checklist beside the image, so that a phone can show it while the probe moves. */
export function ChecklistPanel({ style }) {
  const session = useLabSession();
  const { landmarks } = useLabSelector(selectView);
  const unpinChecklist = useCallback(
    () => session.setState({ isChecklistPinned: false }),
    [session],
  );
  useBackAction(unpinChecklist);
  return (
    <Card style={[tw`mx-2 my-1 overflow-hidden`, style]}>
      <ScrollView contentContainerStyle={tw`pb-1.5 pl-3 pr-1`}>
        <LandmarkChecklist landmarks={landmarks} isCompact />
      </ScrollView>
      <IconButton
        testID="checklist-close"
        icon={X}
        accessibilityLabel="Close the checklist"
        onPress={unpinChecklist}
        style={tw`absolute right-0 top-0`}
      />
    </Card>
  );
}
