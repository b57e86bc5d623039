import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { getLessonStep } from '../../../content/lessons';
import { passLessonStep } from '../../../redux/features/progressSlice';
import { LessonMarkdown } from '../../Lessons/steps/LessonMarkdown';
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
  // Rendered here, so that the Probe Lab tab does not load the Markdown parser at launch.
  const instructions = {
    title: step.title,
    content: <LessonMarkdown body={step.body} />,
  };
  return <Task step={step} instructions={instructions} onPass={recordPass} />;
}
