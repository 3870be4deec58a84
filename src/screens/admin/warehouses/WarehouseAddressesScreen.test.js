import { apiMock } from '../../../testing/apiMock';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { WarehouseAddressesScreen } from './WarehouseAddressesScreen';

test('opens an address that is not set up in the editor', async () => {
  const address = { id: 'china', origin: 'CN', mode: 'air', lines: [], labels: [], notes: '' };
  apiMock.onGet('/warehouse-addresses').reply(200, buildPage([address]));
  const { onNavigate } = await renderScreen(WarehouseAddressesScreen, {
    user: buildStaffUser({ role: 'admin' }),
  });

  await pressButton(/Not set up/);

  expect(onNavigate).toHaveBeenCalledWith('WarehouseAddressForm', { address });
});
