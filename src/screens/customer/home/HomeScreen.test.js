import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildCounts, buildHome } from '../../../testing/builders/home';
import { buildStatusEvent } from '../../../testing/builders/package';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { HomeScreen } from './HomeScreen';

function renderHome(overrides) {
  apiMock.onGet('/home').reply(200, buildHome(overrides));
  return renderScreen(HomeScreen);
}

test('loads in one request', async () => {
  await renderHome();

  await screen.findByRole('button', { name: '4 In transit' });

  const paths = apiMock.history.get.map(({ url }) => url).filter((path) => path !== '/me');
  expect(paths).toEqual(['/home']);
});

test('opens the tab of a count', async () => {
  const { onNavigate } = await renderHome();

  await pressButton('2 Ready');

  expect(onNavigate).toHaveBeenCalledWith('Packages', { statusGroup: 'ready' });
});

test('opens the pickup pass from the account number', async () => {
  const { onNavigate } = await renderHome();

  await pressButton(/SJ104233/);

  expect(onNavigate).toHaveBeenCalledWith('PickupPass', undefined);
});

test('names the unread count on the bell', async () => {
  await renderHome({ unreadNotificationCount: 3 });

  expect(await screen.findByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
});

test('opens the only package that needs an invoice', async () => {
  const { onNavigate } = await renderHome({
    invoiceNeededCount: 1,
    invoiceNeededPackageId: 'package-7',
  });

  await pressButton(/1 package needs an invoice/);

  expect(onNavigate).toHaveBeenCalledWith('PackageDetail', { packageId: 'package-7' });
});

test('lists the packages when several need an invoice', async () => {
  const { onNavigate } = await renderHome({
    invoiceNeededCount: 3,
    invoiceNeededPackageId: 'package-7',
  });

  await pressButton(/3 packages need an invoice/);

  expect(onNavigate).toHaveBeenCalledWith('Packages', {
    statusGroup: 'all',
    queue: 'needs_invoice',
  });
});

test('opens the package of an update', async () => {
  const event = buildStatusEvent({ description: 'Air fryer', origin: 'CN', mode: 'air' });
  const { onNavigate } = await renderHome({ latestEvents: [event] });

  await pressButton(/At China warehouse/);

  expect(onNavigate).toHaveBeenCalledWith('PackageDetail', { packageId: event.packageId });
});

test('explains the service to a customer with no packages', async () => {
  await renderHome({ counts: buildCounts() });

  expect(await screen.findByRole('heading', { name: 'How it works' })).toBeOnTheScreen();
});
