import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { getView } from '../../../content/views';
import { StepLayout } from './StepLayout';
import { TargetView } from './TargetView';
import { TaskActions } from './TaskActions';

function ViewTaskStep({ lessonId, step, overline, goal }) {
  return (
    <StepLayout
      step={step}
      overline={overline}
      picture={<TargetView viewId={step.targetViewId} caseId={step.caseId} />}
    >
      <TaskActions lessonId={lessonId} step={step} goal={goal} />
    </StepLayout>
  );
}

export function ProbeTaskStep({ lessonId, step }) {
  return (
    <ViewTaskStep
      lessonId={lessonId}
      step={step}
      overline="Your turn"
      goal={`Hold a match of ${step.requiredMatch}% or more for one second.`}
    />
  );
}

export function MeasurementTaskStep({ lessonId, step }) {
  return (
    <ViewTaskStep
      lessonId={lessonId}
      step={step}
      overline="Your turn to measure"
      goal="The lab checks view, frame, position and value."
    />
  );
}

export function FinalCheckStep({ lessonId, step }) {
  const roundList = (
    <RowGroup>
      {step.rounds.map(({ targetViewId }, roundIndex) => (
        <ListRow
          key={targetViewId}
          title={getView(targetViewId).name}
          leading={
            <AppText variant="heading" tone="accent" isTabular style={tw`pr-1`}>
              {roundIndex + 1}
            </AppText>
          }
        />
      ))}
    </RowGroup>
  );
  return (
    <StepLayout step={step} overline="Final check" picture={roundList}>
      <TaskActions
        lessonId={lessonId}
        step={step}
        goal={`No meter, hints or labels. Each view needs a match of ${step.requiredMatch}% or more.`}
      />
    </StepLayout>
  );
}
