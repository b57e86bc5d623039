import { evaluateCalculator } from '../../../src/calculation/evaluateCalculator';
import { getCalculator } from '../../../src/content/calculators';
import { LESSONS, MODULES } from '../../../src/content/lessons';
import { MODULE_DEFINITIONS } from '../../../src/content/lessons/modules';
import { isTaskStep } from '../../../src/content/lessons/progress';
import { formatExampleResult } from '../../../src/content/lessons/workedExample';
import { getReference } from '../../../src/content/references';
import { VIEWS } from '../../../src/content/views';
import { findInvalidPaths, getStepsOfKind, STEPS } from './courseSteps';

const MAX_BODY_WORD_COUNT = 100;
const MAX_TASK_TITLE_LENGTH = 40;

const findInvalidLessonIds = isValid =>
  LESSONS.filter(lesson => !isValid(lesson)).map(lesson => lesson.id);
const hasDuplicates = values => new Set(values).size < values.length;
const getModuleLessons = (...moduleIds) =>
  MODULES.filter(({ id }) => moduleIds.includes(id)).flatMap(
    ({ lessons }) => lessons,
  );

describe('the course', () => {
  test('no lesson is dropped by its schema', () => {
    const definedIds = MODULE_DEFINITIONS.flatMap(({ lessons }) =>
      lessons.map(({ id }) => id),
    );
    expect(LESSONS.map(({ id }) => id)).toEqual(definedIds);
  });

  test('has 26 lessons or more on imaging and measuring, and 10 or more on Doppler and cases', () => {
    const advancedCount = getModuleLessons('doppler', 'cases').length;
    expect(MODULES).toHaveLength(8);
    expect(advancedCount).toBeGreaterThanOrEqual(10);
    expect(LESSONS.length - advancedCount).toBeGreaterThanOrEqual(26);
  });

  test('lesson ids are unique', () => {
    expect(hasDuplicates(LESSONS.map(({ id }) => id))).toBe(false);
  });

  test('step ids are unique within a lesson', () => {
    expect(hasDuplicates(STEPS.map(({ path }) => path))).toBe(false);
  });

  test('every lesson has 6 to 10 steps', () => {
    expect(
      findInvalidLessonIds(
        ({ steps }) => steps.length >= 6 && steps.length <= 10,
      ),
    ).toEqual([]);
  });

  test('every lesson has a picture', () => {
    expect(
      findInvalidLessonIds(({ steps }) => steps.some(step => step.picture)),
    ).toEqual([]);
  });

  test('every lesson has a task in the lab and a quiz', () => {
    expect(
      findInvalidLessonIds(
        ({ steps }) =>
          steps.some(isTaskStep) && steps.some(step => step.kind === 'quiz'),
      ),
    ).toEqual([]);
  });

  test('every view is the target of a probe task', () => {
    const targetIds = new Set(
      getStepsOfKind('probeTask').map(step => step.targetViewId),
    );
    expect(targetIds).toEqual(new Set(VIEWS.map(({ id }) => id)));
  });

  test('every measurement lesson has a measurement task, a calculator and a reference', () => {
    const incompleteLessons = getModuleLessons('measurement').filter(
      ({ steps }) =>
        !steps.some(step => step.kind === 'measurementTask') ||
        !steps.some(step => step.example) ||
        !steps.some(step => step.referenceIds?.length),
    );
    expect(incompleteLessons).toEqual([]);
  });
});

describe('step text', () => {
  test('is short enough for a phone', () => {
    expect(
      findInvalidPaths(
        STEPS,
        ({ body }) => body.split(/\s+/).length <= MAX_BODY_WORD_COUNT,
      ),
    ).toEqual([]);
  });

  test('repeats no paragraph', () => {
    expect(
      hasDuplicates(
        STEPS.flatMap(({ body }) => body.split('\n\n')).filter(Boolean),
      ),
    ).toBe(false);
  });

  test('holds no Markdown image', () => {
    expect(findInvalidPaths(STEPS, ({ body }) => !body.includes('!['))).toEqual(
      [],
    );
  });

  test('a task title fits the banner of the lab', () => {
    expect(
      findInvalidPaths(
        STEPS.filter(isTaskStep),
        ({ title }) => title.length <= MAX_TASK_TITLE_LENGTH,
      ),
    ).toEqual([]);
  });
});

describe('numbers', () => {
  test('every reference id resolves', () => {
    expect(
      findInvalidPaths(STEPS, ({ referenceIds = [] }) =>
        referenceIds.every(getReference),
      ),
    ).toEqual([]);
  });

  test('every worked example is within its calculator’s limits and has a result', () => {
    const isComputable = ({ example: { calculatorId, values } }) => {
      const calculator = getCalculator(calculatorId);
      return (
        calculator.inputs.every(
          ({ key, min, max }) => values[key] >= min && values[key] <= max,
        ) && evaluateCalculator(calculator, values).status === 'ok'
      );
    };
    expect(
      findInvalidPaths(
        STEPS.filter(step => step.example),
        isComputable,
      ),
    ).toEqual([]);
  });

  test('an example’s result comes from the formula, with its unit', () => {
    const values = { lvotDiameter: 2, lvotVti: 20, avVti: 80 };
    expect(formatExampleResult('aortic-valve-area-vti', values)).toBe(
      '0.79 cm²',
    );
  });
});
