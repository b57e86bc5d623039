import { screen } from '@testing-library/react-native';
import { FakeVideo } from '../../../dev/fakes/FakeVideo';
import { PreviewPagerView } from '../../../dev/preview/PreviewPagerView';
import { AccessibilityInfo, View } from 'react-native';
import { getLesson, getLessonStep } from '../../../src/content/lessons';
import {
  createCompletedEntry,
  createProgressEntry,
  createProgressStorage,
  createStorageAtStep,
} from '../../../dev/fixtures/storedProgress';
import { openTab, pressTestId, renderApp } from '../../support/renderApp';

const LESSON_ID = 'how-the-image-forms';
const QUIZ = getLessonStep(LESSON_ID, 'nearest-chamber');
const WRONG_INDEX = (QUIZ.correctIndex + 1) % QUIZ.choices.length;

async function continueLesson(storedValues, platform) {
  await renderApp({ storedValues, platform });
  await openTab('lessons');
  await pressTestId('lesson-continue');
}

const getPageCount = () =>
  screen.UNSAFE_getByType(PreviewPagerView).props.children.length;

describe('a quiz', () => {
  beforeEach(() => continueLesson(createStorageAtStep(LESSON_ID, QUIZ.id)));

  test('explains a wrong answer, and neither Next nor a swipe can pass it', async () => {
    await pressTestId(`quiz-choice-${WRONG_INDEX}`);
    expect(screen.getByTestId('quiz-explanation')).toHaveTextContent(
      QUIZ.explanations[WRONG_INDEX],
    );
    expect(screen.getByTestId('lesson-next')).toBeDisabled();
    expect(getPageCount()).toBe(4);
  });

  test('accepts the right answer at the second try, and explains it', async () => {
    await pressTestId(`quiz-choice-${WRONG_INDEX}`);
    await pressTestId(`quiz-choice-${QUIZ.correctIndex}`);
    expect(screen.getByTestId('quiz-explanation')).toHaveTextContent(
      QUIZ.explanations[QUIZ.correctIndex],
    );
    await pressTestId('lesson-next');
    expect(screen.getByTestId('lesson-step-number')).toHaveTextContent(
      'Step 5 of 8',
    );
  });

  test('rings its structure without naming it', () => {
    expect(screen.getByTestId('clip-label-overlay')).toHaveAccessibleName(
      'One structure is ringed',
    );
    expect(screen.queryByTestId('clip-labels-toggle')).toBeNull();
  });
});

test('leaving a probe task early passes nothing', async () => {
  await continueLesson(createStorageAtStep(LESSON_ID, 'first-view'));
  await pressTestId('lesson-open-lab');
  await pressTestId('task-leave');
  expect(screen.getByTestId('lesson-next')).toBeDisabled();
});

test('a stored step beyond the end opens the last step', async () => {
  await continueLesson(
    createProgressStorage(createProgressEntry(LESSON_ID, 99)),
  );
  expect(screen.getByTestId('lesson-step-number')).toHaveTextContent(
    'Step 8 of 8',
  );
});

test('Finish leads to the next lesson', async () => {
  const passedStepIds = getLesson(LESSON_ID).steps.map(({ id }) => id);
  await continueLesson(
    createProgressStorage(createProgressEntry(LESSON_ID, 7, { passedStepIds })),
  );
  await pressTestId('lesson-next');
  expect(screen.getByText('Lesson complete')).toBeOnTheScreen();
  await pressTestId('finish-next-lesson');
  expect(screen.getByTestId('lesson-step-title')).toHaveTextContent(
    'One ridge, one dot',
  );
});

test('a completed lesson can be paged through freely, and stays completed', async () => {
  await renderApp({
    storedValues: createProgressStorage(
      createCompletedEntry(LESSON_ID, { currentStep: 3 }),
    ),
  });
  await openTab('lessons');
  await pressTestId(`lesson-row-${LESSON_ID}`);
  await pressTestId('lesson-next');
  expect(getPageCount()).toBe(8);
  await pressTestId('header-back');
  expect(screen.getByTestId(`lesson-row-${LESSON_ID}`)).toHaveTextContent(
    /Completed/,
  );
});

test('a pager that keeps its neighbouring pages mounted mounts none of their videos', async () => {
  // In this lesson, the task at index 2 lies between two clips.
  const storedValues = createProgressStorage(
    createProgressEntry('psax-ventricle', 3, { currentStep: 2 }),
  );
  await continueLesson(storedValues, { PagerView: View });
  expect(
    screen.getAllByTestId('lesson-media', { includeHiddenElements: true }),
  ).toHaveLength(2);
  expect(screen.UNSAFE_queryAllByType(FakeVideo)).toHaveLength(0);
});

describe('a clip', () => {
  const STORED_VALUES = createStorageAtStep('plax', 'good-plax');
  const isClipPaused = () => screen.UNSAFE_getByType(FakeVideo).props.paused;

  afterEach(() =>
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false),
  );

  test('plays when its step opens', async () => {
    await continueLesson(STORED_VALUES);
    expect(isClipPaused()).toBe(false);
  });

  test('waits for Play when motion is reduced', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    await continueLesson(STORED_VALUES);
    expect(isClipPaused()).toBe(true);
    await pressTestId('clip-play-toggle');
    expect(isClipPaused()).toBe(false);
  });
});

test('a picture’s switch changes between a drawing and a still', async () => {
  await continueLesson(createStorageAtStep('psax-ventricle', 'levels'));
  expect(screen.queryByTestId('lesson-media')).toBeNull();
  await pressTestId('picture-option-2');
  expect(
    screen.getByLabelText('Slice it like a loaf: Papillary'),
  ).toBeOnTheScreen();
});

test('a worked example shows the formula’s result and opens its calculator', async () => {
  await continueLesson(createStorageAtStep('ejection-fraction', 'result'));
  // (120 - 48) / 120
  expect(screen.getByTestId('example-result')).toHaveTextContent(/EF = 60 ?%/);
  await pressTestId('example-open-calculator');
  expect(
    screen.getByTestId('calculator-input-endDiastolicVolume'),
  ).toBeOnTheScreen();
});
