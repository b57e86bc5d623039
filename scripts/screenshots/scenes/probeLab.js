import { RETURNING_USER_PREFS } from '../../../dev/fixtures/storedPreferences';
import {
  dragProbeToView,
  showView,
  waitForLabReady,
} from '../../../e2e/support/probeLab';
import { tapTestIds } from '../../../e2e/support/touch';
import { createTaskScene } from './createTaskScene';

/** A scene that shows `viewId` at its target, taps `testIds` in order and waits for `readyTestId`. */
function createViewScene(name, { viewId = 'plax', testIds, readyTestId }) {
  return {
    name,
    async prepare(page) {
      await waitForLabReady(page);
      await showView(page, viewId);
      await tapTestIds(page, testIds);
      await page.getByTestId(readyTestId).waitFor();
    },
  };
}

const PROBE_TASK = ['plax', 'fix-plax'];
const FINAL_CHECK = ['final-check', 'apical-round'];

/** The second round asks for the 2-chamber view, and is given `secondViewId`. */
const createDebriefScene = (name, secondViewId) =>
  createTaskScene(name, FINAL_CHECK, async page => {
    for (const viewId of [
      'apical-4-chamber',
      secondViewId,
      'apical-3-chamber',
    ]) {
      await dragProbeToView(page, viewId);
      await page.getByTestId('check-done').tap();
    }
    await page.getByTestId('check-debrief').waitFor();
  });

export const PROBE_LAB_SCENES = [
  {
    name: 'lab-first-use',
    storage: { prefs: { ...RETURNING_USER_PREFS, hasSeenGestureTip: false } },
    prepare: waitForLabReady,
  },
  {
    name: 'lab-loading',
    query: '?gl=off',
    prepare: page => page.getByTestId('lab-loading').waitFor(),
  },
  {
    name: 'lab-error',
    async prepare(page) {
      await page.route(/\.(glb|bin)\b/, route => route.abort());
      await page.reload();
      await page.getByTestId('lab-error').waitFor();
    },
  },
  createViewScene('lab-labels', {
    viewId: 'apical-4-chamber',
    testIds: ['labels-toggle'],
    readyTestId: 'live-label-left-ventricle',
  }),
  {
    ...createViewScene('lab-tap-to-name', {
      testIds: [],
      readyTestId: 'sector-image',
    }),
    async beforeCapture(page) {
      await page.getByTestId('sector-image').tap();
      await page.getByTestId('structure-name').waitFor();
    },
  },
  createViewScene('lab-see-inside', {
    testIds: ['see-inside-toggle', 'orbit-toggle'],
    readyTestId: 'reset-camera',
  }),
  createViewScene('lab-view-picker', {
    testIds: ['view-picker'],
    readyTestId: 'view-option-plax',
  }),
  createViewScene('lab-adjust', {
    testIds: ['adjust-button'],
    readyTestId: 'adjust-panel',
  }),
  createViewScene('lab-hints-off', {
    viewId: 'subcostal-4-chamber',
    testIds: ['adjust-button', 'hints-switch', 'tool-panel-close'],
    readyTestId: 'match-score',
  }),
  createViewScene('lab-credits', {
    testIds: ['compare-button', 'lab-info'],
    readyTestId: 'sheet-close',
  }),
  createViewScene('lab-compare', {
    testIds: ['compare-button'],
    readyTestId: 'clip-label-overlay',
  }),
  createViewScene('lab-compare-simulated', {
    viewId: 'rv-inflow',
    testIds: ['compare-button'],
    readyTestId: 'reference-clip',
  }),
  // Compare has the Guide button on every device; a tablet's lab shows the guide without one.
  createViewScene('lab-guide', {
    testIds: ['compare-button', 'guide-button'],
    readyTestId: 'view-guide',
  }),
  {
    name: 'lab-compare-missing-clip',
    async prepare(page) {
      await page.route(/\.mp4\b/, route => route.abort());
      await waitForLabReady(page);
      await page.getByTestId('compare-button').tap();
      await page.getByTestId('media-placeholder').waitFor();
    },
  },
  {
    name: 'lab-checklist',
    async prepare(page) {
      await waitForLabReady(page);
      // A tablet always shows the checklist, and has no Guide button.
      if (await page.getByTestId('guide-button').isVisible()) {
        await page.getByTestId('guide-button').tap();
        await page.getByTestId('checklist-pin').tap();
      }
      await page.getByLabel('Left ventricle: in the image').waitFor();
    },
  },
  createTaskScene('lab-task', PROBE_TASK),
  createTaskScene('lab-task-long-title', [
    'marker-and-screen',
    'turn-the-marker',
  ]),
  createTaskScene('lab-task-instructions', PROBE_TASK, page =>
    tapTestIds(page, ['task-instructions']),
  ),
  createTaskScene(
    'lab-task-passed-scanning',
    ['regurgitation', 'arch-flow'],
    async page => {
      await dragProbeToView(page, 'suprasternal', {
        caseId: 'aortic-regurgitation',
      });
      await page.getByTestId('task-passed').waitFor();
    },
  ),
  createTaskScene('lab-task-passed', PROBE_TASK, async page => {
    await dragProbeToView(page, 'plax');
    await page.getByTestId('task-passed').waitFor();
  }),
  createTaskScene('lab-final-check', FINAL_CHECK),
  createDebriefScene('lab-final-check-debrief', 'apical-4-chamber'),
  createDebriefScene('lab-final-check-passed', 'apical-2-chamber'),
];
