import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** @returns {import('./types').CameraPermission} */
export function useCameraPermission() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return {
    status: permission?.status ?? null,
    canAskAgain: permission?.canAskAgain ?? true,
    requestPermission,
  };
}
