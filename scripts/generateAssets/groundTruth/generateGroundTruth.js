import { CASE_PARAMETERS } from '../../../src/simulator/anatomy/caseParameters';
import { openHarness } from '../../simulatorHarness/openHarness';
import { writeSourceFile } from '../writeSourceFile';
import { measureCase } from './measureCase';

const OUTPUT_PATH = 'src/simulator/anatomy/caseMeasurements.json';

/** Measures the lengths and volumes of every case. */
export async function generateGroundTruth() {
  const harness = await openHarness();
  try {
    const measurements = {};
    for (const caseId of Object.keys(CASE_PARAMETERS)) {
      measurements[caseId] = await measureCase(harness, caseId);
    }
    writeSourceFile(OUTPUT_PATH, JSON.stringify(measurements));
  } finally {
    await harness.close();
  }
}
