// Places callipers by touch.
import { getSiteSettings } from '../../src/content/cases/cursorPlacement';
import { getViewTarget } from '../../src/content/views';
import {
  convertStripToPoint,
  getModeLayout,
  getStripAxes,
} from '../../src/simulator/imaging/modes/stripGeometry';
import {
  convertImageToViewport,
  createSectorLayout,
} from '../../src/simulator/imaging/sectorGeometry';
import { getMeasurementDefinition } from '../../src/simulator/measurement/catalogue';
import { findEnvelope } from './envelope';
import { performTouch } from './touch';

const drawStroke = (page, points) =>
  performTouch(
    page,
    points.map(point => [point]),
  );

async function getImageBox(page) {
  const { x, y, width, height } = await page
    .getByTestId('frozen-layer')
    .boundingBox();
  return {
    width,
    height,
    convertToPage: point => ({ x: x + point.x, y: y + point.y }),
  };
}

/** Draws over the anatomy's own end points or border, on an unzoomed 2D image at the view's target. */
export async function drawMeasurement(page, measurementId, caseId = 'normal') {
  const definition = getMeasurementDefinition(measurementId);
  const { pose, depthMm } = getViewTarget(definition.viewIds[0], caseId);
  const { width, height, convertToPage } = await getImageBox(page);
  const layout = createSectorLayout({ width, height, depthMm });
  await drawStroke(
    page,
    definition
      .getPoints({ caseId, pose, mode: '2d' })
      .map(point => convertToPage(convertImageToViewport(layout, point))),
  );
}

/** Steps to the measurement's phase, draws it and names it. The callipers must be open. */
export async function takeMeasurement(page, measurementId, caseId) {
  const { moment, toolIds } = getMeasurementDefinition(measurementId);
  await page.getByTestId(`cine-${moment}`).tap();
  await page.getByTestId(`calliper-tool-${toolIds[0]}`).tap();
  await drawMeasurement(page, measurementId, caseId);
  await page.getByTestId(`measurement-name-${measurementId}`).tap();
}

/** Draws over the green trace or slope that Show me leaves on the image. */
export async function drawOverGuide(page) {
  const pathData = await page.getByTestId('calliper-guide').getAttribute('d');
  const { convertToPage } = await getImageBox(page);
  const [firstLine] = pathData.slice(1).split('M');
  const points = firstLine.split('L').map(pair => {
    const [x, y] = pair.split(' ').map(Number);
    return convertToPage({ x, y });
  });
  await drawStroke(page, points);
}

/** Traces a wave below the baseline from its pixels, and names it. The frozen strip must have its site's settings. */
export async function traceSpectrum(page, measurementId, caseId) {
  const settings = getSiteSettings(
    getMeasurementDefinition(measurementId).siteId,
    caseId,
  );
  await page.getByTestId('calliper-tool-envelope').tap();
  const { width, height, convertToPage } = await getImageBox(page);
  const { strip } = getModeLayout(settings.mode, { width, height });
  const baseline = convertStripToPoint(getStripAxes(settings, strip, 0), {
    timeSeconds: 0,
    value: 0,
  });
  const region = {
    ...convertToPage({ x: strip.x, y: baseline.y }),
    width: strip.width,
    height: strip.y + strip.height - baseline.y,
  };
  await drawStroke(page, await findEnvelope(page, region));
  await page.getByTestId(`measurement-name-${measurementId}`).tap();
}
