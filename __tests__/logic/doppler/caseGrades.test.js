import { findBand, isInBand } from '../../../src/calculation/bands';
import { CASES, getCase } from '../../../src/content/cases';
import { getDopplerGroundTruth } from '../../../src/content/cases/caseFlow';
import { getReference } from '../../../src/content/references';
import { getGroundTruth } from '../../../src/simulator/anatomy/groundTruth';

const CASE_IDS = CASES.map(({ id }) => id);

/** A case's values in the units of the references. */
function getValues(caseId) {
  const doppler = getDopplerGroundTruth(caseId);
  const { lengths, ejectionFractionPercent, lvEdvMl, lvEsvMl } =
    getGroundTruth(caseId);
  const getCentimetres = name => lengths[name].valueMm / 10;
  return {
    ...doppler,
    ejectionFractionPercent,
    eToARatio: doppler.eVelocity / doppler.aVelocity,
    eToEPrimeRatio:
      (2 * doppler.eVelocity) / (doppler.septalEPrime + doppler.lateralEPrime),
    eVelocityMps: doppler.eVelocity / 100,
    aVelocityMps: doppler.aVelocity / 100,
    velocityRatio: doppler.lvotVti / doppler.avVti,
    cardiacOutput: (doppler.forwardStrokeVolume * doppler.heartRate) / 1000,
    regurgitantPercent:
      (100 * (doppler.mrVolume + doppler.arVolume)) / (lvEdvMl - lvEsvMl),
    lviddCm: getCentimetres('lvidd'),
    septumCm: getCentimetres('septum'),
    posteriorWallCm: getCentimetres('posteriorWall'),
    rvBasalCm: getCentimetres('rvBasal'),
    abdominalAortaCm: getCentimetres('abdominalAorta'),
    tapseMm: lengths.tapse.valueMm,
    effusionMm: lengths.effusion?.valueMm,
  };
}

/** 'Normal', or the label of the partition or threshold that `value` falls in, or else 'Abnormal'. */
function gradeMeasurement(referenceId, value, { sex }, ageGroup = null) {
  const { ranges, threshold } = getReference(referenceId);
  if (ranges.length === 0) {
    return isInBand(threshold.interval, value) ? threshold.label : 'Normal';
  }
  const { normal, partitions = [] } = ranges.find(
    range => ['any', sex].includes(range.sex) && range.ageGroup === ageGroup,
  );
  return isInBand(normal, value)
    ? 'Normal'
    : findBand(partitions, value)?.label ?? 'Abnormal';
}

test.each(
  [
    ['normal', 'lvot-velocity-time-integral', 'lvotVti', 'Normal'],
    ['normal', 'lvot-peak-velocity', 'lvotVelocity', 'Normal'],
    ['normal', 'aortic-peak-velocity', 'avVelocity', 'Normal'],
    ['normal', 'stroke-volume', 'strokeVolume', 'Normal'],
    ['normal', 'cardiac-output', 'cardiacOutput', 'Normal'],
    ['normal', 'rvot-velocity-time-integral', 'rvotVti', 'Normal'],
    ['normal', 'rvot-acceleration-time', 'rvotAccelerationTime', 'Normal'],
    ['normal', 'tr-peak-velocity', 'trVelocity', 'Normal'],
    ['normal', 'mitral-e-a-ratio', 'eToARatio', 'Normal'],
    ['normal', 'mitral-e-velocity', 'eVelocityMps', 'Normal', '20–39'],
    ['normal', 'mitral-a-velocity', 'aVelocityMps', 'Normal', '20–39'],
    [
      'normal',
      'mitral-deceleration-time',
      'decelerationTime',
      'Normal',
      '21–40',
    ],
    ['normal', 'septal-e-prime', 'septalEPrime', 'Normal', '20–39'],
    ['normal', 'lateral-e-prime', 'lateralEPrime', 'Normal', '20–39'],
    [
      'dilated-cardiomyopathy',
      'lv-ejection-fraction',
      'ejectionFractionPercent',
      'Severe',
    ],
    [
      'dilated-cardiomyopathy',
      'lv-end-diastolic-diameter',
      'lviddCm',
      'Moderate',
    ],
    [
      'dilated-cardiomyopathy',
      'lvot-velocity-time-integral',
      'lvotVti',
      'Abnormal',
    ],
    ['dilated-cardiomyopathy', 'mitral-e-a-ratio', 'eToARatio', 'Abnormal'],
    [
      'hypertrophic-cardiomyopathy',
      'lv-septal-thickness',
      'septumCm',
      'Severe',
    ],
    [
      'hypertrophic-cardiomyopathy',
      'lvot-peak-gradient',
      'peakGradient',
      'Obstruction',
    ],
    [
      'hypertrophic-cardiomyopathy',
      'septal-e-prime',
      'septalEPrime',
      'Abnormal',
    ],
    [
      'hypertensive-heart',
      'lv-posterior-wall-thickness',
      'posteriorWallCm',
      'Moderate',
    ],
    [
      'hypertensive-heart',
      'lv-ejection-fraction',
      'ejectionFractionPercent',
      'Normal',
    ],
    ['hypertensive-heart', 'mitral-e-a-ratio', 'eToARatio', 'Abnormal'],
    ['hypertensive-heart', 'septal-e-prime', 'septalEPrime', 'Abnormal'],
    [
      'regional-infarct',
      'lv-ejection-fraction',
      'ejectionFractionPercent',
      'Mild',
    ],
    ['pulmonary-hypertension', 'rv-systolic-pressure', 'pasp', 'Severe'],
    [
      'pulmonary-hypertension',
      'rvot-acceleration-time',
      'rvotAccelerationTime',
      'Moderate',
    ],
    [
      'abdominal-aortic-aneurysm',
      'abdominal-aorta-diameter',
      'abdominalAortaCm',
      'Aneurysm',
    ],
  ].map(([caseId, referenceId, valueName, grade, ageGroup]) => ({
    caseId,
    referenceId,
    valueName,
    grade,
    ageGroup,
  })),
)(
  '$caseId: $referenceId is $grade',
  ({ caseId, referenceId, valueName, grade, ageGroup }) => {
    expect(
      gradeMeasurement(
        referenceId,
        getValues(caseId)[valueName],
        getCase(caseId),
        ageGroup,
      ),
    ).toBe(grade);
  },
);

