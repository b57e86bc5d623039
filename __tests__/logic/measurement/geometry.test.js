import {
  divideIntoDisks,
  getBiplaneFunction,
  getBiplaneVolumeMl,
  getSinglePlaneVolumeMl,
} from '../../../src/simulator/measurement/disks';
import {
  getPolygonArea,
  simplifyPolyline,
} from '../../../src/simulator/measurement/polyline';
import {
  measureEnvelope,
  measureSlope,
} from '../../../src/simulator/measurement/spectrum';
import {
  measureCalliper,
  reduceStroke,
} from '../../../src/simulator/measurement/tools';

const sampleUnitInterval = getPoint =>
  Array.from({ length: 201 }, (_, index) => getPoint(index / 200));

/** Half an ellipse from hinge to hinge: the section of half an ellipsoid, whose volume is ⅔π × a × b × length. */
const createDome = (radiusMm, lengthMm) =>
  sampleUnitInterval(fraction => ({
    x: -radiusMm * Math.cos(Math.PI * fraction),
    y: -lengthMm * Math.sin(Math.PI * fraction),
  }));

const createHalfSine = (peakMps, durationSeconds) =>
  sampleUnitInterval(fraction => ({
    x: durationSeconds * fraction,
    y: peakMps * Math.sin(Math.PI * fraction),
  }));

const measurePoints = (toolId, mode, points) =>
  measureCalliper({ toolId, points, scan: { mode } });

describe('the method of disks', () => {
  test('gives the volume of half an ellipsoid', () => {
    // ⅔π × 2.5² × 8 = 104.7 mL
    expect(getSinglePlaneVolumeMl(createDome(25, 80))).toBeCloseTo(104.7, 0);
  });

  test('uses elliptical disks for two planes', () => {
    // ⅔π × 2.5 × 2 × 8 = 83.8 mL
    expect(
      getBiplaneVolumeMl(createDome(25, 80), createDome(20, 80)),
    ).toBeCloseTo(83.8, 0);
  });

  test('takes the longer length, so one foreshortened plane costs nothing', () => {
    expect(
      getBiplaneVolumeMl(createDome(25, 70), createDome(25, 80)),
    ).toBeCloseTo(104.7, 0);
  });

  test('does not depend on the angle or the direction of the trace', () => {
    const turned = createDome(25, 80).map(({ x, y }) => ({
      x: 0.8 * x - 0.6 * y + 7,
      y: 0.6 * x + 0.8 * y + 90,
    }));
    expect(getSinglePlaneVolumeMl(turned.reverse())).toBeCloseTo(104.7, 0);
    expect(divideIntoDisks(turned).lengthMm).toBeCloseTo(80, 1);
  });

  test('gives the ejection fraction', () => {
    const diastole = createDome(25, 80);
    const systole = createDome(17.5, 68);
    // 1 − 0.7² × 0.85 = 58.35%
    expect(
      getBiplaneFunction([diastole, diastole], [systole, systole])
        .ejectionFraction,
    ).toBeCloseTo(58.35, 1);
  });

  test('keeps a freehand border within 2% when it is reduced to handles', () => {
    const { area, volume } = measurePoints(
      'border',
      '2d',
      reduceStroke('border', createDome(25, 80)),
    );
    // π × 2.5 × 8 ÷ 2 = 31.4 cm²
    expect(Math.abs(area.value / 31.42 - 1)).toBeLessThan(0.02);
    expect(Math.abs(volume.value / 104.7 - 1)).toBeLessThan(0.02);
  });

  test('gives zero for a border with no extent', () => {
    const point = { x: 5, y: 5 };
    const { area, volume } = measurePoints(
      'border',
      '2d',
      reduceStroke('border', [point, point]),
    );
    expect([area.value, volume.value]).toEqual([0, 0]);
  });
});

describe('polylines', () => {
  test('a 3-4-5 triangle has an area of 6', () => {
    expect(
      getPolygonArea([
        { x: 0, y: 0 },
        { x: 0, y: 4 },
        { x: 3, y: 0 },
      ]),
    ).toBe(6);
  });

  test('simplifying keeps the peak', () => {
    expect(simplifyPolyline(createHalfSine(4, 0.3), 3)[1].y).toBe(4);
  });
});

describe('a traced envelope', () => {
  test('gives the VTI, peak and mean gradient of a half sine', () => {
    const { vtiCm, peakMps, meanGradientMmHg } = measureEnvelope(
      createHalfSine(-4, 0.3),
    );
    // 2 ÷ π × 400 cm/s × 0.3 s = 76.4 cm; the mean of 4v² is half of 64.
    expect(vtiCm).toBeCloseTo(76.4, 1);
    expect(peakMps).toBe(4);
    expect(meanGradientMmHg).toBeCloseTo(32, 1);
  });

  test('averages the gradient, not the velocity, and may run backwards', () => {
    const triangle = [
      { x: 0.3, y: 0 },
      { x: 0.1, y: 3 },
      { x: 0, y: 0 },
    ];
    // The mean of 4v² over a triangle is a third of 36.
    expect(measureEnvelope(triangle).meanGradientMmHg).toBeCloseTo(12);
    expect(measureEnvelope(triangle).vtiCm).toBeCloseTo(45);
  });

  test('ignores what strays across the baseline', () => {
    const points = [
      { x: 0, y: 0.2 },
      { x: 0.1, y: -1 },
      { x: 0.3, y: 0.2 },
    ];
    expect(measureEnvelope(points).vtiCm).toBeCloseTo(15);
  });
});

describe('a slope', () => {
  test('gives the deceleration time and a half-time of 29% of it', () => {
    // From 2 m/s, 0.5 m/s is lost in 0.2 s, so all in 0.8 s; 1.414 m/s is reached after 0.234 s.
    const { decelerationSeconds, halfTimeSeconds } = measureSlope([
      { x: 1.2, y: 1.5 },
      { x: 1, y: 2 },
    ]);
    expect(decelerationSeconds).toBeCloseTo(0.8);
    expect(halfTimeSeconds).toBeCloseTo(0.234, 3);
  });

  test.each([
    ['level', 2],
    ['rising', 2.5],
  ])('has no half-time when it is %s', (_, laterMps) => {
    expect(
      measureSlope([
        { x: 1, y: 2 },
        { x: 1.2, y: laterMps },
      ]).halfTimeSeconds,
    ).toBeNull();
  });
});

describe('the two-point tools and the peak marker', () => {
  test('a distance is in centimetres', () => {
    expect(
      measurePoints('distance', '2d', [
        { x: 0, y: 10 },
        { x: 30, y: 50 },
      ]).distance.value,
    ).toBe(5);
  });

  test('an M-mode calliper reads depth and time apart', () => {
    const { distance, time } = measurePoints('depth', 'm-mode', [
      { x: 1, y: 110 },
      { x: 1.35, y: 88 },
    ]);
    expect([distance.value, time.value]).toEqual([2.2, 350]);
  });

  test('4 m/s away from the probe is 64 mmHg', () => {
    const { velocity, gradient } = measurePoints('velocity', 'cw', [
      { x: 0, y: -4 },
    ]);
    expect([velocity.value, gradient.value]).toEqual([4, 64]);
  });

  test('tissue has a velocity in cm/s and no gradient', () => {
    expect(measurePoints('velocity', 'tdi', [{ x: 0, y: -0.09 }])).toEqual({
      velocity: expect.objectContaining({ value: 9, unit: 'cm/s' }),
    });
  });
});
