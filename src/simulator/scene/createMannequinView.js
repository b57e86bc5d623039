import { Group } from 'three';
import { createBodyLayer } from './createBodyLayer';
import { createCameraRig } from './createCameraRig';
import { createHeartModel } from './createHeartModel';
import { createProbeModel } from './createProbeModel';
import { disposeMeshes } from './createShaderMesh';

/**
 * The 3D view of the lab. `models` maps a mesh name to its geometry, and
 * `frame` is the output of createFrameInput.
 */
export function createMannequinView(
  renderer,
  { models, caseId, imageTexture },
) {
  const { camera, updateCamera } = createCameraRig();
  const bodyLayer = createBodyLayer(renderer, models);
  const probeModel = createProbeModel(models);
  const heartModel = createHeartModel(models, { caseId, imageTexture });
  const behindSkin = new Group().add(...heartModel.solidMeshes);
  const overSkin = new Group().add(...heartModel.overlayMeshes);
  const root = new Group().add(
    behindSkin,
    bodyLayer.mesh,
    overSkin,
    ...probeModel.meshes,
  );
  let wasSeeInside = null;

  return {
    /** Runs the offscreen passes that are due. Returns whether the view is still settling. */
    updateView(state, frame, elapsedSeconds) {
      const hasCameraMoved = updateCamera(state, elapsedSeconds);
      if (hasCameraMoved || state.isSeeInside !== wasSeeInside) {
        bodyLayer.resetLayer(state);
        wasSeeInside = state.isSeeInside;
      }
      const isLayerChanging = bodyLayer.refineLayer(camera);
      behindSkin.visible = state.isSeeInside;
      overSkin.visible = state.isSeeInside;
      if (state.isSeeInside) {
        heartModel.updateHeart(frame, camera);
      }
      probeModel.updateProbe(
        state,
        frame.probeFrame,
        camera,
        frame.timeSeconds,
      );
      return isLayerChanging;
    },

    /** Draws into the current viewport, whose depth must have been cleared. */
    drawView() {
      renderer.render(root, camera);
    },

    dispose() {
      disposeMeshes(root);
      bodyLayer.dispose();
    },
  };
}
