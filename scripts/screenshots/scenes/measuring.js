import {
  drawMeasurement,
  drawOverGuide,
  takeMeasurement,
} from '../../../e2e/support/measuring';
import { showView, waitForLabReady } from '../../../e2e/support/probeLab';
import { selectMode } from '../../../e2e/support/scanner';
import { tapTestIds } from '../../../e2e/support/touch';
import { createTaskScene } from './createTaskScene';

/** Show me enlarges the image, and the guide moves once the new viewport has been measured. */
const LAYOUT_SETTLE_MS = 1000;

const createPracticeScene = (name, viewId, performSteps) => ({
  name: `measure-${name}`,
  async prepare(page) {
    await waitForLabReady(page);
    await showView(page, viewId);
    await performSteps(page);
  },
});

async function measureLv(page) {
  await tapTestIds(page, ['calliper-button']);
  await takeMeasurement(page, 'lvids');
  await takeMeasurement(page, 'septalThickness');
  await takeMeasurement(page, 'lvidd');
}

async function traceGuide(page) {
  await tapTestIds(page, ['task-show-me']);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  await drawOverGuide(page);
  await page.getByTestId('calliper-reading').waitFor();
}

export const MEASURING_SCENES = [
  createPracticeScene('frozen', 'plax', page =>
    tapTestIds(page, ['freeze-button', 'cine-midSystole', 'zoom-in']),
  ),
  createPracticeScene('empty', 'plax', page =>
    tapTestIds(page, ['calliper-button']),
  ),
  createPracticeScene('unnamed', 'plax', async page => {
    await tapTestIds(page, ['calliper-button', 'cine-midSystole']);
    await drawMeasurement(page, 'lvotDiameter');
    await tapTestIds(page, ['zoom-in', 'zoom-in']);
  }),
  createPracticeScene('named', 'plax', measureLv),
  createPracticeScene('report', 'plax', async page => {
    await measureLv(page);
    await tapTestIds(page, ['report-button']);
  }),
  createPracticeScene('report-empty', 'plax', page =>
    tapTestIds(page, ['calliper-button', 'report-button']),
  ),
  createPracticeScene('no-names', 'rv-inflow', page =>
    tapTestIds(page, [
      'calliper-button',
      'calliper-tool-border',
      'calliper-place',
    ]),
  ),
  createPracticeScene('spectrum', 'apical-4-chamber', async page => {
    await selectMode(page, 'pw');
    await tapTestIds(page, ['calliper-button', 'calliper-place']);
  }),
  createPracticeScene('border', 'apical-4-chamber', async page => {
    await tapTestIds(page, ['calliper-button']);
    await takeMeasurement(page, 'endDiastolicVolume');
  }),
  createTaskScene('measure-task-start', ['lv-size', 'measure-lvidd']),
  createTaskScene('measure-task-fault', ['lv-size', 'measure-lvidd'], page =>
    tapTestIds(page, ['task-show-me', 'calliper-place', 'task-check']),
  ),
  createTaskScene(
    'measure-task-m-mode',
    ['rv-size-and-tapse', 'measure-tapse'],
    page => tapTestIds(page, ['task-show-me', 'calliper-place']),
  ),
  createTaskScene(
    'measure-task-envelope',
    ['stroke-volume', 'trace-lvot'],
    traceGuide,
  ),
  createTaskScene(
    'measure-task-slope',
    ['mitral-stenosis', 'measure-half-time'],
    traceGuide,
  ),
  createTaskScene(
    'measure-task-passed',
    ['stroke-volume', 'trace-lvot'],
    async page => {
      await traceGuide(page);
      await tapTestIds(page, ['task-check']);
      await page.getByTestId('task-passed').waitFor();
    },
  ),
];
