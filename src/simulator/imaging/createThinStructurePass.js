import { Color, CustomBlending, MaxEquation, PlaneGeometry } from 'three';
import { createMeshPass, createPassMesh } from './passes';

/** Draws the valves and chordae, each within its own bounds, on a cleared target. */
export function createThinStructurePass(
  renderer,
  { programs, uniforms, target },
) {
  const meshes = programs.map(shaders =>
    createPassMesh(new PlaneGeometry(2, 2), {
      ...shaders,
      uniforms,
      blending: CustomBlending,
      blendEquation: MaxEquation,
    }),
  );
  const pass = createMeshPass(renderer, meshes);
  const previousClearColor = new Color();
  return {
    render() {
      const clearAlpha = renderer.getClearAlpha();
      renderer.getClearColor(previousClearColor);
      renderer.setRenderTarget(target);
      renderer.setClearColor(0, clearAlpha);
      renderer.clear(true, false, false);
      pass.render();
      renderer.setClearColor(previousClearColor, clearAlpha);
    },
    dispose: pass.dispose,
  };
}
