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
  lessons.map(({ id }) => createCompletedEntry(id));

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
  createStepScene('illustration', 'probe-movements', 'four-movements'),
  createStepScene('clip', 'plax', 'good-plax'),
  createStepScene('comparison', 'depth-and-gain', 'gain'),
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
];
