import { getOffers } from '../../../src/calculation/sharedValueOffers';
import { MEASUREMENTS } from '../../../src/content/calculators/measurements';
import {
  clearSharedValues,
  sharedValuesSlice,
  shareValue,
  withdrawValue,
} from '../../../src/redux/features/sharedValuesSlice';
import { getInput } from './fixtures/calculatorInputs';

const LVOT_DIAMETER = getInput('cardiac-output', 'lvotDiameter');

function createShareAction(measurementId, value, name, isSimulated) {
  return shareValue({
    measurementId,
    value,
    origin: { id: name, name },
    isSimulated,
  });
}

function getOfferLabels(input, actions, unit = input.baseUnit) {
  const sharedValues = actions.reduce(sharedValuesSlice.reducer, {});
  return getOffers({
    input,
    unit,
    measurements: MEASUREMENTS,
    sharedValues,
  }).map(({ label }) => label);
}

const FIRST_ACTION = createShareAction('lvotDiameter', 2, 'Stroke volume');
const SECOND_ACTION = createShareAction('lvotDiameter', 2.2, 'Probe Lab', true);

test('an offer names its origin and uses the unit of the field', () => {
  expect(getOfferLabels(LVOT_DIAMETER, [FIRST_ACTION], 'mm')).toEqual([
    'Use 20 mm from Stroke volume',
  ]);
});

test('the newest value is offered, marked if it is simulated', () => {
  expect(getOfferLabels(LVOT_DIAMETER, [FIRST_ACTION, SECOND_ACTION])).toEqual([
    'Use 2.2 cm from Probe Lab (simulated)',
  ]);
});

test('withdrawing a value offers the one before it', () => {
  const withdrawal = withdrawValue({
    measurementId: 'lvotDiameter',
    originId: 'Probe Lab',
  });
  expect(
    getOfferLabels(LVOT_DIAMETER, [FIRST_ACTION, SECOND_ACTION, withdrawal]),
  ).toEqual(['Use 2.0 cm from Stroke volume']);
});

test('clearing removes every offer', () => {
  expect(
    getOfferLabels(LVOT_DIAMETER, [
      FIRST_ACTION,
      SECOND_ACTION,
      clearSharedValues(),
    ]),
  ).toEqual([]);
});

test('a value typed in kPa is offered in mmHg with a readable number of digits', () => {
  const action = shareValue({
    measurementId: 'systolicPressure',
    value: 120.009852133,
    exact: { value: 16, unit: 'kPa' },
    origin: { id: 'origin', name: 'Left atrial pressure' },
  });
  expect(
    getOfferLabels(getInput('valvuloarterial-impedance', 'systolicPressure'), [
      action,
    ]),
  ).toEqual(['Use 120.0 mmHg from Left atrial pressure']);
});

test('an out-of-range value is not offered', () => {
  expect(
    getOfferLabels(LVOT_DIAMETER, [
      createShareAction('lvotDiameter', 9, 'Probe Lab'),
    ]),
  ).toEqual([]);
});

test.each([
  [
    'ejectionTime',
    300,
    'transaortic-flow-rate',
    'rv-myocardial-performance-index',
  ],
  [
    'pisaRadius',
    1,
    'mitral-regurgitation-orifice-area-pisa',
    'tricuspid-regurgitation-orifice-area-pisa',
  ],
  [
    'prosthesisVti',
    40,
    'prosthetic-orifice-area-index',
    'prosthetic-mitral-velocity-index',
  ],
  ['lvotDiameter', 2, 'stroke-volume', 'aortic-regurgitation-jet-width-ratio'],
])('%s of %d from %s is not offered to %s', (key, value, fromId, toId) => {
  const action = createShareAction(
    getInput(fromId, key).measurementId,
    value,
    fromId,
  );
  expect(getOfferLabels(getInput(toId, key), [action])).toEqual([]);
});

test('an offer of a related measurement names that measurement', () => {
  const action = createShareAction('trVelocity', 3.1, 'Probe Lab');
  expect(
    getOfferLabels(getInput('bernoulli-gradient', 'velocity'), [action]),
  ).toEqual(['Use 3.10 m/s (TR peak velocity) from Probe Lab']);
});

test('a reading shared as a generic and as a named velocity is offered once, by name', () => {
  const actions = ['velocity', 'trVelocity'].map(measurementId =>
    createShareAction(measurementId, 3.1, 'Probe Lab'),
  );
  expect(
    getOfferLabels(getInput('bernoulli-gradient', 'velocity'), actions),
  ).toEqual(['Use 3.10 m/s (TR peak velocity) from Probe Lab']);
});
