import EyeOff from 'lucide-react-native/icons/eye-off';
import Ruler from 'lucide-react-native/icons/ruler';
import Target from 'lucide-react-native/icons/target';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { DEFAULT_CASE_ID, getCase } from '../../../content/cases';
import { getView } from '../../../content/views';
import { Thumbnail } from '../pictures/Thumbnail';
import { StepLayout } from './StepLayout';
import { TaskCard } from './TaskCard';

const VIEW_THUMBNAIL_WIDTH = 120;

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

function TargetView({ step }) {
  const view = getView(step.targetViewId);
  return (
    <View style={tw`flex-row items-center gap-4`}>
      <Thumbnail
        picture={{ mediaId: view.thumbnailId }}
        width={VIEW_THUMBNAIL_WIDTH}
      />
      <View style={tw`flex-1 gap-1`}>
        <AppText variant="heading">{view.name}</AppText>
        <AppText variant="caption" tone="muted">
          {step.caseId === DEFAULT_CASE_ID
            ? 'Simulated normal heart'
            : `Simulated case: ${getCase(step.caseId).name}`}
        </AppText>
      </View>
    </View>
  );
}

export function ProbeTaskStep({ lessonId, step }) {
  return (
    <StepLayout step={step} overline="Your turn">
      <TaskCard lessonId={lessonId} step={step}>
        <TargetView step={step} />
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
        <TargetView step={step} />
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
