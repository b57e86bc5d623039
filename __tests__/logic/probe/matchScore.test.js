import { getMatchScore } from '../../../src/simulator/probe/matchScore';

const TARGET = {
  pose: {
    position: { x: 10, y: 20, z: 0 },
    rotationDeg: 1,
    tiltDeg: 0,
    rockDeg: 0,
  },
  toleranceMm: 15,
  toleranceDeg: 20,
};

test.each([
  ['the target itself', {}, 100],
  ['3 mm away', { position: { x: 11, y: 22, z: 2 } }, 90],
  ['rotated 6° and tilted 8°', { rotationDeg: 7, tiltDeg: 8 }, 75],
  ['3 mm and 10° away', { position: { x: 13, y: 20, z: 0 }, tiltDeg: -10 }, 65],
  ['at 359° for a target at 1°', { rotationDeg: 359 }, 95],
  ['1 mm away, rounded from 96.67', { position: { x: 11, y: 20, z: 0 } }, 97],
  ['reversed', { rotationDeg: 181 }, 0],
  ['rocked', { rockDeg: 20 }, 100],
])(
  'a pose that is %s (%j) scores %d',
  (_description, changes, expectedScore) => {
    expect(getMatchScore({ ...TARGET.pose, ...changes }, TARGET)).toBe(
      expectedScore,
    );
  },
);
