/** Caches `computeValue(key)` for the life of the program, so equal keys give the same object. */
export function memoize(computeValue) {
  const valuesByKey = new Map();
  return key => {
    if (!valuesByKey.has(key)) {
      valuesByKey.set(key, computeValue(key));
    }
    return valuesByKey.get(key);
  };
}
