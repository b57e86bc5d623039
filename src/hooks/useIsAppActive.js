import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const SUSPENDED_STATES = ['background', 'inactive'];

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// The state is 'unknown' at launch on iOS, before the first change event.
const getIsAppActive = () => !SUSPENDED_STATES.includes(AppState.currentState);

export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, getIsAppActive);
}
