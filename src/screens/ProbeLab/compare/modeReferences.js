import { DEFAULT_CASE_ID } from '../../../content/cases';
import { getCursorSite } from '../../../content/cases/cursorPlacement';

// A row holds the media id, the cursor site, the view and the case. Real scans precede simulated stills.
const ROWS = [
  [
    'plax_colour_dilated_cardiomyopathy',
    'mitral-colour',
    'plax',
    'dilated-cardiomyopathy',
  ],
  [
    'a4c_colour_mitral_stenosis',
    'mitral-colour',
    'apical-4-chamber',
    'mitral-stenosis',
  ],
  [
    'a4c_colour_tricuspid_regurgitation',
    'tricuspid-colour',
    'apical-4-chamber',
    'pulmonary-hypertension',
  ],
  [
    'cw_aortic_stenosis',
    'aortic-valve',
    'apical-5-chamber',
    'severe-aortic-stenosis',
  ],
  [
    'cw_aortic_regurgitation',
    'aortic-regurgitation',
    'apical-5-chamber',
    'aortic-regurgitation',
  ],
  ['m_mode_aortic_valve', 'aortic-m-mode', 'plax', 'aortic-regurgitation'],
  [
    'pw_mitral_inflow_effusion',
    'mitral-inflow',
    'apical-4-chamber',
    'pericardial-effusion',
  ],
  ['m_mode_plax_lv', 'lv-m-mode', 'plax'],
  ['m-mode-lv', 'lv-m-mode', 'plax'],
  ['m-mode-mitral', 'mitral-m-mode', 'plax'],
  ['m-mode-aortic', 'aortic-m-mode', 'plax'],
  ['m-mode-tapse', 'tapse', 'apical-rv-focused'],
  ['m-mode-ivc-sniff', 'ivc-m-mode', 'subcostal-ivc'],
  ['colour-mitral-inflow', 'mitral-colour', 'apical-4-chamber'],
  ['colour-outflow', 'aortic-colour', 'apical-5-chamber'],
  ['pw-lvot', 'lvot', 'apical-5-chamber'],
  ['pw-mitral-inflow', 'mitral-inflow', 'apical-4-chamber'],
  ['cw-aortic-normal', 'aortic-valve', 'apical-5-chamber'],
  ['tdi-septal', 'septal-annulus', 'apical-4-chamber'],
];

/** The references for Compare in the modes other than 2D. */
export const MODE_REFERENCES = ROWS.map(
  ([mediaId, siteId, viewId, caseId = DEFAULT_CASE_ID]) => ({
    mediaId,
    siteId,
    viewId,
    caseId,
    mode: getCursorSite(siteId).mode,
  }),
);
