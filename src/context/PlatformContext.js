import { createContext, useContext } from 'react';

const PlatformContext = createContext(null);

/** Provides the device adapters that the entry point passes to `App`. */
export function PlatformProvider({ platform, children }) {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

/** @returns {import('../platform/types').Platform} */
export function usePlatform() {
  return useContext(PlatformContext);
}
