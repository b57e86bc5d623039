import { findBand, isInBand } from '../../../src/calculation/bands';
import { getReference, REFERENCES } from '../../../src/content/references';
import {
  getGradeBands,
  getRangeBands,
  getThresholdBands,
} from '../../../src/content/references/bands';

const EPSILON = 1e-6;
const getLabels = bands => bands.map(band => band.label);

function getMeasurementBands(
  referenceId,
  { sex = 'any', unitSystem = 'metric' } = {},
) {
  const reference = getReference(referenceId);
  const range = reference.ranges.find(candidate => candidate.sex === sex);
  return getRangeBands(range, reference, unitSystem);
}

function getParameterBands(referenceId, parameterName) {
  const parameter = getReference(referenceId).parameters.find(
    ({ name }) => name === parameterName,
  );
  return getGradeBands(parameter, 'metric');
}

function getAllBandLists(reference, unitSystem) {
  const { ranges = [], parameters = [], threshold } = reference;
  return [
    ...ranges.map(range => getRangeBands(range, reference, unitSystem)),
    ...parameters.map(parameter => getGradeBands(parameter, unitSystem)),
    ...(threshold ? [getThresholdBands(reference, unitSystem)] : []),
  ];
}

/** Returns the values at and beside each limit that do not fall in exactly one band. */
function findAmbiguousValues(bands) {
  const limits = bands.flatMap(({ lower, upper }) => [
    lower ?? -Infinity,
    upper ?? Infinity,
  ]);
  return limits
    .flatMap(limit => [limit - EPSILON, limit, limit + EPSILON])
    .filter(value => Number.isFinite(value) && value >= Math.min(...limits))
    .filter(value => bands.filter(band => isInBand(band, value)).length !== 1);
}

test.each(['metric', 'alternative'])(
  'a value at or beside any limit falls in exactly one band in %s units',
  unitSystem => {
    const ambiguousIds = REFERENCES.filter(reference =>
      getAllBandLists(reference, unitSystem).some(
        bands => findAmbiguousValues(bands).length > 0,
      ),
    ).map(reference => reference.id);
    expect(ambiguousIds).toEqual([]);
  },
);

test.each([
  ['lv-end-diastolic-diameter', 'male', 4.1, 'Below the range'],
  ['lv-end-diastolic-diameter', 'male', 4.2, 'Normal'],
  ['lv-end-diastolic-diameter', 'male', 5.8, 'Normal'],
  ['lv-end-diastolic-diameter', 'male', 5.9, 'Mild'],
  ['lv-end-diastolic-diameter', 'female', 5.2, 'Normal'],
  ['lv-end-diastolic-diameter', 'female', 5.3, 'Mild'],
  ['lv-ejection-fraction', 'male', 29, 'Severe'],
  ['lv-ejection-fraction', 'male', 30, 'Moderate'],
  ['lv-ejection-fraction', 'male', 51, 'Mild'],
  ['lv-ejection-fraction', 'male', 52, 'Normal'],
  ['lv-ejection-fraction', 'female', 53, 'Mild'],
  ['lv-ejection-fraction', 'female', 54, 'Normal'],
  ['la-volume-index', 'any', 34, 'Normal'],
  ['la-volume-index', 'any', 35, 'Mild'],
  ['tapse', 'any', 17, 'Mild'],
  ['tapse', 'any', 17.1, 'Normal'],
  ['tr-peak-velocity', 'any', 2.79, 'Normal'],
  ['tr-peak-velocity', 'any', 2.8, 'Mild'],
  ['lv-global-longitudinal-strain', 'any', -18.1, 'Normal'],
  ['lv-global-longitudinal-strain', 'any', -18, 'Borderline'],
  ['lv-global-longitudinal-strain', 'any', -16, 'Borderline'],
  ['lv-global-longitudinal-strain', 'any', -15.9, 'Abnormal'],
])('%s (%s) of %d is "%s"', (referenceId, sex, value, expectedLabel) => {
  expect(findBand(getMeasurementBands(referenceId, { sex }), value).label).toBe(
    expectedLabel,
  );
});

test.each([
  ['aortic-stenosis', 'Peak velocity', 3.99, 'Moderate'],
  ['aortic-stenosis', 'Peak velocity', 4, 'Severe'],
  ['aortic-stenosis', 'Valve area', 0.99, 'Severe'],
  ['aortic-stenosis', 'Valve area', 1, 'Moderate'],
  ['mitral-stenosis', 'Valve area', 1.5, 'Severe'],
  ['mitral-stenosis', 'Valve area', 1.51, 'Moderate'],
  [
    'mitral-regurgitation',
    'Effective regurgitant orifice',
    0.39,
    'Moderate (grade III)',
  ],
  [
    'mitral-regurgitation',
    'Effective regurgitant orifice',
    0.4,
    'Severe (grade IV)',
  ],
  ['pericardial-effusion', 'Echo-free space at end-diastole', 20, 'Moderate'],
  ['pericardial-effusion', 'Echo-free space at end-diastole', 21, 'Large'],
])(
  '%s: %s of %d is "%s"',
  (referenceId, parameterName, value, expectedLabel) => {
    expect(
      findBand(getParameterBands(referenceId, parameterName), value).label,
    ).toBe(expectedLabel);
  },
);

test('partitions follow the unit system', () => {
  const bands = getMeasurementBands('lv-end-diastolic-diameter', {
    sex: 'male',
    unitSystem: 'alternative',
  });
  expect(bands.map(band => band.upper)).toEqual([42, 58, 63, 68, null]);
});

test('a wall motion score index has no band below its minimum of 1', () => {
  expect(getLabels(getMeasurementBands('wall-motion-score-index'))).toEqual([
    'Normal',
    'Above the range',
  ]);
});

test('grades run from least to most severe even when the value falls with severity', () => {
  expect(getLabels(getParameterBands('aortic-stenosis', 'Valve area'))).toEqual(
    ['Mild or none', 'Moderate', 'Severe'],
  );
});

test('no side of a disease threshold is labelled or coloured as normal', () => {
  const bands = REFERENCES.filter(reference => reference.threshold).flatMap(
    reference => getThresholdBands(reference, 'metric'),
  );
  expect(getLabels(bands)).toContain('Aneurysm');
  expect(
    bands.filter(
      ({ label, tone }) => tone === 'normal' || /normal/i.test(label),
    ),
  ).toEqual([]);
});

test.each([
  ['tapse', 13],
  ['rv-systolic-velocity', 7.2],
])(
  '%s of exactly %d is moderate, as in the corrected ASE 2025 table',
  (referenceId, value) => {
    expect(findBand(getMeasurementBands(referenceId), value).label).toBe(
      'Moderate',
    );
  },
);
