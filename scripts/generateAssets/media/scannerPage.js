// Runs in the harness page: a simulated frame with a scanner's depth scale, marker dot and ECG.
import { getCaseCycle } from '../../../src/content/cases';
import {
  convertImageToViewport,
  convertPolarToImage,
  createSectorLayout,
  SECTOR_ANGLE_RAD,
} from '../../../src/simulator/imaging/sectorGeometry';
import {
  getCardiacPhase,
  getEcgValue,
} from '../../../src/simulator/physiology/cardiacCycle';
import { MARKER_COLOR } from '../../../src/simulator/scene/sceneColors';
import {
  drawRequest,
  encodeCanvas,
  renderer,
} from '../../simulatorHarness/page/context';

const SCALE_COLOR = '#9ca3af';
const ECG_COLOR = '#34d399';
const FONT_FAMILY = 'Inter';
const TICK_SPACING_MM = 10;
const NUMBER_SPACING_MM = 50;
// Pixels.
const MARKER = { offsetX: 38, offsetY: 10, radius: 6 };
const ECG = { left: 14, bottom: 16, width: 110, height: 34 };

const canvas = window.document.createElement('canvas');
const context = canvas.getContext('2d');

export async function loadFont(base64) {
  const font = new window.FontFace(
    FONT_FAMILY,
    `url(data:font/ttf;base64,${base64})`,
  );
  window.document.fonts.add(await font.load());
}

function drawDot(x, y, radius, color) {
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

function drawDepthScale(layout, depthMm) {
  context.font = `18px ${FONT_FAMILY}`;
  context.textAlign = 'right';
  for (
    let rangeMm = TICK_SPACING_MM;
    rangeMm <= depthMm;
    rangeMm += TICK_SPACING_MM
  ) {
    const edgePoint = convertPolarToImage({
      angleRad: -SECTOR_ANGLE_RAD / 2,
      rangeMm,
    });
    const { x, y } = convertImageToViewport(layout, edgePoint);
    const hasNumber = rangeMm % NUMBER_SPACING_MM === 0;
    drawDot(x - 5, y - 4, hasNumber ? 2.5 : 1.5, SCALE_COLOR);
    if (hasNumber) {
      context.fillText(String(rangeMm / 10), Math.max(x - 11, 22), y - 9);
    }
  }
}

/** One beat, with a dot at the instant that the frame shows. */
function drawEcg(cycle, timeSeconds) {
  // The trace starts before the P wave, so that the QRS complex is whole.
  const startPhase = 0.7;
  const getPoint = fraction => [
    ECG.left + fraction * ECG.width,
    canvas.height -
      ECG.bottom -
      ECG.height * getEcgValue(cycle, (startPhase + fraction) % 1),
  ];
  context.strokeStyle = ECG_COLOR;
  context.lineWidth = 1.5;
  context.beginPath();
  for (let x = 0; x <= ECG.width; x += 0.5) {
    context.lineTo(...getPoint(x / ECG.width));
  }
  context.stroke();
  drawDot(
    ...getPoint((getCardiacPhase(cycle, timeSeconds) + 1 - startPhase) % 1),
    4,
    'white',
  );
}

/** Returns a base64 PNG. */
export function renderFrame(request) {
  drawRequest(request);
  canvas.width = request.width;
  canvas.height = request.height;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(renderer.domElement, 0, 0);
  if (request.hasScannerMarks) {
    const layout = createSectorLayout(request);
    drawDepthScale(layout, request.depthMm);
    drawDot(
      layout.apexX + (request.isMarkerOnLeft ? -1 : 1) * MARKER.offsetX,
      layout.apexY + MARKER.offsetY,
      MARKER.radius,
      MARKER_COLOR,
    );
    drawEcg(getCaseCycle(request.caseId), request.timeSeconds);
  }
  return encodeCanvas(canvas);
}
