import { applyFraming, createCamera, getFraming } from './cameraFraming';

const EASING_TIME_CONSTANT_SECONDS = 0.11;
/** A finger is on the camera, so it follows more tightly. */
const ORBIT_TIME_CONSTANT_SECONDS = 0.03;
/** In degrees or mm. */
const REST_TOLERANCE = 0.25;

/** A camera that eases towards the framing of the lab's state. */
export function createCameraRig() {
  const camera = createCamera();
  const targetFraming = {};
  let framing = null;
  let framedViewport = null;

  function easeFraming(fraction) {
    let hasMoved = false;
    for (const key in targetFraming) {
      const difference = targetFraming[key] - framing[key];
      if (difference !== 0) {
        hasMoved = true;
        framing[key] =
          Math.abs(difference) < REST_TOLERANCE || fraction === 1
            ? targetFraming[key]
            : framing[key] + fraction * difference;
      }
    }
    return hasMoved;
  }

  /** Returns whether the camera changed. */
  function updateCamera(state, elapsedSeconds) {
    getFraming(state, targetFraming);
    framing ??= { ...targetFraming };
    const timeConstantSeconds =
      state.isSeeInside && state.cameraOrbit
        ? ORBIT_TIME_CONSTANT_SECONDS
        : EASING_TIME_CONSTANT_SECONDS;
    const hasMoved = easeFraming(
      state.isReducedMotion
        ? 1
        : 1 - Math.exp(-elapsedSeconds / timeConstantSeconds),
    );
    if (!hasMoved && framedViewport === state.viewports.mannequin) {
      return false;
    }
    framedViewport = state.viewports.mannequin;
    applyFraming(camera, framing, framedViewport);
    return true;
  }

  return { camera, updateCamera };
}
