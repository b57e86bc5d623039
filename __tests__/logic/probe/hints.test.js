import fc from 'fast-check';
import { Vector3 } from 'three';
import { getViewTarget, VIEWS } from '../../../src/content/views';
import { getHintArrowDirection } from '../../../src/simulator/probe/hintArrow';
import { getHint } from '../../../src/simulator/probe/hints';
import { getMatchScore } from '../../../src/simulator/probe/matchScore';
import { offsetPose, slidePose } from '../../../src/simulator/probe/pose';
import { getProbeFrame } from '../../../src/simulator/probe/probeFrame';
import { poseArbitrary } from '../../support/poseArbitrary';

const MAX_STEP_COUNT = 1000;
const ANGLE_KEYS = { rotate: 'rotationDeg', tilt: 'tiltDeg', rock: 'rockDeg' };
const PLAX = getViewTarget('plax');

/** Moves 1 mm or 1° in the direction that the hint names. */
function applyHint(pose, { action, sign, slideDirection }) {
  return action === 'slide'
    ? slidePose(pose, slideDirection.x, slideDirection.y)
    : offsetPose(pose, { [ANGLE_KEYS[action]]: sign });
}

function followHints(startPose, target) {
  let pose = startPose;
  let hint = getHint(pose, target);
  const hints = new Set();
  for (let step = 0; step < MAX_STEP_COUNT && hint.action !== 'hold'; step++) {
    hints.add(hint);
    pose = applyHint(pose, hint);
    hint = getHint(pose, target, hint);
  }
  return { score: getMatchScore(pose, target), hintCount: hints.size };
}

function getHintAtOffset(viewId, offset, previousHint) {
  const target = getViewTarget(viewId);
  return getHint(offsetPose(target.pose, offset), target, previousHint);
}

test.each(VIEWS.map(({ id }) => id))(
  'following the hints from 200 start poses reaches 90%% for %s in at most 15 instructions',
  viewId => {
    fc.assert(
      fc.property(poseArbitrary, startPose => {
        const { score, hintCount } = followHints(
          startPose,
          getViewTarget(viewId),
        );
        return score >= 90 && hintCount <= 15;
      }),
      { seed: 4, numRuns: 200 },
    );
  },
);

describe('wording', () => {
  test.each([
    ['plax', { x: -20, y: -20 }, 'Slide towards the left shoulder'],
    ['plax', { x: 20 }, 'Slide towards the patient’s right'],
    ['plax', { y: 20 }, 'Slide towards the feet'],
    ['suprasternal', { x: -15, y: -15 }, 'Slide up and to the patient’s left'],
    ['plax', { rotationDeg: -30 }, 'Rotate clockwise'],
    ['plax', { rotationDeg: 90 }, 'Rotate anticlockwise'],
    ['plax', { tiltDeg: 15 }, 'Tilt to aim towards the right hip'],
    ['plax', { tiltDeg: -15 }, 'Tilt to aim towards the left shoulder'],
    ['psax-mitral', { tiltDeg: -15 }, 'Tilt to aim towards the left hip'],
    ['apical-5-chamber', { tiltDeg: 10 }, 'Lower the tail to aim anteriorly'],
    ['apical-4-chamber', { tiltDeg: -10 }, 'Raise the tail to aim posteriorly'],
    ['apical-2-chamber', { tiltDeg: -10 }, 'Tilt to aim laterally'],
    [
      'subcostal-4-chamber',
      { tiltDeg: 20 },
      'Lower the tail to aim anteriorly',
    ],
    [
      'subcostal-ivc',
      { tiltDeg: 15 },
      'Tilt to aim towards the patient’s right',
    ],
    ['plax', { rockDeg: 12 }, 'Off centre: rock away from the marker'],
    ['plax', {}, 'Hold it there'],
  ])('%s offset by %j says "%s"', (viewId, offset, expectedText) => {
    expect(getHintAtOffset(viewId, offset).text).toBe(expectedText);
  });

  test('an angle hint names the control and its direction', () => {
    expect(getHintAtOffset('plax', { tiltDeg: 15 })).toMatchObject({
      action: 'tilt',
      sign: -1,
    });
  });

  test('the larger of two angle errors is corrected first', () => {
    expect(
      getHintAtOffset('plax', { rotationDeg: 15, tiltDeg: 33 }).action,
    ).toBe('tilt');
  });

  test('the window is found before the marker is turned', () => {
    expect(getHintAtOffset('plax', { x: 40, rotationDeg: 90 }).action).toBe(
      'slide',
    );
  });
});

describe('hysteresis', () => {
  test('a tremor of 0.2 mm and 0.2° never alternates two hints', () => {
    const offsetArbitrary = fc.record({
      x: fc.integer({ min: -16, max: 16 }),
      y: fc.integer({ min: -16, max: 16 }),
      rotationDeg: fc.oneof(
        fc.integer({ min: -22, max: 22 }),
        fc.constant(180),
      ),
      tiltDeg: fc.integer({ min: -10, max: 10 }),
    });
    const tremor = { x: 0.2, y: 0.2, rotationDeg: 0.2, tiltDeg: 0.2 };
    fc.assert(
      fc.property(offsetArbitrary, offset => {
        const first = offsetPose(PLAX.pose, offset);
        const second = offsetPose(first, tremor);
        const settledHint = [first, second, first].reduce(
          (hint, pose) => getHint(pose, PLAX, hint),
          null,
        );
        return getHint(second, PLAX, settledHint) === settledHint;
      }),
      { seed: 5, numRuns: 5000 },
    );
  });

  test('a slide ends within 1 mm of the target', () => {
    const angles = { rotationDeg: 2, tiltDeg: 2 };
    const slideHint = getHintAtOffset('plax', { ...angles, x: 5 });
    expect(
      getHintAtOffset('plax', { ...angles, x: 0.8 }, slideHint).action,
    ).toBe('rotate');
  });

  test('the hold ends when the score falls below 90', () => {
    const holdHint = getHint(PLAX.pose, PLAX);
    expect(getHintAtOffset('plax', { x: 4 }, holdHint).action).toBe('slide');
  });
});

describe('the arrow', () => {
  const frame = getProbeFrame(PLAX.pose);
  const getArrow = hint => getHintArrowDirection(hint, frame, new Vector3());

  test.each([
    ['a slide', { x: 20 }, ({ origin }) => origin],
    ['the marker in a rotation', { rotationDeg: 30 }, ({ marker }) => marker],
    ['the tail in a tilt', { tiltDeg: 15 }, ({ beam }) => beam.negate()],
    ['the tail in a rock', { rockDeg: 15 }, ({ beam }) => beam.negate()],
  ])('follows %s', (_description, offset, getMovingPoint) => {
    const hint = getHintAtOffset('plax', offset);
    const movement = getMovingPoint(
      getProbeFrame(applyHint(PLAX.pose, hint)),
    ).sub(getMovingPoint(getProbeFrame(PLAX.pose)));
    expect(getArrow(hint).dot(movement.normalize())).toBeGreaterThan(0.95);
  });
});
