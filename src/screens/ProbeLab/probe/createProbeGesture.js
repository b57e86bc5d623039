import { slidePose } from '../../../simulator/probe/pose';
import { getProbeFrame } from '../../../simulator/probe/probeFrame';
import {
  convertDragToSkinOffset,
  orbitCamera,
  projectToViewport,
} from '../../../simulator/scene/camera';
import { changePose } from '../session/labActions';
import { getDragGain } from './dragGain';

// Two fingers never twist without also moving a little. The first threshold crossed decides the whole gesture.
const TWIST_THRESHOLD_DEG = 5;
const TILT_THRESHOLD_POINTS = 10;
const TILT_DEG_PER_POINT = 0.25;

/** The unit screen direction in which the probe's tail moves as the tilt increases. */
function getTailDirection(state) {
  const { origin, elevation } = getProbeFrame(state.pose);
  const start = projectToViewport(state, origin);
  const end = projectToViewport(state, origin.clone().sub(elevation));
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
  return { x: Math.cos(angleRad), y: Math.sin(angleRad) };
}

/**
 * Interprets one touch sequence on the mannequin: one finger slides the probe (or orbits the camera while
 * `isOrbiting`), a two-finger twist rotates it, and a two-finger drag moves its tail.
 */
export function createProbeGesture(session) {
  let tailDirection = null;
  // 'slide' -> 'undecided' (a second finger has landed) -> 'twist' or 'tilt'.
  let phase = 'slide';
  let pendingTwistDeg = 0;
  let pendingTiltPoints = 0;

  function slideProbe(delta, speedPointsPerSecond) {
    const state = session.getState();
    const offset = convertDragToSkinOffset(state, delta);
    const mmPerPoint =
      Math.hypot(offset.x, offset.y, offset.z) / Math.hypot(delta.x, delta.y);
    const gain = getDragGain(speedPointsPerSecond, mmPerPoint);
    session.setState({
      pose: slidePose(state.pose, gain * offset.x, gain * offset.y),
    });
  }

  function tiltProbe(delta) {
    tailDirection ??= getTailDirection(session.getState());
    const tailPoints = delta.x * tailDirection.x + delta.y * tailDirection.y;
    if (phase === 'tilt') {
      const { tiltDeg } = session.getState().pose;
      changePose(session, {
        tiltDeg: tiltDeg + tailPoints * TILT_DEG_PER_POINT,
      });
    } else if (phase !== 'twist') {
      pendingTiltPoints += tailPoints;
      phase =
        Math.abs(pendingTiltPoints) > TILT_THRESHOLD_POINTS
          ? 'tilt'
          : 'undecided';
    }
  }

  return {
    /** `delta` is the movement in points since the last call. */
    handleDrag({ delta, speedPointsPerSecond, pointerCount }) {
      const state = session.getState();
      // A finger can land on a newly mounted mannequin before its viewport has been measured.
      if (!state.viewports.mannequin || (delta.x === 0 && delta.y === 0)) {
        return;
      }
      if (pointerCount > 1) {
        tiltProbe(delta);
      } else if (state.isOrbiting) {
        session.setState({ cameraOrbit: orbitCamera(state, delta) });
      } else if (phase === 'slide') {
        slideProbe(delta, speedPointsPerSecond);
      }
    },

    /** `deltaDeg` is the clockwise twist since the last call. */
    handleTwist(deltaDeg) {
      if (phase === 'twist') {
        const { rotationDeg } = session.getState().pose;
        changePose(session, { rotationDeg: rotationDeg + deltaDeg });
      } else if (phase !== 'tilt') {
        pendingTwistDeg += deltaDeg;
        phase =
          Math.abs(pendingTwistDeg) > TWIST_THRESHOLD_DEG
            ? 'twist'
            : 'undecided';
      }
    },
  };
}
