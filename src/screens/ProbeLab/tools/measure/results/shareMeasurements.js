import { shallowEqual } from 'react-redux';
import {
  selectSharedValues,
  shareValue,
  withdrawSimulatedValues,
  withdrawValue,
} from '../../../../../redux/features/sharedValuesSlice';
import {
  getCalculatorValues,
  getMeasuredValues,
  listResults,
} from '../../../../../simulator/measurement/report';

const ORIGIN = { id: 'probe-lab', name: 'Probe Lab' };

const isFromLab = ({ origin }) => origin.id === ORIGIN.id;

const listLabEntries = store =>
  Object.values(selectSharedValues(store.getState())).flat().filter(isFromLab);

const hasValuesOfOtherCase = (store, caseId) =>
  listLabEntries(store).some(entry => entry.caseId !== caseId);

const withdrawLabValue = (store, measurementId) =>
  store.dispatch(withdrawValue({ measurementId, originId: ORIGIN.id }));

/** An unchanged entry is not shared again, which would make it the newest offer. */
function shareLabValue(store, measurementId, fields) {
  const entry = { ...fields, origin: ORIGIN, isSimulated: true };
  const sharedEntries = selectSharedValues(store.getState())[measurementId];
  if (!shallowEqual(sharedEntries?.find(isFromLab), entry)) {
    store.dispatch(shareValue({ measurementId, ...entry }));
  }
}

/** The LA length of the trace named `measurementId`; undefined for any other measurement. */
const findTracedLaLength = (results, measurementId) =>
  getMeasuredValues(
    results.filter(({ definition }) => definition.id === measurementId),
  ).laLength;

/** The area-length method takes the shorter length of two traces, which may come from two sessions. */
function shareShortestLaLength(store, caseId) {
  const lengths = listLabEntries(store)
    .map(({ tracedLaLength }) => tracedLaLength)
    .filter(Boolean);
  if (lengths.length > 0) {
    shareLabValue(store, 'laLength', { value: Math.min(...lengths), caseId });
  } else {
    withdrawLabValue(store, 'laLength');
  }
}

/**
 * Keeps the calculators' shared values in step with the session's named callipers, until the returned function
 * is called. Values from other sessions stay while they are of the same case, so that the tasks of one lesson
 * add up to a study and two patients never mix.
 */
export function shareMeasurements(session, store) {
  let previousCallipers = null;
  let previousCaseId = session.getState().caseId;
  let previousValues = {};

  function updateSharedValues() {
    const { callipers, caseId } = session.getState();
    if (callipers === previousCallipers && caseId === previousCaseId) {
      return;
    }
    const results = listResults(callipers);
    const values = getCalculatorValues(results);
    if (
      caseId !== previousCaseId ||
      (results.length > 0 && hasValuesOfOtherCase(store, caseId))
    ) {
      store.dispatch(withdrawSimulatedValues());
    }
    Object.keys(previousValues)
      .filter(measurementId => !(measurementId in values))
      .forEach(measurementId => withdrawLabValue(store, measurementId));
    Object.entries(values)
      .filter(([measurementId]) => measurementId !== 'laLength')
      .forEach(([measurementId, value]) =>
        shareLabValue(store, measurementId, {
          value,
          caseId,
          tracedLaLength: findTracedLaLength(results, measurementId),
        }),
      );
    if (results.length > 0 || 'laLength' in previousValues) {
      shareShortestLaLength(store, caseId);
    }
    previousCallipers = callipers;
    previousCaseId = caseId;
    previousValues = values;
  }

  updateSharedValues();
  return session.subscribe(updateSharedValues);
}
