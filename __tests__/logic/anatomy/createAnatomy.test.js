import { getCaseAnatomy } from '../../../src/simulator/anatomy/caseAnatomy';
import { createAnatomy } from '../../../src/simulator/anatomy/createAnatomy';
import {
  STRUCTURES,
  getStructure,
  getStructureIndex,
} from '../../../src/simulator/anatomy/structures';

const getDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);

describe('the normal heart', () => {
  const { landmarks, flowAxes } = createAnatomy();

  test('points its apex left, down and forwards', () => {
    const { lvApex, mitralCenter } = landmarks;
    expect(lvApex.x).toBeGreaterThan(mitralCenter.x + 40);
    expect(lvApex.y).toBeLessThan(mitralCenter.y - 20);
    expect(lvApex.z).toBeGreaterThan(mitralCenter.z + 20);
  });

  test('has its pulmonary valve above, in front of and to the left of the aortic valve', () => {
    const { pulmonaryCenter, aorticCenter } = landmarks;
    for (const axis of ['x', 'y', 'z']) {
      expect(pulmonaryCenter[axis]).toBeGreaterThan(aorticCenter[axis]);
    }
  });

  test('ejects cranially through both outflow valves', () => {
    expect(flowAxes.aortic.y).toBeGreaterThan(0.3);
    expect(flowAxes.pulmonary.y).toBeGreaterThan(0.3);
  });
});

describe('an enlarged heart', () => {
  const normal = createAnatomy();

  test('keeps its apex at the chest wall as it lengthens', () => {
    const { landmarks } = createAnatomy({ lvLengthMm: 100 });
    expect(getDistance(landmarks.lvApex, normal.landmarks.lvApex)).toBeLessThan(
      1,
    );
    expect(getDistance(landmarks.lvApex, landmarks.mitralCenter)).toBeCloseTo(
      100,
      0,
    );
  });

  test('widens its mitral annulus with the ventricle', () => {
    const measureAnnulusMm = ({ landmarks }) =>
      getDistance(
        landmarks.mitralAnnulusSeptal,
        landmarks.mitralAnnulusLateral,
      );
    expect(
      measureAnnulusMm(createAnatomy({ lvDiastolicDiameterMm: 66 })),
    ).toBeGreaterThan(1.15 * measureAnnulusMm(normal));
  });

  test.each([{ leftAtrialDilationMm: 8 }, { effusionThicknessMm: 20 }])(
    'pushes the descending aorta backwards with %j',
    overrides => {
      expect(createAnatomy(overrides).landmarks.descendingAorta.z).toBeLessThan(
        normal.landmarks.descendingAorta.z - 5,
      );
    },
  );
});

test('a misspelt parameter is named in the error', () => {
  expect(() => createAnatomy({ lvLength: 90 })).toThrow('lvLength');
});

test('a case keeps one anatomy object, so its shader source stays cached', () => {
  expect(getCaseAnatomy('mitral-stenosis')).toBe(
    getCaseAnatomy('mitral-stenosis'),
  );
});

test('an unknown case is named in the error', () => {
  expect(() => getCaseAnatomy('endocarditis')).toThrow('endocarditis');
});

describe('structures', () => {
  test('have distinct ids whose indices fit in one byte, with 0 for none', () => {
    expect(new Set(STRUCTURES.map(({ id }) => id)).size).toBe(
      STRUCTURES.length,
    );
    expect(STRUCTURES.length).toBeLessThanOrEqual(256);
    expect(getStructureIndex('none')).toBe(0);
  });

  test('are found by id', () => {
    expect(getStructure('mitral-valve')).toMatchObject({
      abbreviation: 'MV',
      kind: 'valve',
    });
    expect(() => getStructure('gallbladder')).toThrow('gallbladder');
  });
});
