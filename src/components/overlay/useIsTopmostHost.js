import { useLayoutEffect, useState } from 'react';
import { clearActiveToast } from '../../utils/toast';

// The state setter of each mounted ToastHost, oldest first.
let hostSetters = [];

function setHosts(setters) {
  hostSetters = setters;
  setters.forEach((setIsTopmost, index) => setIsTopmost(index === setters.length - 1));
  if (setters.length === 0) clearActiveToast();
}

/** @returns {boolean} Whether the calling ToastHost is the one mounted last. */
export function useIsTopmostHost() {
  const [isTopmost, setIsTopmost] = useState(false);
  useLayoutEffect(() => {
    setHosts([...hostSetters, setIsTopmost]);
    return () => setHosts(hostSetters.filter((setter) => setter !== setIsTopmost));
  }, []);
  return isTopmost;
}
