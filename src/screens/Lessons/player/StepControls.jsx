import Lock from 'lucide-react-native/icons/lock';
import tw from 'twrnc';
import { Button } from '../../../components/Button';
import { ActionBar } from './ActionBar';

function getNextLabel(blockingStep, isLastStep) {
  if (blockingStep) {
    return blockingStep.kind === 'quiz' ? 'Answer to go on' : 'Pass to go on';
  }
  return isLastStep ? 'Finish' : 'Next';
}

/** `blockingStep` is the current step if it has yet to be passed. `progressBar` goes between the buttons. */
export function StepControls({
  blockingStep,
  progressBar,
  isFirstStep,
  isLastStep,
  onBack,
  onNext,
}) {
  return (
    <ActionBar isFullWidth={Boolean(progressBar)}>
      <Button
        testID="lesson-back"
        label="Back"
        accessibilityLabel="Previous step"
        variant="secondary"
        disabled={isFirstStep}
        style={progressBar ? tw`min-w-28` : tw`grow`}
        onPress={onBack}
      />
      {progressBar}
      <Button
        testID="lesson-next"
        label={getNextLabel(blockingStep, isLastStep)}
        icon={blockingStep && Lock}
        disabled={Boolean(blockingStep)}
        style={progressBar ? tw`min-w-50` : tw`w-3/5`}
        onPress={onNext}
      />
    </ActionBar>
  );
}
