import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** Returns the native modules, or their stand-ins, that the entry point handed to App. */
export function usePlatform() {
  return useContext(PlatformContext);
}
