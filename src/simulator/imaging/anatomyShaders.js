import { createBodyFieldsShader } from './shaders/bodyFieldsShader';
import { createHeartFieldsShader } from './shaders/heartFieldsShader';
import { createThinStructureShaders } from './shaders/thinStructureShaders';

const shadersByAnatomy = new WeakMap();

/** The source of the passes that depend on the anatomy. It outlives the GL context. */
export function getAnatomyShaders(anatomy) {
  if (!shadersByAnatomy.has(anatomy)) {
    shadersByAnatomy.set(anatomy, {
      heartFields: createHeartFieldsShader(anatomy),
      bodyFields: createBodyFieldsShader(anatomy),
      thinStructures: createThinStructureShaders(anatomy),
    });
  }
  return shadersByAnatomy.get(anatomy);
}
