import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { selectMatchScore } from './labSelectors';

/** Longer than the interval between repeated steps, so that a run of steps is announced once. */
const ANNOUNCEMENT_DELAY_MS = 700;

/** Tells a screen reader the score and the hint each time the probe comes to rest. */
export function useMatchAnnouncements(session, isEnabled) {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let previousPose = session.getState().pose;
    let timeoutId;

    function announceMatch() {
      const state = session.getState();
      const scoreText = `${selectMatchScore(state)}% match`;
      AccessibilityInfo.announceForAccessibility(
        state.hint ? `${scoreText}. ${state.hint.text}` : scoreText,
      );
    }

    const unsubscribe = session.subscribe(() => {
      const { pose } = session.getState();
      if (pose !== previousPose) {
        previousPose = pose;
        clearTimeout(timeoutId);
        timeoutId = setTimeout(announceMatch, ANNOUNCEMENT_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [session, isEnabled]);
}
