import { MathUtils } from 'three';
import { getCardiacPhase, getEcgValue } from '../../physiology/cardiacCycle';
import { getMotionState } from '../../physiology/motionState';
import { sampleCurve } from '../../physiology/periodicCurve';
import { createBModePipeline } from '../createBModePipeline';
import { isSpectralMode } from './modeSettings';
import {
  SIGNAL_ROWS,
  createByteTexture,
  createSignalTable,
} from './signalTable';
import { getColumnSeconds } from './stripSchedule';
import { getClickStrength, listValveClicks } from './valveClicks';

export const STRIP_ROW_COUNT = 384;

// A spectrum reads only the fields, for blood and shadow, so its image grid is a single row.
const ROW_COUNTS = {
  mMode: { image: STRIP_ROW_COUNT, field: 96, attenuation: 48 },
  spectral: { image: 1, field: 64, attenuation: 20 },
};

const getGridSizes = (columnCount, { image, field, attenuation }) => ({
  image: [columnCount, image],
  field: [columnCount, field],
  attenuation: [columnCount, attenuation],
});

// The layout of the pipeline's motion texture.
const MOTION_ROWS = [
  ['contraction', 'atrialFilling', 'inspiration', 'sniff'],
  ['mitralOpening', 'tricuspidOpening', 'aorticOpening', 'pulmonaryOpening'],
];

/**
 * Images the cursor's line at `columnCount` successive instants with the B-mode passes, and
 * tabulates the signals of those instants. The strip passes read both through `uniforms`.
 */
export function createSweep(renderer, caseFlow, columnCount) {
  const { anatomy, cycle, contractionRates } = caseFlow;
  const pipeline = createBModePipeline(renderer, {
    anatomy,
    gridSizes: getGridSizes(columnCount, ROW_COUNTS.mMode),
  });
  const motionTexture = createByteTexture(
    columnCount,
    MOTION_ROWS.length,
    true,
  );
  const signals = createSignalTable(caseFlow, columnCount);
  const motion = {};

  function writeMotion(column, timeSeconds, sniffTimeSeconds) {
    getMotionState(cycle, timeSeconds, sniffTimeSeconds, motion);
    for (let row = 0; row < MOTION_ROWS.length; row++) {
      for (let channel = 0; channel < 4; channel++) {
        motionTexture.image.data[4 * (row * columnCount + column) + channel] =
          Math.round(255 * motion[MOTION_ROWS[row][channel]]);
      }
    }
  }

  function writeEcg(column, row, timeSeconds) {
    signals.writeSignal(
      column,
      row,
      getEcgValue(cycle, getCardiacPhase(cycle, timeSeconds)),
    );
  }

  function writeDopplerSignals(column, timeSeconds, clicks) {
    const phase = getCardiacPhase(cycle, timeSeconds);
    signals.writeFlows(column, timeSeconds);
    signals.writeSignal(
      column,
      SIGNAL_ROWS.contractionRate,
      sampleCurve(contractionRates, phase),
    );
    signals.writeSignal(
      column,
      SIGNAL_ROWS.valveClick,
      getClickStrength(clicks, cycle, timeSeconds),
    );
  }

  function render(state, probeFrame, firstColumn) {
    const columnSeconds = getColumnSeconds(state);
    const isSpectral = isSpectralMode(state.mode);
    const clicks = isSpectral && listValveClicks(caseFlow, state, probeFrame);
    for (let column = 0; column < columnCount; column++) {
      const startSeconds = (firstColumn + column) * columnSeconds;
      const timeSeconds = startSeconds + columnSeconds / 2;
      writeMotion(column, timeSeconds, state.sniffTimeSeconds);
      writeEcg(column, SIGNAL_ROWS.ecgStart, startSeconds);
      writeEcg(column, SIGNAL_ROWS.ecgEnd, startSeconds + columnSeconds);
      if (isSpectral) {
        writeDopplerSignals(column, timeSeconds, clicks);
      }
    }
    motionTexture.needsUpdate = true;
    pipeline.setGridSizes(
      getGridSizes(
        columnCount,
        isSpectral ? ROW_COUNTS.spectral : ROW_COUNTS.mMode,
      ),
    );
    pipeline.render({
      probeFrame,
      // Seeds the receiver noise.
      timeSeconds: Math.abs(firstColumn * columnSeconds),
      depthMm: state.depthMm,
      gainDb: state.gainDb,
      sweep: {
        beamAngleRad: MathUtils.degToRad(state.cursorAngleDeg),
        motionTexture,
      },
    });
  }

  return {
    uniforms: { ...pipeline.uniforms, uSignals: { value: signals.texture } },
    render,
    dispose() {
      for (const resource of [pipeline, motionTexture, signals.texture]) {
        resource.dispose();
      }
    },
  };
}
