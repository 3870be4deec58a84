import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getIsOnline = () => onlineManager.isOnline();

/** @returns {boolean} False while the device has no connection or the server is unreachable. */
export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, getIsOnline);
}
