// The time-varying inputs of the Doppler passes: one column per instant and one row per signal.
import { DataTexture, LinearFilter, NearestFilter } from 'three';
import { getCardiacPhase } from '../../physiology/cardiacCycle';
import { sampleCurve } from '../../physiology/periodicCurve';

/** Signals are signed 16-bit fractions of this limit, in the red and green channels. */
export const SIGNAL_LIMIT = 16;

/** These rows precede one row per flow, in the order of the case's `flowIds`. */
export const SIGNAL_ROWS = {
  contractionRate: 0,
  ecgStart: 1,
  ecgEnd: 2,
  valveClick: 3,
};
export const FIRST_FLOW_ROW = Object.keys(SIGNAL_ROWS).length;

/** An RGBA8 texture that is rewritten from JavaScript through `image.data`. */
export function createByteTexture(width, height, isInterpolated) {
  const texture = new DataTexture(
    new Uint8Array(4 * width * height),
    width,
    height,
  );
  texture.minFilter = isInterpolated ? LinearFilter : NearestFilter;
  texture.magFilter = texture.minFilter;
  return texture;
}

export function createSignalTable({ cycle, flowIds, flows }, columnCount) {
  const texture = createByteTexture(
    columnCount,
    FIRST_FLOW_ROW + flowIds.length,
    false,
  );
  const bytes = texture.image.data;
  const velocityCurves = flowIds.map(flowId => flows[flowId].velocityCurve);

  function writeSignal(column, row, value) {
    const code = Math.round((value / SIGNAL_LIMIT + 1) * 32768);
    const offset = 4 * (row * columnCount + column);
    bytes[offset] = Math.floor(code / 256);
    bytes[offset + 1] = code % 256;
    texture.needsUpdate = true;
  }

  function writeFlows(column, timeSeconds) {
    const phase = getCardiacPhase(cycle, timeSeconds);
    for (let index = 0; index < velocityCurves.length; index++) {
      const velocityMps = sampleCurve(velocityCurves[index], phase);
      writeSignal(column, FIRST_FLOW_ROW + index, velocityMps);
    }
  }

  return { texture, writeSignal, writeFlows };
}
