import { DoubleSide, PlaneGeometry, Vector2 } from 'three';
import { createMeshPass, createPassMesh, createUniforms } from './passes';
import { createSectorLayout } from './sectorGeometry';
import {
  SECTOR_FRAGMENT_SHADER,
  SECTOR_VERTEX_SHADER,
} from './shaders/sectorShaders';

const FAN_SEGMENT_COUNT = 18;

/**
 * Draws a polar image as a sector in the current viewport. An overlay passes its
 * own `materialOptions`, such as a fragment shader and blending.
 */
export function createSectorPass(renderer, pipelineUniforms, materialOptions) {
  const uniforms = {
    ...pipelineUniforms,
    ...createUniforms({
      uSectorApex: new Vector2(),
      uSectorScale: new Vector2(),
    }),
  };
  const mesh = createPassMesh(new PlaneGeometry(2, 2, FAN_SEGMENT_COUNT, 1), {
    vertexShader: SECTOR_VERTEX_SHADER,
    fragmentShader: SECTOR_FRAGMENT_SHADER,
    side: DoubleSide,
    uniforms,
    ...materialOptions,
  });
  const pass = createMeshPass(renderer, [mesh]);
  const view = {};
  const layout = {};

  return {
    draw({ width, height, zoom, zoomCenter }) {
      view.width = width;
      view.height = height;
      view.zoom = zoom;
      view.zoomCenter = zoomCenter;
      view.depthMm = uniforms.uDepth.value;
      const { apexX, apexY, pointsPerMm } = createSectorLayout(view, layout);
      uniforms.uSectorApex.value.set(
        (2 * apexX) / width - 1,
        1 - (2 * apexY) / height,
      );
      uniforms.uSectorScale.value.set(
        (2 * pointsPerMm) / width,
        (-2 * pointsPerMm) / height,
      );
      pass.render();
    },
    dispose: pass.dispose,
  };
}
