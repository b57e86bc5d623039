import { drawRequest, encodeBytes, renderRequest, renderer } from './context';

export function renderPng(request) {
  drawRequest(request);
  return renderer.domElement.toDataURL('image/png').split(',')[1];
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
  const context = renderer.getContext();
  const { width, height } = renderer.domElement;
  const pixels = new Uint8Array(4 * width * height);
  context.readPixels(
    0,
    0,
    width,
    height,
    context.RGBA,
    context.UNSIGNED_BYTE,
    pixels,
  );
  const greys = new Uint8Array(width * height).map((_, index) => {
    const row = height - 1 - Math.floor(index / width);
    return pixels[4 * (row * width + (index % width))];
  });
  return { width, height, greys: encodeBytes(greys) };
}
