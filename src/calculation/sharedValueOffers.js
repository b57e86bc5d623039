import { createField, isInRange } from './fields';
import { appendUnit } from './formatting';

const isSameReading = (first, second) =>
  first.value === second.value && first.origin.id === second.origin.id;

/** Returns the newest in-range value of each of `measurementIds`, with its `id`. */
function findEntries(input, measurementIds, sharedValues) {
  return measurementIds.flatMap(id => {
    const entry = sharedValues[id]?.find(({ value }) =>
      isInRange(input, value),
    );
    return entry ? { ...entry, id } : [];
  });
}

/**
 * Returns the shared values that `input` can take, as `{ id, label, field }`:
 * the newest in-range value of its own measurement and of each related one.
 * `measurements` and `sharedValues` are both keyed by measurement id.
 */
export function getOffers({ input, unit, measurements, sharedValues }) {
  const { measurementId, relatedMeasurementIds = [], baseUnit } = input;
  const relatedEntries = findEntries(
    input,
    relatedMeasurementIds,
    sharedValues,
  );
  // A reading shared under both ids is offered once, under the id that says what it is.
  const ownEntries = findEntries(input, [measurementId], sharedValues).filter(
    entry => !relatedEntries.some(related => isSameReading(entry, related)),
  );
  return [...ownEntries, ...relatedEntries].map(entry => {
    const {
      id,
      value,
      exact = { value, unit: baseUnit },
      origin,
      isSimulated,
    } = entry;
    const field = createField(input, exact, unit);
    const words = [
      'Use',
      appendUnit(field.text, unit),
      id !== measurementId && `(${measurements[id].label})`,
      `from ${origin.name}`,
      isSimulated && '(simulated)',
    ];
    return {
      id,
      label: words.filter(Boolean).join(' '),
      field: { ...field, isSimulated },
    };
  });
}
