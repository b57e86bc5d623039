import { createBModePipeline } from './createBModePipeline';
import { createLabelReader } from './createLabelReader';
import { createSectorPass } from './createSectorPass';
import { GRID_SIZES_BY_QUALITY_LEVEL } from './qualityLevels';

/**
 * Images one anatomy with a three.js renderer. Programs compile on first use.
 *
 * renderImage({ probeFrame, motion, timeSeconds, depthMm, gainDb }) runs the offscreen passes.
 * drawSector({ width, height, zoom, zoomCenter }) draws the result in the current viewport.
 * readLabelMap(rowCount) names its tissues, and is the only call that blocks.
 * imageTexture holds it in polar coordinates, with grey in the red channel.
 */
export function createImager(renderer, { anatomy, qualityLevel }) {
  const pipeline = createBModePipeline(renderer, {
    anatomy,
    gridSizes: GRID_SIZES_BY_QUALITY_LEVEL[qualityLevel],
  });
  const sectorPass = createSectorPass(renderer, pipeline.uniforms);
  const labelReader = createLabelReader(renderer, pipeline.uniforms);
  return {
    pipeline,
    imageTexture: pipeline.targets.image.texture,
    renderImage: pipeline.render,
    drawSector: sectorPass.draw,
    readLabelMap: labelReader.readLabelMap,
    setQualityLevel: level =>
      pipeline.setGridSizes(GRID_SIZES_BY_QUALITY_LEVEL[level]),
    dispose() {
      labelReader.dispose();
      sectorPass.dispose();
      pipeline.dispose();
    },
  };
}
