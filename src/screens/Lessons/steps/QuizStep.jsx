import { useRef, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import tw from 'twrnc';
import { isStepPassed } from '../../../content/lessons/progress';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import {
  passLessonStep,
  selectLessonProgress,
} from '../../../redux/features/progressSlice';
import { StepPicture } from '../pictures/StepPicture';
import { QuizChoice } from './QuizChoice';
import { StepLayout } from './StepLayout';

function getVerdict(isCorrect, isSolved) {
  if (isCorrect) {
    return 'Correct';
  }
  return isSolved ? 'Not this one' : 'Not quite. Try again';
}

export function QuizStep({ lessonId, step, isActive }) {
  const { choices, explanations, correctIndex, picture } = step;
  const dispatch = useDispatch();
  const isReducedMotion = useReducedMotion();
  const scrollRef = useRef(null);
  const isExplanationPending = useRef(false);
  const progress = useSelector(state => selectLessonProgress(state, lessonId));
  // In the order tried. A review of a completed lesson asks the question afresh.
  const [triedIndices, setTriedIndices] = useState(
    progress.state !== 'completed' && isStepPassed(step, progress)
      ? [correctIndex]
      : [],
  );
  const isSolved = triedIndices.includes(correctIndex);

  function selectChoice(choiceIndex) {
    const isCorrect = choiceIndex === correctIndex;
    setTriedIndices([...triedIndices, choiceIndex]);
    isExplanationPending.current = true;
    AccessibilityInfo.announceForAccessibility(
      `${getVerdict(isCorrect, isSolved)}. ${explanations[choiceIndex]}`,
    );
    if (isCorrect) {
      dispatch(passLessonStep({ lessonId, stepId: step.id }));
    }
  }

  function revealExplanation() {
    if (isExplanationPending.current) {
      scrollRef.current.scrollToEnd({ animated: !isReducedMotion });
    }
    isExplanationPending.current = false;
  }

  return (
    <StepLayout
      ref={scrollRef}
      step={step}
      overline="Quick check"
      picture={
        picture && (
          <StepPicture
            picture={picture}
            description="The image in question"
            isActive={isActive}
            isQuestion={!isSolved}
          />
        )
      }
      onContentSizeChange={revealExplanation}
    >
      <View style={tw`gap-2`}>
        {choices.map((choice, choiceIndex) => (
          <QuizChoice
            key={choice}
            choiceIndex={choiceIndex}
            text={choice}
            isTried={triedIndices.includes(choiceIndex)}
            isCorrect={choiceIndex === correctIndex}
            verdict={getVerdict(choiceIndex === correctIndex, isSolved)}
            explanation={
              choiceIndex === triedIndices.at(-1)
                ? explanations[choiceIndex]
                : undefined
            }
            onPress={() => selectChoice(choiceIndex)}
          />
        ))}
      </View>
    </StepLayout>
  );
}
