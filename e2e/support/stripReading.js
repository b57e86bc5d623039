// Measures a frozen strip from its pixels, as a learner would with callipers.
import path from 'node:path';
import { openHarness } from '../../scripts/simulatorHarness/openHarness';
import { getMedian } from '../../scripts/benchmark/statistics';
import { getCaseCycle } from '../../src/content/cases';
import {
  convertPointToStrip,
  convertStripToPoint,
  getModeLayout,
  getStripAxes,
} from '../../src/simulator/imaging/modes/stripGeometry';

export const VIEWPORT = { width: 400, height: 520 };
const PAGE_MODULES = {
  modes: path.join(__dirname, '../../scripts/simulatorHarness/page/modes.js'),
};

// The strip then holds the beat from time 0, during which the patient is not breathing in.
const STRIP_END_SECONDS = 1.3;
const SWEEP_MM_PER_SECOND = 100;
// Red levels, out of 255, at which the eye sees the edge of a spectrum.
const ENVELOPE_LEVEL = 50;
const ENVELOPE_RUN_LENGTH = 4;
const MEDIAN_RADIUS = 2;
const CLICK_MARGIN_MS = 8;

export async function openModesHarness(browser) {
  return openHarness({
    page: await browser.newPage(),
    pageModules: PAGE_MODULES,
  });
}

/** Returns `getPixel(x, y)` -> [red, green, blue], with y down, and the raw `bytes`. */
export async function readViewport(harness, state, timeSeconds) {
  const request = { state, timeSeconds, ...VIEWPORT, qualityLevel: 'low' };
  const bytes = Buffer.from(
    await harness.call('modes', 'readPixels', request),
    'base64',
  );
  const getPixel = (x, y) => {
    const offset =
      4 *
      ((VIEWPORT.height - 1 - Math.floor(y)) * VIEWPORT.width + Math.floor(x));
    return [...bytes.subarray(offset, offset + 3)];
  };
  return { bytes, getPixel };
}

export const freezeStrip = state => ({
  frozenTimeSeconds: STRIP_END_SECONDS,
  ...state,
  sweepMmPerSecond: SWEEP_MM_PER_SECOND,
});

/** Freezes `state`. `getLevel(timeSeconds, value)` is the strip's brightness, ignoring the green ECG. */
export async function readStrip(harness, state) {
  const frozenState = freezeStrip(state);
  const { getPixel } = await readViewport(harness, frozenState);
  const { strip } = getModeLayout(state.mode, VIEWPORT);
  const axes = getStripAxes(frozenState, strip, frozenState.frozenTimeSeconds);
  const origin = convertPointToStrip(axes, { x: 0, y: 0 });
  const diagonal = convertPointToStrip(axes, { x: 1, y: 1 });
  return {
    axes,
    eventTimesMs: getCaseCycle(state.caseId).eventTimesMs,
    secondsPerPixel: diagonal.timeSeconds - origin.timeSeconds,
    valuePerPixel: Math.abs(diagonal.value - origin.value),
    getLevel(timeSeconds, value) {
      const { x, y } = convertStripToPoint(axes, { timeSeconds, value });
      return getPixel(x, y)[0];
    },
  };
}

/** The speed in m/s of the spectrum's outer edge on the side `direction` (1 above the baseline). */
function findEnvelopeMps(
  { axes, getLevel, valuePerPixel },
  timeSeconds,
  direction,
) {
  const limitMps = Math.abs(direction > 0 ? axes.topValue : axes.bottomValue);
  let runLength = 0;
  for (
    let speed = limitMps - valuePerPixel / 2;
    speed > 0;
    speed -= valuePerPixel
  ) {
    runLength =
      getLevel(timeSeconds, direction * speed) > ENVELOPE_LEVEL
        ? runLength + 1
        : 0;
    if (runLength === ENVELOPE_RUN_LENGTH) {
      return speed + (ENVELOPE_RUN_LENGTH - 0.5) * valuePerPixel;
    }
  }
  return 0;
}

/** Traces the envelope between two events of the first beat, inside their valve clicks. */
export function traceEnvelope(strip, direction, [startEvent, endEvent]) {
  const { eventTimesMs, secondsPerPixel } = strip;
  const startSeconds =
    ((eventTimesMs[startEvent] ?? 0) + CLICK_MARGIN_MS) / 1000;
  const columnCount = Math.round(
    ((eventTimesMs[endEvent] - CLICK_MARGIN_MS) / 1000 - startSeconds) /
      secondsPerPixel,
  );
  const edges = Array.from(
    { length: columnCount + 2 * MEDIAN_RADIUS },
    (_, index) =>
      findEnvelopeMps(
        strip,
        startSeconds + (index - MEDIAN_RADIUS + 0.5) * secondsPerPixel,
        direction,
      ),
  );
  const speeds = Array.from({ length: columnCount }, (_, index) =>
    getMedian(edges.slice(index, index + 2 * MEDIAN_RADIUS + 1)),
  );
  return {
    speeds,
    peakMps: Math.max(...speeds),
    vtiCm:
      100 * secondsPerPixel * speeds.reduce((sum, speed) => sum + speed, 0),
  };
}

// Intervals for traceEnvelope; 'qrsOnset' is time 0.
export const EJECTION = ['outflowOpening', 'outflowClosure'];
export const SYSTOLE = ['qrsOnset', 'inflowOpening'];
export const EARLY_DIASTOLE = ['inflowOpening', 'atrialOnset'];
export const ATRIAL_SYSTOLE = ['atrialOnset', 'cycleEnd'];
export const DIASTOLE = ['outflowClosure', 'cycleEnd'];

export const setScale = (state, scaleMps, baselineShift = 0) => ({
  ...state,
  scalesMps: { [state.mode]: scaleMps },
  baselineShifts: { [state.mode]: baselineShift },
});
