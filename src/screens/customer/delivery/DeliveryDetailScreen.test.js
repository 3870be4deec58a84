import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildDelivery } from '../../../testing/builders/delivery';
import { buildPackage } from '../../../testing/builders/package';
import { buildPage } from '../../../testing/builders/page';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { DeliveryDetailScreen } from './DeliveryDetailScreen';

const PATH = '/delivery-requests/delivery-1';
const FAILURE = {
  status: 'failed',
  reason: 'Nobody was home',
  completedAt: '2027-01-15T20:00:00Z',
};
const RETURNED_FAILURE = { ...FAILURE, returnedAt: '2027-01-15T22:00:00Z' };

function renderDetail(overrides, bookablePackages = []) {
  apiMock.onGet(PATH).reply(200, buildDelivery(overrides));
  apiMock.onGet('/packages').reply(200, buildPage(bookablePackages));
  return renderScreen(DeliveryDetailScreen, { params: { deliveryRequestId: 'delivery-1' } });
}

test('cancels after asking', async () => {
  apiMock.onPost(`${PATH}/actions`).reply(200, buildDelivery());
  await renderDetail({ allowedActions: ['cancel'] });

  await pressButton('Cancel delivery');
  await pressButton('Yes, cancel it');

  expect(getRequestBodies('post', `${PATH}/actions`)).toEqual([{ action: 'cancel' }]);
});

test('names the deadline when it is too late to cancel', async () => {
  await renderDetail({ status: 'scheduled', allowedActions: [] });

  expect(await screen.findByRole('button', { name: 'Cancel delivery' })).toBeDisabled();
  expect(screen.getByText(/The last day to cancel was Thu 14 Jan/)).toBeOnTheScreen();
});

test('disables booking again until the packages are back at the branch', async () => {
  await renderDetail({ ...FAILURE, packageStatus: 'on_hold' });

  expect(await screen.findByRole('button', { name: 'Book again' })).toBeDisabled();
});

test('books the returned packages again', async () => {
  const { onNavigate } = await renderDetail(RETURNED_FAILURE, [buildPackage()]);

  await pressButton('Book again');

  expect(onNavigate).toHaveBeenCalledWith('ScheduleDelivery', { packageIds: ['package-1'] });
});

test('says when the returned packages are already on another delivery', async () => {
  await renderDetail(RETURNED_FAILURE, []);

  expect(await screen.findByText(/already booked another delivery/)).toBeOnTheScreen();
});

test('opens the proof photo in the viewer', async () => {
  const photoUrl = `${PATH}/photo`;
  const { onNavigate } = await renderDetail({
    status: 'delivered',
    completedAt: FAILURE.completedAt,
    photoUrl,
  });

  await pressButton('View the proof of delivery');

  expect(onNavigate).toHaveBeenCalledWith('FileViewer', {
    title: 'Proof of delivery',
    fileUrl: photoUrl,
  });
});
