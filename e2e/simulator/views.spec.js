import { expect, test } from '@playwright/test';
import { openHarness } from '../../scripts/simulatorHarness/openHarness';
import { CASES } from '../../src/content/cases';
import { getViewTarget, VIEWS } from '../../src/content/views';
import { START_POSE } from '../../src/simulator/probe/pose';
import { getProbeFrame } from '../../src/simulator/probe/probeFrame';
import { summariseLabelMap } from '../../src/simulator/imaging/labelMap';
import {
  createPassingOffsets,
  listMissingLandmarks,
  listStructureFaults,
  readVisibleStructureIds,
} from '../support/viewChecks';

const RANDOM_POSE_COUNT = 12;

let harness;

test.beforeAll(async ({ browser }) => {
  harness = await openHarness({ page: await browser.newPage() });
});

test.afterAll(() => harness.page.close());

test('the start pose shows a beating left ventricle', async () => {
  const readAreaMm2 = async contraction => {
    const labelMap = await harness.readLabelMap({
      probeFrame: getProbeFrame(START_POSE),
      motion: { contraction },
    });
    return summariseLabelMap(labelMap)['left-ventricle'].visibleAreaMm2;
  };
  const diastolicAreaMm2 = await readAreaMm2(0);
  expect(diastolicAreaMm2).toBeGreaterThan(1000);
  expect(await readAreaMm2(1)).toBeLessThan(0.7 * diastolicAreaMm2);
});

for (const view of VIEWS) {
  test(`poses that score 80 for ${view.id} show its required structures and no forbidden one`, async () => {
    const faults = [];
    for (const poseOffset of createPassingOffsets(
      getViewTarget(view.id),
      RANDOM_POSE_COUNT,
    )) {
      const visibleIds = await readVisibleStructureIds(harness, {
        viewId: view.id,
        poseOffset,
      });
      faults.push(
        ...listStructureFaults(view, visibleIds).map(
          fault => `${fault} at ${JSON.stringify(poseOffset)}`,
        ),
      );
    }
    expect(faults).toEqual([]);
  });
}

for (const { id: caseId } of CASES) {
  test(`every target of ${caseId} shows its landmarks and no forbidden structure`, async () => {
    const faults = [];
    for (const view of VIEWS) {
      const visibleIds = await readVisibleStructureIds(harness, {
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
