import EyeOff from 'lucide-react-native/icons/eye-off';
import Ruler from 'lucide-react-native/icons/ruler';
import Target from 'lucide-react-native/icons/target';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { getView } from '../../../content/views';
import { StepLayout } from './StepLayout';
import { TargetView } from './TargetView';
import { TaskCard } from './TaskCard';

function Goal({ icon, text }) {
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <IconTile icon={icon} />
      <AppText variant="label" style={tw`flex-1`}>
        {text}
      </AppText>
    </View>
  );
}

export function ProbeTaskStep({ lessonId, step }) {
  return (
    <StepLayout step={step} overline="Your turn">
      <TaskCard lessonId={lessonId} step={step}>
        <TargetView viewId={step.targetViewId} caseId={step.caseId} />
        <Goal
          icon={Target}
          text={`Reach a match of ${step.requiredMatch}% or more, and hold it for one second.`}
        />
      </TaskCard>
    </StepLayout>
  );
}

export function MeasurementTaskStep({ lessonId, step }) {
  return (
    <StepLayout step={step} overline="Your turn to measure">
      <TaskCard lessonId={lessonId} step={step}>
        <TargetView viewId={step.targetViewId} caseId={step.caseId} />
        <Goal
          icon={Ruler}
          text="The lab checks your view, your frame, where you measured and the value."
        />
      </TaskCard>
    </StepLayout>
  );
}

export function FinalCheckStep({ lessonId, step }) {
  return (
    <StepLayout step={step} overline="Final check">
      <TaskCard lessonId={lessonId} step={step}>
        <View style={tw`gap-1.5`}>
          {step.rounds.map(({ targetViewId }, roundIndex) => (
            <AppText key={targetViewId} variant="bodyStrong">
              {`${roundIndex + 1}. ${getView(targetViewId).name}`}
            </AppText>
          ))}
        </View>
        <Goal
          icon={EyeOff}
          text={`No meter, hints or labels. Each view needs a match of ${step.requiredMatch}% or more.`}
        />
      </TaskCard>
    </StepLayout>
  );
}
