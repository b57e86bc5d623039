import { formatScalar } from '../../compiler/formatGlsl';
import { SIGNAL_LIMIT } from '../signalTable';

/** Reads the signal table, and packs other signed values in the same way. */
export const SIGNAL_GLSL = /* glsl */ `
const float SIGNAL_LIMIT = ${formatScalar(SIGNAL_LIMIT)};
uniform sampler2D uSignals;

float decodeSignal(vec2 bytes) {
  return (dot(round(bytes * 255.), vec2(256., 1.)) / 32768. - 1.) * SIGNAL_LIMIT;
}
vec2 encodeSignal(float value) {
  float code = round((value / SIGNAL_LIMIT + 1.) * 32768.), high = floor(code / 256.);
  return vec2(high, code - 256. * high) / 255.;
}
float readSignal(int column, int row) {
  return decodeSignal(texelFetch(uSignals, ivec2(column, row), 0).rg);
}
`;
