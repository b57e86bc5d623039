import { getLesson, LESSONS } from '../../../src/content/lessons';
import {
  countCompletedLessons,
  countFoundViews,
  getContinueLesson,
  getDurationMinutes,
  getLastReachableIndex,
  getNextLesson,
  getResumeIndex,
} from '../../../src/content/lessons/progress';
import {
  createCompletedEntry,
  createProgressEntry,
} from '../../../dev/fixtures/storedProgress';

const LESSON = {
  steps: [
    { id: 'read', kind: 'text' },
    { id: 'ask', kind: 'quiz' },
    { id: 'scan', kind: 'probeTask' },
    { id: 'recap', kind: 'text' },
  ],
};
const LATER = '2027-02-01T09:00:00.000Z';
const [FIRST, SECOND, THIRD] = LESSONS;

const createProgress = fields => ({
  state: 'inProgress',
  currentStep: 0,
  passedStepIds: [],
  ...fields,
});

describe('the last reachable step', () => {
  test.each([
    [[], 1],
    [['scan'], 1],
    [['ask'], 2],
    [['ask', 'scan'], 3],
  ])('with %j passed is index %i', (passedStepIds, expectedIndex) => {
    expect(
      getLastReachableIndex(LESSON, createProgress({ passedStepIds })),
    ).toBe(expectedIndex);
  });

  test('is the last step of a completed lesson, even if a task was added since', () => {
    expect(
      getLastReachableIndex(LESSON, createProgress({ state: 'completed' })),
    ).toBe(3);
  });
});

describe('resuming', () => {
  test('returns to the stored step', () => {
    expect(
      getResumeIndex(
        LESSON,
        createProgress({ currentStep: 2, passedStepIds: ['ask'] }),
      ),
    ).toBe(2);
  });

  test('a stored step beyond the end gives the last step', () => {
    expect(
      getResumeIndex(
        LESSON,
        createProgress({ currentStep: 40, passedStepIds: ['ask', 'scan'] }),
      ),
    ).toBe(3);
  });

  test('a stored step beyond an unpassed quiz gives the quiz', () => {
    expect(getResumeIndex(LESSON, createProgress({ currentStep: 3 }))).toBe(1);
  });
});

describe('the lesson to continue', () => {
  test('is the first one for a new user', () => {
    expect(getContinueLesson([])).toBe(FIRST);
  });

  test('is the one last worked on', () => {
    const entries = [
      createProgressEntry(THIRD.id, 1, { updatedAt: LATER }),
      createProgressEntry(FIRST.id, 1),
    ];
    expect(getContinueLesson(entries)).toBe(THIRD);
  });

  test('is the next unfinished one after a completion', () => {
    const entries = [
      createCompletedEntry(FIRST.id, { updatedAt: LATER }),
      createCompletedEntry(SECOND.id),
    ];
    expect(getContinueLesson(entries)).toBe(THIRD);
  });

  test('ignores a stored lesson that no longer exists', () => {
    expect(
      getContinueLesson([
        createProgress({ lessonId: 'removed', updatedAt: LATER }),
      ]),
    ).toBe(FIRST);
  });

  test('is undefined once every lesson is completed', () => {
    expect(
      getContinueLesson(LESSONS.map(({ id }) => createCompletedEntry(id))),
    ).toBeUndefined();
  });
});

test('after the last lesson comes the first one that was skipped', () => {
  expect(getNextLesson(LESSONS.at(-1), [createCompletedEntry(FIRST.id)])).toBe(
    SECOND,
  );
});

test('a lesson in progress does not count as completed', () => {
  expect(
    countCompletedLessons(LESSONS, [
      createCompletedEntry(FIRST.id),
      createProgressEntry(SECOND.id, 2),
    ]),
  ).toBe(1);
});

test('a view found in two tasks counts once', () => {
  expect(
    countFoundViews([
      createProgressEntry('plax', getLesson('plax').steps.length),
    ]),
  ).toBe(1);
});

test('a lesson’s length is the sum of its steps, in whole minutes', () => {
  expect(getDurationMinutes(LESSON)).toBe(3);
});
