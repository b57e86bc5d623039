import fc from 'fast-check';
import { formatClockFace } from '../../../src/simulator/probe/clockFace';
import {
  createPose,
  getRotationDifferenceDeg,
  interpolatePose,
  slidePose,
  updatePose,
} from '../../../src/simulator/probe/pose';
import {
  getSkinHeightMm,
  SKIN_BOUNDS_MM,
} from '../../../src/simulator/probe/skinSurface';

const POSE = createPose({ x: 40, y: 60, rotationDeg: 350, tiltDeg: 10 });

describe('a pose', () => {
  test.each([
    [360, 0],
    [-1, 359],
    [725, 5],
  ])('wraps a rotation of %d° to %d°', (rotationDeg, expectedDeg) => {
    expect(updatePose(POSE, { rotationDeg }).rotationDeg).toBe(expectedDeg);
  });

  test('limits tilt to ±45° and rock to ±20°', () => {
    expect(updatePose(POSE, { tiltDeg: 60, rockDeg: -30 })).toMatchObject({
      tiltDeg: 45,
      rockDeg: -20,
    });
  });

  test('keeps its angles during a slide', () => {
    expect(slidePose(POSE, 5, -10)).toMatchObject({
      position: { x: 45, y: 50 },
      rotationDeg: 350,
      tiltDeg: 10,
    });
  });

  test('stays on the skin and inside the bounds after any slide', () => {
    const deltaMm = fc.double({ min: -1000, max: 1000, noNaN: true });
    fc.assert(
      fc.property(deltaMm, deltaMm, (deltaXMm, deltaYMm) => {
        const { x, y, z } = slidePose(POSE, deltaXMm, deltaYMm).position;
        expect(x >= SKIN_BOUNDS_MM.minX && x <= SKIN_BOUNDS_MM.maxX).toBe(true);
        expect(y >= SKIN_BOUNDS_MM.minY && y <= SKIN_BOUNDS_MM.maxY).toBe(true);
        expect(z).toBeCloseTo(getSkinHeightMm(x, y));
      }),
      { seed: 1 },
    );
  });
});

describe('interpolatePose', () => {
  const destination = createPose({
    x: 100,
    y: -20,
    rotationDeg: 30,
    tiltDeg: -10,
  });

  test('turns the short way through 0°', () => {
    expect(interpolatePose(POSE, destination, 0.5)).toMatchObject({
      position: { x: 70, y: 20 },
      rotationDeg: 10,
      tiltDeg: 0,
    });
  });

  test('ends exactly at the destination', () => {
    expect(interpolatePose(POSE, destination, 1)).toEqual(destination);
  });
});

test.each([
  [359, 1, 2],
  [1, 359, -2],
  [45, 315, -90],
])('the turn from %d° to %d° is %d°', (fromDeg, toDeg, expectedDeg) => {
  expect(getRotationDifferenceDeg(fromDeg, toDeg)).toBe(expectedDeg);
});

test.each([
  [0, '12:00'],
  [40, '1:15'],
  [90, '3:00'],
  [315, '10:30'],
  [359, '12:00'],
])('a rotation of %d° reads %s', (rotationDeg, expectedText) => {
  expect(formatClockFace(rotationDeg)).toBe(expectedText);
});
