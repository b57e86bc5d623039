import { VIEWS } from '../../../src/content/views';

const THUMBNAIL_SIZE = { width: 280, height: 210 };

// The IVC is judged over a breath; every other loop holds the breath out.
const BREATHING_VIEW_IDS = ['subcostal-ivc'];

// A valve seen face on is clearest while it is open.
const PHASE_BY_VIEW_ID = { 'psax-mitral': 'earlyDiastole' };

/** A thumbnail, a still and a loop for every view. */
export const VIEW_MEDIA = VIEWS.flatMap(view => {
  const viewId = view.id;
  return [
    {
      id: view.thumbnailId,
      kind: 'thumbnail',
      title: `${view.name}: thumbnail`,
      viewId,
      phase: PHASE_BY_VIEW_ID[viewId],
      outputSize: THUMBNAIL_SIZE,
    },
    {
      id: view.stillId,
      kind: 'still',
      title: `${view.name}: end-diastole`,
      viewId,
    },
    {
      id: view.simulationAssetId,
      kind: 'loop',
      title: `${view.name}: simulated loop`,
      viewId,
      isBreathing: BREATHING_VIEW_IDS.includes(viewId),
    },
  ];
});
