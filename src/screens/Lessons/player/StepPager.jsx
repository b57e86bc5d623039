import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import tw from 'twrnc';
import {
  getLastReachableIndex,
  getResumeIndex,
  isStepBlocking,
} from '../../../content/lessons/progress';
import { usePlatform } from '../../../context/PlatformContext';
import { useContentInsets } from '../../../hooks/useContentInsets';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useWindowSize } from '../../../hooks/useWindowSize';
import {
  openLessonStep,
  selectLessonProgress,
} from '../../../redux/features/progressSlice';
import { StepPage } from '../steps/StepPage';
import { StepControls } from './StepControls';
import { StepProgress } from './StepProgress';

export function StepPager({ lesson, onFinish }) {
  const { PagerView } = usePlatform();
  const dispatch = useDispatch();
  const isReducedMotion = useReducedMotion();
  const { isPhoneLandscape } = useWindowSize();
  const { paddingLeft, paddingRight } = useContentInsets();
  const pagerRef = useRef(null);
  const progress = useSelector(state => selectLessonProgress(state, lesson.id));
  const [initialIndex] = useState(() => getResumeIndex(lesson, progress));
  const stepIndex = getResumeIndex(lesson, progress);
  const step = lesson.steps[stepIndex];
  const isLastStep = stepIndex === lesson.steps.length - 1;
  // The pager has no page beyond a blocking step, so a swipe cannot skip one.
  const reachableSteps = lesson.steps.slice(
    0,
    getLastReachableIndex(lesson, progress) + 1,
  );

  useEffect(() => {
    dispatch(openLessonStep({ lessonId: lesson.id, stepIndex: initialIndex }));
  }, [dispatch, initialIndex, lesson.id]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `Step ${stepIndex + 1}. ${step.title}`,
    );
  }, [step, stepIndex]);

  function storePageIndex({ nativeEvent }) {
    dispatch(
      openLessonStep({ lessonId: lesson.id, stepIndex: nativeEvent.position }),
    );
  }

  function showPage(pageIndex) {
    const pager = pagerRef.current;
    if (isReducedMotion) {
      pager.setPageWithoutAnimation(pageIndex);
    } else {
      pager.setPage(pageIndex);
    }
  }

  // In landscape the progress bar joins the buttons, which leaves its height to the page.
  const progressBar = (
    <StepProgress
      stepIndex={stepIndex}
      stepCount={lesson.steps.length}
      style={
        isPhoneLandscape
          ? tw`flex-1 px-2`
          : tw.style('pb-1 pt-2', { paddingLeft, paddingRight })
      }
    />
  );

  return (
    <View style={tw`flex-1`}>
      {!isPhoneLandscape && progressBar}
      <PagerView
        ref={pagerRef}
        testID="lesson-pager"
        style={tw`flex-1`}
        initialPage={initialIndex}
        onPageSelected={storePageIndex}
      >
        {reachableSteps.map((pageStep, pageIndex) => (
          <View
            key={pageStep.id}
            collapsable={false}
            aria-hidden={pageIndex !== stepIndex}
            style={tw`h-full w-full`}
          >
            {Math.abs(pageIndex - stepIndex) <= 1 && (
              <StepPage
                lessonId={lesson.id}
                step={pageStep}
                isActive={pageIndex === stepIndex}
              />
            )}
          </View>
        ))}
      </PagerView>
      <StepControls
        blockingStep={isStepBlocking(step, progress) ? step : undefined}
        progressBar={isPhoneLandscape && progressBar}
        isFirstStep={stepIndex === 0}
        isLastStep={isLastStep}
        onBack={() => showPage(stepIndex - 1)}
        onNext={isLastStep ? onFinish : () => showPage(stepIndex + 1)}
      />
    </View>
  );
}
