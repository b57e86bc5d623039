import { summariseLabelMap } from '../../../e2e/support/summariseLabelMap';
import { getStructureIndex } from '../../../src/simulator/anatomy/structures';
import { getLabelAt } from '../../../src/simulator/imaging/labelMap';

const LV = getStructureIndex('left-ventricle');
// Four columns by two rows of 10 mm cells; the lower right LV cell is shadowed.
const LABEL_MAP = {
  columnCount: 4,
  rowCount: 2,
  depthMm: 20,
  cellSizeMm: 10,
  structureIndices: Uint8Array.of(0, 0, 0, 0, 0, 0, LV, LV),
  shadowFlags: Uint8Array.of(0, 0, 0, 0, 0, 0, 0, 1),
};

test('an image point reads the structure and shadow of its cell', () => {
  expect(getLabelAt(LABEL_MAP, { x: 1, y: 11 })).toEqual({
    structureId: 'left-ventricle',
    isShadowed: false,
  });
  expect(getLabelAt(LABEL_MAP, { x: 19, y: 19 })).toEqual({
    structureId: 'left-ventricle',
    isShadowed: true,
  });
});

test('a point beyond the edge does not wrap into the next row', () => {
  expect(getLabelAt(LABEL_MAP, { x: 45, y: 5 }).structureId).toBe('none');
});

test('the summary gives area, unshadowed area and centroid, and omits the background', () => {
  expect(summariseLabelMap(LABEL_MAP)).toEqual({
    'left-ventricle': {
      areaMm2: 200,
      visibleAreaMm2: 100,
      centroid: { x: 10, y: 15 },
    },
  });
});
