import { configureStore } from '@reduxjs/toolkit';
import { CASES, getCase } from '../../../src/content/cases';
import {
  sharedValuesSlice,
  shareValue,
} from '../../../src/redux/features/sharedValuesSlice';
import { changeCase } from '../../../src/screens/ProbeLab/tools/cases/caseActions';
import { clearShownCallipers } from '../../../src/screens/ProbeLab/tools/measure/callipers/calliperActions';
import { listCalculatorOffers } from '../../../src/screens/ProbeLab/tools/measure/results/calculatorOffers';
import {
  compareResult,
  formatError,
  formatResultValue,
} from '../../../src/screens/ProbeLab/tools/measure/results/resultText';
import { shareMeasurements } from '../../../src/screens/ProbeLab/tools/measure/results/shareMeasurements';
import { getMeasurementDefinition } from '../../../src/simulator/measurement/catalogue';
import {
  getMeasuredValues,
  listResults,
} from '../../../src/simulator/measurement/report';
import { createPhoneSession, takeMeasurement } from './measuringSession';

const LV_BORDER_IDS = [
  'endDiastolicVolume',
  'endSystolicVolume',
  'twoChamberDiastolicVolume',
  'twoChamberSystolicVolume',
];

const createStore = () =>
  configureStore({
    reducer: { sharedValues: sharedValuesSlice.reducer },
    middleware: () => [],
  });
const getOffer = (store, measurementId) =>
  store.getState().sharedValues[measurementId]?.[0];

function performStudy(
  measurementIds,
  { caseId = 'normal', store = createStore(), transformPoint } = {},
) {
  const session = createPhoneSession({ caseId });
  shareMeasurements(session, store);
  measurementIds.forEach(measurementId =>
    takeMeasurement(session, measurementId, transformPoint),
  );
  return { session, store, results: listResults(session.getState().callipers) };
}

describe('results', () => {
  test.each(CASES.map(({ id }) => id))(
    'give a biplane EF within 4 points, or 5 if the wall motion is regional, in %s',
    caseId => {
      const { value, trueValue } = performStudy(LV_BORDER_IDS, {
        caseId,
      }).results.find(({ definition }) => definition.id === 'ejectionFraction');
      expect(Math.abs(value - trueValue)).toBeLessThanOrEqual(
        caseId === 'regional-infarct' ? 5 : 4,
      );
    },
  );

  test('offer biplane volumes in place of single-plane ones', () => {
    const { results } = performStudy(LV_BORDER_IDS);
    const biplane = results.find(
      ({ definition }) => definition.name === 'Biplane EDV',
    );
    expect(getMeasuredValues(results).endDiastolicVolume).toBe(biplane.value);
  });

  test('hold a name once', () => {
    expect(performStudy(['lvidd', 'lvidd']).results).toHaveLength(1);
  });

  test('state the error in the chosen units', () => {
    const result = {
      definition: getMeasurementDefinition('lvidd'),
      value: 4.6,
      trueValue: 4.75,
    };
    expect(formatError(result, 'metric')).toMatch(
      /^True\svalue\s4\.75\scm · 0\.15\scm\sunder$/,
    );
    expect(formatError(result, 'alternative')).toMatch(
      /^True\svalue\s47\.5\smm · 1\.5\smm\sunder$/,
    );
  });

  test('read mitral E in m/s, as its normal range does', () => {
    const result = {
      definition: getMeasurementDefinition('eVelocity'),
      value: 78,
    };
    expect(formatResultValue(result, 'metric')).toBe('0.78 m/s');
  });

  test.each([
    ['male', { rangeText: 'Normal 4.2–5.8 cm', flag: null }],
    ['female', { rangeText: 'Normal 3.8–5.2 cm', flag: 'high' }],
  ])('compare with the range of a %s patient', (sex, expected) => {
    const caseId = CASES.find(clinicalCase => clinicalCase.sex === sex).id;
    expect(
      compareResult(
        { definition: getMeasurementDefinition('lvidd'), caseId, value: 5.5 },
        'metric',
      ),
    ).toEqual(expected);
  });

  test('lead first to a calculator that they fill', () => {
    const [firstOffer] = listCalculatorOffers(
      performStudy(['lvotDiameter', 'lvotVti', 'avVti']).results,
    );
    expect(firstOffer).toMatchObject({
      calculator: { id: 'aortic-valve-area-vti' },
      missingInputs: [],
    });
  });
});

