import { CASES } from '../../src/content/cases';
import { getViewTarget, VIEWS } from '../../src/content/views';
import { START_POSE } from '../../src/simulator/probe/pose';
import { getProbeFrame } from '../../src/simulator/probe/probeFrame';
import { expect, test } from '../support/simulatorTest';
import {
  createPassingOffsets,
  listMissingLandmarks,
  listStructureFaults,
  readVisibleStructureIds,
} from '../support/viewChecks';

const RANDOM_POSE_COUNT = 12;
// The largest aortic root and the two smallest LVs, which leave the least margin in tilt.
const MARGINAL_CASE_IDS = [
  'aortic-regurgitation',
  'pulmonary-hypertension',
  'pericardial-effusion',
];

test('the start pose shows a beating left ventricle', async ({ scanner }) => {
  const readAreaMm2 = async phase => {
    const probeFrame = getProbeFrame(START_POSE);
    const labels = await scanner.readLabels({
      viewId: 'plax',
      probeFrame,
      phase,
    });
    return labels.getVisibleAreaMm2('left-ventricle');
  };
  const diastolicAreaMm2 = await readAreaMm2('endDiastole');
  expect(diastolicAreaMm2).toBeGreaterThan(1000);
  expect(await readAreaMm2('endSystole')).toBeLessThan(0.7 * diastolicAreaMm2);
});

/** The structure faults of `view` at each of `poseOffsets` from its target. */
async function listOffsetFaults(scanner, view, caseId, poseOffsets) {
  const faults = [];
  for (const poseOffset of poseOffsets) {
    const visibleIds = await readVisibleStructureIds(scanner, {
      viewId: view.id,
      caseId,
      poseOffset,
    });
    faults.push(
      ...listStructureFaults(view, visibleIds).map(
        fault => `${view.id}: ${fault} at ${JSON.stringify(poseOffset)}`,
      ),
    );
  }
  return faults;
}

for (const view of VIEWS) {
  test(`poses that score 80 for ${view.id} show its required structures and no forbidden one`, async ({
    scanner,
  }) => {
    const poseOffsets = createPassingOffsets(
      getViewTarget(view.id),
      RANDOM_POSE_COUNT,
    );
    expect(
      await listOffsetFaults(scanner, view, 'normal', poseOffsets),
    ).toEqual([]);
  });
}

for (const caseId of MARGINAL_CASE_IDS) {
  test(`tilts that score 80 in ${caseId} show every view's required structures and no forbidden one`, async ({
    scanner,
  }) => {
    for (const view of VIEWS) {
      const tiltOffsets = createPassingOffsets(
        getViewTarget(view.id, caseId),
        0,
      ).filter(offset => 'tiltDeg' in offset);
      expect(tiltOffsets).toHaveLength(2);
      expect
        .soft(await listOffsetFaults(scanner, view, caseId, tiltOffsets))
        .toEqual([]);
    }
  });
}

for (const { id: caseId } of CASES) {
  test(`every target of ${caseId} shows its landmarks and no forbidden structure`, async ({
    scanner,
  }) => {
    const faults = [];
    for (const view of VIEWS) {
      const visibleIds = await readVisibleStructureIds(scanner, {
        viewId: view.id,
        caseId,
      });
      const viewFaults = [
        ...listMissingLandmarks(view, visibleIds),
        ...listStructureFaults(view, visibleIds),
      ];
      faults.push(...viewFaults.map(fault => `${view.id}: ${fault}`));
    }
    expect(faults).toEqual([]);
  });
}
