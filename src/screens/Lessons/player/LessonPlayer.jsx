import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  completeLesson,
  openLessonStep,
} from '../../../redux/features/progressSlice';
import { FinishPage } from './FinishPage';
import { StepPager } from './StepPager';

/** A lesson's steps, then its finish page. Key it by `lesson.id`. */
export function LessonPlayer({ lesson, onOpenLesson, onClose }) {
  const dispatch = useDispatch();
  const [isFinished, setIsFinished] = useState(false);

  function finishLesson() {
    dispatch(completeLesson({ lessonId: lesson.id }));
    // A later review starts at the beginning.
    dispatch(openLessonStep({ lessonId: lesson.id, stepIndex: 0 }));
    setIsFinished(true);
  }

  return isFinished ? (
    <FinishPage lesson={lesson} onOpenLesson={onOpenLesson} onClose={onClose} />
  ) : (
    <StepPager lesson={lesson} onFinish={finishLesson} />
  );
}
