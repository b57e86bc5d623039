export function createInitialLabState() {
  return {
    viewId: 'plax',
    caseId: 'normal',
    pose: {
      position: { x: 40, y: 45, z: 0 },
      rotationDeg: 0,
      tiltDeg: 0,
      rockDeg: 0,
    },

    depthMm: 160,
    gainDb: 0,
    zoom: 1,
    zoomCenter: null,
    mode: '2d',
    frozenTimeSeconds: null,
    sniffTimeSeconds: null,

    isSeeInside: false,
    cameraOrbit: null,
    hintArrow: null,
    isLabelMapNeeded: false,
    isReducedMotion: false,
    viewports: { sector: null, mannequin: null, trace: null },

    // Written by the renderer.
    status: 'loading',
    qualityLevel: 'medium',
    labelMap: null,
  };
}
