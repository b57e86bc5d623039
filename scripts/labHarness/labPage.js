// A page module of the simulator harness that draws lab states without the app.
import { createInitialLabState } from '../../src/screens/ProbeLab/session/labState';
import { createLabPainter } from '../../src/simulator/rendering/createLabPainter';
import { parseModels } from '../../src/simulator/scene/parseModels';
import { renderer } from '../simulatorHarness/page/context';

const paintersByCaseId = new Map();
let models;

/** `files` holds the base64 text of each .glb. */
export async function loadModels(files) {
  const decodeFile = text =>
    Uint8Array.from(window.atob(text), character => character.charCodeAt(0))
      .buffer;
  models = await parseModels(files.map(decodeFile));
}

function getPainter({ caseId, qualityLevel }) {
  if (!paintersByCaseId.has(caseId)) {
    paintersByCaseId.set(
      caseId,
      createLabPainter(renderer, { models, caseId, qualityLevel }),
    );
  }
  return paintersByCaseId.get(caseId);
}

/** Returns the mannequin viewport of a lab state as base64 PNG. */
export function renderMannequinPng({ width, height, ...stateOverrides }) {
  const state = {
    ...createInitialLabState(),
    qualityLevel: 'high',
    isReducedMotion: true,
    viewports: { mannequin: { x: 0, y: 0, width, height } },
    ...stateOverrides,
  };
  renderer.setSize(width, height, false);
  let isSettling = true;
  while (isSettling) {
    isSettling = getPainter(state).paintFrame(state, 0, 0);
  }
  // The harness's other modules draw to the whole canvas.
  renderer.setScissorTest(false);
  return renderer.domElement.toDataURL('image/png').split(',')[1];
}
