import { screen } from '@testing-library/react-native';
import { usePackages } from '../../../../hooks/packages';
import { apiMock } from '../../../../testing/apiMock';
import { buildPackage, buildStatusEvent } from '../../../../testing/builders/package';
import { buildPage } from '../../../../testing/builders/page';
import { createDeferred } from '../../../../testing/createDeferred';
import { FakeWebSocket } from '../../../../testing/FakeWebSocket';
import { pressButton } from '../../../../testing/interactions';
import { setOnline } from '../../../../testing/queryEnvironment';
import { renderScreen } from '../../../../testing/renderScreen';
import { PackageDetailScreen } from './PackageDetailScreen';

const params = { packageId: 'package-1' };
const missingInvoice = { invoiceStatus: 'missing', needsInvoice: true };
const delivery = {
  id: 'request-1',
  status: 'scheduled',
  slotDate: '2027-01-11',
  slotWindow: 'pm',
  addressLabel: 'Home',
  active: true,
};

async function renderDetail(overrides) {
  apiMock.onGet('/packages/package-1').reply(200, buildPackage(overrides));
  const result = await renderScreen(PackageDetailScreen, { params });
  await screen.findByText('Timeline');
  return result;
}

function DetailAfterList(screenProps) {
  return usePackages({}).isSuccess && <PackageDetailScreen {...screenProps} />;
}

test('opens from a cached list without waiting for its own response', async () => {
  apiMock.onGet('/packages').reply(200, buildPage([buildPackage()]));
  apiMock.onGet('/packages/package-1').reply(() => createDeferred().promise);

  await renderScreen(DetailAfterList, { params });

  expect(await screen.findByRole('heading', { name: 'Running shoes' })).toBeOnTheScreen();
});

test.each([
  ['Upload invoice', missingInvoice, 'InvoiceUpload', params],
  ['Edit pre-alert', { status: 'prealerted' }, 'PreAlert', params],
  [
    'Request delivery',
    { status: 'ready_for_pickup', isBookable: true },
    'ScheduleDelivery',
    { packageIds: ['package-1'] },
  ],
  [
    'View delivery',
    { status: 'ready_for_pickup', delivery },
    'DeliveryDetail',
    { deliveryRequestId: 'request-1' },
  ],
  ['Ask about this package', {}, 'Tabs', { screen: 'Support', params }],
])('offers "%s" when it is the next action', async (title, overrides, routeName, routeParams) => {
  const { onNavigate } = await renderDetail(overrides);

  await pressButton(title);

  expect(onNavigate).toHaveBeenCalledWith(routeName, routeParams);
});

test('disables the upload offline, and says why', async () => {
  await renderDetail(missingInvoice);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Upload invoice' })).toBeDisabled();
  expect(screen.getByText('Connect to upload an invoice.')).toBeOnTheScreen();
});

test('shows no amount when there is no estimate', async () => {
  await renderDetail({ estimate: null, estimatedChargeJmd: null });

  expect(screen.getByText('Estimate unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/J\$/)).not.toBeOnTheScreen();
});

test('shows the ready window of a cleared air package', async () => {
  await renderDetail({ status: 'customs', readyWindow: { from: '2027-01-11', to: '2027-01-13' } });

  expect(screen.getByText('Mon 11 Jan to Wed 13 Jan')).toBeOnTheScreen();
});

test('explains a hold instead of promising an arrival date', async () => {
  const events = [buildStatusEvent({ status: 'on_hold' })];

  await renderDetail({
    status: 'on_hold',
    mainStatus: 'in_transit',
    expectedArrivalDate: '2027-01-11',
    events,
  });

  expect(screen.getByText('We’re holding this package')).toBeOnTheScreen();
  expect(screen.queryByText('Expected in Jamaica')).not.toBeOnTheScreen();
});

test('shows the reason that a pin was refused', async () => {
  const error = { code: 'too_many_pins', message: 'You can pin up to 100 packages.' };
  apiMock.onPut('/packages/package-1/pin').reply(409, error);
  await renderDetail();

  await pressButton('Pin package');

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
});

test('deletes a pre-alert after confirmation', async () => {
  apiMock.onDelete('/pre-alerts/package-1').reply(204);
  const { isScreenOpen } = await renderDetail({ status: 'prealerted' });

  await pressButton('Delete pre-alert');
  await pressButton('Delete');

  expect(await screen.findByText('Pre-alert deleted')).toBeOnTheScreen();
  expect(isScreenOpen()).toBe(false);
});

test('replaces a cached package that no longer exists with an explanation', async () => {
  await renderDetail();
  apiMock.onGet('/packages/package-1').reply(404, { code: 'not_found', message: 'Not found.' });

  FakeWebSocket.latest.emitChange('package', 'package-1');

  expect(await screen.findByText('This package is no longer here')).toBeOnTheScreen();
});

test('promises a price for a package that is not weighed yet', async () => {
  await renderDetail({ status: 'prealerted', receivedAt: null, estimate: null });

  expect(screen.getByText('Priced once we weigh it')).toBeOnTheScreen();
});

test('does not label the closing event as needing attention', async () => {
  const closingEvent = buildStatusEvent({ status: 'exception' });

  await renderDetail({ status: 'exception', closedAt: closingEvent.at, events: [closingEvent] });

  expect(screen.queryByText('Needs attention')).not.toBeOnTheScreen();
});

test('opens the pickup pass from the notice of a waiting package', async () => {
  const { onNavigate } = await renderDetail({ status: 'ready_for_pickup' });

  await pressButton(/Waiting for you/);

  expect(onNavigate).toHaveBeenCalledWith('PickupPass', undefined);
});

test('says that a submitted invoice is being checked', async () => {
  await renderDetail({ status: 'customs', invoiceStatus: 'submitted' });

  expect(screen.getByText('We’re checking your invoice')).toBeOnTheScreen();
});
