import { expect, test } from '@playwright/test';
import { MathUtils, Vector3 } from 'three';
import { getDopplerGroundTruth } from '../../src/content/cases/caseFlow';
import { getSiteState } from '../../src/content/cases/cursorPlacement';
import { getCaseAnatomy } from '../../src/simulator/anatomy/caseAnatomy';
import { getModeLayout } from '../../src/simulator/imaging/modes/stripGeometry';
import { getProbeFrame } from '../../src/simulator/probe/probeFrame';
import {
  ATRIAL_SYSTOLE,
  EARLY_DIASTOLE,
  EJECTION,
  VIEWPORT,
  freezeStrip,
  openModesHarness,
  readStrip,
  readViewport,
  setScale,
  traceEnvelope,
} from '../support/stripReading';

const { landmarks } = getCaseAnatomy('normal');
const groundTruth = getDopplerGroundTruth('normal');

// Red levels, out of 255, of a signal and of the background noise.
const SIGNAL_LEVEL = 70;
const NOISE_LEVEL = 30;

let harness;

test.beforeAll(async ({ browser }) => {
  harness = await openModesHarness(browser);
});

test.afterAll(() => harness.page.close());

const measurePeakMps = async (state, direction, interval) =>
  traceEnvelope(await readStrip(harness, state), direction, interval).peakMps;

