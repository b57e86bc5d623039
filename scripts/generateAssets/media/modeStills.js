// The M-mode and Doppler stills that lessons show. A row holds the id, the title, the cursor site,
// the case, and optionally a `viewId`, a cardiac `phase` and changes to the operator's `settings`.
import { getCaseCycle } from '../../../src/content/cases';
import { getSiteState } from '../../../src/content/cases/cursorPlacement';
import { DEFAULT_MODE_SETTINGS } from '../../../src/simulator/imaging/modes/modeSettings';

// A strip ends just after the start of this beat, so that it shows whole beats.
const STRIP_END_BEAT = 3.04;

const setScale = (mode, scaleMps) => ({
  scalesMps: { ...DEFAULT_MODE_SETTINGS.scalesMps, [mode]: scaleMps },
  baselineShifts: DEFAULT_MODE_SETTINGS.baselineShifts,
});

const ROWS = [
  ['m-mode-lv', 'M-mode of the left ventricle', 'lv-m-mode', 'normal'],
  ['m-mode-mitral', 'M-mode of the mitral valve', 'mitral-m-mode', 'normal'],
  ['m-mode-aortic', 'M-mode of the aortic valve', 'aortic-m-mode', 'normal'],
  [
    'm-mode-tapse',
    'M-mode of the tricuspid annulus',
    'tapse',
    'normal',
    { viewId: 'apical-4-chamber', settings: { depthMm: 150, gainDb: 3 } },
  ],
  [
    'm-mode-ivc-sniff',
    'M-mode of the IVC during a sniff',
    'ivc-m-mode',
    'normal',
    { settings: { sniffTimeSeconds: 0.5 } },
  ],
  [
    'm-mode-mitral-stenosis',
    'M-mode in mitral stenosis',
    'mitral-m-mode',
    'mitral-stenosis',
  ],
  [
    'colour-mitral-inflow',
    'Colour Doppler of mitral inflow',
    'mitral-colour',
    'normal',
    { phase: 'earlyDiastole', settings: setScale('colour', 0.75) },
  ],
  [
    'colour-low-scale',
    'Colour Doppler at a low scale',
    'mitral-colour',
    'normal',
    { phase: 'earlyDiastole', settings: setScale('colour', 0.25) },
  ],
  [
    'colour-outflow',
    'Colour Doppler of LV outflow',
    'aortic-colour',
    'normal',
    { phase: 0.3, settings: setScale('colour', 0.75) },
  ],
  [
    'colour-mitral-regurgitation',
    'Colour Doppler in mitral regurgitation',
    'mitral-colour',
    'mitral-regurgitation',
    { phase: 'midSystole' },
  ],
  [
    'colour-aortic-regurgitation',
    'Colour Doppler in aortic regurgitation',
    'aortic-colour',
    'aortic-regurgitation',
    { viewId: 'plax', phase: 0.75 },
  ],
  [
    'colour-mitral-stenosis',
    'Colour Doppler in mitral stenosis',
    'mitral-colour',
    'mitral-stenosis',
    { phase: 'earlyDiastole' },
  ],
  [
    'colour-tricuspid-regurgitation',
    'Colour Doppler in tricuspid regurgitation',
    'tricuspid-colour',
    'pulmonary-hypertension',
    { phase: 'midSystole' },
  ],
  ['pw-lvot', 'PW Doppler in the LVOT', 'lvot', 'normal'],
  [
    'pw-lvot-aliased',
    'Aliased PW Doppler in the LVOT',
    'lvot',
    'normal',
    { settings: setScale('pw', 0.6) },
  ],
  [
    'pw-mitral-inflow',
    'PW Doppler of mitral inflow',
    'mitral-inflow',
    'normal',
  ],
  [
    'pw-mitral-inflow-hypertensive',
    'Mitral inflow with impaired relaxation',
    'mitral-inflow',
    'hypertensive-heart',
  ],
  [
    'tdi-septal',
    'Tissue Doppler of the septal annulus',
    'septal-annulus',
    'normal',
  ],
  [
    'cw-aortic-normal',
    'CW Doppler of a normal aortic valve',
    'aortic-valve',
    'normal',
  ],
  [
    'cw-aortic-stenosis',
    'CW Doppler in severe aortic stenosis',
    'aortic-valve',
    'severe-aortic-stenosis',
  ],
  [
    'cw-lvot-obstruction',
    'CW Doppler in dynamic outflow obstruction',
    'lvot-obstruction',
    'hypertrophic-cardiomyopathy',
  ],
  [
    'cw-aortic-regurgitation',
    'CW Doppler in aortic regurgitation',
    'aortic-regurgitation',
    'aortic-regurgitation',
  ],
  [
    'cw-mitral-stenosis',
    'CW Doppler in mitral stenosis',
    'mitral-valve',
    'mitral-stenosis',
  ],
  [
    'cw-tricuspid-regurgitation',
    'CW Doppler of tricuspid regurgitation',
    'tricuspid-regurgitation',
    'pulmonary-hypertension',
  ],
];

function createStill([id, title, siteId, caseId, options = {}]) {
  const { viewId, phase = STRIP_END_BEAT, settings } = options;
  const { namedPhases, periodSeconds } = getCaseCycle(caseId);
  const state = {
    ...getSiteState(siteId, caseId, viewId),
    frozenTimeSeconds: (namedPhases[phase] ?? phase) * periodSeconds,
    ...settings,
  };
  return { id, kind: 'modeStill', title, state };
}

export const MODE_STILLS = ROWS.map(createStill);
