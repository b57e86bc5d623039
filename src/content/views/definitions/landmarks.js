// Checklist items that several views share. An item is in the image when any
// one of its structures is.
export const createLandmark = (label, ...structureIds) => ({
  label,
  structureIds,
});

export const LEFT_VENTRICLE = createLandmark(
  'Left ventricle',
  'left-ventricle',
);
export const RIGHT_VENTRICLE = createLandmark(
  'Right ventricle',
  'right-ventricle',
  'rvot',
);
export const RV_OUTFLOW_TRACT = createLandmark('RV outflow tract', 'rvot');
export const LEFT_ATRIUM = createLandmark('Left atrium', 'left-atrium');
export const RIGHT_ATRIUM = createLandmark('Right atrium', 'right-atrium');
export const MITRAL_VALVE = createLandmark('Mitral valve', 'mitral-valve');
export const TRICUSPID_VALVE = createLandmark(
  'Tricuspid valve',
  'tricuspid-valve',
);
export const AORTIC_VALVE = createLandmark('Aortic valve', 'aortic-valve');
export const AORTIC_ROOT = createLandmark('Aortic root', 'aortic-root');
export const SEPTUM = createLandmark(
  'Interventricular septum',
  'interventricular-septum',
);
export const ATRIAL_SEPTUM = createLandmark(
  'Interatrial septum',
  'interatrial-septum',
);
export const POSTERIOR_WALL = createLandmark(
  'Inferolateral (posterior) wall',
  'posterior-wall',
);
export const LV_APEX = createLandmark('LV apex', 'lv-apex');
export const LIVER = createLandmark('Liver', 'liver');
