import { showView, waitForLabReady } from '../../../e2e/support/probeLab';
import {
  selectCase,
  selectMode,
  selectSite,
} from '../../../e2e/support/scanner';
import { tapTestIds } from '../../../e2e/support/touch';

/** Long enough for a strip to sweep across once. */
const SWEEP_DURATION_MS = 3200;

/** A scene that sets the scanner up, then taps `testIds` in order. */
function createModeScene(name, { caseId, viewId, mode, siteId, testIds = [] }) {
  return {
    name: `scanner-${name}`,
    async prepare(page) {
      await waitForLabReady(page);
      if (caseId) {
        await selectCase(page, caseId);
      }
      await showView(page, viewId);
      await selectMode(page, mode);
      if (siteId) {
        await selectSite(page, siteId);
      }
      await tapTestIds(page, testIds);
      await page.waitForTimeout(SWEEP_DURATION_MS);
    },
  };
}

/** A scene of a sheet, which needs no image behind it. */
function createSheetScene(name, testIds, lastText) {
  return {
    name: `scanner-${name}`,
    query: '?gl=off',
    async prepare(page) {
      await tapTestIds(page, testIds);
      if (lastText) {
        await page.getByText(lastText).scrollIntoViewIfNeeded();
      }
    },
  };
}

const A4C = 'apical-4-chamber';
const STENOSIS_SHEET_IDS = [
  'case-picker',
  'case-option-severe-aortic-stenosis',
  'case-details',
];
const UNKNOWN_SHEET_IDS = ['case-picker', 'case-option-unknown'];
const ANSWER_ID = 'case-answer-normal';

export const SCANNER_SCENES = [
  createSheetScene('sheet-modes', ['mode-picker']),
  createSheetScene('sheet-sites', [
    'mode-picker',
    'mode-option-m-mode',
    'mode-control-site',
  ]),
  createSheetScene('sheet-cases', ['case-picker']),
  createSheetScene('sheet-case', STENOSIS_SHEET_IDS),
  createSheetScene(
    'sheet-true-values',
    STENOSIS_SHEET_IDS,
    'Aortic valve area',
  ),
  createSheetScene('sheet-unknown', UNKNOWN_SHEET_IDS),
  createSheetScene('sheet-answer', [...UNKNOWN_SHEET_IDS, ANSWER_ID]),
  createSheetScene('sheet-result', [
    ...UNKNOWN_SHEET_IDS,
    ANSWER_ID,
    'case-check',
  ]),
  createSheetScene('case-loading', [
    'case-picker',
    'case-option-hypertensive-heart',
  ]),
  createModeScene('colour', {
    caseId: 'mitral-regurgitation',
    viewId: A4C,
    mode: 'colour',
  }),
  createModeScene('m-mode', {
    viewId: 'subcostal-ivc',
    mode: 'm-mode',
    testIds: ['mode-sniff'],
  }),
  createModeScene('pw', {
    viewId: A4C,
    mode: 'pw',
    testIds: ['mode-control-baseline'],
  }),
  createModeScene('cw', {
    caseId: 'pulmonary-hypertension',
    viewId: A4C,
    mode: 'cw',
    siteId: 'tricuspid-regurgitation',
  }),
  createModeScene('tdi', { viewId: A4C, mode: 'tdi' }),
  createModeScene('compare-normal-heart', {
    caseId: 'hypertensive-heart',
    viewId: 'rv-inflow',
    mode: '2d',
    testIds: ['compare-button'],
  }),
  createModeScene('compare', {
    caseId: 'severe-aortic-stenosis',
    viewId: 'apical-5-chamber',
    mode: 'cw',
    testIds: ['compare-button'],
  }),
];
