import {
  selectSharedValues,
  shareValue,
  withdrawValue,
} from '../../../../../redux/features/sharedValuesSlice';
import {
  getCalculatorValues,
  listResults,
} from '../../../../../simulator/measurement/report';

const ORIGIN = { id: 'probe-lab', name: 'Probe Lab' };

/**
 * Keeps the calculators' shared values in step with the session's named callipers, until the returned function
 * is called. Values from other sessions stay while they are of the same case, so that the tasks of one lesson
 * add up to a study and two patients never mix.
 */
export function shareMeasurements(session, store) {
  let previousCallipers = null;
  let previousValues = {};

  function updateSharedValues() {
    const { callipers, caseId } = session.getState();
    if (callipers === previousCallipers) {
      return;
    }
    const values = getCalculatorValues(listResults(callipers));
    const hasValues = Object.keys(values).length > 0;
    const labEntries = new Map(
      Object.entries(selectSharedValues(store.getState())).map(
        ([measurementId, entries]) => [
          measurementId,
          entries.find(({ origin }) => origin.id === ORIGIN.id),
        ],
      ),
    );
    labEntries.forEach((entry, measurementId) => {
      const isStale =
        measurementId in previousValues ||
        (hasValues && entry?.caseId !== caseId);
      if (entry && isStale && !(measurementId in values)) {
        store.dispatch(withdrawValue({ measurementId, originId: ORIGIN.id }));
      }
    });
    Object.entries(values).forEach(([measurementId, value]) => {
      const entry = labEntries.get(measurementId);
      if (entry?.value !== value || entry.caseId !== caseId) {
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
    previousCallipers = callipers;
    previousValues = values;
  }

  updateSharedValues();
  return session.subscribe(updateSharedValues);
}
