import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView } from 'react-native';
import tw from 'twrnc';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

/** Replaces the probe controls once a task is passed, and announces the pass. */
export function TaskPassedPanel({ message }) {
  const navigation = useNavigation();
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`Task passed. ${message}`),
    [message],
  );
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={tw`grow`}>
      <EmptyState
        testID="task-passed"
        icon={CircleCheck}
        tone="success"
        title="Task passed"
        message={message}
        style={tw`py-4`}
      >
        <Button
          testID="task-continue"
          label="Back to lesson"
          onPress={navigation.goBack}
        />
      </EmptyState>
    </ScrollView>
  );
}
