import { LinearFilter, MathUtils, PlaneGeometry, RepeatWrapping } from 'three';
import {
  createFullScreenPass,
  createMeshPass,
  createPassMesh,
  createTarget,
  createUniforms,
} from '../passes';
import { createSpectrumPass } from './createSpectrumPass';
import { STRIP_ROW_COUNT, createSweep } from './createSweep';
import { isSpectralMode } from './modeSettings';
import {
  M_MODE_SHADER,
  STRIP_FRAGMENT_SHADER,
  STRIP_VERTEX_SHADER,
} from './shaders/stripShaders';
import { getEraseBarFraction } from './stripGeometry';
import {
  BLOCK_COLUMN_COUNT,
  STRIP_COLUMN_COUNT,
  createStripSchedule,
} from './stripSchedule';

const HIDDEN = -1;
// Keeps the speckle's coordinate small enough for a float.
const SPECKLE_PERIOD_COLUMNS = 4096;

/** Renders `columnCount` columns at a time into the ring `target`. */
function createColumnWriter(renderer, { caseFlow, columnCount, target }) {
  const sweep = createSweep(renderer, caseFlow, columnCount);
  const uniforms = {
    ...sweep.uniforms,
    ...createUniforms({ uRingStart: 0, uSpeckleOrigin: 0 }),
  };
  const mModePass = createFullScreenPass(renderer, {
    fragmentShader: M_MODE_SHADER,
    uniforms,
    target,
  });
  const spectrumPass = createSpectrumPass(renderer, {
    caseFlow,
    columnCount,
    sweepUniforms: uniforms,
    target,
  });
  return {
    writeColumns(state, probeFrame, firstColumn) {
      const ringStart = MathUtils.euclideanModulo(
        firstColumn,
        STRIP_COLUMN_COUNT,
      );
      uniforms.uRingStart.value = ringStart;
      uniforms.uSpeckleOrigin.value = firstColumn % SPECKLE_PERIOD_COLUMNS;
      // Blocks are aligned, so only the whole strip wraps round the ring.
      target.viewport.set(
        columnCount === STRIP_COLUMN_COUNT ? 0 : ringStart,
        0,
        columnCount,
        STRIP_ROW_COUNT,
      );
      sweep.render(state, probeFrame, firstColumn);
      (isSpectralMode(state.mode) ? spectrumPass : mModePass).render(state);
    },
    dispose() {
      for (const resource of [sweep, mModePass, spectrumPass]) {
        resource.dispose();
      }
    },
  };
}

/** M-mode and the three spectral modes, which share one strip. */
export function createStripMode(renderer, { caseFlow }) {
  const target = createTarget(
    STRIP_COLUMN_COUNT,
    STRIP_ROW_COUNT,
    LinearFilter,
  );
  target.texture.wrapS = RepeatWrapping;
  const [blockWriter, stripWriter] = [
    BLOCK_COLUMN_COUNT,
    STRIP_COLUMN_COUNT,
  ].map(columnCount =>
    createColumnWriter(renderer, { caseFlow, columnCount, target }),
  );
  const uniforms = createUniforms({
    uStrip: target.texture,
    uRingOffset: 0,
    uEraseBar: HIDDEN,
    uBaseline: HIDDEN,
    uHeight: 1,
    uIsSpectrum: false,
  });
  const displayPass = createMeshPass(renderer, [
    createPassMesh(new PlaneGeometry(2, 2), {
      vertexShader: STRIP_VERTEX_SHADER,
      fragmentShader: STRIP_FRAGMENT_SHADER,
      uniforms,
    }),
  ]);
  const updateStrip = createStripSchedule(
    (state, { probeFrame }, firstColumn, columnCount) =>
      (columnCount === BLOCK_COLUMN_COUNT
        ? blockWriter
        : stripWriter
      ).writeColumns(state, probeFrame, firstColumn),
  );

  return {
    render(state, frame) {
      updateStrip(state, frame);
      const isFrozen = state.frozenTimeSeconds !== null;
      const isSpectrum = isSpectralMode(state.mode);
      const clockFraction = getEraseBarFraction(
        state.sweepMmPerSecond,
        frame.timeSeconds,
      );
      uniforms.uRingOffset.value = isFrozen ? clockFraction : 0;
      uniforms.uEraseBar.value = isFrozen ? HIDDEN : clockFraction;
      uniforms.uBaseline.value = isSpectrum
        ? (1 - state.baselineShifts[state.mode]) / 2
        : HIDDEN;
      uniforms.uIsSpectrum.value = isSpectrum;
    },
    /** Fills the current viewport, which is `height` points tall. */
    drawStrip({ height }) {
      uniforms.uHeight.value = height;
      displayPass.render();
    },
    dispose() {
      for (const resource of [blockWriter, stripWriter, displayPass, target]) {
        resource.dispose();
      }
    },
  };
}
