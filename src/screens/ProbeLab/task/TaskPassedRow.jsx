import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';

/** Replaces only the meter after a pass, for a task that invites the learner to keep scanning. */
export function TaskPassedRow() {
  const navigation = useNavigation();
  return (
    <View
      testID="task-passed"
      style={tw`flex-row items-center gap-2 py-1 pl-3 pr-1`}
    >
      <AppText variant="bodyStrong" tone="success" style={tw`flex-1`}>
        Task passed
      </AppText>
      <Button
        testID="task-continue"
        label="Back to lesson"
        isCompact
        onPress={navigation.goBack}
      />
    </View>
  );
}
