import { useSyncExternalStore } from 'react';
import { readSetting, subscribeToEvent, writeSetting } from '../previewControls';

// The values of the `cameraPermission` and `pushPermission` settings. The default is `granted`.
const PERMISSIONS = {
  granted: { status: 'granted', canAskAgain: true },
  undetermined: { status: 'undetermined', canAskAgain: true },
  denied: { status: 'denied', canAskAgain: true },
  blocked: { status: 'denied', canAskAgain: false },
};

/** @param {'camera' | 'push'} name */
export function getPermission(name) {
  return PERMISSIONS[readSetting(`${name}Permission`) ?? 'granted'];
}

/** Simulates a user who accepts the first prompt, and declines again after declining once. */
export function requestPermission(name) {
  if (getPermission(name).status === 'undetermined') writeSetting(`${name}Permission`, 'granted');
  return getPermission(name);
}

/** Simulates a user who turns both permissions on in the system settings. */
export async function openSettings() {
  writeSetting('cameraPermission', 'granted');
  writeSetting('pushPermission', 'granted');
  // react-native-web's AppState reports this event as a return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

const subscribeToSettings = (listener) => subscribeToEvent('settingChange', listener);
export const requestCameraPermission = async () => requestPermission('camera');

/** @returns {import('../../src/platform/types').CameraPermission} */
export function useCameraPermission() {
  const permission = useSyncExternalStore(subscribeToSettings, () => getPermission('camera'));
  return { ...permission, requestPermission: requestCameraPermission };
}
