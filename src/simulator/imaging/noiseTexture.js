import { Data3DTexture, LinearFilter, RepeatWrapping } from 'three';
import { NOISE_SIZE } from './shaders/primitivesGlsl';

// The Park-Miller generator, whose products fit in a double.
const MULTIPLIER = 48271;
const MODULUS = 2147483647;

let noiseBytes;

function createNoiseBytes() {
  const bytes = new Uint8Array(4 * NOISE_SIZE ** 3);
  let state = 1;
  for (let index = 0; index < bytes.length; index++) {
    state = (state * MULTIPLIER) % MODULUS;
    bytes[index] = (256 * state) / MODULUS;
  }
  return bytes;
}

/** The same tiling noise on every run, for `sampleNoise`. */
export function createNoiseTexture() {
  noiseBytes ??= createNoiseBytes();
  return Object.assign(
    new Data3DTexture(noiseBytes, NOISE_SIZE, NOISE_SIZE, NOISE_SIZE),
    {
      minFilter: LinearFilter,
      magFilter: LinearFilter,
      wrapS: RepeatWrapping,
      wrapT: RepeatWrapping,
      wrapR: RepeatWrapping,
      needsUpdate: true,
    },
  );
}
