// Finds a spectral envelope in a screenshot, as a learner's eye does. It knows nothing of the flow model.
const MIN_SIGNAL_RED = 90;
/** Wider than a valve click, which the median of this many columns removes. */
const MEDIAN_COLUMN_COUNT = 7;
/** A wave is a run of columns deeper than this fraction of the deepest. */
const WAVE_THRESHOLD_FRACTION = 0.15;

/** For each column of the PNG, the row of its lowest signal pixel. The green ECG is not signal. */
const findLowestSignalRows = (page, png) =>
  page.evaluate(
    async ({ base64, minRed }) => {
      const bytes = Uint8Array.from(atob(base64), character =>
        character.charCodeAt(0),
      );
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      context.drawImage(image, 0, 0);
      return Array.from({ length: image.width }, (_, column) => {
        const { data } = context.getImageData(column, 0, 1, image.height);
        const isSignal = row =>
          data[4 * row] >= Math.max(minRed, data[4 * row + 1]);
        return [...Array(image.height).keys()].findLastIndex(isSignal) + 1;
      });
    },
    { base64: png.toString('base64'), minRed: MIN_SIGNAL_RED },
  );

const filterByMedian = values =>
  values.map((_, index) => {
    const start = Math.max(index - (MEDIAN_COLUMN_COUNT - 1) / 2, 0);
    const neighbours = values
      .slice(start, start + MEDIAN_COLUMN_COUNT)
      .sort((first, second) => first - second);
    return neighbours[Math.floor(neighbours.length / 2)];
  });

/** Page points round the widest whole wave in `region`, a rectangle of the page whose top is the baseline. */
export async function findEnvelope(page, region) {
  const depths = filterByMedian(
    await findLowestSignalRows(page, await page.screenshot({ clip: region })),
  );
  const threshold = WAVE_THRESHOLD_FRACTION * Math.max(...depths);
  const gapColumns = [...depths.keys()].filter(
    column => depths[column] < threshold,
  );
  const [[startColumn, endColumn]] = gapColumns
    .slice(1)
    .map((column, index) => [gapColumns[index], column])
    .sort((first, second) => second[1] - second[0] - (first[1] - first[0]));
  const columns = [...depths.keys()].filter(
    column => column > startColumn && column < endColumn && column % 2 === 0,
  );
  return [
    { x: startColumn, y: 0 },
    ...columns.map(column => ({ x: column, y: depths[column] })),
    { x: endColumn, y: 0 },
  ].map(({ x, y }) => ({ x: region.x + x, y: region.y + y }));
}
