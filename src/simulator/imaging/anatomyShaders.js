import { memoize } from '../../utils/memoize';
import { createBodyFieldsShader } from './shaders/bodyFieldsShader';
import { createHeartFieldsShader } from './shaders/heartFieldsShader';
import { createThinStructureShaders } from './shaders/thinStructureShaders';

/** The source of the passes that depend on the anatomy. It outlives the GL context. */
export const getAnatomyShaders = memoize(anatomy => ({
  heartFields: createHeartFieldsShader(anatomy),
  bodyFields: createBodyFieldsShader(anatomy),
  thinStructures: createThinStructureShaders(anatomy),
}));
