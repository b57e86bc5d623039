import { getTaskStartPose } from '../../../src/content/lessons';
import { getViewTarget, VIEWS } from '../../../src/content/views';
import { getMeasurementDefinition } from '../../../src/simulator/measurement/catalogue';
import { getMatchScore } from '../../../src/simulator/probe/matchScore';
import { createPose, START_POSE } from '../../../src/simulator/probe/pose';
import { findInvalidPaths, getStepsOfKind } from './courseSteps';

// A learner moves the probe in steps of about 1 mm and 1 degree.
const CONTROL_STEP = 1;

const CHECK_ROUNDS = getStepsOfKind('finalCheck').flatMap(step =>
  step.rounds.map(round => ({
    ...step,
    ...round,
    path: `${step.path}/${round.targetViewId}`,
  })),
);
const TASKS = [...getStepsOfKind('probeTask'), ...CHECK_ROUNDS];

const isPassedAt = (pose, { targetViewId, caseId, requiredMatch }) =>
  getMatchScore(pose, getViewTarget(targetViewId, caseId)) >= requiredMatch;

test('no task starts already passed', () => {
  expect(
    findInvalidPaths(
      TASKS,
      task => !isPassedAt(getTaskStartPose(task.start, task.caseId), task),
    ),
  ).toEqual([]);
});

test('every task is passed within the probe’s limits, with every control one step off', () => {
  const isReachable = task => {
    const { position, rotationDeg, tiltDeg } = getViewTarget(
      task.targetViewId,
      task.caseId,
    ).pose;
    const pose = createPose({
      x: position.x + CONTROL_STEP,
      y: position.y + CONTROL_STEP,
      rotationDeg: rotationDeg + CONTROL_STEP,
      tiltDeg: tiltDeg + CONTROL_STEP,
    });
    return isPassedAt(pose, task);
  };
  expect(findInvalidPaths(TASKS, isReachable)).toEqual([]);
});

test('no task is passed by a different view', () => {
  const isSpecific = task =>
    VIEWS.filter(({ id }) => id !== task.targetViewId).every(
      ({ id }) => !isPassedAt(getViewTarget(id, task.caseId).pose, task),
    );
  expect(findInvalidPaths(TASKS, isSpecific)).toEqual([]);
});

test('a start with no view is the lab’s start pose plus its offset', () => {
  const pose = getTaskStartPose({ poseOffset: { x: 5, rotationDeg: -30 } });
  expect(pose.position.x).toBe(START_POSE.position.x + 5);
  expect(pose.rotationDeg).toBe(330);
});

test('every measurement task names a measurement that is made in its view and exists in its case', () => {
  const isMeasurable = ({ measurementId, targetViewId, caseId }) => {
    const definition = getMeasurementDefinition(measurementId);
    return (
      definition?.viewIds.includes(targetViewId) &&
      definition.getTrueValue(caseId) > 0
    );
  };
  expect(
    findInvalidPaths(getStepsOfKind('measurementTask'), isMeasurable),
  ).toEqual([]);
});
