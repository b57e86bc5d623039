import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

/** Parses .glb files into one object that maps each mesh name to its geometry. */
export async function parseModels(arrayBuffers) {
  const files = await Promise.all(
    arrayBuffers.map(buffer => new GLTFLoader().parseAsync(buffer, '')),
  );
  const meshes = files.flatMap(({ scene }) => scene.children);
  return Object.fromEntries(meshes.map(mesh => [mesh.name, mesh.geometry]));
}
