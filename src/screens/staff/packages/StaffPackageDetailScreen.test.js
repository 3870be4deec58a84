import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildCustomer } from '../../../testing/builders/customer';
import { buildPackage, buildStatusEvent } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { FakeWebSocket } from '../../../testing/FakeWebSocket';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { StaffPackageDetailScreen } from './StaffPackageDetailScreen';

async function renderDetail(overrides, { role = 'staff', corrections = [] } = {}) {
  apiMock
    .onGet('/packages/package-1')
    .reply(200, buildPackage({ customer: buildCustomer(), ...overrides }));
  apiMock.onGet('/packages/package-1/corrections').reply(200, buildPage(corrections));
  const result = await renderScreen(StaffPackageDetailScreen, {
    user: buildStaffUser({ role }),
    params: { packageId: 'package-1' },
  });
  await screen.findByText('Timeline');
  return result;
}

test('says who recorded each event', async () => {
  await renderDetail({ events: [buildStatusEvent({ staffName: 'Marcus Grant' })] });

  expect(screen.getByText(/By Marcus Grant/)).toBeOnTheScreen();
});

test('describes a correction in words', async () => {
  const correction = {
    id: 'correction-1',
    field: 'origin',
    oldValue: 'USA',
    newValue: 'CN',
    staffName: 'Marcus Grant',
    at: '2027-01-04T16:00:00Z',
  };

  await renderDetail({}, { corrections: [correction] });

  expect(await screen.findByText('Origin from USA to China')).toBeOnTheScreen();
});

test('releases a held package at its last main status', async () => {
  const { onNavigate } = await renderDetail({ status: 'on_hold', mainStatus: 'customs' });

  await pressButton('Release');

  expect(onNavigate).toHaveBeenCalledWith('BatchUpdate', {
    packageIds: ['package-1'],
    status: 'customs',
  });
});

test('opens the review of a submitted invoice', async () => {
  const { onNavigate } = await renderDetail({ invoiceStatus: 'submitted' });

  await pressButton(/Review the invoice/);

  expect(onNavigate).toHaveBeenCalledWith('InvoiceReview', { packageId: 'package-1' });
});

test.each([
  ['admin', 1],
  ['staff', 0],
])('gives the role %s %i buttons to close an exception', async (role, expectedCount) => {
  await renderDetail({ status: 'exception', mainStatus: 'customs' }, { role });

  expect(screen.queryAllByRole('button', { name: /Close as lost/ })).toHaveLength(expectedCount);
});

test('offers no change of owner once the package is ready', async () => {
  await renderDetail({ status: 'ready_for_pickup' });

  expect(screen.queryByRole('button', { name: 'Change owner' })).not.toBeOnTheScreen();
});

test('does not label the closing event as needing attention', async () => {
  const closingEvent = buildStatusEvent({ status: 'exception' });

  await renderDetail({
    status: 'exception',
    mainStatus: 'customs',
    closedAt: closingEvent.at,
    events: [closingEvent],
  });

  expect(screen.queryByText('Needs attention')).not.toBeOnTheScreen();
});

test('replaces a package that no longer exists with an explanation', async () => {
  await renderDetail();
  apiMock.onGet('/packages/package-1').reply(404, { code: 'not_found', message: 'Not found.' });

  FakeWebSocket.latest.emitChange('package', 'package-1');

  expect(await screen.findByText('This package is no longer here')).toBeOnTheScreen();
});
