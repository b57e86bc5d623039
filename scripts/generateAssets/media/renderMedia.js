import { getCaseCycle } from '../../../src/content/cases';
import {
  BREATH_PERIOD_SECONDS,
  getInspiration,
} from '../../../src/simulator/physiology/breathing';
import { createFrameRequest } from './createFrameRequest';
import { createOverlay } from './createOverlay';
import { encodeJpeg, encodeLoop, LOOP_FRAME_RATE } from './encodeMedia';

export const FRAME_SIZE = { width: 640, height: 480 };

const BREATHING_BEAT_COUNT = 4;
// Players pause briefly when a clip restarts, so one beat is stored twice.
const HELD_BREATH_REPEAT_COUNT = 2;
const OVERLAY_FRAME_STRIDE = 5;

function createRequest(media, frameSettings) {
  return createFrameRequest({
    ...FRAME_SIZE,
    qualityLevel: 'high',
    hasScannerMarks: media.kind !== 'thumbnail',
    ...media,
    ...frameSettings,
  });
}

async function renderPng(harness, request) {
  return Buffer.from(
    await harness.call('scanner', 'renderFrame', request),
    'base64',
  );
}

/** Whole beats and at most one whole breath, so that the last frame leads into the first. */
function createLoopRequests(media) {
  const beatCount = media.isBreathing ? BREATHING_BEAT_COUNT : 1;
  const { periodSeconds } = getCaseCycle(media.caseId ?? 'normal');
  const frameCount = Math.round(beatCount * periodSeconds * LOOP_FRAME_RATE);
  return Array.from({ length: frameCount }, (_value, index) => {
    const fraction = index / frameCount;
    const inspiration = media.isBreathing
      ? getInspiration(fraction * BREATH_PERIOD_SECONDS)
      : 0;
    return createRequest(media, {
      phase: fraction * beatCount,
      motion: { inspiration },
    });
  });
}

async function renderLoop(harness, media, outputPath) {
  const requests = createLoopRequests(media);
  const frames = [];
  for (const request of requests) {
    frames.push(await renderPng(harness, request));
  }
  const repeatCount = media.isBreathing ? 1 : HELD_BREATH_REPEAT_COUNT;
  encodeLoop(Array(repeatCount).fill(frames).flat(), outputPath);
  return requests.filter(
    (_request, index) => index % OVERLAY_FRAME_STRIDE === 0,
  );
}

async function renderImage(harness, media, outputPath) {
  const request = createRequest(media);
  encodeJpeg(
    await renderPng(harness, request),
    media.outputSize ?? FRAME_SIZE,
    outputPath,
  );
  return [request];
}

async function renderModeStill(harness, { state }, outputPath) {
  const request = { state, ...FRAME_SIZE, qualityLevel: 'high' };
  const png = await harness.call('modes', 'renderFrame', request);
  encodeJpeg(Buffer.from(png, 'base64'), FRAME_SIZE, outputPath);
}

/** Writes the file for `media`. Returns its overlay entry; thumbnails and mode stills have none. */
export async function renderMedia(harness, media, outputPath) {
  if (media.kind === 'modeStill') {
    return renderModeStill(harness, media, outputPath);
  }
  const render = media.kind === 'loop' ? renderLoop : renderImage;
  const requests = await render(harness, media, outputPath);
  return media.kind === 'thumbnail'
    ? undefined
    : createOverlay(harness, media, requests);
}
