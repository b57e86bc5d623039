import { expect, test } from '@playwright/test';
import {
  createDragPoses,
  PHONE_CANVAS,
  PHONE_VIEWPORTS,
} from '../../scripts/labHarness/labFixtures';
import {
  LAB_PAGE_MODULES,
  loadLabModels,
} from '../../scripts/labHarness/labHarness';
import { openHarness } from '../../scripts/simulatorHarness/openHarness';
import { getCaseCycle } from '../../src/content/cases';
import { getViewTarget } from '../../src/content/views';
import { createInitialLabState } from '../../src/screens/ProbeLab/session/labState';
import { getCaseAnatomy } from '../../src/simulator/anatomy/caseAnatomy';
import { MODE_IDS } from '../../src/simulator/imaging/modes/modeSettings';
import {
  convertBodyToImage,
  convertImageToBody,
} from '../../src/simulator/imaging/sectorGeometry';
import { getProbeFrame } from '../../src/simulator/probe/probeFrame';
import { projectToViewport } from '../../src/simulator/scene/camera';
import {
  BLOCKING_METHODS,
  IMPLEMENTED_METHODS,
} from '../support/expoGlMethods';
import {
  countLiveGlObjects,
  installGlTrace,
  takeCallCounts,
} from '../support/glTrace';

const TRACED_STATES = [
  ...MODE_IDS.map(mode => ({ mode, hint: { action: 'rotate', sign: 1 } })),
  { mode: '2d', isSeeInside: true },
];

let harness;
let trace;
const calledMethods = new Set();
const steadyMethods = new Set();

async function recordCalls(...methodSets) {
  const names = Object.keys(await takeCallCounts(harness.page));
  methodSets.forEach(methods => names.forEach(name => methods.add(name)));
}

test.beforeAll(async ({ browser }) => {
  const page = await browser.newPage();
  await page.evaluate(installGlTrace);
  harness = await openHarness({ page, pageModules: LAB_PAGE_MODULES });
  await loadLabModels(harness);
  await harness.call('lab', 'setCanvasSize', PHONE_CANVAS);
  await harness.call('lab', 'showState', {
    viewports: PHONE_VIEWPORTS,
    qualityLevel: 'low',
  });
  await harness.call('lab', 'readLabels');
  for (const state of TRACED_STATES) {
    await harness.call('lab', 'showState', state);
    // A strip mode adds its first columns on the frame after it starts.
    await harness.call('lab', 'paintPoses', createDragPoses(2));
    await recordCalls(calledMethods);
    await harness.call('lab', 'paintPoses', createDragPoses(3));
    await recordCalls(calledMethods, steadyMethods);
  }
  trace = await page.evaluate(() => ({ ...window.glTrace, liveObjects: null }));
});

test.afterAll(() => harness.page.close());

test.describe('a trace of every mode and of See inside', () => {
  test('has no call that expo-gl lacks', () => {
    expect(IMPLEMENTED_METHODS).not.toContain('fenceSync');
    expect(
      [...calledMethods].filter(name => !IMPLEMENTED_METHODS.includes(name)),
    ).toEqual([]);
    expect(trace.unsupportedArguments).toEqual([]);
  });

  test('has no blocking call in a steady frame', () => {
    expect(BLOCKING_METHODS).toContain('readPixels');
    expect(steadyMethods).toContain('drawElements');
    expect(BLOCKING_METHODS.filter(name => steadyMethods.has(name))).toEqual(
      [],
    );
  });

  test('creates and allocates nothing in a steady frame', () => {
    const allocationPattern =
      /^(create|texStorage|texImage|bufferData|renderbufferStorage)/;
    expect(
      [...steadyMethods].filter(name => allocationPattern.test(name)),
    ).toEqual([]);
  });

  test('links every program as GLSL ES 3.00, without extensions', () => {
    expect(trace.programs.length).toBeGreaterThan(20);
    for (const { isLinked, sources } of trace.programs) {
      expect(isLinked).toBe(true);
      expect(
        sources.filter(
          source =>
            !source.startsWith('#version 300 es') ||
            source.includes('#extension'),
        ),
      ).toEqual([]);
    }
  });

  test('stays within the minimum limits of OpenGL ES 3.0', () => {
    const sumSizes = (uniforms, getWeight) =>
      uniforms.reduce(
        (sum, { size, typeName }) => sum + size * getWeight(typeName),
        0,
      );
    for (const { uniforms, attributeCount, sources } of trace.programs) {
      const varyings = [...sources[0].matchAll(/\bout [^;()]+;/g)].flatMap(
        ([text]) => text.split(','),
      );
      expect(
        sumSizes(uniforms, type => Number(type.startsWith('SAMPLER'))),
      ).toBeLessThanOrEqual(16);
      expect(
        sumSizes(uniforms, type => Number(type.match(/MAT(\d)/)?.[1] ?? 1)),
      ).toBeLessThanOrEqual(224);
      expect(attributeCount).toBeLessThanOrEqual(16);
      expect(varyings.length).toBeLessThanOrEqual(15);
    }
    expect(trace.maxima.drawBufferCount).toBeLessThanOrEqual(4);
    expect(trace.maxima.textureSize).toBeLessThanOrEqual(2048);
    expect(trace.maxima.volumeSize).toBeLessThanOrEqual(256);
  });
});

