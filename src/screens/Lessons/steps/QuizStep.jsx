import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { isStepPassed } from '../../../content/lessons/progress';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import {
  passLessonStep,
  selectLessonProgress,
} from '../../../redux/features/progressSlice';
import { StepPicture } from '../pictures/StepPicture';
import { QuizChoice } from './QuizChoice';
import { StepLayout } from './StepLayout';

// Keeps part of the previous choice in view.
const REVEAL_MARGIN = 40;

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
  // The choice to scroll into view once it has grown to hold its explanation.
  const pendingIndexRef = useRef(null);
  const progress = useSelector(state => selectLessonProgress(state, lessonId));
  // In the order tried. A review of a completed lesson asks the question again.
  const [triedIndices, setTriedIndices] = useState(
    progress.state !== 'completed' && isStepPassed(step, progress)
      ? [correctIndex]
      : [],
  );
  const isSolved = triedIndices.includes(correctIndex);

  function selectChoice(choiceIndex) {
    const isCorrect = choiceIndex === correctIndex;
    setTriedIndices([...triedIndices, choiceIndex]);
    pendingIndexRef.current = choiceIndex;
    AccessibilityInfo.announceForAccessibility(
      `${getVerdict(isCorrect, isSolved)}. ${explanations[choiceIndex]}`,
    );
    if (isCorrect) {
      dispatch(passLessonStep({ lessonId, stepId: step.id }));
    }
  }

  function revealExplanation(choiceIndex, { layout }) {
    if (choiceIndex === pendingIndexRef.current) {
      pendingIndexRef.current = null;
      scrollRef.current.scrollTo({
        y: layout.y - REVEAL_MARGIN,
        animated: !isReducedMotion,
      });
    }
  }

  return (
    <StepLayout
      scrollRef={scrollRef}
      step={step}
      overline={`Quick check · choose 1 of ${choices.length}`}
      picture={
        picture && (
          <StepPicture
            picture={picture}
            accessibilityLabel="The image in question"
            isActive={isActive}
            hasLabels={isSolved}
          />
        )
      }
    >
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
          onLayout={event => revealExplanation(choiceIndex, event.nativeEvent)}
        />
      ))}
    </StepLayout>
  );
}
