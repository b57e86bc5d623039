import { MANNEQUIN_SHAPE } from '../models/mannequinShape';
import { withHarness } from '../../simulatorHarness/withHarness';
import { writeSourceFile } from '../writeSourceFile';

const OUTPUT_PATH = 'src/simulator/probe/skinHeights.json';

// Covers SKIN_BOUNDS_MM, with a margin for the normal's finite differences.
const GRID = {
  minimum: [-115, -175, -150],
  maximum: [150, 185, 30],
  spacingMm: 5,
};

/** The z at which a line from the front first enters the skin. */
function findSkinHeightMm({ size, minimum, spacingMm, values }, column, row) {
  const getDistance = layer =>
    values[column + size[0] * (row + size[1] * layer)];
  let layer = size[2] - 2;
  while (layer > 0 && getDistance(layer) > 0) {
    layer--;
  }
  const inside = getDistance(layer);
  const fraction = inside > 0 ? 0 : inside / (inside - getDistance(layer + 1));
  return Number((minimum[2] + (layer + fraction) * spacingMm).toFixed(1));
}

/** Samples the mannequin into the height field on which the probe slides. */
export async function generateSkinHeights() {
  const grid = await withHarness(harness =>
    harness.sampleGrid({
      ...GRID,
      caseId: 'normal',
      table: MANNEQUIN_SHAPE,
      isMirrored: true,
      // The skin without the nipple and the umbilicus, which would jolt the probe.
      expression: 'surfaceLandmarks',
    }),
  );
  const [columnCount, rowCount] = grid.size;
  const rows = Array.from({ length: rowCount }, (_row, row) =>
    Array.from({ length: columnCount }, (_column, column) =>
      findSkinHeightMm(grid, column, row),
    ),
  );
  const [minX, minY] = grid.minimum;
  writeSourceFile(
    OUTPUT_PATH,
    JSON.stringify({ minX, minY, spacingMm: grid.spacingMm, rows }),
  );
}
