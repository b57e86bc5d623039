import { CLINICAL_OVERLAYS, SIMULATED_OVERLAYS } from '../views/overlays';
import clinicalManifest from './clinicalManifest.json';
import { createAppAsset } from './createAppAsset';
import { SIMULATED_FILES } from './simulatedFiles';

function createOverlayAssets(overlays, annotatedMedia, credits) {
  return annotatedMedia.flatMap(({ id, title }) => {
    const overlay = overlays.find(({ mediaId }) => mediaId === id);
    return overlay
      ? createAppAsset({
          id: overlay.id,
          type: 'overlay',
          title: `Labels for “${title}”`,
          ...credits,
        })
      : [];
  });
}

export const OVERLAY_ASSETS = [
  ...createOverlayAssets(CLINICAL_OVERLAYS, clinicalManifest, {
    file: 'src/content/views/overlays/clinicalOverlays.json',
    changes:
      'Model-labelled from the frames, and not reviewed by a clinician. Drawn as a separate layer, so the original is unchanged.',
  }),
  ...createOverlayAssets(SIMULATED_OVERLAYS, SIMULATED_FILES, {
    file: 'src/content/views/overlays/simulatedOverlays.json',
    changes:
      'Positioned from the simulator’s anatomy, and drawn as a separate layer.',
  }),
];
