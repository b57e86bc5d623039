import { removeOverlappingLabels } from '../../../src/components/media/labelBounds';
import {
  getLetterboxedFrame,
  positionLabelInFrame,
} from '../../../src/components/media/letterbox';

test.each([
  // A 400 x 300 frame with 100 points of bar on each side.
  ['wide', { width: 600, height: 300 }, { x: 200, y: 150 }],
  // A 200 x 150 frame with 125 points of bar above and below.
  ['tall', { width: 200, height: 400 }, { x: 50, y: 200 }],
])(
  'a label stays on its structure in a %s letterbox',
  (_, container, expectedPoint) => {
    const frame = getLetterboxedFrame(container, 4 / 3);
    expect(positionLabelInFrame({ x: 0.25, y: 0.5 }, frame)).toEqual(
      expectedPoint,
    );
  },
);

test('of two clip labels that collide, the shorter is kept', () => {
  const labels = [
    { text: 'PMPM', x: 110, y: 105 },
    { text: 'LV', x: 100, y: 100 },
    { text: 'LA', x: 160, y: 100 },
  ];
  expect(removeOverlappingLabels(labels).map(({ text }) => text)).toEqual([
    'LV',
    'LA',
  ]);
});
