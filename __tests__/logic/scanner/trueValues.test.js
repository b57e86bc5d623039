import { CASES } from '../../../src/content/cases';
import { listTrueValueGroups } from '../../../src/screens/ProbeLab/tools/cases/trueValues';

const listRows = (caseId, unitSystem = 'metric') =>
  listTrueValueGroups(caseId, unitSystem).flatMap(({ rows }) => rows);
const findRow = (caseId, rowName, unitSystem) =>
  listRows(caseId, unitSystem).find(({ name }) => name === rowName);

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