test.describe('See inside', () => {
  const { pose, depthMm } = getViewTarget('apical-4-chamber');
  const { landmarks } = getCaseAnatomy('normal');
  const state = {
    ...createInitialLabState(),
    viewId: 'apical-4-chamber',
    pose,
    depthMm,
    isSeeInside: true,
    isReducedMotion: true,
    frozenTimeSeconds: 0,
    viewports: { mannequin: { x: 0, y: 0, ...PHONE_CANVAS } },
  };

  function getCutPoint(bodyPoint) {
    const frame = getProbeFrame(pose);
    return projectToViewport(
      state,
      convertImageToBody(frame, convertBodyToImage(frame, bodyPoint)),
    );
  }

  test('shows the left chambers in red and the right in blue, where the plane cuts them', async () => {
    await harness.call('lab', 'showState', state);
    const chambers = [
      landmarks.lvCenter,
      landmarks.laCenter,
      landmarks.rvCenter,
      landmarks.raCenter,
    ];
    const pixels = await harness.call(
      'lab',
      'readPixels',
      chambers.map(getCutPoint),
    );
    expect(
      pixels.map(([red, , blue]) => (red > blue ? 'red' : 'blue')),
    ).toEqual(['red', 'red', 'blue', 'blue']);
  });

  test('narrows the left ventricle from end-diastole to end-systole', async () => {
    // Every millimetre across the ventricle, at right angles to the beam.
    const { marker } = getProbeFrame(pose);
    const row = Array.from({ length: 61 }, (_, index) =>
      getCutPoint(
        marker
          .clone()
          .multiplyScalar(index - 30)
          .add(landmarks.lvMidLevel),
      ),
    );
    async function measureCavityWidth(frozenTimeSeconds) {
      await harness.call('lab', 'showState', { ...state, frozenTimeSeconds });
      const pixels = await harness.call('lab', 'readPixels', row);
      return pixels.filter(([red, green]) => red > 2 * green).length;
    }
    const { namedPhases, periodSeconds } = getCaseCycle('normal');
    const diastolicWidth = await measureCavityWidth(0);
    const systolicWidth = await measureCavityWidth(
      namedPhases.endSystole * periodSeconds,
    );
    // A normal fractional shortening is 25 to 45%; the cut face is coarser than the image.
    expect(systolicWidth / diastolicWidth).toBeGreaterThan(0.4);
    expect(systolicWidth / diastolicWidth).toBeLessThan(0.85);
  });
});

test('disposal frees every GL object that the lab created', async () => {
  await harness.call('lab', 'disposePainters');
  const baselineCount = await countLiveGlObjects(harness.page);
  await harness.call('lab', 'showState', {
    viewports: PHONE_VIEWPORTS,
    isSeeInside: true,
    qualityLevel: 'low',
  });
  await harness.call('lab', 'disposePainters');
  expect(await countLiveGlObjects(harness.page)).toBe(baselineCount);
  // three.js keeps its placeholder textures and scratch framebuffers.
  expect(baselineCount).toBeLessThan(10);
});
