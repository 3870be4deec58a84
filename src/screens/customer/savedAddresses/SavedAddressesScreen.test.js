import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildAddress } from '../../../testing/builders/delivery';
import { buildPage } from '../../../testing/builders/page';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { SavedAddressesScreen } from './SavedAddressesScreen';

function renderAddresses(addresses) {
  apiMock.onGet('/addresses').reply(200, buildPage(addresses));
  return renderScreen(SavedAddressesScreen);
}

test('opens an address for editing', async () => {
  const address = buildAddress({ directions: 'Green gate' });
  const { onNavigate } = await renderAddresses([address]);

  await pressButton(/Green gate/);

  expect(onNavigate).toHaveBeenCalledWith('AddressForm', { address });
});

test('offers to add the first address', async () => {
  await renderAddresses([]);

  expect(await screen.findByText('No saved addresses yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add address' })).toBeEnabled();
});
