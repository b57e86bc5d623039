import { createContext, useContext, useSyncExternalStore } from 'react';

export const LabSessionContext = createContext(null);

export function useLabSession() {
  return useContext(LabSessionContext);
}

/**
 * Re-renders the component only when the selected value changes. `selectValue` must return a primitive or an
 * object that the state already holds: a new object on each call would render without end.
 */
export function useLabSelector(selectValue) {
  const session = useLabSession();
  return useSyncExternalStore(session.subscribe, () =>
    selectValue(session.getState()),
  );
}
