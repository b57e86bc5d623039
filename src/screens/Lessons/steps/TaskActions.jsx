import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { isStepPassed } from '../../../content/lessons/progress';
import { selectLessonProgress } from '../../../redux/features/progressSlice';

/** Whether a task is passed, the button that opens it in the lab, and its `goal`. */
export function TaskActions({ lessonId, step, goal }) {
  const navigation = useNavigation();
  const isPassed = useSelector(state =>
    isStepPassed(step, selectLessonProgress(state, lessonId)),
  );
  return (
    <>
      {isPassed && (
        <Notice
          testID="lesson-task-passed"
          tone="success"
          icon={CircleCheck}
          message="Passed. Well done."
        />
      )}
      <Button
        testID="lesson-open-lab"
        label={isPassed ? 'Practise again' : 'Open in Probe Lab'}
        icon={HeartPulse}
        variant={isPassed ? 'secondary' : 'primary'}
        onPress={() =>
          navigation.navigate('LessonTask', { lessonId, stepId: step.id })
        }
      />
      {!isPassed && (
        <AppText variant="caption" tone="muted" style={tw`text-center`}>
          {goal}
        </AppText>
      )}
    </>
  );
}
