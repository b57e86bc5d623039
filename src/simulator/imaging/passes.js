import {
  BufferGeometry,
  Camera,
  Float32BufferAttribute,
  GLSL3,
  Group,
  Mesh,
  RawShaderMaterial,
  WebGLRenderTarget,
} from 'three';
import { FULL_SCREEN_VERTEX_SHADER } from './shaders/commonGlsl';

// The shaders write clip-space positions, so the camera is never read.
const CAMERA = new Camera();

export const createUniforms = values =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, { value }]),
  );

/** An RGBA8 target, which every expo-gl device can render to, with `count` colour textures. */
export const createTarget = (width, height, filter, count = 1) =>
  new WebGLRenderTarget(width, height, {
    minFilter: filter,
    magFilter: filter,
    depthBuffer: false,
    count,
  });

export function createPassMesh(geometry, materialOptions) {
  const material = new RawShaderMaterial({
    glslVersion: GLSL3,
    depthTest: false,
    ...materialOptions,
  });
  const mesh = new Mesh(geometry, material);
  mesh.frustumCulled = false;
  return mesh;
}

/** Draws `meshes` into `target`, or into the renderer's current target if `target` is omitted. */
export function createMeshPass(renderer, meshes, target) {
  const group = new Group().add(...meshes);
  group.matrixWorldAutoUpdate = false;
  return {
    render() {
      if (target) {
        renderer.setRenderTarget(target);
      }
      renderer.render(group, CAMERA);
    },
    dispose() {
      for (const { geometry, material } of meshes) {
        geometry.dispose();
        material.dispose();
      }
    },
  };
}

export function createFullScreenPass(
  renderer,
  { fragmentShader, uniforms, target },
) {
  const triangle = new BufferGeometry().setAttribute(
    'position',
    new Float32BufferAttribute([-1, -1, 0, 3, -1, 0, -1, 3, 0], 3),
  );
  const mesh = createPassMesh(triangle, {
    vertexShader: FULL_SCREEN_VERTEX_SHADER,
    fragmentShader,
    uniforms,
  });
  return createMeshPass(renderer, [mesh], target);
}
