import { CASES } from '../../../src/content/cases';
import { BORDER_PLANES } from '../../../src/simulator/measurement/definitions/borderPlanes';
import { withHarness } from '../../simulatorHarness/withHarness';
import { writeSourceFile } from '../writeSourceFile';
import { traceBorder } from './traceBorder';

const OUTPUT_PATH = 'src/simulator/measurement/chamberBorders.json';

const formatPoints = points =>
  points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');

/** Traces the LV and the atria of every case in their standard views. */
export const generateBorders = () =>
  withHarness(async harness => {
    const borders = {};
    for (const { id: caseId } of CASES) {
      borders[caseId] = {};
      for (const [measurementId, plane] of Object.entries(BORDER_PLANES)) {
        borders[caseId][measurementId] = formatPoints(
          await traceBorder(harness, caseId, plane),
        );
      }
    }
    writeSourceFile(OUTPUT_PATH, JSON.stringify(borders));
  });