test.describe('spectral Doppler', () => {
  const lvotState = getSiteState('lvot', 'normal');
  const inflowState = getSiteState('mitral-inflow', 'normal');

  /** Mean brightness at `velocityMps` for 40 ms around the peak of ejection. */
  async function measureEjectionLevel(state, velocityMps) {
    const { getLevel, eventTimesMs } = await readStrip(harness, state);
    const levels = [-20, -10, 0, 10, 20].map(offsetMs =>
      getLevel((eventTimesMs.ejectionPeak + offsetMs) / 1000, velocityMps),
    );
    return levels.reduce((sum, level) => sum + level) / levels.length;
  }

  for (const viewId of ['subcostal-4-chamber', 'plax']) {
    test(`from ${viewId}, the E wave falls with the cosine of the beam's angle`, async () => {
      const state = getSiteState('mitral-inflow', 'normal', viewId);
      const { beam, marker } = getProbeFrame(state.pose);
      const angleRad = MathUtils.degToRad(state.cursorAngleDeg);
      const cursor = beam
        .clone()
        .multiplyScalar(Math.cos(angleRad))
        .addScaledVector(marker, Math.sin(angleRad));
      const inflow = new Vector3()
        .subVectors(landmarks.lvApex, landmarks.mitralCenter)
        .normalize();
      const expectedMps = (-cursor.dot(inflow) * groundTruth.eVelocity) / 100;
      expect(Math.abs(cursor.dot(inflow))).toBeLessThan(0.8);
      const peakMps = await measurePeakMps(
        setScale(state, 0.8),
        Math.sign(expectedMps),
        EARLY_DIASTOLE,
      );
      expect(Math.abs(peakMps - Math.abs(expectedMps))).toBeLessThan(0.05);
    });
  }

  test('the A wave has its true height', async () => {
    const peakMps = await measurePeakMps(inflowState, 1, ATRIAL_SYSTOLE);
    expect(Math.abs((100 * peakMps) / groundTruth.aVelocity - 1)).toBeLessThan(
      0.05,
    );
  });

  test('the E wave halves in half the deceleration time', async () => {
    const strip = await readStrip(harness, inflowState);
    const { speeds, peakMps } = traceEnvelope(strip, 1, [
      'ePeak',
      'atrialOnset',
    ]);
    const halfTimeMs =
      1000 *
      strip.secondsPerPixel *
      speeds.findIndex(speed => speed < peakMps / 2);
    expect(
      Math.abs((2 * halfTimeMs) / groundTruth.decelerationTime - 1),
    ).toBeLessThan(0.12);
  });

  // On a scale of ±0.6 m/s, flow at -0.85 m/s reappears at -0.85 + 1.2 = 0.35 m/s.
  test('PW wraps flow that exceeds the scale to the other side', async () => {
    expect(
      await measureEjectionLevel(setScale(lvotState, 0.6), 0.35),
    ).toBeGreaterThan(SIGNAL_LEVEL);
  });

  test('CW does not wrap on the same line and scale', async () => {
    expect(
      await measureEjectionLevel(
        setScale({ ...lvotState, mode: 'cw' }, 0.6),
        0.35,
      ),
    ).toBeLessThan(NOISE_LEVEL);
  });

  test('shifting the baseline unwraps PW', async () => {
    const peakMps = await measurePeakMps(
      setScale(lvotState, 0.7, 0.8),
      -1,
      EJECTION,
    );
    expect(Math.abs(peakMps / groundTruth.lvotVelocity - 1)).toBeLessThan(0.05);
  });

  test('PW leaves a clear window under laminar flow, which CW fills', async () => {
    const velocityMps = -0.4 * groundTruth.lvotVelocity;
    const pulsedLevel = await measureEjectionLevel(
      setScale(lvotState, 1.2),
      velocityMps,
    );
    const continuousLevel = await measureEjectionLevel(
      setScale({ ...lvotState, mode: 'cw' }, 1.2),
      velocityMps,
    );
    expect(pulsedLevel).toBeLessThan(continuousLevel / 2);
  });

  test('CW through a stenotic mitral valve has no systolic signal beyond the baseline clutter', async () => {
    const state = getSiteState('mitral-valve', 'mitral-stenosis');
    for (const velocityMps of [-0.25, 0.15]) {
      expect(await measureEjectionLevel(state, velocityMps)).toBeLessThan(
        NOISE_LEVEL,
      );
    }
  });

  test('a gate 3 cm too far from the aortic valve reads too low a velocity', async () => {
    const state = { ...lvotState, gateDepthMm: lvotState.gateDepthMm - 30 };
    expect(await measurePeakMps(state, -1, EJECTION)).toBeLessThan(
      0.7 * groundTruth.lvotVelocity,
    );
  });

  test('a gate in the chest wall detects no inflow', async () => {
    expect(
      await measurePeakMps(
        { ...inflowState, gateDepthMm: 8 },
        1,
        EARLY_DIASTOLE,
      ),
    ).toBeLessThan(0.15);
  });

  test('tissue Doppler of the annulus runs towards the probe in systole, at the true s′', async () => {
    const peakMps = await measurePeakMps(
      getSiteState('septal-annulus', 'normal'),
      1,
      EJECTION,
    );
    expect(
      Math.abs((100 * peakMps) / groundTruth.septalSPrime - 1),
    ).toBeLessThan(0.1);
  });
});

test.describe('the strip', () => {
  const state = getSiteState('mitral-inflow', 'normal');
  const { strip } = getModeLayout('pw', VIEWPORT);

  test('a frozen strip has the same pixels after other modes have run', async () => {
    const first = await readViewport(harness, freezeStrip(state));
    await readViewport(harness, { ...state, mode: 'm-mode' }, 7);
    const second = await readViewport(harness, freezeStrip(state));
    expect(second.bytes.equals(first.bytes)).toBe(true);
  });

  test('a live strip is blank just ahead of the clock', async () => {
    // At 50 mm/s, 4.5 s is half way through the second sweep of 3 s.
    const { getPixel } = await readViewport(harness, state, 4.5);
    const baselineY =
      strip.y + (strip.height * (1 - state.baselineShifts.pw)) / 2;
    const getBaselineLevel = fraction =>
      getPixel(strip.x + fraction * strip.width, baselineY)[0];
    expect(getBaselineLevel(0.49)).toBeGreaterThan(NOISE_LEVEL);
    expect(getBaselineLevel(0.51)).toBe(0);
  });
});
