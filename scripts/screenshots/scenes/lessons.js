import {
  createCompletedEntry,
  createProgressEntry,
  createProgressStorage,
  createStorageAtStep,
} from '../../../dev/fixtures/storedProgress';
import {
  getLesson,
  getLessonStep,
  LESSONS,
  MODULES,
} from '../../../src/content/lessons';

const openTab = page => page.getByTestId('tab-lessons').click();

/** A scene of one step, after a click on each of `testIds`. */
function createStepScene(name, lessonId, stepId, testIds = []) {
  return {
    name: `lessons-${name}`,
    storage: createStorageAtStep(lessonId, stepId),
    async prepare(page) {
      await openTab(page);
      for (const testId of ['lesson-continue', ...testIds]) {
        await page.getByTestId(testId).click();
      }
    },
  };
}

const { correctIndex, choices } = getLessonStep('plax', 'marked-chamber');
const wrongIndex = (correctIndex + 1) % choices.length;
const completeLessons = lessons =>
  lessons.map(({ id, steps }) =>
    createCompletedEntry(id, { passedStepIds: steps.map(step => step.id) }),
  );
const lastLesson = LESSONS.at(-1);
const missingMediaScene = createStepScene('media-missing', 'plax', 'anatomy');

export const LESSON_SCENES = [
  { name: 'lessons-list-new', prepare: openTab },
  {
    name: 'lessons-list-in-progress',
    storage: createProgressStorage(
      ...completeLessons(MODULES[0].lessons.slice(0, 2)),
      createProgressEntry('grip-and-position', 2, {
        updatedAt: new Date().toISOString(),
      }),
    ),
    prepare: openTab,
  },
  {
    name: 'lessons-list-complete',
    storage: createProgressStorage(...completeLessons(LESSONS)),
    prepare: openTab,
  },
  {
    name: 'lessons-list-end',
    async prepare(page) {
      await openTab(page);
      await page
        .getByTestId(`lesson-row-${lastLesson.id}`)
        .scrollIntoViewIfNeeded();
    },
  },
  createStepScene('illustration', 'probe-movements', 'four-movements'),
  createStepScene('clip', 'plax', 'good-plax'),
  createStepScene('still-with-caption', 'aortic-stenosis', 'jet'),
  createStepScene('comparison', 'depth-and-gain', 'gain'),
  createStepScene('comparison-inside', 'psax-ventricle', 'levels', [
    'picture-option-2',
  ]),
  createStepScene('comparison-clip', 'regurgitation', 'mechanism'),
  {
    ...missingMediaScene,
    async prepare(page) {
      await page.route(/plax-still/, route => route.abort());
      await missingMediaScene.prepare(page);
    },
  },
  createStepScene('callipers', 'lv-size', 'diastole'),
  createStepScene('text', 'grip-and-position', 'limits'),
  createStepScene('worked-example', 'aortic-stenosis', 'area'),
  createStepScene('quiz', 'plax', 'marked-chamber'),
  createStepScene('quiz-wrong', 'plax', 'marked-chamber', [
    `quiz-choice-${wrongIndex}`,
  ]),
  createStepScene('quiz-correct', 'plax', 'marked-chamber', [
    `quiz-choice-${correctIndex}`,
  ]),
  createStepScene('quiz-text', 'aortic-stenosis', 'missed-jet'),
  createStepScene('probe-task', 'plax', 'find-plax'),
  createStepScene('probe-task-passed', 'plax', 'steep', ['lesson-back']),
  createStepScene('measurement-task', 'aortic-stenosis', 'valve-vti'),
  createStepScene('final-check', 'final-check', 'parasternal-round'),
  createStepScene('sources', 'plax', 'position', ['lesson-sources']),
  {
    ...createStepScene('finish', 'plax', 'fix-plax', ['lesson-next']),
    storage: createProgressStorage(
      createProgressEntry('plax', getLesson('plax').steps.length),
    ),
  },
  {
    ...createStepScene('finish-course', lastLesson.id, 'enough', [
      'lesson-next',
    ]),
    storage: createProgressStorage(
      ...completeLessons(LESSONS.slice(0, -1)),
      createProgressEntry(lastLesson.id, lastLesson.steps.length, {
        updatedAt: new Date().toISOString(),
      }),
    ),
  },
];
