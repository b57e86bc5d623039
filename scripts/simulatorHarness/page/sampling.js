// Samples the anatomy with the GLSL that the imager runs, so there is one evaluator.
import { Matrix3, NearestFilter, Vector3 } from 'three';
import { getCaseAnatomy } from '../../../src/simulator/anatomy/caseAnatomy';
import {
  createMotionUniforms,
  writeMotionUniforms,
} from '../../../src/simulator/imaging/motionUniforms';
import { createNoiseTexture } from '../../../src/simulator/imaging/noiseTexture';
import {
  createFullScreenPass,
  createTarget,
  createUniforms,
} from '../../../src/simulator/imaging/passes';
import { memoize } from '../../../src/utils/memoize';
import { REST_MOTION, encodeBytes, renderer } from './context';
import {
  TEXTURE_WIDTH,
  VALUE_OFFSET,
  createSamplingShader,
} from './samplingShader';

const target = createTarget(TEXTURE_WIDTH, 1, NearestFilter);
const uniforms = {
  ...createMotionUniforms(),
  ...createUniforms({
    uNoise: createNoiseTexture(),
    uOrigin: new Vector3(),
    uSteps: new Matrix3(),
    uSize: [1, 1, 1],
    uExpressionIndex: 0,
  }),
};

const getPass = memoize(fragmentShader =>
  createFullScreenPass(renderer, { fragmentShader, uniforms, target }),
);

/**
 * Returns `expression` at origin + i * steps[0] + j * steps[1] + k * steps[2], with i varying fastest.
 * Calls that list the same `sharedExpressions`, which must include `expression`, share one program.
 */
export function sampleLattice({
  caseId = 'normal',
  expression,
  sharedExpressions = [expression],
  origin,
  steps,
  size,
  motion,
  table,
  isMirrored,
}) {
  const pass = getPass(
    createSamplingShader({
      anatomy: getCaseAnatomy(caseId),
      expressions: sharedExpressions,
      table,
      isMirrored,
    }),
  );
  const count = size[0] * size[1] * size[2];
  writeMotionUniforms(uniforms, { ...REST_MOTION, ...motion });
  uniforms.uOrigin.value.fromArray(origin);
  uniforms.uSteps.value.fromArray(steps.flat());
  uniforms.uSize.value = size;
  uniforms.uExpressionIndex.value = sharedExpressions.indexOf(expression);
  target.setSize(TEXTURE_WIDTH, Math.ceil(count / TEXTURE_WIDTH));
  pass.render();

  const pixels = new Uint8Array(4 * target.width * target.height);
  renderer.readRenderTargetPixels(
    target,
    0,
    0,
    target.width,
    target.height,
    pixels,
  );
  renderer.setRenderTarget(null);
  const values = new Float32Array(count).map(
    (_, index) =>
      pixels[4 * index] * 256 +
      pixels[4 * index + 1] +
      pixels[4 * index + 2] / 256 -
      VALUE_OFFSET,
  );
  return encodeBytes(new Uint8Array(values.buffer));
}
