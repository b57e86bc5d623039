import { MS_PER_S } from '../../../calculation/units';
import { createInitialLabState } from './labState';

/**
 * Creates the state of one Probe Lab. It is kept outside Redux because the pose changes on every touch event
 * and the renderer reads it on every frame.
 */
export function createLabSession(overrides = {}) {
  let state = { ...createInitialLabState(), ...overrides };
  const listeners = new Set();
  const startTimeMs = performance.now();

  return {
    getState: () => state,

    /** The live simulation clock, which the image and the ECG share. */
    getTimeSeconds: () => (performance.now() - startTimeMs) / MS_PER_S,

    /** Shallow-merges `changes` into a new state object and notifies the listeners synchronously. */
    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
