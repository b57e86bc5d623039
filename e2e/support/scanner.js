// Drives the scanner's modes and cases by touch, reading only what the screen and a screen reader show.
import { MathUtils } from 'three';
import { FINE_MM_PER_POINT } from '../../src/screens/ProbeLab/probe/dragGain';
import { waitForLabReady } from './probeLab';
import { getCenter, performTouch } from './touch';

const MAX_STROKE_COUNT = 20;
const MAX_STROKE_POINTS = 110;
const ANGLE_TOLERANCE_DEG = 0.4;
const DEPTH_TOLERANCE_MM = 1;
/** The drag begins once the finger has moved a few points, which move nothing. */
const ACTIVATION_POINTS = 16;
/** Without a gate, the first stroke assumes that the cursor swings about this range. */
const NOMINAL_RADIUS_MM = 70;
/** Slow enough for the lowest drag gain even in a long stroke. */
const STROKE_INTERVAL_MS = 3000;

async function chooseOption(page, pickerId, optionId) {
  await page.getByTestId(pickerId).tap();
  await page.getByTestId(optionId).tap();
  await page.getByTestId(optionId).waitFor({ state: 'hidden' });
}

/** Waits until the mode has compiled. */
export async function selectMode(page, mode) {
  await chooseOption(page, 'mode-picker', `mode-option-${mode}`);
  await page.getByTestId('lab-loading').waitFor({ state: 'hidden' });
}

/** Free practice only. It also brings the probe to the view if it is not there. */
export const selectSite = (page, siteId) =>
  chooseOption(page, 'mode-control-site', `site-option-${siteId}`);

/** `caseId` may be 'unknown'. Waits for the case's first image. */
export async function selectCase(page, caseId) {
  await chooseOption(page, 'case-picker', `case-option-${caseId}`);
  await waitForLabReady(page);
}

/** `controlId` is 'scale', 'baseline' or 'sweep'; a negative `stepCount` decreases it. */
export async function stepModeControl(page, controlId, stepCount) {
  await page.getByTestId(`mode-control-${controlId}`).tap();
  const button = page.getByTestId(
    `${controlId}-${stepCount > 0 ? 'increase' : 'decrease'}`,
  );
  for (let stepIndex = 0; stepIndex < Math.abs(stepCount); stepIndex++) {
    await button.tap();
  }
  await page.getByTestId('mode-control-close').tap();
}

/** The number in an adjuster's spoken value, such as 'cursor-angle' or 'box-width'; left of centre is negative. */
export async function readAdjusterValue(page, adjusterId) {
  const valueText = await page
    .getByTestId(adjusterId)
    .getAttribute('aria-valuetext');
  return parseFloat(valueText) * (valueText.includes('left') ? -1 : 1);
}

const convertToStroke = errorMm =>
  MathUtils.clamp(
    errorMm / FINE_MM_PER_POINT,
    -MAX_STROKE_POINTS,
    MAX_STROKE_POINTS,
  );

/** Drags the cursor, and the gate if the mode has one, with slow strokes, correcting after each one. */
export async function steerCursor(page, { cursorAngleDeg, gateDepthMm }) {
  const start = await getCenter(page.getByTestId('steering-layer'));
  const hasGate = (await page.getByTestId('gate-depth').count()) > 0;

  for (let strokeIndex = 0; strokeIndex < MAX_STROKE_COUNT; strokeIndex++) {
    const errorDeg =
      cursorAngleDeg - (await readAdjusterValue(page, 'cursor-angle'));
    const radiusMm = hasGate
      ? await readAdjusterValue(page, 'gate-depth')
      : NOMINAL_RADIUS_MM;
    const errorMm = hasGate ? gateDepthMm - radiusMm : 0;
    if (
      Math.abs(errorDeg) <= ANGLE_TOLERANCE_DEG &&
      Math.abs(errorMm) <= DEPTH_TOLERANCE_MM
    ) {
      return;
    }
    const touchDown = { x: start.x - ACTIVATION_POINTS, y: start.y };
    const end = {
      x: start.x + convertToStroke(MathUtils.degToRad(errorDeg) * radiusMm),
      y: start.y + convertToStroke(errorMm),
    };
    await performTouch(page, [[touchDown], [start], [end]], {
      intervalMs: STROKE_INTERVAL_MS,
    });
  }
  throw new Error(
    `The cursor did not reach cursorAngleDeg=${cursorAngleDeg}, gateDepthMm=${gateDepthMm} in ${MAX_STROKE_COUNT} strokes`,
  );
}