describe('the calculators', () => {
  test('are offered nothing until a measurement is named', () => {
    expect(performStudy([]).store.getState().sharedValues).toEqual({});
  });

  test('are offered a named value, marked as simulated', () => {
    const { store, results } = performStudy(['lvidd']);
    expect(getOffer(store, 'lvidd')).toMatchObject({
      value: results[0].value,
      isSimulated: true,
      origin: { name: 'Probe Lab' },
    });
  });

  test('are offered the patient’s height, weight and heart rate', () => {
    const { store } = performStudy(['lvidd']);
    const { heightCm, weightKg, timing } = getCase('normal');
    expect(
      ['height', 'weight', 'heartRate'].map(id => getOffer(store, id).value),
    ).toEqual([heightCm, weightKg, timing.heartRateBpm]);
  });

  test('get the peak and the mean gradient from an aortic trace', () => {
    const { store } = performStudy(['avVti'], {
      caseId: 'severe-aortic-stenosis',
    });
    expect(getOffer(store, 'avVelocity').value).toBeGreaterThanOrEqual(4);
    expect(getOffer(store, 'meanGradient').value).toBeGreaterThanOrEqual(40);
  });

  test('lose a value that is cleared', () => {
    const { session, store } = performStudy(['lvidd', 'lvids']);
    clearShownCallipers(session);
    expect([
      getOffer(store, 'lvidd')?.isSimulated,
      getOffer(store, 'lvids'),
    ]).toEqual([true, undefined]);
  });

  test('lose every value when the case changes', () => {
    const { session, store } = performStudy(['lvidd']);
    changeCase(session, 'mitral-stenosis');
    expect(store.getState().sharedValues).toEqual({});
  });

  test.each([
    ['lose a result calculated from simulated values', true, undefined],
    ['keep a result calculated from typed values', false, 63],
  ])('%s when the case changes', (_, isSimulated, expectedValue) => {
    const { session, store } = performStudy(['lvotDiameter']);
    const origin = { id: 'stroke-volume', name: 'Stroke volume' };
    store.dispatch(
      shareValue({
        measurementId: 'strokeVolume',
        value: 63,
        origin,
        isSimulated,
      }),
    );
    changeCase(session, 'mitral-stenosis');
    expect(getOffer(store, 'strokeVolume')?.value).toBe(expectedValue);
  });

  test.each([
    ['areaFourChamber', 'areaTwoChamber'],
    ['areaTwoChamber', 'areaFourChamber'],
  ])('get the shorter LA length of %s and a later session’s %s', (...ids) => {
    const store = createStore();
    const shortenTrace = ({ x, y }) => ({ x, y: 0.9 * y });
    const lengths = ids.map(id => {
      const transformPoint = id === 'areaTwoChamber' ? shortenTrace : undefined;
      const { results } = performStudy([id], { store, transformPoint });
      return getMeasuredValues(results).laLength;
    });
    expect(lengths[0]).not.toBe(lengths[1]);
    expect(getOffer(store, 'laLength').value).toBe(Math.min(...lengths));
  });

  test('lose the LA length with the last trace of the atrium', () => {
    const { session, store } = performStudy(['areaFourChamber']);
    clearShownCallipers(session);
    expect(getOffer(store, 'laLength')).toBeUndefined();
  });

  test('keep the values of an earlier task on the same patient only', () => {
    const { store } = performStudy(['lvidd']);
    performStudy(['lvids'], { store });
    expect(getOffer(store, 'lvidd')).toBeDefined();
    performStudy(['lvotDiameter'], { store, caseId: 'severe-aortic-stenosis' });
    expect(getOffer(store, 'lvidd')).toBeUndefined();
  });
});
