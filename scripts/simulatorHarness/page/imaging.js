import {
  drawRequest,
  encodeBytes,
  encodeCanvas,
  readCanvasPixels,
  renderer,
  renderRequest,
} from './context';

export function renderPng(request) {
  drawRequest(request);
  return encodeCanvas();
}

export function readLabelMap(request) {
  const labelMap = renderRequest(request).readLabelMap(request.rowCount);
  return {
    ...labelMap,
    structureIndices: encodeBytes(labelMap.structureIndices),
    shadowFlags: encodeBytes(labelMap.shadowFlags),
  };
}

/** Grey levels of the drawn sector, top row first. */
export function readGreyImage(request) {
  drawRequest(request);

  const { width, height } = renderer.domElement;
  const pixels = readCanvasPixels();
  const greys = new Uint8Array(width * height).map((_, index) => {
    const row = height - 1 - Math.floor(index / width);
    return pixels[4 * (row * width + (index % width))];
  });
  return { width, height, greys: encodeBytes(greys) };
}
