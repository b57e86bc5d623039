import { NearestFilter, Vector2 } from 'three';
import { createFullScreenPass, createTarget, createUniforms } from './passes';
import { SECTOR_ASPECT_RATIO } from './sectorGeometry';
import { LABEL_SHADER } from './shaders/labelShader';

const DEFAULT_ROW_COUNT = 80;

/** Reads back the names of the tissues in a pipeline's last image; see labelMap.js. */
export function createLabelReader(renderer, pipelineUniforms) {
  const target = createTarget(1, 1, NearestFilter);
  const uniforms = {
    ...pipelineUniforms,
    ...createUniforms({ uLabelSize: new Vector2() }),
  };
  const pass = createFullScreenPass(renderer, {
    fragmentShader: LABEL_SHADER,
    uniforms,
    target,
  });
  let pixels = new Uint8Array(0);

  function readLabelMap(rowCount = DEFAULT_ROW_COUNT) {
    const columnCount = 2 * Math.ceil((rowCount * SECTOR_ASPECT_RATIO) / 2);
    const cellCount = columnCount * rowCount;
    if (pixels.length !== 4 * cellCount) {
      pixels = new Uint8Array(4 * cellCount);
      target.setSize(columnCount, rowCount);
      uniforms.uLabelSize.value.set(columnCount, rowCount);
    }
    pass.render();
    renderer.readRenderTargetPixels(
      target,
      0,
      0,
      columnCount,
      rowCount,
      pixels,
    );
    renderer.setRenderTarget(null);

    const structureIndices = new Uint8Array(cellCount);
    const shadowFlags = new Uint8Array(cellCount);
    for (let cell = 0; cell < cellCount; cell++) {
      structureIndices[cell] = pixels[4 * cell];
      shadowFlags[cell] = pixels[4 * cell + 1] / 255;
    }
    const depthMm = uniforms.uDepth.value;
    return {
      columnCount,
      rowCount,
      depthMm,
      cellSizeMm: depthMm / rowCount,
      structureIndices,
      shadowFlags,
    };
  }

  function dispose() {
    pass.dispose();
    target.dispose();
  }
  return { readLabelMap, dispose };
}
