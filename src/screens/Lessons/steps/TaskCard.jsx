import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { isStepPassed } from '../../../content/lessons/progress';
import { selectLessonProgress } from '../../../redux/features/progressSlice';

/** A task's goal (`children`), whether it is passed, and the button that opens it in the lab. */
export function TaskCard({ lessonId, step, children }) {
  const navigation = useNavigation();
  const isPassed = useSelector(state =>
    isStepPassed(step, selectLessonProgress(state, lessonId)),
  );
  return (
    <Card style={tw`gap-3 p-4`}>
      {children}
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
    </Card>
  );
}
