import Crosshair from 'lucide-react-native/icons/crosshair';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ToolButton } from '../../../components/ToolButton';
import { glideToTarget } from '../session/labActions';
import { selectIsFreePractice, selectView } from '../session/labSelectors';
import { useLabSelector, useLabSession } from '../session/LabSessionContext';
import { ViewGuide } from './ViewGuide';

export function GuideButton() {
  const session = useLabSession();
  const view = useLabSelector(selectView);
  const isFreePractice = useLabSelector(selectIsFreePractice);
  const [isOpen, setIsOpen] = useState(false);

  function showTarget() {
    setIsOpen(false);
    glideToTarget(session);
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
          isFreePractice && (
            <Button label="Show me" icon={Crosshair} onPress={showTarget} />
          )
        }
      >
        <ViewGuide view={view} />
      </BottomSheet>
    </>
  );
}
