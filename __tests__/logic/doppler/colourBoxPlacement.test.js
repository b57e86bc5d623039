import { placeColourBox } from '../../../src/content/cases/colourBoxPlacement';

// At this range the box is 68 mm = 38.96 degrees wide, and 110 mm tall.
const SITE = { angleDeg: 0, rangeMm: 100 };

test('a colour box without jet ends is centred on its site', () => {
  expect(placeColourBox(SITE, [])).toEqual({
    centerAngleDeg: 0,
    centerDepthMm: expect.closeTo(100),
    widthDeg: expect.closeTo(38.96),
    heightMm: expect.closeTo(110),
  });
});

test('a colour box lengthens to hold both ends of a jet along the beam', () => {
  const { centerDepthMm, heightMm } = placeColourBox(SITE, [
    { angleDeg: 0, rangeMm: 30 },
    { angleDeg: 0, rangeMm: 160 },
  ]);
  expect([centerDepthMm, heightMm]).toEqual([95, 130]);
});

test('a colour box widens to 56 degrees at most, and keeps the last end of a jet across the beam', () => {
  const { centerAngleDeg, widthDeg } = placeColourBox(SITE, [
    { angleDeg: -35, rangeMm: 100 },
    { angleDeg: 30, rangeMm: 100 },
  ]);
  expect(centerAngleDeg + widthDeg / 2).toBeCloseTo(30);
  expect(widthDeg).toBe(56);
});
