import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../../../components/AppText';
import { Button } from '../../../../../components/Button';
import { findToolId } from '../../../../../simulator/measurement/catalogue';
import {
  useLabSelector,
  useLabSession,
} from '../../../session/LabSessionContext';
import {
  selectActiveCalliper,
  selectTaskDefinition,
} from '../measureSelectors';
import { ReadingText } from '../results/ReadingText';
import { ToolInstruction } from '../results/ToolInstruction';
import { findTaskFault } from './taskFeedback';

/** The reading with its Check button. What was off stays beneath it until the calliper changes. */
export function TaskReadout({ onPass }) {
  const session = useLabSession();
  const calliper = useLabSelector(selectActiveCalliper);
  const definition = useLabSelector(selectTaskDefinition);
  const [failure, setFailure] = useState(null);
  if (!calliper) {
    return <ToolInstruction />;
  }

  function checkCalliper() {
    const message = findTaskFault(session.getState());
    if (message) {
      setFailure({ calliper, message });
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      onPass();
    }
  }

  const isFailed = failure?.calliper === calliper;
  const isTaskTool =
    findToolId(definition, calliper.scan.mode) === calliper.toolId;
  return (
    <View style={tw`grow py-1 pl-4 pr-2`}>
      <View style={tw`min-h-12 flex-row items-center`}>
        <ReadingText
          calliper={calliper}
          quantityId={isTaskTool ? definition.quantityId : undefined}
        />
        <Button
          testID="task-check"
          label="Check"
          isCompact
          onPress={checkCalliper}
          style={tw`px-5`}
        />
      </View>
      <AppText
        testID="task-feedback"
        variant="caption"
        tone={isFailed ? 'caution' : 'muted'}
      >
        {isFailed ? failure.message : definition.placement}
      </AppText>
    </View>
  );
}
