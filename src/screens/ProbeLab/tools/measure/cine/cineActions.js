import { MathUtils } from 'three';
import { CINE_DURATION_SECONDS } from '../../../../../simulator/measurement/cine';
import { selectIsFrozen } from '../../../session/labSelectors';
import { LIVE_IMAGE_STATE } from '../measureState';

export function freezeImage(session, timeSeconds = session.getTimeSeconds()) {
  session.setState({
    ...LIVE_IMAGE_STATE,
    frozenTimeSeconds: timeSeconds,
    cineEndTimeSeconds: timeSeconds,
    isAdjusting: false,
    // Unnamed callipers belong to an earlier freeze, which cannot be shown again.
    callipers: session
      .getState()
      .callipers.filter(({ measurementId }) => measurementId),
  });
}

export function unfreezeImage(session) {
  session.setState(LIVE_IMAGE_STATE);
}

/** Freezes a live image first. */
export function startMeasuring(session) {
  if (!selectIsFrozen(session.getState())) {
    freezeImage(session);
  }
  session.setState({ isMeasuring: true, isAdjusting: false });
}

export function seekCine(session, timeSeconds) {
  const { cineEndTimeSeconds } = session.getState();
  session.setState({
    frozenTimeSeconds: MathUtils.clamp(
      timeSeconds,
      cineEndTimeSeconds - CINE_DURATION_SECONDS,
      cineEndTimeSeconds,
    ),
  });
}
