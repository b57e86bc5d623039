import { CASES } from '../../../src/content/cases';
import { getReference } from '../../../src/content/references';
import { compareWithReference } from '../../../src/content/references/patientRange';
import { listTrueValueGroups } from '../../../src/screens/ProbeLab/tools/cases/trueValues';

const listRows = (caseId, unitSystem = 'metric') =>
  listTrueValueGroups(caseId, unitSystem).flatMap(({ rows }) => rows);
const findRow = (caseId, rowName, unitSystem) =>
  listRows(caseId, unitSystem).find(({ name }) => name === rowName);

describe('compareWithReference', () => {
  const compareValue = (referenceId, value, unit, patient) =>
    compareWithReference(getReference(referenceId), {
      value,
      unit,
      patient: { sex: 'male', ageYears: 50, ...patient },
      unitSystem: 'metric',
    });

  test('an LVIDd of 5.5 cm is high only in a woman', () => {
    expect(
      compareValue('lv-end-diastolic-diameter', 5.5, 'cm').flag,
    ).toBeNull();
    expect(
      compareValue('lv-end-diastolic-diameter', 5.5, 'cm', { sex: 'female' }),
    ).toEqual({ rangeText: 'Normal 3.8–5.2 cm', flag: 'high' });
  });

  test.each([
    [60, 'Normal 143–219 ms'],
    [61, 'Normal 142–258 ms'],
  ])(
    'the deceleration time at %i years has its age group’s range',
    (ageYears, rangeText) => {
      expect(
        compareValue('mitral-deceleration-time', 200, 'ms', { ageYears })
          .rangeText,
      ).toBe(rangeText);
    },
  );

  test('a value on an exclusive limit is flagged', () => {
    expect(compareValue('tapse', 17, 'mm').flag).toBe('low');
    expect(compareValue('tr-peak-velocity', 280, 'cm/s').flag).toBe('high');
  });

  test('an aorta of 3.0 cm meets the aneurysm threshold', () => {
    expect(compareValue('abdominal-aorta-diameter', 3, 'cm')).toEqual({
      rangeText: 'Threshold ≥ 3.0 cm',
      flag: 'high',
    });
  });

  test('gives nothing for an age that no range covers', () => {
    expect(
      compareValue('mitral-e-velocity', 0.7, 'm/s', { ageYears: 90 }),
    ).toBeNull();
  });
});

describe('a case’s true values', () => {
  test('the normal heart has none flagged', () => {
    expect(listRows('normal').filter(({ flagLabel }) => flagLabel)).toEqual([]);
  });

  test.each([
    ['dilated-cardiomyopathy', 'Ejection fraction', /^Low/],
    ['hypertrophic-cardiomyopathy', 'LVOT peak gradient', /^High/],
    ['moderate-aortic-stenosis', 'Aortic valve area', /^Moderate/],
    ['severe-aortic-stenosis', 'Aortic mean gradient', /^Severe/],
    ['aortic-regurgitation', 'AR volume', /^Severe/],
    ['mitral-stenosis', 'Mitral valve area', /^Severe/],
    ['mitral-regurgitation', 'MR volume', /^Severe/],
    ['pulmonary-hypertension', 'TR peak', /^High/],
    ['abdominal-aortic-aneurysm', 'Abdominal aorta', /^High/],
  ])('%s flags its %s', (caseId, rowName, flagPattern) => {
    expect(findRow(caseId, rowName).flagLabel).toMatch(flagPattern);
  });

  test('every value of every case has a number and a range', () => {
    for (const { valueText, rangeText } of CASES.flatMap(({ id }) =>
      listRows(id),
    )) {
      expect(valueText).toMatch(/^\d/);
      expect(rangeText).toMatch(/\d/);
    }
  });

  test.each(['metric', 'alternative'])(
    'every value has the unit of its range in %s units',
    unitSystem => {
      const getUnit = text => text.match(/[^\d ]*$/)[0];
      const rows = CASES.flatMap(({ id }) => listRows(id, unitSystem));
      expect(
        rows.filter(
          ({ valueText, rangeText }) =>
            getUnit(valueText) !== getUnit(rangeText),
        ),
      ).toEqual([]);
    },
  );

  test('a value and its range both follow the unit setting', () => {
    expect(findRow('normal', 'LVIDd', 'alternative')).toMatchObject({
      valueText: expect.stringMatching(/^\d\d mm$/),
      rangeText: 'Normal 42–58 mm',
    });
  });
});
