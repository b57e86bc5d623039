// Runs in the harness page: a simulated M-mode or Doppler frame with its cursor, box and scale.
import { MathUtils } from 'three';
import { reducePrecision } from '../../../src/calculation/rounding';
import { COLOUR_MAP_STOPS } from '../../../src/simulator/imaging/modes/colourMap';
import {
  getColourBoxBounds,
  getSampledRange,
  getVelocityRange,
  isGatedMode,
} from '../../../src/simulator/imaging/modes/modeSettings';
import {
  getModeLayout,
  getStripAxes,
  listStripTicks,
} from '../../../src/simulator/imaging/modes/stripGeometry';
import {
  convertImageToViewport,
  convertPolarToImage,
  createSectorLayout,
} from '../../../src/simulator/imaging/sectorGeometry';
import { encodeCanvas, renderer } from '../../simulatorHarness/page/context';
import { drawState } from '../../simulatorHarness/page/modes';

const MARK_COLOR = '#e5e7eb';
const SCALE_COLOR = '#9ca3af';
// The scanner page loads this font.
const FONT = '15px Inter';
// Pixels.
const COLOUR_BAR = { right: 46, top: 36, width: 16, height: 130 };
const GATE_HALF_WIDTH = 7;
const AXIS_UNITS = {
  'm-mode': { unit: 'cm', factor: 0.1 },
  tdi: { unit: 'cm/s', factor: 100 },
};

const canvas = window.document.createElement('canvas');
const context = canvas.getContext('2d');

const formatValue = value => String(value).replace('-', '−');

function drawCursor(state, layout) {
  const angleRad = MathUtils.degToRad(state.cursorAngleDeg);
  const getPoint = rangeMm =>
    convertImageToViewport(layout, convertPolarToImage({ angleRad, rangeMm }));
  const drawLine = (start, end, dashes) => {
    context.setLineDash(dashes);
    context.beginPath();
    context.moveTo(start.x, start.y);
    context.lineTo(end.x, end.y);
    context.stroke();
  };
  drawLine(getPoint(0), getPoint(state.depthMm), [2, 4]);
  if (isGatedMode(state.mode)) {
    for (const { x, y } of Object.values(getSampledRange(state)).map(
      getPoint,
    )) {
      drawLine(
        { x: x - GATE_HALF_WIDTH, y },
        { x: x + GATE_HALF_WIDTH, y },
        [],
      );
    }
  }
}

function drawAxis(state, strip) {
  const { unit, factor } = AXIS_UNITS[state.mode] ?? { unit: 'm/s', factor: 1 };
  const right = strip.x + strip.width;
  for (const { value, y } of listStripTicks(getStripAxes(state, strip, 0))) {
    context.fillRect(right, y - 0.5, 4, 1);
    context.fillText(
      formatValue(reducePrecision(value * factor)),
      right + 6,
      y,
    );
  }
  context.fillText(unit, right + 6, strip.y - 22);
}

function drawColourBox(state, { apexX, apexY, pointsPerMm }) {
  const { minAngleDeg, maxAngleDeg, minDepthMm, maxDepthMm } =
    getColourBoxBounds(state);
  // Canvas angles run clockwise from screen right.
  const [start, end] = [maxAngleDeg, minAngleDeg].map(angleDeg =>
    MathUtils.degToRad(90 - angleDeg),
  );
  context.beginPath();
  context.arc(apexX, apexY, minDepthMm * pointsPerMm, start, end);
  context.arc(apexX, apexY, maxDepthMm * pointsPerMm, end, start, true);
  context.closePath();
  context.stroke();
}

function drawColourBar(state) {
  const { right, top, width, height } = COLOUR_BAR;
  const left = canvas.width - right;
  const { minMps, maxMps } = getVelocityRange(state);
  context.textAlign = 'center';
  context.fillText(formatValue(maxMps), left + width / 2, top - 12);
  context.fillText(formatValue(minMps), left + width / 2, top + height + 13);
  context.fillText('m/s', left + width / 2, top + height + 32);
  const gradient = context.createLinearGradient(0, top + height, 0, top);
  for (const { position, rgb } of COLOUR_MAP_STOPS) {
    gradient.addColorStop((position + 1) / 2, `rgb(${rgb})`);
  }
  context.fillStyle = gradient;
  context.fillRect(left, top, width, height);
}

/** Returns a base64 PNG. */
export function renderFrame(request) {
  const { state, width, height } = request;
  drawState(request);
  canvas.width = width;
  canvas.height = height;
  context.fillRect(0, 0, width, height);
  context.drawImage(renderer.domElement, 0, 0);
  Object.assign(context, {
    font: FONT,
    textBaseline: 'middle',
    fillStyle: SCALE_COLOR,
    strokeStyle: MARK_COLOR,
    lineWidth: 1.5,
  });
  const { sector, strip } = getModeLayout(state.mode, request);
  const layout = createSectorLayout({ ...sector, depthMm: state.depthMm });
  if (strip) {
    drawCursor(state, layout);
    drawAxis(state, strip);
  } else {
    drawColourBox(state, layout);
    drawColourBar(state);
  }
  return encodeCanvas(canvas);
}
