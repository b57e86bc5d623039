import { getCalculator } from '../../../src/content/calculators';
import {
  getReference,
  getRelatedReferences,
  REFERENCES,
} from '../../../src/content/references';
import { SCHEMAS_BY_KIND } from '../../../src/content/references/schemas';
import { getSource, SOURCES } from '../../../src/content/sources';
import { GUIDELINES } from '../../../src/content/sources/guidelines';
import { STUDIES } from '../../../src/content/sources/studies';

const getIds = items => items.map(item => item.id);
const getReferencesOfKind = kind =>
  REFERENCES.filter(reference => reference.kind === kind);

function getFindings({ signGroups = [], steps = [] }) {
  return [
    ...signGroups.flatMap(group => group.signs),
    ...steps.flatMap(step => step.criteria),
  ];
}

describe('reference content', () => {
  test.each([
    ['measurement', 132],
    ['severityTable', 10],
    ['signs', 2],
    ['steps', 1],
    ['segmentMap', 1],
  ])('kind %s has %i entries', (kind, expectedCount) => {
    expect(getReferencesOfKind(kind)).toHaveLength(expectedCount);
  });

  test('every citation passes its schema', () => {
    expect(getIds(SOURCES)).toEqual(getIds([...GUIDELINES, ...STUDIES]));
  });

  test('reference ids and source ids are unique', () => {
    expect(new Set(getIds(REFERENCES)).size).toBe(REFERENCES.length);
    expect(new Set(getIds(SOURCES)).size).toBe(SOURCES.length);
  });

  test('every calculator id names a calculator', () => {
    const calculatorIds = REFERENCES.flatMap(
      reference => reference.calculatorIds,
    );
    expect(calculatorIds.filter(id => !getCalculator(id))).toEqual([]);
  });

  test('every link from a sign or criterion names a reference', () => {
    const linkedIds = REFERENCES.flatMap(getFindings)
      .map(finding => finding.referenceId)
      .filter(Boolean);
    expect(linkedIds).toContain('ivc-diameter');
    expect(linkedIds.filter(id => !getReference(id))).toEqual([]);
  });

  test('every method and limits text is written in full sentences', () => {
    const texts = REFERENCES.flatMap(({ method, limits }) => [method, limits]);
    expect(texts.filter(text => !/^[A-Z].{20,}\.$/.test(text))).toEqual([]);
  });

  test('a calculator leads to the references that list it', () => {
    expect(getIds(getRelatedReferences('aortic-valve-area-vti'))).toEqual(
      expect.arrayContaining([
        'aortic-stenosis',
        'aortic-valve-area',
        'lvot-diameter',
      ]),
    );
  });

  test('an unknown id gives no reference', () => {
    expect(getReference('constructor')).toBeUndefined();
  });

  test.each([
    ['ase-eacvi-2015-chamber', 'ASE/EACVI 2015'],
    ['mosteller-1987', 'Mosteller 1987'],
  ])('source %s is labelled "%s"', (sourceId, expectedLabel) => {
    expect(getSource(sourceId).label).toBe(expectedLabel);
  });

  test.each([
    ['LAD', [1, 2, 7, 8, 13, 14, 17]],
    ['RCA', [3, 4, 9, 10, 15]],
    ['LCx', [5, 6, 11, 12, 16]],
  ])('the %s supplies segments %j', (territoryId, expectedNumbers) => {
    const numbers = getReference('lv-segments')
      .segments.filter(segment => segment.territoryId === territoryId)
      .map(segment => segment.number);
    expect(numbers).toEqual(expectedNumbers);
  });
});

describe('measurement schema', () => {
  const VALID_ENTRY = {
    id: 'example',
    name: 'Example',
    aliases: [],
    unit: 'cm',
    ranges: [{ normal: '[1, 2]', partitions: { Mild: '(2, ∞)' } }],
    method: 'Method.',
    limits: 'Limits.',
    sourceIds: ['ase-2005-chamber'],
  };
  const isValid = overrides =>
    SCHEMAS_BY_KIND.measurement.safeParse({ ...VALID_ENTRY, ...overrides })
      .success;
  const withPartitions = partitions => ({
    ranges: [{ normal: '[1, 2]', partitions }],
  });

  test('accepts contiguous partitions', () => {
    expect(isValid({})).toBe(true);
  });

  test.each([
    ['a gap between partitions', withPartitions({ Mild: '(2.1, ∞)' })],
    ['a limit that two intervals include', withPartitions({ Mild: '[2, ∞)' })],
    ['a grade label without a tone', withPartitions({ Trivial: '(2, ∞)' })],
    ['malformed interval notation', { ranges: [{ normal: '1 to 2' }] }],
    ['reversed limits', { ranges: [{ normal: '[2, 1]' }] }],
    ['an unknown source id', { sourceIds: ['unknown'] }],
    ['an unknown field', { evidence: [] }],
    [
      'both ranges and a threshold',
      { threshold: { label: 'High', interval: '(2, ∞)' } },
    ],
  ])('rejects %s', (_description, overrides) => {
    expect(isValid(overrides)).toBe(false);
  });
});
