import { test as baseTest } from '@playwright/test';
import { createFrameRequest } from '../../scripts/generateAssets/media/createFrameRequest';
import { openHarness } from '../../scripts/simulatorHarness/openHarness';
import {
  convertBodyToImage,
  createSectorLayout,
} from '../../src/simulator/imaging/sectorGeometry';
import { summariseLabelMap } from './summariseLabelMap';

export { expect } from '@playwright/test';

const LABEL_ROW_COUNT = 200;
const SCREEN_SIZE = { width: 480, height: 360 };

/** `settings` are those of createFrameRequest: a view, a case, a phase and any overrides. */
function createScanner(harness) {
  const createRequest = settings => {
    const request = createFrameRequest({
      rowCount: LABEL_ROW_COUNT,
      ...SCREEN_SIZE,
      ...settings,
    });
    return {
      request,
      projectPoint: point => convertBodyToImage(request.probeFrame, point),
    };
  };
  return {
    async readLabels(settings) {
      const { request, projectPoint } = createRequest(settings);
      const labelMap = await harness.readLabelMap(request);
      const structures = summariseLabelMap(labelMap);
      const getVisibleAreaMm2 = (...structureIds) =>
        structureIds.reduce(
          (sum, id) => sum + (structures[id]?.visibleAreaMm2 ?? 0),
          0,
        );
      return { labelMap, structures, getVisibleAreaMm2, projectPoint };
    },
    async readScreen(settings) {
      const { request, projectPoint } = createRequest(settings);
      return {
        image: await harness.readGreyImage(request),
        layout: createSectorLayout(request),
        projectPoint,
      };
    },
  };
}

/** The `scanner` fixture keeps one page, and so its compiled programs, for the whole run. */
export const test = baseTest.extend({
  scanner: [
    async ({ browser }, provide) => {
      const page = await browser.newPage();
      await provide(createScanner(await openHarness({ page })));
      await page.close();
    },
    { scope: 'worker' },
  ],
});
