import { getReference } from '../../../src/content/references';
import { compareWithReference } from '../../../src/content/references/patientRange';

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
