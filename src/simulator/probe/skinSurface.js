// The front of the mannequin as a height field z(x, y) in the body frame:
// mm, +x patient left, +y cranial, +z anterior.
import { MathUtils } from 'three';
import grid from './skinHeights.json';

/** The region that the probe can reach. The grid extends beyond it. */
export const SKIN_BOUNDS_MM = { minX: -100, maxX: 126, minY: -150, maxY: 174 };

// Half the probe's footprint: the normal is averaged over the contact area.
const NORMAL_RADIUS_MM = 10;

export function getSkinHeightMm(x, y) {
  const column = (x - grid.minX) / grid.spacingMm;
  const row = (y - grid.minY) / grid.spacingMm;
  const columnIndex = Math.floor(column);
  const rowIndex = Math.floor(row);
  const lower = grid.rows[rowIndex];
  const upper = grid.rows[rowIndex + 1];
  const columnFraction = column - columnIndex;
  return MathUtils.lerp(
    MathUtils.lerp(lower[columnIndex], lower[columnIndex + 1], columnFraction),
    MathUtils.lerp(upper[columnIndex], upper[columnIndex + 1], columnFraction),
    row - rowIndex,
  );
}

/** Writes the outward unit normal at (x, y) into the Vector3 `normal`. */
export function getSkinNormal(x, y, normal) {
  return normal
    .set(
      getSkinHeightMm(x - NORMAL_RADIUS_MM, y) -
        getSkinHeightMm(x + NORMAL_RADIUS_MM, y),
      getSkinHeightMm(x, y - NORMAL_RADIUS_MM) -
        getSkinHeightMm(x, y + NORMAL_RADIUS_MM),
      2 * NORMAL_RADIUS_MM,
    )
    .normalize();
}
