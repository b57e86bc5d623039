import fc from 'fast-check';
import { MathUtils } from 'three';
import { createPose, slidePose } from '../../../src/simulator/probe/pose';
import { getProbeFrame } from '../../../src/simulator/probe/probeFrame';
import { poseArbitrary } from '../../support/poseArbitrary';

// The abdomen is nearly flat here, so the neutral axis is close to -z.
const getAbdominalFrame = angles =>
  getProbeFrame(createPose({ x: 0, y: -125, ...angles }));
const getAngleDeg = (first, second) =>
  MathUtils.radToDeg(first.angleTo(second));

test('rotation 0 points the marker at the head', () => {
  expect(getAbdominalFrame({}).marker.y).toBeGreaterThan(0.95);
});

test('rotation 90 points the marker at the patient’s left', () => {
  expect(getAbdominalFrame({ rotationDeg: 90 }).marker.x).toBeGreaterThan(0.95);
});

test('positive tilt swings the beam three hours clockwise of the marker', () => {
  expect(getAbdominalFrame({ tiltDeg: 30 }).beam.x).toBeCloseTo(0.5, 1);
});

test('positive rock swings the beam towards the marker, within the plane', () => {
  const upright = getAbdominalFrame({ tiltDeg: 20 });
  const rocked = getAbdominalFrame({ tiltDeg: 20, rockDeg: 15 });
  expect(getAngleDeg(rocked.beam, upright.marker)).toBeCloseTo(75);
  expect(rocked.elevation.dot(upright.elevation)).toBeCloseTo(1);
});

test('every pose has right-handed unit axes and a beam that enters the body', () => {
  fc.assert(
    fc.property(poseArbitrary, pose => {
      const { probeToBody, beam, marker, skinNormal } = getProbeFrame(pose);
      expect(probeToBody.determinant()).toBeCloseTo(1);
      expect(beam.dot(marker)).toBeCloseTo(0);
      expect(beam.dot(skinNormal)).toBeLessThan(0);
    }),
    { seed: 2 },
  );
});

test('a slide of 1 mm never swings the beam by more than 3°', () => {
  fc.assert(
    fc.property(poseArbitrary, pose => {
      const before = getProbeFrame(pose);
      const after = getProbeFrame(slidePose(pose, 0.6, 0.8));
      expect(getAngleDeg(before.neutralAxis, after.neutralAxis)).toBeLessThan(
        3,
      );
    }),
    { seed: 3, numRuns: 500 },
  );
});
