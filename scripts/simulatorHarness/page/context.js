// What every module of the harness page shares.
import { WebGLRenderer } from 'three';
import { throwShaderError } from '../../../src/screens/ProbeLab/canvas/labRenderer';
import { getCaseAnatomy } from '../../../src/simulator/anatomy/caseAnatomy';
import { createImager } from '../../../src/simulator/imaging/createImager';
import { memoize } from '../../../src/utils/memoize';

export const REST_MOTION = {
  contraction: 0,
  atrialFilling: 0,
  mitralOpening: 0,
  tricuspidOpening: 0,
  aorticOpening: 0,
  pulmonaryOpening: 0,
  inspiration: 0,
  sniff: 0,
};

export const renderer = new WebGLRenderer({ preserveDrawingBuffer: true });
renderer.autoClear = false;
renderer.debug.onShaderError = throwShaderError;

const getCaseImager = memoize(caseId =>
  createImager(renderer, {
    anatomy: getCaseAnatomy(caseId),
    qualityLevel: 'medium',
  }),
);

/** Imagers are kept, so each case compiles once for the life of the page. */
export function getImager(caseId = 'normal', qualityLevel = 'medium') {
  const imager = getCaseImager(caseId);
  imager.setQualityLevel(qualityLevel);
  return imager;
}

/** Runs the offscreen passes for a request, and returns the imager. */
export function renderRequest({
  caseId,
  qualityLevel,
  probeFrame,
  motion,
  timeSeconds = 0,
  depthMm = 160,
  gainDb,
}) {
  const imager = getImager(caseId, qualityLevel);
  imager.renderImage({
    probeFrame,
    motion: { ...REST_MOTION, ...motion },
    timeSeconds,
    depthMm,
    gainDb,
  });
  return imager;
}

export function resizeCanvas(width, height) {
  if (
    renderer.domElement.width !== width ||
    renderer.domElement.height !== height
  ) {
    renderer.setSize(width, height, false);
  }
}

/** The canvas as base64 PNG. */
export const encodeCanvas = (canvas = renderer.domElement) =>
  canvas.toDataURL('image/png').split(',')[1];

/** The canvas as RGBA bytes, bottom row first. */
export function readCanvasPixels() {
  const context = renderer.getContext();
  const { width, height } = renderer.domElement;
  const pixels = new Uint8Array(4 * width * height);
  context.readPixels(
    0,
    0,
    width,
    height,
    context.RGBA,
    context.UNSIGNED_BYTE,
    pixels,
  );
  return pixels;
}

/** Renders a request to the canvas. */
export function drawRequest(request) {
  const { width = 640, height = 480, zoom, zoomCenter } = request;
  const imager = renderRequest(request);
  resizeCanvas(width, height);
  renderer.clear();
  imager.drawSector({ width, height, zoom, zoomCenter });
}

const BASE64_CHUNK_SIZE = 0x8000;

/** Playwright transfers one string far faster than an array of numbers. */
export function encodeBytes(bytes) {
  let text = '';
  for (let start = 0; start < bytes.length; start += BASE64_CHUNK_SIZE) {
    text += String.fromCharCode(
      ...bytes.subarray(start, start + BASE64_CHUNK_SIZE),
    );
  }
  return window.btoa(text);
}
