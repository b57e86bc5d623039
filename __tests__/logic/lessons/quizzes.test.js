import { createQuiz } from '../../../src/content/lessons/createQuiz';
import { findInvalidPaths, getStepsOfKind } from './courseSteps';

const QUIZZES = getStepsOfKind('quiz');
// Two-sided, at p = 0.01.
const CRITICAL_Z_SCORE = 2.58;

/**
 * How many standard deviations a guessing rule's score lies from chance.
 * `selectIndices` returns the choices between which the rule then picks at random.
 */
function getGuessingZScore(selectIndices) {
  let excess = 0;
  let variance = 0;
  for (const quiz of QUIZZES) {
    const indices = selectIndices(quiz.choices);
    const chance = indices.length / quiz.choices.length;
    excess += Number(indices.includes(quiz.correctIndex)) - chance;
    variance += chance * (1 - chance);
  }
  return excess / Math.sqrt(variance);
}

const selectByLength = getExtreme => choices => {
  const lengths = choices.map(choice => choice.length);
  return lengths.flatMap((length, index) =>
    length === getExtreme(...lengths) ? [index] : [],
  );
};

test.each([
  ['first', () => [0]],
  ['second', () => [1]],
  ['last', choices => [choices.length - 1]],
  ['longest', selectByLength(Math.max)],
  ['shortest', selectByLength(Math.min)],
])(
  'the %s choice is right no more or less often than by chance',
  (_rule, selectIndices) => {
    expect(Math.abs(getGuessingZScore(selectIndices))).toBeLessThan(
      CRITICAL_Z_SCORE,
    );
  },
);

test('every choice is distinct and has its own explanation', () => {
  const isExplained = ({ choices, explanations }) =>
    new Set(choices).size === choices.length &&
    new Set(explanations).size === choices.length;
  expect(findInvalidPaths(QUIZZES, isExplained)).toEqual([]);
});

test('a quarter or more of the quizzes ask about a picture', () => {
  expect(
    QUIZZES.filter(quiz => quiz.picture).length / QUIZZES.length,
  ).toBeGreaterThanOrEqual(0.25);
});

test('a quiz picture is a single still, with no option label or clinical caption to name the answer', () => {
  const pictureQuizzes = QUIZZES.filter(quiz => quiz.picture);
  expect(
    findInvalidPaths(
      pictureQuizzes,
      ({ picture }) => picture.mediaId && !picture.clinicalMediaId,
    ),
  ).toEqual([]);
});

test('createQuiz keeps each explanation with its choice, and indexes the answer', () => {
  const createOption = text => ({ text, explanation: `About ${text}` });
  const quiz = createQuiz({
    answer: createOption('LV'),
    distractors: ['RV', 'LA'].map(createOption),
  });
  expect(quiz.choices[quiz.correctIndex]).toBe('LV');
  expect(quiz.explanations).toEqual(
    quiz.choices.map(choice => `About ${choice}`),
  );
});
