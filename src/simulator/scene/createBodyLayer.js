import {
  ConstantAlphaFactor,
  CustomBlending,
  Group,
  NearestFilter,
  OneMinusConstantAlphaFactor,
  PlaneGeometry,
  WebGLRenderTarget,
} from 'three';
import { createTarget } from '../imaging/passes';
import { createShaderMesh, disposeMeshes, OVERLAY } from './createShaderMesh';
import {
  BACKDROP_SHADERS,
  RIB_SHADERS,
  SKIN_SHADERS,
  TEXTURE_COPY_SHADERS,
  TRANSLUCENT_SKIN_SHADERS,
} from './shaders/bodyShaders';

const RUNNING_MEAN = {
  blending: CustomBlending,
  blendSrc: ConstantAlphaFactor,
  blendDst: OneMinusConstantAlphaFactor,
};
/** A rotated grid, in pixels. Android has no multisampling. */
const SAMPLE_OFFSETS = [
  [0.125, 0.375],
  [-0.125, -0.375],
  [0.375, -0.125],
  [-0.375, 0.125],
];

/**
 * The parts of the mannequin view that change only with the camera: backdrop,
 * skin and ribs. They are cached in a texture, so that a steady frame costs
 * one quad, `mesh`, however detailed they are. Once the camera is at rest, the
 * next few frames each add one sub-pixel sample, which antialiases the edges.
 */
export function createBodyLayer(renderer, models) {
  const sample = new WebGLRenderTarget(1, 1);
  const mean = createTarget(1, 1, NearestFilter);
  const quad = new PlaneGeometry(2, 2);
  const createCopyMesh = ({ texture }, materialOptions) =>
    createShaderMesh(quad, TEXTURE_COPY_SHADERS, {
      ...OVERLAY,
      ...materialOptions,
      uniforms: { uTexture: { value: texture } },
    });

  const skin = createShaderMesh(models.skin, SKIN_SHADERS, {
    transparent: true,
  });
  const translucentBody = new Group().add(
    createShaderMesh(models.ribs, RIB_SHADERS, OVERLAY),
    createShaderMesh(models.skin, TRANSLUCENT_SKIN_SHADERS, OVERLAY),
  );
  const backdrop = createShaderMesh(quad, BACKDROP_SHADERS, OVERLAY);
  const contents = new Group().add(backdrop, skin, translucentBody);
  const accumulator = createCopyMesh(sample, RUNNING_MEAN);
  let sampleCount = 0;

  function resetLayer({ isSeeInside, viewports }) {
    const pixelRatio = renderer.getPixelRatio();
    const width = Math.round(viewports.mannequin.width * pixelRatio);
    const height = Math.round(viewports.mannequin.height * pixelRatio);
    sample.setSize(width, height);
    mean.setSize(width, height);
    skin.visible = !isSeeInside;
    translucentBody.visible = isSeeInside;
    sampleCount = 0;
  }

  /** Adds the next sample. Returns false, and draws nothing, once the layer is complete. */
  function refineLayer(camera) {
    if (sampleCount === SAMPLE_OFFSETS.length) {
      return false;
    }
    const { width, height } = sample;
    const [offsetX, offsetY] = SAMPLE_OFFSETS[sampleCount];
    camera.setViewOffset(width, height, offsetX, offsetY, width, height);
    renderer.setRenderTarget(sample);
    renderer.clear(true, true, false);
    renderer.render(contents, camera);
    camera.clearViewOffset();

    sampleCount += 1;
    accumulator.material.blendAlpha = 1 / sampleCount;
    renderer.setRenderTarget(mean);
    renderer.render(accumulator, camera);
    renderer.setRenderTarget(null);
    return true;
  }

  return {
    mesh: createCopyMesh(mean),
    resetLayer,
    refineLayer,
    dispose() {
      disposeMeshes(contents);
      disposeMeshes(accumulator);
      sample.dispose();
      mean.dispose();
    },
  };
}
