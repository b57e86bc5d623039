import { createAbdomen } from './abdomen';
import { CHEST_WALL } from './chestWall';
import { createHeart } from './heart';
import { createHeartLayout } from './heartLayout';
import { createFlowAxes, createFlowPaths, createLandmarks } from './landmarks';
import { createInfarctMask } from './leftVentricle';
import { NORMAL_PARAMETERS } from './parameters';
import {
  BODY_REGIONS,
  createChamberDistances,
  createHeartRegions,
} from './regions';
import { createThorax } from './thorax';
import { createThinStructures } from './valves';

/**
 * Describes one heart and the body around it as data. `heart`, `chestWall`,
 * `thorax` and `abdomen` are tables (see shapes.js), evaluated in that order.
 */
export function createAnatomy(overrides = {}) {
  const unknownNames = Object.keys(overrides).filter(
    name => !(name in NORMAL_PARAMETERS),
  );
  if (unknownNames.length > 0) {
    throw new Error(`Unknown anatomy parameters: ${unknownNames.join(', ')}`);
  }
  const parameters = { ...NORMAL_PARAMETERS, ...overrides };
  const layout = createHeartLayout(parameters);
  return {
    parameters,
    layout,
    heart: {
      ...createHeart(parameters, layout),
      ...createChamberDistances(layout),
    },
    chestWall: CHEST_WALL,
    thorax: createThorax(parameters, layout),
    abdomen: createAbdomen(parameters),
    thinStructures: createThinStructures(parameters, layout),
    heartRegions: createHeartRegions(parameters, layout),
    bodyRegions: BODY_REGIONS,
    akinesia: createInfarctMask(parameters, layout),
    landmarks: createLandmarks(parameters, layout),
    flowAxes: createFlowAxes(layout),
    flowPaths: createFlowPaths(parameters, layout),
  };
}
