import { MathUtils } from 'three';
import { MS_PER_S } from '../../../calculation/units';
import { getViewTarget } from '../../../content/views';
import { interpolatePose, updatePose } from '../../../simulator/probe/pose';
import { LIVE_IMAGE_STATE } from '../tools/measure/measureState';
import { getViewChangeState } from '../tools/modes/modeActions';
import { selectIsFrozen, selectTarget } from './labSelectors';

const ANIMATION_DURATION_MS = 1800;

/** `changes` holds absolute values for any of x, y, rotationDeg, tiltDeg and rockDeg. */
export function changePose(session, changes) {
  session.setState({ pose: updatePose(session.getState().pose, changes) });
}

export function resetPose(session) {
  session.setState({ pose: session.getState().startPose });
}

/** Changes the target and its depth. The probe stays where it is, as it would between views on a patient. */
export function changeView(session, viewId) {
  const state = session.getState();
  session.setState({
    ...getViewChangeState(state, viewId),
    viewId,
    depthMm: getViewTarget(viewId, state.caseId).depthMm,
    cameraOrbit: null,
  });
}

/** Compare shows the live image, and a drag on its mannequin moves the probe. */
export function openCompare(session) {
  session.setState({
    isComparing: true,
    isAdjusting: false,
    isOrbiting: false,
    ...LIVE_IMAGE_STATE,
  });
}

export function toggleSeeInside(session) {
  session.setState({
    isSeeInside: !session.getState().isSeeInside,
    isOrbiting: false,
    cameraOrbit: null,
  });
}

/** A frozen image would not show the sniff, so it goes live. */
export function startSniff(session) {
  session.setState({
    ...LIVE_IMAGE_STATE,
    sniffTimeSeconds: session.getTimeSeconds(),
  });
}

/** Moves the probe to the view's target. Freeze, or any other change of pose or target, cancels the animation. */
export function animateToTarget(session) {
  const initialState = session.getState();
  const target = selectTarget(initialState);
  if (initialState.isReducedMotion) {
    session.setState({ pose: target.pose });
    return;
  }

  const startTimeSeconds = session.getTimeSeconds();
  let animatedPose = initialState.pose;

  function advanceAnimation() {
    const state = session.getState();
    if (
      state.pose !== animatedPose ||
      selectTarget(state) !== target ||
      selectIsFrozen(state)
    ) {
      return;
    }
    const elapsedMs = (session.getTimeSeconds() - startTimeSeconds) * MS_PER_S;
    if (elapsedMs >= ANIMATION_DURATION_MS) {
      session.setState({ pose: target.pose });
      return;
    }
    animatedPose = interpolatePose(
      initialState.pose,
      target.pose,
      MathUtils.smoothstep(elapsedMs, 0, ANIMATION_DURATION_MS),
    );
    session.setState({ pose: animatedPose });
    requestAnimationFrame(advanceAnimation);
  }
  advanceAnimation();
}
