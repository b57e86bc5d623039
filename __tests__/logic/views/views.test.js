import { CASES } from '../../../src/content/cases';
import { getView, getViewTarget, VIEWS } from '../../../src/content/views';
import { getMatchScore } from '../../../src/simulator/probe/matchScore';
import {
  getRotationDifferenceDeg,
  START_POSE,
} from '../../../src/simulator/probe/pose';

const getPose = viewId => getViewTarget(viewId).pose;
const getTurnDeg = (fromViewId, toViewId) =>
  getRotationDifferenceDeg(
    getPose(fromViewId).rotationDeg,
    getPose(toViewId).rotationDeg,
  );

test('there are 16 views with distinct ids', () => {
  expect(new Set(VIEWS.map(({ id }) => id)).size).toBe(16);
});

test('an unknown viewId has no view', () => {
  expect(getView('apical-6-chamber')).toBeUndefined();
});

test('an unknown caseId is named in the error', () => {
  expect(() => getViewTarget('plax', 'unknown')).toThrow('caseId "unknown"');
});

test('the start pose is upright and matches no view', () => {
  expect(START_POSE).toMatchObject({ rotationDeg: 0, tiltDeg: 0, rockDeg: 0 });
  const scores = VIEWS.map(({ id }) =>
    getMatchScore(START_POSE, getViewTarget(id)),
  );
  expect(Math.max(...scores)).toBeLessThan(60);
});

describe.each(CASES.map(({ id }) => id))('in the case %s', caseId => {
  const targets = VIEWS.map(({ id }) => ({ id, ...getViewTarget(id, caseId) }));

  test('each target scores 100, and every other target 75 or less', () => {
    const failures = targets.flatMap(target =>
      targets
        .map(other => ({
          viewId: target.id,
          poseId: other.id,
          score: getMatchScore(other.pose, target),
        }))
        .filter(({ viewId, poseId, score }) =>
          viewId === poseId ? score !== 100 : score > 75,
        ),
    );
    expect(failures).toEqual([]);
  });

  test('no target needs rock, or more than 38° of tilt', () => {
    expect(
      targets.filter(
        ({ pose }) => pose.rockDeg !== 0 || Math.abs(pose.tiltDeg) > 38,
      ),
    ).toEqual([]);
  });
});

describe('the targets agree with the guides', () => {
  test.each([
    ['plax', 'psax-mitral', 90],
    ['apical-4-chamber', 'apical-2-chamber', -60],
    ['apical-2-chamber', 'apical-3-chamber', -60],
    ['subcostal-4-chamber', 'subcostal-ivc', -90],
  ])(
    'from %s to %s is a turn of about %d°',
    (fromViewId, toViewId, expectedDeg) => {
      expect(
        Math.abs(getTurnDeg(fromViewId, toViewId) - expectedDeg),
      ).toBeLessThanOrEqual(15);
    },
  );

  test.each([
    [['psax-aortic', 'psax-mitral', 'psax-papillary']],
    [['rv-inflow', 'plax', 'rv-outflow']],
    [['apical-5-chamber', 'apical-4-chamber']],
  ])('tilt increases through %j', viewIds => {
    const tiltsDeg = viewIds.map(viewId => getPose(viewId).tiltDeg);
    expect(tiltsDeg).toEqual(
      [...tiltsDeg].sort((first, second) => first - second),
    );
  });
});
