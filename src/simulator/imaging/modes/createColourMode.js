import { LinearFilter, Vector2, Vector4 } from 'three';
import { createSectorPass } from '../createSectorPass';
import { createFullScreenPass, createTarget, createUniforms } from '../passes';
import { SECTOR_ANGLE_DEG } from '../sectorGeometry';
import { getColourBoxBounds, getVelocityRange } from './modeSettings';
import {
  COLOUR_OVERLAY_FRAGMENT_SHADER,
  COLOUR_OVERLAY_VERTEX_SHADER,
  createColourFlowShader,
} from './shaders/colourShaders';
import { createSignalTable } from './signalTable';

/** [lines, samples] across the box, so that a smaller box has finer detail, as on a scanner. */
const GRID_SIZE = [52, 104];
const NOISE_UPDATES_PER_SECOND = 20;
const NOISE_SEED_COUNT = 256;

/** Colour Doppler over the imager's last frame. */
export function createColourMode(renderer, { imager, caseFlow }) {
  const signals = createSignalTable(caseFlow, 1);
  const target = createTarget(...GRID_SIZE, LinearFilter);
  const uniforms = {
    ...imager.pipeline.uniforms,
    ...createUniforms({
      uSignals: signals.texture,
      uColourFlow: target.texture,
      uColourSize: new Vector2(...GRID_SIZE),
      uBox: new Vector4(),
      uVelocityRange: new Vector2(),
      uColourSeed: 0,
    }),
  };
  const flowPass = createFullScreenPass(renderer, {
    fragmentShader: createColourFlowShader(caseFlow),
    uniforms,
    target,
  });
  const overlayPass = createSectorPass(renderer, uniforms, {
    vertexShader: COLOUR_OVERLAY_VERTEX_SHADER,
    fragmentShader: COLOUR_OVERLAY_FRAGMENT_SHADER,
    transparent: true,
    forceSinglePass: true,
  });

  function writeSettings(state) {
    const { minAngleDeg, maxAngleDeg, minDepthMm, maxDepthMm } =
      getColourBoxBounds(state);
    const { minMps, maxMps } = getVelocityRange(state);
    uniforms.uBox.value.set(
      0.5 + minAngleDeg / SECTOR_ANGLE_DEG,
      minDepthMm / state.depthMm,
      (maxAngleDeg - minAngleDeg) / SECTOR_ANGLE_DEG,
      (maxDepthMm - minDepthMm) / state.depthMm,
    );
    uniforms.uVelocityRange.value.set(minMps, maxMps);
  }

  return {
    render(state, { timeSeconds }) {
      writeSettings(state);
      uniforms.uColourSeed.value =
        Math.round(timeSeconds * NOISE_UPDATES_PER_SECOND) % NOISE_SEED_COUNT;
      signals.writeFlows(0, timeSeconds);
      flowPass.render();
    },
    drawOverlay: overlayPass.draw,
    dispose() {
      for (const resource of [flowPass, overlayPass, target, signals.texture]) {
        resource.dispose();
      }
    },
  };
}
