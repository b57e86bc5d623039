import { Box3, MathUtils } from 'three';

const GLB_MAGIC = 0x46546c67;
const GLB_VERSION = 2;
const JSON_CHUNK_TYPE = 0x4e4f534a;
const BINARY_CHUNK_TYPE = 0x004e4942;
const COMPONENT_TYPES = {
  Int8Array: 5120,
  Uint16Array: 5123,
  Float32Array: 5126,
};
const INT8_MAXIMUM = 127;

function padToWord(buffer, fill) {
  return Buffer.concat([
    buffer,
    Buffer.alloc((4 - (buffer.length % 4)) % 4, fill),
  ]);
}

const encodeWords = (...words) => Buffer.from(Uint32Array.from(words).buffer);
const encodeChunk = (type, data) =>
  Buffer.concat([encodeWords(data.length, type), data]);
const quantiseValue = value =>
  Math.round(INT8_MAXIMUM * MathUtils.clamp(value, -1, 1));

/**
 * Encodes geometry-only binary glTF. `meshes` maps a node name to
 * `{ points, indices, attributes }`. Each attribute holds four values in
 * [-1, 1] per vertex and is stored as normalised bytes; three's loader names
 * the attribute `shading` as `_shading`.
 */
export function encodeGlb(meshes) {
  const buffers = [];
  const bufferViews = [];
  const accessors = [];
  let byteLength = 0;

  function addAccessor(array, accessor) {
    bufferViews.push({
      buffer: 0,
      byteOffset: byteLength,
      byteLength: array.byteLength,
    });
    buffers.push(padToWord(Buffer.from(array.buffer), 0));
    byteLength += buffers.at(-1).length;
    accessors.push({
      bufferView: bufferViews.length - 1,
      componentType: COMPONENT_TYPES[array.constructor.name],
      ...accessor,
    });
    return accessors.length - 1;
  }

  function addPrimitive({ points, indices, attributes }) {
    const count = points.length;
    const { min, max } = new Box3().setFromPoints(points);
    const accessorByName = {
      POSITION: addAccessor(Float32Array.from(points.flatMap(p => [...p])), {
        type: 'VEC3',
        count,
        min: [...min].map(Math.fround),
        max: [...max].map(Math.fround),
      }),
    };
    for (const [name, values] of Object.entries(attributes)) {
      accessorByName[`_${name.toUpperCase()}`] = addAccessor(
        Int8Array.from(values.flat(), quantiseValue),
        { type: 'VEC4', count, normalized: true },
      );
    }
    return {
      attributes: accessorByName,
      indices: addAccessor(Uint16Array.from(indices), {
        type: 'SCALAR',
        count: indices.length,
      }),
    };
  }

  const names = Object.keys(meshes);
  const gltfMeshes = names.map(name => ({
    primitives: [addPrimitive(meshes[name])],
  }));
  const json = JSON.stringify({
    asset: { version: '2.0', generator: 'Fourchamber' },
    scene: 0,
    scenes: [{ nodes: names.map((_, index) => index) }],
    nodes: names.map((name, mesh) => ({ name, mesh })),
    meshes: gltfMeshes,
    accessors,
    bufferViews,
    buffers: [{ byteLength }],
  });
  const body = Buffer.concat([
    encodeChunk(JSON_CHUNK_TYPE, padToWord(Buffer.from(json), ' ')),
    encodeChunk(BINARY_CHUNK_TYPE, Buffer.concat(buffers)),
  ]);
  const headerByteLength = 12;
  return Buffer.concat([
    encodeWords(GLB_MAGIC, GLB_VERSION, headerByteLength + body.length),
    body,
  ]);
}
