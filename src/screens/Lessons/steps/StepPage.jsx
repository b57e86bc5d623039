import { memo } from 'react';
import {
  MeasurementTaskStep,
  FinalCheckStep,
  ProbeTaskStep,
} from './TaskSteps';
import { QuizStep } from './QuizStep';
import { ReadingStep } from './ReadingStep';

const COMPONENTS_BY_KIND = {
  text: ReadingStep,
  media: ReadingStep,
  quiz: QuizStep,
  probeTask: ProbeTaskStep,
  measurementTask: MeasurementTaskStep,
  finalCheck: FinalCheckStep,
};

function StepPageView(stepProps) {
  const Step = COMPONENTS_BY_KIND[stepProps.step.kind];
  return <Step {...stepProps} />;
}

/** Takes `{ lessonId, step, isActive }`. Only an active page mounts its video. */
export const StepPage = memo(StepPageView);
