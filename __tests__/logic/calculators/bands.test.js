import {
  createBands,
  findBand,
  formatBandRange,
  getBandBarPosition,
} from '../../../src/calculation/bands';
import { calculators, getCalculator } from '../../../src/content/calculators';
import { BAND_BOUNDARIES } from './fixtures/bandBoundaries';
import { evaluateInOrder } from './fixtures/calculatorInputs';

const BOUNDARY = / \[(\S+) \| (\S+)\] /;

/** Returns [value, label] for both sides of each boundary in `text`. */
function parseBoundaries(text) {
  const parts = text.split(BOUNDARY);
  const cases = [];
  for (let index = 1; index < parts.length; index += 3) {
    cases.push(
      [Number(parts[index]), parts[index - 1]],
      [Number(parts[index + 1]), parts[index + 2]],
    );
  }
  return cases;
}

describe('band boundaries', () => {
  const bandSetCases = Object.entries(BAND_BOUNDARIES).flatMap(([id, texts]) =>
    texts.map((text, index) => [id, index, text]),
  );

  test.each(bandSetCases)('%s, set %i: %s', (id, index, text) => {
    const { bands } = getCalculator(id).bandSets[index];
    const expected = parseBoundaries(text);
    expect(expected).toHaveLength(2 * (bands.length - 1));
    expect(
      expected.map(([value]) => [value, findBand(bands, value).label]),
    ).toEqual(expected);
  });

  test('cover every band set', () => {
    expect(bandSetCases).toHaveLength(
      calculators.flatMap(({ bandSets }) => bandSets).length,
    );
  });

  test('a result that rounds onto a threshold takes the band of the displayed number', () => {
    // 2π × 1² × 38 ÷ 600 = 0.398, shown as 0.40 cm².
    const id = 'mitral-regurgitation-orifice-area-pisa';
    const { value } = evaluateInOrder(id, [1, 38, 6]);
    expect([
      value,
      findBand(getCalculator(id).bandSets[0].bands, value).label,
    ]).toEqual([0.4, 'Severe (grade IV)']);
  });
});

describe('band display', () => {
  const bands = createBands([{ below: 1 }, { upTo: 1.5 }, { below: 3 }, {}]);

  test('ranges state whether each limit is included', () => {
    expect(bands.map(band => formatBandRange(band, 1))).toEqual([
      '< 1.0',
      '1.0–1.5',
      '> 1.5 to < 3.0',
      '≥ 3.0',
    ]);
  });

  test('a range of negative numbers uses "to", not a dash', () => {
    const [, band] = createBands([{ below: -60 }, { upTo: -40 }, {}]);
    expect(formatBandRange(band)).toBe('−60 to −40');
  });

  test('the middle of a band is the middle of its segment', () => {
    expect(getBandBarPosition(bands, 1.25)).toBeCloseTo(0.375);
  });

  test.each([
    [-1000, 0],
    [0.99, 0],
    [1, 1],
    [1.5, 1],
    [1.51, 2],
    [3, 3],
    [1e6, 3],
  ])('the marker for %d lies in segment %i', (value, segmentIndex) => {
    expect(Math.floor(getBandBarPosition(bands, value) * bands.length)).toBe(
      segmentIndex,
    );
  });
});
