import { getReference } from '../../../src/content/references';
import { getSegmentShape } from '../../../src/screens/References/detail/bullseyeGeometry';
import { getAxisSpans } from '../../../src/screens/References/detail/getAxisSpans';

function getClockHour(segmentName) {
  const segment = getReference('lv-segments').segments.find(
    ({ name }) => name === segmentName,
  );
  const { x, y } = getSegmentShape(segment).center;
  return Math.round((Math.atan2(x, -y) * 6) / Math.PI + 12) % 12 || 12;
}

test.each([
  ['Basal anterior', 12],
  ['Basal anteroseptal', 10],
  ['Mid inferoseptal', 8],
  ['Mid inferior', 6],
  ['Basal inferolateral', 4],
  ['Mid anterolateral', 2],
  ['Apical septal', 9],
  ['Apical lateral', 3],
])('%s lies at %i o’clock on the bull’s-eye', (segmentName, expectedHour) => {
  expect(getClockHour(segmentName)).toBe(expectedHour);
});

test('ranges share one linear axis, and an unbounded side reaches its end', () => {
  // The margin is 15% of 20, so the axis runs from 7 to 23.
  const spans = getAxisSpans([
    { lower: 10, upper: 15 },
    { lower: null, upper: 20 },
    { lower: 11, upper: null },
  ]);
  expect(spans).toEqual([
    { start: 3 / 16, end: 8 / 16 },
    { start: 0, end: 13 / 16 },
    { start: 4 / 16, end: 1 },
  ]);
});
