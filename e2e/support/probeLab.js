// Drives the Probe Lab as a learner does: by touch, reading only what the screen and a screen reader show.
import { MathUtils } from 'three';
import { getViewTarget } from '../../src/content/views';
import { FINE_MM_PER_POINT } from '../../src/screens/ProbeLab/probe/dragGain';
import { MAX_TILT_DEG } from '../../src/simulator/probe/pose';
import { getCenter, performTouch } from './touch';

const MAX_STROKE_COUNT = 20;
const MAX_STROKE_POINTS = 160;
const POSITION_TOLERANCE_MM = 1;
/** The drag begins once the finger has moved a few points, which slide nothing. */
const ACTIVATION_POINTS = 16;
const SLIDER_THUMB_SIZE = 20;
const MAX_STEP_COUNT = 4;
const SLIDER_RANGES = {
  rotation: { minimum: 0, maximum: 359 },
  tilt: { minimum: -MAX_TILT_DEG, maximum: MAX_TILT_DEG },
};

/** Waits for the first image. */
export function waitForLabReady(page) {
  return page.getByTestId('depth-scale').waitFor({ state: 'attached' });
}

export async function selectView(page, viewId) {
  await page.getByTestId('view-picker').tap();
  await page.getByTestId(`view-option-${viewId}`).tap();
  await page.getByTestId(`view-option-${viewId}`).waitFor({ state: 'hidden' });
}

export async function readMatchScore(page) {
  return parseInt(await page.getByTestId('match-score').textContent(), 10);
}

const readValueText = (page, testId) =>
  page.getByTestId(testId).getAttribute('aria-valuetext');

/** `controlId` is 'rotation', 'tilt', 'rock', 'depth' or 'gain'. */
export async function readSliderValue(page, controlId) {
  const valueText = await readValueText(page, `${controlId}-slider`);
  return parseFloat(valueText.replace('−', '-'));
}

/** The probe's `{ x, y }` on the skin, in whole mm. */
export async function readProbePosition(page) {
  const [x, y] = await Promise.all(
    ['x', 'y'].map(async axis => {
      const valueText = await readValueText(page, `probe-position-${axis}`);
      return parseInt(valueText, 10) * (/right|below/.test(valueText) ? -1 : 1);
    }),
  );
  return { x, y };
}

/** Slides the probe to `target` with slow strokes, correcting after each one. */
async function dragProbeTo(page, target) {
  const start = await getCenter(page.getByTestId('mannequin'));
  const { width, height } = page.viewportSize();
  const getStrokeEnd = (origin, errorMm, limit) => {
    const points = errorMm / FINE_MM_PER_POINT;
    const stroke =
      Math.sign(points) * Math.min(Math.abs(points), MAX_STROKE_POINTS);
    return MathUtils.clamp(origin + stroke, 1, limit - 1);
  };

  for (let strokeIndex = 0; strokeIndex < MAX_STROKE_COUNT; strokeIndex++) {
    const { x, y } = await readProbePosition(page);
    if (Math.hypot(target.x - x, target.y - y) <= POSITION_TOLERANCE_MM) {
      return;
    }
    const end = {
      x: getStrokeEnd(start.x, target.x - x, width),
      y: getStrokeEnd(start.y, y - target.y, height),
    };
    const touchDown = { x: start.x - ACTIVATION_POINTS, y: start.y };
    // The move that leaves the mannequin is reported only with the next one.
    const nearEnd = { x: end.x, y: end.y + 1 };
    await performTouch(page, [[touchDown], [start], [nearEnd], [end]]);
  }
  throw new Error(
    `The probe did not reach x=${target.x}, y=${target.y} in ${MAX_STROKE_COUNT} strokes`,
  );
}

/** Taps the slider's track near `angleDeg`, then steps to it. `controlId` is 'rotation' or 'tilt'. */
async function setProbeAngle(page, controlId, angleDeg) {
  const { minimum, maximum } = SLIDER_RANGES[controlId];
  const targetDeg = Math.min(Math.round(angleDeg), maximum);
  const readErrorDeg = async () =>
    targetDeg - (await readSliderValue(page, controlId));

  if (Math.abs(await readErrorDeg()) > MAX_STEP_COUNT) {
    const box = await page.getByTestId(`${controlId}-slider`).boundingBox();
    const fraction = (targetDeg - minimum) / (maximum - minimum);
    await page.touchscreen.tap(
      box.x +
        SLIDER_THUMB_SIZE / 2 +
        fraction * (box.width - SLIDER_THUMB_SIZE),
      box.y + box.height / 2,
    );
  }
  const errorDeg = await readErrorDeg();
  const { x, y } = await getCenter(
    page.getByTestId(`${controlId}-${errorDeg > 0 ? 'increase' : 'decrease'}`),
  );
  for (let stepIndex = 0; stepIndex < Math.abs(errorDeg); stepIndex++) {
    await page.touchscreen.tap(x, y);
  }
}

/**
 * Brings the probe to a view's target by touch alone. The view need not be the selected one.
 * Rotation comes last: it is the largest error of the first task, whose pass removes the controls.
 */
export async function dragProbeToView(page, viewId, { caseId } = {}) {
  const { pose } = getViewTarget(viewId, caseId);
  await setProbeAngle(page, 'tilt', pose.tiltDeg);
  await dragProbeTo(page, pose.position);
  await setProbeAngle(page, 'rotation', pose.rotationDeg);
}

/** Selects a view and presses Show me: quicker than dragging, in free practice. */
export async function showView(page, viewId) {
  await selectView(page, viewId);
  await page.getByTestId('show-target').tap();
  await page.getByTestId('match-score').getByText('100%').waitFor();
}
