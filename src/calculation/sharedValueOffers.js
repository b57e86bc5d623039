import { createField, isInRange } from './fields';
import { appendUnit } from './formatting';

/**
 * Returns the shared values that `input` can take, as `{ id, label, field }`:
 * the newest in-range value of its own measurement and of each related one.
 * `measurements` and `sharedValues` are both keyed by measurement id.
 */
export function getOffers({ input, unit, measurements, sharedValues }) {
  const measurementIds = [
    input.measurementId,
    ...(input.relatedMeasurementIds ?? []),
  ];
  return measurementIds.flatMap(id => {
    const entry = sharedValues[id]?.find(({ value }) =>
      isInRange(input, value),
    );
    if (!entry) {
      return [];
    }
    const { value, origin, isSimulated } = entry;
    const exact = entry.exact ?? { value, unit: input.baseUnit };
    const field = createField(input, exact, unit);
    const words = [
      'Use',
      appendUnit(field.text, unit),
      id !== input.measurementId && `(${measurements[id].label})`,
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
