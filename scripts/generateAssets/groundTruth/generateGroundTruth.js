import { CASE_PARAMETERS } from '../../../src/simulator/anatomy/caseParameters';
import { withHarness } from '../../simulatorHarness/withHarness';
import { writeSourceFile } from '../writeSourceFile';
import { measureCase } from './measureCase';

const OUTPUT_PATH = 'src/simulator/anatomy/caseMeasurements.json';

/** Measures the lengths and volumes of every case. */
export async function generateGroundTruth() {
  await withHarness(async harness => {
    const measurements = {};
    for (const caseId of Object.keys(CASE_PARAMETERS)) {
      measurements[caseId] = await measureCase(harness, caseId);
    }
    writeSourceFile(OUTPUT_PATH, JSON.stringify(measurements));
  });
}
