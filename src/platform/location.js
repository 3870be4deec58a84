import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { assertGranted, PlatformError } from './PlatformError';

const POSITION_TIMEOUT_MS = 15_000;
const DENIED_MESSAGE = 'Swallowtail doesn’t have access to your location.';
const TIMEOUT_MESSAGE = 'Finding your location took too long.';
const UNAVAILABLE_MESSAGE = 'We couldn’t find your location. Check that location is turned on.';

/** @type {import('./types').Location} */
export const location = {
  async getCoordinates() {
    assertGranted(await requestForegroundPermissionsAsync(), DENIED_MESSAGE);
    const { coords } = await getPosition();
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

// getCurrentPositionAsync has no timeout option, and on some phones it never settles.
function getPosition() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new PlatformError('timeout', TIMEOUT_MESSAGE)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve)
      .catch((cause) => reject(new PlatformError('unavailable', UNAVAILABLE_MESSAGE, { cause })))
      .finally(() => clearTimeout(timer));
  });
}
