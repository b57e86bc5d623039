import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { getLessonStep } from '../../../content/lessons';
import { passLessonStep } from '../../../redux/features/progressSlice';
import { MeasurementTask } from '../tools/measure/task/MeasurementTask';
import { FinalCheck } from './FinalCheck';
import { ProbeTask } from './ProbeTask';

const TASKS_BY_STEP_KIND = {
  probeTask: ProbeTask,
  finalCheck: FinalCheck,
  measurementTask: MeasurementTask,
};

/** The lab for one lesson step, with a session of its own. Leaving before `onPass` records nothing. */
export function LessonTaskScreen({ route }) {
  const { lessonId, stepId } = route.params;
  const dispatch = useDispatch();
  const step = getLessonStep(lessonId, stepId);
  const Task = TASKS_BY_STEP_KIND[step.kind];
  const recordPass = useCallback(
    () => dispatch(passLessonStep({ lessonId, stepId })),
    [dispatch, lessonId, stepId],
  );
  return <Task step={step} onPass={recordPass} />;
}
