import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const getIsAppActive = () => AppState.currentState !== 'background';

/** @returns {boolean} False while the app is in the background. */
export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, getIsAppActive);
}
