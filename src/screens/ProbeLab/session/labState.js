export const DEFAULT_ORBIT = { azimuthDeg: 0, elevationDeg: 0 };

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
    zoom: null,
    mode: '2d',
    clockOriginMs: performance.now(),
    frozenTimeSeconds: null,
    sniffTimeSeconds: null,

    isSeeInside: false,
    orbit: DEFAULT_ORBIT,
    hint: null,
    viewports: { sector: null, mannequin: null, trace: null },

    // Written by the renderer.
    status: 'loading',
    qualityLevel: 'medium',
    labelMap: null,
  };
}

/** The simulation time that the image and the ECG show. */
export function getLabTimeSeconds({ frozenTimeSeconds, clockOriginMs }) {
  return frozenTimeSeconds ?? (performance.now() - clockOriginMs) / 1000;
}
