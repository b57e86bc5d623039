import { GLSL3, Mesh, RawShaderMaterial } from 'three';

/** Material options of a mesh that is blended over whatever precedes it. */
export const OVERLAY = { transparent: true, depthTest: false };

/**
 * Creates a mesh whose `matrixWorld` is written directly. Fragment shaders
 * output premultiplied sRGB; meshes are drawn in the order of their parent.
 */
export function createShaderMesh(geometry, shaders, materialOptions) {
  const mesh = new Mesh(
    geometry,
    new RawShaderMaterial({
      glslVersion: GLSL3,
      premultipliedAlpha: true,
      forceSinglePass: true,
      ...shaders,
      ...materialOptions,
    }),
  );
  mesh.frustumCulled = false;
  mesh.matrixAutoUpdate = false;
  mesh.matrixWorldAutoUpdate = false;
  return mesh;
}

/** Frees the GPU copies only: a cached geometry can be drawn again afterwards. */
export function disposeMeshes(root) {
  root.traverse(({ geometry, material }) => {
    geometry?.dispose();
    material?.dispose();
  });
}
