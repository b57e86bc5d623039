import fc from 'fast-check';
import {
  areBoundsOverlapping,
  getLabelBounds,
} from '../../../src/components/media/labelBounds';
import { identifyStructure } from '../../../src/screens/ProbeLab/sector/identifyStructure';
import { placeLabels } from '../../../src/screens/ProbeLab/sector/placeLabels';
import { trackVisibleStructures } from '../../../src/screens/ProbeLab/sheets/trackVisibleStructures';
import { STRUCTURES } from '../../../src/simulator/anatomy/structures';
import { getLabelAt } from '../../../src/simulator/imaging/labelMap';
import { createLabelMap } from './createLabelMap';

const VENTRICLE = {
  structureId: 'left-ventricle',
  x: -21,
  y: 61,
  width: 42,
  height: 42,
};
const VALVE = {
  structureId: 'mitral-valve',
  x: 31,
  y: 60,
  width: 2,
  height: 20,
};
const OPTIONS = { pointsPerMm: 2 };

const getIds = labels => labels.map(({ structureId }) => structureId);
const placeLabelsOn = (rectangles, options) =>
  placeLabels(createLabelMap(rectangles), { ...OPTIONS, ...options });

describe('live labels', () => {
  test('a chamber is labelled at its centre', () => {
    expect(placeLabelsOn([VENTRICLE])).toMatchObject([
      { text: 'LV', x: -21, y: 61 },
    ]);
  });

  test('a valve is labelled on its leaflet, not on its thicker hinge', () => {
    const leaflet = { ...VALVE, height: 40 };
    const hinge = { ...VALVE, y: 43, width: 10, height: 10 };
    const [label] = placeLabelsOn([leaflet, hinge]);
    expect(label.y).toBeGreaterThan(hinge.y + hinge.height / 2);
  });

  test('a shadowed structure has no label', () => {
    expect(placeLabelsOn([{ ...VENTRICLE, isShadowed: true }])).toEqual([]);
  });

  test('a sliver of a chamber has no label', () => {
    expect(placeLabelsOn([{ ...VENTRICLE, width: 6, height: 10 }])).toEqual([]);
  });

  test('lung and fat have no labels', () => {
    const lung = { ...VENTRICLE, structureId: 'lung' };
    const fat = { ...VENTRICLE, structureId: 'fat', x: 40 };
    expect(placeLabelsOn([lung, fat])).toEqual([]);
  });

  test('a label stays still while its chamber contracts around it', () => {
    const previousLabels = placeLabelsOn([VENTRICLE]);
    const contracted = { ...VENTRICLE, x: -25, width: 30, height: 30 };
    expect(placeLabelsOn([contracted], { previousLabels })).toEqual(
      previousLabels,
    );
  });

  test('a label follows its chamber when the probe moves', () => {
    const previousLabels = placeLabelsOn([VENTRICLE]);
    expect(
      placeLabelsOn([{ ...VENTRICLE, x: 31 }], { previousLabels }),
    ).toMatchObject([{ x: 31, y: 61 }]);
  });

  test('a leaflet that drops out for one map keeps its label while the probe is still', () => {
    const previousLabels = placeLabelsOn([VALVE]);
    const labels = placeLabelsOn([], {
      previousLabels,
      isPlaneUnchanged: true,
    });
    expect(getIds(labels)).toEqual(['mitral-valve']);
  });

  test('a leaflet that leaves the plane with the probe loses its label at once', () => {
    expect(
      placeLabelsOn([], { previousLabels: placeLabelsOn([VALVE]) }),
    ).toEqual([]);
  });

  test('new labels lie on their own unshadowed structures and never overlap', () => {
    const rectangle = fc.record({
      structureId: fc.constantFrom(...STRUCTURES.map(({ id }) => id)),
      x: fc.integer({ min: -40, max: 40 }),
      y: fc.integer({ min: 30, max: 90 }),
      width: fc.integer({ min: 4, max: 50 }),
      height: fc.integer({ min: 4, max: 50 }),
      isShadowed: fc.boolean(),
    });
    fc.assert(
      fc.property(
        fc.array(rectangle, { minLength: 8, maxLength: 16 }),
        rectangles => {
          const labelMap = createLabelMap(rectangles);
          const labels = placeLabels(labelMap, { pointsPerMm: 1 });
          labels.forEach((label, index) => {
            expect(getLabelAt(labelMap, label)).toEqual({
              structureId: label.structureId,
              isShadowed: false,
            });
            const overlapping = labels
              .slice(0, index)
              .filter(other =>
                areBoundsOverlapping(
                  getLabelBounds(label),
                  getLabelBounds(other),
                ),
              );
            expect(overlapping).toEqual([]);
          });
        },
      ),
      { seed: 4, numRuns: 30 },
    );
  });
});

describe('tap to name', () => {
  const point = { x: -21, y: 61 };

  test('the majority of nine cells wins over the one that was tapped', () => {
    const speck = { structureId: 'chordae', ...point, width: 2, height: 2 };
    expect(identifyStructure(createLabelMap([VENTRICLE, speck]), point)).toBe(
      'Left ventricle',
    );
  });

  test('a leaflet one cell thick can be named', () => {
    const labelMap = createLabelMap([VENTRICLE, { ...VALVE, ...point }]);
    expect(identifyStructure(labelMap, point)).toBe('Mitral valve');
  });

  test('a hidden chamber is named as shadow', () => {
    const labelMap = createLabelMap([{ ...VENTRICLE, isShadowed: true }]);
    expect(identifyStructure(labelMap, point)).toBe('Acoustic shadow');
  });
});

describe('landmark checklist', () => {
  const emptyMap = createLabelMap([]);
  const seen = trackVisibleStructures(null, createLabelMap([VALVE]), false);

  test('a shadowed structure is not ticked', () => {
    const labelMap = createLabelMap([
      VALVE,
      { ...VENTRICLE, isShadowed: true },
    ]);
    expect([...trackVisibleStructures(null, labelMap, false).keys()]).toEqual([
      'mitral-valve',
    ]);
  });

  test('a tick survives a dropout while the probe is still', () => {
    expect(
      trackVisibleStructures(seen, emptyMap, true).has('mitral-valve'),
    ).toBe(true);
  });

  test('a tick goes when the probe moves off the structure', () => {
    expect(trackVisibleStructures(seen, emptyMap, false).size).toBe(0);
  });

  test('a tick expires when the structure stays away', () => {
    const tracked = Array.from({ length: 12 }).reduce(
      previous => trackVisibleStructures(previous, emptyMap, true),
      seen,
    );
    expect(tracked.size).toBe(0);
  });
});
