import fc from 'fast-check';
import { LESSONS } from '../../../src/content/lessons';
import { getViewTarget } from '../../../src/content/views';
import { createLabSession } from '../../../src/screens/ProbeLab/session/createLabSession';
import { selectMatchScore } from '../../../src/screens/ProbeLab/session/labSelectors';
import { createTaskState } from '../../../src/screens/ProbeLab/task/createTaskState';
import {
  createRoundState,
  formatDuration,
  gradeRound,
} from '../../../src/screens/ProbeLab/task/finalCheckRounds';
import { watchHold } from '../../../src/screens/ProbeLab/task/watchHold';
import { offsetPose } from '../../../src/simulator/probe/pose';

describe('the hold', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function startHold() {
    const session = createLabSession({ isOnTarget: true });
    const onComplete = jest.fn();
    const stopWatching = watchHold(session, {
      isOnTarget: state => state.isOnTarget,
      onHoldingChange: () => {},
      onComplete,
    });
    return { session, onComplete, stopWatching };
  }

  test('completes after one second and no sooner', () => {
    const { onComplete } = startHold();
    jest.advanceTimersByTime(999);
    expect(onComplete).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(onComplete).toHaveBeenCalledTimes(1);
  });

  test('restarts after a dip of no duration', () => {
    const { session, onComplete } = startHold();
    jest.advanceTimersByTime(900);
    session.setState({ isOnTarget: false });
    session.setState({ isOnTarget: true });
    jest.advanceTimersByTime(999);
    expect(onComplete).not.toHaveBeenCalled();
  });

  test('continues through movements that stay on target', () => {
    const { session, onComplete } = startHold();
    jest.advanceTimersByTime(900);
    session.setState({ isOnTarget: true });
    jest.advanceTimersByTime(100);
    expect(onComplete).toHaveBeenCalledTimes(1);
  });

  test('never completes once it is no longer watched', () => {
    const { onComplete, stopWatching } = startHold();
    stopWatching();
    jest.advanceTimersByTime(5000);
    expect(onComplete).not.toHaveBeenCalled();
  });
});

test('a task starts with rock at 0 and the gain that the step asks for', () => {
  const state = createTaskState({
    targetViewId: 'plax',
    caseId: 'normal',
    start: { poseOffset: { rockDeg: 10 }, gainDb: 12 },
  });
  expect(state).toMatchObject({ pose: { rockDeg: 0 }, gainDb: 12 });
});

describe('the final check', () => {
  const checkSteps = LESSONS.flatMap(({ steps }) => steps).filter(
    ({ kind }) => kind === 'finalCheck',
  );
  const gradeOffset = offset =>
    gradeRound(
      {
        viewId: 'plax',
        caseId: 'normal',
        requiredMatch: 80,
        pose: offsetPose(getViewTarget('plax').pose, offset),
      },
      12,
    );

  test('a round starts from a different pose on each attempt', () => {
    const [step] = checkSteps;
    const getPose = random =>
      createRoundState(step, step.rounds[0], () => random).pose;
    expect(getPose(0.2)).not.toEqual(getPose(0.8));
  });

  test('no round starts already passed', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    fc.assert(
      fc.property(fc.infiniteStream(fraction), randoms => {
        checkSteps.forEach(step =>
          step.rounds.forEach(round => {
            const state = createRoundState(
              step,
              round,
              () => randoms.next().value,
            );
            expect(selectMatchScore(state)).toBeLessThan(step.requiredMatch);
          }),
        );
      }),
      { seed: 6, numRuns: 50 },
    );
  });

  test('the target itself passes with no errors', () => {
    expect(gradeOffset({})).toMatchObject({
      score: 100,
      isPassed: true,
      errors: [],
      advice: null,
    });
  });

  test('a miss names the error and its correction', () => {
    expect(gradeOffset({ rotationDeg: 25 })).toMatchObject({
      isPassed: false,
      errors: ['marker 25° too far clockwise'],
      advice: 'Rotate anticlockwise',
    });
  });

  test.each([
    [5, '0:05'],
    [59.7, '1:00'],
    [754, '12:34'],
  ])('%d seconds read as %s', (durationSeconds, expectedText) => {
    expect(formatDuration(durationSeconds)).toBe(expectedText);
  });
});
