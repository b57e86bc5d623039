import { NearestFilter, Vector2 } from 'three';
import { createFullScreenPass, createTarget, createUniforms } from './passes';
import { SECTOR_ASPECT_RATIO } from './sectorGeometry';
import { LABEL_SHADER } from './shaders/labelShader';

const DEFAULT_ROW_COUNT = 80;

/**
 * Returns one channel of RGBA `pixels`. Converting 32-bit words to bytes keeps the first byte of each,
 * in native code; a loop takes a third of the frame's budget without a JIT.
 */
function extractChannel(pixels, channelIndex) {
  const shiftedPixels = pixels.slice().copyWithin(0, channelIndex);
  return new Uint8Array(new Uint32Array(shiftedPixels.buffer));
}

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

    const depthMm = uniforms.uDepth.value;
    return {
      columnCount,
      rowCount,
      depthMm,
      cellSizeMm: depthMm / rowCount,
      structureIndices: extractChannel(pixels, 0),
      shadowFlags: extractChannel(pixels, 1),
    };
  }

  function dispose() {
    pass.dispose();
    target.dispose();
  }
  return { readLabelMap, dispose };
}
