import {
  selectSharedValues,
  shareValue,
  withdrawSimulatedValues,
  withdrawValue,
} from '../../../../../redux/features/sharedValuesSlice';
import {
  getCalculatorValues,
  listResults,
} from '../../../../../simulator/measurement/report';

const ORIGIN = { id: 'probe-lab', name: 'Probe Lab' };

const isFromLab = ({ origin }) => origin.id === ORIGIN.id;

const hasValuesOfOtherCase = (store, caseId) =>
  Object.values(selectSharedValues(store.getState()))
    .flat()
    .some(entry => isFromLab(entry) && entry.caseId !== caseId);

/** An unchanged value is not shared again, which would make it the newest offer. */
function shareChangedValues(store, values, caseId) {
  const sharedValues = selectSharedValues(store.getState());
  Object.entries(values).forEach(([measurementId, value]) => {
    if (sharedValues[measurementId]?.find(isFromLab)?.value !== value) {
      store.dispatch(
        shareValue({
          measurementId,
          value,
          caseId,
          origin: ORIGIN,
          isSimulated: true,
        }),
      );
    }
  });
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
      .forEach(measurementId =>
        store.dispatch(withdrawValue({ measurementId, originId: ORIGIN.id })),
      );
    shareChangedValues(store, values, caseId);
    previousCallipers = callipers;
    previousCaseId = caseId;
    previousValues = values;
  }

  updateSharedValues();
  return session.subscribe(updateSharedValues);
}
