import { getDemoCustomer } from './customerData';
import { createSceneDefiner } from './harness/defineScene';
import { pressButton, pressTab, scrollToText } from './harness/steps';

const defineScene = createSceneDefiner({ getAccount: getDemoCustomer });

async function openSavedAddresses({ page }, ...buttonNames) {
  await pressTab(page, 'Profile');
  await pressButton(page, 'Saved addresses', ...buttonNames);
}

async function pinLocation(scene) {
  await openSavedAddresses(scene, 'Add address', 'Pin my location');
  await scrollToText(scene.page, /No pin added|Location pinned/);
}

defineScene('saved-addresses', openSavedAddresses);
defineScene('saved-addresses-loading', openSavedAddresses, { hold: '/addresses' });
defineScene('saved-addresses-error', openSavedAddresses, { fail: '/addresses' });
defineScene('saved-addresses-empty', openSavedAddresses, { empty: '/addresses' });
defineScene('saved-addresses-offline', openSavedAddresses, { offline: true });

defineScene('address-form', (scene) => openSavedAddresses(scene, 'Add address'));
defineScene('address-form-delete-dialog', (scene) => openSavedAddresses(scene, 'Home', 'Delete'));
defineScene('address-form-location-denied', pinLocation);
defineScene('address-form-pinned', pinLocation, {
  geolocation: { latitude: 18.02041, longitude: -76.76823 },
});
