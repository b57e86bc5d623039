import Crosshair from 'lucide-react-native/icons/crosshair';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ToolButton } from '../../../components/ToolButton';
import { animateToTarget } from '../session/labActions';
import {
  selectIsFreePractice,
  selectIsImageEnlarged,
  selectView,
} from '../session/labSelectors';
import { useLabSelector, useLabSession } from '../session/LabSessionContext';
import { ViewGuide } from './ViewGuide';

export function GuideButton() {
  const session = useLabSession();
  const view = useLabSelector(selectView);
  const isFreePractice = useLabSelector(selectIsFreePractice);
  const canPinChecklist = !useLabSelector(selectIsImageEnlarged);
  const [isOpen, setIsOpen] = useState(false);

  function pinChecklist() {
    setIsOpen(false);
    session.setState({ isChecklistPinned: true, isOrbiting: false });
  }

  function showTarget() {
    setIsOpen(false);
    animateToTarget(session);
  }

  return (
    <>
      <ToolButton
        testID="guide-button"
        icon={ListChecks}
        label="Guide"
        accessibilityLabel="View guide"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={view.name}
        onClose={() => setIsOpen(false)}
        footer={
          <View style={tw`flex-row flex-wrap gap-2`}>
            {canPinChecklist && (
              <Button
                testID="checklist-pin"
                label="Pin checklist"
                icon={Pin}
                variant="secondary"
                onPress={pinChecklist}
                style={tw`grow px-3`}
              />
            )}
            {isFreePractice && (
              <Button
                label="Show me"
                icon={Crosshair}
                onPress={showTarget}
                style={tw`grow px-3`}
              />
            )}
          </View>
        }
      >
        <ViewGuide view={view} />
      </BottomSheet>
    </>
  );
}
