import { screen, waitFor } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser, buildUser } from '../../../testing/builders/user';
import { fillFields, pressButton, pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { scanBarcode } from '../../../testing/scanBarcode';
import { BranchPickupScreen } from './BranchPickupScreen';

const BATCH_PATH = '/packages/batch-status';

function renderPickup(params) {
  const packages = [
    buildPackage({ id: 'fryer', description: 'Air fryer' }),
    buildPackage({ id: 'books', description: 'School books' }),
  ];
  const namesake = buildUser({
    id: 'user-2',
    accountNumber: 'SJ900001',
    email: 'sj104233@example.com',
  });
  apiMock.onGet('/customers').reply(200, buildPage([namesake, buildUser()]));
  apiMock.onGet('/customers/user-1').reply(200, buildUser());
  apiMock.onGet('/packages').reply(200, buildPage(packages));
  return renderScreen(BranchPickupScreen, { user: buildStaffUser(), params });
}

async function handOverFryer(batchResult) {
  apiMock.onPost(BATCH_PATH).reply(200, batchResult);
  await renderPickup({ customerId: 'user-1' });
  await pressControl('checkbox', /Air fryer/);
  fillFields({ 'Collected by': 'Devon Brown' });
  await pressButton('Hand over 1 package');
}

test('opens the customer whose account number is on the scanned pass', async () => {
  const { platform, onNavigate } = await renderPickup();
  await pressButton('Scan pickup pass');

  await scanBarcode(platform, 'SJ104233');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('CustomerPickup', { customerId: 'user-1' }),
  );
});

test('refuses a barcode that is not a pass', async () => {
  const { platform } = await renderPickup();
  await pressButton('Scan pickup pass');

  await scanBarcode(platform, '1Z999AA10123456784');

  expect(await screen.findByText('That isn’t a pickup pass')).toBeOnTheScreen();
});

test('records the ticked packages and who collected them', async () => {
  await handOverFryer({ updatedIds: ['fryer'], failures: [] });

  expect(await screen.findByText('1 package handed over')).toBeOnTheScreen();
  expect(getRequestBodies('post', BATCH_PATH)).toEqual([
    { packageIds: ['fryer'], status: 'delivered', recipientName: 'Devon Brown' },
  ]);
});

test('lists a refused package with its reason', async () => {
  const failure = {
    packageId: 'fryer',
    trackingNumber: 'TBA1',
    code: 'dispatched',
    message: 'Out with a driver',
  };

  await handOverFryer({ updatedIds: [], failures: [failure] });

  expect(await screen.findByText('Out with a driver')).toBeOnTheScreen();
  expect(screen.queryByText(/package handed over/)).toBeNull();
});