const STENOSIS_VALUE_NAMES = {
  'Peak velocity': 'avVelocity',
  'Mean gradient': 'meanGradient',
  'Valve area': 'valveArea',
  'Velocity ratio': 'velocityRatio',
};
const getRegurgitationValueNames = prefix => ({
  'Effective regurgitant orifice': `${prefix}OrificeArea`,
  'Regurgitant volume': `${prefix}Volume`,
  'Regurgitant fraction': 'regurgitantPercent',
});

describe.each([
  ['normal', 'aortic-stenosis', /normal|none/, STENOSIS_VALUE_NAMES],
  [
    'moderate-aortic-stenosis',
    'aortic-stenosis',
    /^Moderate/,
    STENOSIS_VALUE_NAMES,
  ],
  [
    'severe-aortic-stenosis',
    'aortic-stenosis',
    /^Severe/,
    STENOSIS_VALUE_NAMES,
  ],
  [
    'aortic-regurgitation',
    'aortic-regurgitation',
    /^Severe/,
    getRegurgitationValueNames('ar'),
  ],
  [
    'mitral-regurgitation',
    'mitral-regurgitation',
    /^Severe/,
    getRegurgitationValueNames('mr'),
  ],
  [
    'mitral-stenosis',
    'mitral-stenosis',
    /^Severe/,
    {
      'Valve area': 'mitralValveArea',
      'Pressure half-time': 'pressureHalfTime',
      'Mean gradient': 'mitralMeanGradient',
    },
  ],
  [
    'pulmonary-hypertension',
    'pulmonary-hypertension-probability',
    /^High/,
    { 'TR peak velocity, without other signs': 'trVelocity' },
  ],
  [
    'pericardial-effusion',
    'pericardial-effusion',
    /^(Moderate|Large)/,
    { 'Echo-free space at end-diastole': 'effusionMm' },
  ],
])('%s in the table %s', (caseId, tableId, gradePattern, valueNames) => {
  test.each(Object.entries(valueNames))(
    `%s matches ${gradePattern}`,
    (parameterName, valueName) => {
      const { bands } = getReference(tableId).parameters.find(
        ({ name }) => name === parameterName,
      );
      expect(findBand(bands, getValues(caseId)[valueName]).label).toMatch(
        gradePattern,
      );
    },
  );
});

test.each(CASE_IDS)('%s: lateral e′ is 25 to 35% above septal e′', caseId => {
  const { septalEPrime, lateralEPrime } = getValues(caseId);
  expect(lateralEPrime / septalEPrime).toBeGreaterThanOrEqual(1.25);
  expect(lateralEPrime / septalEPrime).toBeLessThanOrEqual(1.35);
});

// An average E/e′ below 8 is normal, below 10 fits grade I, and above 14 means a raised LA pressure.
test.each([
  ['normal', 0, 8],
  ['hypertensive-heart', 0, 10],
  ['regional-infarct', 0, 10],
  ['hypertrophic-cardiomyopathy', 14, Infinity],
  ['dilated-cardiomyopathy', 14, Infinity],
])('%s: average E/e′ is between %d and %d', (caseId, minimum, maximum) => {
  const { eToEPrimeRatio } = getValues(caseId);
  expect(eToEPrimeRatio).toBeGreaterThan(minimum);
  expect(eToEPrimeRatio).toBeLessThan(maximum);
});

test('in mitral stenosis, 220 ÷ the pressure half-time is the valve area', () => {
  const { pressureHalfTime, mitralValveArea } = getValues('mitral-stenosis');
  expect(220 / pressureHalfTime).toBeCloseTo(mitralValveArea, 1);
});

test('in pulmonary hypertension, the RV is dilated and its TAPSE reduced', () => {
  const { rvBasalCm, tapseMm } = getValues('pulmonary-hypertension');
  const patient = getCase('pulmonary-hypertension');
  expect([
    gradeMeasurement('rv-basal-diameter', rvBasalCm, patient),
    gradeMeasurement('tapse', tapseMm, patient),
  ]).not.toContain('Normal');
});
