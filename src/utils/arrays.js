export const sumValues = values =>
  values.reduce((sum, value) => sum + value, 0);

/** The first item with the lowest `getScore(item)`, or undefined if there are no items. */
export function findMinimum(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.min(...scores))];
}
