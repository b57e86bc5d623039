import { listReachableControls } from '../../e2e/support/controls';

const MIN_TARGET_SIZE = 44;

/** Returns one line for each visible control that lacks a role, a label or a 44 pt target. */
export async function findControlDefects(page) {
  return (await listReachableControls(page)).flatMap(
    ({ role, label, testId, width, height }) =>
      [
        !role && 'has no role',
        !label && 'has no label',
        Math.round(Math.min(width, height)) < MIN_TARGET_SIZE &&
          `is ${Math.round(width)} by ${Math.round(height)} pt`,
      ]
        .filter(Boolean)
        .map(defect => `control "${testId ?? label}" ${defect}`),
  );
}
