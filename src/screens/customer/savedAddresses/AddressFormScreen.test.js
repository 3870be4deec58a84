import { screen, waitFor } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildAddress } from '../../../testing/builders/delivery';
import { createFakePlatform } from '../../../testing/fakePlatform';
import { fillFields, pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { AddressFormScreen } from './AddressFormScreen';

function renderForm({ params, locationError } = {}) {
  const platform = createFakePlatform();
  if (locationError) platform.location.getCoordinates.mockRejectedValue(locationError);
  apiMock.onAny(/^\/addresses/).reply(200, buildAddress());
  return renderScreen(AddressFormScreen, { params, platform });
}

async function saveNewAddress() {
  await pressButton('Home');
  fillFields({ 'Street or district': 'Example District', 'Town or community': 'Anchovy' });
  await pressButton('Save address');
  return getRequestBodies('post', '/addresses')[0];
}

test('saves an address without requesting the location', async () => {
  const { platform } = await renderForm();

  const body = await saveNewAddress();

  expect(body).toMatchObject({ label: 'Home', town: 'Anchovy', parish: 'St. Andrew', lat: null });
  expect(platform.location.getCoordinates).not.toHaveBeenCalled();
});

test('shows a pin as text and saves it', async () => {
  await renderForm();
  await pressButton('Pin my location');
  await screen.findByText('18.01790, -76.80990');

  expect(await saveNewAddress()).toMatchObject({ lat: 18.0179, lng: -76.8099 });
});

test.each([
  { code: 'permission_denied', message: 'No access.', canAskAgain: true },
  { code: 'timeout', message: 'That took too long.' },
])('saves without a pin after $code', async (locationError) => {
  await renderForm({ locationError });
  await pressButton('Pin my location');
  await screen.findByText(`${locationError.message} You can save the address without a pin.`);

  expect(await saveNewAddress()).toMatchObject({ lat: null, lng: null });
});

test('offers the system settings when the permission cannot be requested again', async () => {
  const locationError = { code: 'permission_denied', message: 'No access.', canAskAgain: false };
  const { platform } = await renderForm({ locationError });
  await pressButton('Pin my location');

  await pressButton('Open settings');

  expect(platform.openSettings).toHaveBeenCalled();
});

test('removes the pin of a saved address', async () => {
  await renderForm({ params: { address: buildAddress({ lat: 18, lng: -76.8 }) } });

  await pressButton('Remove pin');
  await pressButton('Save address');

  expect(getRequestBodies('put', '/addresses/address-1')).toMatchObject([{ lat: null, lng: null }]);
});

test('deletes an address after asking', async () => {
  const { isScreenOpen } = await renderForm({ params: { address: buildAddress() } });

  await pressButton('Delete address');
  await pressButton('Delete');

  expect(apiMock.history.delete).toMatchObject([{ url: '/addresses/address-1' }]);
  await waitFor(() => expect(isScreenOpen()).toBe(false));
});
